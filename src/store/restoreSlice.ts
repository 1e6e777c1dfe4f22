import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ExportContent } from '../domain/export/exportFile';
import type { Result } from '../domain/Result';

/** The file that the restore screen shows. */
export interface RestoreFile {
  fileName: string;
  content: Result<ExportContent>;
}

export const restoreSlice = createSlice({
  name: 'restore',
  initialState: null as RestoreFile | null,
  reducers: {
    // Immer does not descend into a frozen object, which saves freezing every row.
    restoreFileRead: (_state, { payload }: PayloadAction<RestoreFile>) =>
      Object.freeze(payload),
    restoreClosed: () => null,
  },
});

export const { restoreFileRead, restoreClosed } = restoreSlice.actions;
