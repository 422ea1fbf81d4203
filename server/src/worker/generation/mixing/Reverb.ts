import { Biquad } from '../../dsp/Biquad.js';
import { getRealFft } from '../../dsp/fft.js';
import { convertDbToGain, createStereoPcm, type StereoPcm } from '../../pcm.js';
import { Random } from '../random.js';
import { convertSecToFrames } from '../timing.js';
import {
  addSamples,
  addSpectrumProduct,
  createNoise,
  interpolateFrequency,
} from './signal.js';
import { SweptFilter } from './SweptFilter.js';

/** The mixer's block size, which is also the convolution's partition size. */
export const BLOCK_FRAME_COUNT = 32768;

const FFT_SIZE = 2 * BLOCK_FRAME_COUNT;
const PRE_DELAY_SEC = 0.022;
const DECAY_DB = -60;
const HIGH_PASS_HZ = 280;
/** The tail darkens as it decays, as in a room. */
const DAMPING_HZ = { start: 10000, end: 2000 };

/** A mono-to-stereo reverb: partitioned overlap-add convolution with exponentially decaying noise. */
export class Reverb {
  private readonly responseSpectra: Float32Array[][];
  /** The spectra of the latest input blocks, newest first. */
  private readonly inputSpectra: Float32Array[] = [];
  private readonly overlap = createStereoPcm(BLOCK_FRAME_COUNT);
  private readonly product = new Float32Array(FFT_SIZE);

  constructor(decaySec: number) {
    this.responseSpectra = ['left', 'right'].map(seed => {
      const response = createImpulseResponse(decaySec, new Random(seed));
      const partitionCount = Math.ceil(response.length / BLOCK_FRAME_COUNT);
      return Array.from({ length: partitionCount }, (_, index) =>
        transformBlock(response.subarray(index * BLOCK_FRAME_COUNT)),
      );
    });
  }

  /** Adds the reverberation of one block of `input` to `output`. */
  processBlock(input: Float32Array, output: StereoPcm): void {
    const { inputSpectra, product } = this;
    inputSpectra.unshift(transformBlock(input));
    inputSpectra.splice(this.responseSpectra[0].length);
    this.responseSpectra.forEach((partitions, channel) => {
      product.fill(0);
      inputSpectra.forEach((spectrum, index) =>
        addSpectrumProduct(product, spectrum, partitions[index]),
      );
      getRealFft(FFT_SIZE).inverse(product, product);
      addSamples(output[channel], product, 1 / FFT_SIZE);
      addSamples(output[channel], this.overlap[channel], 1 / FFT_SIZE);
      this.overlap[channel].set(product.subarray(BLOCK_FRAME_COUNT));
    });
  }
}

function transformBlock(samples: Float32Array): Float32Array {
  const spectrum = new Float32Array(FFT_SIZE);
  spectrum.set(samples.subarray(0, BLOCK_FRAME_COUNT));
  getRealFft(FFT_SIZE).forward(spectrum, spectrum);
  return spectrum;
}

function createImpulseResponse(decaySec: number, random: Random): Float32Array {
  const frameCount = convertSecToFrames(decaySec);
  const tail = createNoise(frameCount, random);
  const decayPerFrame = convertDbToGain(DECAY_DB / frameCount);
  // The squares of this geometric series sum to 1, so the reverb has unity gain in its passband.
  let gain = Math.sqrt(1 - decayPerFrame ** 2);
  for (let frame = 0; frame < frameCount; frame++) {
    tail[frame] *= gain;
    gain *= decayPerFrame;
  }
  const { start, end } = DAMPING_HZ;
  new SweptFilter('lowpass', Math.SQRT1_2).processBlock(tail, frame =>
    interpolateFrequency(start, end, frame / frameCount),
  );
  new Biquad('highpass', HIGH_PASS_HZ).processBlock(tail);
  const response = new Float32Array(
    convertSecToFrames(PRE_DELAY_SEC) + frameCount,
  );
  response.set(tail, response.length - frameCount);
  return response;
}
