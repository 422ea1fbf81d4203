import { describe, expect, it } from 'vitest';
import { createTestMixer } from '../../../dev/native-audio-host/createTestMixer';
import {
  createSine,
  measureAmplitude,
  measureMaxError,
  measurePeak,
} from '../../../dev/native-audio-host/signals';

describe('master', () => {
  it('passes a full-scale deck in stereo at a gain of 0.8, without delay', async () => {
    const { host, channelA, playLoop } = createTestMixer();
    playLoop(
      channelA.stemInputs.drums,
      createSine(100, 1, 4800),
      createSine(5000, 1, 4800),
    );

    const [left, right] = await host.render(6400);

    expect(measureMaxError(left, createSine(100, 0.8, 6400))).toBeLessThan(
      1e-6,
    );
    expect(measureMaxError(right, createSine(5000, 0.8, 6400))).toBeLessThan(
      1e-6,
    );
  });

  it.each([
    [0, 0],
    [0.35, 0.2],
    [1, 1.633],
  ])('at volume %f has a gain of %f', async (volume, expectedGain) => {
    const { mixer, channelA, playLoop, renderSettled } = createTestMixer();
    playLoop(channelA.stemInputs.drums, createSine(100, 0.4, 480));
    mixer.setMasterVolume(volume);
    expect(measurePeak((await renderSettled())[0]) / 0.4).toBeCloseTo(
      expectedGain,
      2,
    );
  });

  it('saturates an overload below full scale, where the destination would rescale it', async () => {
    const { channelA, playLoop, renderSettled } = createTestMixer();
    playLoop(channelA.stemInputs.bass, createSine(100, 10, 480));

    const [output] = await renderSettled();

    expect(measurePeak(output)).toBeCloseTo(0.98, 3);
    expect(output[1]).toBeCloseTo(8 * Math.sin((2 * Math.PI) / 480), 5);
  });

  it('is silent after disposal', async () => {
    const { mixer, channelA, playLoop, renderSettled } = createTestMixer();
    playLoop(channelA.stemInputs.bass, createSine(100, 1, 480));
    mixer.dispose();
    expect(measurePeak((await renderSettled())[0])).toBe(0);
  });
});

describe('meters', () => {
  // 21 dB below full scale, which is half of the meters' range.
  const HALF_SCALE_AMPLITUDE = 0.0891;

  it('reads a deck before the crossfader and the master after it', async () => {
    const { mixer, channelA, channelB, playLoop, renderSettled } =
      createTestMixer();
    playLoop(
      channelA.stemInputs.bass,
      createSine(100, HALF_SCALE_AMPLITUDE, 480),
    );
    mixer.crossfader.setPosition(1);
    await renderSettled();

    expect(channelA.getLevel()).toBeCloseTo(0.5, 2);
    expect(channelB.getLevel()).toBe(0);
    expect(mixer.getMasterLevel()).toBe(0);
  });

  it('reads each stem after its fader and mute', async () => {
    const { channelA, playLoop, renderSettled } = createTestMixer();
    const tone = createSine(100, 2 * HALF_SCALE_AMPLITUDE, 480);
    playLoop(channelA.stemInputs.bass, tone);
    playLoop(channelA.stemInputs.drums, tone);
    channelA.setStemGain('bass', 0.5);
    channelA.toggleStemMute('drums');
    await renderSettled();

    expect(channelA.getStemLevel('bass')).toBeCloseTo(0.5, 2);
    expect(channelA.getStemLevel('drums')).toBe(0);
  });

  it('falls by 60 dB per second after the signal ends', async () => {
    const { host, mixer, channelA, playLoop, renderSettled } =
      createTestMixer();
    const source = playLoop(
      channelA.stemInputs.bass,
      createSine(100, HALF_SCALE_AMPLITUDE / 0.8, 480),
    );
    await renderSettled();
    expect(mixer.getMasterLevel()).toBeCloseTo(0.5, 2);

    source.stop();
    await host.advance(9600);

    expect(mixer.getMasterLevel()).toBeCloseTo(0.5 - 12 / 42, 2);
  });
});

describe('cue and preview buses', () => {
  /** Deck A (500 Hz) is on the master, deck B (1 kHz) is cued and faded out, and a preview plays 2 kHz. */
  function playAllBuses(cueAmplitude) {
    const setup = createTestMixer();
    const { mixer, channelA, channelB, playLoop } = setup;
    playLoop(channelA.stemInputs.vocal, createSine(500, 0.25, 480));
    playLoop(channelB.stemInputs.vocal, createSine(1000, cueAmplitude, 480));
    playLoop(mixer.previewInput, createSine(2000, 0.25, 480));
    mixer.crossfader.setPosition(-1);
    channelB.toggleCue();
    return setup;
  }

  function measureTones(samples) {
    return [500, 1000, 2000].map(frequencyHz =>
      Number(measureAmplitude(samples, frequencyHz).toFixed(5)),
    );
  }

  it('plays the master and the preview on both sides while split cue is off', async () => {
    const { renderSettled } = playAllBuses(0.25);
    expect((await renderSettled()).map(measureTones)).toEqual([
      [0.2, 0, 0.2],
      [0.2, 0, 0.2],
    ]);
  });

  it('splits into the master on the left, and the cued deck and the preview on the right', async () => {
    const { mixer, renderSettled } = playAllBuses(0.25);
    mixer.setSplitCue(true);
    expect((await renderSettled()).map(measureTones)).toEqual([
      [0.2, 0, 0],
      [0, 0.2, 0.2],
    ]);
  });

  it('applies the master volume to the preview', async () => {
    const { mixer, renderSettled } = playAllBuses(0.25);
    mixer.setMasterVolume(0.35);
    expect(measureTones((await renderSettled())[0])).toEqual([0.05, 0, 0.05]);
  });

  it('keeps the level of the headphones when the master volume is 0', async () => {
    const { mixer, renderSettled } = playAllBuses(0.25);
    mixer.setSplitCue(true);
    mixer.setMasterVolume(0);
    expect((await renderSettled()).map(measureTones)).toEqual([
      [0, 0, 0],
      [0, 0.2, 0.2],
    ]);
  });

  it('applies the last of 101 cue toggles that were made while split cue was off', async () => {
    const { host, mixer, channelB, renderSettled } = playAllBuses(0.25);
    for (let toggleIndex = 0; toggleIndex < 101; toggleIndex++) {
      channelB.toggleCue();
      host.renderStalled(128);
    }
    mixer.setSplitCue(true);
    expect(measureTones((await renderSettled())[1])).toEqual([0, 0, 0.2]);
  });

  it('saturates an overloaded preview below full scale', async () => {
    const { mixer, playLoop, renderSettled } = createTestMixer();
    playLoop(mixer.previewInput, createSine(100, 10, 480));
    expect(measurePeak((await renderSettled())[0])).toBeCloseTo(0.98, 3);
  });

  it('leaves the master unaltered when the cued deck overloads', async () => {
    const { mixer, renderSettled } = playAllBuses(8);
    mixer.setSplitCue(true);
    const [left] = await renderSettled();
    expect(
      measureMaxError(left, createSine(500, 0.2, left.length)),
    ).toBeLessThan(1e-6);
  });
});
