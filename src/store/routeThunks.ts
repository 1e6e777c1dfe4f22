import type { Route, RouteFields, WaypointFields } from '../domain/entities';
import {
  deriveRouteName,
  deriveWaypoints,
  type RouteTransform,
} from '../domain/routes/routeTransforms';
import type { RouteRecord } from '../domain/routeRecord';
import { commitWrite, type WriteThunk } from './commitWrite';
import { recordAdded, routeRemoved, routeSaved } from './recordsSlice';
import type { AppThunk } from './store';

/** Resolves with the new route's id, or `null` when the write fails. */
type InsertRouteThunk = AppThunk<Promise<string | null>>;

export function insertRoute(
  fields: RouteFields,
  waypointFields: readonly WaypointFields[] = [],
): InsertRouteThunk {
  return async (dispatch, _getState, { services }) => {
    const createdAt = services.getCurrentTime().toISOString();
    const route = {
      id: services.createId(),
      ...fields,
      createdAt,
      updatedAt: createdAt,
    };
    const waypoints = waypointFields.map(({ distanceM, heightM, label }) => ({
      id: services.createId(),
      routeId: route.id,
      distanceM,
      heightM,
      label,
      createdAt,
    }));
    const isCommitted = await dispatch(
      commitWrite(
        repository => repository.insertDataSet({ routes: [route], waypoints }),
        recordAdded({ route, waypoints, walks: [] }),
      ),
    );
    return isCommitted ? route.id : null;
  };
}

export function insertDerivedRoute(
  { route, waypoints }: RouteRecord,
  transform: RouteTransform,
): InsertRouteThunk {
  return insertRoute(
    { name: deriveRouteName(route.name, transform), notes: route.notes },
    deriveWaypoints(waypoints, transform),
  );
}

export function saveRoute(storedRoute: Route, fields: RouteFields): WriteThunk {
  return (dispatch, _getState, { services }) => {
    const route = {
      ...storedRoute,
      ...fields,
      updatedAt: services.getCurrentTime().toISOString(),
    };
    return dispatch(
      commitWrite(repository => repository.saveRoute(route), routeSaved(route)),
    );
  };
}

export function removeRoute(routeId: string): WriteThunk {
  return commitWrite(
    repository => repository.removeRoute(routeId),
    routeRemoved(routeId),
  );
}
