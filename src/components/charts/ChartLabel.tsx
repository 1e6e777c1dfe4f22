import type { ReactElement } from 'react';
import { Text, type TextAnchor } from 'react-native-svg';
import type { ChartPoint } from '../../domain/charts/profilePaths';
import type { ColorToken } from '../../styles/colors';
import { useTheme } from '../../styles/theme';
import { CHART_FONT } from '../../styles/typography';

interface ChartLabelProps extends ChartPoint {
  text: string;
  fontSize: number;
  anchor?: TextAnchor;
  color?: ColorToken;
  weight?: '400' | '500' | '700';
  testID?: string;
}

/** SVG text, centred vertically on `y`. */
export function ChartLabel({
  x,
  y,
  text,
  fontSize,
  anchor = 'middle',
  color = 'onSurfaceMuted',
  weight = '400',
  testID,
}: ChartLabelProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      testID={testID}
      x={x}
      y={y + fontSize * 0.35}
      fill={colors[color]}
      fontFamily={CHART_FONT}
      fontSize={fontSize}
      fontWeight={weight}
      textAnchor={anchor}
    >
      {text}
    </Text>
  );
}
