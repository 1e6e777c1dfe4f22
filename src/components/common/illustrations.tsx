import { useId, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../styles/theme';
import { AreaGradient } from '../charts/AreaGradient';

const RIDGE_PATH = 'M4 96L62 38L94 66L138 10L188 76L208 60L236 92';
const BAR_HEIGHTS = [40, 62, 50, 90, 74, 116];

export function RidgeIllustration({
  isFaded = false,
}: {
  isFaded?: boolean;
}): ReactElement {
  const { colors } = useTheme();
  const gradientId = useId();
  return (
    <View aria-hidden>
      <Svg width={240} height={120} opacity={isFaded ? 0.5 : 1}>
        <AreaGradient id={gradientId} endOpacity={0} />
        <Circle cx={196} cy={22} r={16} fill={colors.illustrationSun} />
        <Path d={`${RIDGE_PATH}V120H4Z`} fill={`url(#${gradientId})`} />
        <Path
          d={RIDGE_PATH}
          fill="none"
          stroke={colors.ascent}
          strokeWidth={3}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Circle
          cx={138}
          cy={10}
          r={7}
          fill={colors.ascent}
          stroke={colors.page}
          strokeWidth={2}
        />
      </Svg>
    </View>
  );
}

export function BarsIllustration(): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={182} height={124}>
        {BAR_HEIGHTS.map((height, index) => (
          <Rect
            key={height}
            x={index * 32}
            y={116 - height}
            width={22}
            height={height}
            rx={6}
            fill={colors.brand}
            opacity={0.2 + index * 0.14}
          />
        ))}
      </Svg>
    </View>
  );
}
