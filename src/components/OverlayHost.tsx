import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { useStore } from 'zustand';
import {
  useOverlayStore,
  type Confirmation,
  type Toast,
} from '../contexts/OverlayContext';
import { Panel } from '../theme/layout';
import { Banner } from './Banner';
import { Dialog } from './Dialog';
import { DialogActions } from './DialogActions';

const TOAST_DURATION_MS = 4000;

const ToastPosition = styled.View<{ $top: number }>`
  position: absolute;
  top: ${({ $top }) => $top}px;
  width: 92%;
  max-width: 420px;
  align-self: center;
  pointer-events: none;
`;

const ToastFrame = styled(Panel)`
  border-width: 1px;
  border-color: ${({ theme }) => theme.colors.border};
`;

function ToastView({ toast }: { toast: Toast }) {
  const store = useOverlayStore();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      () => store.setState({ toast: null }),
      TOAST_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [store, toast]);

  return (
    <ToastPosition $top={insets.top + 6}>
      <Animated.View entering={FadeInUp.duration(150)}>
        <ToastFrame>
          <Banner {...toast} />
        </ToastFrame>
      </Animated.View>
    </ToastPosition>
  );
}

function ConfirmationDialog({ options, resolve }: Confirmation) {
  return (
    <Dialog
      title={options.title}
      message={options.message}
      onClose={() => resolve(false)}
    >
      <DialogActions
        cancelLabel={options.cancelLabel}
        onCancel={() => resolve(false)}
        confirmButton={{
          label: options.confirmLabel,
          variant: options.isDestructive ? 'danger' : 'primary',
          onPress: () => resolve(true),
        }}
      />
    </Dialog>
  );
}

/** Shows the current toast and confirmation. */
export function OverlayHost() {
  const { toast, confirmation } = useStore(useOverlayStore());
  return (
    <>
      {toast && <ToastView toast={toast} />}
      {confirmation && <ConfirmationDialog {...confirmation} />}
    </>
  );
}
