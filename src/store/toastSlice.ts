import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { changeCommitted } from './recordsSlice';

/** Opens a screen of one route, and is shown only on that route's screens. */
export type ToastLink = { routeId: string } & (
  { type: 'editDistance'; waypointId: string } | { type: 'reviewWalks' }
);

export interface Toast {
  /** The next write that commits dismisses a `writeFailure`. */
  kind: 'success' | 'warning' | 'writeFailure';
  message: string;
  link?: ToastLink;
}

export const toastSlice = createSlice({
  name: 'toast',
  initialState: null as Toast | null,
  reducers: {
    toastShown: (_state, { payload }: PayloadAction<Toast>) => payload,
    toastDismissed: () => null,
  },
  extraReducers: builder =>
    builder.addCase(changeCommitted, toast =>
      toast?.kind === 'writeFailure' ? null : toast,
    ),
});

export const { toastShown, toastDismissed } = toastSlice.actions;

export function showSuccess(
  message: string,
  link?: ToastLink,
): PayloadAction<Toast> {
  return toastShown({ kind: 'success', message, link });
}

export function showWarning(
  message: string,
  link?: ToastLink,
): PayloadAction<Toast> {
  return toastShown({ kind: 'warning', message, link });
}

export function showWriteFailure(): PayloadAction<Toast> {
  return toastShown({
    kind: 'writeFailure',
    message: "Couldn't save — try again",
  });
}
