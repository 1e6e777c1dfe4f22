import type { ReactElement } from 'react';
import type { Waypoint } from '../../domain/entities';
import type { ProfileStats } from '../../domain/routes/profile';
import { summarizeWaypoint } from '../../domain/routes/waypointSummary';
import { useFormatter } from '../../hooks/useFormatter';
import type { WaypointActions } from '../../hooks/useWaypointActions';
import { getGroupPosition } from '../common/GroupedRow';
import { WaypointRowView } from './WaypointRowView';

interface WaypointRowProps {
  waypoints: readonly Waypoint[];
  index: number;
  /** These differ from `index` and the waypoint count in a filtered list. */
  rowIndex?: number;
  rowCount?: number;
  stats: ProfileStats;
  actions: WaypointActions;
}

/** Reduces the route to this row's own values, so that the view renders again only when they change. */
export function WaypointRow({
  waypoints,
  index,
  rowIndex = index,
  rowCount = waypoints.length,
  stats,
  actions,
}: WaypointRowProps): ReactElement {
  return (
    <WaypointRowView
      {...summarizeWaypoint(
        waypoints,
        index,
        useFormatter(),
        stats.hasProfile && index === stats.highIndex,
      )}
      waypoint={waypoints[index]}
      actions={actions}
      {...getGroupPosition(rowIndex, rowCount)}
    />
  );
}
