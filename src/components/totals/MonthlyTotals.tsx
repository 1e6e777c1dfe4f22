import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  formatMonth,
  formatShortMonth,
  getMonth,
  type Month,
} from '../../domain/format/dates';
import {
  getMonthPage,
  getMetricValue,
  type MonthlyMetric,
} from '../../domain/walks/monthPage';
import type { Totals } from '../../domain/walks/totals';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useToday';
import { LAYOUT } from '../../styles/layout';
import { SPACING } from '../../styles/metrics';
import { MonthlyBars } from '../charts/MonthlyBars';
import { AppText } from '../common/AppText';
import { DirectionArrow } from '../figures/DirectionArrow';
import { FigureText } from '../figures/FigureText';

import { IconButton } from '../common/IconButton';
import { ChevronLeftIcon, ChevronRightIcon } from '../common/icons';
import { ReadableGroup } from '../common/ReadableGroup';
import { SegmentedControl } from '../forms/SegmentedControl';
import { Surface } from '../common/Surface';

const METRIC_OPTIONS: readonly { value: MonthlyMetric; label: string }[] = [
  { value: 'distance', label: 'Distance' },
  { value: 'ascent', label: 'Ascent' },
  { value: 'descent', label: 'Descent' },
  { value: 'hours', label: 'Hours' },
];

export function MonthlyTotals({
  sumsByMonth,
}: Pick<Totals, 'sumsByMonth'>): ReactElement {
  const formatter = useFormatter();
  const today = useToday();
  const [metric, setMetric] = useState<MonthlyMetric>('distance');
  const [pageIndex, setPageIndex] = useState(0);
  const [tappedMonth, setTappedMonth] = useState<Month | null>(null);

  const { months, hasEarlierPage, hasLaterPage } = getMonthPage(
    sumsByMonth,
    getMonth(today),
    pageIndex,
  );
  const bars = months.map(({ month, sums }) => {
    const { value, figure } = getMetricValue(sums, metric, formatter);
    const walks = formatter.formatCount(sums.walkCount, 'walk');
    return {
      month,
      value,
      figure,
      walks,
      hasWalks: sums.walkCount > 0,
      spokenLabel: `${formatMonth(month)}, ${walks}, ${figure.spoken}`,
    };
  });
  const lastBar = bars[bars.length - 1];
  const selected =
    bars.find(bar => bar.month === tappedMonth) ??
    bars.filter(bar => bar.hasWalks).at(-1) ??
    lastBar;
  const period =
    pageIndex === 0
      ? 'Last 12 months'
      : `${formatShortMonth(bars[0].month)} – ${formatShortMonth(lastBar.month)}`;

  return (
    <Surface>
      <View style={[styles.controls, LAYOUT.stack]}>
        <SegmentedControl
          label="Monthly figure"
          options={METRIC_OPTIONS}
          value={metric}
          onChange={setMetric}
        />
        <ReadableGroup label={selected.spokenLabel}>
          <AppText variant="caption">{`${formatMonth(selected.month)} · ${selected.walks}`}</AppText>
          <View style={LAYOUT.inline}>
            {(metric === 'ascent' || metric === 'descent') && (
              <DirectionArrow direction={metric} size={20} />
            )}
            <FigureText figure={selected.figure} />
          </View>
        </ReadableGroup>
      </View>
      <MonthlyBars
        bars={bars}
        isDescent={metric === 'descent'}
        unitSymbol={selected.figure.unit ?? ''}
        selectedMonth={selected.month}
        onSelect={setTappedMonth}
      />
      <View style={styles.pager}>
        <IconButton
          label="Earlier months"
          isRepeatable
          icon={ChevronLeftIcon}
          isDisabled={!hasEarlierPage}
          onPress={() => setPageIndex(pageIndex + 1)}
        />
        <AppText variant="secondary" style={[LAYOUT.fill, LAYOUT.centeredText]}>
          {period}
        </AppText>
        <IconButton
          label="Later months"
          isRepeatable
          icon={ChevronRightIcon}
          isDisabled={!hasLaterPage}
          onPress={() => setPageIndex(pageIndex - 1)}
        />
      </View>
    </Surface>
  );
}

const styles = StyleSheet.create({
  controls: {
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.xs,
  },
  pager: { flexDirection: 'row', alignItems: 'center', padding: SPACING.xs },
});
