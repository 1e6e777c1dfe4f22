import type { UnitSystem } from '../settings';
import {
  divideAndRound,
  normalizeMetres,
  toMetres,
  toMicrometres,
} from './exactNumbers';

export interface LengthUnit {
  symbol: string;
  spokenSingular: string;
  spokenPlural: string;
  sizeUm: number;
  displayDecimalCount: number;
  inputDecimalCount: number;
}

export const METRE: LengthUnit = {
  symbol: 'm',
  spokenSingular: 'metre',
  spokenPlural: 'metres',
  sizeUm: 1_000_000,
  displayDecimalCount: 0,
  inputDecimalCount: 1,
};

export const KILOMETRE: LengthUnit = {
  symbol: 'km',
  spokenSingular: 'kilometre',
  spokenPlural: 'kilometres',
  sizeUm: 1_000_000_000,
  displayDecimalCount: 2,
  inputDecimalCount: 3,
};

export const FOOT: LengthUnit = {
  symbol: 'ft',
  spokenSingular: 'foot',
  spokenPlural: 'feet',
  sizeUm: 304_800,
  displayDecimalCount: 0,
  inputDecimalCount: 1,
};

export const MILE: LengthUnit = {
  symbol: 'mi',
  spokenSingular: 'mile',
  spokenPlural: 'miles',
  sizeUm: 1_609_344_000,
  displayDecimalCount: 2,
  inputDecimalCount: 3,
};

export interface DisplayUnits {
  distanceUnit: LengthUnit;
  heightUnit: LengthUnit;
}

export const DISPLAY_UNITS: Record<UnitSystem, DisplayUnits> = {
  metric: { distanceUnit: KILOMETRE, heightUnit: METRE },
  milesAndMetres: { distanceUnit: MILE, heightUnit: METRE },
  imperial: { distanceUnit: MILE, heightUnit: FOOT },
};

/** The value in `unit`, times `10 ** decimalCount`, rounded once to an integer. */
export function toScaledInteger(
  metres: number,
  unit: LengthUnit,
  decimalCount: number,
): number {
  return divideAndRound(
    toMicrometres(metres),
    unit.sizeUm / 10 ** decimalCount,
  );
}

/** Unrounded, for chart geometry. */
export function convertToUnit(metres: number, unit: LengthUnit): number {
  return toMicrometres(metres) / unit.sizeUm;
}

/** Rounded to whole micrometres. */
export function convertToMetres(value: number, unit: LengthUnit): number {
  return normalizeMetres(value * toMetres(unit.sizeUm));
}

/** The nearest length that can be typed in `unit`. */
export function roundToTypeable(metres: number, unit: LengthUnit): number {
  const { inputDecimalCount, sizeUm } = unit;
  return toMetres(
    toScaledInteger(metres, unit, inputDecimalCount) *
      (sizeUm / 10 ** inputDecimalCount),
  );
}
