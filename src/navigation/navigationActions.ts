import { StackActions, type NavigationAction } from '@react-navigation/native';

export function popToRoutes(): NavigationAction {
  return StackActions.popTo('Tabs', { screen: 'Routes' });
}

export function replaceWithRoute(routeId: string): NavigationAction {
  return StackActions.replace('RouteDetail', { routeId });
}
