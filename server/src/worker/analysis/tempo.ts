import type { FeatureSeries } from './FeatureSeries.js';
import type { OnsetEnvelope } from './OnsetEnvelope.js';
import { Periodicity } from './Periodicity.js';
import {
  computeMean,
  computeSum,
  createRange,
  findMaxBy,
} from './statistics.js';
import { isDoubleTempo } from './tempoOctave.js';

/** The search covers one octave. Its limits avoid whole tempos, which would otherwise fall on either side by chance. */
const MIN_SEARCH_BPM = 90.25;
const MAX_SEARCH_BPM = 2 * MIN_SEARCH_BPM;
const DEFAULT_BPM = 120;

/** The periods of 4/4 time, from an eighth note to four bars. */
const METRICAL_LAGS_BEATS = [0.5, 1, 2, 4, 8, 16];
/** Half, quarter, eighth and sixteenth notes. */
const PULSES_PER_BEAT = [0.5, 1, 2, 4];

/** Adjacent candidates drift this far apart over the whole track. */
const SEARCH_STEP_BEATS = 1 / 16;
const MAX_SEARCH_STEP_BPM = 0.1;
const REFINEMENT_STEP_COUNT = 8;
const MAX_ROUNDING_DRIFT_SEC = 0.015;

interface Tempo {
  bpm: number;
  /** The mean autocorrelation at the metrical periods: near 0 without a beat, near 1 for a drum loop. */
  pulseClarity: number;
}

/**
 * Returns the constant tempo that fits the whole track best. The autocorrelation also peaks at fractions of the
 * tempo and the spectrum at its multiples, so the search maximizes their product.
 */
export function estimateTempo(
  bands: FeatureSeries,
  onsets: OnsetEnvelope,
): Tempo {
  if (onsets.values.every(value => value === 0)) {
    return { bpm: DEFAULT_BPM, pulseClarity: 0 };
  }
  const periodicity = new Periodicity(onsets.values, onsets.frameRate);
  const stepBpm = Math.min(
    MAX_SEARCH_STEP_BPM,
    (60 * SEARCH_STEP_BEATS) / onsets.durationSec,
  );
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
  const bpm = isDoubleTempo(bands, periodicity, fineBpm)
    ? fineBpm / 2
    : fineBpm;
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

/** Most produced music has a whole tempo, so a whole number is returned when it gives practically the same grid. */
function roundTempo(bpm: number, durationSec: number): number {
  const driftSec = (durationSec * Math.abs(Math.round(bpm) - bpm)) / bpm;
  return Number(bpm.toFixed(driftSec <= MAX_ROUNDING_DRIFT_SEC ? 0 : 3));
}
