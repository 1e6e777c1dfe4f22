/**
 * Lengths are stored in metres, but summed and compared as integer micrometres (the `Um` suffix).
 * Every typed value is a whole number of micrometres in each unit, so no sum accumulates error.
 */

const MICROMETRES_PER_METRE = 1e6;

export function toMicrometres(metres: number): number {
  return Math.round(metres * MICROMETRES_PER_METRE);
}

export function toMetres(micrometres: number): number {
  return micrometres / MICROMETRES_PER_METRE;
}

/** Rounds to whole micrometres. Adding 0 converts -0 to 0. */
export function normalizeMetres(metres: number): number {
  return toMetres(toMicrometres(metres)) + 0;
}

export function addMetres(firstM: number, secondM: number): number {
  return toMetres(toMicrometres(firstM) + toMicrometres(secondM));
}

export function subtractMetres(minuendM: number, subtrahendM: number): number {
  return toMetres(toMicrometres(minuendM) - toMicrometres(subtrahendM));
}

/** Divides an integer by a positive integer and rounds half away from zero. Never returns -0. */
export function divideAndRound(dividend: number, divisor: number): number {
  const remainder = dividend % divisor;
  const quotient = (dividend - remainder) / divisor;
  const isRoundedAway = Math.abs(remainder) * 2 >= divisor;
  return quotient + (isRoundedAway ? Math.sign(dividend) : 0);
}
