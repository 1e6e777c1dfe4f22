import { useCallback, useMemo, type ReactElement } from 'react';
import { Button } from '../components/common/Button';
import { EmptyMessage } from '../components/common/EmptyMessage';
import type { GroupPosition } from '../components/common/GroupedRow';
import { FootprintsIcon } from '../components/common/icons';
import { RidgeIllustration } from '../components/common/illustrations';
import { Screen } from '../components/common/Screen';
import { SectionHeader } from '../components/common/SectionHeader';
import { StackHeader } from '../components/common/StackHeader';
import { VirtualList } from '../components/common/VirtualList';
import { HistoryStrip } from '../components/walks/HistoryStrip';
import { WalkRow } from '../components/walks/WalkRow';
import type { Walk } from '../domain/entities';
import { getYear } from '../domain/format/dates';
import { isMarkedFastest } from '../domain/walks/walkHistory';
import { useRouteRecord } from '../hooks/useRouteRecord';
import type { ScreenProps } from '../navigation/routeParams';
import { getWalkHistory } from '../store/memoizedFunctions';

type HistoryItem =
  | { type: 'year'; key: string }
  | { type: 'walk'; key: string; walk: Walk; position: GroupPosition };

function addYearHeadings(walks: readonly Walk[]): HistoryItem[] {
  const years = walks.map(walk => getYear(walk.date));
  return walks.flatMap((walk, index): HistoryItem[] => {
    const position = {
      isFirst: years[index] !== years[index - 1],
      isLast: years[index] !== years[index + 1],
    };
    const row: HistoryItem = { type: 'walk', key: walk.id, walk, position };
    return position.isFirst
      ? [{ type: 'year', key: years[index] }, row]
      : [row];
  });
}

export function WalkHistoryScreen({
  navigation,
  route: { params },
}: ScreenProps<'WalkHistory'>): ReactElement {
  const { routeId } = params;
  const { route, walks } = useRouteRecord(routeId);
  const history = getWalkHistory(walks);
  const items = useMemo(() => addYearHeadings(walks), [walks]);
  const openWalk = useCallback(
    (walk: Walk) =>
      navigation.navigate('WalkEditor', { routeId, walkId: walk.id }),
    [navigation, routeId],
  );

  return (
    <Screen
      header={<StackHeader title="Walk history" subtitle={route.name} />}
      footer={
        <Button
          label="Log walk"
          icon={FootprintsIcon}
          onPress={() => navigation.navigate('WalkEditor', { routeId })}
        />
      }
    >
      {history === null ? (
        <EmptyMessage
          illustration={<RidgeIllustration />}
          title="Not walked yet"
          message="Log a walk to start this route's history."
        />
      ) : (
        <VirtualList
          data={items}
          keyExtractor={item => `${item.type}-${item.key}`}
          getItemType={item => item.type}
          ListHeaderComponent={<HistoryStrip history={history} hasTotalHours />}
          renderItem={({ item }) =>
            item.type === 'year' ? (
              <SectionHeader title={item.key} />
            ) : (
              <WalkRow
                walk={item.walk}
                isFastest={isMarkedFastest(item.walk, history)}
                onPress={openWalk}
                {...item.position}
              />
            )
          }
        />
      )}
    </Screen>
  );
}
