import type { StereoPcm } from '../../../src/audio/graph/nodes';
import {
  QUEUE_SOURCE_PROCESSOR,
  type QueueSourceCommand,
} from './processorMessages';

/** Plays queued buffers with linear interpolation, as the phone's queue source does. */
class QueueSourceProcessor extends AudioWorkletProcessor {
  static readonly parameterDescriptors = [
    { name: 'playbackRate', defaultValue: 1 },
  ];

  private readonly queue: StereoPcm[] = [];
  /** Fractional frame within the first buffer of the queue. */
  private position = 0;
  /** The context frame that `position` belongs to. */
  private nextFrame = Infinity;
  private stopFrame = Infinity;

  constructor() {
    super();
    this.port.onmessage = ({ data }) => this.applyCommand(data);
  }

  process(
    _inputs: Float32Array[][],
    [output]: Float32Array[][],
    { playbackRate: [rate] }: Record<string, Float32Array>,
  ): boolean {
    // Each source has its own port, so a start can arrive late for only some stems. Catch up.
    if (this.nextFrame < currentFrame) {
      this.position += (currentFrame - this.nextFrame) * rate;
      this.nextFrame = currentFrame;
    }
    const endFrame = Math.min(currentFrame + output[0].length, this.stopFrame);
    for (; this.nextFrame < endFrame; this.nextFrame++) {
      this.dropPlayedBuffers();
      if (this.queue.length === 0) continue;
      output[0][this.nextFrame - currentFrame] = this.readSample(0);
      output[1][this.nextFrame - currentFrame] = this.readSample(1);
      this.position += rate;
    }
    if (endFrame < this.stopFrame) return true;
    this.queue.length = 0;
    this.port.close();
    return false;
  }

  private applyCommand(command: QueueSourceCommand): void {
    if (command.type === 'enqueue') {
      this.queue.push(command.pcm);
    } else if (command.type === 'start') {
      this.nextFrame = command.frame;
      this.position = command.offsetFrames;
    } else {
      this.stopFrame = command.frame;
    }
  }

  private dropPlayedBuffers(): void {
    while (this.queue.length > 0 && this.position >= this.queue[0][0].length) {
      this.position -= this.queue[0][0].length;
      this.queue.shift();
    }
  }

  private readSample(channelIndex: 0 | 1): number {
    const samples = this.queue[0][channelIndex];
    const index = Math.floor(this.position);
    const sample = samples[index];
    const nextSample =
      index + 1 < samples.length
        ? samples[index + 1]
        : (this.queue[1]?.[channelIndex][0] ?? sample);
    return sample + (nextSample - sample) * (this.position - index);
  }
}

registerProcessor(QUEUE_SOURCE_PROCESSOR, QueueSourceProcessor);
