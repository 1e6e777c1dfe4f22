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

    await repository.insertDataSet({ routes: [route], waypoints: [waypoint] });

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

    await repository.insertDataSet({ routes: [namedRoute] });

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

    await repository.insertDataSet(dataSet);

    expect(await repository.loadDataSet()).toEqual(dataSet);
  });

  describe('with stored rows', () => {
    beforeEach(() => repository.insertDataSet(STORED));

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
        repository.insertDataSet({ ...rows, routes }),
      ).rejects.toThrow(expectedError);

      expect(await repository.loadDataSet()).toEqual(STORED);
    });

    test('two routes can have a waypoint at the same distance', async () => {
      const waypoint = buildWaypoint({ routeId: 'route-2', distanceM: 2000 });

      await repository.insertDataSet({ waypoints: [waypoint] });

      expect((await reopenAndLoad()).waypoints).toContainEqual(waypoint);
    });

    test("saveRoute keeps the route's waypoints and walks", async () => {
      const renamedRoute = { ...route, name: 'Horseshoe', notes: 'Boggy' };

      await repository.saveRoute(renamedRoute);

      expect(await reopenAndLoad()).toEqual({
        ...STORED,
        routes: [renamedRoute, otherRoute],
      });
    });

    test('saveWaypoint overwrites one waypoint', async () => {
      const edited = { ...waypoints[1], distanceM: 2500, label: 'Summit' };

      await repository.saveWaypoint(edited);

      expect((await reopenAndLoad()).waypoints).toEqual([
        waypoints[0],
        edited,
        otherWaypoint,
      ]);
    });

    test("saveWaypoint rejects another waypoint's distance", async () => {
      await expect(
        repository.saveWaypoint({ ...waypoints[1], distanceM: 0 }),
      ).rejects.toThrow(/UNIQUE/);

      expect(await repository.loadDataSet()).toEqual(STORED);
    });

    test('saveWalks overwrites each given walk', async () => {
      const edited = walks.map(walk => ({ ...walk, routeAscentM: 280 }));

      await repository.saveWalks(edited);

      expect((await reopenAndLoad()).walks).toEqual([...edited, otherWalk]);
    });

    test('saving an unknown id inserts nothing', async () => {
      await repository.saveRoute(buildRoute({ id: 'unknown' }));
      await repository.saveWaypoint(buildWaypoint({ distanceM: 9000 }));
      await repository.saveWalks([buildWalk()]);

      expect(await repository.loadDataSet()).toEqual(STORED);
    });

    test("removeRoute cascades to that route's waypoints and walks only", async () => {
      await repository.removeRoute('route-1');

      expect(await reopenAndLoad()).toEqual({
        routes: [otherRoute],
        waypoints: [otherWaypoint],
        walks: [otherWalk],
      });
    });

    test('removeWaypoint removes one waypoint', async () => {
      await repository.removeWaypoint(otherWaypoint.id);

      expect(await reopenAndLoad()).toEqual({ ...STORED, waypoints });
    });

    test('removeWalk removes one walk', async () => {
      await repository.removeWalk(otherWalk.id);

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
        repository.insertDataSet({ routes: [route] }),
        repository.removeWalk(otherWalk.id),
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
