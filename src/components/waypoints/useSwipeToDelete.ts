import { useLayoutEffect, useMemo } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  useSharedValue,
  withSpring,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Waypoint } from '../../domain/entities';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import type { WaypointActions } from '../../hooks/useWaypointActions';
import { SLIDE_TIMING, SPRING } from '../../styles/motion';

/** How far a swipe must travel to delete. */
const DELETE_DISTANCE = 96;

interface SwipeToDelete {
  gesture: PanGesture;
  offsetX: SharedValue<number>;
}

/** A leftward swipe slides the row out and deletes it. The row returns if the delete fails. */
export function useSwipeToDelete(
  waypoint: Waypoint,
  onDelete: WaypointActions['onDelete'],
): SwipeToDelete {
  const { contentWidth } = useScreenLayout();
  const offsetX = useSharedValue(0);

  // A virtualised list reuses the row for another waypoint.
  useLayoutEffect(() => {
    offsetX.set(0);
  }, [offsetX, waypoint.id]);

  const gesture = useMemo(() => {
    async function deleteRow(): Promise<void> {
      if (!(await onDelete(waypoint))) {
        offsetX.set(withSpring(0, SPRING));
      }
    }

    return Gesture.Pan()
      .withTestId(`swipe-${waypoint.id}`)
      .activeOffsetX(-12)
      .failOffsetY([-10, 10])
      .onUpdate(({ translationX }) => {
        offsetX.set(Math.min(0, translationX));
      })
      .onEnd(({ translationX }, isCompleted) => {
        if (!isCompleted || translationX > -DELETE_DISTANCE) {
          offsetX.set(withSpring(0, SPRING));
          return;
        }
        offsetX.set(
          withTiming(-contentWidth, SLIDE_TIMING, isFinished => {
            if (isFinished) {
              scheduleOnRN(deleteRow);
            }
          }),
        );
      });
  }, [contentWidth, offsetX, onDelete, waypoint]);

  return { gesture, offsetX };
}
