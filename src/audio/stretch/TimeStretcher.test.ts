import { describe, expect, it } from 'vitest';
import {
  findPulseIndexes,
  findPulses,
  measurePitchCents,
} from '../../../dev/testing/engine/measurements';
import {
  createPulses,
  createSignalSource,
  createStemTones,
  createTone,
} from '../../../dev/testing/engine/stemSignals';
import { STEM_NAMES } from '../../models/stems';
import { readPcm } from '../streaming/PcmSource';
import { TimeStretcher } from './TimeStretcher';

describe.each([0.77, 0.92, 1.2])('at ratio %d', ratio => {
  it.each([
    ['triplets', 120, 0, 3],
    ['sixteenths that are 8 ms early', 120, -8, 4],
    ['sixteenths at 70 BPM', 70, 0, 4],
    ['sixteenths at 180 BPM', 180, 0, 4],
  ])('plays every drum hit once for %s', (_, bpm, hitOffsetMs, hitsPerBeat) => {
    const source = createSignalSource(
      createPulses(
        { bpm, gridOffsetMs: 60 + hitOffsetMs },
        'drums',
        hitsPerBeat,
      ),
    );
    const stretcher = new TimeStretcher(
      source,
      { ratio, grid: { bpm, gridOffsetMs: 60 } },
      0,
    );

    const [left] = readPcm(stretcher, 'drums', 0, 5 * 48_000);

    expect(findPulseIndexes(left).slice(0, 16)).toEqual(
      Array.from({ length: 16 }, (_item, index) => index),
    );
  });
});

describe.each([0.92, 1.08, 1.2])('sub-bass at ratio %d', ratio => {
  // A beat is 20,000 frames.
  const grid = { bpm: 144, gridOffsetMs: 0 };

  function stretchBass(bass, sourceFrameCount) {
    const stretcher = new TimeStretcher(
      createSignalSource({ bass }),
      { ratio, grid },
      0,
    );
    return readPcm(
      stretcher,
      'bass',
      0,
      Math.round(sourceFrameCount / ratio),
    )[0];
  }

  it.each([30.9, 32.7, 36.7, 41.2, 43.7, 49])(
    'keeps a sustained note of %d Hz within 1 cent',
    frequencyHz => {
      const output = stretchBass(createTone(frequencyHz), 96_000);

      expect(Math.abs(measurePitchCents(output, frequencyHz))).toBeLessThan(1);
    },
  );

  it('keeps a note of 33 Hz with an asymmetric waveform within 1 cent', () => {
    const tones = [33, 66, 99].map(createTone);

    const output = stretchBass(
      frame => tones[0](frame) + tones[1](frame) / 2 + tones[2](frame) / 3,
      96_000,
    );

    expect(Math.abs(measurePitchCents(output, 33))).toBeLessThan(1);
  });

  it('keeps a sustained note above the sub-bass within 10 ms of every grid line', () => {
    const stretcher = new TimeStretcher(
      createSignalSource({ bass: createTone(82.4) }),
      { ratio, grid },
      0,
    );

    for (let lineFrame = 5000; lineFrame < 100_000; lineFrame += 5000) {
      const { bass } = stretcher.getDisplacementFrames(lineFrame / ratio);
      expect(Math.abs(bass)).toBeLessThan(480);
    }
  });

  it.each([33, 41])(
    'keeps each decaying note of %i Hz within 5 cents',
    frequencyHz => {
      const tone = createTone(frequencyHz);

      const output = stretchBass(
        frame => tone(frame % 40_000) * Math.exp(-(frame % 40_000) / 20_000),
        160_000,
      );

      for (const noteFrame of [0, 40_000, 80_000, 120_000]) {
        const note = output.subarray(
          (noteFrame + 1000) / ratio,
          (noteFrame + 36_000) / ratio,
        );
        expect(Math.abs(measurePitchCents(note, frequencyHz))).toBeLessThan(5);
      }
    },
  );

  it.each([
    ['on the beat', 0],
    ['between two sixteenths', 35],
  ])(
    'keeps a slice with an onset %s within 10 ms of the grid',
    (_, onsetOffsetMs) => {
      const { bass: pulses } = createPulses(
        { ...grid, gridOffsetMs: onsetOffsetMs },
        'bass',
      );
      const tone = createTone(33);

      const output = stretchBass(
        frame => pulses(frame) + tone(frame) / 10,
        235_000,
      );

      const errorsMs = findPulses(output).map(
        ({ frame }, beatIndex) =>
          Math.abs(frame - 48 * onsetOffsetMs - (20_000 * beatIndex) / ratio) /
          48,
      );
      expect(errorsMs).toHaveLength(12);
      expect(Math.max(...errorsMs)).toBeLessThan(10);
    },
  );
});

it.each([0.6, 0.92, 1.2, 1.68])(
  'reads only frames that it has checked for at ratio %d',
  ratio => {
    const tones = createSignalSource(createStemTones());
    let checkedRange;
    let uncheckedReadCount = 0;
    const source = {
      hasFrames: range => Boolean((checkedRange = range)),
      readFrames(stem, startFrame, target) {
        if (
          startFrame < checkedRange.startFrame ||
          startFrame + target[0].length > checkedRange.endFrame
        )
          uncheckedReadCount++;
        tones.readFrames(stem, startFrame, target);
      },
    };
    const stretcher = new TimeStretcher(
      source,
      { ratio, grid: { bpm: 185, gridOffsetMs: 17 } },
      0,
    );

    for (let startFrame = 0; startFrame < 96_000; startFrame += 1000) {
      stretcher.hasFrames({ startFrame, endFrame: startFrame + 1000 });
      for (const stem of STEM_NAMES) readPcm(stretcher, stem, startFrame, 1000);
    }

    expect(uncheckedReadCount).toBe(0);
  },
);
