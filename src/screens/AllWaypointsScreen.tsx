import type { ReactElement } from 'react';
import { Button } from '../components/common/Button';
import { getGroupPosition } from '../components/common/GroupedRow';
import { PlusIcon } from '../components/common/icons';
import { Screen } from '../components/common/Screen';
import { StackHeader } from '../components/common/StackHeader';
import { VirtualList } from '../components/common/VirtualList';
import { RaisedRowProvider, RowCell } from '../components/waypoints/RaisedRow';
import { WaypointRow } from '../components/waypoints/WaypointRow';
import { useFormatter } from '../hooks/useFormatter';
import { useRouteRecord } from '../hooks/useRouteRecord';
import { useWaypointActions } from '../hooks/useWaypointActions';
import type { ScreenProps } from '../navigation/routeParams';
import { getProfileStats } from '../store/selectors';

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
          glyph={PlusIcon}
          onPress={() =>
            navigation.navigate('WaypointEditor', { routeId: route.id })
          }
        />
      }
    >
      <RaisedRowProvider>
        <VirtualList
          data={waypoints}
          keyExtractor={waypoint => waypoint.id}
          CellRendererComponent={RowCell}
          renderItem={({ index }) => (
            <WaypointRow
              waypoints={waypoints}
              index={index}
              stats={stats}
              actions={actions}
              {...getGroupPosition(index, waypoints.length)}
            />
          )}
        />
      </RaisedRowProvider>
    </Screen>
  );
}
