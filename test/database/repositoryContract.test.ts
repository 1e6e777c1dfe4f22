import type { Repository } from '../../src/database/Repository';
import type { DataSet } from '../../src/domain/entities';
import type { DatabaseService } from '../../src/services/AppServices';
import { setUpPhoneDatabase } from '../native/phoneDatabase';
import {
  buildRoute,
  buildWalk,
  buildWaypoint,
  buildWaypoints,
} from '../support/factories';
import { createInMemoryDatabase } from '../support/inMemoryRepository';

interface Implementation {
  service: DatabaseService;
  /** Makes `operation` run against a database that fails once in the given way. */
  runWithFailure(
    kind: 'open' | 'write',
    operation: () => Promise<unknown>,
  ): Promise<unknown>;
}

function setUpInMemory(): () => Implementation {
  return () => {
    const service = createInMemoryDatabase();
    return {
      service,
      runWithFailure(kind, operation) {
        service.failures[kind] = true;
        return operation().finally(() => (service.failures[kind] = false));
      },
    };
  };
}

function setUpSqlite(): () => Implementation {
  const phone = setUpPhoneDatabase();
  return () => ({
    service: phone.service,
    runWithFailure(kind, operation) {
      if (kind === 'open') {
        phone.sqlite.failNextOpen();
      } else {
        phone.sqlite.failStatement({ matches: sql => sql === 'COMMIT' });
      }
      return operation();
    },
  });
}

const EMPTY: DataSet = { routes: [], waypoints: [], walks: [] };

const route = buildRoute();
const waypoints = buildWaypoints({ heightsM: [120, 400] });
const walks = [buildWalk(), buildWalk({ date: '2026-04-02' })];
const otherRoute = buildRoute({ id: 'route-2', name: 'Glen traverse' });
const otherWaypoint = buildWaypoint({ routeId: 'route-2' });
const otherWalk = buildWalk({ routeId: 'route-2' });
const STORED: DataSet = {
  routes: [route, otherRoute],
  waypoints: [...waypoints, otherWaypoint],
  walks: [...walks, otherWalk],
};

describe.each([
  ['in-memory repository', setUpInMemory],
  ["SQLite repository on the phone's adapter", setUpSqlite],
])('%s', (_name, setUpImplementation) => {
  const createImplementation = setUpImplementation();
  let implementation: Implementation;
  let repository: Repository;

  beforeEach(async () => {
    implementation = createImplementation();
    repository = await implementation.service.openRepository();
  });

  async function reopenAndLoad(): Promise<DataSet> {
    await repository.close();
    repository = await implementation.service.openRepository();
    return repository.loadDataSet();
  }

  test('a new database is empty', async () => {
    expect(await repository.loadDataSet()).toEqual(EMPTY);
  });

  test('fractional and negative numbers keep every digit', async () => {
    const waypoint = buildWaypoint({
      distanceM: 499999.999999,
      heightM: -167.9448,
    });

    await repository.applyChange({
      added: { routes: [route], waypoints: [waypoint] },
    });

    expect((await reopenAndLoad()).waypoints).toEqual([waypoint]);
  });

  test.each([
    "'); DROP TABLE routes;--",
    '? ?1 :name $name',
    '"quoted" \\ %_',
    'Ötscher ⛰️ 🥾 جبل',
    'first line\nsecond line',
    '007',
    '1.50',
    'NULL',
  ])('the text %j stays text', async text => {
    const namedRoute = buildRoute({ name: text, notes: text });

    await repository.applyChange({ added: { routes: [namedRoute] } });

    expect((await reopenAndLoad()).routes).toEqual([namedRoute]);
  });

  test('one insert can exceed 999 parameters in every table', async () => {
    const dataSet = {
      routes: Array.from({ length: 400 }, (_, index) =>
        buildRoute({ id: `route-${index}` }),
      ),
      waypoints: buildWaypoints({ heightsM: new Array(1000).fill(120) }),
      walks: Array.from({ length: 181 }, () => buildWalk()),
    };

    await repository.applyChange({ added: dataSet });

    expect(await repository.loadDataSet()).toEqual(dataSet);
  });

  describe('with stored rows', () => {
    beforeEach(() => repository.applyChange({ added: STORED }));

    test('rows persist across a reopen', async () => {
      expect(await reopenAndLoad()).toEqual(STORED);
    });

    test('a retry after a failed open finds the same rows', async () => {
      const { service, runWithFailure } = implementation;
      await repository.close();
      await expect(
        runWithFailure('open', service.openRepository),
      ).rejects.toThrow(/open/i);

      repository = await service.openRepository();

      expect(await repository.loadDataSet()).toEqual(STORED);
    });

    test('a failed write changes nothing', async () => {
      await expect(
        implementation.runWithFailure('write', repository.removeAllRows),
      ).rejects.toThrow();

      expect(await repository.loadDataSet()).toEqual(STORED);
    });

    test.each<[string, Partial<DataSet>, RegExp]>([
      ['duplicate route id', { routes: [route] }, /UNIQUE.*routes\.id/],
      [
        'duplicate waypoint id',
        { waypoints: [{ ...waypoints[0], distanceM: 9000 }] },
        /UNIQUE.*waypoints\.id/,
      ],
      ['duplicate walk id', { walks: [walks[0]] }, /UNIQUE.*walks\.id/],
      [
        'duplicate distance',
        { waypoints: [buildWaypoint({ distanceM: 2000 })] },
        /UNIQUE.*waypoints\.distanceM/,
      ],
      [
        'waypoint of an unknown route',
        { waypoints: [buildWaypoint({ routeId: 'unknown' })] },
        /FOREIGN KEY/,
      ],
      [
        'walk of an unknown route',
        { walks: [buildWalk({ routeId: 'unknown' })] },
        /FOREIGN KEY/,
      ],
    ])('a %s rejects the whole insert', async (_case, rows, expectedError) => {
      const routes = [buildRoute({ id: 'route-3' }), ...(rows.routes ?? [])];

      await expect(
        repository.applyChange({ added: { ...rows, routes } }),
      ).rejects.toThrow(expectedError);

      expect(await repository.loadDataSet()).toEqual(STORED);
    });

    test('two routes can have a waypoint at the same distance', async () => {
      const waypoint = buildWaypoint({ routeId: 'route-2', distanceM: 2000 });

      await repository.applyChange({ added: { waypoints: [waypoint] } });

      expect((await reopenAndLoad()).waypoints).toContainEqual(waypoint);
    });

    test('route names can repeat', async () => {
      await repository.applyChange({
        added: { routes: [buildRoute({ id: 'route-3' })] },
      });

      expect((await reopenAndLoad()).routes.map(({ name }) => name)).toEqual([
        'Ridge loop',
        'Glen traverse',
        'Ridge loop',
      ]);
    });

    test('an edited route keeps its waypoints and walks', async () => {
      const renamedRoute = { ...route, name: 'Horseshoe', notes: 'Boggy' };

      await repository.applyChange({
        removed: { routes: [route] },
        added: { routes: [renamedRoute] },
      });

      expect(await reopenAndLoad()).toEqual({
        ...STORED,
        routes: [renamedRoute, otherRoute],
      });
    });

    test('a waypoint can take the distance that another leaves', async () => {
      const moved = waypoints.map(row => ({
        ...row,
        distanceM: row.distanceM + 2000,
      }));

      await repository.applyChange({
        removed: { waypoints },
        added: { waypoints: moved },
      });

      expect((await reopenAndLoad()).waypoints).toEqual([
        otherWaypoint,
        ...moved,
      ]);
    });

    test("an edit to another waypoint's distance is rejected", async () => {
      await expect(
        repository.applyChange({
          removed: { waypoints: [waypoints[1]] },
          added: { waypoints: [{ ...waypoints[1], distanceM: 0 }] },
        }),
      ).rejects.toThrow(/UNIQUE/);

      expect(await repository.loadDataSet()).toEqual(STORED);
    });

    test('edited walks replace the stored ones', async () => {
      const edited = walks.map(walk => ({ ...walk, routeAscentM: 280 }));

      await repository.applyChange({
        removed: { walks },
        added: { walks: edited },
      });

      expect((await reopenAndLoad()).walks).toEqual([otherWalk, ...edited]);
    });

    test("removing a route cascades to that route's waypoints and walks only", async () => {
      await repository.applyChange({ removed: { routes: [route] } });

      expect(await reopenAndLoad()).toEqual({
        routes: [otherRoute],
        waypoints: [otherWaypoint],
        walks: [otherWalk],
      });
    });

    test('removing a waypoint leaves the others', async () => {
      await repository.applyChange({ removed: { waypoints: [otherWaypoint] } });

      expect(await reopenAndLoad()).toEqual({ ...STORED, waypoints });
    });

    test('removing a walk leaves the others', async () => {
      await repository.applyChange({ removed: { walks: [otherWalk] } });

      expect(await reopenAndLoad()).toEqual({ ...STORED, walks });
    });

    test('removeAllRows empties every table', async () => {
      await repository.removeAllRows();

      expect(await reopenAndLoad()).toEqual(EMPTY);
    });

    test('vacuum keeps stored rows', async () => {
      await repository.vacuum();

      expect(await reopenAndLoad()).toEqual(STORED);
    });

    test('a rejected write does not roll back a concurrent one', async () => {
      const results = await Promise.allSettled([
        repository.applyChange({ added: { routes: [route] } }),
        repository.applyChange({ removed: { walks: [otherWalk] } }),
      ]);

      expect(results.map(({ status }) => status)).toEqual([
        'rejected',
        'fulfilled',
      ]);
      expect(await reopenAndLoad()).toEqual({ ...STORED, walks });
    });

    test('the open after archiveDatabase finds an empty database', async () => {
      await implementation.service.archiveDatabase();

      repository = await implementation.service.openRepository();

      expect(await repository.loadDataSet()).toEqual(EMPTY);
    });
  });
});
