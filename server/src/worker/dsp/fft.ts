import createPffft from '@echogarden/pffft-wasm/simd';

const PFFFT_REAL = 0;
const PFFFT_FORWARD = 0;
const PFFFT_BACKWARD = 1;
const MIN_SIZE = 32;

/**
 * A real FFT. Every array has `size` elements, and input and output may be the same array.
 * A spectrum is packed as [DC, Nyquist, re(1), im(1), re(2), im(2), ...].
 */
export interface RealFft {
  forward(samples: Float32Array, spectrum: Float32Array): void;
  /** Unnormalized: `forward` followed by `inverse` multiplies the samples by `size`. */
  inverse(spectrum: Float32Array, samples: Float32Array): void;
}

const pffft = await createPffft();
const fftsBySize = new Map<number, RealFft>();

/** Returns the FFT of a power-of-two `size`. Instances are shared, because their WebAssembly memory is never freed. */
export function getRealFft(size: number): RealFft {
  const fft = fftsBySize.get(size) ?? createRealFft(size);
  fftsBySize.set(size, fft);
  return fft;
}

function createRealFft(size: number): RealFft {
  if (size < MIN_SIZE || !Number.isInteger(Math.log2(size))) {
    throw new RangeError(
      `size must be a power of two of at least ${MIN_SIZE}, got ${size}`,
    );
  }
  const byteCount = size * Float32Array.BYTES_PER_ELEMENT;
  const setupPointer = pffft._pffft_new_setup(size, PFFFT_REAL);
  const dataPointer = pffft._pffft_aligned_malloc(byteCount);
  const workPointer = pffft._pffft_aligned_malloc(byteCount);
  let data = new Float32Array(pffft.HEAPF32.buffer, dataPointer, size);

  function runTransform(
    input: Float32Array,
    output: Float32Array,
    direction: number,
  ): void {
    // Memory growth detaches the view, which sets its length to 0.
    if (data.length === 0) {
      data = new Float32Array(pffft.HEAPF32.buffer, dataPointer, size);
    }
    data.set(input);
    pffft._pffft_transform_ordered(
      setupPointer,
      dataPointer,
      dataPointer,
      workPointer,
      direction,
    );
    output.set(data);
  }

  return {
    forward: (samples, spectrum) =>
      runTransform(samples, spectrum, PFFFT_FORWARD),
    inverse: (spectrum, samples) =>
      runTransform(spectrum, samples, PFFFT_BACKWARD),
  };
}
