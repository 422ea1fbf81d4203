import type { AudioGraph } from '../AudioBackend';
import type { GraphNode } from '../graph/nodes';
import { blendWithDry } from './blendWithDry';
import { createBeatLfo } from './createBeatLfo';
import type { Effect } from './Effect';

const PERIOD_BEATS = 4;
const STAGE_COUNT = 3;
const STAGE_Q = 0.6;
const CENTER_HZ = 1000;
const DEPTH_CENTS = 1800;
const SMOOTHING_HZ = 15;

/** Second-order all-pass stages, each of which adds a notch. The notches rise and fall once per bar. */
export function createPhaser(graph: AudioGraph, input: GraphNode): Effect {
  const stages = Array.from({ length: STAGE_COUNT }, () =>
    graph.createFilter({ type: 'allpass', frequency: CENTER_HZ, Q: STAGE_Q }),
  );
  const shifted = stages.reduce(
    (signal, stage) => signal.connect(stage),
    input,
  );
  const lfo = createBeatLfo(
    graph,
    stages.map(stage => stage.detune),
    {
      periodBeats: PERIOD_BEATS,
      computeValue: phase => -DEPTH_CENTS * Math.cos(2 * Math.PI * phase),
      smoothingHz: SMOOTHING_HZ,
    },
  );
  return { ...blendWithDry(graph, input, [shifted]), ...lfo };
}
