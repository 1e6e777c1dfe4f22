import type { LocalDate, Route, Walk } from '../entities';
import { formatDate } from '../format/dates';
import { createFigure, type Figure, type Formatter } from '../format/formatter';
import type { RouteRecord } from '../routeRecord';
import { computeProfileStats } from '../routes/profile';
import {
  describeSnapshotChanges,
  type ValueChange,
} from '../walks/snapshotChanges';
import { takeSnapshot } from '../walks/snapshots';
import { WEATHER_LABELS } from '../walks/weather';
import { isSameWaypoint, type RestoreItem } from './restorePlan';

export interface RestoreItemText {
  title: string;
  subtitle: string;
  /** From the phone's values to the file's. */
  changes: ValueChange[];
}

export interface RestoreTextContext {
  formatter: Formatter;
  today: LocalDate;
  /** Of the routes on the phone and in the file. */
  routesById: ReadonlyMap<string, Route>;
}

/** Returns a function that describes one value of `before` and `after`, if it differs. */
function createComparer<Row>(
  before: Row,
  after: Row,
): (
  label: string,
  describe: (row: Row) => Figure | string | null,
) => ValueChange[] {
  return (label, describe) => {
    const [first, second] = [describe(before), describe(after)].map(value =>
      value === null || typeof value === 'string'
        ? createFigure(value ?? 'None')
        : value,
    );
    return first.text === second.text
      ? []
      : [{ label, before: first, after: second }];
  };
}

function describeRouteChanges(
  stored: RouteRecord,
  file: RouteRecord,
  formatter: Formatter,
): ValueChange[] {
  const { formatCount, formatLength, formatHeight } = formatter;
  const compareValue = createComparer(stored, file);
  const differingIndex = stored.waypoints.findIndex(
    (waypoint, index) => !isSameWaypoint(waypoint, file.waypoints[index]),
  );
  const describeDifferingWaypoint = ({ waypoints }: RouteRecord): string => {
    const { distanceM, heightM, label } = waypoints[differingIndex];
    return [label, formatLength(distanceM).text, formatHeight(heightM).text]
      .filter(Boolean)
      .join(' · ');
  };
  const [storedSnapshot, fileSnapshot] = [stored, file].map(({ waypoints }) =>
    takeSnapshot(computeProfileStats(waypoints)),
  );

  return [
    ...compareValue('Name', ({ route }) => route.name),
    ...compareValue('Notes', ({ route }) => route.notes),
    ...(stored.waypoints.length === file.waypoints.length && differingIndex >= 0
      ? compareValue(
          `Waypoint ${differingIndex + 1}`,
          describeDifferingWaypoint,
        )
      : compareValue('Profile', ({ waypoints }) =>
          formatCount(waypoints.length, 'waypoint'),
        )),
    ...describeSnapshotChanges(storedSnapshot, fileSnapshot, formatter),
  ];
}

function describeWalkChanges(
  stored: Walk,
  file: Walk,
  { formatter, today, routesById }: RestoreTextContext,
): ValueChange[] {
  const compareValue = createComparer(stored, file);
  return [
    ...compareValue('Route', walk => routesById.get(walk.routeId)!.name),
    ...compareValue('Date', walk => formatDate(walk.date, today)),
    ...compareValue('Time', walk => formatter.formatWalkTime(walk.durationS)),
    ...compareValue('Weather', walk => WEATHER_LABELS[walk.weather]),
    ...compareValue('Weather note', walk => walk.weatherNote),
    ...compareValue('Note', walk => walk.note),
    ...describeSnapshotChanges(stored, file, formatter),
  ];
}

export function describeRestoreItem(
  item: RestoreItem,
  context: RestoreTextContext,
): RestoreItemText {
  const { formatter, today } = context;
  const { formatCount, formatExactTime } = formatter;
  switch (item.type) {
    case 'addRoute': {
      const { route, waypoints, walks } = item.fileRecord;
      const counts = `${formatCount(waypoints.length, 'waypoint')} and ${walks.length === 0 ? 'no walks' : formatCount(walks.length, 'walk')}`;
      return { title: route.name, subtitle: `Add with ${counts}`, changes: [] };
    }
    case 'replaceRoute':
      return {
        title: item.storedRecord.route.name,
        subtitle: "Use the file's route, and keep your walks",
        changes: describeRouteChanges(
          item.storedRecord,
          item.fileRecord,
          formatter,
        ),
      };
    case 'addWalk':
      return {
        title: formatDate(item.fileWalk.date, today),
        subtitle: `Add this walk of ${formatExactTime(item.fileWalk.durationS).text}`,
        changes: [],
      };
    case 'replaceWalk':
      return {
        title: formatDate(item.storedWalk.date, today),
        subtitle: "Use the file's walk",
        changes: describeWalkChanges(item.storedWalk, item.fileWalk, context),
      };
  }
}
