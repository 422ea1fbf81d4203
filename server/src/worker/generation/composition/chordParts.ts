import type { Instrument } from '../instruments/instruments.js';
import { STEPS_PER_BAR } from '../timing.js';
import { isRoleActive } from './arrangement.js';
import type { CompositionContext } from './context.js';
import { findPitchAbove, getTimeScale, OCTAVE_SEMITONES } from './Harmony.js';
import type { Note, Part } from './score.js';
import { getBarHits } from './stepPattern.js';
import { voiceProgression } from './voicing.js';

const CHORD_CENTER_PITCH = 64;
const PAD_CENTER_PITCH = 70;
const ARPEGGIO_CENTER_PITCH = 73;
/** The root under each chord lies in the octave above A2, clear of the bass. */
const MIN_LOW_ROOT_PITCH = 45;
const SOFT_VELOCITY = 0.66;
const BREAKDOWN_RHYTHM = 'o=== ==== ==== ====';

/** Plays the voice-led chords over their roots in the track's rhythm, and holds them in a breakdown. */
export function composeChordNotes({
  spec,
  bars,
  harmony,
}: CompositionContext): Note[] {
  const voicings = voiceProgression(
    harmony,
    spec.progression,
    spec.chordShape,
    CHORD_CENTER_PITCH,
  );
  return bars
    .filter(bar => isRoleActive('chords', bar))
    .flatMap(bar =>
      getBarHits(
        bar.section.type === 'breakdown' ? BREAKDOWN_RHYTHM : spec.chordRhythm,
        bar,
      ),
    )
    .flatMap(hit => {
      const degree = harmony.getNoteDegree(hit);
      const [rootPitchClass] = harmony.getChordPitchClasses(degree, [1]);
      const pitches = new Set([
        findPitchAbove(rootPitchClass, MIN_LOW_ROOT_PITCH),
        ...voicings[degree],
      ]);
      return [...pitches].map(pitch => ({
        startStep: hit.startStep,
        stepCount: harmony.countStepsOnChord(hit),
        pitch,
        velocity: hit.symbol === 'x' ? 1 : SOFT_VELOCITY,
      }));
    });
}

/** Holds each triad in open position: its middle voice is an octave lower. */
export function composePadNotes({
  spec,
  bars,
  harmony,
}: CompositionContext): Note[] {
  const voicings = voiceProgression(
    harmony,
    spec.progression,
    'triad',
    PAD_CENTER_PITCH,
  );
  const barsPerChord = getTimeScale(spec.bpm);
  return bars
    .filter(
      bar =>
        isRoleActive('pad', bar) && bar.indexInSection % barsPerChord === 0,
    )
    .flatMap(({ startStep }) => {
      const [low, middle, high] = voicings[harmony.getDegreeAt(startStep)];
      return [middle - OCTAVE_SEMITONES, low, high].map(pitch => ({
        startStep,
        stepCount: barsPerChord * STEPS_PER_BAR,
        pitch,
        velocity: 1,
      }));
    });
}

/** Accents every third note, which shifts against the beat. */
export function composeArpeggioNotes(
  { spec, bars, harmony, random }: CompositionContext,
  { registerSemitones = 0 }: Instrument,
): Note[] {
  const pattern = random.fork('arpeggio').pickItem(spec.genre.arpeggios);
  const voicings = voiceProgression(
    harmony,
    spec.progression,
    'triad',
    ARPEGGIO_CENTER_PITCH + registerSemitones,
  );
  return bars
    .filter(bar => isRoleActive('arpeggio', bar))
    .flatMap(bar =>
      getBarHits(pattern, bar).map((hit, index) => {
        const triad = voicings[harmony.getNoteDegree(hit)];
        return {
          startStep: hit.startStep,
          stepCount: hit.stepCount,
          pitch: [...triad, triad[0] + OCTAVE_SEMITONES][Number(hit.symbol)],
          velocity: index % 3 === 0 ? 1 : SOFT_VELOCITY,
        };
      }),
    );
}

/** Adds noise wherever the chords play, as if they were sampled from tape. */
export function composeTapeHissPart({ spec, bars }: CompositionContext): Part {
  const notes = bars
    .filter(bar => spec.genre.hasTapeHiss && isRoleActive('chords', bar))
    .map(({ startStep }) => ({
      startStep,
      stepCount: STEPS_PER_BAR,
      pitch: 0,
      velocity: 1,
    }));
  return {
    role: 'tapeHiss',
    sound: { type: 'noise', name: 'tapeHiss' },
    notes,
  };
}
