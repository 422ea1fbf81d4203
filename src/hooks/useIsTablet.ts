import { useWindowDimensions } from 'react-native';

/** Two columns that are each about as wide as a small phone. */
const MIN_TABLET_SIZE = 720;

/** Tests the shorter side, so a phone's screens keep their layout under the landscape Console. */
export function useIsTablet(): boolean {
  const { width, height } = useWindowDimensions();
  return Math.min(width, height) >= MIN_TABLET_SIZE;
}
