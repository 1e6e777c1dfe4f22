import { useEffect, useState } from 'react';
import type { RouteRecord } from '../domain/routeRecord';
import { takeSnapshot } from '../domain/walks/snapshots';
import { getProfileStats } from '../store/memoizedFunctions';
import { offerReview } from '../store/walkThunks';
import { useAppDispatch } from './storeHooks';

/** When the calling screen closes, offers to review the walks that its changes to the route have outdated. */
export function useReviewOffer({ route, waypoints }: RouteRecord): void {
  const dispatch = useAppDispatch();
  const [initialSnapshot] = useState(() =>
    takeSnapshot(getProfileStats(waypoints)),
  );
  useEffect(
    () => () => dispatch(offerReview(route.id, initialSnapshot)),
    [dispatch, route.id, initialSnapshot],
  );
}
