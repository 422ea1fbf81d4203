import { useCallback } from 'react';
import { useConsole } from '../ConsoleContext';
import type { Notice } from './Notice';

/** Returns a function that replaces the Console's notice, or clears it when given null. */
export function useNotice(): (notice: Notice | null) => void {
  const { store } = useConsole();
  return useCallback(notice => store.setState({ notice }), [store]);
}
