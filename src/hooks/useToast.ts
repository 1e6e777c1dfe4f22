import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import {
  toastDismissed,
  type LinkAction,
  type Toast,
  type ToastAction,
} from '../store/toastSlice';
import { undoChange } from '../store/undoThunks';
import { announceMessage } from './announcements';
import { useAppDispatch, useAppSelector } from './storeHooks';

const MESSAGE_DURATION_MS = 4_000;
/** Long enough to reach the action with a screen reader. */
const ACTION_DURATION_MS = 10_000;

const LINK_LABELS = {
  editDistance: 'Edit distance',
  reviewWalks: 'Review walks',
};

export interface VisibleToast extends Pick<Toast, 'tone' | 'message'> {
  action?: { label: string; onPress(): void };
  onDismiss(): void;
}

function isLinkAction(action?: ToastAction): action is LinkAction {
  return action?.type === 'editDistance' || action?.type === 'reviewWalks';
}

/** A sheet does not show a toast that opens another screen, which would cover or replace its form. */
export function useToast(isInSheet: boolean): VisibleToast | null {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const toast = useAppSelector(state => state.toast);
  if (toast === null || (isInSheet && isLinkAction(toast.action))) {
    return null;
  }

  function openLink(action: LinkAction): void {
    dispatch(toastDismissed());
    if (action.type === 'editDistance') {
      navigation.navigate('WaypointEditor', {
        routeId: action.waypoint.routeId,
        waypointId: action.waypoint.id,
      });
    } else {
      navigation.navigate('ReviewWalks', { routeId: action.routeId });
    }
  }

  function bindAction(action: ToastAction): VisibleToast['action'] {
    return isLinkAction(action)
      ? { label: LINK_LABELS[action.type], onPress: () => openLink(action) }
      : { label: 'Undo', onPress: () => dispatch(undoChange(action)) };
  }

  return {
    ...toast,
    action: toast.action && bindAction(toast.action),
    onDismiss: () => dispatch(toastDismissed()),
  };
}

/** Announces each toast and dismisses it in time. Mounted once, as a toast moves between screens. */
export function useToastLifecycle(): void {
  const dispatch = useAppDispatch();
  const toast = useAppSelector(state => state.toast);

  useEffect(() => {
    if (toast === null) {
      return undefined;
    }
    announceMessage(toast.message);
    const timer = setTimeout(
      () => dispatch(toastDismissed()),
      toast.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [dispatch, toast]);
}
