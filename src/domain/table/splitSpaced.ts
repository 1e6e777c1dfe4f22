import { mode } from 'd3-array';
import { findUnit } from '../format/numberText';
import {
  MAX_COLUMN_COUNT,
  parseNumberCell,
  SAMPLE_ROW_COUNT,
  type TableRow,
} from './cells';

/** A no-break space between digits groups them, and separates nothing. */
const WORD = /(?:\S|[\u00a0\u202f](?=\d{3}\b))+/g;
const EMPTY_CELL = /^[-–—]$/;
const RULE = /^[\s=_+-]*$/;

interface Word {
  text: string;
  isNumber: boolean;
}

/** A line is `leadingCount` numbers, a name, `runLength` numbers and a remark. */
interface LinePattern {
  leadingCount: number;
  runLength: number;
}

/** A unit stays with the number before it. With `joinsGroups`, so does a group of thousands: "1 415". */
function splitWords(line: string, joinsGroups: boolean): Word[] {
  const words: Word[] = [];
  for (const text of line.match(WORD) ?? []) {
    const previous = words.at(-1);
    const continuesNumber =
      previous?.isNumber &&
      (findUnit(text.replace(/\.$/, '')) !== undefined ||
        (joinsGroups &&
          /^[1-9]$/.test(previous.text) &&
          /^\d{3}(?!\d)/.test(text)));
    if (continuesNumber) {
      previous.text += ` ${text}`;
    } else {
      // A number that ends in a comma belongs to a sentence, or to comma-separated text.
      const isNumber =
        /\d/.test(text) &&
        !text.endsWith(',') &&
        parseNumberCell(text) !== undefined;
      words.push({ text, isNumber: isNumber || EMPTY_CELL.test(text) });
    }
  }
  return words;
}

function countLeadingNumbers(words: readonly Word[]): number {
  const index = words.findIndex(word => !word.isNumber);
  return index < 0 ? words.length : index;
}

/** The longest run of numbers, and of equal runs the last. */
function findLongestRun(words: readonly Word[]): {
  end: number;
  length: number;
} {
  let longest = { end: words.length, length: 0 };
  let length = 0;
  words.forEach((word, index) => {
    length = word.isNumber ? length + 1 : 0;
    if (length > 0 && length >= longest.length) {
      longest = { end: index + 1, length };
    }
  });
  return longest;
}

function getPattern(words: readonly Word[]): LinePattern {
  const leadingCount = countLeadingNumbers(words);
  return {
    leadingCount,
    runLength: findLongestRun(words.slice(leadingCount)).length,
  };
}

/** The most common pattern with at least two numbers, and the count of the lines that have it. */
function findCommonPattern(
  lines: readonly string[],
  joinsGroups: boolean,
): LinePattern & { lineCount: number } {
  const patterns = lines
    .map(line => getPattern(splitWords(line, joinsGroups)))
    .filter(({ leadingCount, runLength }) => leadingCount + runLength >= 2);
  const leadingCount = mode(patterns, pattern => pattern.leadingCount) ?? 0;
  const runLength = mode(patterns, pattern => pattern.runLength) ?? 0;
  const lineCount = patterns.filter(
    pattern =>
      pattern.leadingCount === leadingCount && pattern.runLength === runLength,
  ).length;
  return { leadingCount, runLength, lineCount };
}

/** Surplus numbers belong to the name: "Camp 2 2.6 7,900". Returns `undefined` if there are too few. */
function toCells(
  words: readonly Word[],
  { leadingCount, runLength }: LinePattern,
): string[] | undefined {
  const rest = words.slice(leadingCount);
  const run =
    runLength > 0 ? findLongestRun(rest) : { end: rest.length, length: 0 };
  if (countLeadingNumbers(words) < leadingCount || run.length < runLength) {
    return undefined;
  }
  const texts = words.map(word => word.text);
  const runEnd = leadingCount + run.end;
  return [
    ...texts.slice(0, leadingCount),
    texts.slice(leadingCount, runEnd - runLength).join(' '),
    ...texts.slice(runEnd - runLength, runEnd),
    texts.slice(runEnd).join(' '),
  ];
}

/** Splits text in which only spaces separate the columns. A line that does not fit them stays one cell. */
export function splitSpaced(text: string): TableRow[] {
  const lines = text.split('\n');
  const sample = lines.slice(0, SAMPLE_ROW_COUNT);
  const separate = findCommonPattern(sample, false);
  const joined = findCommonPattern(sample, true);
  const countColumns = (pattern: LinePattern): number =>
    pattern.leadingCount + pattern.runLength;
  const joinsGroups =
    joined.lineCount > separate.lineCount ||
    (joined.lineCount === separate.lineCount &&
      countColumns(joined) < countColumns(separate));
  const pattern = joinsGroups ? joined : separate;

  if (countColumns(pattern) > MAX_COLUMN_COUNT) {
    return [];
  }

  return lines.flatMap((line, index) => {
    if (RULE.test(line)) {
      return [];
    }
    const cells = toCells(splitWords(line, joinsGroups), pattern);
    return cells === undefined
      ? {
          lineNumber: index + 1,
          cells: [line.trim()],
          fault: 'has too few numbers',
        }
      : { lineNumber: index + 1, cells };
  });
}

const BULLET = /^ *[•*] +/gm;
const BRACKETED_LENGTH = /\((-?\d[\d.,\s]{0,9}(?:km|mi|m|ft))\.?\)/g;
const NUMBERS_AFTER_COLON = /:( +-?\d.*)/g;

/** As `splitSpaced`, for a guidebook's list: "• 1.4 mi Creek (5,900 ft)", or "Bridge: 1.2 km, 190 m". */
export function splitList(text: string): TableRow[] {
  return splitSpaced(
    text
      .replace(BULLET, '')
      .replace(BRACKETED_LENGTH, '$1')
      .replace(NUMBERS_AFTER_COLON, (_match, numbers: string) =>
        numbers.replaceAll(', ', ' '),
      ),
  );
}
