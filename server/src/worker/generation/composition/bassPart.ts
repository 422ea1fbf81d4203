import { STEPS_PER_BAR } from '../timing.js';
import { isRoleActive } from './arrangement.js';
import type { CompositionContext } from './context.js';
import type { Bar } from './form.js';
import {
  findNearestPitch,
  findPitchAbove,
  OCTAVE_SEMITONES,
  SEVENTH_CHORD_INTERVALS,
  type Harmony,
} from './Harmony.js';
import { truncateAtStep, type Note } from './score.js';
import { getBarHits, type Hit, type StepPattern } from './stepPattern.js';

/** F1, 44 Hz. Roots lie in the octave above it. */
const MIN_ROOT_PITCH = 29;
/** Other chord tones lie in the octave above A1, so that they stay below the chords. */
const MIN_CHORD_TONE_PITCH = 33;
/** A held note ends this early, so that its release does not beat against the next note. */
const RELEASE_STEP_COUNT = 0.25;
const SOFT_VELOCITY = 0.65;

export function composeBassNotes({
  spec,
  bars,
  harmony,
}: CompositionContext): Note[] {
  return bars
    .filter(bar => isRoleActive('bass', bar))
    .flatMap(bar => getBassHits(spec.bassLine, bar))
    .map(hit => {
      const pitch = getPitch(hit, harmony);
      return {
        startStep: hit.startStep,
        stepCount: Math.max(
          1,
          harmony.countStepsOnChord(hit) - RELEASE_STEP_COUNT,
        ),
        pitch,
        velocity: hit.symbol === 'r' ? SOFT_VELOCITY : 1,
        glideFromPitch:
          hit.symbol === 'G' ? pitch - OCTAVE_SEMITONES : undefined,
      };
    });
}

/** The bass rests in the second half of a phrase's last bar, which leaves room for the drum fill. */
function getBassHits(bassLine: StepPattern, bar: Bar): Hit[] {
  const hits = getBarHits(bassLine, bar);
  return bar.isPhraseEnd
    ? hits.flatMap(hit =>
        truncateAtStep(hit, bar.startStep + STEPS_PER_BAR / 2),
      )
    : hits;
}

function getRootPitch(degree: number, harmony: Harmony): number {
  const [pitchClass] = harmony.getChordPitchClasses(degree, [1]);
  return findPitchAbove(pitchClass, MIN_ROOT_PITCH);
}

function getPitch(hit: Hit, harmony: Harmony): number {
  const degree = harmony.getNoteDegree(hit);
  switch (hit.symbol) {
    case 'R':
    case 'r':
      return getRootPitch(degree, harmony);
    case 'O':
    case 'G':
      return getRootPitch(degree, harmony) + OCTAVE_SEMITONES;
    case 'A':
      return getApproachPitch(
        degree,
        harmony.getDegreeAt(hit.startStep + STEPS_PER_BAR),
        harmony,
      );
    default: {
      const [pitchClass] = harmony.getChordPitchClasses(degree, [
        Number(hit.symbol),
      ]);
      return findPitchAbove(pitchClass, MIN_CHORD_TONE_PITCH);
    }
  }
}

/** Returns the tone of the current chord that leads to the next root by the smallest interval. */
function getApproachPitch(
  degree: number,
  nextDegree: number,
  harmony: Harmony,
): number {
  const nextRootPitch = getRootPitch(nextDegree, harmony);
  const pitchClasses = harmony
    .getChordPitchClasses(degree, SEVENTH_CHORD_INTERVALS)
    .filter(pitchClass => pitchClass !== nextRootPitch % OCTAVE_SEMITONES);
  return findNearestPitch(pitchClasses, nextRootPitch);
}
