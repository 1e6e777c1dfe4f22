import type { ReactElement } from 'react';
import type { Waypoint } from '../../domain/entities';
import { subtractMetres } from '../../domain/format/exactNumbers';
import type { ProfileStats } from '../../domain/routes/profile';
import { formatPointDistance } from '../../domain/routes/profileText';
import { useFormatter } from '../../hooks/useFormatter';
import type { WaypointActions } from '../../hooks/useWaypointActions';
import { getGroupPosition } from '../common/GroupedRow';
import { WaypointRowView } from './WaypointRowView';

interface WaypointRowProps {
  waypoints: readonly Waypoint[];
  index: number;
  stats: ProfileStats;
  actions: WaypointActions;
}

/** Reduces the route to this row's own values, so that the view renders again only when they change. */
export function WaypointRow({
  waypoints,
  index,
  stats,
  actions,
}: WaypointRowProps): ReactElement {
  const distance = formatPointDistance(waypoints, index, useFormatter());
  const waypoint = waypoints[index];
  return (
    <WaypointRowView
      waypoint={waypoint}
      index={index}
      distanceText={distance.text}
      spokenDistance={distance.spoken}
      riseM={
        index === 0
          ? 0
          : subtractMetres(waypoint.heightM, waypoints[index - 1].heightM)
      }
      isHighPoint={stats.hasProfile && index === stats.highIndex}
      actions={actions}
      {...getGroupPosition(index, waypoints.length)}
    />
  );
}
