import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParams = {
  Routes: undefined;
  Totals: undefined;
  Settings: undefined;
};

type RouteIdParam = { routeId: string };

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  RouteDetail: RouteIdParam;
  Slopes: RouteIdParam;
  AllWaypoints: RouteIdParam;
  WalkHistory: RouteIdParam;
  ReviewWalks: RouteIdParam;
  CheckTable: RouteIdParam & { text: string };
  /** The ends default to the first and the last waypoint. */
  Section: RouteIdParam & { fromId?: string; toId?: string };
  WalkingHours: { year?: string };
  /** Opens at `month`, or else at the newest walk. */
  AllWalks: { month?: string };
  Restore: undefined;
  DatabaseError: undefined;

  NewRoute: undefined;
  EditRoute: RouteIdParam & { field: 'name' | 'notes' };
  RouteMenu: RouteIdParam;
  PasteTable: RouteIdParam & { text?: string };
  ChooseWaypoint: RouteIdParam & { end: 'fromId' | 'toId' };
  DeleteRoute: RouteIdParam;
  /** Without `waypointId` or `walkId`, the sheet adds a new one. */
  WaypointEditor: RouteIdParam & { waypointId?: string };
  /** Saving moves the walk to `targetRouteId`. */
  WalkEditor: RouteIdParam & { walkId?: string; targetRouteId?: string };
  /** For `movedWalk`, or else for a new walk. */
  ChooseRoute: { movedWalk?: RouteIdParam & { walkId: string } };
  DeleteAllData: undefined;
  StartOver: undefined;
};

export type ScreenProps<Name extends keyof StackParams> =
  NativeStackScreenProps<StackParams, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {}
  }
}
