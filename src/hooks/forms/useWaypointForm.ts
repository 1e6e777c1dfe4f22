import { useMemo } from 'react';
import type { Waypoint } from '../../domain/entities';
import { KILOMETRE, METRE, type LengthUnit } from '../../domain/format/units';
import {
  evaluateWaypointDraft,
  type WaypointDraft,
  type WaypointEdit,
  type WaypointForm,
} from '../../domain/routes/waypointForm';
import { distanceInputChanged } from '../../store/sessionSlice';
import { useAppDispatch, useAppSelector } from '../storeHooks';
import { useFormatter } from '../useFormatter';
import { useDraftQueue } from './useDraftQueue';
import type { RepeatableForm } from './useRepeatedSave';

export interface WaypointFormState
  extends WaypointForm, RepeatableForm<WaypointEdit> {
  draft: WaypointDraft;
  distanceUnit: LengthUnit;
  heightUnit: LengthUnit;
  isFromPrevious: boolean;
  /** `undefined` where the distance can only be from the start. */
  setIsFromPrevious?: (isFromPrevious: boolean) => void;
  /** `undefined` in miles, which have no smaller unit here. */
  toggleDistanceUnit?: () => void;
  changeDraft(changes: Partial<WaypointDraft>): void;
}

export function useWaypointForm(
  waypoints: readonly Waypoint[],
  editedWaypoint?: Waypoint,
): WaypointFormState {
  const dispatch = useAppDispatch();
  const { distanceUnit: displayUnit, heightUnit, separators } = useFormatter();
  const distanceInput = useAppSelector(state => state.session.distanceInput);
  const { draft, hasQueuedDraft, changeDraft, advanceDraft } =
    useDraftQueue<WaypointDraft>({
      distance: null,
      height: null,
      label: editedWaypoint?.label ?? '',
      movesLater: false,
    });

  const isMetric = displayUnit === KILOMETRE;
  const distanceUnit =
    isMetric && distanceInput.isInMetres ? METRE : displayUnit;
  const canAddLeg = editedWaypoint === undefined && waypoints.length > 0;
  const isFromPrevious = canAddLeg && distanceInput.isFromPrevious;
  const otherWaypoints = useMemo(
    () =>
      editedWaypoint
        ? waypoints.filter(({ id }) => id !== editedWaypoint.id)
        : waypoints,
    [waypoints, editedWaypoint],
  );
  const form = evaluateWaypointDraft(draft, {
    distanceUnit,
    heightUnit,
    separators,
    otherWaypoints,
    editedWaypoint,
    isFromPrevious,
  });

  function toggleDistanceUnit(): void {
    // Text that equals the prefilled text is converted, even if it was typed.
    if (!form.distance.isChanged) {
      changeDraft({ distance: null });
    }
    dispatch(distanceInputChanged({ isInMetres: !distanceInput.isInMetres }));
  }

  return {
    ...form,
    draft,
    hasQueuedDraft,
    distanceUnit,
    heightUnit,
    isFromPrevious,
    setIsFromPrevious: canAddLeg
      ? value => dispatch(distanceInputChanged({ isFromPrevious: value }))
      : undefined,
    toggleDistanceUnit: isMetric ? toggleDistanceUnit : undefined,
    changeDraft,
    validateForm: () => form.result,
    advanceForm: () =>
      advanceDraft({
        distance: '',
        height: null,
        label: '',
        movesLater: false,
      }),
  };
}
