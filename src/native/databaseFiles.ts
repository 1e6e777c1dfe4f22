import {
  DocumentDirectoryPath,
  exists,
  LibraryDirectoryPath,
  moveFile,
  readdir,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';

/** Changing either value after a release makes the app open an empty database. */
export const DATABASE_OPTIONS = {
  name: 'ridgebook.db',
  // iOS only. The library's default location is excluded from backups.
  location: 'Library',
} as const;

const ARCHIVE_PREFIX = 'ridgebook-archive-';

/** The main file is last, so a move that fails part-way is resumed by the next call. */
const FILE_SUFFIXES = ['-wal', '-shm', '-journal', ''];

/** On Android, `Context.getDatabasePath` is in `databases`, a sibling of `files`. */
function getDatabaseDirectory(): string {
  return Platform.OS === 'ios'
    ? LibraryDirectoryPath!
    : DocumentDirectoryPath.replace(/files$/, 'databases');
}

async function listFileNames(directory: string): Promise<string[]> {
  return (await exists(directory)) ? readdir(directory) : [];
}

/** Returns the first archive name under which neither a main file nor any of `suffixes` exists. */
function findUnusedArchiveName(
  fileNames: string[],
  suffixes: string[],
): string {
  for (let index = 1; ; index++) {
    const name = `${ARCHIVE_PREFIX}${index}.db`;
    if (!['', ...suffixes].some(suffix => fileNames.includes(name + suffix))) {
      return name;
    }
  }
}

export async function archiveDatabaseFiles(): Promise<void> {
  const directory = getDatabaseDirectory();
  const fileNames = await listFileNames(directory);
  const suffixes = FILE_SUFFIXES.filter(suffix =>
    fileNames.includes(DATABASE_OPTIONS.name + suffix),
  );
  const archiveName = findUnusedArchiveName(fileNames, suffixes);
  for (const suffix of suffixes) {
    await moveFile(
      `${directory}/${DATABASE_OPTIONS.name}${suffix}`,
      `${directory}/${archiveName}${suffix}`,
    );
  }
}

export async function deleteArchivedDatabases(): Promise<void> {
  const directory = getDatabaseDirectory();
  for (const fileName of await listFileNames(directory)) {
    if (fileName.startsWith(ARCHIVE_PREFIX)) {
      await unlink(`${directory}/${fileName}`);
    }
  }
}
