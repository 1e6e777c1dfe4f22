import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import {
  toastDismissed,
  type Toast,
  type ToastAction,
} from '../store/toastSlice';
import { undoChange } from '../store/undoThunks';
import { useAppDispatch, useAppSelector } from './storeHooks';

const MESSAGE_DURATION_MS = 4_000;
/** Long enough to reach the action with a screen reader. */
const ACTION_DURATION_MS = 10_000;

export interface VisibleToast extends Pick<Toast, 'tone' | 'message'> {
  action?: { label: string; onPress(): void };
}

export function useToast(): VisibleToast | null {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const toast = useAppSelector(state => state.toast);
  if (toast === null) {
    return null;
  }

  function bindAction(action: ToastAction): VisibleToast['action'] {
    if (action.type !== 'editDistance') {
      return { label: 'Undo', onPress: () => dispatch(undoChange(action)) };
    }
    return {
      label: 'Edit distance',
      onPress: () =>
        navigation.navigate('WaypointEditor', {
          routeId: action.waypoint.routeId,
          waypointId: action.waypoint.id,
        }),
    };
  }

  return { ...toast, action: toast.action && bindAction(toast.action) };
}

/** Announces each toast and dismisses it in time. Mounted once, as a toast moves between screens. */
export function useToastLifecycle(): void {
  const dispatch = useAppDispatch();
  const toast = useAppSelector(state => state.toast);

  useEffect(() => {
    if (toast === null) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      () => dispatch(toastDismissed()),
      toast.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [dispatch, toast]);
}
