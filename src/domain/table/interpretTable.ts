import type { Waypoint } from '../entities';
import type { Formatter } from '../format/formatter';
import type { LengthUnit } from '../format/units';
import { DISTANCE_RANGE_M, HEIGHT_RANGE_M } from '../limits';
import { parseNumberCell } from './cells';
import {
  convertColumn,
  inferGrouping,
  type NumberColumn,
} from './columnValues';
import type { ParsedTable } from './parseTable';
import { findColumnUnit, type ColumnChoices } from './proposeColumns';
import {
  accumulateLegs,
  endsWithTotal,
  measureFromFirstRow,
  needsRebasing,
  type RowValues,
} from './tableDistances';
import {
  createGroupingQuestion,
  createLegQuestion,
  createStartQuestion,
  type TableAnswers,
  type TableQuestion,
} from './tableQuestions';
import { createTableWaypoints, type TableWaypoints } from './tableWaypoints';
import { isLegToNext } from './titles';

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
  function askQuestion(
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
    askQuestion(
      createGroupingQuestion('isDistanceGrouped', distances, formatter),
    );
  if (isDistanceGrouped === undefined) {
    return { questions };
  }
  const isHeightGrouped =
    inferGrouping(heights, distances, separators) ??
    askQuestion(createGroupingQuestion('isHeightGrouped', heights, formatter));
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
  const isFromPrevious = askQuestion(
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
    askQuestion(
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
