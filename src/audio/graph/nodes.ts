// The part of the Web Audio API that the engine uses. It omits the members that misbehave on the phone.

/** Without these options a node on the phone shares its input's buffer, and branches read wrong samples. */
export const EXPLICIT_STEREO = {
  channelCount: 2,
  channelCountMode: 'explicit',
} as const;

export type StereoPcm = readonly [left: Float32Array, right: Float32Array];

export interface PcmBuffer {
  readonly length: number;
  readonly numberOfChannels: number;
  getChannelData(channelIndex: number): Float32Array;
}

/** Holds at most 64 pending events, and drops further ones without an error. */
export interface GraphParam {
  value: number;
  setValueAtTime(value: number, time: number): unknown;
  setTargetAtTime(value: number, time: number, timeConstant: number): unknown;
  linearRampToValueAtTime(value: number, endTime: number): unknown;
  cancelScheduledValues(time: number): unknown;
  cancelAndHoldAtTime(time: number): unknown;
}

export interface GraphNode {
  connect(destination: GraphNode): GraphNode;
  /** Call `disconnect(destination)` before dropping this node: the parameter does not retain it. */
  connect(destination: GraphParam): void;
  /** Without a `destination`, disconnects from every node but from no parameter. */
  disconnect(destination?: GraphNode | GraphParam): void;
}

export interface GainNode extends GraphNode {
  readonly gain: GraphParam;
}

export interface FilterOptions {
  type: 'lowpass' | 'highpass' | 'allpass';
  frequency: number;
  /** In dB for `lowpass` and `highpass`, linear for `allpass`. */
  Q: number;
}

export interface FilterNode extends GraphNode {
  /** Offset from `frequency` in cents, read once per quantum. */
  readonly detune: GraphParam;
}

export interface DelayNode extends GraphNode {
  /** A change clicks unless the delay is muted. */
  readonly delayTime: GraphParam;
}

export interface AnalyserNode extends GraphNode {
  getFloatTimeDomainData(samples: Float32Array<ArrayBuffer>): void;
}

/** A source is freed only after its stop time has been rendered, so do not disconnect it earlier. */
interface ScheduledSource extends GraphNode {
  /** A later call replaces the stop time. */
  stop(time?: number): void;
}

export interface ConstantSource extends ScheduledSource {
  readonly offset: GraphParam;
  start(time?: number): void;
}

export interface BufferSource extends ScheduledSource {
  /** Assigning a buffer copies it on the phone. Assigning `null` frees the copy. */
  buffer: PcmBuffer | null;
  loop: boolean;
  readonly playbackRate: GraphParam;
  start(time?: number, offsetSec?: number): void;
}

/** Plays buffers without gaps at any positive rate. It ignores `stop` while its queue is empty. */
export interface QueueSource extends ScheduledSource {
  readonly playbackRate: GraphParam;
  /** Copies `buffer`, which can be reused at once. */
  enqueueBuffer(buffer: PcmBuffer): unknown;
  /** `offsetSec` is limited to the first buffer, so enqueue before starting. */
  start(time: number, offsetSec: number): void;
}
