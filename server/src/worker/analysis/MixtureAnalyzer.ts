import type { StereoPcm } from '../pcm.js';
import type { TrackMetadata } from '../task.js';
import { ALL_BANDS, BandExtractor } from './BandExtractor.js';
import { BEATS_PER_BAR } from './bars.js';
import { measureGridFit } from './beatPhase.js';
import { ChromaExtractor } from './ChromaExtractor.js';
import { Decimator } from './Decimator.js';
import { findFirstDownbeatSec } from './downbeat.js';
import { estimateKey } from './key.js';
import { OnsetEnvelope } from './OnsetEnvelope.js';
import { estimateTempo } from './tempo.js';

const MIN_PULSE_CLARITY = 0.1;
const MIN_GRID_FIT = 0.7;
/** A downbeat that is measured this little before the first sample is on it. */
const START_TOLERANCE_SEC = 0.006;

type MixtureAnalysis = Pick<
  TrackMetadata,
  'bpm' | 'gridOffsetMs' | 'key' | 'isGridConfident'
>;

/** Finds a track's beat grid and key. Keeps only spectral features, about 1 MB a minute. */
export class MixtureAnalyzer {
  private readonly halfRateDecimator = new Decimator();
  private readonly quarterRateDecimator = new Decimator();
  private readonly bandExtractor = new BandExtractor();
  private readonly chromaExtractor = new ChromaExtractor();

  write(chunk: StereoPcm): void {
    const samples = this.halfRateDecimator.process(...chunk);
    this.bandExtractor.write(samples);
    this.chromaExtractor.write(this.quarterRateDecimator.process(samples));
  }

  finish(): MixtureAnalysis {
    const { bands } = this.bandExtractor;
    const chroma = this.chromaExtractor.finish();
    const onsets = new OnsetEnvelope(bands, ALL_BANDS);
    const { bpm, pulseClarity } = estimateTempo(bands, onsets);
    const beatSec = 60 / bpm;
    const downbeatSec = findFirstDownbeatSec(bands, chroma, beatSec);
    const maxOffsetSec = Math.min(
      BEATS_PER_BAR * beatSec - START_TOLERANCE_SEC,
      bands.durationSec,
    );
    return {
      bpm,
      gridOffsetMs:
        downbeatSec < maxOffsetSec ? Math.round(downbeatSec * 1000) : 0,
      key: estimateKey(chroma.computeMean()),
      isGridConfident:
        pulseClarity >= MIN_PULSE_CLARITY &&
        measureGridFit(onsets, downbeatSec, beatSec) >= MIN_GRID_FIT,
    };
  }
}
