import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Rect } from 'react-native-svg';
import type { ProfilePoint } from '../../domain/entities';
import type { ProfileStats } from '../../domain/routes/profile';
import {
  TICK_LABEL_GAP,
  type ProfileChartLayout,
} from '../../domain/charts/profileChartLayout';
import {
  buildProfilePaths,
  projectPoint,
} from '../../domain/charts/profilePaths';
import type { Slope } from '../../domain/routes/slopes';
import { useFormatter } from '../../hooks/useFormatter';
import { useTheme } from '../../styles/theme';
import { ChartLabel } from './ChartLabel';
import { GrowIn } from './GrowIn';
import { HighPointLabel } from './HighPointLabel';
import { ProfileArea, ProfileLine } from './ProfileShapes';
import { ValueAxis } from './ValueAxis';

/** With less width for each point, the dots are left out and the line is thinner. */
const MIN_WIDTH_PER_DOT = 10;
/** A narrower slope gets a band behind it, so that it can be found on a long route. */
const MIN_HIGHLIGHT_WIDTH = 12;

interface ProfileChartProps {
  /** At least two. */
  points: readonly ProfilePoint[];
  stats: ProfileStats;
  layout: ProfileChartLayout;
  highlightedSlope?: Slope;
}

function SlopeHighlight({
  points,
  layout,
  slope,
}: Pick<ProfileChartProps, 'points' | 'layout'> & {
  slope: Slope;
}): ReactElement {
  const { area, line } = buildProfilePaths(
    points.slice(slope.startIndex, slope.endIndex + 1),
    layout.scale,
    layout.plot.bottom,
  );
  const { colors } = useTheme();
  const { plot, scale } = layout;
  const startX = projectPoint(points[slope.startIndex], scale).x;
  const endX = projectPoint(points[slope.endIndex], scale).x;
  return (
    <>
      {endX - startX < MIN_HIGHLIGHT_WIDTH && (
        <Rect
          x={(startX + endX - MIN_HIGHLIGHT_WIDTH) / 2}
          y={plot.top}
          width={MIN_HIGHLIGHT_WIDTH}
          height={plot.bottom - plot.top}
          rx={3}
          fill={colors[slope.direction]}
          opacity={0.25}
        />
      )}
      <ProfileArea path={area} color={slope.direction} />
      <ProfileLine
        testID="highlighted-slope"
        path={line}
        color={slope.direction}
        width={4}
      />
    </>
  );
}

export function ProfileChart({
  points,
  stats,
  layout,
  highlightedSlope,
}: ProfileChartProps): ReactElement {
  const { colors } = useTheme();
  const { heightUnit } = useFormatter();
  const { width, height, fontSize, plot, scale } = layout;
  const paths = useMemo(
    () => buildProfilePaths(points, scale, plot.bottom),
    [points, scale, plot],
  );
  const hasDots = points.length * MIN_WIDTH_PER_DOT <= plot.right - plot.left;
  const dots = hasDots ? points.map(point => projectPoint(point, scale)) : [];
  const lineWidth = hasDots ? 2.5 : 1.5;

  return (
    <View aria-hidden>
      <Svg width={width} height={height}>
        <ValueAxis
          ticks={layout.heightTicks}
          unitSymbol={heightUnit.symbol}
          plot={plot}
          fontSize={fontSize}
        />
        {layout.distanceTicks.map(({ position, label }) => (
          <ChartLabel
            key={label}
            x={position}
            y={plot.bottom + TICK_LABEL_GAP + fontSize / 2}
            text={label}
            fontSize={fontSize}
          />
        ))}
      </Svg>
      <GrowIn baselineY={plot.bottom}>
        <Svg testID="profile-chart" width={width} height={height}>
          <G opacity={highlightedSlope ? 0.35 : 1}>
            <ProfileArea path={paths.area} />
            <ProfileLine
              testID="level-legs"
              path={paths.levelLegs}
              color="onSurfaceMuted"
              width={lineWidth}
            />
            <ProfileLine
              testID="falling-legs"
              path={paths.fallingLegs}
              color="descent"
              width={lineWidth}
            />
            <ProfileLine
              testID="rising-legs"
              path={paths.risingLegs}
              color="ascent"
              width={lineWidth}
            />
            {dots.map(({ x, y }) => (
              <Circle
                key={x}
                cx={x}
                cy={y}
                r={2.75}
                fill={colors.surface}
                stroke={colors.onSurfaceMuted}
                strokeWidth={1.25}
              />
            ))}
          </G>
          {highlightedSlope && (
            <SlopeHighlight
              points={points}
              layout={layout}
              slope={highlightedSlope}
            />
          )}
          <HighPointLabel point={points[stats.highIndex]} layout={layout} />
        </Svg>
      </GrowIn>
    </View>
  );
}
