import { decodeBase64AsUtf8 } from '../src/native/utf8';
import type { FileService } from '../src/services/AppServices';
import type { PreviewOptions } from './previewOptions';

function downloadFile(file: File): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = file.name;
  link.click();
  URL.revokeObjectURL(link.href);
}

function chooseFile(): Promise<File | undefined> {
  const input = document.createElement('input');
  input.type = 'file';
  input.hidden = true;
  document.body.append(input);
  return new Promise<File | undefined>(resolve => {
    input.onchange = () => resolve(input.files?.[0]);
    input.oncancel = () => resolve(undefined);
    input.click();
  }).finally(() => input.remove());
}

function readAsBase64(file: File): Promise<string> {
  const reader = new FileReader();
  reader.readAsDataURL(file);
  return new Promise(resolve => {
    reader.onload = () => resolve(String(reader.result).split(',')[1] ?? '');
  });
}

/** Sharing downloads the export; picking uses the browser's file input. */
export function createBrowserFiles(
  { fail }: PreviewOptions,
  getCurrentTime: () => Date,
): FileService {
  const cachedFiles = new Map<string, File>();

  async function shareFile(file: File): Promise<void> {
    if (fail === 'export') {
      throw new Error('Share failure requested by fail=export');
    }
    downloadFile(file);
  }

  return {
    async writeExport(fileName, text) {
      cachedFiles.set(
        fileName,
        new File([text], fileName, {
          lastModified: getCurrentTime().getTime(),
        }),
      );
    },
    shareExport: fileName => shareFile(cachedFiles.get(fileName)!),
    shareText: text => shareFile(new File([text], 'route.txt')),
    async deleteExport(fileName) {
      cachedFiles.delete(fileName);
    },
    listExports: async () =>
      Array.from(cachedFiles.values(), file => ({
        fileName: file.name,
        modifiedAt: new Date(file.lastModified),
      })),
    async pickTextFile(maxSizeBytes) {
      const file = await chooseFile();
      if (file === undefined) {
        return { status: 'cancelled' };
      }
      return file.size > maxSizeBytes
        ? { status: 'tooLarge', fileName: file.name }
        : {
            status: 'read',
            fileName: file.name,
            text: decodeBase64AsUtf8(await readAsBase64(file)),
          };
    },
  };
}
