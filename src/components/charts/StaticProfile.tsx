import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { hasWideLegs } from '../../domain/charts/legPaths';
import type { WaypointFields } from '../../domain/entities';
import type { ProfileStats } from '../../domain/routes/profile';
import { describeProfile } from '../../domain/routes/profileText';
import type { Slope } from '../../domain/routes/slopes';
import { useProfileChartLayout } from '../../hooks/useChartLayout';
import { useFormatter } from '../../hooks/useFormatter';
import { SPACING } from '../../styles/metrics';
import { Surface } from '../common/Surface';
import { ProfileChart } from './ProfileChart';
import { ProfilePlaceholder } from './ProfilePlaceholder';
import { SteepnessKey } from './SteepnessKey';

interface StaticProfileProps {
  points: readonly WaypointFields[];
  stats: ProfileStats;
  height: number;
  hasKey?: boolean;
  highlightedSlope?: Slope;
}

/** A card with the profile chart, or with its placeholder. */
export function StaticProfile({
  points,
  stats,
  height,
  hasKey = false,
  highlightedSlope,
}: StaticProfileProps): ReactElement {
  const formatter = useFormatter();
  const layout = useProfileChartLayout(points, stats, height);
  if (!stats.hasProfile) {
    return (
      <Surface>
        <ProfilePlaceholder />
      </Surface>
    );
  }
  return (
    <Surface
      accessible
      role="img"
      aria-label={`Profile: ${describeProfile(points, stats, formatter)}`}
    >
      <ProfileChart
        points={points}
        stats={stats}
        layout={layout}
        highlightedSlope={highlightedSlope}
      />
      {hasKey && hasWideLegs(points, layout.scale) && (
        <View style={styles.key}>
          <SteepnessKey />
        </View>
      )}
    </Surface>
  );
}

const styles = StyleSheet.create({
  key: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
