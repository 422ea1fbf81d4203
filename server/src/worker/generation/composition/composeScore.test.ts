import { expect, it } from 'vitest';
import {
  findNotes,
  getPresetSpec,
} from '../../../../test/support/generation.js';
import { CATALOG_PRESETS } from '../../../catalog/presets.js';
import { composeScore } from './composeScore.js';

/** 64 bars with drops at bars 16 and 40. */
const INSTRUMENTAL = composeScore(
  getPresetSpec('house-instrumental', { key: '8A', progression: [1, 6, 4, 5] }),
);
const VOCAL = composeScore(getPresetSpec('house-vocal'));
const PITCHED_ROLES = ['bass', 'chords', 'lead', 'pad', 'arpeggio'];
const WHITE_KEY_PITCH_CLASSES = [0, 2, 4, 5, 7, 9, 11];

function findBarNotes(score, role, startBar, barCount = 1) {
  return findNotes(score, role).filter(
    ({ startStep }) =>
      startStep >= 16 * startBar && startStep < 16 * (startBar + barCount),
  );
}

const listPitches = notes => notes.map(({ pitch }) => pitch);

it.each(CATALOG_PRESETS)(
  'uses only white keys for $id in A minor or C major',
  ({ spec }) => {
    const score = composeScore({ ...spec, key: spec.key.replace(/\d+/, '8') });
    const notes = [
      ...PITCHED_ROLES.flatMap(role => findNotes(score, role)),
      ...score.vocalLines.flatMap(line => line.notes),
    ];

    expect(
      listPitches(notes).filter(
        pitch => !WHITE_KEY_PITCH_CLASSES.includes(pitch % 12),
      ),
    ).toEqual([]);
  },
);

it('has only drums in the first and last four bars', () => {
  const notes = PITCHED_ROLES.flatMap(role =>
    [0, 60].flatMap(bar => findBarNotes(INSTRUMENTAL, role, bar, 4)),
  );

  expect(notes).toEqual([]);
});

it("starts each bar's bass on its chord's root", () => {
  const roots = [16, 17, 18, 19].map(
    bar => findBarNotes(INSTRUMENTAL, 'bass', bar)[0].pitch,
  );

  // A1, F1, D2, E2
  expect(roots).toEqual([33, 29, 38, 40]);
});

it('holds the common tones of consecutive chords', () => {
  const [aMinor, fMajor] = [16, 17].map(bar =>
    listPitches(findBarNotes(INSTRUMENTAL, 'pad', bar)),
  );

  expect(fMajor.filter(pitch => aMinor.includes(pitch))).toHaveLength(2);
});

it("delays every second sixteenth note by the groove's swing", () => {
  const groove = {
    swingSteps: 0.25,
    drums: { closedHat: 'xxxx .... .... ....' },
  };
  const score = composeScore(getPresetSpec('house-instrumental', { groove }));

  expect(
    findBarNotes(score, 'closedHat', 0).map(({ startStep }) => startStep),
  ).toEqual([0, 1.25, 2, 3.25]);
});

it('plays a fill in the last bar of a phrase', () => {
  const [grooveSteps, fillSteps] = [21, 23].map(bar =>
    findBarNotes(INSTRUMENTAL, 'kick', bar).map(
      ({ startStep }) => startStep % 16,
    ),
  );

  expect(grooveSteps).toEqual([0, 4, 8, 12]);
  expect(fillSteps).not.toEqual(grooveSteps);
});

it('ends a riser at each drop', () => {
  expect(
    findNotes(INSTRUMENTAL, 'riser').map(
      note => (note.startStep + note.stepCount) / 16,
    ),
  ).toEqual([16, 40]);
});

it("answers the lead's call with a variation and then repeats the call", () => {
  const [call, response, repeat] = [16, 18, 20].map(bar =>
    listPitches(findBarNotes(INSTRUMENTAL, 'lead', bar, 2)),
  );

  expect(response).toHaveLength(call.length);
  expect(response).not.toEqual(call);
  expect(repeat).toEqual(call);
});

it("doubles the first drop's hook and adds harmonies to the second's", () => {
  const listLayers = bar =>
    VOCAL.vocalLines
      .filter(({ notes }) => Math.floor(notes[0].startStep / 16) === bar)
      .map(({ layer }) => layer);

  expect(listLayers(16)).toEqual(['lead', 'leftDouble', 'rightDouble']);
  expect(listLayers(40)).toEqual([
    'lead',
    'leftDouble',
    'rightDouble',
    'highHarmony',
    'lowHarmony',
  ]);
});

it.each(['house-vocal', 'trap-vocal'])(
  'never overlaps two lead vocal notes of %s at any tempo',
  catalogId => {
    for (let bpm = 70; bpm <= 180; bpm += 5) {
      const notes = composeScore(
        getPresetSpec(catalogId, { bpm, barCount: bpm - 52, seed: bpm }),
      )
        .vocalLines.filter(({ layer }) => layer === 'lead')
        .flatMap(line => line.notes)
        .sort((first, second) => first.startStep - second.startStep);
      const gaps = notes
        .slice(1)
        .map(
          (note, index) =>
            note.startStep - notes[index].startStep - notes[index].stepCount,
        );

      expect(Math.min(...gaps)).toBeCloseTo(0);
    }
  },
);
