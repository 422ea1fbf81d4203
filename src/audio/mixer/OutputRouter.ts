import type { AudioGraph } from '../AudioBackend';
import type { GraphNode } from '../graph/nodes';
import { SmoothedGain } from '../graph/SmoothedGain';
import { addSoftClipper } from './addSoftClipper';

// A hard pan adds both channels into one.
const MONO_SUM_GAIN = 0.5;

interface Buses {
  master: GraphNode;
  preview: GraphNode;
  cue: GraphNode;
}

/**
 * Plays the master and preview buses in stereo. In split-cue mode the left channel has the master,
 * and the right channel has the cue and preview buses.
 */
export class OutputRouter {
  private readonly stereoOutput: SmoothedGain;
  private readonly splitOutput: SmoothedGain;

  constructor(graph: AudioGraph, { master, preview, cue }: Buses) {
    this.stereoOutput = new SmoothedGain(graph, 1);
    master.connect(this.stereoOutput.node);
    preview.connect(this.stereoOutput.node);
    this.stereoOutput.node.connect(graph.destination);

    const headphones = graph.createBus();
    cue.connect(headphones);
    preview.connect(headphones);
    this.splitOutput = new SmoothedGain(graph, 0);
    master.connect(graph.createPanner(-1)).connect(this.splitOutput.node);
    // The phone turns both channels down when either exceeds full scale, which would duck the master.
    addSoftClipper(graph, headphones)
      .connect(graph.createPanner(1))
      .connect(this.splitOutput.node);
    this.splitOutput.node.connect(graph.destination);
  }

  setSplit(isSplit: boolean): void {
    this.stereoOutput.setAudible(!isSplit);
    this.splitOutput.setGain(isSplit ? MONO_SUM_GAIN : 0);
  }

  disconnect(): void {
    this.stereoOutput.node.disconnect();
    this.splitOutput.node.disconnect();
  }
}
