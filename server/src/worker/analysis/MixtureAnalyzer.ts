import type { StereoPcm } from '../pcm.js';
import type { TrackMetadata } from '../task.js';
import { BandExtractor } from './BandExtractor.js';
import { findFirstBeatSec } from './beatPhase.js';
import { ChromaExtractor } from './ChromaExtractor.js';
import { estimateKey } from './key.js';
import { OnsetEnvelope } from './OnsetEnvelope.js';
import { estimateTempo } from './tempo.js';

const MIN_PULSE_CLARITY = 0.1;

export type MixtureAnalysis = Pick<
  TrackMetadata,
  'bpm' | 'gridOffsetMs' | 'key' | 'isGridConfident'
>;

/** Finds a track's beat grid and key. Keeps only spectral features, about 1 MB a minute. */
export class MixtureAnalyzer {
  private readonly bandExtractor = new BandExtractor();
  private readonly chromaExtractor = new ChromaExtractor();

  write([left, right]: StereoPcm): void {
    const mono = new Float32Array(left.length);
    for (let frame = 0; frame < mono.length; frame++) {
      mono[frame] = (left[frame] + right[frame]) / 2;
    }
    this.bandExtractor.write(mono);
    this.chromaExtractor.write(mono);
  }

  finish(): MixtureAnalysis {
    const chroma = this.chromaExtractor.finish();
    const onsets = new OnsetEnvelope(this.bandExtractor.bands);
    const { bpm, pulseClarity } = estimateTempo(onsets);
    return {
      bpm,
      gridOffsetMs: Math.round(1000 * findFirstBeatSec(onsets, 60 / bpm)),
      key: estimateKey(chroma.computeMean()),
      isGridConfident: pulseClarity >= MIN_PULSE_CLARITY,
    };
  }
}
