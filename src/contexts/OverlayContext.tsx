import { createContext, useCallback, useState, type ReactNode } from 'react';
import { createStore, type StoreApi } from 'zustand';
import { useRequiredContext } from './useRequiredContext';

export interface Toast {
  message: string;
  tone: 'info' | 'success' | 'offline' | 'error';
}

interface ConfirmationOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface Confirmation {
  options: ConfirmationOptions;
  resolve(isConfirmed: boolean): void;
}

interface OverlayState {
  toast: Toast | null;
  confirmation: Confirmation | null;
}

const OverlayContext = createContext<StoreApi<OverlayState> | null>(null);

export function OverlayProvider({ children }: { children: ReactNode }) {
  const [store] = useState(() =>
    createStore<OverlayState>(() => ({ toast: null, confirmation: null })),
  );
  return <OverlayContext value={store}>{children}</OverlayContext>;
}

export function useOverlayStore(): StoreApi<OverlayState> {
  return useRequiredContext(OverlayContext, 'OverlayContext');
}

export function useToast(): (message: string, tone?: Toast['tone']) => void {
  const store = useOverlayStore();
  return useCallback(
    (message, tone = 'info') => store.setState({ toast: { message, tone } }),
    [store],
  );
}

/** Returns a function that asks the user and resolves to true on confirmation. */
export function useConfirm(): (
  options: ConfirmationOptions,
) => Promise<boolean> {
  const store = useOverlayStore();
  return useCallback(
    async options => {
      const isConfirmed = await new Promise<boolean>(resolve =>
        store.setState({ confirmation: { options, resolve } }),
      );
      store.setState({ confirmation: null });
      return isConfirmed;
    },
    [store],
  );
}
