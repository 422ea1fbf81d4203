import type { StereoPcm } from '../../../src/audio/graph/nodes';

export const QUEUE_SOURCE_PROCESSOR = 'queue-source';
export const TAP_PROCESSOR = 'tap';

export type QueueSourceCommand =
  | { type: 'enqueue'; pcm: StereoPcm }
  | { type: 'start'; frame: number; offsetFrames: number }
  | { type: 'stop'; frame: number };
