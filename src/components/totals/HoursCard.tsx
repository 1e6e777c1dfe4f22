import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { WalkSums } from '../../domain/walks/totals';
import { useFormatter } from '../../hooks/useFormatter';
import { LAYOUT } from '../../styles/layout';
import { SPACING } from '../../styles/metrics';
import { useTheme } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { FigureText } from '../figures/FigureText';
import { Icon } from '../common/Icon';
import { ChevronRightIcon, ClockIcon } from '../common/icons';
import { ReadableGroup } from '../common/ReadableGroup';
import { Surface } from '../common/Surface';

interface HoursCardProps {
  sums: WalkSums;
  onPress?(): void;
}

export function HoursCard({
  sums: { durationS, walkCount },
  onPress,
}: HoursCardProps): ReactElement {
  const { colors } = useTheme();
  const { formatHours, formatExactTime, formatCount } = useFormatter();
  const hours = formatHours(durationS);
  const exactTime = formatExactTime(durationS);
  const walks = formatCount(walkCount, 'walk');

  return (
    <ReadableGroup
      label={`Total hours ${hours.value}, ${exactTime.spoken} over ${walks}`}
      onPress={onPress}
    >
      <Surface tint="hoursCard" style={styles.card}>
        <View aria-hidden style={styles.ridges}>
          <Svg width={240} height={100}>
            <Path
              d="M0 100L96 38L128 60L178 4L240 70V100Z"
              fill={colors.brand}
              opacity={0.12}
            />
            <Path
              d="M50 100L146 62L176 80L206 50L240 76V100Z"
              fill={colors.brand}
              opacity={0.14}
            />
          </Svg>
        </View>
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
  ridges: { position: 'absolute', right: 0, bottom: 0 },
});
