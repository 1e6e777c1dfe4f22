import fc from 'fast-check';
import initSqlJs from 'sql.js';
import { createSqlJsConnection } from '../../dev/sqlJsConnection';
import { openSqliteRepository } from '../../src/database/sqliteRepository';
import { groupByRoute } from '../../src/domain/routeRecord';
import {
  insertDerivedRoute,
  insertRoute,
  removeRoute,
  saveRoute,
} from '../../src/store/routeThunks';
import { startApp } from '../../src/store/startupThunks';
import { createAppStore } from '../../src/store/store';
import { undoChange } from '../../src/store/undoThunks';
import {
  insertWalk,
  removeWalk,
  retakeSnapshots,
  saveWalk,
} from '../../src/store/walkThunks';
import {
  insertWaypoint,
  removeWaypoint,
  saveWaypoint,
} from '../../src/store/waypointThunks';
import { createFakeServices } from '../support/fakeServices';
import { RIDGE_LOOP } from './testStore';

/** Each builds a write from the records on screen, which a pending write can have outdated. */
const WRITE_FACTORIES = [
  () => insertRoute({ name: 'New', notes: null }),
  () => undoChange(),
  () => undoChange(),
  ({ record }) => insertDerivedRoute(record, 'duplicate'),
  ({ record, number }) =>
    saveRoute(record.route.id, { name: `Route ${number}` }),
  ({ record }) => removeRoute(record.route.id),
  ({ record, number }) =>
    insertWaypoint(record.route.id, createWaypointFields(number)),
  ({ waypoint, number }) =>
    waypoint && saveWaypoint(waypoint, createWaypointFields(number)),
  ({ waypoint }) => waypoint && removeWaypoint(waypoint),
  ({ record, number }) => insertWalk(record.route.id, createWalkFields(number)),
  ({ walk, number }) => walk && saveWalk(walk, createWalkFields(number)),
  ({ walk }) => walk && removeWalk(walk),
  ({ record }) =>
    retakeSnapshots(record.route.id, new Set(record.walks.map(({ id }) => id))),
];

const stepArbitrary = fc.record({
  createWrite: fc.constantFrom(...WRITE_FACTORIES),
  number: fc.nat(5),
  isAwaited: fc.nat(3).map(value => value === 0),
});

function createWaypointFields(number: number) {
  return { distanceM: number * 2000, heightM: number * 7, label: null };
}

function createWalkFields(number: number) {
  return {
    date: `2026-03-1${number}`,
    durationS: 600 + number,
    weather: 'fog' as const,
    weatherNote: null,
    note: null,
  };
}

/** A store over real SQLite, in which the statements at `failingIndexes` fail. */
async function startStore(sqlJs, failingIndexes: number[]) {
  const services = createFakeServices();
  const connection = createSqlJsConnection(new sqlJs.Database());
  const repository = await openSqliteRepository(connection, services.logError);
  await repository.applyChange({ added: RIDGE_LOOP });
  jest.spyOn(services.database, 'openRepository').mockResolvedValue(repository);
  const store = createAppStore(services);
  await store.dispatch(startApp());

  const { execute } = connection;
  let statementIndex = 0;
  connection.execute = (sql, parameters) =>
    !/^(ROLLBACK|SELECT)/.test(sql) && failingIndexes.includes(statementIndex++)
      ? Promise.reject(new Error('injected failure'))
      : execute(sql, parameters);
  return { store, repository, logError: services.logError };
}

test('after overlapping writes, Undos and failures, the store equals a fresh load', async () => {
  const sqlJs = await initSqlJs();

  await fc.assert(
    fc.asyncProperty(
      fc.array(stepArbitrary, { minLength: 4, maxLength: 16 }),
      fc.array(fc.nat(50), { maxLength: 3 }),
      async (steps, failingIndexes) => {
        const { store, repository, logError } = await startStore(
          sqlJs,
          failingIndexes,
        );
        const pendingWrites = [];
        for (const { createWrite, number, isAwaited } of steps) {
          const { records } = store.getState();
          const record =
            records[number % records.length] ?? groupByRoute(RIDGE_LOOP)[0];
          const waypoint = record.waypoints[number % record.waypoints.length];
          const write = createWrite({
            record,
            number,
            waypoint,
            walk: record.walks[0],
          });
          pendingWrites.push(write && store.dispatch(write));
          if (isAwaited) {
            await Promise.all(pendingWrites);
          }
        }
        await Promise.all(pendingWrites);

        expect(store.getState().records).toEqual(
          groupByRoute(await repository.loadDataSet()),
        );
        // No plan reaches a constraint of the database.
        expect(
          logError.mock.calls.filter(([, error]) =>
            /constraint/.test(error.message),
          ),
        ).toEqual([]);
        await repository.close();
      },
    ),
    { seed: 1018, numRuns: 400 },
  );
});
