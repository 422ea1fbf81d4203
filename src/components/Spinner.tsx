import { ActivityIndicator } from 'react-native';
import { useTheme } from 'styled-components/native';
import type { ColorName } from '../theme/themes';

interface SpinnerProps {
  color?: ColorName;
  size?: 'small' | 'large';
}

export function Spinner({ color = 'accent', size = 'small' }: SpinnerProps) {
  const { colors } = useTheme();
  return (
    <ActivityIndicator color={colors[color]} size={size} aria-label="Loading" />
  );
}
