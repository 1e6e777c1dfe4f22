import { useCallback, useMemo, type ReactElement } from 'react';
import { Button } from '../components/common/Button';
import { EmptyMessage } from '../components/common/EmptyMessage';
import { GroupedList } from '../components/common/GroupedList';
import { FootprintsIcon } from '../components/common/icons';
import { BarsIllustration } from '../components/common/illustrations';
import { Screen } from '../components/common/Screen';
import { SectionHeader } from '../components/common/SectionHeader';
import { StackHeader } from '../components/common/StackHeader';
import { LogbookRow } from '../components/walks/LogbookRow';
import { indexById } from '../domain/dataChange';
import type { Walk } from '../domain/entities';
import { formatMonth } from '../domain/format/dates';
import type { MonthWalks } from '../domain/walks/periods';
import { useAppSelector } from '../hooks/storeHooks';
import { useFormatter } from '../hooks/useFormatter';
import type { ScreenProps } from '../navigation/routeParams';
import {
  selectRoutes,
  selectTotals,
  selectWalksByMonth,
} from '../store/selectors';

export function AllWalksScreen({
  navigation,
  route: { params },
}: ScreenProps<'AllWalks'>): ReactElement {
  const { formatHours, formatLength } = useFormatter();
  const months = useAppSelector(selectWalksByMonth);
  const totals = useAppSelector(selectTotals);
  const routes = useAppSelector(selectRoutes);
  const routesById = useMemo(() => indexById(routes), [routes]);
  const openWalk = useCallback(
    ({ routeId, id }: Walk) =>
      navigation.navigate('WalkEditor', { routeId, walkId: id }),
    [navigation],
  );

  function renderHeading({ month }: MonthWalks): ReactElement {
    // The same sums as the monthly bars.
    const { durationS, distanceM } = totals!.sumsByMonth.get(month)!;
    const hours = formatHours(durationS);
    const length = formatLength(distanceM);
    return (
      <SectionHeader
        title={formatMonth(month)}
        caption={{
          text: `${hours.text} · ${length.text}`,
          spoken: `${hours.spoken}, ${length.spoken}`,
        }}
      />
    );
  }

  return (
    <Screen
      header={<StackHeader title="All walks" />}
      footer={
        <Button
          label="Log walk"
          icon={FootprintsIcon}
          onPress={() => navigation.navigate('ChooseRoute', {})}
        />
      }
    >
      {totals === null ? (
        <EmptyMessage
          illustration={<BarsIllustration />}
          title="No walks yet"
          message="Every walk that you log is listed here, month by month."
        />
      ) : (
        <GroupedList
          groups={months}
          initialGroup={months.find(({ month }) => month === params.month)}
          renderHeading={renderHeading}
          renderItem={(walk: Walk, position) => (
            <LogbookRow
              walk={walk}
              routeName={routesById.get(walk.routeId)!.name}
              onPress={openWalk}
              {...position}
            />
          )}
        />
      )}
    </Screen>
  );
}
