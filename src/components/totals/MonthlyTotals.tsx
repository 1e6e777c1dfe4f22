import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatMonth, getMonth, type Month } from '../../domain/format/dates';
import {
  getMetricValue,
  listMonths,
  type MonthlyMetric,
} from '../../domain/walks/monthlyFigures';
import { EMPTY_WALK_SUMS, type Totals } from '../../domain/walks/totals';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useToday';
import { LAYOUT } from '../../styles/layout';
import { SPACING } from '../../styles/metrics';
import { MonthlyBars } from '../charts/MonthlyBars';
import { AppText } from '../common/AppText';
import { LinkButton } from '../common/LinkButton';
import { ReadableGroup } from '../common/ReadableGroup';
import { Surface } from '../common/Surface';
import { DirectionArrow } from '../figures/DirectionArrow';
import { FigureText } from '../figures/FigureText';
import { SegmentedControl } from '../forms/SegmentedControl';

const METRIC_OPTIONS: readonly { value: MonthlyMetric; label: string }[] = [
  { value: 'distance', label: 'Distance' },
  { value: 'ascent', label: 'Ascent' },
  { value: 'descent', label: 'Descent' },
  { value: 'hours', label: 'Hours' },
];

interface MonthlyTotalsProps extends Pick<Totals, 'sumsByMonth'> {
  /** `undefined` for the last 12 months. */
  year?: string;
  onOpenMonth(month: Month): void;
}

export function MonthlyTotals({
  sumsByMonth,
  year,
  onOpenMonth,
}: MonthlyTotalsProps): ReactElement {
  const formatter = useFormatter();
  const today = useToday();
  const [metric, setMetric] = useState<MonthlyMetric>('distance');
  const [tappedMonth, setTappedMonth] = useState<Month | null>(null);

  const bars = listMonths(getMonth(today), year).map(month => {
    const sums = sumsByMonth.get(month) ?? EMPTY_WALK_SUMS;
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

  return (
    <Surface style={styles.card}>
      <View style={[styles.controls, LAYOUT.stack]}>
        <SegmentedControl
          label="Monthly figure"
          options={METRIC_OPTIONS}
          value={metric}
          onChange={setMetric}
        />
        <View style={LAYOUT.spread}>
          <ReadableGroup label={selected.spokenLabel}>
            <AppText variant="caption">{formatMonth(selected.month)}</AppText>
            <View style={LAYOUT.inline}>
              {(metric === 'ascent' || metric === 'descent') && (
                <DirectionArrow direction={metric} size={20} />
              )}
              <FigureText figure={selected.figure} />
            </View>
          </ReadableGroup>
          {selected.hasWalks && (
            <LinkButton
              label={selected.walks}
              hasChevron
              onPress={() => onOpenMonth(selected.month)}
            />
          )}
        </View>
      </View>
      <MonthlyBars
        bars={bars}
        isDescent={metric === 'descent'}
        unitSymbol={selected.figure.unit ?? ''}
        selectedMonth={selected.month}
        onSelect={setTappedMonth}
      />
    </Surface>
  );
}

const styles = StyleSheet.create({
  controls: {
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.xs,
  },
  card: { paddingBottom: SPACING.md },
});
