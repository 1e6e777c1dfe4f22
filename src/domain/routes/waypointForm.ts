import type { Waypoint, WaypointFields } from '../entities';
import { subtractMetres } from '../format/exactNumbers';
import {
  checkRange,
  formatLengthInput,
  parseLength,
} from '../format/lengthInput';
import type { NumberSeparators } from '../format/numberFormat';
import { parseOptionalText } from '../format/text';
import type { LengthUnit } from '../format/units';
import { HEIGHT_RANGE_M, WAYPOINT_LABEL_RULE } from '../limits';
import type { FieldErrors, Result } from '../Result';
import {
  findMoveError,
  findPositionError,
  parseDistance,
  type DistanceContext,
} from './distanceRules';
import { shiftPoints } from './legs';
import { findInsertionIndex } from './profile';

/** `null` marks a numeric field that the user has not typed in. */
export interface WaypointDraft {
  distance: string | null;
  height: string | null;
  label: string;
  /** The later waypoints follow a change of the distance. */
  movesLater: boolean;
}

export interface WaypointFormContext extends DistanceContext {
  heightUnit: LengthUnit;
  editedWaypoint?: Waypoint;
}

export interface LengthField {
  text: string;
  /** Whether `text` differs from the prefilled text. */
  isChanged: boolean;
  result: Result<number>;
}

/** An unchanged field keeps its stored value unvalidated, because its text is a rounded conversion. */
function resolveField(
  typedText: string | null,
  prefilledM: number | undefined,
  unit: LengthUnit,
  separators: NumberSeparators,
  parseText: (text: string) => Result<number>,
): LengthField {
  const prefilledText =
    prefilledM === undefined
      ? ''
      : formatLengthInput(prefilledM, unit, separators);
  const text = typedText ?? prefilledText;
  const isChanged = text !== prefilledText;
  const result =
    prefilledM === undefined || isChanged
      ? parseText(text)
      : { value: prefilledM };
  return { text, isChanged, result };
}

function parseHeight(
  text: string,
  { heightUnit, separators }: WaypointFormContext,
): Result<number> {
  const { value, error } = parseLength(
    text,
    heightUnit,
    separators,
    'Enter a height',
  );
  return error === undefined
    ? checkRange(value, HEIGHT_RANGE_M, heightUnit, separators)
    : { error };
}

export interface WaypointEdit {
  fields: WaypointFields;
  movesLater: boolean;
}

export interface WaypointForm {
  distance: LengthField;
  height: LengthField;
  isChanged: boolean;
  /** On offer while an edited distance differs, and there are later waypoints. */
  move?: { waypointCount: number; offsetM: number };
  /** As they would be after saving. */
  otherWaypoints: readonly Waypoint[];
  result: Result<WaypointEdit, FieldErrors<keyof WaypointDraft>>;
}

/** The distance field, with the move of later waypoints that it offers or makes. */
function evaluateDistance(
  draft: WaypointDraft,
  context: WaypointFormContext,
): Pick<WaypointForm, 'distance' | 'move' | 'otherWaypoints'> {
  const { editedWaypoint, otherWaypoints, distanceUnit, separators } = context;
  const prefilledM =
    editedWaypoint?.distanceM ?? (otherWaypoints.length === 0 ? 0 : undefined);
  const field = resolveField(
    draft.distance,
    prefilledM,
    distanceUnit,
    separators,
    text => parseDistance(text, context),
  );
  const distanceM = field.result.value;
  if (distanceM === undefined || distanceM === prefilledM) {
    return { distance: field, otherWaypoints };
  }

  const fromM = editedWaypoint?.distanceM ?? Infinity;
  const laterIndex = findInsertionIndex(otherWaypoints, fromM);
  const waypointCount = otherWaypoints.length - laterIndex;
  const move =
    waypointCount > 0
      ? { waypointCount, offsetM: subtractMetres(distanceM, fromM) }
      : undefined;
  const isMoving = move !== undefined && draft.movesLater;
  const error = isMoving
    ? findMoveError(fromM, distanceM, context)
    : findPositionError(distanceM, context);
  if (error !== undefined) {
    return { distance: { ...field, result: { error } }, move, otherWaypoints };
  }
  return {
    distance: field,
    move,
    otherWaypoints: isMoving
      ? [
          ...otherWaypoints.slice(0, laterIndex),
          ...shiftPoints(otherWaypoints.slice(laterIndex), move.offsetM),
        ]
      : otherWaypoints,
  };
}

export function evaluateWaypointDraft(
  draft: WaypointDraft,
  context: WaypointFormContext,
): WaypointForm {
  const { editedWaypoint, heightUnit, separators } = context;
  const { distance, move, otherWaypoints } = evaluateDistance(draft, context);
  const height = resolveField(
    draft.height,
    editedWaypoint?.heightM,
    heightUnit,
    separators,
    text => parseHeight(text, context),
  );
  const label = parseOptionalText(draft.label, WAYPOINT_LABEL_RULE);
  const distanceM = distance.result.value;
  const heightM = height.result.value;

  return {
    distance,
    height,
    move,
    otherWaypoints,
    isChanged:
      distance.isChanged ||
      height.isChanged ||
      draft.label !== (editedWaypoint?.label ?? ''),
    result:
      distanceM !== undefined &&
      heightM !== undefined &&
      label.error === undefined
        ? {
            value: {
              fields: { distanceM, heightM, label: label.value },
              movesLater: move !== undefined && draft.movesLater,
            },
          }
        : {
            error: {
              distance: distance.result.error,
              height: height.result.error,
              label: label.error,
            },
          },
  };
}
