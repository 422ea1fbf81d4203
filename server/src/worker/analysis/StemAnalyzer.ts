import { STEM_NAMES } from '../../models/stems.js';
import { SAMPLE_RATE, type StemPcm, type StereoPcm } from '../pcm.js';
import type { TaskResult } from '../task.js';
import { type BeatGrid, measureBars } from './bars.js';
import { FeatureSeries } from './FeatureSeries.js';
import { proposeMarks } from './marks.js';
import { detectVocal } from './vocal.js';

/** 20 ms. */
const BLOCK_LENGTH = 882;

type StemAnalysis = Pick<TaskResult, 'isVocal' | 'marks'>;

/** Finds whether a track has vocals, and where its sections start. Keeps only each stem's power over time. */
export class StemAnalyzer {
  private readonly stemPowers = new FeatureSeries(
    STEM_NAMES.length,
    SAMPLE_RATE / BLOCK_LENGTH,
  );
  private readonly blockPowers = new Float64Array(STEM_NAMES.length);
  private blockFrameCount = 0;

  write(chunk: StemPcm): void {
    const frameCount = chunk.vocal[0].length;
    for (let start = 0; start < frameCount;) {
      const freeCount = BLOCK_LENGTH - this.blockFrameCount;
      const end = Math.min(frameCount, start + freeCount);
      for (const [index, stem] of STEM_NAMES.entries()) {
        this.blockPowers[index] +=
          computeEnergy(chunk[stem], start, end) / BLOCK_LENGTH;
      }
      this.blockFrameCount += end - start;
      start = end;
      if (this.blockFrameCount === BLOCK_LENGTH) {
        this.stemPowers.appendFrame(this.blockPowers);
        this.blockPowers.fill(0);
        this.blockFrameCount = 0;
      }
    }
  }

  finish(grid: BeatGrid): StemAnalysis {
    const bars = measureBars(this.stemPowers, grid);
    const isVocal = detectVocal(bars);
    return { isVocal, marks: proposeMarks(bars, isVocal) };
  }
}

/** Returns the sum of squares of a frame range, averaged over the channels. */
function computeEnergy(
  [left, right]: StereoPcm,
  start: number,
  end: number,
): number {
  let energy = 0;
  for (let frame = start; frame < end; frame++) {
    energy += left[frame] * left[frame] + right[frame] * right[frame];
  }
  return energy / 2;
}
