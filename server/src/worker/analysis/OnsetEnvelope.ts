import type { FeatureSeries } from './FeatureSeries.js';
import { divideOrZero, interpolateValue } from './statistics.js';

/** Half a window: adjacent frames overlap too much to differ. */
const FLUX_LAG_FRAMES = 2;
/** How long after an attack the flux peaks. */
const FLUX_LATENCY_SEC = 0.003;

/** Onset strength over time: the half-wave rectified spectral flux of the band loudnesses. */
export class OnsetEnvelope {
  readonly values: Float32Array;
  readonly frameRate: number;
  readonly durationSec: number;

  constructor(bands: FeatureSeries) {
    this.values = new Float32Array(bands.frameCount);
    this.frameRate = bands.frameRate;
    this.durationSec = bands.durationSec;
    for (let frame = 0; frame < bands.frameCount; frame++) {
      this.values[frame] = computeFlux(bands, frame);
    }
  }

  /** Returns the mean strength at `startSec` and every `periodSec` after it. */
  computeCombMean(
    startSec: number,
    periodSec: number,
    endSec = this.durationSec,
  ): number {
    let sum = 0;
    let count = 0;
    for (let timeSec = startSec; timeSec < endSec; timeSec += periodSec) {
      const position = (timeSec + FLUX_LATENCY_SEC) * this.frameRate;
      sum += interpolateValue(this.values, position);
      count++;
    }
    return divideOrZero(sum, count);
  }
}

function computeFlux(bands: FeatureSeries, frame: number): number {
  if (frame < FLUX_LAG_FRAMES) return 0;
  let flux = 0;
  for (let band = 0; band < bands.featureCount; band++) {
    const previous = bands.getValue(frame - FLUX_LAG_FRAMES, band);
    flux += Math.max(0, bands.getValue(frame, band) - previous);
  }
  return flux;
}
