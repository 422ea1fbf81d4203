import { Fragment } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { ThemeProvider } from 'styled-components/native';
import { useStore } from 'zustand';
import { THEMES } from '../../src/theme/themes';
import { ControlPanel } from './ControlPanel';
import type { DevelopmentServices } from './createDevelopmentServices';
import { FakeAdView } from './FakeAdView';

// On iOS a sibling of the app would be hidden by its native modals.
const TopLayer = Platform.OS === 'ios' ? FullWindowOverlay : Fragment;

/** Shows the control panel and the fake ads. Render it after `App`. */
export function DevelopmentOverlay({
  services: { adService, controlStore },
}: {
  services: DevelopmentServices;
}) {
  const { ad } = useStore(adService.store);
  const { isPanelOpen } = useStore(controlStore);
  if (!ad && !isPanelOpen) return null;
  return (
    <TopLayer>
      <SafeAreaProvider style={StyleSheet.absoluteFill}>
        <ThemeProvider theme={THEMES.dark}>
          {ad ? <FakeAdView {...ad} /> : <ControlPanel store={controlStore} />}
        </ThemeProvider>
      </SafeAreaProvider>
    </TopLayer>
  );
}
