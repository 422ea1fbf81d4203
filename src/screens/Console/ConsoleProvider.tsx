import { useMemo, useState, type ReactNode } from 'react';
import { createStore } from 'zustand';
import { usePlatform } from '../../contexts/AppServicesContext';
import { useEngine } from '../../hooks/audio/useEngine';
import { usePlayhead } from '../../hooks/audio/usePlayhead';
import { ConsoleContext, type ConsoleState } from './ConsoleContext';
import { computeConsoleLayout } from './consoleLayout';
import { createHintStore } from './hints/hintStore';

const INITIAL_STATE: ConsoleState = {
  selectedPanel: 'stems',
  notice: null,
  openPopover: null,
};

interface ConsoleProviderProps {
  width: number;
  height: number;
  children: ReactNode;
}

export function ConsoleProvider({
  width,
  height,
  children,
}: ConsoleProviderProps) {
  const { keyValueStore } = usePlatform();
  const { decks } = useEngine();
  const playheadA = usePlayhead(decks.A);
  const playheadB = usePlayhead(decks.B);
  const [store] = useState(() => createStore(() => INITIAL_STATE));
  const [hintStore] = useState(() => createHintStore(keyValueStore));

  const value = useMemo(
    () => ({
      layout: computeConsoleLayout(width, height),
      playheads: { A: playheadA, B: playheadB },
      store,
      hintStore,
    }),
    [width, height, playheadA, playheadB, store, hintStore],
  );
  return <ConsoleContext value={value}>{children}</ConsoleContext>;
}
