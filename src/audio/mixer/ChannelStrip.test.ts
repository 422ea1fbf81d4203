import { describe, expect, it } from 'vitest';
import { createTestMixer } from '../../../dev/native-audio-host/createTestMixer';
import {
  createSine,
  measureAmplitude,
  measureMaxError,
  measureMaxStep,
  measurePeak,
} from '../../../dev/native-audio-host/signals';
import { mapStems, STEM_NAMES } from '../../models/stems';

const STEM_FREQUENCIES_HZ = {
  vocal: 1000,
  drums: 3000,
  bass: 100,
  melody: 500,
};

/** Plays a different tone on each stem of deck A, with an amplitude of 0.1 at the output. */
function playStems() {
  const setup = createTestMixer();
  for (const stem of STEM_NAMES) {
    setup.playLoop(
      setup.channelA.stemInputs[stem],
      createSine(STEM_FREQUENCIES_HZ[stem], 0.125, 480),
    );
  }
  async function measureStemGains() {
    const [output] = await setup.renderSettled();
    return mapStems(stem =>
      Number(
        (measureAmplitude(output, STEM_FREQUENCIES_HZ[stem]) / 0.1).toFixed(3),
      ),
    );
  }
  return { ...setup, measureStemGains };
}

/** Plays one tone on deck A, with an amplitude of 0.1 at the output. */
function playTone(frequencyHz) {
  const setup = createTestMixer();
  setup.playLoop(
    setup.channelA.stemInputs.vocal,
    createSine(frequencyHz, 0.125, 48_000),
  );
  async function measureGainDb() {
    const [output] = await setup.renderSettled();
    return 20 * Math.log10(measureAmplitude(output, frequencyHz) / 0.1);
  }
  return { ...setup, measureGainDb };
}

describe('stems', () => {
  it('scales only the stem whose fader moves', async () => {
    const { channelA, measureStemGains } = playStems();
    channelA.setStemGain('bass', 0.25);
    expect(await measureStemGains()).toEqual({
      vocal: 1,
      drums: 1,
      bass: 0.25,
      melody: 1,
    });
  });

  it('mutes on one toggle and restores the fader gain on the next', async () => {
    const { channelA, measureStemGains } = playStems();
    channelA.setStemGain('drums', 0.5);

    channelA.toggleStemMute('drums');
    expect(await measureStemGains()).toEqual({
      vocal: 1,
      drums: 0,
      bass: 1,
      melody: 1,
    });
    channelA.toggleStemMute('drums');
    expect((await measureStemGains()).drums).toBe(0.5);
  });

  it('plays only the soloed stems, even a muted one', async () => {
    const { channelA, measureStemGains } = playStems();
    channelA.toggleStemMute('bass');
    channelA.setStemSolo('bass', true);
    channelA.setStemSolo('vocal', true);
    expect(await measureStemGains()).toEqual({
      vocal: 1,
      drums: 0,
      bass: 1,
      melody: 0,
    });
  });

  it('restores the mutes when a solo ends', async () => {
    const { channelA, measureStemGains } = playStems();
    channelA.toggleStemMute('drums');
    channelA.setStemSolo('bass', true);
    await measureStemGains();
    channelA.setStemSolo('bass', false);
    expect(await measureStemGains()).toEqual({
      vocal: 1,
      drums: 0,
      bass: 1,
      melody: 1,
    });
  });

  it('resets faders, mutes and solos', async () => {
    const { channelA, measureStemGains } = playStems();
    channelA.setStemGain('vocal', 0.1);
    channelA.toggleStemMute('drums');
    channelA.setStemSolo('bass', true);
    channelA.resetStems();
    expect(await measureStemGains()).toEqual(mapStems(() => 1));
  });

  it('applies the loudness gain to every stem', async () => {
    const { channelA, measureStemGains } = playStems();
    channelA.setLoudnessGainDb(-20);
    expect(await measureStemGains()).toEqual(mapStems(() => 0.1));
  });

  it('reports the gain that is sounding during a ramp', async () => {
    const { host, channelA, playLoop } = createTestMixer();
    playLoop(channelA.stemInputs.vocal, Float32Array.of(1, 1));
    channelA.rampStemGains(
      mapStems(() => 0),
      6400,
      32_000,
    );

    const [output] = await host.render(12_800);

    expect(output[6399]).toBeCloseTo(0.8, 4);
    expect(output.at(-1)).toBeCloseTo(0.8 * 0.75, 4);
    expect(channelA.getStemGain('vocal')).toBe(0.75);
  });

  it('covers 95% of a fader move within 10 ms', async () => {
    const { host, channelA, playLoop } = createTestMixer();
    playLoop(channelA.stemInputs.vocal, Float32Array.of(1, 1));
    await host.advance(128);
    channelA.setStemGain('vocal', 0);
    const [output] = await host.render(512);
    expect(output[480]).toBeLessThan(0.05 * 0.8);
  });

  it('ends on the last of 100 fader moves made within one quantum', async () => {
    const { host, channelA, measureStemGains } = playStems();
    await host.advance(128);
    for (let step = 1; step <= 100; step++)
      channelA.setStemGain('vocal', 1 - step / 125);
    expect((await measureStemGains()).vocal).toBe(0.2);
  });

  it('follows a fader that moved while no source was playing', async () => {
    const { host, channelA, playLoop, renderSettled } = createTestMixer();
    playLoop(channelA.stemInputs.vocal, Float32Array.of(1, 1)).stop(0.01);
    for (let step = 1; step <= 100; step++) {
      channelA.setStemGain('vocal', 1 - step / 125);
      await host.advance(256);
    }
    playLoop(channelA.stemInputs.vocal, Float32Array.of(1, 1));
    expect((await renderSettled())[0][0]).toBeCloseTo(0.8 * 0.2, 5);
  });

  it('refuses NaN and keeps the previous gain', () => {
    const { channelA } = createTestMixer();
    expect(() => channelA.setStemGain('vocal', NaN)).toThrow(
      'gain must be from 0 to 1, got NaN',
    );
    expect(channelA.getStemGain('vocal')).toBe(1);
  });
});

describe('EQ', () => {
  const BAND_CENTERS = [
    ['low', 50],
    ['mid', 800],
    ['high', 10_000],
  ];

  it.each(BAND_CENTERS)(
    'moves the %s band by 12 dB each way',
    async (band, frequencyHz) => {
      const { channelA, measureGainDb } = playTone(frequencyHz);
      channelA.setEqGainDb(band, 12);
      expect(await measureGainDb()).toBeCloseTo(12, 0);
      channelA.setEqGainDb(band, -12);
      expect(await measureGainDb()).toBeCloseTo(-12, 0);
    },
  );

  it.each(BAND_CENTERS)(
    'attenuates a killed %s band by over 30 dB',
    async (band, frequencyHz) => {
      const { channelA, measureGainDb } = playTone(frequencyHz);
      channelA.toggleEqKill(band);
      expect(await measureGainDb()).toBeLessThan(-30);
    },
  );

  it.each([50, 250, 800, 2500, 10_000])(
    'sums equal bands to a flat response at %i Hz',
    async frequencyHz => {
      const { channelA, measureGainDb } = playTone(frequencyHz);
      for (const [band] of BAND_CENTERS) channelA.setEqGainDb(band, -3);
      expect(await measureGainDb()).toBeCloseTo(-3, 1);
    },
  );

  it('is digitally silent with every band killed', async () => {
    const { channelA, renderSettled } = playStems();
    for (const [band] of BAND_CENTERS) channelA.toggleEqKill(band);
    expect(measurePeak((await renderSettled())[0])).toBe(0);
  });
});

describe('filter', () => {
  it('reaches the high-pass after a long sweep of the low-pass', async () => {
    const { host, channelA, measureGainDb } = playTone(1000);
    for (let step = 1; step <= 100; step++) {
      channelA.setFilterPosition(-step / 100);
      host.renderStalled(128);
    }
    channelA.setFilterPosition(1);
    expect(await measureGainDb()).toBeLessThan(-30);
  });

  it.each([
    [-0.5, 100],
    [0.5, 8000],
  ])('at position %f passes %i Hz', async (position, frequencyHz) => {
    const { channelA, measureGainDb } = playTone(frequencyHz);
    channelA.setFilterPosition(position);
    expect(await measureGainDb()).toBeCloseTo(0, 0);
  });

  it.each([
    [-1, 1000],
    [-0.5, 10_000],
    [0.5, 50],
    [1, 1000],
  ])(
    'at position %f attenuates %i Hz by over 30 dB',
    async (position, frequencyHz) => {
      const { channelA, measureGainDb } = playTone(frequencyHz);
      channelA.setFilterPosition(position);
      expect(await measureGainDb()).toBeLessThan(-30);
    },
  );
});

describe.each([
  ['a mute', channel => channel.toggleStemMute('vocal')],
  ['a solo', (channel, isOn) => channel.setStemSolo('bass', isOn)],
  [
    'a fader jump',
    (channel, isOn) => channel.setStemGain('vocal', isOn ? 0 : 1),
  ],
  ['a kill', channel => channel.toggleEqKill('low')],
  ['the low-pass', (channel, isOn) => channel.setFilterPosition(isOn ? -1 : 0)],
  ['the high-pass', (channel, isOn) => channel.setFilterPosition(isOn ? 1 : 0)],
])('switching %s on and off', (_, applyControl) => {
  function renderSwitching(states) {
    const { channelA, renderActions } = playTone(100);
    // Each state lasts long enough for a silent branch to be disconnected.
    return renderActions(
      16_384,
      states.map(isOn => () => applyControl(channelA, isOn)),
    );
  }

  it('does not click', async () => {
    const toneStep = (0.1 * 2 * Math.PI * 100) / 48_000;
    expect(
      measureMaxStep(await renderSwitching([true, false, true])),
    ).toBeLessThan(2 * toneStep);
  });

  it('returns to the unaltered samples', async () => {
    const output = await renderSwitching([true, false]);
    const expected = createSine(100, 0.1, output.length);
    expect(
      measureMaxError(output.subarray(-4800), expected.subarray(-4800)),
    ).toBeLessThan(1e-6);
  });
});
