/**
 * Mixes a stream to mono and halves its sample rate by averaging pairs of frames. The aliasing of so short
 * a filter is too weak to move an onset or a pitch class, but the output is not fit for playback.
 */
export class Decimator {
  /** The channel sum of a frame that still waits for the second frame of its pair. */
  private unpairedSum: number | null = null;

  process(left: Float32Array, right = left): Float32Array {
    if (left.length === 0) return left;
    const unpairedCount = this.unpairedSum === null ? 0 : 1;
    const frameCount = unpairedCount + left.length;
    const output = new Float32Array(Math.floor(frameCount / 2));
    if (this.unpairedSum !== null) {
      output[0] = (this.unpairedSum + left[0] + right[0]) / 4;
    }
    averagePairs(
      left.subarray(unpairedCount),
      right.subarray(unpairedCount),
      output.subarray(unpairedCount),
    );
    const last = left.length - 1;
    this.unpairedSum = frameCount % 2 === 0 ? null : left[last] + right[last];
    return output;
  }
}

function averagePairs(
  left: Float32Array,
  right: Float32Array,
  output: Float32Array,
): void {
  for (let index = 0; index < output.length; index++) {
    const frame = 2 * index;
    output[index] =
      (left[frame] + right[frame] + left[frame + 1] + right[frame + 1]) / 4;
  }
}
