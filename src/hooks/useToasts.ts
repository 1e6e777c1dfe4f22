import { useNavigation, useRoute } from '@react-navigation/native';
import type { UnknownAction } from '@reduxjs/toolkit';
import { useEffect } from 'react';
import { concatRows } from '../domain/dataChange';
import { describeRemoval } from '../domain/undo/describeRemoval';
import { toastDismissed, type ToastLink } from '../store/toastSlice';
import { undoWithdrawn, type UndoOffer } from '../store/undoSlice';
import { undoChange } from '../store/undoThunks';
import { announceMessage } from './announcements';
import { useAppDispatch, useAppSelector } from './storeHooks';
import { useFormatter } from './useFormatter';
import { useToday } from './useToday';

const MESSAGE_DURATION_MS = 4_000;
/** Long enough to reach the action with a screen reader. */
const ACTION_DURATION_MS = 10_000;

const LINK_LABELS = {
  editDistance: 'Edit distance',
  reviewWalks: 'Review walks',
};

export interface VisibleToast {
  message: string;
  isSuccess: boolean;
  action?: { label: string; onPress(): void };
  onDismiss(): void;
}

function useUndoMessage(offer: UndoOffer | null): string | undefined {
  const formatter = useFormatter();
  const today = useToday();
  return offer === null
    ? undefined
    : (offer.message ??
        describeRemoval(concatRows([offer.removed]), formatter, today));
}

/**
 * The message and the offer of Undo, as far as the current screen shows them. A link is not shown in a
 * sheet, whose form the linked screen would cover, nor outside its route.
 */
export function useToasts(isInSheet: boolean): VisibleToast[] {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const params: { routeId?: string } | undefined = useRoute().params;
  const toast = useAppSelector(state => state.toast);
  const undoMessage = useUndoMessage(useAppSelector(state => state.undo));
  const toasts: VisibleToast[] = [];

  function openLink(target: ToastLink): void {
    const { routeId } = target;
    dispatch(toastDismissed());
    if (target.type === 'editDistance') {
      navigation.navigate('WaypointEditor', {
        routeId,
        waypointId: target.waypointId,
      });
    } else {
      navigation.navigate('ReviewWalks', { routeId });
    }
  }

  const link = toast?.link;
  if (toast && (!link || (!isInSheet && link.routeId === params?.routeId))) {
    toasts.push({
      message: toast.message,
      isSuccess: toast.kind === 'success',
      action: link && {
        label: LINK_LABELS[link.type],
        onPress: () => openLink(link),
      },
      onDismiss: () => dispatch(toastDismissed()),
    });
  }
  if (undoMessage !== undefined) {
    toasts.push({
      message: undoMessage,
      isSuccess: true,
      action: { label: 'Undo', onPress: () => dispatch(undoChange()) },
      onDismiss: () => dispatch(undoWithdrawn()),
    });
  }
  // A sheet has room for one above the keyboard.
  return isInSheet ? toasts.slice(0, 1) : toasts;
}

/** Announces `message`, and dispatches `dismiss()` after `durationMs`. Both start again when `source` changes. */
function useExpiry(
  source: object | null,
  message: string | undefined,
  durationMs: number,
  dismiss: () => UnknownAction,
): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    if (message === undefined) {
      return undefined;
    }
    announceMessage(message);
    const timer = setTimeout(() => dispatch(dismiss()), durationMs);
    return () => clearTimeout(timer);
  }, [dispatch, source, message, durationMs, dismiss]);
}

/** Mounted once, because a toast moves between screens. */
export function useToastLifecycle(): void {
  const toast = useAppSelector(state => state.toast);
  const offer = useAppSelector(state => state.undo);
  useExpiry(
    toast,
    toast?.message,
    toast?.link ? ACTION_DURATION_MS : MESSAGE_DURATION_MS,
    toastDismissed,
  );
  useExpiry(offer, useUndoMessage(offer), ACTION_DURATION_MS, undoWithdrawn);
}
