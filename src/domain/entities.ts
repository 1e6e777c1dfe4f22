/** A calendar date in the user's time zone, as `YYYY-MM-DD`. */
export type LocalDate = string;

/** A UTC instant, as `Date.prototype.toISOString` writes it. */
export type Timestamp = string;

export const WEATHER_KINDS = [
  'sunny',
  'cloudy',
  'rain',
  'wind',
  'snow',
  'fog',
] as const;
export type Weather = (typeof WEATHER_KINDS)[number];

export interface Route {
  id: string;
  name: string;
  notes: string | null;
  createdAt: Timestamp;
  /** When `name` or `notes` last changed. */
  updatedAt: Timestamp;
}

export interface ProfilePoint {
  distanceM: number;
  heightM: number;
}

export interface Waypoint extends ProfilePoint {
  id: string;
  routeId: string;
  label: string | null;
  createdAt: Timestamp;
}

/** The route's figures when a walk was logged. Editing waypoints does not change them. */
export interface RouteSnapshot {
  routeLengthM: number;
  routeAscentM: number;
  routeDescentM: number;
}

export interface Walk extends RouteSnapshot {
  id: string;
  routeId: string;
  date: LocalDate;
  durationS: number;
  weather: Weather;
  weatherNote: string | null;
  note: string | null;
  createdAt: Timestamp;
}

/** The part of each entity that its form edits. */
export type RouteFields = Pick<Route, 'name' | 'notes'>;
export type WaypointFields = Pick<Waypoint, 'distanceM' | 'heightM' | 'label'>;
export type WalkFields = Pick<
  Walk,
  'date' | 'durationS' | 'weather' | 'weatherNote' | 'note'
>;

/** Flat, unordered rows, as the database and the export file hold them. */
export interface DataSet {
  routes: readonly Route[];
  waypoints: readonly Waypoint[];
  walks: readonly Walk[];
}
