/** The data model's inclusive limits. The forms and the restore both read them from here. */

export interface Range {
  min: number;
  max: number;
}

export const DISTANCE_RANGE_M: Range = { min: 0, max: 500_000 };
export const HEIGHT_RANGE_M: Range = { min: -500, max: 9_000 };
export const DURATION_RANGE_S: Range = { min: 60, max: 259_200 };

export const MAX_WAYPOINTS_PER_ROUTE = 10_000;
export const MAX_EXPORT_MEGABYTES = 64;

/** Bounds a route's ascent or descent: every leg spans the whole height range. */
export const HEIGHT_CHANGE_RANGE_M: Range = {
  min: 0,
  max: (HEIGHT_RANGE_M.max - HEIGHT_RANGE_M.min) * MAX_WAYPOINTS_PER_ROUTE,
};

export interface TextRule {
  /** In code points. */
  maxLength: number;
  isMultiline: boolean;
}

export const ROUTE_NAME_RULE: TextRule = { maxLength: 60, isMultiline: false };
export const WAYPOINT_LABEL_RULE: TextRule = {
  maxLength: 40,
  isMultiline: false,
};
export const WEATHER_NOTE_RULE: TextRule = {
  maxLength: 80,
  isMultiline: false,
};
export const NOTE_RULE: TextRule = { maxLength: 500, isMultiline: true };

export function isInRange(value: number, { min, max }: Range): boolean {
  return value >= min && value <= max;
}
