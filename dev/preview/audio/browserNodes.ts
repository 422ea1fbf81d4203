import {
  EXPLICIT_STEREO,
  type PcmBuffer,
  type QueueSource,
  type StereoPcm,
} from '../../../src/audio/graph/nodes';
import { SAMPLE_RATE } from '../../../src/audio/graph/time';
import {
  QUEUE_SOURCE_PROCESSOR,
  type QueueSourceCommand,
  TAP_PROCESSOR,
} from './processorMessages';

export class BrowserQueueSource
  extends AudioWorkletNode
  implements QueueSource
{
  constructor(context: AudioContext) {
    super(context, QUEUE_SOURCE_PROCESSOR, {
      numberOfInputs: 0,
      outputChannelCount: [EXPLICIT_STEREO.channelCount],
    });
  }

  get playbackRate(): AudioParam {
    return this.parameters.get('playbackRate') as AudioParam;
  }

  enqueueBuffer(buffer: PcmBuffer): void {
    const left = buffer.getChannelData(0).slice();
    const right = buffer.getChannelData(buffer.numberOfChannels - 1).slice();
    this.postCommand({ type: 'enqueue', pcm: [left, right] }, [
      left.buffer,
      right.buffer,
    ]);
  }

  start(time: number, offsetSec: number): void {
    const frame = Math.floor(
      Math.max(time, this.context.currentTime) * SAMPLE_RATE,
    );
    this.postCommand({
      type: 'start',
      frame,
      offsetFrames: offsetSec * SAMPLE_RATE,
    });
  }

  stop(time = 0): void {
    this.postCommand({ type: 'stop', frame: Math.floor(time * SAMPLE_RATE) });
  }

  private postCommand(
    command: QueueSourceCommand,
    transfer: Transferable[] = [],
  ): void {
    this.port.postMessage(command, transfer);
  }
}

/** The source copies a buffer on assignment, as the phone does, so that the engine can reuse the original. */
export function createBrowserBufferSource(
  context: AudioContext,
): AudioBufferSourceNode {
  const source = new AudioBufferSourceNode(context);
  const { prototype } = AudioBufferSourceNode;
  return Object.defineProperty(source, 'buffer', {
    get: () => Reflect.get(prototype, 'buffer', source),
    set: (buffer: AudioBuffer | null) => {
      Reflect.set(prototype, 'buffer', buffer && copyBuffer(buffer), source);
    },
  });
}

function copyBuffer(buffer: AudioBuffer): AudioBuffer {
  const copy = new AudioBuffer(buffer);
  for (let index = 0; index < buffer.numberOfChannels; index++) {
    copy.copyToChannel(buffer.getChannelData(index), index);
  }
  return copy;
}

export function createBrowserTap(
  context: AudioContext,
  chunkFrames: number,
  onChunk: (chunk: StereoPcm) => void,
): AudioNode {
  const tap = new AudioWorkletNode(context, TAP_PROCESSOR, {
    ...EXPLICIT_STEREO,
    outputChannelCount: [EXPLICIT_STEREO.channelCount],
    processorOptions: { chunkFrames },
  });
  tap.port.onmessage = ({ data }) => onChunk(data);
  return tap;
}
