import { padNumber } from './dates';
import { formatDuration, SECONDS_PER_HOUR, splitDuration } from './durations';
import { divideAndRound, toMicrometres } from './exactNumbers';
import {
  formatCount,
  formatScaledInteger,
  formatShortestDecimal,
  pluralizeNoun,
  type NumberSeparators,
} from './numberFormat';
import type { UnitSystem } from '../settings';
import {
  DISPLAY_UNITS,
  toScaledInteger,
  type DisplayUnits,
  type LengthUnit,
} from './units';

const NO_BREAK_SPACE = '\u00a0';

/** A displayed figure. Value and unit are separate because they are set in different type. */
export interface Figure {
  value: string;
  unit?: string;
  /** The figure as one unbreakable string: "8.00 km". */
  text: string;
  /** For screen readers, which read "m" as "minutes": "8 kilometres". */
  spoken: string;
}

export const MISSING_FIGURE: Figure = { value: '—', text: '—', spoken: 'none' };

export function createFigure(
  value: string,
  unit?: string,
  spoken?: string,
): Figure {
  const text = unit === undefined ? value : value + NO_BREAK_SPACE + unit;
  return { value, unit, text, spoken: spoken ?? text };
}

/** Turns stored values into text in the user's units and number format. `null` gives "—". */
export interface Formatter extends DisplayUnits {
  separators: NumberSeparators;
  formatLength(distanceM: number | null, decimalCount?: number): Figure;
  formatHeight(heightM: number | null, decimalCount?: number): Figure;
  /** "4.1 h". */
  formatHours(durationS: number): Figure;
  /** "4 h 05 min". */
  formatExactTime(durationS: number): Figure;
  /** As `formatExactTime`, but "40 min" under an hour. */
  formatShortTime(durationS: number): Figure;
  /** "4:05". */
  formatWalkTime(durationS: number): Figure;
  formatCount(count: number, noun: string): string;
  formatCountFigure(count: number, noun: string): Figure;
  formatTick(value: number): string;
}

export function createFormatter(
  units: UnitSystem,
  separators: NumberSeparators,
): Formatter {
  const { distanceUnit, heightUnit } = DISPLAY_UNITS[units];

  function formatInUnit(
    metres: number | null,
    unit: LengthUnit,
    decimalCount = unit.displayDecimalCount,
  ): Figure {
    if (metres === null) {
      return MISSING_FIGURE;
    }
    const scaledValue = toScaledInteger(metres, unit, decimalCount);
    const spokenValue = formatShortestDecimal(
      scaledValue,
      decimalCount,
      separators,
    );
    const spokenUnit =
      spokenValue === '1' ? unit.spokenSingular : unit.spokenPlural;
    return createFigure(
      formatScaledInteger(scaledValue, decimalCount, separators),
      unit.symbol,
      `${spokenValue} ${spokenUnit}`,
    );
  }

  function formatHours(durationS: number): Figure {
    const tenths = divideAndRound(durationS, SECONDS_PER_HOUR / 10);
    const value = formatScaledInteger(tenths, 1, separators);
    return createFigure(value, 'h', `${value} hours`);
  }

  function formatExactTime(durationS: number): Figure {
    const { hours, minutes } = splitDuration(durationS);
    const parts = [
      formatScaledInteger(hours, 0, separators),
      'h',
      padNumber(minutes, 2),
      'min',
    ];
    const spoken = `${formatCount(hours, 'hour', separators)} ${formatCount(minutes, 'minute', separators)}`;
    return createFigure(parts.join(NO_BREAK_SPACE), undefined, spoken);
  }

  return {
    distanceUnit,
    heightUnit,
    separators,
    formatLength: (distanceM, decimalCount) =>
      formatInUnit(distanceM, distanceUnit, decimalCount),
    formatHeight: (heightM, decimalCount) =>
      formatInUnit(heightM, heightUnit, decimalCount),
    formatHours,
    formatExactTime,
    formatShortTime: durationS => {
      const { hours, minutes } = splitDuration(durationS);
      return hours > 0
        ? formatExactTime(durationS)
        : createFigure(
            String(minutes),
            'min',
            formatCount(minutes, 'minute', separators),
          );
    },
    formatWalkTime: durationS =>
      createFigure(
        formatDuration(durationS),
        undefined,
        formatExactTime(durationS).spoken,
      ),
    formatCountFigure: (count, noun) =>
      createFigure(
        formatScaledInteger(count, 0, separators),
        pluralizeNoun(noun, count),
      ),
    formatCount: (count, noun) => formatCount(count, noun, separators),
    formatTick: value =>
      formatShortestDecimal(Math.round(value * 1e6), 6, separators),
  };
}

function toPercent(part: number, whole: number): number {
  // BigInt: a lifetime's micrometres times 200 exceed Number.MAX_SAFE_INTEGER.
  const wholeUnits = BigInt(toMicrometres(whole));
  return Number(
    (BigInt(toMicrometres(part)) * 200n + wholeUnits) / (wholeUnits * 2n),
  );
}

/** A partial share never shows as 0% or 100%. `whole` must be positive. */
export function formatShare(part: number, whole: number): string {
  const percent = toPercent(part, whole);
  if (percent === 0 && part > 0) {
    return '<1%';
  }
  return percent === 100 && part < whole ? '>99%' : `${percent}%`;
}

export function formatGradient(heightChangeM: number, lengthM: number): string {
  const percent = toPercent(heightChangeM, lengthM);
  return percent === 0 ? '<1%' : `${percent}%`;
}
