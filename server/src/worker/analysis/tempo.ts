import type { OnsetEnvelope } from './OnsetEnvelope.js';
import { Periodicity } from './Periodicity.js';
import {
  computeMean,
  computeSum,
  createRange,
  findMaxBy,
} from './statistics.js';

/** The search covers one octave. Its limits avoid whole tempos, which would otherwise fall on either side by chance. */
const MIN_SEARCH_BPM = 89.5;
const MAX_SEARCH_BPM = 2 * MIN_SEARCH_BPM;
const MIN_BPM = 69.5;
const DEFAULT_BPM = 120;

/** The periods of 4/4 time, from an eighth note to four bars. */
const METRICAL_LAGS_BEATS = [0.5, 1, 2, 4, 8, 16];
/** Half, quarter, eighth and sixteenth notes. */
const PULSES_PER_BEAT = [0.5, 1, 2, 4];

/** Tempo differences, as the drift that they cause over the whole track. */
const SEARCH_STEP_BEATS = 1 / 16;
const REFINEMENT_STEP_COUNT = 16;
const MAX_ROUNDING_DRIFT_SEC = 0.015;

const PREFERRED_BPM = 120;
const PREFERENCE_WIDTH_OCTAVES = 0.55;
const MIN_EIGHTH_NOTE_RATIO = 0.45;

export interface Tempo {
  bpm: number;
  /** The mean autocorrelation at the metrical periods: near 0 without a beat, near 1 for a drum loop. */
  pulseClarity: number;
}

/** Returns the constant tempo that fits the whole track best. */
export function estimateTempo(onsets: OnsetEnvelope): Tempo {
  if (onsets.values.every(value => value === 0)) {
    return { bpm: DEFAULT_BPM, pulseClarity: 0 };
  }
  const periodicity = new Periodicity(onsets);
  const stepBpm = Math.min(0.1, (60 * SEARCH_STEP_BEATS) / onsets.durationSec);
  const coarseBpm = findMaxBy(
    listTempos(MIN_SEARCH_BPM, MAX_SEARCH_BPM, stepBpm),
    candidate =>
      computePulseClarity(periodicity, candidate) *
      computePulseMagnitude(periodicity, candidate),
  );
  const fineBpm = findMaxBy(
    listTempos(
      coarseBpm - stepBpm,
      coarseBpm + stepBpm,
      stepBpm / REFINEMENT_STEP_COUNT,
    ),
    candidate => computePulsePower(onsets, candidate),
  );
  const bpm = isDoubleTempo(periodicity, fineBpm) ? fineBpm / 2 : fineBpm;
  return {
    bpm: roundTempo(bpm, onsets.durationSec),
    pulseClarity: computePulseClarity(periodicity, bpm),
  };
}

function listTempos(minBpm: number, maxBpm: number, stepBpm: number): number[] {
  return createRange(Math.ceil((maxBpm - minBpm) / stepBpm)).map(
    index => minBpm + index * stepBpm,
  );
}

function computePulseClarity(periodicity: Periodicity, bpm: number): number {
  return computeMean(
    METRICAL_LAGS_BEATS.map(beats =>
      periodicity.getAutocorrelation((beats * 60) / bpm),
    ),
  );
}

function computePulseMagnitude(periodicity: Periodicity, bpm: number): number {
  return computeSum(
    PULSES_PER_BEAT.map(pulses =>
      periodicity.getMagnitude((pulses * bpm) / 60),
    ),
  );
}

/** Evaluates the spectrum exactly at the pulse rates, between the FFT's bins, with the Goertzel algorithm. */
function computePulsePower(
  { values, frameRate }: OnsetEnvelope,
  bpm: number,
): number {
  const mean = computeMean(values);
  let power = 0;
  for (const pulses of PULSES_PER_BEAT) {
    const coefficient =
      2 * Math.cos((2 * Math.PI * pulses * bpm) / 60 / frameRate);
    let state1 = 0;
    let state2 = 0;
    for (let index = 0; index < values.length; index++) {
      const state = values[index] - mean + coefficient * state1 - state2;
      state2 = state1;
      state1 = state;
    }
    power += state1 ** 2 + state2 ** 2 - coefficient * state1 * state2;
  }
  return power;
}

/**
 * A beat is normally divided into eighth notes, so a pulse with little between its onsets is itself the eighth
 * note. The further `bpm` is above the preferred tempo, the stronger its eighth notes must be.
 */
function isDoubleTempo(periodicity: Periodicity, bpm: number): boolean {
  if (bpm / 2 < MIN_BPM) return false;
  const beatCorrelation = periodicity.getAutocorrelation(60 / bpm);
  const eighthNoteCorrelation = periodicity.getAutocorrelation(30 / bpm);
  return (
    eighthNoteCorrelation * computePreference(bpm) <
    MIN_EIGHTH_NOTE_RATIO * beatCorrelation * computePreference(bpm / 2)
  );
}

/** A log-normal prior on the tempo at which listeners tap. */
function computePreference(bpm: number): number {
  const deviation = Math.log2(bpm / PREFERRED_BPM) / PREFERENCE_WIDTH_OCTAVES;
  return Math.exp(-0.5 * deviation ** 2);
}

/** Most produced music has a whole tempo, so a whole number is returned when it gives practically the same grid. */
function roundTempo(bpm: number, durationSec: number): number {
  const driftSec = (durationSec * Math.abs(Math.round(bpm) - bpm)) / bpm;
  return Number(bpm.toFixed(driftSec <= MAX_ROUNDING_DRIFT_SEC ? 0 : 3));
}
