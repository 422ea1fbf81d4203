import {
  createContext,
  useCallback,
  useEffect,
  useState,
  type ReactNode,
} from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { createStore, useStore, type StoreApi } from 'zustand';
import { usePlatform } from './AppServicesContext';
import { useRequiredContext } from './useRequiredContext';

const TOAST_DURATION_MS = 4000;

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
  const toast = useStore(store, state => state.toast);

  // The timer is here because the toast's view mounts again on every screen.
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(
      () => store.setState({ toast: null }),
      TOAST_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [store, toast]);

  return <OverlayContext value={store}>{children}</OverlayContext>;
}

export function useOverlayStore(): StoreApi<OverlayState> {
  return useRequiredContext(OverlayContext, 'OverlayContext');
}

export function useToast(): (message: string, tone?: Toast['tone']) => void {
  const store = useOverlayStore();
  const { device } = usePlatform();
  return useCallback(
    (message, tone = 'info') => {
      if (tone !== 'info')
        device.playHaptic(tone === 'success' ? 'success' : 'error');
      // The keyboard would cover the toast.
      Keyboard.dismiss();
      AccessibilityInfo.announceForAccessibility(message);
      store.setState({ toast: { message, tone } });
    },
    [device, store],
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
