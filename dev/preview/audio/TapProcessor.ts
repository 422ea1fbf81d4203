import type { StereoPcm } from '../../../src/audio/graph/nodes';
import { TAP_PROCESSOR } from './processorMessages';

/** Passes audio through and posts a copy in chunks, whose length must be a whole number of quanta. */
class TapProcessor extends AudioWorkletProcessor {
  private readonly chunk: StereoPcm;
  private frameCount = 0;

  constructor({ processorOptions: { chunkFrames } }: AudioWorkletNodeOptions) {
    super();
    this.chunk = [new Float32Array(chunkFrames), new Float32Array(chunkFrames)];
  }

  process([input]: Float32Array[][], [output]: Float32Array[][]): boolean {
    // An input without an active source has no channels.
    input.forEach((samples, index) => output[index].set(samples));
    output.forEach((samples, index) =>
      this.chunk[index].set(samples, this.frameCount),
    );
    this.frameCount += output[0].length;
    if (this.frameCount === this.chunk[0].length) {
      this.port.postMessage(this.chunk);
      this.frameCount = 0;
    }
    return true;
  }
}

registerProcessor(TAP_PROCESSOR, TapProcessor);
