import type { StemName } from '../../models/stems';
import type { StereoPcm } from '../graph/nodes';
import { getPcmView, type PcmSource, readPcm } from './PcmSource';

/** Output frames that are copied from the source at a constant offset, up to a splice. */
export interface Slice {
  /** The first output frame of the next slice. */
  endFrame: number;
  /** Source frame minus output frame. */
  offsetFrames: number;
  nextOffsetFrames: number;
  /** The length of the crossfade into the next slice, which is complete at `endFrame`. */
  fadeFrames: number;
}

/** Fills `target` with consecutive slices of `source`. `getSlice` returns the slice of an output frame. */
export function readSlices(
  source: PcmSource,
  stem: StemName,
  startFrame: number,
  target: StereoPcm,
  getSlice: (frame: number) => Slice,
): void {
  const targetEndFrame = startFrame + target[0].length;
  const getTargetView = (firstFrame: number, endFrame: number) =>
    getPcmView(target, firstFrame - startFrame, endFrame - firstFrame);

  for (let frame = startFrame; frame < targetEndFrame;) {
    const slice = getSlice(frame);
    const endFrame = Math.min(slice.endFrame, targetEndFrame);
    source.readFrames(
      stem,
      frame + slice.offsetFrames,
      getTargetView(frame, endFrame),
    );

    const fadeStartFrame = slice.endFrame - slice.fadeFrames;
    const blendFrame = Math.max(frame, fadeStartFrame);
    if (
      blendFrame < endFrame &&
      slice.nextOffsetFrames !== slice.offsetFrames
    ) {
      applyCrossfade(
        getTargetView(blendFrame, endFrame),
        readPcm(
          source,
          stem,
          blendFrame + slice.nextOffsetFrames,
          endFrame - blendFrame,
        ),
        blendFrame - fadeStartFrame,
        slice.fadeFrames,
      );
    }
    frame = endFrame;
  }
}

function applyCrossfade(
  [left, right]: StereoPcm,
  [incomingLeft, incomingRight]: StereoPcm,
  elapsedFrames: number,
  fadeFrames: number,
): void {
  const frameCount = left.length;
  for (let index = 0; index < frameCount; index++) {
    const gain = (elapsedFrames + index + 1) / fadeFrames;
    left[index] += gain * (incomingLeft[index] - left[index]);
    right[index] += gain * (incomingRight[index] - right[index]);
  }
}
