import { useEffect, useRef, useState } from 'react';
import { useAccountServices } from '../../contexts/AccountServicesContext';
import { usePlatform } from '../../contexts/AppServicesContext';
import { useToast } from '../../contexts/OverlayContext';
import { SAVE_FAILURE_MESSAGE } from '../../formatting/errorMessages';
import { useImportGuard } from '../../hooks/library/useImportGuard';

/** Opens the system picker on mount and on `chooseFile`, and starts the import of the picked file. */
export function useFileImport() {
  const { crashReporter, filePicker } = usePlatform();
  const { importer } = useAccountServices().library;
  const checkImportAllowed = useImportGuard();
  const showToast = useToast();
  const [status, setStatus] = useState<'idle' | 'copying' | 'denied'>('idle');
  const hasOpenedPicker = useRef(false);

  async function chooseFile() {
    if (!checkImportAllowed()) return;
    const result = await filePicker.pickAudioFile();
    if (result.status === 'denied') setStatus('denied');
    if (result.status !== 'picked') return;
    setStatus('copying');
    try {
      await importer.importFile(result.file);
    } catch (error) {
      crashReporter.reportError(error, 'importFile');
      showToast(SAVE_FAILURE_MESSAGE, 'error');
    }
    setStatus('idle');
  }

  useEffect(() => {
    if (hasOpenedPicker.current) return;
    hasOpenedPicker.current = true;
    void chooseFile();
  });

  return { status, chooseFile };
}
