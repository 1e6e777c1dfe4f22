import { useMemo, useState } from 'react';
import type { Waypoint, WaypointFields } from '../../domain/entities';
import type { FieldErrors } from '../../domain/Result';
import { KILOMETRE, METRE, type LengthUnit } from '../../domain/format/units';
import {
  evaluateWaypointDraft,
  type WaypointDraft,
  type WaypointForm,
} from '../../domain/routes/waypointForm';
import { distanceInputUnitChanged } from '../../store/sessionSlice';
import { useAppDispatch, useAppSelector } from '../storeHooks';
import { useErrorVisibility } from './useErrorVisibility';
import { useFormatter } from '../useFormatter';
import type { RepeatableForm } from './useFormSheet';

export interface WaypointFormState
  extends WaypointForm, RepeatableForm<WaypointFields> {
  label: string;

  distanceUnit: LengthUnit;
  heightUnit: LengthUnit;
  otherWaypoints: readonly Waypoint[];
  /** The errors that the user should see now. */
  visibleErrors: FieldErrors<keyof WaypointDraft>;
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
  const initialDraft: WaypointDraft = {
    distance: null,
    height: null,
    label: editedWaypoint?.label ?? '',
  };
  const [draft, setDraft] = useState(initialDraft);
  const { areErrorsVisible, acceptResult } = useErrorVisibility();

  const [hasSaved, setHasSaved] = useState(false);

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

  return {
    ...form,
    label: draft.label,
    isAwaitingNext: hasSaved && !form.isChanged,
    distanceUnit,
    heightUnit,
    otherWaypoints,
    visibleErrors: (areErrorsVisible && form.result.error) || {},
    toggleDistanceUnit: isMetric
      ? () => dispatch(distanceInputUnitChanged(!isInMetres))
      : undefined,
    changeDraft: changes => setDraft(current => ({ ...current, ...changes })),
    validateForm: () => acceptResult(form.result),
    resetForm: () => {
      setDraft(initialDraft);
      setHasSaved(true);
    },
  };
}
