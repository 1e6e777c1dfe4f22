import { applyRestore, pickRestoreFile } from '../../src/store/restoreThunks';
import type { TestStore } from './testStore';

/** Picks a file that holds `text`, and resolves with the preview that the restore sheet would show. */
export async function pickFile(
  { dispatch, getState, services }: TestStore,
  text: string,
) {
  jest
    .spyOn(services.files, 'pickTextFile')
    .mockResolvedValueOnce({ status: 'read', fileName: 'export.json', text });
  await dispatch(pickRestoreFile());
  return getState().restore!.preview;
}

/** Resolves with whether the restore committed. */
export async function restoreFile(store: TestStore, text: string) {
  const { value: preview, error } = await pickFile(store, text);
  if (error !== undefined) {
    throw new Error(`The file was rejected: ${error}`);
  }
  return store.dispatch(applyRestore(preview));
}
