import { readFile, stat, unlink } from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import type { FileSelection } from '../services/AppServices';
import { logError } from './logError';
import { decodeBase64AsUtf8 } from './utf8';

const LOCAL_COPY_NAME = 'import.json';

/** `IN_PROGRESS` rejects the second of two quick taps; the first tap's picker is still open. */
const CANCELLATION_CODES: string[] = [
  errorCodes.OPERATION_CANCELED,
  errorCodes.IN_PROGRESS,
];

async function pickDocument(): Promise<DocumentPickerResponse | null> {
  try {
    const [selectedFile] = await pick({
      // Some Android providers label JSON as application/octet-stream, and would grey it out.
      type: Platform.OS === 'ios' ? types.json : types.allFiles,
    });
    return selectedFile;
  } catch (error) {
    if (isErrorWithCode(error) && CANCELLATION_CODES.includes(error.code)) {
      return null;
    }
    throw error;
  }
}

/** Resolves with the copy's path, which is in a new directory of its own. */
async function copyToCache(uri: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: LOCAL_COPY_NAME }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  }
  return decodeURIComponent(copy.localUri);
}

export async function pickTextFile(
  maxSizeBytes: number,
): Promise<FileSelection> {
  const selectedFile = await pickDocument();
  if (selectedFile === null) {
    return { status: 'cancelled' };
  }
  const fileName = selectedFile.name ?? LOCAL_COPY_NAME;
  // Avoids copying a large video. A provider may omit the size, so the copy is checked too.
  if ((selectedFile.size ?? 0) > maxSizeBytes) {
    return { status: 'tooLarge', fileName };
  }
  const path = await copyToCache(selectedFile.uri);
  try {
    const { size } = await stat(path);
    return size > maxSizeBytes
      ? { status: 'tooLarge', fileName }
      : {
          status: 'read',
          fileName,
          text: decodeBase64AsUtf8(await readFile(path, 'base64')),
        };
  } finally {
    // The system evicts a cached copy that cannot be deleted now.
    await unlink(path.slice(0, path.lastIndexOf('/'))).catch(error =>
      logError('deleteLocalCopy', error),
    );
  }
}
