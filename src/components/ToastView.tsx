import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled, { ThemeProvider, useTheme } from 'styled-components/native';
import type { Toast } from '../contexts/OverlayContext';
import { THEMES } from '../theme/themes';
import { BANNER_TONES } from './Banner';
import { FadeInView } from './FadeInView';
import { Icon } from './Icon';
import { Text } from './Text';

/** Clears a screen's footer button. */
const BOTTOM_MARGIN = 84;

const Frame = styled(FadeInView)`
  position: absolute;
  flex-direction: row;
  align-items: center;
  align-self: center;
  max-width: 92%;
  padding: 12px 16px 12px 12px;
  gap: 8px;
  border-radius: ${({ theme }) => theme.radii.large}px;
  background-color: ${({ theme }) => theme.colors.surface};
  pointer-events: none;
`;

const Message = styled(Text)`
  flex-shrink: 1;
`;

/** Drawn in the opposite theme, which separates it from the panels below. */
export function ToastView({ toast }: { toast: Toast }) {
  const insets = useSafeAreaInsets();
  const isDark = useTheme().name === 'dark';
  const { icon, color } = BANNER_TONES[toast.tone];

  return (
    <ThemeProvider theme={isDark ? THEMES.light : THEMES.dark}>
      <Frame role="alert" style={{ bottom: insets.bottom + BOTTOM_MARGIN }}>
        <Icon name={icon} color={color} size={22} />
        <Message>{toast.message}</Message>
      </Frame>
    </ThemeProvider>
  );
}
