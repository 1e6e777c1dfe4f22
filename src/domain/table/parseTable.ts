import { max, range } from 'd3-array';
import type { NumberSeparators } from '../format/numberFormat';
import { findUnit } from '../format/numberText';
import { MAX_WAYPOINTS_PER_ROUTE } from '../limits';
import type { Result } from '../Result';
import { describeWaypointLimit } from '../routes/distanceRules';
import {
  countNumbers,
  isDataRow,
  MAX_COLUMN_COUNT,
  parseNumberCell,
  SAMPLE_ROW_COUNT,
  type TableRow,
} from './cells';
import { splitAtCommas, splitDelimited } from './splitDelimited';
import { splitList, splitSpaced } from './splitSpaced';
import { classifyTitle, splitTitles } from './titles';

const MAX_TEXT_MEGABYTES = 2;
const MAX_LINE_LENGTH = 2000;
const MAX_SAMPLE_LENGTH = 20_000;
const NO_TABLE_MESSAGE =
  "That doesn't look like a table. Each line needs a distance and a height.";

/** In order of preference. Commas come last, because they also occur inside numbers. */
const SPLITTERS: ((text: string) => TableRow[])[] = [
  text => splitDelimited(text, '\t'),
  text => splitDelimited(text, '|'),
  text => splitDelimited(text, ';'),
  splitSpaced,
  splitList,
  splitAtCommas,
];

/** A preferred splitter wins with this share of the data rows that the best one finds. */
const MIN_RELATIVE_SCORE = 0.6;

export interface ParsedTable {
  /** The lines above the header or the first data row. */
  preamble: TableRow[];
  /** One for each column; empty where it has none. */
  titles: string[];
  /** The header and the preamble, which can name units that no title has. */
  headerText: string;
  rows: TableRow[];
}

function splitRows(lines: readonly string[]): TableRow[] {
  const sample = lines
    .slice(0, SAMPLE_ROW_COUNT)
    .join('\n')
    .slice(0, MAX_SAMPLE_LENGTH);
  const scores = SPLITTERS.map(split => split(sample).filter(isDataRow).length);
  const bestScore = Math.max(...scores);
  return bestScore === 0
    ? []
    : SPLITTERS[
        scores.findIndex(score => score >= bestScore * MIN_RELATIVE_SCORE)
      ](lines.join('\n'));
}

function getTitles({ cells, fault }: TableRow): string[] {
  return fault === undefined ? cells : splitTitles(cells[0]);
}

function namesDistanceAndHeight(row: TableRow): boolean {
  const kinds = getTitles(row).map(classifyTitle);
  return (
    countNumbers(row) === 0 &&
    kinds.includes('height') &&
    (kinds.includes('distance') || kinds.includes('leg'))
  );
}

/** The index of the header, or -1. A title above a recognised header can have numbers of its own. */
function findHeaderIndex(rows: readonly TableRow[]): number {
  const sample = rows.slice(0, SAMPLE_ROW_COUNT);
  const namedIndex = sample.findIndex(namesDistanceAndHeight);
  const start =
    sample.slice(0, Math.max(0, namedIndex)).filter(isDataRow).length > 2
      ? 0
      : Math.max(0, namedIndex);
  const candidates = sample.slice(
    0,
    sample.findIndex((row, index) => index >= start && isDataRow(row)),
  );
  const isHeader = (row: TableRow): boolean =>
    countNumbers(row) === 0 &&
    getTitles(row).filter(Boolean).length >= 2 &&
    (row.fault === undefined || getTitles(row).some(classifyTitle));
  return candidates
    .map(
      candidates.some(namesDistanceAndHeight)
        ? namesDistanceAndHeight
        : isHeader,
    )
    .lastIndexOf(true);
}

function isUnitRow({ cells }: TableRow): boolean {
  return cells.every(
    cell =>
      cell === '' || findUnit(cell.replace(/[()[\].]/g, '')) !== undefined,
  );
}

/** Matches the titles of a header that only spaces separate to the columns. Returns none if their counts differ. */
function alignTitles(
  titles: readonly string[],
  dataRows: readonly TableRow[],
): string[] {
  const columns = range(dataRows[0].cells.length);
  const filledColumns = columns.filter(index =>
    dataRows.some(row => row.cells[index] !== ''),
  );
  const numberColumns = columns.filter(index =>
    dataRows.every(
      row =>
        !/[a-z]{3}|^$/i.test(row.cells[index]) ||
        parseNumberCell(row.cells[index]),
    ),
  );
  const numberTitles = titles.filter(
    title => ![undefined, 'name'].includes(classifyTitle(title)),
  );
  const [matchedColumns, matchedTitles] =
    titles.length === filledColumns.length
      ? [filledColumns, titles]
      : [numberColumns, numberTitles];
  return matchedColumns.length === matchedTitles.length
    ? columns.map(index => matchedTitles[matchedColumns.indexOf(index)] ?? '')
    : [];
}

/** An unquoted "1,200" in comma-separated text shifts the cells after it. */
function markOverlongRows(rows: TableRow[], columnCount: number): TableRow[] {
  return rows.map(row =>
    row.cells.slice(columnCount).some(cell => /^\d/.test(cell))
      ? { ...row, fault: 'has more cells than the header' }
      : row,
  );
}

/** Finds the rows, columns and header of pasted text. */
export function parseTable(
  text: string,
  separators: NumberSeparators,
): Result<ParsedTable> {
  if (text.length > MAX_TEXT_MEGABYTES * 1024 * 1024) {
    return {
      error: `That's more than ${MAX_TEXT_MEGABYTES}\u00a0MB of text. Paste only the table's rows.`,
    };
  }
  const limitMessage = `That table has too many rows. ${describeWaypointLimit(separators)}.`;
  const lines = text
    .replace(/^\ufeff/, '')
    .replace(/\r\n?/g, '\n')
    .split('\n');
  // These spare the work on text that is far from a table. The exact limit follows the header.
  if (lines.filter(Boolean).length > 2 * MAX_WAYPOINTS_PER_ROUTE) {
    return { error: limitMessage };
  }
  if (lines.some(line => line.length > MAX_LINE_LENGTH)) {
    return { error: NO_TABLE_MESSAGE };
  }

  const allRows = splitRows(lines);
  const headerIndex = findHeaderIndex(allRows);
  const header: TableRow | undefined = allRows[headerIndex];
  const unitRow =
    header && allRows[headerIndex + 1] && isUnitRow(allRows[headerIndex + 1])
      ? allRows[headerIndex + 1]
      : undefined;
  const firstIndex = header
    ? headerIndex + (unitRow ? 2 : 1)
    : allRows.findIndex(row => countNumbers(row) > 0);
  const rows = allRows.slice(firstIndex);
  const dataRows = rows.slice(0, SAMPLE_ROW_COUNT).filter(isDataRow);
  if (dataRows.length < (header ? 1 : 2)) {
    return { error: NO_TABLE_MESSAGE };
  }
  if (rows.length > MAX_WAYPOINTS_PER_ROUTE) {
    return { error: limitMessage };
  }

  const isSpaced = header?.fault !== undefined;
  const titles = isSpaced
    ? alignTitles(getTitles(header), dataRows)
    : (header?.cells ?? []);
  return {
    value: {
      preamble: allRows.slice(0, header ? headerIndex : firstIndex),
      titles: range(
        Math.min(
          MAX_COLUMN_COUNT,
          max(dataRows, row => row.cells.length)!,
        ),
      ).map(index =>
        `${titles[index] ?? ''} ${unitRow?.cells[index] ?? ''}`
          .replace(/\s+/g, ' ')
          .trim(),
      ),
      headerText: allRows
        .slice(0, firstIndex)
        .reverse()
        .flatMap(row => row.cells)
        .join(' '),
      rows: header && !isSpaced ? markOverlongRows(rows, titles.length) : rows,
    },
  };
}
