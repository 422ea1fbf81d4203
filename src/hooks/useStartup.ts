import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import type { AppServices } from '../services/createAppServices';

/** Connects react-query to the platform and restores the session. Returns true when the app can render. */
export function useStartup({ platform, session }: AppServices): boolean {
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    onlineManager.setEventListener(setIsOnline =>
      platform.networkMonitor.subscribe(setIsOnline),
    );
    focusManager.setEventListener(setIsFocused => {
      const subscription = AppState.addEventListener('change', status =>
        setIsFocused(status === 'active'),
      );
      return () => subscription.remove();
    });
    void session.restoreToken().then(() => {
      setIsReady(true);
      platform.device.hideSplashScreen();
    });
  }, [platform, session]);

  return isReady;
}
