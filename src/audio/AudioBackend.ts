import type {
  AnalyserNode,
  BufferSource,
  ConstantSource,
  DelayNode,
  FilterNode,
  FilterOptions,
  GainNode,
  GraphNode,
  PcmBuffer,
  QueueSource,
  StereoPcm,
} from './graph/nodes';
import type { SampleName } from './sampler/sampleNames';

/**
 * `pause`: a call, another app, unplugged headphones or the system's pause button.
 * `resume`: the call has ended and the system allows playback to continue. It may never arrive.
 */
export type Interruption = 'pause' | 'resume';

export interface AudioSession {
  /** Takes the audio focus and keeps rendering in the background until the returned function is called. */
  acquirePlayback(): () => void;
  subscribeToInterruptions(
    listener: (interruption: Interruption) => void,
  ): () => void;
}

/** One stereo audio context at `SAMPLE_RATE`. Gain, filter and delay nodes have an explicit channel count. */
export interface AudioGraph {
  readonly destination: GraphNode;
  /** Returns the first context frame that is not rendered yet, a multiple of `QUANTUM_FRAMES`. */
  getCurrentFrame(): number;
  /** Connects a silent source, without which the phone disables a chain when its last source ends. */
  keepAlive(chainHead: GraphNode): void;

  createBuffer(channelCount: number, frameCount: number): PcmBuffer;
  createBufferSource(): BufferSource;
  createConstantSource(offset: number): ConstantSource;
  createQueueSource(): QueueSource;

  /** Sums its inputs, at least one of which must be stereo, for a fraction of a gain node's cost. */
  createBus(): GraphNode;
  createGain(gain?: number): GainNode;
  createFilter(options: FilterOptions): FilterNode;
  createDelay(maxDelaySec: number): DelayNode;

  // The phone ignores the channel options of these four. Give each one input and one output.
  createAnalyser(windowFrames: number): AnalyserNode;
  createPanner(pan: number): GraphNode;
  createWaveShaper(curve: Float32Array<ArrayBuffer>): GraphNode;
  /** Passes audio through, and delivers a copy to `onChunk` asynchronously. */
  createTap(
    chunkFrames: number,
    onChunk: (chunk: StereoPcm) => void,
  ): GraphNode;
}

/** Everything that the audio engine needs from the platform. */
export interface AudioBackend extends AudioGraph {
  readonly session: AudioSession;
  /** A truncated file resolves with a short buffer, so check its length. */
  decodeFile(fileUri: string): Promise<PcmBuffer>;
  decodeSample(sampleName: SampleName): Promise<PcmBuffer>;
  /** Calls `onTick` while audio renders, also in the background, until the returned function is called. */
  startTimer(intervalMs: number, onTick: () => void): () => void;
}
