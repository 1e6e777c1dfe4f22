import type { Waypoint, WaypointFields } from '../entities';
import { formatRange } from '../format/lengthInput';
import type { NumberSeparators } from '../format/numberFormat';
import { normalizeText, shortenInMiddle } from '../format/text';
import { METRE, type DisplayUnits } from '../format/units';
import {
  DISTANCE_RANGE_M,
  HEIGHT_RANGE_M,
  isInRange,
  MAX_WAYPOINTS_PER_ROUTE,
  WAYPOINT_LABEL_RULE,
} from '../limits';
import {
  areDuplicateDistances,
  hasDuplicateDistance,
} from '../routes/duplicateDistances';
import type { TableRow } from './cells';
import type { CellValue } from './columnValues';
import type { RowValues } from './tableDistances';

/** Something to tell the user about one line. */
export interface LineRemark {
  lineNumber: number;
  /** It completes "Line 3 …". */
  reason: string;
  text: string;
}

export interface TableWaypoints {
  /** In ascending order of distance. */
  waypoints: WaypointFields[];
  omittedLines: LineRemark[];
  shortenedNames: LineRemark[];
}

const MAX_QUOTED_LENGTH = 80;

export function createRemark(
  { lineNumber, cells }: TableRow,
  reason: string,
): LineRemark {
  return {
    lineNumber,
    reason,
    text: shortenInMiddle(
      cells
        .filter(Boolean)
        .join('  ')
        .slice(0, 10 * MAX_QUOTED_LENGTH),
      MAX_QUOTED_LENGTH,
    ),
  };
}

function findOmissionReason(
  { row, distance, heightM }: RowValues,
  { distanceUnit, heightUnit }: DisplayUnits,
  separators: NumberSeparators,
): string | undefined {
  if (row.fault !== undefined) {
    return row.fault;
  }
  if (distance === undefined) {
    return heightM === undefined
      ? 'has no distance or height'
      : 'has no distance';
  }
  if (heightM === undefined) {
    return 'has no height';
  }
  if (!isInRange(distance.metres, DISTANCE_RANGE_M)) {
    return `has a distance outside ${formatRange(DISTANCE_RANGE_M, distanceUnit, separators)}`;
  }
  return isInRange(heightM, HEIGHT_RANGE_M)
    ? undefined
    : `has a height outside ${formatRange(HEIGHT_RANGE_M, heightUnit, separators)}`;
}

/** Applies the editor's range and duplicate rules. Of two rows at one distance, the earlier is kept. */
export function createTableWaypoints(
  rows: readonly RowValues[],
  storedWaypoints: readonly Waypoint[],
  units: DisplayUnits,
  separators: NumberSeparators,
): TableWaypoints {
  const result: TableWaypoints = {
    waypoints: [],
    omittedLines: [],
    shortenedNames: [],
  };
  const validRows: RowValues[] = [];
  for (const values of rows) {
    const reason = findOmissionReason(values, units, separators);
    if (reason === undefined) {
      validRows.push(values);
    } else {
      result.omittedLines.push(createRemark(values.row, reason));
    }
  }

  let previous: { distance: CellValue; lineNumber: number } | undefined;
  for (const values of validRows.sort(
    (first, second) => first.distance!.metres - second.distance!.metres,
  )) {
    const { row } = values;
    const distance = values.distance!;
    const { metres, unit } = distance;
    if (
      previous &&
      areDuplicateDistances(
        previous.distance.metres,
        metres,
        previous.distance.unit === unit ? unit : METRE,
      )
    ) {
      result.omittedLines.push(
        createRemark(
          row,
          `repeats the distance of line ${previous.lineNumber}`,
        ),
      );
    } else if (hasDuplicateDistance(storedWaypoints, metres, unit)) {
      result.omittedLines.push(
        createRemark(row, 'is at a distance that already has a waypoint'),
      );
    } else if (
      storedWaypoints.length + result.waypoints.length >=
      MAX_WAYPOINTS_PER_ROUTE
    ) {
      result.omittedLines.push(
        createRemark(row, 'is more than the route has room for'),
      );
    } else {
      const name = normalizeText(values.name, WAYPOINT_LABEL_RULE);
      const label = shortenInMiddle(name, WAYPOINT_LABEL_RULE.maxLength);
      if (label !== name) {
        result.shortenedNames.push({
          lineNumber: row.lineNumber,
          reason: 'has its name shortened',
          text: label,
        });
      }
      result.waypoints.push({
        distanceM: metres,
        heightM: values.heightM!,
        label: label || null,
      });
      previous = { distance, lineNumber: row.lineNumber };
    }
  }
  result.omittedLines.sort(
    (first, second) => first.lineNumber - second.lineNumber,
  );
  return result;
}
