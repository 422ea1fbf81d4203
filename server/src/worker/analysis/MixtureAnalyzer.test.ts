import { describe, expect, it } from 'vitest';
import {
  synthesizeChord,
  synthesizeNoise,
  synthesizeTrack,
} from '../../../dev/signals/synthesizeTrack.js';
import { CAMELOT_KEYS } from '../../models/camelot.js';
import { concatenateStereoPcm, SAMPLE_RATE, sliceStereoPcm } from '../pcm.js';
import { MixtureAnalyzer } from './MixtureAnalyzer.js';

const GRID_TOLERANCE_MS = 5;

function analyzePcm(pcm, chunkLength = SAMPLE_RATE) {
  const analyzer = new MixtureAnalyzer();
  for (let start = 0; start < pcm[0].length; start += chunkLength) {
    analyzer.write(sliceStereoPcm(pcm, start, start + chunkLength));
  }
  return analyzer.finish();
}

function createTrack(options) {
  return synthesizeTrack({
    bpm: 120,
    durationSec: 40,
    startSec: 0.3,
    ...options,
  });
}

function analyzeTrack(options) {
  return analyzePcm(createTrack(options));
}

describe('tempo', () => {
  it.each([70, 72, 90, 100, 124, 140, 160, 174, 180])(
    'finds %i BPM in its own octave',
    bpm => {
      expect(analyzeTrack({ bpm })).toMatchObject({
        bpm,
        isGridConfident: true,
      });
    },
  );

  it.each([93.33, 127.9])('keeps the fraction of %f BPM', bpm => {
    expect(analyzeTrack({ bpm }).bpm).closeTo(bpm, 0.02);
  });

  it('is still on the beat at the end of a 15-minute track', () => {
    const { bpm, gridOffsetMs } = analyzeTrack({
      bpm: 124.987,
      durationSec: 900,
    });

    const lastBeat = 1872;
    expect(gridOffsetMs + (lastBeat * 60000) / bpm).closeTo(
      300 + (lastBeat * 60000) / 124.987,
      GRID_TOLERANCE_MS,
    );
  });
});

describe('first downbeat', () => {
  it.each([72, 126, 174])(
    'stays on the beat under loud off-beat hi-hats at %i BPM',
    bpm => {
      const analysis = analyzeTrack({ bpm, offBeatHatGain: 1 });

      expect(analysis.bpm).toBe(bpm);
      expect(analysis.gridOffsetMs).closeTo(300, GRID_TOLERANCE_MS);
    },
  );

  it.each([
    [1, 800],
    [2, 1300],
    [3, 1800],
  ])('follows a pickup of %i beats', (pickupBeatCount, expectedMs) => {
    expect(analyzeTrack({ pickupBeatCount }).gridOffsetMs).closeTo(
      expectedMs,
      GRID_TOLERANCE_MS,
    );
  });

  it('is at the start when the first sample is on a downbeat', () => {
    expect(analyzeTrack({ startSec: 0 }).gridOffsetMs).closeTo(
      0,
      GRID_TOLERANCE_MS,
    );
  });

  it('is the next bar line when the file starts in the middle of a bar', () => {
    const pcm = createTrack({ startSec: 0 }).map(channel =>
      channel.subarray(0.6 * SAMPLE_RATE),
    );

    expect(analyzePcm(pcm).gridOffsetMs).closeTo(1400, GRID_TOLERANCE_MS);
  });

  it('is the first click of a click track, even after more than a bar of silence', () => {
    const clicks = new Float32Array(30 * SAMPLE_RATE);
    for (let timeSec = 3; timeSec < 30; timeSec += 0.5)
      clicks[timeSec * SAMPLE_RATE] = 1;

    const { bpm, gridOffsetMs } = analyzePcm([clicks, clicks]);

    expect(bpm).toBe(120);
    expect(gridOffsetMs + 2000).closeTo(3000, GRID_TOLERANCE_MS);
  });
});

describe('key', () => {
  it.each([
    ['8A', 57, 'minor'],
    ['8B', 60, 'major'],
    ['5A', 60, 'minor'],
    ['11A', 54, 'minor'],
    ['5B', 63, 'major'],
    ['1B', 59, 'major'],
  ])('is %s for MIDI note %i %s', (expected, tonicNote, mode) => {
    expect(analyzeTrack({ tonicNote, mode, durationSec: 16 }).key).toBe(
      expected,
    );
  });

  it.each([-40, 40])(
    'does not change with a tuning offset of %i cents',
    cents => {
      expect(
        analyzeTrack({ tonicNote: 57 + cents / 100, durationSec: 16 }).key,
      ).toBe('8A');
    },
  );
});

describe('confidence', () => {
  it.each([
    ['no samples', () => new Float32Array(0)],
    ['silence', () => new Float32Array(20 * SAMPLE_RATE)],
    ['a constant offset', () => new Float32Array(20 * SAMPLE_RATE).fill(0.5)],
    ['noise', () => synthesizeNoise(30)],
    ['a sustained note', () => synthesizeChord([33], 20)],
    ['a sustained chord', () => synthesizeChord([57, 60, 64], 20)],
    ['a 5 ms clip', () => synthesizeNoise(0.005)],
    ['a 0.4 s clip', () => createTrack({ durationSec: 0.4 })[0]],
    ['a 3 s clip', () => createTrack({ durationSec: 3 })[0]],
  ])('is low for %s, with every value in range', (_, createSamples) => {
    const samples = createSamples();

    const analysis = analyzePcm([samples, samples]);

    expect(analysis.isGridConfident).toBe(false);
    expect(analysis.bpm).within(69, 181);
    expect(analysis.gridOffsetMs).within(
      0,
      (samples.length * 1000) / SAMPLE_RATE,
    );
    expect(CAMELOT_KEYS).toContain(analysis.key);
  });

  it('is low when the tempo changes', () => {
    const parts = [118, 120, 122, 124].map(bpm =>
      createTrack({ bpm, startSec: 0, durationSec: (32 * 60) / bpm }),
    );

    expect(analyzePcm(concatenateStereoPcm(parts)).isGridConfident).toBe(false);
  });
});

describe('invariance', () => {
  it('gives the same result for any chunk length', () => {
    const pcm = createTrack({ bpm: 111.1 });

    expect(analyzePcm(pcm, 333)).toEqual(analyzePcm(pcm, pcm[0].length));
  });

  it('gives the same result 48 dB lower', () => {
    const pcm = createTrack({ bpm: 111.1 });
    const quietPcm = pcm.map(channel => channel.map(sample => sample / 256));

    expect(analyzePcm(quietPcm)).toEqual(analyzePcm(pcm));
  });
});
