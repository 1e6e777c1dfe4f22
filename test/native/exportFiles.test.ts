import { readFileSync, utimesSync } from 'node:fs';
import Share from 'react-native-share';
import {
  deleteExport,
  listExports,
  shareExport,
  writeExport,
} from '../../src/native/exportFiles';
import { CachesDirectoryPath, deleteSandbox } from './fakeFileSystem';

jest.mock('@dr.pogodin/react-native-fs', () => require('./fakeFileSystem'));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const FILE_NAME = 'ridgebook-2026-10-18.json';
const PATH = `${CachesDirectoryPath}/exports/${FILE_NAME}`;

afterEach(deleteSandbox);

test('writeExport writes UTF-8 to the cache directory', async () => {
  await writeExport(FILE_NAME, '{"name":"Ötscher 🥾"}');

  expect(readFileSync(PATH, 'utf8')).toBe('{"name":"Ötscher 🥾"}');
});

test('shareExport shares a JSON file URL and tolerates cancellation', async () => {
  await shareExport(FILE_NAME);

  expect(Share.open).toHaveBeenLastCalledWith({
    url: `file://${PATH}`,
    type: 'application/json',
    failOnCancel: false,
  });
});

test('shareExport rejects when the share sheet fails', async () => {
  jest.mocked(Share.open).mockRejectedValueOnce(new Error('activityError'));

  await expect(shareExport(FILE_NAME)).rejects.toThrow('activityError');
});

test('listExports is empty before the first export', async () => {
  expect(await listExports()).toEqual([]);
});

test('listExports gives each file name and modification time', async () => {
  const modifiedAt = new Date('2026-10-18T09:30:00.000Z');
  await writeExport(FILE_NAME, '{}');
  utimesSync(PATH, modifiedAt, modifiedAt);

  expect(await listExports()).toEqual([{ fileName: FILE_NAME, modifiedAt }]);
});

test('deleteExport deletes the named file only', async () => {
  await writeExport(FILE_NAME, '{}');
  await writeExport('ridgebook-2026-10-19.json', '{}');

  await deleteExport(FILE_NAME);

  expect(await listExports()).toMatchObject([
    { fileName: 'ridgebook-2026-10-19.json' },
  ]);
});

test('deleteExport succeeds when the file was never written', async () => {
  await expect(deleteExport(FILE_NAME)).resolves.toBeUndefined();
});
