import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Rect } from 'react-native-svg';
import { buildLegPaths, hasWideLegs } from '../../domain/charts/legPaths';
import {
  TICK_LABEL_GAP,
  type ProfileChartLayout,
} from '../../domain/charts/profileChartLayout';
import {
  buildProfilePaths,
  projectPoint,
} from '../../domain/charts/profilePaths';
import type { WaypointFields } from '../../domain/entities';
import type { ProfileStats } from '../../domain/routes/profile';
import type { Slope } from '../../domain/routes/slopes';
import { useFormatter } from '../../hooks/useFormatter';
import { useTheme } from '../../styles/theme';
import { ChartLabel } from './ChartLabel';
import { ColoredLegs } from './ColoredLegs';
import { GrowIn } from './GrowIn';
import { ProfileLabels } from './ProfileLabels';
import { ProfileArea, ProfileLine, WaypointDot } from './ProfileShapes';
import { ValueAxis } from './ValueAxis';

/** With less width for each point, only named points have a dot. */
const MIN_WIDTH_PER_DOT = 10;
/** A narrower slope gets a band behind it, so that it can be found on a long route. */
const MIN_HIGHLIGHT_WIDTH = 12;

interface ProfileChartProps {
  /** At least two. */
  points: readonly WaypointFields[];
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

/** Legs that are too narrow for their own colours get the plain fill and one line. */
const ProfileLegs = memo(function ProfileLegsView({
  points,
  layout: { scale, plot },
}: Pick<ProfileChartProps, 'points' | 'layout'>): ReactElement {
  if (hasWideLegs(points, scale)) {
    return (
      <ColoredLegs
        paths={buildLegPaths(points, scale, plot.bottom)}
        plot={plot}
      />
    );
  }
  const { area, line } = buildProfilePaths(points, scale, plot.bottom);
  return (
    <>
      <ProfileArea path={area} />
      <ProfileLine testID="plain-line" path={line} color="ascent" width={1.5} />
    </>
  );
});

export function ProfileChart({
  points,
  stats,
  layout,
  highlightedSlope,
}: ProfileChartProps): ReactElement {
  const { heightUnit } = useFormatter();
  const { width, height, fontSize, plot, scale } = layout;
  const hasDots = points.length * MIN_WIDTH_PER_DOT <= plot.right - plot.left;
  const dots = hasDots ? points.map(point => projectPoint(point, scale)) : [];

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
            <ProfileLegs points={points} layout={layout} />
            {dots.map(dot => (
              <WaypointDot key={dot.x} {...dot} />
            ))}
          </G>
          {highlightedSlope && (
            <SlopeHighlight
              points={points}
              layout={layout}
              slope={highlightedSlope}
            />
          )}
          <ProfileLabels
            points={points}
            highIndex={stats.highIndex}
            layout={layout}
            hasDots={hasDots}
          />
        </Svg>
      </GrowIn>
    </View>
  );
}
