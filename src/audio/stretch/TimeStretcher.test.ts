import { describe, expect, it } from 'vitest';
import { findPulseIndexes } from '../../../dev/testing/engine/measurements';
import {
  createPulses,
  createSignalSource,
  createStemTones,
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
