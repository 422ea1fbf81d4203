import type { AudioGraph } from '../AudioBackend';
import type { BufferSource, GraphNode } from '../graph/nodes';
import { convertFrameToTime, QUANTUM_FRAMES } from '../graph/time';

/** Covers the quantum in progress. The audio thread takes new commands before each one. */
export const CONTROL_LEAD_FRAMES = 2 * QUANTUM_FRAMES;

/** A repeating control signal that runs on the audio thread. */
export class ControlLoop {
  /** Permanent, because a parameter must not outlive a node that is connected to it. */
  readonly output: GraphNode;
  private source: BufferSource | null = null;

  constructor(private readonly graph: AudioGraph) {
    this.output = graph.createBus();
    graph.keepAlive(this.output);
  }

  /** Replaces the signal at `frame`. It is interpolated linearly between `values`. */
  start(values: Float32Array, framesPerValue: number, frame: number): void {
    const buffer = this.graph.createBuffer(1, values.length);
    buffer.getChannelData(0).set(values);
    const source = this.graph.createBufferSource();
    source.buffer = buffer;
    source.loop = true;
    source.playbackRate.value = 1 / framesPerValue;
    source.connect(this.output);
    source.start(convertFrameToTime(frame));
    this.source?.stop(convertFrameToTime(frame));
    this.source = source;
  }

  stop(): void {
    this.source?.stop();
    this.source = null;
  }
}
