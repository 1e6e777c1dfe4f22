import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import {
  buildProfilePaths,
  createProfileScale,
  getHeightRangeM,
  PATH_UNITS_PER_POINT,
} from '../../domain/charts/profilePaths';
import type { ProfilePoint } from '../../domain/entities';
import { shiftPoints } from '../../domain/routes/legs';
import { computeProfileStats } from '../../domain/routes/profile';
import { useTheme } from '../../styles/theme';
import { PATH_TRANSFORM } from '../charts/ProfileShapes';

const WIDTH = 220;
const HEIGHT = 96;
/** The skyline rises from the card's lower edge over this width. */
const FOOT_WIDTH = 36;
const PLOT = { left: FOOT_WIDTH, right: WIDTH, top: 0, bottom: HEIGHT - 14 };

const DEFAULT_POINTS = [
  [0, 0],
  [60, 62],
  [92, 40],
  [142, 96],
  [204, 30],
].map(([distanceM, heightM]) => ({ distanceM, heightM }));

/** A faint profile in the corner of the hours card. */
export const Skyline = memo(function SkylineView({
  points = DEFAULT_POINTS,
}: {
  points?: readonly ProfilePoint[];
}): ReactElement {
  const { colors } = useTheme();
  const section = shiftPoints(points, -points[0].distanceM);
  const stats = computeProfileStats(section);
  const { line } = buildProfilePaths(
    section,
    createProfileScale(stats.lengthM!, getHeightRangeM(stats), PLOT),
    HEIGHT,
  );
  return (
    <View aria-hidden style={styles.corner}>
      <Svg width={WIDTH} height={HEIGHT}>
        <Path
          testID="skyline"
          d={`${line}V${HEIGHT * PATH_UNITS_PER_POINT}H0Z`}
          transform={PATH_TRANSFORM}
          fill={colors.brand}
          opacity={0.16}
        />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  corner: { position: 'absolute', right: 0, bottom: 0 },
});
