import type { DataSet, LocalDate } from '../entities';
import { formatDate } from '../format/dates';
import type { Formatter } from '../format/formatter';
import { formatList } from '../format/text';

/** "Walk on 21 Mar deleted", or "1 route and 2 walks deleted". A deleted route stands for its own rows. */
export function describeRemoval(
  removed: DataSet,
  { formatCount, formatLength }: Formatter,
  today: LocalDate,
): string {
  const { routes } = removed;
  const routeIds = new Set(routes.map(route => route.id));
  const waypoints = removed.waypoints.filter(row => !routeIds.has(row.routeId));
  const walks = removed.walks.filter(row => !routeIds.has(row.routeId));

  const names = [
    ...routes.map(({ name }) => `“${name}”`),
    ...waypoints.map(({ label, distanceM }) =>
      label === null
        ? `Waypoint at ${formatLength(distanceM).text}`
        : `“${label}”`,
    ),
    ...walks.map(({ date }) => `Walk on ${formatDate(date, today)}`),
  ];
  const counts = Object.entries({
    route: routes,
    waypoint: waypoints,
    walk: walks,
  })
    .filter(([, rows]) => rows.length > 0)
    .map(([noun, rows]) => formatCount(rows.length, noun));
  return `${names.length === 1 ? names[0] : formatList(counts)} deleted`;
}
