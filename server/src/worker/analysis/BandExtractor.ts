import { PowerSpectrogram } from '../dsp/PowerSpectrogram.js';
import { SAMPLE_RATE } from '../pcm.js';
import { FeatureSeries } from './FeatureSeries.js';

const INPUT_RATE = SAMPLE_RATE / 2;
const FFT_SIZE = 512;
const HOP_LENGTH = 128;

/** Edges of the critical bands of the Bark scale, from above DC to the Nyquist frequency. */
// prettier-ignore
const BAND_EDGES_HZ = [
  20, 100, 200, 300, 400, 510, 630, 770, 920, 1080, 1270, 1480, 1720,
  2000, 2320, 2700, 3150, 3700, 4400, 5300, 6400, 7700, 9500, 11025,
];
const BAND_COUNT = BAND_EDGES_HZ.length - 1;
const BAND_EDGE_BINS = BAND_EDGES_HZ.map(edgeHz =>
  Math.ceil((edgeHz * FFT_SIZE) / INPUT_RATE),
);

/** Band indexes; `end` is exclusive. */
export interface BandRange {
  start: number;
  end: number;
}

export const ALL_BANDS = getBandRange(20, 11025);
export const BASS_BANDS = getBandRange(20, 200);
export const SNARE_BANDS = getBandRange(920, 5300);
export const BANDS_BELOW_CYMBALS = getBandRange(20, 4400);

function getBandRange(lowerEdgeHz: number, upperEdgeHz: number): BandRange {
  return {
    start: BAND_EDGES_HZ.indexOf(lowerEdgeHz),
    end: BAND_EDGES_HZ.indexOf(upperEdgeHz),
  };
}

/**
 * Reduces 22,050 Hz mono audio to the loudness of each Bark band, every 5.8 ms. Loudness is the fourth root of power:
 * unlike a logarithm it needs no reference level, so no result depends on the track's gain.
 */
export class BandExtractor {
  readonly bands = new FeatureSeries(BAND_COUNT, INPUT_RATE / HOP_LENGTH);
  private readonly loudnesses = new Float32Array(BAND_COUNT);
  private readonly spectrogram = new PowerSpectrogram(
    FFT_SIZE,
    HOP_LENGTH,
    powers => this.appendFrame(powers),
  );

  write(samples: Float32Array): void {
    this.spectrogram.write(samples);
  }

  private appendFrame(powers: Float32Array): void {
    for (let band = 0; band < BAND_COUNT; band++) {
      const endBin = BAND_EDGE_BINS[band + 1];
      let power = 0;
      for (let bin = BAND_EDGE_BINS[band]; bin < endBin; bin++) {
        power += powers[bin];
      }
      this.loudnesses[band] = Math.sqrt(Math.sqrt(power));
    }
    this.bands.appendFrame(this.loudnesses);
  }
}
