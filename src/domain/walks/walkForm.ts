import {
  formatDuration,
  splitDuration,
  toSeconds,
  type HoursAndMinutes,
} from '../format/durations';
import type { LocalDate, Walk, WalkFields, Weather } from '../entities';
import {
  DURATION_RANGE_S,
  isInRange,
  NOTE_RULE,
  WEATHER_NOTE_RULE,
} from '../limits';
import type { FieldErrors, Result } from '../Result';
import { parseOptionalText } from '../format/text';

export interface WalkDraft extends HoursAndMinutes {
  date: LocalDate;
  weather: Weather | null;
  weatherNote: string;
  note: string;
}

export type WalkErrors = FieldErrors<
  'date' | 'duration' | 'weather' | 'weatherNote' | 'note'
>;

export function createWalkDraft(date: LocalDate): WalkDraft {
  return {
    date,
    hours: 0,
    minutes: 0,
    weather: null,
    weatherNote: '',
    note: '',
  };
}

export function toWalkDraft(walk: Walk): WalkDraft {
  return {
    date: walk.date,
    ...splitDuration(walk.durationS),
    weather: walk.weather,
    weatherNote: walk.weatherNote ?? '',
    note: walk.note ?? '',
  };
}

/** A stored date is not checked again: after flying west it can be later than `today`. */
function findDateError(
  date: LocalDate,
  today: LocalDate,
  editedWalk?: Walk,
): string | undefined {
  return date > today && date !== editedWalk?.date
    ? "Date can't be in the future"
    : undefined;
}

function resolveDurationS(draft: WalkDraft, editedWalk?: Walk): number {
  const durationS = toSeconds(draft);
  // A restored walk can have seconds, which the pickers do not show.
  const isUnchanged =
    editedWalk !== undefined &&
    toSeconds(splitDuration(editedWalk.durationS)) === durationS;
  return isUnchanged ? editedWalk.durationS : durationS;
}

export function parseWalkDraft(
  draft: WalkDraft,
  today: LocalDate,
  editedWalk?: Walk,
): Result<WalkFields, WalkErrors> {
  const { date, weather } = draft;
  const durationS = resolveDurationS(draft, editedWalk);
  const weatherNote = parseOptionalText(draft.weatherNote, WEATHER_NOTE_RULE);
  const note = parseOptionalText(draft.note, NOTE_RULE);
  const errors: WalkErrors = {
    date: findDateError(date, today, editedWalk),
    duration: isInRange(durationS, DURATION_RANGE_S)
      ? undefined
      : `Choose a time from ${formatDuration(DURATION_RANGE_S.min)} to ${formatDuration(DURATION_RANGE_S.max)}`,
    weather: weather === null ? 'Choose the weather' : undefined,
    weatherNote: weatherNote.error,
    note: note.error,
  };
  if (weather === null || Object.values(errors).some(Boolean)) {
    return { error: errors };
  }
  return {
    value: {
      date,
      durationS,
      weather,
      weatherNote: weatherNote.value ?? null,
      note: note.value ?? null,
    },
  };
}
