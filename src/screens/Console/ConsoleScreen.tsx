import { useEffect } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { usePlatform } from '../../contexts/AppServicesContext';
import { useViewSize } from '../../hooks/useViewSize';
import { Fill } from '../../theme/layout';
import { ConsoleProvider } from './ConsoleProvider';
import { ConsoleSections } from './ConsoleSections';
import { RotationPrompt } from './RotationPrompt';

const MIN_MARGIN = 4;

const Background = styled(Fill)`
  background-color: ${({ theme }) => theme.colors.background};
`;

export function ConsoleScreen() {
  const { device } = usePlatform();
  const insets = useSafeAreaInsets();
  const { width, height, onLayout } = useViewSize();
  const margins = {
    marginTop: Math.max(insets.top, MIN_MARGIN),
    marginRight: Math.max(insets.right, MIN_MARGIN),
    marginBottom: Math.max(insets.bottom, MIN_MARGIN),
    marginLeft: Math.max(insets.left, MIN_MARGIN),
  };

  useEffect(() => device.acquireWakeLock(), [device]);

  // The screen is portrait until the rotation ends, and while a portrait screen covers it.
  const isLandscape = width > height;
  return (
    <Background>
      <Fill testID="console-safe-area" style={margins} onLayout={onLayout}>
        <ConsoleProvider width={width} height={height}>
          {isLandscape && <ConsoleSections />}
        </ConsoleProvider>
        <RotationPrompt isPortrait={width > 0 && !isLandscape} />
      </Fill>
    </Background>
  );
}
