import { dsvFormat } from 'd3-dsv';
import type { TableRow } from './cells';

const MARKDOWN_RULE = /^[:-]+$/;
const MARKDOWN_LINK = /\[([^\][]*)\]\([^()]*\)/g;

/**
 * Rewrites the cells that start with a quote as the parser expects them: without padding if they are
 * properly quoted, and quoted if they are not. A stray quote would otherwise swallow the lines after it.
 */
function repairQuotes(text: string, delimiter: string): string {
  const pattern = new RegExp(
    `(^|[${delimiter}]) *(?:("[^"]*(?:""[^"]*)*") *(?=[${delimiter}]|$)|("[^${delimiter}\\n]*))`,
    'gm',
  );
  return text.replace(
    pattern,
    (_match, start: string, quotedCell?: string, strayCell?: string) =>
      start + (quotedCell ?? `"${strayCell!.replaceAll('"', '""')}"`),
  );
}

function removeMarkdown(rows: TableRow[]): TableRow[] {
  const contentRows = rows.filter(
    ({ cells }) => cells.length < 2 || !MARKDOWN_RULE.test(cells.join('')),
  );
  return contentRows.length === rows.length
    ? rows
    : contentRows.map(row => ({
        ...row,
        cells: row.cells.map(cell =>
          cell.replace(MARKDOWN_LINK, '$1').replace(/\*\*|`/g, ''),
        ),
      }));
}

/** `text` has LF line breaks. Rows without content are omitted. */
export function splitDelimited(text: string, delimiter: string): TableRow[] {
  const rows: TableRow[] = [];
  let lineNumber = 1;
  for (const cells of dsvFormat(delimiter).parseRows(
    text.includes('"') ? repairQuotes(text, delimiter) : text,
  )) {
    const content = cells.join('');
    if (content.trim() !== '') {
      rows.push({ lineNumber, cells: cells.map(cell => cell.trim()) });
    }
    lineNumber += content.split('\n').length;
  }
  return delimiter === '|' ? removeMarkdown(rows) : rows;
}

const NUMBER_WITH_COMMA = String.raw`-?\d+(?:,\d+)+(?:\.\d+)?(?: ?[a-z]+)?`;
/** A quoted cell, or in group 1 a number that is delimited by ", ". */
const CELL_WITH_COMMA = new RegExp(
  `"[^"\\n]*"|((?<=, )${NUMBER_WITH_COMMA}(?=, | *$)|^${NUMBER_WITH_COMMA}(?=, ))`,
  'gm',
);

/** As `splitDelimited`, but the "1,415" in "Top, 2.4, 1,415" stays one cell. */
export function splitAtCommas(text: string): TableRow[] {
  return splitDelimited(
    text.replace(CELL_WITH_COMMA, (cell, number?: string) =>
      number === undefined ? cell : `"${number}"`,
    ),
    ',',
  );
}
