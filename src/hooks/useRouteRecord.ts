import type { RouteRecord } from '../domain/routeRecord';
import { selectRouteRecord } from '../store/selectors';
import { useAppSelector } from './storeHooks';

/** After the route is deleted, keeps returning its last record while the screen closes. */
export function useRouteRecord(routeId: string): RouteRecord {
  const record = useAppSelector(
    state => selectRouteRecord(state, routeId),
    (previous, next) => next === previous || next === undefined,
  );
  if (record === undefined) {
    throw new Error(`No route has id ${routeId}`);
  }
  return record;
}
