import { useState } from 'react';
import type { FieldErrors, Result } from '../../domain/Result';
import { useSubmission, type Submission } from './useSubmission';

/** A form that can be saved several times without closing. */
export interface RepeatableForm<Fields> {
  isChanged: boolean;
  hasQueuedDraft: boolean;
  validateForm(): Result<Fields, FieldErrors<string>>;
  /** Moves on to the next entry. Returns a function that moves back. */
  advanceForm(): () => void;
}

export interface RepeatedSave {
  submission: Submission;
  saveAndClose(): void;
  saveAndContinue(): void;
}

/** `onAdvance` is called when the form has moved on to the next entry, before its write has committed. */
export function useRepeatedSave<Fields>(
  form: RepeatableForm<Fields>,
  save: (fields: Fields) => Promise<boolean>,
  onAdvance?: () => void,
): RepeatedSave {
  const [lastWrite, setLastWrite] = useState<'none' | 'pending' | 'settled'>(
    'none',
  );
  const submission = useSubmission(
    form.isChanged || form.hasQueuedDraft || lastWrite === 'pending',
  );
  const isEmptied =
    lastWrite !== 'none' && !form.isChanged && !form.hasQueuedDraft;

  async function saveEntry(shouldClose: boolean): Promise<boolean> {
    if (isEmptied) {
      return shouldClose;
    }
    const fields = submission.acceptResult(form.validateForm());
    if (fields === undefined) {
      return false;
    }
    if (shouldClose && !form.hasQueuedDraft) {
      return save(fields);
    }
    const revertAdvance = form.advanceForm();
    setLastWrite('pending');
    onAdvance?.();
    if (!(await save(fields))) {
      revertAdvance();
    }
    setLastWrite('settled');
    return false;
  }

  return {
    submission,
    saveAndClose: () => submission.saveAndClose(() => saveEntry(true)),
    saveAndContinue: () => submission.saveAndClose(() => saveEntry(false)),
  };
}
