import {
  StackActions,
  useIsFocused,
  useNavigation,
} from '@react-navigation/native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useDelayedValue } from './useDelayedValue';

const ROTATION_DURATION_MS = 700;

/** Shown when the window stays portrait, as a tablet's window may despite the orientation lock. */
export function RotationPrompt({ isPortrait }: { isPortrait: boolean }) {
  const navigation = useNavigation();
  const isNeeded = useIsFocused() && isPortrait;
  const hasDelayElapsed = useDelayedValue(isNeeded, ROTATION_DURATION_MS);
  if (!isNeeded || !hasDelayElapsed) return null;

  return (
    <EmptyState
      icon="phone-rotate-landscape"
      title="Turn your device sideways"
      message="Two decks need a wide screen."
    >
      <Button
        icon="playlist-music"
        label="Back to Library"
        onPress={() => navigation.dispatch(StackActions.popToTop())}
      />
    </EmptyState>
  );
}
