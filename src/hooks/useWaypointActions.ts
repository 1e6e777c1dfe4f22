import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import type { Waypoint } from '../domain/entities';
import { showWarning } from '../store/toastSlice';
import { removeWaypoint } from '../store/waypointThunks';
import { useAppDispatch } from './storeHooks';

export interface WaypointActions {
  onEdit(waypoint: Waypoint): void;
  /** Resolves with whether the waypoint was deleted. */
  onDelete(waypoint: Waypoint): Promise<boolean>;
  /** The waypoint was dropped at another index, which always conflicts with distance order. */
  onReorder(waypoint: Waypoint): void;
}

export function useWaypointActions(): WaypointActions {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  return useMemo(
    () => ({
      onEdit: ({ routeId, id }) =>
        navigation.navigate('WaypointEditor', { routeId, waypointId: id }),
      onDelete: waypoint => dispatch(removeWaypoint(waypoint)),
      onReorder: waypoint =>
        dispatch(
          showWarning(
            'Waypoints stay in distance order. Change its distance to move it.',
            {
              type: 'editDistance',
              routeId: waypoint.routeId,
              waypointId: waypoint.id,
            },
          ),
        ),
    }),
    [dispatch, navigation],
  );
}
