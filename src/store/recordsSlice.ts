import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { applyChange, type DataChange } from '../domain/dataChange';
import type { RouteRecord } from '../domain/routeRecord';

type RecordsState = readonly RouteRecord[];

/**
 * Mirrors the database. The reducers read the original state and return a frozen one, because Immer
 * would otherwise create a proxy for, or freeze, every row.
 */
export const recordsSlice = createSlice({
  name: 'records',
  initialState: [] as RecordsState,
  reducers: {
    recordsLoaded: (_state, { payload }: PayloadAction<RecordsState>) =>
      Object.freeze(payload),
    changeCommitted: (state, { payload }: PayloadAction<DataChange>) =>
      Object.freeze(applyChange(original(state)!, payload)),
  },
});

export const { recordsLoaded, changeCommitted } = recordsSlice.actions;
