import { useMemo } from 'react';
import type { Waypoint, WaypointFields } from '../../domain/entities';
import { KILOMETRE, METRE, type LengthUnit } from '../../domain/format/units';
import {
  evaluateWaypointDraft,
  type WaypointDraft,
  type WaypointForm,
} from '../../domain/routes/waypointForm';
import { distanceInputUnitChanged } from '../../store/sessionSlice';
import { useAppDispatch, useAppSelector } from '../storeHooks';
import { useFormatter } from '../useFormatter';
import { useDraftQueue } from './useDraftQueue';
import type { RepeatableForm } from './useRepeatedSave';

export interface WaypointFormState
  extends WaypointForm, RepeatableForm<WaypointFields> {
  label: string;

  distanceUnit: LengthUnit;
  heightUnit: LengthUnit;
  otherWaypoints: readonly Waypoint[];
  /** `undefined` in imperial, which has one distance unit. */
  toggleDistanceUnit?: () => void;
  changeDraft(changes: Partial<WaypointDraft>): void;
}

export function useWaypointForm(
  waypoints: readonly Waypoint[],
  editedWaypoint?: Waypoint,
): WaypointFormState {
  const dispatch = useAppDispatch();
  const { distanceUnit: displayUnit, heightUnit, separators } = useFormatter();
  const isInMetres = useAppSelector(
    state => state.session.isDistanceTypedInMetres,
  );
  const { draft, hasQueuedDraft, changeDraft, advanceDraft } =
    useDraftQueue<WaypointDraft>({
      distance: null,
      height: null,
      label: editedWaypoint?.label ?? '',
    });

  const isMetric = displayUnit === KILOMETRE;
  const distanceUnit = isMetric && isInMetres ? METRE : displayUnit;
  const otherWaypoints = useMemo(
    () => waypoints.filter(({ id }) => id !== editedWaypoint?.id),
    [waypoints, editedWaypoint],
  );
  const form = evaluateWaypointDraft(draft, {
    distanceUnit,
    heightUnit,
    separators,
    otherWaypoints,
    editedWaypoint,
  });

  function toggleDistanceUnit(): void {
    // Text that equals the prefilled text is converted, even if it was typed.
    if (!form.distance.isChanged) {
      changeDraft({ distance: null });
    }
    dispatch(distanceInputUnitChanged(!isInMetres));
  }

  return {
    ...form,
    label: draft.label,
    hasQueuedDraft,
    distanceUnit,
    heightUnit,
    otherWaypoints,
    toggleDistanceUnit: isMetric ? toggleDistanceUnit : undefined,
    changeDraft,
    validateForm: () => form.result,
    advanceForm: () => advanceDraft({ distance: '', height: null, label: '' }),
  };
}
