import { expect, it, vi } from 'vitest';
import { createTestRecorder } from '../../../dev/native-audio-host/createTestRecorder';
import {
  encodeWav,
  measureMaxError,
  measureMaxStep,
} from '../../../dev/native-audio-host/signals';

/** Plays a recording of 4 s whose samples rise by 0.1 per second. */
async function playRamp() {
  const setup = createTestRecorder();
  const ramp = Float32Array.from(
    { length: 192_000 },
    (_, frame) => frame / 480_000,
  );
  const recordingId = setup.library.beginRecording();
  setup.fileStore.files.set(
    setup.library.getPath(recordingId),
    encodeWav([ramp, ramp]),
  );
  await setup.library.finishRecording(recordingId);
  const [recording] = setup.getRecordings();
  setup.player.play(recording);
  return { ...setup, ramp, recording };
}

it('plays the samples at their recorded level and then becomes idle', async () => {
  const { host, player, ramp } = await playRamp();
  const [output] = await host.render(200_000);
  expect(measureMaxError(ramp, output)).toBeLessThan(0.001);
  expect(player.store.getState()).toEqual({
    recordingId: null,
    status: 'idle',
  });
});

it('pauses without a click and resumes from the same position', async () => {
  const { host, player, recording, renderActions } = await playRamp();
  const output = await renderActions(48_000, [() => player.pause()]);
  expect(measureMaxStep(output)).toBeLessThan(0.001);
  expect(output.at(-1)).toBe(0);

  player.play(recording);

  expect((await host.render(48_000))[0].at(-1)).toBeCloseTo(0.2, 4);
});

it('seeks while playing', async () => {
  const { host, player } = await playRamp();
  player.seek(2500);
  expect((await host.render(48_000))[0].at(-1)).toBeCloseTo(0.35, 4);
  expect(player.getPositionMs()).toBe(3500);
});

it('reads only a few seconds ahead in an hour-long file', async () => {
  const { host, player, recording, fileStore } = await playRamp();
  const readByteRange = vi
    .spyOn(fileStore, 'readByteRange')
    .mockImplementation(
      async (_path, _byteOffset, byteCount) => new Uint8Array(byteCount),
    );

  player.play({ ...recording, byteCount: 3600 * 192_000 });
  await host.advance(48_000);

  const readByteCount = readByteRange.mock.calls.reduce(
    (sum, call) => sum + call[2],
    0,
  );
  expect(readByteCount).toBeLessThan(5 * 192_000);
  expect(player.getPositionMs()).toBe(1000);
});

it('fails when the file cannot be read', async () => {
  const { host, player, fileStore } = await playRamp();
  fileStore.files.clear();
  await host.settle();
  expect(player.store.getState().status).toBe('failed');
});

it('stops when its recording is deleted', async () => {
  const { host, player, library, recording } = await playRamp();
  await host.settle();
  await library.deleteRecording(recording.id);
  expect(player.store.getState().status).toBe('idle');
});
