import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { useMemo, type ReactElement } from 'react';
import { DoubleTapOverlay } from '../components/common/DoubleTapGuard';
import { useAppDispatch, useAppSelector } from '../hooks/storeHooks';
import { AllWalksScreen } from '../screens/AllWalksScreen';
import { AllWaypointsScreen } from '../screens/AllWaypointsScreen';
import { CheckTableScreen } from '../screens/CheckTableScreen';
import { ChooseRouteSheet } from '../screens/ChooseRouteSheet';
import { ChooseWaypointSheet } from '../screens/ChooseWaypointSheet';
import { DatabaseErrorScreen } from '../screens/DatabaseErrorScreen';
import { DeleteAllDataSheet } from '../screens/DeleteAllDataSheet';
import { DeleteRouteSheet } from '../screens/DeleteRouteSheet';
import { EditRouteSheet } from '../screens/EditRouteSheet';
import { NewRouteSheet } from '../screens/NewRouteSheet';
import { PasteTableSheet } from '../screens/PasteTableSheet';
import { RestoreScreen } from '../screens/RestoreScreen';
import { ReviewWalksScreen } from '../screens/ReviewWalksScreen';
import { RouteDetailScreen } from '../screens/RouteDetailScreen';
import { RouteMenuSheet } from '../screens/RouteMenuSheet';
import { SectionScreen } from '../screens/SectionScreen';
import { SlopesScreen } from '../screens/SlopesScreen';
import { StartOverSheet } from '../screens/StartOverSheet';
import { WalkEditorSheet } from '../screens/WalkEditorSheet';
import { WalkHistoryScreen } from '../screens/WalkHistoryScreen';
import { WalkingHoursScreen } from '../screens/WalkingHoursScreen';
import { WaypointEditorSheet } from '../screens/WaypointEditorSheet';
import { readClock } from '../store/clockThunks';
import { useTheme } from '../styles/theme';
import type { StackParams } from './routeParams';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParams>();

const SCREEN_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  // Without this, iOS presents a screen that replaces a sheet as a modal.
  presentation: 'card',
  // iOS 26 would otherwise go back on a slide along the chart. The edge swipe still works.
  fullScreenGestureEnabled: false,
};

const SHEET_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'transparentModal',
  animation: 'fade',
  animationDuration: 180,
};

function renderScreenLayout({
  children,
}: {
  children: ReactElement;
}): ReactElement {
  return (
    <>
      {children}
      <DoubleTapOverlay />
    </>
  );
}

export function RootNavigator(): ReactElement {
  const dispatch = useAppDispatch();
  const { colors, colorScheme } = useTheme();
  const isReady = useAppSelector(
    state => state.session.databaseStatus === 'ready',
  );
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: colorScheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.page },
    }),
    [colors, colorScheme],
  );

  return (
    <NavigationContainer
      theme={navigationTheme}
      onStateChange={() => dispatch(readClock())}
    >
      <Stack.Navigator
        screenOptions={SCREEN_OPTIONS}
        screenLayout={renderScreenLayout}
      >
        {isReady ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="RouteDetail" component={RouteDetailScreen} />
            <Stack.Screen name="Slopes" component={SlopesScreen} />
            <Stack.Screen name="AllWaypoints" component={AllWaypointsScreen} />
            <Stack.Screen name="WalkHistory" component={WalkHistoryScreen} />
            <Stack.Screen name="ReviewWalks" component={ReviewWalksScreen} />
            <Stack.Screen name="WalkingHours" component={WalkingHoursScreen} />
            <Stack.Screen name="Restore" component={RestoreScreen} />
            <Stack.Screen name="CheckTable" component={CheckTableScreen} />
            <Stack.Screen name="Section" component={SectionScreen} />
            <Stack.Screen name="AllWalks" component={AllWalksScreen} />
            <Stack.Group screenOptions={SHEET_OPTIONS}>
              <Stack.Screen name="NewRoute" component={NewRouteSheet} />
              <Stack.Screen name="EditRoute" component={EditRouteSheet} />
              <Stack.Screen name="RouteMenu" component={RouteMenuSheet} />
              <Stack.Screen name="PasteTable" component={PasteTableSheet} />
              <Stack.Screen
                name="ChooseWaypoint"
                component={ChooseWaypointSheet}
              />
              <Stack.Screen name="ChooseRoute" component={ChooseRouteSheet} />
              <Stack.Screen name="DeleteRoute" component={DeleteRouteSheet} />
              <Stack.Screen
                name="WaypointEditor"
                component={WaypointEditorSheet}
              />
              <Stack.Screen name="WalkEditor" component={WalkEditorSheet} />
              <Stack.Screen
                name="DeleteAllData"
                component={DeleteAllDataSheet}
              />
            </Stack.Group>
          </>
        ) : (
          <>
            <Stack.Screen
              name="DatabaseError"
              component={DatabaseErrorScreen}
            />
            <Stack.Screen
              name="StartOver"
              component={StartOverSheet}
              options={SHEET_OPTIONS}
            />
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
