import {
  useIsFocused,
  useNavigationState,
  useRoute,
} from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StatusBar } from 'react-native';
import { ThemeProvider, useTheme } from 'styled-components/native';
import { OverlayHost } from '../components/OverlayHost';
import { THEMES } from '../theme/themes';
import { isConsoleVisible } from './routes';

/** Wraps every screen. The focused screen hosts the overlays, so that they appear above a native modal. */
export function ScreenLayout({ children }: { children: ReactNode }) {
  const isFocused = useIsFocused();
  const { key } = useRoute();
  const isConsole = useNavigationState(({ routes }) => {
    const routeIndex = routes.findIndex(route => route.key === key);
    return isConsoleVisible(routes.slice(0, routeIndex + 1));
  });
  const appTheme = useTheme();
  return (
    <ThemeProvider theme={isConsole ? THEMES.dark : appTheme}>
      {children}
      {isFocused && (
        <>
          <StatusBar
            hidden={isConsole}
            barStyle={
              appTheme.name === 'dark' ? 'light-content' : 'dark-content'
            }
          />
          <OverlayHost />
        </>
      )}
    </ThemeProvider>
  );
}
