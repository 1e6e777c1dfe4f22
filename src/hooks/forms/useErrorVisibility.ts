import { useState } from 'react';
import type { FieldErrors, Result } from '../../domain/Result';
import { announceMessage } from '../announcements';

export interface ErrorVisibility {
  /** From a rejected save until the next accepted one. */
  areErrorsVisible: boolean;
  /** Returns the value of `result`, or shows and announces its errors. */
  acceptResult<Value>(
    result: Result<Value, FieldErrors<string>>,
  ): Value | undefined;
}

export function useErrorVisibility(): ErrorVisibility {
  const [areErrorsVisible, setAreErrorsVisible] = useState(false);
  return {
    areErrorsVisible,
    acceptResult: ({ value, error }) => {
      setAreErrorsVisible(error !== undefined);
      if (error !== undefined) {
        announceMessage(Object.values(error).filter(Boolean).join('. '));
      }
      return value;
    },
  };
}
