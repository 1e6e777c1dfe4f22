import type { WriteThunk } from '../../store/commitWrite';
import { useAppDispatch } from '../storeHooks';
import { useDiscardGuard, type DiscardGuard } from './useDiscardGuard';
import { useExclusiveTask } from '../useExclusiveTask';

/** A form that can be saved several times without closing. */
export interface RepeatableForm<Fields> {
  isChanged: boolean;
  /** The form was emptied after a save, and nothing has been entered since. */
  isAwaitingNext: boolean;
  /** Returns the fields, or shows the errors and returns `undefined`. */
  validateForm(): Fields | undefined;
  /** Empties the form for the next entry. */
  resetForm(): void;
}

export interface FormSheet {
  guard: DiscardGuard;
  saveAndClose(): void;
  saveAndContinue(onSaved: () => void): void;
  writeAndClose(write: WriteThunk): void;
}

/** Runs one write at a time, and closes or empties the form only after that write has committed. */
export function useFormSheet<Fields>(
  form: RepeatableForm<Fields>,
  createWrite: (fields: Fields) => WriteThunk,
): FormSheet {
  const dispatch = useAppDispatch();
  const guard = useDiscardGuard(form.isChanged);
  const { runTask } = useExclusiveTask();

  async function saveForm(): Promise<boolean> {
    const fields = form.validateForm();
    return fields !== undefined && dispatch(createWrite(fields));
  }

  return {
    guard,
    saveAndClose: () =>
      runTask(async () => {
        if (form.isAwaitingNext || (await saveForm())) {
          guard.leaveSheet();
        }
      }),
    saveAndContinue: onSaved =>
      runTask(async () => {
        if (!form.isAwaitingNext && (await saveForm())) {
          form.resetForm();
          onSaved();
        }
      }),
    writeAndClose: write =>
      runTask(async () => {
        if (await dispatch(write)) {
          guard.leaveSheet();
        }
      }),
  };
}
