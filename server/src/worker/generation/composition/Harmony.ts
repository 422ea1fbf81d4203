import { Midi, Scale } from 'tonal';
import { parseCamelotKey } from '../../../models/camelot.js';
import { STEPS_PER_BAR } from '../timing.js';
import type { TrackSpec } from '../trackSpec.js';
import type { Bar } from './form.js';
import type { StepRange } from './score.js';

export const OCTAVE_SEMITONES = 12;
export const TRIAD_INTERVALS = [1, 3, 5];
export const SEVENTH_CHORD_INTERVALS = [1, 3, 5, 7];

/** From this tempo, chords and melodies move at half speed. */
const HALF_TIME_MIN_BPM = 150;
/** A note held over a bar line from at most this far before it belongs to the next chord. */
const MAX_ANTICIPATION_STEPS = 2;

/** Returns the factor by which chords and melodies are lengthened at `bpm`. */
export function getTimeScale(bpm: number): number {
  return bpm >= HALF_TIME_MIN_BPM ? 2 : 1;
}

/** Returns the lowest pitch of `pitchClass` that is at least `minPitch`. */
export function findPitchAbove(pitchClass: number, minPitch: number): number {
  return (
    pitchClass +
    OCTAVE_SEMITONES * Math.ceil((minPitch - pitchClass) / OCTAVE_SEMITONES)
  );
}

/** Returns the pitch nearest to `targetPitch` whose class is in `pitchClasses`. */
export function findNearestPitch(
  pitchClasses: readonly number[],
  targetPitch: number,
): number {
  return pitchClasses
    .map(pitchClass =>
      findPitchAbove(pitchClass, targetPitch - OCTAVE_SEMITONES / 2),
    )
    .reduce((nearest, pitch) =>
      Math.abs(pitch - targetPitch) < Math.abs(nearest - targetPitch)
        ? pitch
        : nearest,
    );
}

/** A track's scale and the chord of each of its bars. */
export class Harmony {
  /** The key's pentatonic scale, from the tonic. Its notes also belong to both neighbouring keys. */
  readonly pentatonicPitchClasses: number[];
  private readonly scalePitchClasses: number[];
  private readonly barDegrees: number[];

  constructor({ key, bpm, progression }: TrackSpec, bars: Bar[]) {
    const { tonicPitchClass, mode } = parseCamelotKey(key);
    const getPitchClasses = (scaleName: string) =>
      Midi.pcset(Scale.get(scaleName).chroma).map(
        semitones => (tonicPitchClass + semitones) % OCTAVE_SEMITONES,
      );
    this.scalePitchClasses = getPitchClasses(mode);
    this.pentatonicPitchClasses = getPitchClasses(`${mode} pentatonic`);
    this.barDegrees = bars.map(bar => {
      const chordIndex = Math.floor(bar.indexInSection / getTimeScale(bpm));
      return progression[chordIndex % progression.length];
    });
  }

  /** Returns the scale degree of the chord at `step`; the tonic after the track's end. */
  getDegreeAt(step: number): number {
    return this.barDegrees.at(Math.floor(step / STEPS_PER_BAR)) ?? 1;
  }

  /** Returns the scale degree of the chord that a note belongs to. */
  getNoteDegree({ startStep, stepCount }: StepRange): number {
    const isHeld = stepCount > MAX_ANTICIPATION_STEPS;
    return this.getDegreeAt(startStep + (isHeld ? MAX_ANTICIPATION_STEPS : 0));
  }

  /** Returns the note's length, shortened so that it does not sound into a different chord. */
  countStepsOnChord(note: StepRange): number {
    const degree = this.getNoteDegree(note);
    let { stepCount } = note;
    while (this.getDegreeAt(note.startStep + stepCount - 1) !== degree)
      stepCount--;
    return stepCount;
  }

  /** Returns the pitch classes at diatonic `intervals` (1 is the root, 3 the third) above `degree`. */
  getChordPitchClasses(degree: number, intervals: readonly number[]): number[] {
    const scale = this.scalePitchClasses;
    return intervals.map(
      interval => scale[(degree - 1 + interval - 1) % scale.length],
    );
  }

  /** Returns the tones of the triad on `degree` that are in the pentatonic scale; at least two. */
  getStablePitchClasses(degree: number): number[] {
    return this.getChordPitchClasses(degree, TRIAD_INTERVALS).filter(
      pitchClass => this.pentatonicPitchClasses.includes(pitchClass),
    );
  }

  /** Moves a pitch of the pentatonic scale by `offset` notes of that scale. */
  transposePentatonic(pitch: number, offset: number): number {
    const direction = Math.sign(offset);
    let result = pitch;
    for (let remaining = Math.abs(offset); remaining > 0;) {
      result += direction;
      if (this.pentatonicPitchClasses.includes(result % OCTAVE_SEMITONES))
        remaining--;
    }
    return result;
  }
}
