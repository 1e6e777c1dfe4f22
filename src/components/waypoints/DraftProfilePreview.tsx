import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Waypoint } from '../../domain/entities';
import type { Formatter } from '../../domain/format/formatter';
import type { DraftProfile } from '../../domain/routes/draftProfile';
import { useChartMetrics } from '../../hooks/useChartLayout';
import { useFormatter } from '../../hooks/useFormatter';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import { createFlexibleStyle, LAYOUT } from '../../styles/layout';
import { RADII, SPACING } from '../../styles/metrics';
import { useTheme } from '../../styles/theme';
import { ProfileSilhouette } from '../charts/ProfileSilhouette';
import { AppText } from '../common/AppText';
import { Surface } from '../common/Surface';
import { HeightChange } from '../figures/HeightChange';

function describePrevious(
  waypoint: Waypoint | undefined,
  form: 'text' | 'spoken',
  { formatLength, formatHeight }: Formatter,
): string {
  if (waypoint === undefined) {
    return 'First waypoint';
  }
  const distance = formatLength(waypoint.distanceM)[form];
  const height = formatHeight(waypoint.heightM)[form];
  return form === 'text'
    ? `After ${distance} · ${height}`
    : ['After ' + distance, height, waypoint.label].filter(Boolean).join(', ');
}

export function DraftProfilePreview({
  points,
  stats,
  draftIndex,
  previousWaypoint,
}: DraftProfile): ReactElement {
  const { colors } = useTheme();
  const formatter = useFormatter();
  const { width } = useChartMetrics();
  const { isShort, fontScale } = useScreenLayout();
  const height = isShort ? 40 : 68;
  const ascentM = stats.ascentM ?? 0;
  const descentM = stats.descentM ?? 0;
  const totals = `ascent ${formatter.formatHeight(ascentM).spoken}, descent ${formatter.formatHeight(descentM).spoken}`;

  return (
    <Surface
      accessible
      role="group"
      aria-label={`${describePrevious(previousWaypoint, 'spoken', formatter)}. Route ${totals}`}
      style={[styles.preview, { backgroundColor: colors.page }]}
    >
      <View style={[styles.heading, LAYOUT.spread]}>
        <View style={createFlexibleStyle(84 * fontScale)}>
          <AppText variant="caption">
            {describePrevious(previousWaypoint, 'text', formatter)}
          </AppText>
          {previousWaypoint?.label != null && (
            <AppText variant="caption" numberOfLines={1}>
              {previousWaypoint.label}
            </AppText>
          )}
        </View>
        <View style={LAYOUT.wrap}>
          <HeightChange direction="ascent" heightChangeM={ascentM} isPill />
          <HeightChange direction="descent" heightChangeM={descentM} isPill />
        </View>
      </View>
      {points.length > 0 ? (
        <ProfileSilhouette
          points={points}
          stats={stats}
          width={width}
          height={height}
          draftIndex={draftIndex}
        />
      ) : (
        <View style={[styles.hint, LAYOUT.centered, { minHeight: height }]}>
          <AppText variant="secondary" style={LAYOUT.centeredText}>
            The profile draws as you type
          </AppText>
        </View>
      )}
    </Surface>
  );
}

const styles = StyleSheet.create({
  preview: { borderRadius: RADII.field },
  heading: {
    minHeight: 40,
    alignContent: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  hint: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
});
