import * as v from 'valibot';

const unitSystemSchema = v.picklist(['metric', 'milesAndMetres', 'imperial']);
const routeSortSchema = v.picklist(['lastWalked', 'name', 'created']);
const appearanceSchema = v.picklist(['system', 'light', 'dark']);

export type UnitSystem = v.InferOutput<typeof unitSystemSchema>;
export type RouteSort = v.InferOutput<typeof routeSortSchema>;
export type AppearanceSetting = v.InferOutput<typeof appearanceSchema>;

export interface Settings {
  units: UnitSystem;
  routeSort: RouteSort;
  appearance: AppearanceSetting;
}

export const SETTING_KEYS = ['units', 'routeSort', 'appearance'] as const;

export function getDefaultSettings(usesMetricSystem: boolean): Settings {
  return {
    units: usesMetricSystem ? 'metric' : 'imperial',
    routeSort: 'lastWalked',
    appearance: 'system',
  };
}

/** Each value of `input` that is missing or unreadable is taken from `defaults`. */
export function parseSettings(input: unknown, defaults: Settings): Settings {
  const schema = v.object({
    units: v.fallback(unitSystemSchema, defaults.units),
    routeSort: v.fallback(routeSortSchema, defaults.routeSort),
    appearance: v.fallback(appearanceSchema, defaults.appearance),
  });
  return v.parse(v.fallback(schema, defaults), input);
}
