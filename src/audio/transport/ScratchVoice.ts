import {
  mapStems,
  STEM_NAMES,
  type StemName,
  type StemRecord,
} from '../../models/stems';
import type { AudioGraph } from '../AudioBackend';
import type { BufferSource, GainNode, GraphNode } from '../graph/nodes';
import { smoothParam } from '../graph/smoothing';
import { convertMsToFrames } from '../graph/time';
import { getStereoPcm, type PcmSource } from '../streaming/PcmSource';
import type { RateChange } from './RateCurve';
import { Voice } from './Voice';

const WINDOW_RADIUS_FRAMES = convertMsToFrames(2000);
// Leaves 250 ms to build the next window at the highest rate.
const RECENTER_DISTANCE_FRAMES = convertMsToFrames(1000);
// A source is silent immediately at rate 0, so a gate closes shortly before that.
const GATE_TIME_CONSTANT_SEC = 0.001;
const GATE_LEAD_FRAMES = convertMsToFrames(6);

interface ScratchVoiceOptions {
  source: PcmSource;
  startFrame: number;
  /** The fractional frame of `source` that sounds at `startFrame`. */
  sourceFrame: number;
  rate: number;
}

/** Plays a window of the source in both directions. */
export class ScratchVoice extends Voice<BufferSource> {
  private readonly gates: StemRecord<GainNode>;
  private readonly centerFrame: number;

  /** Returns null while the window is not decoded. */
  static create(
    graph: AudioGraph,
    options: ScratchVoiceOptions,
  ): ScratchVoice | null {
    const startFrame = Math.floor(options.sourceFrame) - WINDOW_RADIUS_FRAMES;
    const endFrame = startFrame + 2 * WINDOW_RADIUS_FRAMES;
    return options.source.hasFrames({ startFrame, endFrame })
      ? new ScratchVoice(graph, startFrame, options)
      : null;
  }

  private constructor(
    graph: AudioGraph,
    private readonly windowStartFrame: number,
    { source, startFrame, sourceFrame, rate }: ScratchVoiceOptions,
  ) {
    super(
      graph,
      mapStems(stem =>
        createWindowSource(graph, source, stem, windowStartFrame),
      ),
      startFrame,
      rate,
    );
    this.gates = mapStems(() => graph.createGain(rate === 0 ? 0 : 1));
    this.centerFrame = sourceFrame;
  }

  start(outputs: StemRecord<GraphNode>, fadeFrames: number): void {
    for (const stem of STEM_NAMES) this.gates[stem].connect(outputs[stem]);
    this.startSources(
      this.gates,
      this.centerFrame - this.windowStartFrame,
      fadeFrames,
    );
  }

  override setRate({ frame, rate }: RateChange): void {
    super.setRate({ frame, rate });
    for (const { gain } of Object.values(this.gates)) {
      if (rate === 0)
        smoothParam(gain, 0, frame - GATE_LEAD_FRAMES, GATE_TIME_CONSTANT_SEC);
      else smoothParam(gain, 1, frame, GATE_TIME_CONSTANT_SEC);
    }
  }

  isNearWindowEdge(trackFrame: number): boolean {
    return Math.abs(trackFrame - this.centerFrame) > RECENTER_DISTANCE_FRAMES;
  }

  override release(): void {
    super.release();
    for (const stem of STEM_NAMES) {
      this.gates[stem].disconnect();
      this.sources[stem].buffer = null;
    }
  }
}

function createWindowSource(
  graph: AudioGraph,
  source: PcmSource,
  stem: StemName,
  startFrame: number,
): BufferSource {
  const buffer = graph.createBuffer(2, 2 * WINDOW_RADIUS_FRAMES);
  source.readFrames(stem, startFrame, getStereoPcm(buffer));
  const bufferSource = graph.createBufferSource();
  bufferSource.buffer = buffer;
  // Without a loop, reaching either edge would end the source.
  bufferSource.loop = true;
  return bufferSource;
}
