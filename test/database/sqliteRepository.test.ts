import { readFileSync } from 'node:fs';
import type { Repository } from '../../src/database/Repository';
import { setUpPhoneDatabase } from '../native/phoneDatabase';
import {
  buildRoute,
  buildWalk,
  buildWaypoint,
  buildWaypoints,
} from '../support/factories';

const phone = setUpPhoneDatabase();

const route = buildRoute();
const waypoints = buildWaypoints({ heightsM: [120, 400] });
const walks = [buildWalk(), buildWalk()];
const STORED = { routes: [route], waypoints, walks };
const ADDITIONS = {
  routes: [buildRoute({ id: 'route-2' })],
  // 200 rows of 6 columns take two INSERT statements.
  waypoints: buildWaypoints({
    heightsM: new Array(200).fill(120),
    routeId: 'route-2',
  }),
  walks: [buildWalk({ routeId: 'route-2' })],
};

interface Write {
  name: string;
  /** Includes BEGIN and COMMIT. */
  statementCount: number;
  run(repository: Repository): Promise<void>;
}

const WRITES: Write[] = [
  {
    name: 'an insert',
    statementCount: 6,
    run: repository => repository.applyChange({ added: ADDITIONS }),
  },
  {
    name: 'an edit of a route',
    statementCount: 3,
    run: repository =>
      repository.applyChange({
        removed: { routes: [route] },
        added: { routes: [{ ...route, name: 'Horseshoe' }] },
      }),
  },
  {
    name: 'an edit of two walks',
    statementCount: 4,
    run: repository =>
      repository.applyChange({
        removed: { walks },
        added: { walks: walks.map(walk => ({ ...walk, durationS: 60 })) },
      }),
  },
  {
    name: 'a removal from every table',
    statementCount: 5,
    run: repository => repository.applyChange({ removed: STORED }),
  },
  {
    name: 'removeAllRows',
    statementCount: 5,
    run: repository => repository.removeAllRows(),
  },
];

let repository: Repository;

beforeEach(async () => {
  repository = await phone.service.openRepository();
  await repository.applyChange({ added: STORED });
});

function failStatementAt(index: number, rollsBack: boolean): void {
  let nextIndex = 0;
  phone.sqlite.failStatement({
    matches: () => nextIndex++ === index,
    rollsBack,
  });
}

describe.each(WRITES)('$name', ({ statementCount, run }) => {
  const indexes = Array.from({ length: statementCount }, (_, index) => index);

  test(`is one transaction of ${statementCount} statements`, async () => {
    const startIndex = phone.sqlite.executedSql.length;

    await run(repository);

    expect(phone.sqlite.executedSql.slice(startIndex)).toEqual([
      'BEGIN',
      ...new Array(statementCount - 2).fill(
        expect.stringMatching(/^(INSERT|UPDATE|DELETE) /),
      ),
      'COMMIT',
    ]);
  });

  test.each(indexes)('changes nothing when statement %i fails', async index => {
    failStatementAt(index, false);

    await expect(run(repository)).rejects.toThrow('disk is full');

    expect(await repository.loadDataSet()).toEqual(STORED);
  });

  test.each(indexes.slice(1))(
    'changes nothing when SQLite itself rolls back at statement %i',
    async index => {
      failStatementAt(index, true);

      await expect(run(repository)).rejects.toThrow('disk is full');

      expect(await repository.loadDataSet()).toEqual(STORED);
    },
  );

  test('succeeds when retried after a failed COMMIT', async () => {
    failStatementAt(statementCount - 1, false);
    await expect(run(repository)).rejects.toThrow('disk is full');

    await run(repository);

    expect(await repository.loadDataSet()).not.toEqual(STORED);
  });
});

test.each([NaN, Infinity])('a height of %d is rejected', async heightM => {
  const waypoint = buildWaypoint({ distanceM: 9000, heightM });

  await expect(
    repository.applyChange({ added: { waypoints: [waypoint] } }),
  ).rejects.toThrow('expected a finite number');
});

test('editing 5,000 walks takes 64 statements', async () => {
  const manyWalks = Array.from({ length: 5000 }, () => buildWalk());
  await repository.applyChange({ added: { walks: manyWalks } });
  const startIndex = phone.sqlite.executedSql.length;

  await repository.applyChange({
    removed: { walks: manyWalks },
    added: { walks: manyWalks },
  });

  expect(phone.sqlite.executedSql.length - startIndex).toBe(64);
});

test('a failed ROLLBACK is logged', async () => {
  failStatementAt(1, true);

  await expect(repository.removeAllRows()).rejects.toThrow();

  expect(phone.logError).toHaveBeenCalledWith('rollback', expect.any(Error));
});

test('vacuum erases removed text from the database file', async () => {
  await repository.removeAllRows();

  await repository.vacuum();

  await repository.close();
  expect(
    readFileSync(`${phone.directory}/ridgebook.db`, 'latin1'),
  ).not.toContain('Ridge loop');
});

describe('SQL for SQLite 3.9, the version in Android 7', () => {
  beforeEach(async () => {
    for (const { run } of WRITES) {
      await run(repository);
    }
    await repository.loadDataSet();
    await repository.vacuum();
  });

  test.each([
    ['row values (3.15)', /\(\s*\w+\s*,[\w\s,]+\)\s*(=|<|>|IN\b)/i],
    ['pragma functions (3.16)', /\bpragma_\w+/i],
    ['TRUE or FALSE (3.23)', /\b(TRUE|FALSE)\b/i],
    ['UPSERT (3.24)', /\bDO\s+(UPDATE|NOTHING)\b/i],
    ['window functions (3.25)', /\b(OVER|WINDOW)\b/i],
    ['RENAME COLUMN (3.25)', /\bRENAME\s+(?!TO\b)/i],
    ['VACUUM INTO (3.27)', /\bVACUUM\s+INTO\b/i],
    ['FILTER or NULLS LAST (3.30)', /\bFILTER\b|\bNULLS\s+(FIRST|LAST)\b/i],
    ['generated columns (3.31)', /\b(GENERATED|STORED|VIRTUAL)\b/i],
    ['iif (3.32)', /\biif\s*\(/i],
    ['UPDATE FROM (3.33)', /^UPDATE\b[^(]*\bFROM\b/i],
    ['sqlite_schema (3.33)', /\bsqlite_schema\b/i],
    ['RETURNING or DROP COLUMN (3.35)', /\bRETURNING\b|^ALTER\b.*\bDROP\b/is],
    ['STRICT (3.37)', /\bSTRICT\b/i],
    ['JSON functions (3.38)', /\bjson\w*\s*\(|->/i],
    ['RIGHT or FULL JOIN (3.39)', /\b(RIGHT|FULL)\s+(OUTER\s+)?JOIN\b/i],
    // The driver dispatches on the first word, and runs only the first statement of a string.
    ['semicolons or comments', /;|--|\/\*/],
    ['REPLACE, WITH or savepoints', /\b(REPLACE|WITH|SAVEPOINT)\b/i],
  ])('uses no %s', (_feature, pattern) => {
    expect(phone.sqlite.executedSql.filter(sql => pattern.test(sql))).toEqual(
      [],
    );
  });
});
