import { SAMPLE_RATE } from '../../../src/audio/graph/time';
import type { PcmSource } from '../../../src/audio/streaming/PcmSource';
import type { BeatGrid } from '../../../src/models/beatGrid';
import {
  mapStems,
  type StemName,
  type StemRecord,
} from '../../../src/models/stems';

export type Signal = (frame: number) => number;

/** The signals of one channel. A missing stem is silent. */
export type StemSignals = Partial<StemRecord<Signal>>;

export const TONE_AMPLITUDE = 0.1;
export const TONE_FREQUENCIES_HZ: StemRecord<number> = {
  vocal: 523.3,
  drums: 171.7,
  bass: 61.9,
  melody: 1318.7,
};

export const PULSE_EDGE_FRAMES = 8;
export const PULSE_BASE_AMPLITUDE = 0.2;
export const PULSE_AMPLITUDE_STEP = 1e-4;
const PULSE_FRAMES = 4 * PULSE_EDGE_FRAMES;

export function createTone(frequencyHz: number): Signal {
  return frame =>
    TONE_AMPLITUDE *
    Math.sin((2 * Math.PI * frequencyHz * frame) / SAMPLE_RATE);
}

/** A different frequency on each stem. */
export function createStemTones(): StemSignals {
  return mapStems(stem => createTone(TONE_FREQUENCIES_HZ[stem]));
}

/** White noise from -0.1 to 0.1. No stretch of it repeats, so it identifies a position to the frame. */
export function getNoiseSample(frame: number): number {
  const phase = frame * Math.SQRT2;
  const hash = (phase - Math.floor(phase)) ** 2 * 43_758.5453;
  return 0.2 * (hash - Math.floor(hash)) - 0.1;
}

/** Noise whose four stems sum to silence only if none is displaced by even a fraction of a frame. */
export function createCancellingStems(): StemSignals {
  return mapStems(
    stem => frame => getNoiseSample(frame) * (stem === 'melody' ? -3 : 1),
  );
}

/** A trapezoid that starts on every grid step. Its height encodes the step's index; `findPulses` decodes it. */
export function createPulses(
  { bpm, gridOffsetMs }: BeatGrid,
  stem: StemName = 'drums',
  stepsPerBeat = 1,
): StemSignals {
  const stepFrames = (60 * SAMPLE_RATE) / bpm / stepsPerBeat;
  const offsetFrames = (gridOffsetMs * SAMPLE_RATE) / 1000;
  const getSample: Signal = frame => {
    const index = Math.floor((frame - offsetFrames) / stepFrames);
    const elapsedFrames = frame - offsetFrames - index * stepFrames;
    if (elapsedFrames >= PULSE_FRAMES) return 0;
    const edgeFrames = Math.min(
      elapsedFrames,
      PULSE_FRAMES - elapsedFrames,
      PULSE_EDGE_FRAMES,
    );
    return (
      (PULSE_BASE_AMPLITUDE + index * PULSE_AMPLITUDE_STEP) *
      (edgeFrames / PULSE_EDGE_FRAMES)
    );
  };
  return { [stem]: getSample };
}

/** Returns a source that has `signals` on both channels. */
export function createSignalSource(signals: StemSignals): PcmSource {
  return {
    hasFrames: () => true,
    readFrames(stem, startFrame, [left, right]) {
      left.forEach(
        (_, index) => (left[index] = signals[stem]?.(startFrame + index) ?? 0),
      );
      right.set(left);
    },
  };
}
