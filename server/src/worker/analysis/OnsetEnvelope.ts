import type { BandRange } from './BandExtractor.js';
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

  constructor(bands: FeatureSeries, range: BandRange) {
    this.values = new Float32Array(bands.frameCount);
    this.frameRate = bands.frameRate;
    this.durationSec = bands.durationSec;
    for (let frame = FLUX_LAG_FRAMES; frame < bands.frameCount; frame++) {
      this.values[frame] = computeFlux(bands, range, frame);
    }
  }

  /** Returns the mean strength at `pulseCount` times, `periodSec` apart, from `startSec` on. */
  computeCombMean(
    startSec: number,
    periodSec: number,
    pulseCount = Math.ceil(this.durationSec / periodSec),
  ): number {
    let sum = 0;
    for (let pulse = 0; pulse < pulseCount; pulse++) {
      const timeSec = startSec + pulse * periodSec + FLUX_LATENCY_SEC;
      sum += interpolateValue(this.values, timeSec * this.frameRate);
    }
    return divideOrZero(sum, pulseCount);
  }
}

function computeFlux(
  bands: FeatureSeries,
  range: BandRange,
  frame: number,
): number {
  let flux = 0;
  for (let band = range.start; band < range.end; band++) {
    const previous = bands.getValue(frame - FLUX_LAG_FRAMES, band);
    flux += Math.max(0, bands.getValue(frame, band) - previous);
  }
  return flux;
}
