// Behaviours of react-native-audio-api that the engine relies on. Run these first after an upgrade.
import { describe, expect, it } from 'vitest';
import { convertFrameToTime } from '../../src/audio/graph/time';
import { createTestHost } from './createTestMixer';
import { createSine, encodeWav, findOnsets, measureMaxError } from './signals';

function createRamp(startFrame, frameCount) {
  return Float32Array.from(
    { length: frameCount },
    (_, index) => (startFrame + index) / 1000,
  );
}

describe('graph', () => {
  it.each(['createGain', 'createBus'])(
    'gives both branches of a node from %s the same samples',
    async factoryName => {
      const { host, backend, playLoop } = createTestHost();
      const branchPoint = backend[factoryName]();
      playLoop(branchPoint, Float32Array.of(0.2, 0.2));
      playLoop(branchPoint, Float32Array.of(0.3, 0.3));
      for (const gain of [0.2, 0.6]) {
        branchPoint
          .connect(backend.createGain(gain))
          .connect(backend.destination);
      }
      expect((await host.render(256))[0][200]).toBeCloseTo(0.4, 6);
    },
  );

  it('starts sources on the exact frame', async () => {
    const { host, backend, createBuffer } = createTestHost();
    const startFrames = Array.from(
      { length: 100 },
      (_, index) => 27 + 101 * index,
    );
    for (const frame of startFrames) {
      const source = backend.createBufferSource();
      source.buffer = createBuffer(Float32Array.of(1, 0));
      source.connect(backend.destination);
      source.start(convertFrameToTime(frame));
    }
    expect(findOnsets((await host.render(10_240))[0], 0.5)).toEqual(
      startFrames,
    );
  });
});

describe('queue source', () => {
  it('interpolates across copies of one reused buffer at a rate from a connected signal', async () => {
    const { host, backend, createBuffer } = createTestHost();
    const source = backend.createQueueSource();
    const buffer = createBuffer(new Float32Array(100));
    for (const startFrame of [0, 100, 200]) {
      buffer.getChannelData(0).set(createRamp(startFrame, 100));
      source.enqueueBuffer(buffer);
    }
    const rate = backend.createConstantSource(1.08);
    source.playbackRate.value = 0;
    rate.connect(source.playbackRate);
    rate.start();
    source.connect(backend.destination);
    source.start(0, 0.5 / 48_000);

    const [output] = await host.render(256);

    const expected = output.map((_, frame) => (0.5 + 1.08 * frame) / 1000);
    expect(measureMaxError(output, expected)).toBeLessThan(1e-6);
  });

  it('obeys the last of several stop times', async () => {
    const { host, backend, createBuffer } = createTestHost();
    const source = backend.createQueueSource();
    source.enqueueBuffer(createBuffer(createRamp(1, 900)));
    source.connect(backend.destination);
    source.start(0, 0);
    source.stop(convertFrameToTime(200));
    source.stop(convertFrameToTime(300));

    expect((await host.render(512))[0].indexOf(0)).toBe(300);
  });
});

describe('decoder', () => {
  it('reads a file URI with escaped characters', async () => {
    const { decodeBytes } = createTestHost();
    const tone = createSine(1000, 0.5, 480);
    const buffer = await decodeBytes(encodeWav([tone, tone]), 'Été 50% #2.wav');
    expect(measureMaxError(tone, buffer.getChannelData(1))).toBeLessThan(
      1 / 32_768,
    );
  });
});

describe('patch', () => {
  it('interpolates correctly in reverse', async () => {
    const { host, backend, createBuffer } = createTestHost();
    const source = backend.createBufferSource();
    source.buffer = createBuffer(createRamp(0, 900));
    source.playbackRate.value = -0.25;
    source.connect(backend.destination);
    source.start(0, 480 / 48_000);

    const [output] = await host.render(256);

    const expected = output.map((_, frame) => (480 - 0.25 * frame) / 1000);
    expect(measureMaxError(output, expected)).toBeLessThan(1e-6);
  });

  it('decodes from a copy of an ArrayBuffer, which is how Android loads the kit', async () => {
    const { backend } = createTestHost();
    const tone = createSine(1000, 0.5, 48_000);
    const bytes = new Uint8Array(encodeWav([tone, tone]));

    const decode = backend.destination.context.decodeAudioData(bytes.buffer);
    bytes.fill(0);

    expect(
      measureMaxError(tone, (await decode).getChannelData(0)),
    ).toBeLessThan(1 / 32_768);
  });

  it.each(['', 'not audio'])(
    'rejects a file that contains "%s" without aborting',
    async text => {
      const { decodeBytes } = createTestHost();
      await expect(
        decodeBytes(new TextEncoder().encode(text)),
      ).rejects.toThrow();
    },
  );
});
