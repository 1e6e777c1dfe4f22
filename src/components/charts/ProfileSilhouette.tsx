import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import {
  buildProfilePaths,
  createProfileScale,
  getSilhouetteRangeM,
  projectPoint,
} from '../../domain/charts/profilePaths';
import type { ProfilePoint } from '../../domain/entities';
import type { ProfileStats } from '../../domain/routes/profile';
import { ProfileArea, ProfileLine, SummitDot } from './ProfileShapes';

const DOT_RADIUS = 4.5;
const DOT_MARGIN = DOT_RADIUS + 3;
const LINE_WIDTH = 2;

interface ProfileSilhouetteProps {
  /** At least one. */
  points: readonly ProfilePoint[];
  stats: ProfileStats;
  width: number;
  height: number;
  /** The point being typed: it takes the dot, and its legs are dashed. */
  draftIndex?: number;
}

/** A profile without axes, from edge to edge of its card. */
export const ProfileSilhouette = memo(function ProfileSilhouetteView({
  points,
  stats,
  width,
  height,
  draftIndex,
}: ProfileSilhouetteProps): ReactElement {
  const dotPoint = points[draftIndex ?? stats.highIndex];
  const lengthM = points[points.length - 1].distanceM;
  const dotX = lengthM > 0 ? (dotPoint.distanceM / lengthM) * width : 0;
  // The profile stops short of an edge only to make room for the dot.
  const plot = {
    left: dotX < DOT_MARGIN ? DOT_MARGIN : 0,
    right: dotX > width - DOT_MARGIN ? width - DOT_MARGIN : width,
    top: DOT_MARGIN,
    bottom: height * 0.82,
  };
  const scale = createProfileScale(lengthM, getSilhouetteRangeM(stats), plot);
  const paths = buildProfilePaths(points, scale, height);

  function buildLine(start: number, end?: number): string {
    const section = points.slice(Math.max(0, start), end);
    return section.length < 2
      ? ''
      : buildProfilePaths(section, scale, height).line;
  }

  return (
    <View aria-hidden>
      <Svg width={width} height={height}>
        <ProfileArea path={paths.area} />
        {draftIndex === undefined ? (
          <ProfileLine
            testID="silhouette-line"
            path={paths.line}
            color="ascent"
            width={LINE_WIDTH}
          />
        ) : (
          <>
            <ProfileLine
              path={buildLine(0, draftIndex) + buildLine(draftIndex + 1)}
              color="ascent"
              width={LINE_WIDTH}
            />
            <ProfileLine
              testID="draft-legs"
              path={buildLine(draftIndex - 1, draftIndex + 2)}
              color="ascent"
              width={LINE_WIDTH}
              isDashed
            />
          </>
        )}
        <SummitDot
          {...projectPoint(dotPoint, scale)}
          radius={draftIndex === undefined ? DOT_RADIUS : DOT_RADIUS + 1.5}
        />
      </Svg>
    </View>
  );
});
