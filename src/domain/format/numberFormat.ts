export interface NumberSeparators {
  decimalSeparator: string;
  groupingSeparator: string;
}

/** Formats `scaledValue / 10 ** decimalCount`. `scaledValue` is an integer, so nothing is rounded here. */
export function formatScaledInteger(
  scaledValue: number,
  decimalCount: number,
  { decimalSeparator, groupingSeparator }: NumberSeparators,
): string {
  const digits = String(Math.abs(scaledValue)).padStart(decimalCount + 1, '0');
  const integerLength = digits.length - decimalCount;
  const integer = digits
    .slice(0, integerLength)
    .replace(/\B(?=(\d{3})+$)/g, groupingSeparator);
  const fraction =
    decimalCount > 0 ? decimalSeparator + digits.slice(integerLength) : '';
  return `${scaledValue < 0 ? '-' : ''}${integer}${fraction}`;
}

/** As `formatScaledInteger`, without trailing zeros in the fraction. */
export function formatShortestDecimal(
  scaledValue: number,
  decimalCount: number,
  separators: NumberSeparators,
): string {
  return decimalCount > 0 && scaledValue % 10 === 0
    ? formatShortestDecimal(scaledValue / 10, decimalCount - 1, separators)
    : formatScaledInteger(scaledValue, decimalCount, separators);
}

/** `noun` must have a regular plural. */
export function pluralizeNoun(noun: string, count: number): string {
  return count === 1 ? noun : `${noun}s`;
}

/** "1 walk", "1,200 walks". */
export function formatCount(
  count: number,
  noun: string,
  separators: NumberSeparators,
): string {
  return `${formatScaledInteger(count, 0, separators)} ${pluralizeNoun(noun, count)}`;
}
