import {
  isAddition,
  listRestoreItems,
} from '../../src/domain/export/restorePlan';
import { applyRestore, pickRestoreFile } from '../../src/store/restoreThunks';
import type { TestStore } from './testStore';

/** Picks a file that holds `text`, and resolves with its content or its error. */
export async function pickFile(
  { dispatch, getState, services }: TestStore,
  text: string,
) {
  jest
    .spyOn(services.files, 'pickTextFile')
    .mockResolvedValueOnce({ status: 'read', fileName: 'export.json', text });
  await dispatch(pickRestoreFile());
  return getState().restore!.content;
}

export function listItems({ getState }: TestStore) {
  const { restore, records } = getState();
  return listRestoreItems(restore!.content.value!.dataSet, records).flatMap(
    group => group.items,
  );
}

/** Restores the items that pass `isSelected`, by default the additions. Resolves with whether that committed. */
export async function restoreFile(
  store: TestStore,
  text: string,
  isSelected = isAddition,
) {
  const { value: content, error } = await pickFile(store, text);
  if (error !== undefined) {
    throw new Error(`The file was rejected: ${error}`);
  }
  const keys = listItems(store)
    .filter(isSelected)
    .map(item => item.key);
  return store.dispatch(applyRestore(content, new Set(keys)));
}
