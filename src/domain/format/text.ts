import type { TextRule } from '../limits';
import type { Result } from '../Result';

// With the u flag, the surrogate range matches unpaired halves only, which UTF-8 cannot store.
const UNSTORABLE_CHARACTERS =
  // eslint-disable-next-line no-control-regex
  /[\u0000-\u0009\u000b-\u001f\u007f-\u009f\ud800-\udfff]/gu;

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

const LINE_BREAKS = /\r\n|[\n\v\f\r\u0085\u2028\u2029]/g;

/** Trims `text`, and turns a tab into a space, as it does a line break outside a multiline text. Drops other control characters. */
export function normalizeText(text: string, { isMultiline }: TextRule): string {
  return text
    .replace(LINE_BREAKS, isMultiline ? '\n' : ' ')
    .replace(/\t/g, ' ')
    .replace(UNSTORABLE_CHARACTERS, '')
    .trim();
}

/** Empty text gives `null`. */
export function parseOptionalText(
  text: string,
  rule: TextRule,
): Result<string | null> {
  const value = normalizeText(text, rule);
  const length = countCodePoints(value);
  if (length > rule.maxLength) {
    return {
      error: `Use ${rule.maxLength} characters or fewer (this has ${length})`,
    };
  }
  return { value: value === '' ? null : value };
}

/** Letters that Unicode does not decompose into a base letter and an accent. */
const BASE_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ı: 'i',
  ς: 'σ',
  '’': "'",
};

/** Removes differences of case, accent and dash, for searching. */
export function foldText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[^ -~]/g, letter => BASE_LETTERS[letter] ?? letter);
}

/** "a", "a and b", "a, b and c". */
export function formatList(items: readonly string[]): string {
  return [items.slice(0, -1).join(', '), items.at(-1)]
    .filter(Boolean)
    .join(' and ');
}

/** Cuts `text` to `maxLength` code points. The end stays, because it often tells two names apart. */
export function shortenInMiddle(text: string, maxLength: number): string {
  // A text has no more code points than UTF-16 units.
  const codePoints = text.length > maxLength ? Array.from(text) : [];
  if (codePoints.length <= maxLength) {
    return text;
  }
  const startLength = Math.floor((maxLength - 1) / 2);
  const endLength = maxLength - 1 - startLength;
  return `${codePoints.slice(0, startLength).join('')}…${codePoints.slice(-endLength).join('')}`;
}

/** Returns a test of whether a text contains every word of `query`, ignoring what `foldText` removes. */
export function createTextMatcher(query: string): (text: string) => boolean {
  const words = foldText(query).split(/\s+/).filter(Boolean);
  return text => {
    const foldedText = foldText(text);
    return words.every(word => foldedText.includes(word));
  };
}
