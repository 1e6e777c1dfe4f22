import { max, min } from 'd3-array';
import { subtractMetres } from '../format/exactNumbers';
import type { Formatter } from '../format/formatter';
import { formatShortestDecimal } from '../format/numberFormat';
import { formatShortLength } from '../routes/legs';
import { findAmbiguousCell, type NumberColumn } from './columnValues';
import {
  findNonRisingRow,
  listUsableDistancesM,
  type RowValues,
} from './tableDistances';
import { classifyTitle } from './titles';

/** The user's answers. One is absent until it is given. */
export interface TableAnswers {
  isDistanceGrouped?: boolean;
  isHeightGrouped?: boolean;
  isFromPrevious?: boolean;
  startsAtFirstRow?: boolean;
}

export interface TableQuestion {
  key: keyof TableAnswers;
  text: string;
  noLabel: string;
  yesLabel: string;
}

export function createGroupingQuestion(
  key: keyof TableAnswers,
  column: NumberColumn,
  { separators }: Formatter,
): TableQuestion {
  const { integer, groupMark } = findAmbiguousCell(column)!.grouped!;
  const value = Number(integer);
  const { symbol } = column.unit;
  return {
    key,
    text: `What does ${integer.slice(0, -3)}${groupMark}${integer.slice(-3)} mean in this table?`,
    noLabel: `About ${formatShortestDecimal(Math.round(value / 100), 1, separators)} ${symbol}`,
    yesLabel: `${value} ${symbol}`,
  };
}

export function createLegQuestion(
  rows: readonly RowValues[],
  title: string,
): TableQuestion | undefined {
  const row = findNonRisingRow(rows);
  if (row === undefined && classifyTitle(title) !== 'leg') {
    return undefined;
  }
  const cause = row
    ? `The distance doesn't rise on line ${row.lineNumber}.`
    : `The distance column is called “${title}”.`;
  return {
    key: 'isFromPrevious',
    text: `${cause} Is each distance measured from the previous point?`,
    noLabel: 'From start',
    yesLabel: 'From previous',
  };
}

export function createStartQuestion(
  rows: readonly RowValues[],
  formatter: Formatter,
): TableQuestion | undefined {
  const distancesM = listUsableDistancesM(rows);
  const firstM = min(distancesM) ?? 0;
  if (firstM <= 0) {
    return undefined;
  }
  const lastM = max(distancesM)!;
  const { formatLength } = formatter;
  return {
    key: 'startsAtFirstRow',
    text: `The first row is at ${formatShortLength(firstM, formatter).text}, not 0. How long is this route?`,
    noLabel: `${formatLength(lastM).text} from 0`,
    yesLabel: `${formatLength(subtractMetres(lastM, firstM)).text} from the first row`,
  };
}
