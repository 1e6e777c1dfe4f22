import { readdirSync, readFileSync, renameSync } from 'node:fs';
import { setImmediate } from 'node:timers/promises';
import type { Repository } from '../../src/database/Repository';
import { buildRoute } from '../support/factories';
import { setUpPhoneDatabase } from './phoneDatabase';
import { moveFile } from './fakeFileSystem';

const DATABASE_FILE_NAMES = [
  'ridgebook.db',
  'ridgebook.db-journal',
  'ridgebook.db-shm',
  'ridgebook.db-wal',
];

/** Lets the library and the fake module exchange every pending call. */
async function flushNativeCalls(): Promise<void> {
  for (let turn = 0; turn < 50; turn++) {
    await setImmediate();
  }
}

/** Runs `operation`, and makes the timeout that it starts elapse at once. */
async function runPastTimeout<Result>(
  operation: () => Promise<Result>,
): Promise<Result> {
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });
  const result = operation();
  jest.runOnlyPendingTimers();
  jest.useRealTimers();
  return result;
}

describe('retrying', () => {
  const phone = setUpPhoneDatabase();
  const route = buildRoute();

  async function storeRoute(): Promise<void> {
    const repository = await phone.service.openRepository();
    await repository.applyChange({ added: { routes: [route] } });
    await repository.close();
  }

  async function expectStoredRoute(repository: Repository): Promise<void> {
    expect((await repository.loadDataSet()).routes).toEqual([route]);
  }

  test('an unreadable file is neither deleted nor recreated', async () => {
    phone.writeFile('ridgebook.db', 'not a database');

    await expect(phone.service.openRepository()).rejects.toThrow('open');
    await expect(phone.service.openRepository()).rejects.toThrow('open');

    expect(readFileSync(`${phone.directory}/ridgebook.db`, 'utf8')).toBe(
      'not a database',
    );
  });

  test('works after a failed first load', async () => {
    await storeRoute();
    const repository = await phone.service.openRepository();
    phone.sqlite.failStatement({ matches: sql => sql.endsWith('FROM walks') });
    await expect(repository.loadDataSet()).rejects.toThrow();
    await repository.close();

    await expectStoredRoute(await phone.service.openRepository());
  });

  test('works after an open that never settles', async () => {
    await storeRoute();
    phone.sqlite.dropNextCall('open');
    phone.service.openRepository();
    await flushNativeCalls();

    await expectStoredRoute(await phone.service.openRepository());
  });

  test('works after a statement that never settles during the open', async () => {
    await storeRoute();
    phone.sqlite.dropNextCall('backgroundExecuteSqlBatch');
    phone.service.openRepository();
    await flushNativeCalls();

    await expectStoredRoute(await phone.service.openRepository());
  });

  test('works after a first load that never settles', async () => {
    await storeRoute();
    const repository = await phone.service.openRepository();
    phone.sqlite.dropNextCall('backgroundExecuteSqlBatch');
    repository.loadDataSet();
    await flushNativeCalls();
    await repository.close();

    await expectStoredRoute(await phone.service.openRepository());
  });

  test('works when closing the previous connection never settles', async () => {
    await storeRoute();
    await phone.service.openRepository();
    phone.sqlite.dropNextCall('close');

    await expectStoredRoute(await runPastTimeout(phone.service.openRepository));
  });

  test('an open that settles late is abandoned in favour of the retry', async () => {
    await storeRoute();
    const resumeCalls = phone.sqlite.suspendCalls();
    const lateOpen = phone.service.openRepository();
    await flushNativeCalls();
    const retry = phone.service.openRepository();

    resumeCalls();

    await expect(lateOpen).rejects.toThrow('is closed');
    await expectStoredRoute(await retry);
  });

  test('closing a replaced repository leaves its replacement open', async () => {
    await storeRoute();
    const replaced = await phone.service.openRepository();
    const replacement = await phone.service.openRepository();

    await replaced.close();

    await expectStoredRoute(replacement);
  });
});

describe.each(['ios', 'android'] as const)('archiving on %s', platform => {
  const phone = setUpPhoneDatabase(platform);

  function listFileNames(): string[] {
    return readdirSync(phone.directory).sort();
  }

  function readFile(fileName: string): string {
    return readFileSync(`${phone.directory}/${fileName}`, 'latin1');
  }

  function writeDatabaseFiles(content: string): void {
    DATABASE_FILE_NAMES.forEach(name => phone.writeFile(name, content));
  }

  test('an open database is closed and kept', async () => {
    const repository = await phone.service.openRepository();
    await repository.applyChange({ added: { routes: [buildRoute()] } });

    await phone.service.archiveDatabase();

    expect(listFileNames()).toEqual(['ridgebook-archive-1.db']);
    expect(readFile('ridgebook-archive-1.db')).toContain('Ridge loop');
  });

  test('after a failed open, the -journal, -shm and -wal files move too', async () => {
    writeDatabaseFiles('not a database');
    await expect(phone.service.openRepository()).rejects.toThrow('open');

    await phone.service.archiveDatabase();

    expect(listFileNames()).toEqual([
      'ridgebook-archive-1.db',
      'ridgebook-archive-1.db-journal',
      'ridgebook-archive-1.db-shm',
      'ridgebook-archive-1.db-wal',
    ]);
  });

  test('works after a hung open whose close never settles either', async () => {
    phone.writeFile('ridgebook.db', 'not a database');
    phone.sqlite.dropNextCall('open');
    phone.sqlite.dropNextCall('close');
    phone.service.openRepository();
    await flushNativeCalls();

    await runPastTimeout(phone.service.archiveDatabase);

    await phone.service.openRepository();
    expect(listFileNames()).toEqual(['ridgebook-archive-1.db', 'ridgebook.db']);
  });

  test('an earlier archive is never overwritten', async () => {
    writeDatabaseFiles('first');
    await phone.service.archiveDatabase();
    writeDatabaseFiles('second');

    await phone.service.archiveDatabase();

    expect(listFileNames().map(readFile)).toEqual([
      ...new Array(4).fill('first'),
      ...new Array(4).fill('second'),
    ]);
  });

  test('a move that failed part-way is completed under the same name', async () => {
    phone.writeFile('ridgebook.db', 'main');
    phone.writeFile('ridgebook.db-wal', 'log');
    moveFile
      .mockImplementationOnce(async (...paths) => renameSync(...paths))
      .mockRejectedValueOnce(new Error('ENOSPC'));
    await expect(phone.service.archiveDatabase()).rejects.toThrow('ENOSPC');

    await phone.service.archiveDatabase();

    expect(listFileNames()).toEqual([
      'ridgebook-archive-1.db',
      'ridgebook-archive-1.db-wal',
    ]);
  });

  test('succeeds when the database directory does not exist', async () => {
    await expect(phone.service.archiveDatabase()).resolves.toBeUndefined();
  });

  test('deleteArchivedDatabases deletes archives only', async () => {
    writeDatabaseFiles('first');
    await phone.service.archiveDatabase();
    phone.writeFile('ridgebook.db', 'current');
    phone.writeFile('RKStorage', 'settings');

    await phone.service.deleteArchivedDatabases();

    expect(listFileNames()).toEqual(['RKStorage', 'ridgebook.db']);
  });
});
