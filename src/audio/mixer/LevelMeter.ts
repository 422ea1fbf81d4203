import type { AudioGraph } from '../AudioBackend';
import { convertGainToDb } from '../graph/decibels';
import type { AnalyserNode } from '../graph/nodes';
import { SAMPLE_RATE } from '../graph/time';

// 21 ms, so readings at 60 Hz overlap.
const WINDOW_FRAMES = 1024;
const STRIDE_FRAMES = 7;
const RANGE_DB = 42;
const RELEASE_DB_PER_SEC = 60;

const windowSamples = new Float32Array(WINDOW_FRAMES);

/** A peak meter of the mono sum. Audio passes through `node` unchanged. */
export class LevelMeter {
  readonly node: AnalyserNode;
  private levelDb = -Infinity;
  private readingFrame = 0;

  constructor(private readonly graph: AudioGraph) {
    this.node = graph.createAnalyser(WINDOW_FRAMES);
  }

  /** Returns the height of the bar, from 0 at -42 dBFS to 1 at full scale. */
  getLevel(): number {
    const frame = this.graph.getCurrentFrame();
    if (frame !== this.readingFrame) {
      const elapsedSec = (frame - this.readingFrame) / SAMPLE_RATE;
      const releasedDb = this.levelDb - RELEASE_DB_PER_SEC * elapsedSec;
      this.levelDb = Math.max(releasedDb, convertGainToDb(this.readPeak()));
      this.readingFrame = frame;
    }
    return Math.max(0, 1 + this.levelDb / RANGE_DB);
  }

  private readPeak(): number {
    this.node.getFloatTimeDomainData(windowSamples);
    let peakSquared = 0;
    for (let index = 0; index < WINDOW_FRAMES; index += STRIDE_FRAMES) {
      const squared = windowSamples[index] * windowSamples[index];
      if (squared > peakSquared) peakSquared = squared;
    }
    return Math.min(1, Math.sqrt(peakSquared));
  }
}
