import { PowerSpectrogram } from '../dsp/PowerSpectrogram.js';
import { SAMPLE_RATE } from '../pcm.js';
import { FeatureSeries } from './FeatureSeries.js';

const FFT_SIZE = 1024;
const HOP_LENGTH = 256;

/** Edges of the 24 critical bands of the Bark scale. The first edge excludes DC. */
// prettier-ignore
const BAND_EDGES_HZ = [
  20, 100, 200, 300, 400, 510, 630, 770, 920, 1080, 1270, 1480, 1720,
  2000, 2320, 2700, 3150, 3700, 4400, 5300, 6400, 7700, 9500, 12000, 15500,
];
const BAND_COUNT = BAND_EDGES_HZ.length - 1;
export const BASS_BAND_COUNT = BAND_EDGES_HZ.indexOf(200);
export const BAND_COUNT_BELOW_CYMBALS = BAND_EDGES_HZ.indexOf(4400);
const BAND_EDGE_BINS = BAND_EDGES_HZ.map(edgeHz =>
  Math.ceil((edgeHz * FFT_SIZE) / SAMPLE_RATE),
);

/**
 * Reduces mono audio to the loudness of each Bark band, every 5.8 ms. Loudness is the fourth root of power:
 * unlike a logarithm it needs no reference level, so no result depends on the track's gain.
 */
export class BandExtractor {
  readonly bands = new FeatureSeries(BAND_COUNT, SAMPLE_RATE / HOP_LENGTH);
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
