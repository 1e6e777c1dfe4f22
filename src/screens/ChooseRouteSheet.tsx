import { useCallback, type ReactElement } from 'react';
import { ActionRow } from '../components/common/ActionList';
import { getGroupPosition, GroupedRow } from '../components/common/GroupedRow';
import { MountainIcon } from '../components/common/icons';
import { SearchableList } from '../components/common/SearchableList';
import { Sheet } from '../components/sheets/Sheet';
import { formatDate } from '../domain/format/dates';
import type { RouteRecord } from '../domain/routeRecord';
import { searchRoutes } from '../domain/routes/routeOrder';
import { useFormatter } from '../hooks/useFormatter';
import { useSortedRecords } from '../hooks/useSortedRecords';
import { useToday } from '../hooks/useToday';
import type { ScreenProps } from '../navigation/routeParams';
import { getProfileStats } from '../store/memoizedFunctions';

export function ChooseRouteSheet({
  navigation,
  route: {
    params: { movedWalk },
  },
}: ScreenProps<'ChooseRoute'>): ReactElement {
  const { formatLength } = useFormatter();
  const today = useToday();
  const records = useSortedRecords('lastWalked');
  const search = useCallback(
    (query: string) => searchRoutes(records, query),
    [records],
  );

  function chooseRoute(routeId: string): void {
    if (movedWalk === undefined) {
      navigation.replace('WalkEditor', { routeId });
    } else {
      navigation.popTo('WalkEditor', { ...movedWalk, targetRouteId: routeId });
    }
  }

  function describeRoute({ route, waypoints, walks }: RouteRecord): string {
    const { hasProfile, lengthM } = getProfileStats(waypoints);
    const history =
      walks.length === 0
        ? 'not walked yet'
        : `last walked ${formatDate(walks[0].date, today)}`;
    return `${hasProfile ? formatLength(lengthM).text : 'No profile yet'} · ${route.id === movedWalk?.routeId ? "this walk's route" : history}`;
  }

  return (
    <Sheet title={movedWalk ? 'Move to which route?' : 'Which route?'} isList>
      <SearchableList
        label="Search routes"
        shortLabel="Search"
        search={search}
        getKey={({ route }) => route.id}
        renderRow={(record, rowIndex, rowCount) => (
          <GroupedRow {...getGroupPosition(rowIndex, rowCount)}>
            <ActionRow
              icon={MountainIcon}
              title={record.route.name}
              subtitle={describeRoute(record)}
              onPress={() => chooseRoute(record.route.id)}
            />
          </GroupedRow>
        )}
      />
    </Sheet>
  );
}
