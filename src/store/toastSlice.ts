import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { RouteSnapshot, Walk, Waypoint } from '../domain/entities';

export interface SnapshotChange {
  walkId: string;
  snapshot: RouteSnapshot;
}

export type UndoAction = { routeId: string } & (
  | { type: 'reinsertWaypoint'; waypoint: Waypoint }
  | { type: 'reinsertWalk'; walk: Walk }
  | { type: 'revertSnapshots'; changes: readonly SnapshotChange[] }
);

/** Opens a screen. */
export type LinkAction =
  | { type: 'editDistance'; waypoint: Waypoint }
  | { type: 'reviewWalks'; routeId: string };

export type ToastAction = UndoAction | LinkAction;

export interface Toast {
  tone: 'success' | 'warning';
  message: string;
  action?: ToastAction;
}

export const toastSlice = createSlice({
  name: 'toast',
  initialState: null as Toast | null,
  reducers: {
    toastShown: (_state, { payload }: PayloadAction<Toast>) => payload,
    toastDismissed: () => null,
  },
});

export const { toastShown, toastDismissed } = toastSlice.actions;

export function showSuccess(
  message: string,
  action?: ToastAction,
): PayloadAction<Toast> {
  return toastShown({ tone: 'success', message, action });
}

export function showWarning(
  message: string,
  action?: ToastAction,
): PayloadAction<Toast> {
  return toastShown({ tone: 'warning', message, action });
}
