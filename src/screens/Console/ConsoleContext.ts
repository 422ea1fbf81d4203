import { createContext } from 'react';
import type { StoreApi } from 'zustand';
import { useRequiredContext } from '../../contexts/useRequiredContext';
import type { Playhead } from '../../hooks/audio/usePlayhead';
import type { DeckId } from '../../models/deck';
import type { ConsoleLayout } from './consoleLayout';
import type { HintState } from './hints/hintStore';
import type { Notice } from './notices/Notice';
import type { PanelName } from './panels/panelNames';

export interface ConsoleState {
  selectedPanel: PanelName;
  notice: Notice | null;
  /** The menu, or the key controls of a deck. */
  openPopover: 'menu' | DeckId | null;
}

interface ConsoleContextValue {
  layout: ConsoleLayout;
  playheads: Record<DeckId, Playhead>;
  store: StoreApi<ConsoleState>;
  hintStore: StoreApi<HintState>;
}

export const ConsoleContext = createContext<ConsoleContextValue | null>(null);

export function useConsole(): ConsoleContextValue {
  return useRequiredContext(ConsoleContext, 'ConsoleContext');
}
