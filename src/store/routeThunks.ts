import { shallowEqual } from 'react-redux';
import type { RouteFields, WaypointFields } from '../domain/entities';
import { toDataSet, type RouteRecord } from '../domain/routeRecord';
import {
  deriveRouteName,
  deriveWaypoints,
  type RouteTransform,
} from '../domain/routes/routeTransforms';
import { commitRouteWrite, commitWrite, type WriteThunk } from './commitWrite';
import type { AppThunk } from './store';
import { createWaypoints } from './waypointThunks';

/** Resolves with the new route's id, or with `false` when the write fails. */
type InsertRouteThunk = AppThunk<Promise<string | false>>;

export function insertRoute(
  fields: RouteFields,
  waypointFields: readonly WaypointFields[] = [],
  message?: string,
): InsertRouteThunk {
  return async (dispatch, _getState, { services }) => {
    const id = services.createId();
    const isCommitted = await dispatch(
      commitWrite('insertRoute', context => ({
        value: {
          added: {
            routes: [
              {
                id,
                ...fields,
                createdAt: context.timestamp,
                updatedAt: context.timestamp,
              },
            ],
            waypoints: createWaypoints(id, waypointFields, context),
          },
          message,
        },
      })),
    );
    return isCommitted && id;
  };
}

export function insertDerivedRoute(
  { route, waypoints }: RouteRecord,
  transform: RouteTransform,
): InsertRouteThunk {
  return insertRoute(
    { name: deriveRouteName(route.name, transform), notes: route.notes },
    deriveWaypoints(waypoints, transform),
    'New route created',
  );
}

export function saveRoute(
  routeId: string,
  fields: Partial<RouteFields>,
): WriteThunk {
  return commitRouteWrite('saveRoute', routeId, ({ route }, { timestamp }) => {
    const editedRoute = { ...route, ...fields };
    return {
      value: shallowEqual(editedRoute, route)
        ? {}
        : {
            removed: { routes: [route] },
            added: { routes: [{ ...editedRoute, updatedAt: timestamp }] },
          },
    };
  });
}

export function removeRoute(routeId: string): WriteThunk {
  return commitRouteWrite('removeRoute', routeId, record => ({
    value: { removed: toDataSet([record]), isUndoable: true },
  }));
}
