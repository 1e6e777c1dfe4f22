import { groups } from 'd3-array';
import { useCallback, useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../components/common/Button';
import { EmptyMessage } from '../components/common/EmptyMessage';
import { GroupedList } from '../components/common/GroupedList';
import { FootprintsIcon } from '../components/common/icons';
import { RidgeIllustration } from '../components/common/illustrations';
import { Screen } from '../components/common/Screen';
import { SectionHeader } from '../components/common/SectionHeader';
import { StackHeader } from '../components/common/StackHeader';
import { HistoryStrip } from '../components/walks/HistoryStrip';
import {
  MIN_CHARTED_WALK_COUNT,
  TimesChart,
} from '../components/walks/TimesChart';
import { WalkRow } from '../components/walks/WalkRow';
import type { Walk } from '../domain/entities';
import { getYear } from '../domain/format/dates';
import { isMarkedFastest } from '../domain/walks/walkHistory';
import { useRouteRecord } from '../hooks/useRouteRecord';
import type { ScreenProps } from '../navigation/routeParams';
import { getWalkHistory } from '../store/memoizedFunctions';
import { LAYOUT } from '../styles/layout';

function groupByYear(
  walks: readonly Walk[],
): { year: string; items: Walk[] }[] {
  return groups(walks, walk => getYear(walk.date)).map(([year, items]) => ({
    year,
    items,
  }));
}

export function WalkHistoryScreen({
  navigation,
  route: { params },
}: ScreenProps<'WalkHistory'>): ReactElement {
  const { routeId } = params;
  const { route, walks } = useRouteRecord(routeId);
  const history = getWalkHistory(walks);
  const years = useMemo(() => groupByYear(walks), [walks]);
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
        <GroupedList
          groups={years}
          header={
            <View style={LAYOUT.stack}>
              <HistoryStrip history={history} hasTotalHours />
              {walks.length >= MIN_CHARTED_WALK_COUNT && (
                <TimesChart walks={walks} fastestWalk={history.fastestWalk} />
              )}
            </View>
          }
          renderHeading={({ year }) => <SectionHeader title={year} />}
          renderItem={(walk: Walk, position) => (
            <WalkRow
              walk={walk}
              isFastest={isMarkedFastest(walk, history)}
              onPress={openWalk}
              {...position}
            />
          )}
        />
      )}
    </Screen>
  );
}
