import { max } from 'd3-array';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Walk } from '../../domain/entities';
import { formatMonth, getMonth, getYear } from '../../domain/format/dates';
import { getAverageDurationS } from '../../domain/format/durations';
import { compareDescending } from '../../domain/routeRecord';
import type { Totals } from '../../domain/walks/totals';
import { useFormatter } from '../../hooks/useFormatter';
import type { Period } from '../../hooks/usePeriod';
import { useToday } from '../../hooks/useToday';
import { LAYOUT } from '../../styles/layout';
import { getGroupPosition } from '../common/GroupedRow';
import { SectionHeader } from '../common/SectionHeader';
import { FigureStrip } from '../figures/FigureStrip';
import { HoursCard } from './HoursCard';
import { RankingRow } from './RankingRow';

interface HoursSummaryProps extends Period {
  totals: Totals;
  onOpenWalk(walk: Walk): void;
}

export function HoursSummary({
  year,
  totals,
  onOpenWalk,
  ...hoursCardProps
}: HoursSummaryProps): ReactElement {
  const { formatHours, formatWalkTime, formatExactTime } = useFormatter();
  const today = useToday();
  const { durationByYear, sumsByMonth, longestWalk } = totals;
  const rows =
    year === undefined
      ? durationByYear.map(entry => ({
          name: entry.year,
          durationS: entry.durationS,
        }))
      : Array.from(sumsByMonth)
          .sort(([first], [second]) => compareDescending(first, second))
          .map(([month, { durationS }]) => ({
            name: formatMonth(month),
            durationS,
          }));
  const maxDurationS = max(rows, row => row.durationS)!;
  const monthFigure =
    year === undefined || year === getYear(today)
      ? {
          label: 'This month',
          figure: formatHours(sumsByMonth.get(getMonth(today))?.durationS ?? 0),
        }
      : { label: 'Best month', figure: formatHours(maxDurationS) };

  return (
    <View>
      <View style={LAYOUT.stack}>
        <HoursCard {...hoursCardProps} sums={totals} />
        <FigureStrip
          figures={[
            monthFigure,
            {
              label: 'Average walk',
              figure: formatWalkTime(
                getAverageDurationS(totals.durationS, totals.walkCount),
              ),
            },
            {
              label: 'Longest walk',
              figure: formatWalkTime(longestWalk.durationS),
              onPress: () => onOpenWalk(longestWalk),
            },
          ]}
        />
      </View>
      <SectionHeader title={year === undefined ? 'By year' : 'By month'} />
      {rows.map(({ name, durationS }, index) => (
        <RankingRow
          key={name}
          name={name}
          figure={formatExactTime(durationS)}
          fraction={durationS / maxDurationS}
          {...getGroupPosition(index, rows.length)}
        />
      ))}
    </View>
  );
}
