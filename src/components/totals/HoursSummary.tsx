import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getMonth } from '../../domain/format/dates';
import { getAverageDurationS } from '../../domain/format/durations';
import type { Walk } from '../../domain/entities';
import type { Totals } from '../../domain/walks/totals';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useToday';
import { LAYOUT } from '../../styles/layout';
import { FigureStrip } from '../figures/FigureStrip';
import { getGroupPosition } from '../common/GroupedRow';
import { SectionHeader } from '../common/SectionHeader';
import { HoursCard } from './HoursCard';
import { RankingRow } from './RankingRow';

interface HoursSummaryProps {
  totals: Totals;
  onOpenWalk(walk: Walk): void;
}

export function HoursSummary({
  totals,
  onOpenWalk,
}: HoursSummaryProps): ReactElement {
  const { formatHours, formatWalkTime, formatExactTime } = useFormatter();
  const currentMonth = getMonth(useToday());
  const { durationByYear, longestWalk } = totals;
  const maxYearDurationS = Math.max(
    ...durationByYear.map(entry => entry.durationS),
  );

  return (
    <View>
      <View style={LAYOUT.stack}>
        <HoursCard sums={totals} />
        <FigureStrip
          figures={[
            {
              label: 'This month',
              figure: formatHours(
                totals.sumsByMonth.get(currentMonth)?.durationS ?? 0,
              ),
            },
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
      <SectionHeader title="By year" />
      {durationByYear.map(({ year, durationS }, index) => (
        <RankingRow
          key={year}
          name={year}
          figure={formatExactTime(durationS)}
          fraction={durationS / maxYearDurationS}
          {...getGroupPosition(index, durationByYear.length)}
        />
      ))}
    </View>
  );
}
