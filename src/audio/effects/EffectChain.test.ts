import { describe, expect, it, vi } from 'vitest';
import { createTestMixer } from '../../../dev/native-audio-host/createTestMixer';
import {
  createSine,
  findOnsets,
  measurePeak,
  measureRms,
} from '../../../dev/native-audio-host/signals';

/** Holds an effect on deck A at 144 BPM, with a downbeat on frame 1000. */
function holdEffect(name) {
  const { host, mixer, channelA, backend, playLoop } = createTestMixer();
  const { effects } = mixer;
  const setBeatLength = beatLengthFrames =>
    effects.setBeatClock('A', { beatLengthFrames, beatFrame: 1000 });
  const playSignal = samples => playLoop(channelA.stemInputs.vocal, samples);
  function playImpulse() {
    const samples = new Float32Array(4800).fill(1, 0, 1);
    playSignal(samples).stop((backend.getCurrentFrame() + 2400) / 48_000);
  }
  setBeatLength(20_000);
  effects.toggleTargetDeck('B');
  effects.pressEffect(name);
  return { host, effects, setBeatLength, playSignal, playImpulse };
}

function expectFramesNear(frames, expectedFrames, toleranceFrames) {
  const snappedFrames = frames.map((frame, index) =>
    Math.abs(frame - expectedFrames[index]) <= toleranceFrames
      ? expectedFrames[index]
      : frame,
  );
  expect(snappedFrames).toEqual(expectedFrames);
}

/** Returns the middle frame of each span in which a tone of amplitude 0.4 is 20 dB down. */
function findNotches(samples) {
  const isNotched = Float32Array.from(
    { length: samples.length / 132 },
    (_, index) =>
      Number(
        measurePeak(samples.subarray(132 * index, 132 * (index + 1))) < 0.04,
      ),
  );
  return findOnsets(isNotched, 0.5).map(
    index => 66 * (index + isNotched.indexOf(0, index)),
  );
}

describe('echo', () => {
  it('repeats every three quarters of a beat, each time at 55%', async () => {
    const { host, playImpulse } = holdEffect('echo');
    await host.advance(4800);
    playImpulse();

    const [output] = await host.render(110_000);

    expect(findOnsets(output, 0.001)).toEqual([
      0, 15_000, 30_000, 45_000, 60_000, 75_000, 90_000,
    ]);
    for (let frame = 15_000; frame <= 90_000; frame += 15_000) {
      expect(output[frame] / output[frame - 15_000]).toBeCloseTo(0.55, 4);
    }
  });

  it.each([
    [16_000, 12_000],
    [80_000, 30_000],
  ])(
    'follows a change to a beat of %i frames with a spacing of %i',
    async (beatLengthFrames, spacingFrames) => {
      const { host, setBeatLength, playImpulse } = holdEffect('echo');
      setBeatLength(beatLengthFrames);
      await host.advance(4800);
      playImpulse();

      const [output] = await host.render(2.5 * spacingFrames);

      expect(findOnsets(output, 0.001)).toEqual([
        0,
        spacingFrames,
        2 * spacingFrames,
      ]);
    },
  );

  it('keeps repeating after release and takes no new input', async () => {
    const { host, effects, playImpulse } = holdEffect('echo');
    await host.advance(4800);
    playImpulse();
    await host.advance(3200);
    effects.releaseEffect('echo');
    await host.advance(3200);
    playImpulse();

    const [output] = await host.render(32_000);

    expect(findOnsets(output, 0.001)).toEqual([
      0,
      15_000 - 6400,
      30_000 - 6400,
    ]);
  });
});

describe('reverb', () => {
  async function renderTail() {
    const { host, effects, playImpulse } = holdEffect('reverb');
    await host.advance(4800);
    playImpulse();
    await host.advance(128);
    effects.releaseEffect('reverb');
    return host.render(76_800);
  }

  it('has no silent gap of 10 ms in its tail', async () => {
    const [tail] = await renderTail();
    for (let frame = 0; frame < tail.length; frame += 480) {
      expect(measurePeak(tail.subarray(frame, frame + 480))).toBeGreaterThan(
        1e-5,
      );
    }
  });

  it('decays by about 24 dB per second after release', async () => {
    const [tail] = await renderTail();
    const ratio =
      measureRms(tail.subarray(57_600, 76_800)) /
      measureRms(tail.subarray(9600, 28_800));
    expect(Math.abs(20 * Math.log10(ratio) + 24)).toBeLessThan(3);
  });

  it('gives a centred input an uncorrelated left and right', async () => {
    const [left, right] = await renderTail();
    const covariance =
      left.reduce((sum, sample, frame) => sum + sample * right[frame], 0) /
      left.length;
    expect(
      Math.abs(covariance) / (measureRms(left) * measureRms(right)),
    ).toBeLessThan(0.2);
  });
});

describe('gate', () => {
  // The smoothing delays each edge by 1.3 ms.
  const TOLERANCE_FRAMES = 96;

  it('opens on every eighth note and is silent for its second half', async () => {
    const { host, playSignal } = holdEffect('gate');
    playSignal(Float32Array.of(1, 1));

    const [output] = await host.render(48_000);

    expectFramesNear(
      findOnsets(output, 0.4),
      [0, 1000, 11_000, 21_000, 31_000, 41_000],
      TOLERANCE_FRAMES,
    );
    expect(output[15_500]).toBeCloseTo(0.8, 3);
    expect(measurePeak(output.subarray(16_500, 20_900))).toBeLessThan(0.001);
  });

  it('recovers its phase after the JS thread stalls during a tempo change', async () => {
    const { host, setBeatLength, playSignal } = holdEffect('gate');
    playSignal(Float32Array.of(1, 1));
    vi.spyOn(host.backend, 'createBufferSource').mockImplementationOnce(() => {
      host.renderStalled(3200);
      return host.nativeBackend.createBufferSource();
    });
    setBeatLength(24_000);
    await host.advance(6400);

    const [output] = await host.render(19_200);

    expectFramesNear(
      findOnsets(output, 0.4),
      [13_000 - 9600, 25_000 - 9600],
      TOLERANCE_FRAMES,
    );
  });

  it('stays on the beat 10 s after a tempo change', async () => {
    const { host, setBeatLength, playSignal } = holdEffect('gate');
    playSignal(Float32Array.of(1, 1));
    setBeatLength(22_857.14);
    await host.advance(480_000);

    const [output] = await host.render(24_000);

    const expectedFrames = [21, 21.5, 22].map(
      beatIndex => 1000 + beatIndex * 22_857.14 - 480_000,
    );
    expectFramesNear(findOnsets(output, 0.4), expectedFrames, TOLERANCE_FRAMES);
  });
});

// Halfway through its sweep, on beats 2 and 4, the flanger delays by 132 frames, which is half a period
// of 182 Hz, and the phaser's three stages each invert 1 kHz.
describe.each([
  ['flanger', 264],
  ['phaser', 48],
])('%s', (name, periodFrames) => {
  it.each([20_000, 30_000])(
    'moves a notch over a tone on beats 2 and 4 of %i frames',
    async beatLengthFrames => {
      const { host, setBeatLength, playSignal } = holdEffect(name);
      playSignal(createSine(48_000 / periodFrames, 0.5, periodFrames));
      setBeatLength(beatLengthFrames);

      const [output] = await host.render(6 * beatLengthFrames);

      const expectedFrames = [1, 3, 5].map(
        beatIndex => 1000 + beatIndex * beatLengthFrames,
      );
      expectFramesNear(findNotches(output), expectedFrames, 1200);
    },
  );
});

describe('bitcrush', () => {
  it('quantizes to steps of 1/16', async () => {
    const { host, playSignal } = holdEffect('bitcrush');
    playSignal(Float32Array.of(0.02, 0.05, 0.3, -0.52));
    await host.advance(4800);

    const [output] = await host.render(128);

    const stepCounts = Array.from(
      output.subarray(0, 4),
      sample => (sample / 0.8) * 16,
    );
    expect(stepCounts).toEqual(
      [0, 1, 5, -8].map(stepCount => expect.closeTo(stepCount, 3)),
    );
  });
});
