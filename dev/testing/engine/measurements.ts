import { SAMPLE_RATE } from '../../../src/audio/graph/time';
import { STEM_NAMES, type StemName } from '../../../src/models/stems';
import {
  findOnsets,
  measureAmplitude,
  measurePeak,
} from '../../native-audio-host/signals';
import {
  PULSE_AMPLITUDE_STEP,
  PULSE_BASE_AMPLITUDE,
  PULSE_EDGE_FRAMES,
  type Signal,
  TONE_AMPLITUDE,
  TONE_FREQUENCIES_HZ,
} from './stemSignals';

const SILENCE_THRESHOLD = 1e-5;
const PULSE_THRESHOLD = PULSE_BASE_AMPLITUDE / 2.5;
// Short enough for a stretched tone to keep its phase, and long enough to separate the four tones.
const TONE_WINDOW_FRAMES = 4096;

interface Pulse {
  /** The fractional frame at which the pulse starts. */
  frame: number;
  /** The index of its step in the track's grid. */
  index: number;
}

/** Finds the pulses of `createPulses` to a small fraction of a frame, by extrapolating their rising edges. */
export function findPulses(samples: Float32Array): Pulse[] {
  const plateauEndFrames = 2 * PULSE_EDGE_FRAMES;
  return findOnsets(samples, PULSE_THRESHOLD)
    .filter(frame => frame > 0 && frame + plateauEndFrames < samples.length)
    .map(frame => {
      const amplitude = measurePeak(
        samples.subarray(frame, frame + plateauEndFrames),
      );
      return {
        frame: frame - samples[frame] / (samples[frame + 1] - samples[frame]),
        index: Math.floor(
          (amplitude - PULSE_BASE_AMPLITUDE) / PULSE_AMPLITUDE_STEP + 0.5,
        ),
      };
    });
}

export function findPulseIndexes(samples: Float32Array): number[] {
  return findPulses(samples).map(({ index }) => index);
}

/** Returns the largest distance from a pulse of `samples` to the nearest one of `reference`, or NaN without pulses. */
export function measureBeatErrorFrames(
  samples: Float32Array,
  reference: Float32Array,
): number {
  const referencePulses = findPulses(reference);
  const errors = findPulses(samples).map(({ frame }) =>
    Math.min(...referencePulses.map(pulse => Math.abs(pulse.frame - frame))),
  );
  return errors.length > 0 ? Math.max(...errors) : NaN;
}

/** Returns the largest distance of the pulses from an even spacing that starts at the first, or NaN below two. */
export function measureSpacingErrorFrames(
  pulses: Pulse[],
  spacingFrames: number,
): number {
  const errors = pulses.map(({ frame }, index) =>
    Math.abs(frame - pulses[0].frame - index * spacingFrames),
  );
  return errors.length > 1 ? Math.max(...errors) : NaN;
}

/** Returns -1 for silence. */
export function findFirstSound(samples: Float32Array): number {
  return samples.findIndex(sample => Math.abs(sample) > SILENCE_THRESHOLD);
}

/** Returns the largest difference between `samples` and `signal` from `startFrame` on. */
export function measureSignalError(
  samples: Float32Array,
  signal: Signal,
  startFrame: number,
): number {
  return measurePeak(
    samples.map((sample, index) => sample - signal(startFrame + index)),
  );
}

/** Returns the stems whose tone from `createStemTones`, transposed by `pitchRate`, is above -40 dB at the end. */
export function findAudibleStems(
  samples: Float32Array,
  pitchRate = 1,
): StemName[] {
  const window = samples.subarray(-TONE_WINDOW_FRAMES);
  return STEM_NAMES.filter(
    stem =>
      measureAmplitude(window, TONE_FREQUENCIES_HZ[stem] * pitchRate) >
      TONE_AMPLITUDE / 100,
  );
}

/** Returns how far a tone's mean frequency, from its rising zero crossings, is above `referenceHz`. */
export function measurePitchCents(
  samples: Float32Array,
  referenceHz: number,
): number {
  const crossings: number[] = [];
  for (let frame = 1; frame < samples.length; frame++) {
    if (samples[frame - 1] < 0 && samples[frame] >= 0) crossings.push(frame);
  }
  const frequencyHz =
    ((crossings.length - 1) * SAMPLE_RATE) /
    (crossings[crossings.length - 1] - crossings[0]);
  return 1200 * Math.log2(frequencyHz / referenceHz);
}
