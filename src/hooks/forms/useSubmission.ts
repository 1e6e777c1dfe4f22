import { useNavigation, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import type { FieldErrors, Result } from '../../domain/Result';
import { announceMessage } from '../announcements';
import { useExclusiveTask } from '../useExclusiveTask';
import { useDiscardGuard, type DiscardGuard } from './useDiscardGuard';

export interface Submission {
  guard: DiscardGuard;
  isRunning: boolean;
  /** The attempts that validation has rejected since it last accepted one. Errors are shown while it is positive. */
  rejectionCount: number;
  /** Returns the value of `result`, or shows and announces its errors. */
  acceptResult<Value>(
    result: Result<Value, FieldErrors<string>>,
  ): Value | undefined;
  /**
   * Calls `save`, unless an earlier call is running. If it resolves with a truthy value, closes the
   * screen with `getCloseAction`, or else by going back.
   */
  saveAndClose<Value>(
    save: () => Promise<Value | false> | undefined,
    getCloseAction?: (value: Value) => NavigationAction,
  ): void;
}

/** The one way in which a sheet or screen saves and closes. */
export function useSubmission(hasUnsavedInput = false): Submission {
  const navigation = useNavigation();
  const guard = useDiscardGuard(hasUnsavedInput);
  const { isRunning, runTask } = useExclusiveTask();
  const [rejectionCount, setRejectionCount] = useState(0);

  return {
    guard,
    isRunning,
    rejectionCount,
    acceptResult: ({ value, error }) => {
      setRejectionCount(error === undefined ? 0 : rejectionCount + 1);
      if (error !== undefined) {
        announceMessage(Object.values(error).filter(Boolean).join('. '));
      }
      return value;
    },
    saveAndClose: (save, getCloseAction) => {
      runTask(async () => {
        // A screen that has closed can take a tap until it unmounts.
        const value = navigation.isFocused() && (await save());
        if (value) {
          guard.leaveSheet(getCloseAction?.(value));
        }
      });
    },
  };
}
