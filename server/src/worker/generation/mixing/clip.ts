import { createStereoPcm, sliceStereoPcm, type StereoPcm } from '../../pcm.js';
import { addSamples, computePanGains } from './signal.js';

/** A rendered note or vocal line on the timeline. Clips of equal notes share their `pcm`. */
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

export interface FrameRange {
  startFrame: number;
  frameCount: number;
}

/** Calls `visit` with each clip's samples from the start of its overlap with `range`, and that overlap's offset in `range`. */
function forEachOverlap(
  clips: Clip[],
  { startFrame, frameCount }: FrameRange,
  visit: (clip: Clip, pcm: StereoPcm, offset: number) => void,
): void {
  for (const clip of clips) {
    const offset = clip.startFrame - startFrame;
    if (offset < frameCount && offset + clip.pcm[0].length > 0) {
      visit(
        clip,
        sliceStereoPcm(clip.pcm, Math.max(0, -offset)),
        Math.max(0, offset),
      );
    }
  }
}

export function mixDrySignal(clips: Clip[], range: FrameRange): StereoPcm {
  const output = createStereoPcm(range.frameCount);
  forEachOverlap(clips, range, ({ gain, pan }, pcm, offset) => {
    computePanGains(pan).forEach((panGain, channel) =>
      addSamples(
        output[channel].subarray(offset),
        pcm[channel],
        gain * panGain,
      ),
    );
  });
  return output;
}

/** Mixes a mono effect input. The left channel stands for both, as the effects discard stereo position. */
export function mixSendSignal(
  clips: Clip[],
  range: FrameRange,
  send: 'reverbSend' | 'delaySend',
): Float32Array {
  const output = new Float32Array(range.frameCount);
  forEachOverlap(clips, range, (clip, [left], offset) =>
    addSamples(output.subarray(offset), left, clip.gain * clip[send]),
  );
  return output;
}
