import type {
  FilePicker,
  PickResult,
} from '../../src/services/platform/FilePicker';

export class FakeFilePicker implements FilePicker {
  result: PickResult = { status: 'cancelled' };

  async pickAudioFile(): Promise<PickResult> {
    return this.result;
  }
}
