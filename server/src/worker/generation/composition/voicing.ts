import {
  findPitchAbove,
  OCTAVE_SEMITONES,
  SEVENTH_CHORD_INTERVALS,
  TRIAD_INTERVALS,
  type Harmony,
} from './Harmony.js';

/** Diatonic intervals above the root. The ninth chord leaves its root to the bass. */
const CHORD_INTERVALS = {
  triad: TRIAD_INTERVALS,
  seventh: SEVENTH_CHORD_INTERVALS,
  ninth: [3, 5, 7, 9],
  addedNinth: [1, 9, 3, 5],
};

export type ChordShape = keyof typeof CHORD_INTERVALS;

/** Cost, in semitones of voice movement, of a semitone between the two highest or lowest voices. */
const OUTER_SEMITONE_COST = 12;
/** Cost of each semitone between the middle of a voicing and the register's centre. */
const REGISTER_COST = 1.5;

function getPitchClasses(
  harmony: Harmony,
  degree: number,
  shape: ChordShape,
): number[] {
  const [root, ninth] = harmony.getChordPitchClasses(degree, [1, 9]);
  const hasMinorNinth =
    CHORD_INTERVALS[shape].includes(9) &&
    (root + 1) % OCTAVE_SEMITONES === ninth;
  return harmony.getChordPitchClasses(
    degree,
    CHORD_INTERVALS[hasMinorNinth ? 'seventh' : shape],
  );
}

/** Returns the close-position inversions whose lowest note is in the octave below `centerPitch`. */
function listInversions(
  pitchClasses: number[],
  centerPitch: number,
): number[][] {
  return pitchClasses.map(lowestPitchClass => {
    const lowestPitch = findPitchAbove(
      lowestPitchClass,
      centerPitch - OCTAVE_SEMITONES + 1,
    );
    return pitchClasses
      .map(pitchClass => findPitchAbove(pitchClass, lowestPitch))
      .sort((first, second) => first - second);
  });
}

function computeCost(
  pitches: number[],
  previousPitches: number[],
  centerPitch: number,
): number {
  const movement = previousPitches.reduce(
    (sum, previous) =>
      sum + Math.min(...pitches.map(pitch => Math.abs(pitch - previous))),
    0,
  );
  const topIndex = pitches.length - 1;
  const middlePitch = (pitches[0] + pitches[topIndex]) / 2;
  const hasOuterSemitone = [1, topIndex].some(
    index => pitches[index] - pitches[index - 1] === 1,
  );
  return (
    movement +
    REGISTER_COST * Math.abs(middlePitch - centerPitch) +
    (hasOuterSemitone ? OUTER_SEMITONE_COST : 0)
  );
}

/** Returns each degree's ascending pitches, choosing the inversion that moves the voices least. */
export function voiceProgression(
  harmony: Harmony,
  progression: readonly number[],
  shape: ChordShape,
  centerPitch: number,
): Record<number, number[]> {
  const voicings: Record<number, number[]> = {};
  let previousPitches: number[] = [];
  for (const degree of new Set(progression)) {
    const inversions = listInversions(
      getPitchClasses(harmony, degree, shape),
      centerPitch,
    );
    const costs = inversions.map(pitches =>
      computeCost(pitches, previousPitches, centerPitch),
    );
    previousPitches = inversions[costs.indexOf(Math.min(...costs))];
    voicings[degree] = previousPitches;
  }
  return voicings;
}
