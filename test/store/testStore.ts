import type { DataSet } from '../../src/domain/entities';
import type { AppServices, CachedExport } from '../../src/services/AppServices';
import { startApp } from '../../src/store/startupThunks';
import { createAppStore } from '../../src/store/store';
import { buildRoute, buildWalk, buildWaypoints } from '../support/factories';
import { createInMemoryDatabase } from '../support/inMemoryRepository';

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
  const database = createInMemoryDatabase(dataSet);
  const storedSettings = new Map(Object.entries(settings));
  const cachedExports = new Map<string, CachedExport & { text: string }>();
  let idCount = 0;

  const services: AppServices = {
    database,
    settingsStorage: {
      getItem: async key => storedSettings.get(key) ?? null,
      async setItem(key, value) {
        storedSettings.set(key, value);
      },
      async removeItem(key) {
        storedSettings.delete(key);
      },
    },
    files: {
      async writeExport(fileName, text) {
        cachedExports.set(fileName, {
          fileName,
          text,
          modifiedAt: CURRENT_TIME,
        });
      },
      shareExport: async () => undefined,
      async deleteExport(fileName) {
        cachedExports.delete(fileName);
      },
      listExports: async () => Array.from(cachedExports.values()),
      pickTextFile: async () => ({ status: 'cancelled' }),
    },
    DatePicker: () => null,
    locale: {
      languageTag: 'en-GB',
      decimalSeparator: '.',
      groupingSeparator: ',',
      usesMetricSystem,
    },
    applyAppearance: () => undefined,
    getFontScale: () => 1,
    getCurrentTime: () => CURRENT_TIME,
    createId: () => `id-${++idCount}`,
  };
  const { dispatch, getState } = createAppStore(services);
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
