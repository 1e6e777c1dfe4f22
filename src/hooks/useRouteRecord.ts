import type { RouteRecord } from '../domain/routeRecord';
import { selectRouteRecord } from '../store/selectors';
import { useAppSelector } from './storeHooks';
import { useLastDefined } from './useLastDefined';

export function useRouteRecord(routeId: string): RouteRecord {
  const record = useLastDefined(
    useAppSelector(state => selectRouteRecord(state, routeId)),
  );
  if (record === undefined) {
    throw new Error('useRouteRecord was mounted with an unknown routeId');
  }
  return record;
}
