import { describe, expect, it } from 'vitest';
import { findNotes } from '../../test/support/generation.js';
import { composeScore } from '../worker/generation/composition/composeScore.js';
import { CATALOG_PRESETS, FACTORY_PAIRS } from './presets.js';

const getInterval = (pitch, lowerPitch) =>
  (((pitch - lowerPitch) % 12) + 12) % 12;
const getBarIndex = note =>
  Math.floor((note.startStep + note.stepCount / 2) / 16);
const sumSteps = notes => notes.reduce((sum, note) => sum + note.stepCount, 0);

it('has twelve factory tracks and four curated tracks', () => {
  expect(CATALOG_PRESETS.map(({ source }) => source)).toEqual([
    ...Array(12).fill('factory'),
    ...Array(4).fill('curated'),
  ]);
});

it('has one pair of each genre', () => {
  const genres = CATALOG_PRESETS.filter(({ pairId }) => pairId).map(
    ({ genre }) => genre,
  );

  expect(genres).toEqual(
    [
      'House',
      'Tech House',
      'Afrobeats',
      'Hip Hop',
      'Trap',
      'Drum and Bass',
    ].flatMap(genre => [genre, genre]),
  );
});

it('has tracks of about two minutes', () => {
  for (const { durationMs } of CATALOG_PRESETS)
    expect(Math.abs(durationMs - 120_000)).toBeLessThan(6000);
});

it.each([
  ['id', preset => preset.id],
  ['title', preset => preset.title],
  ['groove', preset => preset.spec.groove],
  ['set of instruments', preset => JSON.stringify(preset.spec.instruments)],
  ['cover', ({ art }) => `${art.design} ${art.palette}`],
])('gives each track its own %s', (_, getValue) => {
  expect(new Set(CATALOG_PRESETS.map(getValue)).size).toBe(16);
});

describe.each(FACTORY_PAIRS)('the $id pair', ({ vocal, instrumental }) => {
  const vocalScore = composeScore(vocal.spec);
  const partnerScore = composeScore(instrumental.spec);
  const partnerChordNotes = ['chords', 'pad'].flatMap(role =>
    findNotes(partnerScore, role),
  );

  it('has one vocal track and one instrumental', () => {
    expect(
      [vocalScore, partnerScore].map(({ vocalLines }) => vocalLines.length > 0),
    ).toEqual([true, false]);
  });

  it('shares a tempo and a form', () => {
    expect([vocal.spec.bpm, vocalScore.sections]).toEqual([
      instrumental.spec.bpm,
      partnerScore.sections,
    ]);
  });

  it('has neighbouring keys', () => {
    expect(
      instrumental.spec.key.replace(/\d+/, number => Number(number) + 1),
    ).toBe(vocal.spec.key);
  });

  it('has no vocal note a semitone above a chord tone of the partner, at any bar offset', () => {
    const chordPitches = [
      ...new Set(partnerChordNotes.map(({ pitch }) => pitch)),
    ];
    const clashingNotes = vocalScore.vocalLines
      .flatMap(({ notes }) => notes)
      .filter(({ pitch }) =>
        chordPitches.some(chordPitch => getInterval(pitch, chordPitch) === 1),
      );

    expect(clashingNotes).toEqual([]);
  });

  it("sings mostly the partner's chord tones when their drops are aligned", () => {
    const sungNotes = vocalScore.vocalLines
      .filter(({ layer, delivery }) => layer === 'lead' && delivery === 'sung')
      .flatMap(({ notes }) => notes);
    const chordToneNotes = sungNotes.filter(note =>
      partnerChordNotes.some(
        chordNote =>
          getBarIndex(chordNote) === getBarIndex(note) &&
          getInterval(note.pitch, chordNote.pitch) === 0,
      ),
    );

    expect(sumSteps(chordToneNotes) / sumSteps(sungNotes)).toBeGreaterThan(
      0.75,
    );
  });
});
