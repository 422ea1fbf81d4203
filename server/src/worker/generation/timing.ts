import { SAMPLE_RATE } from '../pcm.js';

/** A step is a sixteenth note. */
export const STEPS_PER_BEAT = 4;
export const STEPS_PER_BAR = 16;

const MIN_LENGTH_SEC = 60;
const MAX_LENGTH_SEC = 180;
/** Seconds per minute times beats per bar. */
const BAR_SEC_AT_ONE_BPM = 240;

export function getStepSec(bpm: number): number {
  return BAR_SEC_AT_ONE_BPM / STEPS_PER_BAR / bpm;
}

export function convertSecToFrames(durationSec: number): number {
  return Math.round(durationSec * SAMPLE_RATE);
}

export function convertStepsToFrames(stepCount: number, bpm: number): number {
  return convertSecToFrames(stepCount * getStepSec(bpm));
}

export function convertBarsToFrames(barCount: number, bpm: number): number {
  return convertStepsToFrames(barCount * STEPS_PER_BAR, bpm);
}

export function convertBarsToMs(barCount: number, bpm: number): number {
  return Math.round((1000 * barCount * BAR_SEC_AT_ONE_BPM) / bpm);
}

/** Returns the bar count nearest to `lengthSec` that lasts from 60 to 180 s. */
export function computeBarCount(lengthSec: number, bpm: number): number {
  const countBars = (durationSec: number) =>
    (durationSec * bpm) / BAR_SEC_AT_ONE_BPM;
  return Math.min(
    Math.floor(countBars(MAX_LENGTH_SEC)),
    Math.max(
      Math.ceil(countBars(MIN_LENGTH_SEC)),
      Math.round(countBars(lengthSec)),
    ),
  );
}
