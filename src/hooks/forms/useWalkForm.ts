import { useState } from 'react';
import { shallowEqual } from 'react-redux';
import type { Walk, WalkFields } from '../../domain/entities';
import { toLocalDate } from '../../domain/format/dates';
import {
  createWalkDraft,
  findDateError,
  parseWalkDraft,
  toWalkDraft,
  type WalkDraft,
  type WalkErrors,
} from '../../domain/walks/walkForm';
import { useServices } from '../../services/ServicesContext';
import { readClock } from '../../store/clockThunks';
import { useAppDispatch } from '../storeHooks';
import { useToday } from '../useToday';
import { useErrorVisibility } from './useErrorVisibility';
import type { RepeatableForm } from './useFormSheet';

export interface WalkFormState extends RepeatableForm<WalkFields> {
  draft: WalkDraft;

  visibleErrors: WalkErrors;
  changeDraft(changes: Partial<WalkDraft>): void;
}

/** Validating reads the clock, and resetting keeps the date. */
export function useWalkForm(editedWalk?: Walk): WalkFormState {
  const dispatch = useAppDispatch();
  const { getCurrentTime } = useServices();
  const today = useToday();
  const [initialDraft, setInitialDraft] = useState(() =>
    editedWalk
      ? toWalkDraft(editedWalk)
      : createWalkDraft(toLocalDate(getCurrentTime())),
  );
  const [draft, setDraft] = useState(initialDraft);
  const { areErrorsVisible, acceptResult } = useErrorVisibility();
  const [hasSaved, setHasSaved] = useState(false);
  const isChanged = !shallowEqual(draft, initialDraft);
  const isDateChanged = draft.date !== initialDraft.date;

  function resetForm(): void {
    const emptyDraft = createWalkDraft(draft.date);
    setInitialDraft(emptyDraft);
    setDraft(emptyDraft);
    setHasSaved(true);
  }

  return {
    draft,
    isChanged,
    isAwaitingNext: hasSaved && !isChanged,
    // Stepping to a future date is reported at once; the other errors wait for Save.
    visibleErrors: areErrorsVisible
      ? (parseWalkDraft(draft, today, editedWalk).error ?? {})
      : {
          date: isDateChanged
            ? findDateError(draft.date, today, editedWalk)
            : undefined,
        },
    changeDraft: changes => setDraft(current => ({ ...current, ...changes })),
    validateForm: () =>
      acceptResult(parseWalkDraft(draft, dispatch(readClock()), editedWalk)),
    resetForm,
  };
}
