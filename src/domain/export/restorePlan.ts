import { concatRows, indexById, type DataChange } from '../dataChange';
import type { DataSet, Route, Walk, WaypointFields } from '../entities';
import { groupByRoute, toDataSet, type RouteRecord } from '../routeRecord';

/** One thing that a restore can do. `key` is unique, and includes the type. */
export type RestoreItem = { key: string } & (
  | { type: 'addRoute'; fileRecord: RouteRecord }
  | { type: 'replaceRoute'; fileRecord: RouteRecord; storedRecord: RouteRecord }
  | { type: 'addWalk'; fileWalk: Walk }
  | {
      type: 'replaceWalk';
      fileWalk: Walk;
      storedWalk: Walk;
      /** The `addRoute` item without which the file's walk would have no route. */
      requiredKey?: string;
    }
);

export interface RestoreGroup {
  /** The phone's route, or `undefined` for the group of routes that it lacks. */
  storedRoute?: Route;
  items: RestoreItem[];
}

export function isSameWaypoint(
  first: WaypointFields,
  second?: WaypointFields,
): boolean {
  return (
    first.distanceM === second?.distanceM &&
    first.heightM === second.heightM &&
    first.label === second.label
  );
}

function isSameRoute(first: RouteRecord, second: RouteRecord): boolean {
  return (
    first.route.name === second.route.name &&
    first.route.notes === second.route.notes &&
    first.waypoints.length === second.waypoints.length &&
    first.waypoints.every((waypoint, index) =>
      isSameWaypoint(waypoint, second.waypoints[index]),
    )
  );
}

function isSameWalk(first: Walk, second: Walk): boolean {
  return (Object.keys(first) as (keyof Walk)[]).every(
    field => field === 'createdAt' || first[field] === second[field],
  );
}

/** What `file` has that the phone lacks or holds differently. The phone's routes come first, then the new ones. */
export function listRestoreItems(
  file: DataSet,
  storedRecords: readonly RouteRecord[],
): RestoreGroup[] {
  const recordsById = new Map(
    storedRecords.map(record => [record.route.id, record]),
  );
  const storedWalks = indexById(storedRecords.flatMap(record => record.walks));
  const groups: RestoreGroup[] = [];
  const newRouteItems: RestoreItem[] = [];

  function listDifferingWalks(
    { walks }: RouteRecord,
    requiredKey?: string,
  ): RestoreItem[] {
    return walks.flatMap(fileWalk => {
      const storedWalk = storedWalks.get(fileWalk.id);
      return storedWalk === undefined || isSameWalk(storedWalk, fileWalk)
        ? []
        : {
            type: 'replaceWalk',
            key: `replaceWalk:${fileWalk.id}`,
            fileWalk,
            storedWalk,
            requiredKey,
          };
    });
  }

  for (const fileRecord of groupByRoute(file)) {
    const { id } = fileRecord.route;
    const storedRecord = recordsById.get(id);
    const newWalks = fileRecord.walks.filter(walk => !storedWalks.has(walk.id));
    if (storedRecord === undefined) {
      const key = `addRoute:${id}`;
      newRouteItems.push(
        {
          type: 'addRoute',
          key,
          fileRecord: { ...fileRecord, walks: newWalks },
        },
        ...listDifferingWalks(fileRecord, key),
      );
      continue;
    }
    const routeItems: RestoreItem[] = isSameRoute(storedRecord, fileRecord)
      ? []
      : [
          {
            type: 'replaceRoute',
            key: `replaceRoute:${id}`,
            fileRecord,
            storedRecord,
          },
        ];
    groups.push({
      storedRoute: storedRecord.route,
      items: [
        ...routeItems,
        ...newWalks.map((fileWalk): RestoreItem => ({
          type: 'addWalk',
          key: `addWalk:${fileWalk.id}`,
          fileWalk,
        })),
        ...listDifferingWalks(fileRecord),
      ],
    });
  }
  return [...groups, { items: newRouteItems }].filter(
    ({ items }) => items.length > 0,
  );
}

export function isAddition({ type }: RestoreItem): boolean {
  return type === 'addRoute' || type === 'addWalk';
}

export function isAvailable(
  item: RestoreItem,
  selectedKeys: ReadonlySet<string>,
): boolean {
  return (
    item.type !== 'replaceWalk' ||
    item.requiredKey === undefined ||
    selectedKeys.has(item.requiredKey)
  );
}

function toChange(item: RestoreItem): DataChange {
  switch (item.type) {
    case 'addRoute':
      return { added: toDataSet([item.fileRecord]) };
    case 'replaceRoute':
      return {
        removed: toDataSet([{ ...item.storedRecord, walks: [] }]),
        added: toDataSet([{ ...item.fileRecord, walks: [] }]),
      };
    case 'addWalk':
      return { added: { walks: [item.fileWalk] } };
    case 'replaceWalk':
      return {
        removed: { walks: [item.storedWalk] },
        added: { walks: [item.fileWalk] },
      };
  }
}

/** Applies the items with `selectedKeys`. It deletes nothing but the waypoints of a replaced route. */
export function planRestore(
  file: DataSet,
  storedRecords: readonly RouteRecord[],
  selectedKeys: ReadonlySet<string>,
  createId: () => string,
): DataChange {
  const changes = listRestoreItems(file, storedRecords)
    .flatMap(({ items }) => items)
    .filter(
      item => selectedKeys.has(item.key) && isAvailable(item, selectedKeys),
    )
    .map(toChange);
  const removed = concatRows(changes.map(change => change.removed));
  const added = concatRows(changes.map(change => change.added));

  // In an edited file, a route can reuse the waypoint ids of another route on the phone.
  const takenIds = indexById(storedRecords.flatMap(record => record.waypoints));
  removed.waypoints.forEach(({ id }) => takenIds.delete(id));
  const waypoints = added.waypoints.map(waypoint =>
    takenIds.has(waypoint.id) ? { ...waypoint, id: createId() } : waypoint,
  );
  return { removed, added: { ...added, waypoints } };
}
