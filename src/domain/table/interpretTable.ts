import { max, min } from 'd3-array';
import type { Waypoint } from '../entities';
import { subtractMetres } from '../format/exactNumbers';
import type { Formatter } from '../format/formatter';
import { formatShortestDecimal } from '../format/numberFormat';
import type { LengthUnit } from '../format/units';
import { DISTANCE_RANGE_M, HEIGHT_RANGE_M } from '../limits';
import { formatShortLength } from '../routes/legs';
import { parseNumberCell } from './cells';
import {
  convertColumn,
  findAmbiguousCell,
  inferGrouping,
  type NumberColumn,
} from './columnValues';
import type { ParsedTable } from './parseTable';
import { findColumnUnit, type ColumnChoices } from './proposeColumns';
import {
  accumulateLegs,
  endsWithTotal,
  findNonRisingRow,
  listUsableDistancesM,
  measureFromFirstRow,
  needsRebasing,
  type RowValues,
} from './tableDistances';
import { createTableWaypoints, type TableWaypoints } from './tableWaypoints';
import { classifyTitle, isLegToNext } from './titles';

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

export interface TableInterpretation {
  /** Asked where a guess could give a wrong route. Only the last can be unanswered. */
  questions: TableQuestion[];
  /** Absent while a question is unanswered. */
  result?: TableWaypoints & { isRebased: boolean };
}

export interface TableContext {
  storedWaypoints: readonly Waypoint[];
  formatter: Formatter;
}

function createColumn(
  table: ParsedTable,
  index: number,
  unit: LengthUnit,
  maxM: number,
): NumberColumn {
  return {
    cells: table.rows.map(({ cells, fault }) =>
      fault === undefined ? parseNumberCell(cells[index] ?? '') : undefined,
    ),
    unit,
    namedUnit: findColumnUnit(table, index),
    maxM,
  };
}

function createGroupingQuestion(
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

function createLegQuestion(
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

function createStartQuestion(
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

/** Turns a table's rows into waypoints, as far as the columns and answers allow. */
export function interpretTable(
  table: ParsedTable,
  choices: ColumnChoices,
  answers: TableAnswers,
  { storedWaypoints, formatter }: TableContext,
): TableInterpretation {
  const { distanceColumn, heightColumn, nameColumn, distanceUnit, heightUnit } =
    choices;
  const { separators } = formatter;
  const questions: TableQuestion[] = [];
  /** Returns `fallback` if there is nothing to ask. */
  function ask(
    question: TableQuestion | undefined,
    fallback?: boolean,
  ): boolean | undefined {
    if (question === undefined) {
      return fallback;
    }
    questions.push(question);
    return answers[question.key];
  }
  if (heightColumn === null || heightColumn === distanceColumn) {
    return { questions };
  }

  const distances = createColumn(
    table,
    distanceColumn,
    distanceUnit,
    DISTANCE_RANGE_M.max,
  );
  const heights = createColumn(
    table,
    heightColumn,
    heightUnit,
    HEIGHT_RANGE_M.max,
  );
  const isDistanceGrouped =
    inferGrouping(distances, heights, separators) ??
    ask(createGroupingQuestion('isDistanceGrouped', distances, formatter));
  if (isDistanceGrouped === undefined) {
    return { questions };
  }
  const isHeightGrouped =
    inferGrouping(heights, distances, separators) ??
    ask(createGroupingQuestion('isHeightGrouped', heights, formatter));
  if (isHeightGrouped === undefined) {
    return { questions };
  }

  const distanceValues = convertColumn(distances, isDistanceGrouped);
  const heightValues = convertColumn(heights, isHeightGrouped);
  let rows: RowValues[] = table.rows.map((row, index) => ({
    row,
    name: nameColumn === null ? '' : (row.cells[nameColumn] ?? ''),
    distance: distanceValues[index],
    heightM: heightValues[index]?.metres,
  }));
  if (endsWithTotal(rows)) {
    const { row, name, heightM } = rows.pop()!;
    rows.push({
      row: {
        ...row,
        fault: heightM === undefined ? 'has no height' : 'is a total',
      },
      name,
    });
  }

  const title = table.titles[distanceColumn];
  const isFromPrevious = ask(
    createLegQuestion(rows, title),
    answers.isFromPrevious ?? false,
  );
  if (isFromPrevious === undefined) {
    return { questions };
  }
  if (isFromPrevious) {
    rows = accumulateLegs(
      rows,
      storedWaypoints.at(-1)?.distanceM ?? 0,
      isLegToNext(title),
      distanceUnit,
    );
  }

  const isRebased =
    (!isFromPrevious && needsRebasing(rows)) ||
    ask(
      storedWaypoints.length === 0
        ? createStartQuestion(rows, formatter)
        : undefined,
      false,
    );
  if (isRebased === undefined) {
    return { questions };
  }
  const measuredRows = isRebased
    ? measureFromFirstRow(rows, distanceUnit)
    : rows;
  return {
    questions,
    result: {
      ...createTableWaypoints(
        measuredRows,
        storedWaypoints,
        choices,
        separators,
      ),
      isRebased,
    },
  };
}
