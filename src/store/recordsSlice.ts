import {
  createSlice,
  original,
  type Draft,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type { Route, Walk, Waypoint } from '../domain/entities';
import { insertByDistance } from '../domain/routes/profile';
import {
  compareWalksNewestFirst,
  type RouteRecord,
} from '../domain/routeRecord';

type RecordsState = readonly RouteRecord[];

/**
 * Replaces one record and keeps the identity of the others, so only that route renders again.
 * It reads the original state because a draft proxy for each row makes a write linear in the data.
 */
function changeRecord(
  state: Draft<RecordsState>,
  routeId: string,
  getChanges: (record: RouteRecord) => Partial<RouteRecord>,
): RecordsState {
  return original(state)!.map(record =>
    record.route.id === routeId ? { ...record, ...getChanges(record) } : record,
  );
}

function excludeRow<Row extends { id: string }>(
  rows: readonly Row[],
  id: string,
): Row[] {
  return rows.filter(row => row.id !== id);
}

/** Mirrors the database. Each action is dispatched after its transaction has committed. */
export const recordsSlice = createSlice({
  name: 'records',
  initialState: [] as RecordsState,
  reducers: {
    // Immer does not descend into a frozen object, which saves freezing every row at launch.
    recordsLoaded: (_state, { payload }: PayloadAction<RecordsState>) =>
      payload.map(record => Object.freeze(record)),

    recordAdded: (state, { payload }: PayloadAction<RouteRecord>) => [
      ...original(state)!,
      payload,
    ],

    routeSaved: (state, { payload: route }: PayloadAction<Route>) =>
      changeRecord(state, route.id, () => ({ route })),

    routeRemoved: (state, { payload: routeId }: PayloadAction<string>) =>
      original(state)!.filter(record => record.route.id !== routeId),

    waypointSaved: (state, { payload: waypoint }: PayloadAction<Waypoint>) =>
      changeRecord(state, waypoint.routeId, ({ waypoints }) => ({
        waypoints: insertByDistance(
          excludeRow(waypoints, waypoint.id),
          waypoint,
        ),
      })),

    waypointRemoved: (state, { payload: waypoint }: PayloadAction<Waypoint>) =>
      changeRecord(state, waypoint.routeId, ({ waypoints }) => ({
        waypoints: excludeRow(waypoints, waypoint.id),
      })),

    walksSaved: (
      state,
      { payload }: PayloadAction<{ routeId: string; walks: readonly Walk[] }>,
    ) => {
      const savedIds = new Set(payload.walks.map(walk => walk.id));
      return changeRecord(state, payload.routeId, ({ walks }) => ({
        walks: [
          ...walks.filter(walk => !savedIds.has(walk.id)),
          ...payload.walks,
        ].sort(compareWalksNewestFirst),
      }));
    },

    walkRemoved: (state, { payload: walk }: PayloadAction<Walk>) =>
      changeRecord(state, walk.routeId, ({ walks }) => ({
        walks: excludeRow(walks, walk.id),
      })),
  },
});

export const {
  recordsLoaded,
  recordAdded,
  routeSaved,
  routeRemoved,
  waypointSaved,
  waypointRemoved,
  walksSaved,
  walkRemoved,
} = recordsSlice.actions;
