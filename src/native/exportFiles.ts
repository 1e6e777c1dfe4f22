import {
  CachesDirectoryPath,
  exists,
  mkdir,
  readDir,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import type { CachedExport } from '../services/AppServices';
import { encodeUtf8AsBase64 } from './utf8';

// On Android, react-native-share's file provider serves no other private directory than the cache.
const EXPORT_DIRECTORY = `${CachesDirectoryPath}/exports`;

function getExportPath(fileName: string): string {
  return `${EXPORT_DIRECTORY}/${fileName}`;
}

export async function writeExport(
  fileName: string,
  text: string,
): Promise<void> {
  await mkdir(EXPORT_DIRECTORY);
  await writeFile(getExportPath(fileName), encodeUtf8AsBase64(text), 'base64');
}

/** The result is discarded, because Android often reports a completed share as dismissed. */
export async function shareExport(fileName: string): Promise<void> {
  await Share.open({
    // Without the scheme, Android shares the path as text.
    url: `file://${getExportPath(fileName)}`,
    type: fileName.endsWith('.csv') ? 'text/csv' : 'application/json',
    failOnCancel: false,
  });
}

export async function shareText(text: string): Promise<void> {
  await Share.open({ message: text, failOnCancel: false });
}

export async function deleteExport(fileName: string): Promise<void> {
  const path = getExportPath(fileName);
  if (await exists(path)) {
    await unlink(path);
  }
}

export async function listExports(): Promise<CachedExport[]> {
  if (!(await exists(EXPORT_DIRECTORY))) {
    return [];
  }
  const entries = await readDir(EXPORT_DIRECTORY);
  return entries.map(({ name, mtime }) => ({
    fileName: name,
    // The library maps a modification time of 0 to null.
    modifiedAt: mtime ?? new Date(0),
  }));
}
