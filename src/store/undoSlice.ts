import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { concatRows, countRows } from '../domain/dataChange';
import type { UndoableChange } from '../domain/undo/planUndo';

export interface UndoOffer extends UndoableChange {
  /** Absent for a deletion, which is described by its rows. */
  message?: string;
}

function isDeletion(offer: UndoOffer | null): offer is UndoOffer {
  return offer !== null && countRows(offer.added) === 0;
}

/** The change that Undo reverses. It is kept apart from the toast, so that no message can displace it. */
export const undoSlice = createSlice({
  name: 'undo',
  initialState: null as UndoOffer | null,
  reducers: {
    /** Consecutive deletions accumulate. Any other change replaces the offer. */
    undoOffered(state, { payload }: PayloadAction<UndoOffer>) {
      const current = state && original(state)!;
      return Object.freeze(
        isDeletion(current) && isDeletion(payload)
          ? {
              ...current,
              removed: concatRows([current.removed, payload.removed]),
            }
          : payload,
      );
    },
    undoWithdrawn: () => null,
  },
});

export const { undoOffered, undoWithdrawn } = undoSlice.actions;
