import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { TransitionBlocker } from '../../../audio/Transition';
import { useEngine } from '../../../hooks/audio/useEngine';
import { useConsole } from '../ConsoleContext';
import { Pad } from '../controls/Pad';
import { completeHint } from '../hints/hintStore';
import { useNotice } from '../notices/useNotice';

const BLOCKER_MESSAGES: Record<TransitionBlocker, string> = {
  deckEmpty: 'Load a track on both decks to use MIX',
  noDeckPlaying: 'Play one deck first. MIX brings in the other.',
  bothDecksPlaying: 'Pause one deck first. MIX brings it back in.',
  incomingHasNoMark: 'Add a mark to the stopped deck. MIX starts it there.',
};

export function TransitionPad() {
  const { transition } = useEngine();
  const { store, hintStore } = useConsole();
  const showNotice = useNotice();
  const { incomingDeckId, blocker } = useStore(transition.store);
  const isRunning = incomingDeckId !== null;

  // A blocker's notice closes when that blocker ends.
  useEffect(() => {
    if (blocker === null) return;
    return () => {
      if (store.getState().notice?.message === BLOCKER_MESSAGES[blocker])
        showNotice(null);
    };
  }, [blocker, store, showNotice]);

  function toggleTransition() {
    if (isRunning) return transition.cancelTransition();
    const startBlocker = transition.startTransition();
    showNotice(
      startBlocker && { tone: 'info', message: BLOCKER_MESSAGES[startBlocker] },
    );
    completeHint(hintStore, 'transition');
  }

  return (
    <Pad
      label="Mix"
      text={isRunning ? `MIX\nTO ${incomingDeckId}` : 'MIX'}
      variant="outlined"
      isOn={isRunning}
      isDisabled={!isRunning && blocker !== null}
      onPress={toggleTransition}
      onDisabledPress={toggleTransition}
    />
  );
}
