import { describe, expect, it } from 'vitest';
import { mapStems } from '../../models/stems.js';
import { SAMPLE_RATE } from '../pcm.js';
import { StemAnalyzer } from './StemAnalyzer.js';

const SILENCE = {};
const PADS = { melody: 0.1 };
const GROOVE = { drums: 0.1, bass: 0.1, melody: 0.1 };
const VERSE = { ...GROOVE, vocal: 0.15 };
const FULL = { drums: 0.3, bass: 0.3, melody: 0.2 };

/** Each part is a duration in seconds and the stems' levels. At 120 BPM a bar lasts 2 s and a phrase 8 s. */
function analyzeParts(parts, gridOffsetMs = 0) {
  const analyzer = new StemAnalyzer();
  for (const [durationSec, levels] of parts) {
    analyzer.write(
      mapStems(stem => {
        const samples = new Float32Array(
          Math.round(durationSec * SAMPLE_RATE),
        ).fill(levels[stem] ?? 0);
        return [samples, samples];
      }),
    );
  }
  return analyzer.finish({ bpm: 120, gridOffsetMs });
}

describe('marks', () => {
  it('names the sections of a full arrangement, the drop first', () => {
    const { marks } = analyzeParts([
      [16, PADS],
      [16, VERSE],
      [16, FULL],
      [16, PADS],
      [16, FULL],
      [16, GROOVE],
    ]);

    expect(marks).toEqual([
      { name: 'Drop', positionMs: 32000 },
      { name: 'Intro', positionMs: 0 },
      { name: 'Vocal', positionMs: 16000 },
      { name: 'Break', positionMs: 48000 },
      { name: 'Outro', positionMs: 80000 },
    ]);
  });

  it('counts bars from gridOffsetMs', () => {
    const { marks } = analyzeParts(
      [
        [16.7, PADS],
        [16, FULL],
      ],
      700,
    );

    expect(marks).toEqual([
      { name: 'Drop', positionMs: 16700 },
      { name: 'Intro', positionMs: 700 },
    ]);
  });

  it('keeps the drop on the phrase boundary after a one-bar drum fill', () => {
    const { marks } = analyzeParts([
      [14, PADS],
      [2, { drums: 0.4, melody: 0.1 }],
      [16, FULL],
      [16, PADS],
    ]);

    expect(marks[0]).toEqual({ name: 'Drop', positionMs: 16000 });
  });

  it('follows a phrase of irregular length', () => {
    const { marks } = analyzeParts([
      [16, PADS],
      [20, FULL],
      [16, PADS],
    ]);

    expect(marks).toEqual([
      { name: 'Drop', positionMs: 16000 },
      { name: 'Intro', positionMs: 0 },
      { name: 'Outro', positionMs: 36000 },
    ]);
  });

  it('puts the break on the sparsest section', () => {
    const { marks } = analyzeParts([
      [8, FULL],
      [8, GROOVE],
      [8, FULL],
      [8, PADS],
      [8, FULL],
    ]);

    expect(marks).toContainEqual({ name: 'Break', positionMs: 24000 });
  });

  it('puts the intro after leading silence', () => {
    const { marks } = analyzeParts([
      [6, SILENCE],
      [32, FULL],
    ]);

    expect(marks).toEqual([{ name: 'Intro', positionMs: 6000 }]);
  });

  it('proposes one mark when the vocal starts with the track', () => {
    expect(analyzeParts([[32, VERSE]]).marks).toEqual([
      { name: 'Intro', positionMs: 0 },
    ]);
  });

  it.each([
    ['no samples', []],
    ['silence', [[20, SILENCE]]],
    ['a clip that ends before its first downbeat', [[0.2, FULL]]],
  ])('proposes a mark at 0 for %s', (_, parts) => {
    expect(analyzeParts(parts, 500)).toEqual({
      isVocal: false,
      marks: [{ name: 'Intro', positionMs: 0 }],
    });
  });
});

describe('isVocal', () => {
  it('is true for a track with one verse', () => {
    expect(
      analyzeParts([
        [48, FULL],
        [16, VERSE],
      ]).isVocal,
    ).toBe(true);
  });

  it('is true for a quiet a cappella', () => {
    expect(analyzeParts([[16, { vocal: 0.002 }]]).isVocal).toBe(true);
  });

  it('is false when other instruments leak into the vocal stem', () => {
    expect(analyzeParts([[32, { ...FULL, vocal: 0.02 }]]).isVocal).toBe(false);
  });

  it('is false for a single shout', () => {
    expect(
      analyzeParts([
        [30, FULL],
        [2, { vocal: 0.3 }],
        [32, FULL],
      ]).isVocal,
    ).toBe(false);
  });
});
