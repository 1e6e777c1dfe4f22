import type { ReactElement } from 'react';
import { getGroupPosition, GroupedRow } from '../components/common/GroupedRow';
import { Sheet } from '../components/sheets/Sheet';
import { PlainWaypointRow } from '../components/waypoints/PlainWaypointRow';
import { WaypointSearchList } from '../components/waypoints/WaypointSearchList';
import { useRouteRecord } from '../hooks/useRouteRecord';
import type { ScreenProps } from '../navigation/routeParams';

/** Chooses one end of the section that the screen beneath measures. */
export function ChooseWaypointSheet({
  navigation,
  route: { params },
}: ScreenProps<'ChooseWaypoint'>): ReactElement {
  const { routeId, end } = params;
  const { waypoints } = useRouteRecord(routeId);
  return (
    <Sheet title={end === 'fromId' ? 'From' : 'To'} isList>
      <WaypointSearchList
        waypoints={waypoints}
        renderRow={(index, rowIndex, rowCount) => (
          <GroupedRow {...getGroupPosition(rowIndex, rowCount)}>
            <PlainWaypointRow
              waypoints={waypoints}
              index={index}
              onPress={() =>
                navigation.popTo(
                  'Section',
                  { routeId, [end]: waypoints[index].id },
                  { merge: true },
                )
              }
            />
          </GroupedRow>
        )}
      />
    </Sheet>
  );
}
