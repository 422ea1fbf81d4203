import { describe, expect, it } from 'vitest';
import {
  createTestHost,
  createTestMixer,
} from '../../../dev/native-audio-host/createTestMixer';
import {
  findOnsets,
  measureMaxError,
  measurePeak,
  measureRms,
} from '../../../dev/native-audio-host/signals';
import { SAMPLE_NAMES } from './sampleNames';
import { Sampler } from './Sampler';

async function createSampler() {
  const setup = createTestMixer();
  const sampler = new Sampler(setup.backend, setup.mixer.masterInput);
  await sampler.loadSamples();
  return { ...setup, sampler };
}

describe('Sampler', () => {
  it.each(SAMPLE_NAMES)('sounds %s within 1 ms', async name => {
    const { host, sampler } = await createSampler();
    sampler.playSample(name);
    const [output] = await host.render(128);
    expect(findOnsets(output, 0.001)[0]).toBeLessThan(48);
  });

  it('sums overlapping hits', async () => {
    const { host, backend, sampler } = await createSampler();
    const bell = (await backend.decodeSample('bell')).getChannelData(0);
    sampler.playSample('bell');
    await host.advance(1280);
    sampler.playSample('bell');

    const [output] = await host.render(6400);

    const expected = output.map(
      (_, frame) => 0.8 * (bell[frame] + bell[frame + 1280]),
    );
    expect(measureMaxError(output, expected)).toBeLessThan(1e-6);
  });

  it('frees the PCM of finished hits', async () => {
    const { host, sampler } = await createSampler();
    // 100 copies of the hat take 7.7 MB. The library frees them on another thread.
    for (let hitIndex = 0; hitIndex < 100; hitIndex++) {
      sampler.playSample('hat');
      host.renderStalled(128);
    }
    host.renderStalled(24_000);
    const peakBytes = host.getAllocatedBytes();

    sampler.playSample('hat');
    host.renderStalled(256);

    await expect
      .poll(() => peakBytes - host.getAllocatedBytes(), { timeout: 30_000 })
      .toBeGreaterThan(6e6);
  });
});

describe('kit', () => {
  /** Subtracts the DFT bins below 400 Hz from the total, by Parseval's theorem. */
  function measurePowerAbove400Hz(samples) {
    let power = measureRms(samples) ** 2;
    for (let bin = 0; (bin * 48_000) / samples.length < 400; bin++) {
      let [real, imaginary] = [0, 0];
      for (let frame = 0; frame < samples.length; frame++) {
        const angle = (2 * Math.PI * bin * frame) / samples.length;
        real += samples[frame] * Math.cos(angle);
        imaginary += samples[frame] * Math.sin(angle);
      }
      power -=
        (bin === 0 ? 1 : 2) *
        (Math.hypot(real, imaginary) / samples.length) ** 2;
    }
    return power;
  }

  async function decodeSamples(names) {
    const { backend } = createTestHost();
    const buffers = await Promise.all(names.map(backend.decodeSample));
    return buffers.map(buffer => buffer.getChannelData(0));
  }

  it.each(SAMPLE_NAMES)(
    'gives %s at least 0.3 of its energy above 400 Hz',
    async name => {
      const [samples] = await decodeSamples([name]);
      expect(
        measurePowerAbove400Hz(samples) / measureRms(samples) ** 2,
      ).toBeGreaterThanOrEqual(0.3);
    },
  );

  it('has levels above 400 Hz within 6 dB of each other over the first 200 ms', async () => {
    const kit = await decodeSamples(SAMPLE_NAMES);
    const levelsDb = kit.map(
      samples =>
        10 * Math.log10(measurePowerAbove400Hz(samples.subarray(0, 9600))),
    );
    expect(Math.max(...levelsDb) - Math.min(...levelsDb)).toBeLessThan(6);
  });

  it('ends every sample in silence', async () => {
    for (const samples of await decodeSamples(SAMPLE_NAMES)) {
      expect(measurePeak(samples.subarray(-16))).toBeLessThan(0.001);
    }
  });
});
