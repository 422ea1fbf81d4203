const INITIAL_FRAME_CAPACITY = 1024;

/** A growing sequence of feature vectors in one flat array. Frame `n` describes the time `n / frameRate`. */
export class FeatureSeries {
  frameCount = 0;
  private values: Float32Array;

  constructor(
    readonly featureCount: number,
    readonly frameRate: number,
  ) {
    this.values = new Float32Array(featureCount * INITIAL_FRAME_CAPACITY);
  }

  get durationSec(): number {
    return this.frameCount / this.frameRate;
  }

  appendFrame(features: ArrayLike<number>): void {
    const offset = this.frameCount * this.featureCount;
    if (offset === this.values.length) {
      const values = new Float32Array(2 * offset);
      values.set(this.values);
      this.values = values;
    }
    this.values.set(features, offset);
    this.frameCount++;
  }

  getFrame(frame: number): Float32Array {
    const offset = frame * this.featureCount;
    return this.values.subarray(offset, offset + this.featureCount);
  }

  getValue(frame: number, feature: number): number {
    return this.values[frame * this.featureCount + feature];
  }

  /** Returns the mean vector of a time range, or zeros if the range holds no frame. */
  computeMean(startSec = 0, endSec = Infinity): number[] {
    const start = Math.max(0, Math.ceil(startSec * this.frameRate));
    const end = Math.min(this.frameCount, Math.ceil(endSec * this.frameRate));
    const sums = new Array<number>(this.featureCount).fill(0);
    for (let frame = start; frame < end; frame++) {
      for (let feature = 0; feature < sums.length; feature++) {
        sums[feature] += this.getValue(frame, feature);
      }
    }
    return sums.map(sum => sum / Math.max(1, end - start));
  }
}
