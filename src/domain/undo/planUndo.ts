import {
  applyChange,
  concatRows,
  countRows,
  indexById,
  type DataChange,
} from '../dataChange';
import type { Waypoint } from '../entities';
import type { LengthUnit } from '../format/units';
import { MAX_WAYPOINTS_PER_ROUTE } from '../limits';
import type { Result } from '../Result';
import { findRecord, toDataSet, type RouteRecord } from '../routeRecord';
import {
  DUPLICATE_DISTANCE_MESSAGE,
  findNewDuplicates,
} from '../routes/duplicateDistances';

export interface UndoableChange extends DataChange {
  /** The records before the change. */
  previousRecords: readonly RouteRecord[];
}

export interface UndoPlan extends DataChange {
  /** The deleted waypoints that are not reinserted, because another has taken their distance. */
  omittedCount: number;
}

export const DUPLICATE_REASON = DUPLICATE_DISTANCE_MESSAGE.toLowerCase();

interface TableReversal<Row> {
  removed: Row[];
  added: Row[];
}

/** `current`, with the values of `before` in the fields that the edit to `after` changed. */
function revertFields<Row extends object>(
  current: Row,
  before: Row,
  after: Row,
): Row {
  const row = { ...current };
  for (const field of Object.keys(before) as (keyof Row)[]) {
    if (before[field] !== after[field]) {
      row[field] = before[field];
    }
  }
  return row;
}

/** Keeps what later writes did: another field's edit stays, and so does the deletion of an edited row. */
function reverseTable<Row extends { id: string }>(
  currentRows: readonly Row[],
  removedRows: readonly Row[] = [],
  addedRows: readonly Row[] = [],
): TableReversal<Row> {
  const currentById = indexById(currentRows);
  const addedById = indexById(addedRows);
  return {
    removed: addedRows.flatMap(({ id }) => currentById.get(id) ?? []),
    added: removedRows.flatMap(before => {
      const current = currentById.get(before.id);
      const after = addedById.get(before.id);
      if (after === undefined) {
        return current === undefined ? before : [];
      }
      return current === undefined ? [] : revertFields(current, before, after);
    }),
  };
}

/** The reinserted waypoints of `reversal` that would duplicate a distance, or the reason why it cannot apply at all. */
function findConflicts(
  reversal: DataChange,
  records: readonly RouteRecord[],
  previousRecords: readonly RouteRecord[],
  unit: LengthUnit,
): Result<Set<Waypoint>> {
  const { waypoints: addedWaypoints, walks: addedWalks } = concatRows([
    reversal.added,
  ]);
  const editedWaypoints = indexById(reversal.removed?.waypoints);
  const reinserted = new Set(
    addedWaypoints.filter(({ id }) => !editedWaypoints.has(id)),
  );
  const nextRecords = applyChange(records, reversal);
  const conflicts = new Set<Waypoint>();

  for (const routeId of new Set(
    [...addedWaypoints, ...addedWalks].map(row => row.routeId),
  )) {
    const waypoints = findRecord(nextRecords, routeId)?.waypoints;
    if (waypoints === undefined) {
      return { error: 'the route has been deleted' };
    }
    if (waypoints.length > MAX_WAYPOINTS_PER_ROUTE) {
      return { error: 'the route has no room for another waypoint' };
    }
    const previousWaypoints =
      findRecord(previousRecords, routeId)?.waypoints ?? [];
    for (const [first, second] of findNewDuplicates(
      waypoints,
      previousWaypoints,
      unit,
    )) {
      const conflict = [second, first].find(waypoint =>
        reinserted.has(waypoint),
      );
      if (conflict === undefined) {
        return { error: DUPLICATE_REASON };
      }
      conflicts.add(conflict);
    }
  }
  return { value: conflicts };
}

/** The change that reverses `change` on `records` as they are now. An error completes "Can't undo: …". */
export function planUndo(
  { removed = {}, added = {}, previousRecords }: UndoableChange,
  records: readonly RouteRecord[],
  unit: LengthUnit,
): Result<UndoPlan> {
  const current = toDataSet(records);
  const routes = reverseTable(current.routes, removed.routes, added.routes);
  const waypoints = reverseTable(
    current.waypoints,
    removed.waypoints,
    added.waypoints,
  );
  const walks = reverseTable(current.walks, removed.walks, added.walks);
  const reversal = {
    removed: {
      routes: routes.removed,
      waypoints: waypoints.removed,
      walks: walks.removed,
    },
    added: {
      routes: routes.added,
      waypoints: waypoints.added,
      walks: walks.added,
    },
  };

  const { value: conflicts, error } = findConflicts(
    reversal,
    records,
    previousRecords,
    unit,
  );
  if (error !== undefined) {
    return { error };
  }
  if (conflicts.size > 0 && conflicts.size === countRows(reversal.added)) {
    return { error: DUPLICATE_REASON };
  }
  return {
    value: {
      removed: reversal.removed,
      added: {
        ...reversal.added,
        waypoints: waypoints.added.filter(row => !conflicts.has(row)),
      },
      omittedCount: conflicts.size,
    },
  };
}
