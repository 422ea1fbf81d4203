import { Biquad } from '../../dsp/Biquad.js';
import { getRealFft } from '../../dsp/fft.js';
import { convertDbToGain, type StereoPcm } from '../../pcm.js';
import { Random } from '../random.js';
import { convertSecToFrames } from '../timing.js';
import {
  addSamples,
  createNoise,
  interpolateFrequency,
  mapChannels,
  multiplySpectra,
} from './signal.js';
import { SweptFilter } from './SweptFilter.js';

/** The mixer's block size: 2.97 s, which holds the longest impulse response. */
export const BLOCK_FRAME_COUNT = 2 ** 17;

const FFT_SIZE = 2 * BLOCK_FRAME_COUNT;
const PRE_DELAY_SEC = 0.022;
const DECAY_DB = -60;
const HIGH_PASS_HZ = 280;
/** The tail darkens as it decays, as in a room. */
const DAMPING_HZ = { start: 10000, end: 2000 };

/** A mono-to-stereo reverb: overlap-save convolution with exponentially decaying noise. */
export class Reverb {
  private readonly fft = getRealFft(FFT_SIZE);
  private readonly responseSpectra: Float32Array[];
  /** The previous and the current input block. */
  private readonly history = new Float32Array(FFT_SIZE);
  private readonly spectrum = new Float32Array(FFT_SIZE);
  private readonly product = new Float32Array(FFT_SIZE);

  constructor(decaySec: number) {
    this.responseSpectra = mapChannels(channel => {
      const response = new Float32Array(FFT_SIZE);
      response.set(
        createTail(decaySec, new Random(channel)),
        convertSecToFrames(PRE_DELAY_SEC),
      );
      this.fft.forward(response, response);
      return response;
    });
  }

  /** Adds the reverberation of one block of `input` to `output`. */
  processBlock(input: Float32Array, output: StereoPcm): void {
    const { fft, history, spectrum, product } = this;
    history.copyWithin(0, BLOCK_FRAME_COUNT).set(input, BLOCK_FRAME_COUNT);
    fft.forward(history, spectrum);
    this.responseSpectra.forEach((response, channel) => {
      multiplySpectra(spectrum, response, product);
      fft.inverse(product, product);
      addSamples(
        output[channel],
        product.subarray(BLOCK_FRAME_COUNT),
        1 / FFT_SIZE,
      );
    });
  }
}

function createTail(decaySec: number, random: Random): Float32Array {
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
  return tail;
}
