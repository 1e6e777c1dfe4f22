import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { useChartMetrics } from '../../hooks/useChartLayout';
import type { ColorToken } from '../../styles/colors';
import { SPACING } from '../../styles/metrics';
import { useTheme } from '../../styles/theme';

const BAR_HEIGHT = 8;

interface ShareBarProps {
  /** 0 to 1. */
  fraction: number;
  color?: ColorToken;
}

/** A horizontal bar across a padded, full-width card. */
export function ShareBar({
  fraction,
  color = 'ascent',
}: ShareBarProps): ReactElement {
  const { colors } = useTheme();
  const width = useChartMetrics().width - 2 * SPACING.lg;
  const shape = { height: BAR_HEIGHT, rx: BAR_HEIGHT / 2 };
  return (
    <View aria-hidden style={styles.bar}>
      <Svg width={width} height={BAR_HEIGHT}>
        <Rect {...shape} width={width} fill={colors.surfaceMuted} />
        <Rect
          {...shape}
          testID="share-bar"
          width={Math.max(BAR_HEIGHT, width * fraction)}
          fill={colors[color]}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { marginTop: SPACING.xs },
});
