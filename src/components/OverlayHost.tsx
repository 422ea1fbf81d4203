import { useStore } from 'zustand';
import { useOverlayStore, type Confirmation } from '../contexts/OverlayContext';
import { Dialog } from './Dialog';
import { DialogActions } from './DialogActions';
import { ToastView } from './ToastView';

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
