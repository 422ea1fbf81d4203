import { expect, it, vi } from 'vitest';
import {
  createTestRecorder,
  START_DELAY_FRAMES,
} from '../../../dev/native-audio-host/createTestRecorder';
import {
  createSine,
  measureMaxError,
  measurePeak,
} from '../../../dev/native-audio-host/signals';

const HALF_STEP_OF_16_BITS = 0.5 / 32_768;

it('writes the rendered master to 16 bits', async () => {
  const { channelA, playLoop, recordFrames, getRecordings, decodeRecording } =
    createTestRecorder();
  playLoop(
    channelA.stemInputs.vocal,
    createSine(441, 3, 48_000),
    createSine(97, 0.5, 48_000),
  );

  const output = await recordFrames(115_200);

  const [left, right] = await decodeRecording(getRecordings()[0]);
  expect(left).toHaveLength(115_200);
  expect(measureMaxError(left, output[0])).toBeLessThanOrEqual(
    HALF_STEP_OF_16_BITS,
  );
  expect(measureMaxError(right, output[1])).toBeLessThanOrEqual(
    HALF_STEP_OF_16_BITS,
  );
});

it.each([false, true])(
  'omits the cued deck and the preview when split cue is %s',
  async isSplitCueOn => {
    const {
      host,
      mixer,
      channelB,
      playLoop,
      recordFrames,
      getRecordings,
      decodeRecording,
    } = createTestRecorder();
    playLoop(channelB.stemInputs.vocal, createSine(500, 0.5, 480));
    playLoop(mixer.previewInput, createSine(1000, 0.5, 480));
    mixer.crossfader.setPosition(-1);
    mixer.setSplitCue(isSplitCueOn);
    channelB.toggleCue();
    await host.advance(4800);

    const [, audibleRight] = await recordFrames(9600);

    expect(measurePeak(audibleRight)).toBeGreaterThan(0.2);
    expect(
      (await decodeRecording(getRecordings()[0])).map(measurePeak),
    ).toEqual([0, 0]);
  },
);

it('starts a recording without audio from the previous one', async () => {
  const { channelA, playLoop, recordFrames, getRecordings, decodeRecording } =
    createTestRecorder();
  const source = playLoop(channelA.stemInputs.vocal, createSine(500, 0.5, 480));
  await recordFrames(5000);
  source.stop();

  await recordFrames(9600);

  expect((await decodeRecording(getRecordings()[0])).map(measurePeak)).toEqual([
    0, 0,
  ]);
});

it('loses nothing while the JS thread stalls', async () => {
  const { host, recorder, getRecordings } = createTestRecorder();
  recorder.start();
  host.renderStalled(START_DELAY_FRAMES + 96_000);
  await host.settle();
  await recorder.stop();

  expect(recorder.getElapsedMs()).toBe(2000);
  expect(getRecordings()).toMatchObject([{ durationMs: 2000 }]);
});

it('leaves a listed, valid file of whole seconds when the app is killed', async () => {
  const { host, recorder, openRecorder, decodeRecording } =
    createTestRecorder();
  recorder.start();
  await host.advance(130_000);

  const { library } = openRecorder();
  await library.refresh();

  const [recording] = library.store.getState().recordings;
  expect(recording.durationMs).toBe(2000);
  expect((await decodeRecording(recording))[0]).toHaveLength(96_000);
});

it('stops with an error and keeps the written seconds when the disk fills', async () => {
  const { host, recorder, fileStore, getRecordings, decodeRecording } =
    createTestRecorder();
  fileStore.capacityByteCount = 300_000;
  recorder.start();
  await host.advance(150_000);

  expect(recorder.store.getState()).toEqual({
    isRecording: false,
    error: 'writeFailed',
  });
  expect((await decodeRecording(getRecordings()[0]))[0]).toHaveLength(48_000);
});

it('stops with an error when the entry cannot be saved', async () => {
  const { host, recorder, keyValueStore } = createTestRecorder();
  vi.spyOn(keyValueStore, 'setItem').mockImplementation(() => {
    throw new Error('ENOSPC');
  });
  recorder.start();
  await host.advance(9600);

  expect(recorder.store.getState()).toEqual({
    isRecording: false,
    error: 'writeFailed',
  });
});

it('clears the error without starting a recording', async () => {
  const { host, recorder, fileStore } = createTestRecorder();
  fileStore.capacityByteCount = 0;
  recorder.start();
  await host.advance(9600);
  expect(recorder.store.getState().error).toBe('writeFailed');

  recorder.clearError();

  expect(recorder.store.getState()).toEqual({
    isRecording: false,
    error: null,
  });
});

it('continues in a new file without losing a frame at the length limit', async () => {
  const {
    channelA,
    playLoop,
    recorder,
    recordFrames,
    getRecordings,
    decodeRecording,
  } = createTestRecorder({ maxFileSec: 1 });
  playLoop(channelA.stemInputs.vocal, createSine(97.3, 0.5, 50_000));

  const [output] = await recordFrames(115_200);

  const files = await Promise.all(getRecordings().map(decodeRecording));
  const parts = files.reverse().map(([left]) => Array.from(left));
  expect(parts.map(part => part.length)).toEqual([48_000, 48_000, 19_200]);
  expect(measureMaxError(output, parts.flat())).toBeLessThanOrEqual(
    HALF_STEP_OF_16_BITS,
  );
  expect(recorder.getElapsedMs()).toBe(2400);
});
