import {
  errorCodes,
  isErrorWithCode,
  pick,
  types,
} from '@react-native-documents/picker';
import type { FilePicker } from '../services/platform/FilePicker';

/** IN_PROGRESS answers a second request while the picker is already open. */
function isCancellation(error: unknown): boolean {
  return (
    isErrorWithCode(error) &&
    (error.code === errorCodes.OPERATION_CANCELED ||
      error.code === errorCodes.IN_PROGRESS)
  );
}

export const filePicker: FilePicker = {
  async pickAudioFile() {
    try {
      // On iOS `keepLocalCopy` moves its source, so `open` mode would take the user's original.
      const [{ uri, name, size }] = await pick({
        mode: 'import',
        type: types.audio,
      });
      return {
        status: 'picked',
        file: { uri, fileName: name, byteCount: size },
      };
    } catch (error) {
      return { status: isCancellation(error) ? 'cancelled' : 'denied' };
    }
  },
};
