import type { ReactElement } from 'react';
import type { RouteSnapshot } from '../../domain/entities';
import { useFormatter } from '../../hooks/useFormatter';
import { AppText } from '../common/AppText';
import { Notice } from '../common/Notice';

interface SnapshotSummaryProps {
  routeName: string;
  snapshot: RouteSnapshot;
  isLogged: boolean;
}

/** What a walk counts for in the totals. */
export function SnapshotSummary({
  routeName,
  snapshot,
  isLogged,
}: SnapshotSummaryProps): ReactElement {
  const { formatLength, formatHeight } = useFormatter();
  if (snapshot.routeLengthM === 0) {
    const message = isLogged
      ? `${routeName} had no profile when this walk was logged, so it counts for time only.`
      : `${routeName} has no profile yet, so this walk will count for time only.`;
    return <Notice message={message} />;
  }
  const figures = [
    formatLength(snapshot.routeLengthM).text,
    `${formatHeight(snapshot.routeAscentM).text}\u00a0ascent`,
    `${formatHeight(snapshot.routeDescentM).text}\u00a0descent`,
  ];
  return (
    <AppText variant="secondary">{`${routeName}\n${figures.join(' · ')}`}</AppText>
  );
}
