import { mapStems, type StemRecord } from '../../models/stems';
import type { AudioGraph } from '../AudioBackend';
import { convertDbToGain } from '../graph/decibels';
import type { GainNode, GraphNode } from '../graph/nodes';
import { smoothParam } from '../graph/smoothing';
import { getCommandFrame } from '../transport/scheduling';

/** Sums a player's stems at the track's loudness gain into the preview bus. */
export class PreviewOutput {
  readonly stemInputs: StemRecord<GraphNode>;
  private readonly loudness: GainNode;

  constructor(
    private readonly graph: AudioGraph,
    previewInput: GraphNode,
  ) {
    this.loudness = graph.createGain();
    graph.keepAlive(this.loudness);
    this.loudness.connect(previewInput);
    this.stemInputs = mapStems(() => this.loudness);
  }

  /** Takes effect when the previous track has stopped. */
  setLoudnessGainDb(gainDb: number): void {
    smoothParam(
      this.loudness.gain,
      convertDbToGain(gainDb),
      getCommandFrame(this.graph),
    );
  }
}
