import { padNumber } from './dates';
import { divideAndRound } from './exactNumbers';

export const SECONDS_PER_HOUR = 3600;
export const SECONDS_PER_MINUTE = 60;
const MINUTES_PER_HOUR = 60;

export interface HoursAndMinutes {
  hours: number;
  minutes: number;
}

export function splitDuration(durationS: number): HoursAndMinutes {
  const totalMinutes = divideAndRound(durationS, SECONDS_PER_MINUTE);
  return {
    hours: Math.floor(totalMinutes / MINUTES_PER_HOUR),
    minutes: totalMinutes % MINUTES_PER_HOUR,
  };
}

export function toSeconds({ hours, minutes }: HoursAndMinutes): number {
  return hours * SECONDS_PER_HOUR + minutes * SECONDS_PER_MINUTE;
}

/** Rounded once, to a whole minute. */
export function getAverageDurationS(
  totalDurationS: number,
  walkCount: number,
): number {
  return (
    divideAndRound(totalDurationS, walkCount * SECONDS_PER_MINUTE) *
    SECONDS_PER_MINUTE
  );
}

/** "4:05". Hours do not wrap at 24. */
export function formatDuration(durationS: number): string {
  const { hours, minutes } = splitDuration(durationS);
  return `${hours}:${padNumber(minutes, 2)}`;
}
