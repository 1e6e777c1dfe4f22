import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDate } from '../../domain/format/dates';
import { MISSING_FIGURE, type Figure } from '../../domain/format/formatter';
import type { Totals } from '../../domain/walks/totals';
import { useFormatter } from '../../hooks/useFormatter';
import type { Period } from '../../hooks/usePeriod';
import { useToday } from '../../hooks/useToday';
import { LAYOUT } from '../../styles/layout';
import { SPACING } from '../../styles/metrics';
import { FootprintsIcon, TrophyIcon, type LucideIcon } from '../common/icons';
import { ReadableGroup } from '../common/ReadableGroup';
import { RowContent } from '../common/RowContent';
import { Surface } from '../common/Surface';
import { FigureText } from '../figures/FigureText';
import { HeightChangeTiles } from '../figures/HeightChangeTiles';
import { HoursCard } from './HoursCard';

interface FigureCardProps {
  icon: LucideIcon;
  title: string;
  details?: readonly string[];
  figure: Figure;
  onPress?(): void;
}

function FigureCard({
  icon,
  title,
  details = [],
  figure,
  onPress,
}: FigureCardProps): ReactElement {
  return (
    <ReadableGroup
      label={[`${title} ${figure.spoken}`, ...details].join(', ')}
      onPress={onPress}
    >
      <Surface style={styles.card}>
        <RowContent
          icon={icon}
          title={title}
          subtitle={details.join('\n') || undefined}
        >
          <FigureText figure={figure} variant="figureMedium" />
        </RowContent>
      </Surface>
    </ReadableGroup>
  );
}

interface TotalsSummaryProps extends Pick<Period, 'comparison' | 'skyline'> {
  totals: Totals;
  onOpenHours(): void;
  onOpenRoute(routeId: string): void;
}

export function TotalsSummary({
  totals,
  onOpenHours,
  onOpenRoute,
  ...hoursCardProps
}: TotalsSummaryProps): ReactElement {
  const { formatLength, formatHeight } = useFormatter();
  const today = useToday();
  const { biggestAscent } = totals;
  const biggestAscentProps = biggestAscent
    ? {
        figure: formatHeight(biggestAscent.walk.routeAscentM),
        details: [
          biggestAscent.route.name,
          formatDate(biggestAscent.walk.date, today),
        ],
        onPress: () => onOpenRoute(biggestAscent.route.id),
      }
    : { figure: MISSING_FIGURE, details: ['No climbs yet'] };

  return (
    <View style={LAYOUT.stack}>
      <HoursCard {...hoursCardProps} sums={totals} onPress={onOpenHours} />
      <FigureCard
        icon={FootprintsIcon}
        title="Total distance"
        figure={formatLength(totals.distanceM)}
      />
      <HeightChangeTiles
        ascent={{ label: 'Total ascent', heightChangeM: totals.ascentM }}
        descent={{ label: 'Total descent', heightChangeM: totals.descentM }}
      />
      <FigureCard
        icon={TrophyIcon}
        title="Biggest single ascent"
        {...biggestAscentProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.xs },
});
