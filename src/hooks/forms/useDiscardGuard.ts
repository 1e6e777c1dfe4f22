import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';

export interface DiscardGuard {
  isPromptOpen: boolean;
  discardInput(): void;
  closePrompt(): void;
  /** Leaves without asking, by `action` or else by going back. Does nothing if the sheet has closed. */
  leaveSheet(action?: NavigationAction): void;
}

/** Intercepts every way of closing the current screen, Android's back included, while it holds unsaved input. */
export function useDiscardGuard(hasUnsavedInput: boolean): DiscardGuard {
  const navigation = useNavigation();
  const isLeavingRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );

  usePreventRemove(hasUnsavedInput, ({ data: { action } }) => {
    if (isLeavingRef.current) {
      navigation.dispatch(action);
    } else {
      Keyboard.dismiss();
      // A second back press cancels the prompt.
      setBlockedAction(blockedAction === null ? action : null);
    }
  });

  function leaveSheet(action: NavigationAction = { type: 'GO_BACK' }): void {
    if (navigation.isFocused()) {
      isLeavingRef.current = true;
      navigation.dispatch(action);
    }
  }

  return {
    isPromptOpen: blockedAction !== null,
    discardInput: () => leaveSheet(blockedAction ?? undefined),
    closePrompt: () => setBlockedAction(null),
    leaveSheet,
  };
}
