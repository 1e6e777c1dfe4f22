import type { Waypoint, WaypointFields } from '../entities';
import {
  checkRange,
  formatLengthInput,
  parseLength,
} from '../format/lengthInput';
import {
  formatCount,
  formatShortestDecimal,
  type NumberSeparators,
} from '../format/numberFormat';
import { parseOptionalText } from '../format/text';
import { KILOMETRE, type DisplayUnits, type LengthUnit } from '../format/units';
import {
  DISTANCE_RANGE_M,
  HEIGHT_RANGE_M,
  isInRange,
  MAX_WAYPOINTS_PER_ROUTE,
  WAYPOINT_LABEL_RULE,
} from '../limits';
import type { FieldErrors, Result } from '../Result';
import {
  DUPLICATE_DISTANCE_MESSAGE,
  hasDuplicateDistance,
} from './duplicateDistances';

/** `null` marks a numeric field that the user has not typed in. */
export interface WaypointDraft {
  distance: string | null;
  height: string | null;
  label: string;
}

export interface WaypointFormContext extends DisplayUnits {
  separators: NumberSeparators;
  /** The route's waypoints in distance order, without the one being edited. */
  otherWaypoints: readonly Waypoint[];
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

/** Detects metres typed into a kilometre field. The unit is suggested, never assumed. */
function findUnitHint(
  distanceM: number,
  { distanceUnit, separators }: WaypointFormContext,
): string | undefined {
  const typedNumber = distanceM / 1000;
  if (
    distanceUnit !== KILOMETRE ||
    distanceM <= DISTANCE_RANGE_M.max ||
    !isInRange(typedNumber, DISTANCE_RANGE_M)
  ) {
    return undefined;
  }
  const limit = formatLengthInput(DISTANCE_RANGE_M.max, KILOMETRE, separators);
  const suggestion = formatShortestDecimal(distanceM, 3, separators);
  return `Up to ${limit}\u00a0km. For ${suggestion}\u00a0m, switch to m`;
}

function parseDistance(
  text: string,
  context: WaypointFormContext,
): Result<number> {
  const { distanceUnit, separators, otherWaypoints } = context;
  const { value: distanceM, error } = parseLength(
    text,
    distanceUnit,
    separators,
    'Enter a distance',
  );
  if (error !== undefined) {
    return { error };
  }
  const unitHint = findUnitHint(distanceM, context);
  if (unitHint !== undefined) {
    return { error: unitHint };
  }
  if (otherWaypoints.length >= MAX_WAYPOINTS_PER_ROUTE) {
    return {
      error: `A route can have up to ${formatCount(MAX_WAYPOINTS_PER_ROUTE, 'waypoint', separators)}`,
    };
  }
  const result = checkRange(
    distanceM,
    DISTANCE_RANGE_M,
    distanceUnit,
    separators,
  );
  return result.error === undefined &&
    hasDuplicateDistance(otherWaypoints, distanceM, distanceUnit)
    ? { error: DUPLICATE_DISTANCE_MESSAGE }
    : result;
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

export interface WaypointForm {
  distance: LengthField;
  height: LengthField;
  isChanged: boolean;
  result: Result<WaypointFields, FieldErrors<keyof WaypointDraft>>;
}

export function evaluateWaypointDraft(
  draft: WaypointDraft,
  context: WaypointFormContext,
): WaypointForm {
  const {
    editedWaypoint,
    otherWaypoints,
    distanceUnit,
    heightUnit,
    separators,
  } = context;
  const prefilledDistanceM =
    editedWaypoint?.distanceM ?? (otherWaypoints.length === 0 ? 0 : undefined);
  const distance = resolveField(
    draft.distance,
    prefilledDistanceM,
    distanceUnit,
    separators,
    text => parseDistance(text, context),
  );
  const height = resolveField(
    draft.height,
    editedWaypoint?.heightM,
    heightUnit,
    separators,
    text => parseHeight(text, context),
  );
  const label = parseOptionalText(draft.label, WAYPOINT_LABEL_RULE);
  const isValid =
    distance.result.error === undefined &&
    height.result.error === undefined &&
    label.error === undefined;

  return {
    distance,
    height,
    isChanged:
      distance.isChanged ||
      height.isChanged ||
      draft.label !== (editedWaypoint?.label ?? ''),
    result: isValid
      ? {
          value: {
            distanceM: distance.result.value!,
            heightM: height.result.value!,
            label: label.value,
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
