import { readFileSync } from 'node:fs';
import initSqlJs, { type Database } from 'sql.js';
import { SCHEMA_VERSION } from '../../src/database/migrations';
import { NewerSchemaError } from '../../src/database/Repository';
import { setUpPhoneDatabase } from '../native/phoneDatabase';

const VERSION_1_FILE = readFileSync(
  `${__dirname}/../fixtures/database-v1.sqlite`,
);

const phone = setUpPhoneDatabase();

function readDatabaseFile(): Buffer {
  return readFileSync(`${phone.directory}/ridgebook.db`);
}

/** Opens a copy of `file`, independently of the app's driver. */
async function openCopy(file: Uint8Array): Promise<Database> {
  const sqlJs = await initSqlJs();
  return new sqlJs.Database(Uint8Array.from(file));
}

async function migrateAndReadSchema(): Promise<string[]> {
  await (await phone.service.openRepository()).close();
  const database = await openCopy(readDatabaseFile());
  const [{ values }] = database.exec(
    'SELECT sql FROM sqlite_master WHERE sql IS NOT NULL ORDER BY name',
  );
  return values.map(([sql]) => String(sql).replace(/\s+/g, ' '));
}

test('a version 1 database loads every row', async () => {
  phone.writeFile('ridgebook.db', VERSION_1_FILE);

  const repository = await phone.service.openRepository();

  expect(await repository.loadDataSet()).toEqual({
    routes: [
      {
        id: 'route-1',
        name: 'Ridge loop',
        notes: 'Start at the gate.\nBoggy after rain.',
        createdAt: '2026-03-01T08:00:00.000Z',
        updatedAt: '2026-03-02T19:30:00.000Z',
      },
      {
        id: 'route-2',
        name: 'Ötscher 🥾',
        notes: null,
        createdAt: '2026-03-05T10:00:00.000Z',
        updatedAt: '2026-03-05T10:00:00.000Z',
      },
    ],
    waypoints: [
      {
        id: 'waypoint-1',
        routeId: 'route-1',
        distanceM: 0,
        heightM: -12.5,
        label: null,
        createdAt: '2026-03-01T08:01:00.000Z',
      },
      {
        id: 'waypoint-2',
        routeId: 'route-1',
        distanceM: 1609.344,
        heightM: 500,
        label: 'Summit cairn',
        createdAt: '2026-03-01T08:02:00.000Z',
      },
      {
        id: 'waypoint-3',
        routeId: 'route-1',
        distanceM: 8000,
        heightM: 100,
        label: null,
        createdAt: '2026-03-01T08:03:00.000Z',
      },
    ],
    walks: [
      {
        id: 'walk-1',
        routeId: 'route-1',
        date: '2026-03-10',
        durationS: 7800,
        weather: 'rain',
        weatherNote: 'Cleared by noon',
        note: "The dog's first hill",
        routeLengthM: 8000,
        routeAscentM: 512.5,
        routeDescentM: 400,
        createdAt: '2026-03-10T17:00:00.000Z',
      },
      {
        id: 'walk-2',
        routeId: 'route-2',
        date: '2026-04-02',
        durationS: 6900,
        weather: 'fog',
        weatherNote: null,
        note: null,
        routeLengthM: 0,
        routeAscentM: 0,
        routeDescentM: 0,
        createdAt: '2026-04-02T15:00:00.000Z',
      },
    ],
  });
});

test('a migrated version 1 database has the schema of a new one', async () => {
  const newSchema = await migrateAndReadSchema();
  phone.writeFile('ridgebook.db', VERSION_1_FILE);

  expect(await migrateAndReadSchema()).toEqual(newSchema);
});

test('a database with a newer schema is rejected and left untouched', async () => {
  const database = await openCopy(VERSION_1_FILE);
  database.run(`PRAGMA user_version = ${SCHEMA_VERSION + 1}`);
  const newerFile = Buffer.from(database.export());
  phone.writeFile('ridgebook.db', newerFile);

  await expect(phone.service.openRepository()).rejects.toThrow(
    NewerSchemaError,
  );

  expect(phone.sqlite.isOpen()).toBe(false);
  expect(readDatabaseFile().equals(newerFile)).toBe(true);
});

test.each([
  'PRAGMA foreign_keys = ON',
  'BEGIN',
  'CREATE TABLE routes',
  'CREATE TABLE waypoints',
  'CREATE TABLE walks',
  'CREATE INDEX',
  'PRAGMA user_version = 1',
  'COMMIT',
])('a first open that fails at %s can be retried', async prefix => {
  phone.sqlite.failStatement({ matches: sql => sql.startsWith(prefix) });
  await expect(phone.service.openRepository()).rejects.toThrow('disk is full');

  const repository = await phone.service.openRepository();

  expect(await repository.loadDataSet()).toEqual({
    routes: [],
    waypoints: [],
    walks: [],
  });
});
