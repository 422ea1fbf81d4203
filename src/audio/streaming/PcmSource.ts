import type { StemName } from '../../models/stems';
import type { PcmBuffer, StereoPcm } from '../graph/nodes';

/** `endFrame` is exclusive. */
export interface FrameRange {
  startFrame: number;
  endFrame: number;
}

/** Synchronous access to four stereo stems. Frames outside the audio are silent. */
export interface PcmSource {
  /** Returns false while part of `range` still has to be decoded. */
  hasFrames(range: FrameRange): boolean;
  /** Fills `target` from the whole frame `startFrame` on. */
  readFrames(stem: StemName, startFrame: number, target: StereoPcm): void;
}

export function getStereoPcm(buffer: PcmBuffer): StereoPcm {
  return [buffer.getChannelData(0), buffer.getChannelData(1)];
}

/** Returns a view that shares the samples of `pcm`. */
export function getPcmView(
  pcm: StereoPcm,
  startIndex: number,
  frameCount: number,
): StereoPcm {
  const endIndex = startIndex + frameCount;
  return [
    pcm[0].subarray(startIndex, endIndex),
    pcm[1].subarray(startIndex, endIndex),
  ];
}

/** Reads into new arrays. */
export function readPcm(
  source: PcmSource,
  stem: StemName,
  startFrame: number,
  frameCount: number,
): StereoPcm {
  const pcm: StereoPcm = [
    new Float32Array(frameCount),
    new Float32Array(frameCount),
  ];
  source.readFrames(stem, startFrame, pcm);
  return pcm;
}
