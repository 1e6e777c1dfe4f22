import { useId, type ReactElement } from 'react';
import { Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';
import type { LegPaths } from '../../domain/charts/legPaths';
import {
  PATH_UNITS_PER_POINT,
  type PlotArea,
} from '../../domain/charts/profilePaths';
import { useTheme } from '../../styles/theme';
import { PATH_TRANSFORM, ProfileLine } from './ProfileShapes';

export const FILL_COLORS = { ascent: 'brand', descent: 'descentFill' } as const;

/** For gradients under 10%, from 10 to 20%, and over 20%. */
export const FILL_OPACITIES = [0.18, 0.46, 0.85];

const DIRECTIONS = ['descent', 'ascent'] as const;
const LINE_WIDTH = 2.5;

/** Each leg in its direction's colour, above a fill that is stronger where it is steeper. */
export function ColoredLegs({
  paths,
  plot,
}: {
  paths: LegPaths;
  plot: PlotArea;
}): ReactElement {
  const { colors } = useTheme();
  const id = useId();
  return (
    <>
      <Defs>
        {DIRECTIONS.map(direction => (
          <LinearGradient
            key={direction}
            id={id + direction}
            gradientUnits="userSpaceOnUse"
            x1={0}
            x2={0}
            y1={plot.top * PATH_UNITS_PER_POINT}
            y2={plot.bottom * PATH_UNITS_PER_POINT}
          >
            <Stop offset={0} stopColor={colors[FILL_COLORS[direction]]} />
            <Stop
              offset={1}
              stopColor={colors[FILL_COLORS[direction]]}
              stopOpacity={0.45}
            />
          </LinearGradient>
        ))}
      </Defs>
      <G transform={PATH_TRANSFORM}>
        {paths.level.line !== '' && (
          <Path
            d={paths.level.areas[0]}
            fill={colors.onSurfaceMuted}
            fillOpacity={0.1}
          />
        )}
        {DIRECTIONS.flatMap(direction =>
          paths[direction].areas.map(
            (area, index) =>
              area !== '' && (
                <Path
                  key={direction + index}
                  testID={`${direction}-area-${index}`}
                  d={area}
                  fill={`url(#${id}${direction})`}
                  fillOpacity={FILL_OPACITIES[index]}
                />
              ),
          ),
        )}
      </G>
      <ProfileLine
        testID="level-legs"
        path={paths.level.line}
        color="onSurfaceMuted"
        width={LINE_WIDTH}
      />
      <ProfileLine
        testID="falling-legs"
        path={paths.descent.line}
        color="descent"
        width={LINE_WIDTH}
      />
      <ProfileLine
        testID="rising-legs"
        path={paths.ascent.line}
        color="ascent"
        width={LINE_WIDTH}
      />
    </>
  );
}
