import type { AudioGraph } from '../AudioBackend';
import type { GraphNode, StereoPcm } from '../graph/nodes';

// 40 ms: a whole number of quanta that divides a second.
const CHUNK_FRAMES = 1920;

/**
 * Delivers the samples of `source` while it has a listener, and runs no JavaScript on the audio thread
 * otherwise. One tap node serves every recording, because creating one while another renders is a
 * data race on the phone.
 */
export class MasterTap {
  private readonly mutedOutput: GraphNode;
  private onChunk: ((chunk: StereoPcm) => void) | null = null;
  /** The first chunk after `start` begins with audio from before the last `stop`. */
  private isChunkStale = true;

  constructor(
    private readonly graph: AudioGraph,
    source: GraphNode,
  ) {
    const tap = graph.createTap(CHUNK_FRAMES, chunk => {
      if (!this.isChunkStale) this.onChunk?.(chunk);
      this.isChunkStale = false;
    });
    this.mutedOutput = source.connect(tap).connect(graph.createGain(0));
  }

  start(onChunk: (chunk: StereoPcm) => void): void {
    this.onChunk = onChunk;
    this.isChunkStale = true;
    this.mutedOutput.connect(this.graph.destination);
  }

  stop(): void {
    this.onChunk = null;
    this.mutedOutput.disconnect();
  }
}
