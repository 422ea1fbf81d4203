/**
 * Halves the sample rate of a stream by averaging pairs of samples. The aliasing of so short a filter
 * is too weak to move an onset or a pitch class, but the output is not fit for playback.
 */
export class Decimator {
  private remainder = new Float32Array(0);

  process(samples: Float32Array): Float32Array {
    const input = new Float32Array(this.remainder.length + samples.length);
    input.set(this.remainder);
    input.set(samples, this.remainder.length);
    const output = averagePairs(input);
    this.remainder = input.slice(2 * output.length);
    return output;
  }
}

function averagePairs(input: Float32Array): Float32Array {
  const output = new Float32Array(Math.floor(input.length / 2));
  for (let index = 0; index < output.length; index++) {
    output[index] = (input[2 * index] + input[2 * index + 1]) / 2;
  }
  return output;
}
