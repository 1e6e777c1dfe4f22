import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ProfilePoint, Waypoint } from '../../domain/entities';
import type { Formatter } from '../../domain/format/formatter';
import { createDraftProfile } from '../../domain/routes/draftProfile';
import { formatLegGradient } from '../../domain/routes/legs';
import { useAnnouncement } from '../../hooks/announcements';
import { useChartMetrics } from '../../hooks/useChartLayout';
import { useFormatter } from '../../hooks/useFormatter';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import { LAYOUT } from '../../styles/layout';
import { SPACING } from '../../styles/metrics';
import { ProfilePreview } from '../charts/ProfilePreview';
import { ProfileSilhouette } from '../charts/ProfileSilhouette';
import { AppText } from '../common/AppText';
import { Notice } from '../common/Notice';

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

interface DraftProfilePreviewProps extends Partial<ProfilePoint> {
  otherWaypoints: readonly Waypoint[];
  /** The typed distance is a leg, so the total that it makes is shown. */
  showsTotal: boolean;
}

export function DraftProfilePreview({
  otherWaypoints,
  distanceM,
  heightM,
  showsTotal,
}: DraftProfilePreviewProps): ReactElement {
  const formatter = useFormatter();
  const { width } = useChartMetrics();
  const height = useScreenLayout().isShort ? 40 : 68;
  const { points, stats, draftIndex, previousWaypoint, steepLeg } = useMemo(
    () => createDraftProfile(otherWaypoints, { distanceM, heightM }),
    [otherWaypoints, distanceM, heightM],
  );
  const total =
    showsTotal && distanceM !== undefined
      ? formatter.formatLength(distanceM)
      : undefined;
  const detail = total ? `Makes ${total.text}` : previousWaypoint?.label;
  useAnnouncement(steepLeg && 'A leg is steeper than 100%');

  return (
    <>
      <ProfilePreview
        isInSheet
        label={
          describePrevious(previousWaypoint, 'spoken', formatter) +
          (total ? `, makes ${total.spoken}` : '')
        }
        ascentM={stats.ascentM ?? 0}
        descentM={stats.descentM ?? 0}
        caption={
          <>
            <AppText variant="caption">
              {describePrevious(previousWaypoint, 'text', formatter)}
            </AppText>
            {detail != null && (
              <AppText
                variant={total ? 'captionStrong' : 'caption'}
                numberOfLines={1}
              >
                {detail}
              </AppText>
            )}
          </>
        }
      >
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
      </ProfilePreview>
      {/* Above the fields, so that they stay where they are when it appears. */}
      {steepLeg && (
        <Notice
          isWarning
          message={`That makes a leg of ${formatLegGradient(steepLeg)}. Check the numbers.`}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
});
