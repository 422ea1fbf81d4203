import { createStereoPcm, type StereoPcm } from '../../pcm.js';
import { computePanGains } from './signal.js';

/** A rendered note, chord or vocal line on the timeline. Clips of equal notes share their `pcm`. */
export interface Clip {
  pcm: StereoPcm;
  startFrame: number;
  gain: number;
  /** From -1 (left) to 1 (right). */
  pan: number;
  /** Gains into the stem's effects, relative to the dry signal. */
  reverbSend: number;
  delaySend: number;
}

/** A block of a stem, with the mono inputs of its effects. */
interface Bus {
  startFrame: number;
  pcm: StereoPcm;
  reverbInput: Float32Array;
  delayInput: Float32Array;
}

/** Modifies `bus.pcm`. Blocks arrive in order. */
export type BusEffect = (bus: Bus) => void;

/** Mixes the parts of `clips` that fall in the given frames. */
export function mixClips(
  clips: Clip[],
  startFrame: number,
  frameCount: number,
): Bus {
  const [reverbInput, delayInput] = createStereoPcm(frameCount);
  const bus = {
    startFrame,
    pcm: createStereoPcm(frameCount),
    reverbInput,
    delayInput,
  };
  for (const clip of clips) {
    const offset = clip.startFrame - startFrame;
    if (offset < frameCount && offset + clip.pcm[0].length > 0)
      addClip(bus, clip, offset);
  }
  return bus;
}

function addClip(
  { pcm: [left, right], reverbInput, delayInput }: Bus,
  clip: Clip,
  offset: number,
): void {
  const [clipLeft, clipRight] = clip.pcm;
  const [leftGain, rightGain] = computePanGains(clip.pan).map(
    gain => gain * clip.gain,
  );
  const { reverbSend, delaySend } = clip;
  const endFrame = Math.min(left.length, offset + clipLeft.length);
  for (let frame = Math.max(0, offset); frame < endFrame; frame++) {
    const leftSample = leftGain * clipLeft[frame - offset];
    const rightSample = rightGain * clipRight[frame - offset];
    const midSample = 0.5 * (leftSample + rightSample);
    left[frame] += leftSample;
    right[frame] += rightSample;
    if (reverbSend > 0) reverbInput[frame] += reverbSend * midSample;
    if (delaySend > 0) delayInput[frame] += delaySend * midSample;
  }
}
