import type { ReactElement } from 'react';
import { Button } from '../components/common/Button';
import { PlusIcon } from '../components/common/icons';
import { Screen } from '../components/common/Screen';
import { StackHeader } from '../components/common/StackHeader';
import { WaypointRow } from '../components/waypoints/WaypointRow';
import { WaypointSearchList } from '../components/waypoints/WaypointSearchList';
import { useFormatter } from '../hooks/useFormatter';
import { useRouteRecord } from '../hooks/useRouteRecord';
import { useWaypointActions } from '../hooks/useWaypointActions';
import type { ScreenProps } from '../navigation/routeParams';
import { getProfileStats } from '../store/memoizedFunctions';

export function AllWaypointsScreen({
  navigation,
  route: { params },
}: ScreenProps<'AllWaypoints'>): ReactElement {
  const { route, waypoints } = useRouteRecord(params.routeId);
  const { formatCount } = useFormatter();
  const actions = useWaypointActions();
  const stats = getProfileStats(waypoints);

  return (
    <Screen
      header={
        <StackHeader
          title={formatCount(waypoints.length, 'waypoint')}
          subtitle={route.name}
        />
      }
      footer={
        <Button
          label="Add waypoint"
          icon={PlusIcon}
          onPress={() =>
            navigation.navigate('WaypointEditor', { routeId: route.id })
          }
        />
      }
    >
      <WaypointSearchList
        waypoints={waypoints}
        renderRow={(index, rowIndex, rowCount) => (
          <WaypointRow
            waypoints={waypoints}
            index={index}
            rowIndex={rowIndex}
            rowCount={rowCount}
            stats={stats}
            actions={actions}
          />
        )}
      />
    </Screen>
  );
}
