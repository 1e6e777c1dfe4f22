import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { WalkSums } from '../../domain/walks/totals';
import { useFormatter } from '../../hooks/useFormatter';
import type { Period } from '../../hooks/usePeriod';
import { LAYOUT } from '../../styles/layout';
import { SPACING } from '../../styles/metrics';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { ChevronRightIcon, ClockIcon } from '../common/icons';
import { ReadableGroup } from '../common/ReadableGroup';
import { Surface } from '../common/Surface';
import { FigureText } from '../figures/FigureText';
import { Skyline } from './Skyline';

interface HoursCardProps extends Pick<Period, 'comparison' | 'skyline'> {
  sums: WalkSums;
  onPress?(): void;
}

export function HoursCard({
  sums: { durationS, walkCount },
  comparison,
  skyline,
  onPress,
}: HoursCardProps): ReactElement {
  const { formatHours, formatExactTime, formatCount } = useFormatter();
  const hours = formatHours(durationS);
  const exactTime = formatExactTime(durationS);
  const describeComparison = (form: 'text' | 'spoken'): string | null =>
    comparison &&
    `${formatHours(comparison.durationS)[form]} by this date in ${comparison.year}`;
  const walks = formatCount(walkCount, 'walk');

  return (
    <ReadableGroup
      label={[
        `Total hours ${hours.value}`,
        `${exactTime.spoken} over ${walks}`,
        describeComparison('spoken'),
      ]
        .filter(Boolean)
        .join(', ')}
      onPress={onPress}
    >
      <Surface tint="hoursCard" style={styles.card}>
        <Skyline points={skyline} />
        <View style={LAYOUT.inline}>
          <Icon icon={ClockIcon} color="onHoursCard" size={16} />
          <AppText
            variant="secondaryStrong"
            color="onHoursCard"
            style={LAYOUT.fill}
          >
            Total hours
          </AppText>
          {onPress && <Icon icon={ChevronRightIcon} color="onHoursCard" />}
        </View>
        <FigureText figure={hours} variant="figureLarge" color="brand" />
        <AppText
          variant="secondary"
          color="onHoursCard"
        >{`${exactTime.text} over ${walks}`}</AppText>
        {comparison && (
          <AppText variant="secondary" color="onHoursCard">
            {describeComparison('text')}
          </AppText>
        )}
      </Surface>
    </ReadableGroup>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: SPACING.lg,
    paddingBottom: SPACING.xl,
    gap: SPACING.xs,
    borderWidth: 0,
  },
});
