import {
  createFormatter,
  type Figure,
} from '../../src/domain/format/formatter';

export const ENGLISH_SEPARATORS = {
  decimalSeparator: '.',
  groupingSeparator: ',',
};
export const GERMAN_SEPARATORS = {
  decimalSeparator: ',',
  groupingSeparator: '.',
};

export const metricFormatter = createFormatter('metric', ENGLISH_SEPARATORS);
export const imperialFormatter = createFormatter(
  'imperial',
  ENGLISH_SEPARATORS,
);
export const germanFormatter = createFormatter('metric', GERMAN_SEPARATORS);

/** Replaces no-break spaces, so that expected values can be written with ordinary ones. */
export function toPlainText(source: Figure | string): string {
  const text = typeof source === 'string' ? source : source.text;
  return text.replace(/\u00a0/g, ' ');
}
