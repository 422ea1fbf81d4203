import type {
  FilePicker,
  PickResult,
} from '../../../src/services/platform/FilePicker';

const ACCEPTED_TYPES = 'audio/*,.mp3,.m4a,.wav,.aif,.aiff,.flac';

function getPickResult(file: File | undefined): PickResult {
  if (!file) return { status: 'cancelled' };
  return {
    status: 'picked',
    file: {
      uri: URL.createObjectURL(file),
      fileName: file.name,
      byteCount: file.size,
    },
  };
}

export const browserFilePicker: FilePicker = {
  pickAudioFile: () =>
    new Promise(resolve => {
      const input = document.createElement('input');
      input.type = 'file';
      input.accept = ACCEPTED_TYPES;
      input.hidden = true;
      input.onchange = input.oncancel = () => {
        resolve(getPickResult(input.files?.[0]));
        input.remove();
      };
      document.body.append(input);
      input.click();
    }),
};
