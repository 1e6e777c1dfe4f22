import type { ReactElement } from 'react';
import type { RouteSnapshot } from '../../domain/entities';
import type { RouteRecord } from '../../domain/routeRecord';
import type { ProfileStats } from '../../domain/routes/profile';
import { matchesProfile, takeSnapshot } from '../../domain/walks/snapshots';
import { useChartMetrics } from '../../hooks/useChartLayout';
import { useFormatter } from '../../hooks/useFormatter';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import { ProfilePreview } from '../charts/ProfilePreview';
import { ProfileSilhouette } from '../charts/ProfileSilhouette';
import { AppText } from '../common/AppText';
import { Notice } from '../common/Notice';

interface SnapshotSummaryProps {
  record: RouteRecord;
  stats: ProfileStats;
  /** A logged walk's own figures. Without them, the walk will take the route's. */
  loggedSnapshot?: RouteSnapshot;
}

/** What a walk counts for in the totals. */
export function SnapshotSummary({
  record: { route, waypoints },
  stats,
  loggedSnapshot,
}: SnapshotSummaryProps): ReactElement {
  const { formatLength } = useFormatter();
  const { width } = useChartMetrics();
  const { isShort } = useScreenLayout();
  const snapshot = loggedSnapshot ?? takeSnapshot(stats);
  if (snapshot.routeLengthM === 0) {
    const message = loggedSnapshot
      ? `${route.name} had no profile when this walk was logged, so it counts for time only.`
      : `${route.name} has no profile yet, so this walk will count for time only.`;
    return <Notice message={message} />;
  }

  const length = formatLength(snapshot.routeLengthM);
  return (
    <ProfilePreview
      isInSheet
      label={`${route.name}, ${length.spoken}`}
      ascentM={snapshot.routeAscentM}
      descentM={snapshot.routeDescentM}
      caption={
        <>
          <AppText variant="secondaryStrong">{route.name}</AppText>
          <AppText variant="caption">{length.text}</AppText>
        </>
      }
    >
      {/* The profile of a changed route is not the one that was walked. */}
      {matchesProfile(snapshot, stats) && (
        <ProfileSilhouette
          points={waypoints}
          stats={stats}
          width={width}
          height={isShort ? 32 : 44}
        />
      )}
    </ProfilePreview>
  );
}
