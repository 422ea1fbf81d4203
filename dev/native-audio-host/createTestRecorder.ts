import { Recorder } from '../../src/audio/recording/Recorder';
import type { Recording } from '../../src/audio/recording/RecordingLibrary';
import { FakeFileStore } from '../fakes/FakeFileStore';
import { FakeKeyValueStore } from '../fakes/FakeKeyValueStore';
import { createTestMixer } from './createTestMixer';

// A recording begins with the tap's second chunk.
export const START_DELAY_FRAMES = 1920;

export function createTestRecorder(options: { maxFileSec?: number } = {}) {
  const setup = createTestMixer();
  const { host, backend, mixer } = setup;
  const storage = {
    fileStore: new FakeFileStore(),
    keyValueStore: new FakeKeyValueStore(),
  };
  const openRecorder = (accountPath = 'accounts/1') =>
    new Recorder({ backend, mixer, ...storage, ...options, accountPath });
  const recorder = openRecorder();
  const { library, player } = recorder;
  const getRecordings = () => library.store.getState().recordings;

  /** Returns the output that was rendered during the recording. */
  async function recordFrames(frameCount: number) {
    recorder.start();
    await host.advance(START_DELAY_FRAMES);
    const output = await host.render(frameCount);
    await recorder.stop();
    return output;
  }

  /** Decodes with the library's own WAV decoder. */
  async function decodeRecording({ id }: Recording) {
    const bytes = await storage.fileStore.readBytes(library.getPath(id));
    const buffer = await setup.decodeBytes(bytes);
    return [buffer.getChannelData(0), buffer.getChannelData(1)];
  }
  return {
    ...setup,
    ...storage,
    recorder,
    library,
    player,
    openRecorder,
    getRecordings,
    recordFrames,
    decodeRecording,
  };
}
