import { z } from 'zod/v3';

const unitSystemSchema = z.enum(['metric', 'imperial']);
const routeSortSchema = z.enum(['lastWalked', 'name', 'created']);
const appearanceSchema = z.enum(['system', 'light', 'dark']);

export type UnitSystem = z.infer<typeof unitSystemSchema>;
export type RouteSort = z.infer<typeof routeSortSchema>;
export type AppearanceSetting = z.infer<typeof appearanceSchema>;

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
  return z
    .object({
      units: unitSystemSchema.catch(defaults.units),
      routeSort: routeSortSchema.catch(defaults.routeSort),
      appearance: appearanceSchema.catch(defaults.appearance),
    })
    .catch(defaults)
    .parse(input);
}
