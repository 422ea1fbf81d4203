import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useConfirm } from '../contexts/OverlayContext';

/**
 * While `hasChanges` is true, asks before the back button, the back swipe or Android's back action
 * removes the screen. Returns the function that disables the guard, for leaving right after a save.
 */
export function useDiscardGuard(
  hasChanges: boolean,
  question: { title: string; message: string },
): () => void {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isDisabledRef = useRef(false);

  function confirmDiscard() {
    return confirm({
      ...question,
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
  }

  usePreventRemove(hasChanges, async ({ data }) => {
    if (isDisabledRef.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  return () => {
    isDisabledRef.current = true;
  };
}
