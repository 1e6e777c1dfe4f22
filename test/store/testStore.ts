import type { DataSet } from '../../src/domain/entities';
import { startApp } from '../../src/store/startupThunks';
import { createAppStore } from '../../src/store/store';
import { buildRoute, buildWalk, buildWaypoints } from '../support/factories';
import {
  AMERICAN_LOCALE,
  BRITISH_LOCALE,
  createFakeServices,
} from '../support/fakeServices';

export const CURRENT_TIME = new Date(2026, 9, 18, 9, 30);
export const EMPTY_DATA_SET = { routes: [], waypoints: [], walks: [] };

/** One route with a walk whose snapshots match its waypoints. */
export const RIDGE_LOOP = {
  routes: [buildRoute()],
  waypoints: buildWaypoints({ heightsM: [120, 400, 200, 500, 100] }),
  walks: [buildWalk()],
};

interface TestStoreOptions {
  dataSet?: Partial<DataSet>;
  settings?: Record<string, string>;
  usesMetricSystem?: boolean;
}

/** A store over in-memory services. Tests make a service fail with `jest.spyOn`. */
export function createTestStore({
  dataSet,
  settings = {},
  usesMetricSystem = true,
}: TestStoreOptions = {}) {
  const services = createFakeServices({
    ...dataSet,
    settings,
    locale: usesMetricSystem ? BRITISH_LOCALE : AMERICAN_LOCALE,
    currentTime: CURRENT_TIME,
  });
  const { dispatch, getState } = createAppStore(services);
  const { database, storedSettings, cachedExports } = services;
  return {
    dispatch,
    getState,
    services,
    database,
    storedSettings,
    cachedExports,
  };
}

export type TestStore = ReturnType<typeof createTestStore>;

export async function startTestStore(options?: TestStoreOptions) {
  const store = createTestStore(options);
  await store.dispatch(startApp());
  return store;
}

/** The routes, waypoints and walks in both the store and the database. */
export function getRows({ getState, database }: TestStore) {
  return { records: getState().records, dataSet: database.getDataSet() };
}
