import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { DataSet } from '../domain/entities';
import type { RestorePlan } from '../domain/export/restorePlan';
import type { Result } from '../domain/Result';
import type { Settings } from '../domain/settings';

export interface RestorePreview extends RestorePlan {
  rowCounts: Record<keyof DataSet, number>;
  /** `null` when the phone has routes, and so keeps its own settings. */
  settings: Settings | null;
}

/** The file that the restore sheet shows. */
export interface PendingRestore {
  fileName: string;
  preview: Result<RestorePreview>;
}

export const restoreSlice = createSlice({
  name: 'restore',
  initialState: null as PendingRestore | null,
  reducers: {
    restoreFileRead: (_state, { payload }: PayloadAction<PendingRestore>) =>
      payload,
    restoreClosed: () => null,
  },
});

export const { restoreFileRead, restoreClosed } = restoreSlice.actions;
