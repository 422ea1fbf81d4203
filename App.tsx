import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ThemeProvider } from 'styled-components/native';
import { useStore } from 'zustand';
import { ErrorBoundary } from './src/components/ErrorBoundary';
import { AccountServicesProvider } from './src/contexts/AccountServicesContext';
import {
  AppServicesContext,
  useAppServices,
} from './src/contexts/AppServicesContext';
import { OverlayProvider } from './src/contexts/OverlayContext';
import { useStartup } from './src/hooks/useStartup';
import { AccountNavigator } from './src/navigation/AccountNavigator';
import {
  RootNavigator,
  type RouteObserver,
} from './src/navigation/RootNavigator';
import { createAppServices } from './src/services/createAppServices';
import type { PlatformServices } from './src/services/platform/PlatformServices';
import { THEMES } from './src/theme/themes';

function SessionNavigator(routeObserver: RouteObserver) {
  const { platform, session } = useAppServices();
  const user = useStore(session.store, state => state.user);
  if (!user) return <RootNavigator isSignedIn={false} {...routeObserver} />;
  return (
    <AccountServicesProvider key={user.id} user={user}>
      {/* Inside the provider, so that a render error does not stop the audio. */}
      <ErrorBoundary crashReporter={platform.crashReporter}>
        <AccountNavigator {...routeObserver} />
      </ErrorBoundary>
    </AccountServicesProvider>
  );
}

interface AppProps extends RouteObserver {
  services: PlatformServices;
}

export function App({ services, onRouteFocus }: AppProps) {
  const [appServices] = useState(() => createAppServices(services));
  const { themeName } = useStore(appServices.settingsStore);
  const isReady = useStartup(appServices);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ThemeProvider theme={THEMES[themeName]}>
          <AppServicesContext value={appServices}>
            <OverlayProvider>
              <ErrorBoundary crashReporter={services.crashReporter}>
                {isReady && <SessionNavigator onRouteFocus={onRouteFocus} />}
              </ErrorBoundary>
            </OverlayProvider>
          </AppServicesContext>
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
