import { useEffect, useState, type ReactElement } from 'react';
import { AppState, StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { DoubleTapGuard } from './components/common/DoubleTapGuard';
import { ErrorBoundary } from './components/common/ErrorBoundary';
import { useAppDispatch, useAppSelector } from './hooks/storeHooks';
import { useResolvedTheme } from './hooks/useResolvedTheme';
import { useToastLifecycle } from './hooks/useToasts';
import { RootNavigator } from './navigation/RootNavigator';
import { LoadingScreen } from './screens/LoadingScreen';
import { UnexpectedErrorScreen } from './screens/UnexpectedErrorScreen';
import type { AppServices } from './services/AppServices';
import { ServicesContext, useServices } from './services/ServicesContext';
import { readClock } from './store/clockThunks';
import { startApp } from './store/startupThunks';
import { createAppStore } from './store/store';
import { LAYOUT } from './styles/layout';
import { ThemeContext } from './styles/theme';

/** A component of its own, so that a toast does not render the navigator again. */
function AppLifecycle(): null {
  const dispatch = useAppDispatch();
  useToastLifecycle();

  useEffect(() => {
    dispatch(startApp());
    const subscription = AppState.addEventListener('change', () =>
      dispatch(readClock()),
    );
    return () => subscription.remove();
  }, [dispatch]);

  return null;
}

function renderErrorScreen(resetError: () => void): ReactElement {
  return <UnexpectedErrorScreen onReset={resetError} />;
}

function ThemedApp(): ReactElement {
  const { logError } = useServices();
  const theme = useResolvedTheme();
  const isStarting = useAppSelector(
    ({ session }) =>
      !session.areSettingsLoaded || session.databaseStatus === 'opening',
  );

  return (
    <ThemeContext value={theme}>
      <GestureHandlerRootView
        style={[LAYOUT.fill, { backgroundColor: theme.colors.page }]}
      >
        <StatusBar
          barStyle={
            theme.colorScheme === 'dark' ? 'light-content' : 'dark-content'
          }
        />
        <SafeAreaProvider>
          <DoubleTapGuard>
            <ErrorBoundary
              renderFallback={renderErrorScreen}
              logError={logError}
            >
              {isStarting ? <LoadingScreen /> : <RootNavigator />}
            </ErrorBoundary>
          </DoubleTapGuard>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ThemeContext>
  );
}

export function App({ services }: { services: AppServices }): ReactElement {
  const [store] = useState(() => createAppStore(services));
  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <AppLifecycle />
        <ThemedApp />
      </Provider>
    </ServicesContext>
  );
}
