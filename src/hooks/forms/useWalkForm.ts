import { useState } from 'react';
import { shallowEqual } from 'react-redux';
import type { Walk, WalkFields } from '../../domain/entities';
import { toLocalDate } from '../../domain/format/dates';
import {
  createWalkDraft,
  parseWalkDraft,
  toWalkDraft,
  type WalkDraft,
  type WalkErrors,
} from '../../domain/walks/walkForm';
import { useServices } from '../../services/ServicesContext';
import { readClock } from '../../store/clockThunks';
import { useAppDispatch } from '../storeHooks';
import { useToday } from '../useToday';
import { useDraftQueue } from './useDraftQueue';
import type { RepeatableForm } from './useRepeatedSave';

export interface WalkFormState extends RepeatableForm<WalkFields> {
  draft: WalkDraft;
  errors: WalkErrors;
  /** The errors that do not wait for Save. */
  immediateErrors: WalkErrors;
  changeDraft(changes: Partial<WalkDraft>): void;
}

/** Validating and changing the date read the clock. The next entry keeps the date. */
export function useWalkForm(editedWalk?: Walk): WalkFormState {
  const dispatch = useAppDispatch();
  const { getCurrentTime } = useServices();
  const today = useToday();
  const [initialDraft, setInitialDraft] = useState(() =>
    editedWalk
      ? toWalkDraft(editedWalk)
      : createWalkDraft(toLocalDate(getCurrentTime())),
  );
  const { draft, hasQueuedDraft, changeDraft, advanceDraft } =
    useDraftQueue(initialDraft);
  const errors = parseWalkDraft(draft, today, editedWalk).error ?? {};

  return {
    draft,
    hasQueuedDraft,
    isChanged: !shallowEqual(draft, initialDraft),
    errors,
    immediateErrors:
      draft.date === initialDraft.date ? {} : { date: errors.date },
    changeDraft: changes => {
      if (changes.date !== undefined) {
        dispatch(readClock());
      }
      changeDraft(changes);
    },
    validateForm: () =>
      parseWalkDraft(draft, dispatch(readClock()), editedWalk),
    advanceForm: () => {
      const emptyDraft = createWalkDraft(draft.date);
      setInitialDraft(emptyDraft);
      return advanceDraft(emptyDraft);
    },
  };
}
