import { useId, type ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';
import {
  PATH_UNITS_PER_POINT,
  type ChartPoint,
} from '../../domain/charts/profilePaths';
import type { ColorToken } from '../../styles/colors';
import { useTheme } from '../../styles/theme';
import { AreaGradient } from './AreaGradient';

export const PATH_TRANSFORM = `scale(${1 / PATH_UNITS_PER_POINT})`;

interface ProfileLineProps {
  path: string;
  color: ColorToken;
  width: number;
  isDashed?: boolean;
  testID?: string;
}

export function ProfileLine({
  path,
  color,
  width,
  isDashed = false,
  testID,
}: ProfileLineProps): ReactElement | null {
  const { colors } = useTheme();
  if (path === '') {
    return null;
  }
  const strokeWidth = width * PATH_UNITS_PER_POINT;
  return (
    <Path
      testID={testID}
      d={path}
      transform={PATH_TRANSFORM}
      fill="none"
      stroke={colors[color]}
      strokeWidth={strokeWidth}
      strokeDasharray={isDashed ? [strokeWidth, strokeWidth * 2.5] : undefined}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

interface ProfileAreaProps {
  path: string;
  /** A flat colour in place of the gradient. */
  color?: ColorToken;
}

export function ProfileArea({ path, color }: ProfileAreaProps): ReactElement {
  const { colors } = useTheme();
  const gradientId = useId();
  return color === undefined ? (
    <>
      <AreaGradient id={gradientId} />
      <Path d={path} transform={PATH_TRANSFORM} fill={`url(#${gradientId})`} />
    </>
  ) : (
    <Path
      d={path}
      transform={PATH_TRANSFORM}
      fill={colors[color]}
      fillOpacity={0.3}
    />
  );
}

export function SummitDot({
  x,
  y,
  radius,
}: ChartPoint & { radius: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <Circle
      cx={x}
      cy={y}
      r={radius}
      fill={colors.ascent}
      stroke={colors.surface}
      strokeWidth={1.5}
    />
  );
}

export function WaypointDot({ x, y }: ChartPoint): ReactElement {
  const { colors } = useTheme();
  return (
    <Circle
      cx={x}
      cy={y}
      r={2.75}
      fill={colors.surface}
      stroke={colors.onSurfaceMuted}
      strokeWidth={1.25}
    />
  );
}
