import type { AudioGraph } from '../AudioBackend';
import { connectAll } from '../graph/connectAll';
import { createUnscheduledGain } from '../graph/createUnscheduledGain';
import { BUTTERWORTH_Q_DB, convertDbToGain } from '../graph/decibels';
import type { GraphNode } from '../graph/nodes';
import {
  convertFramesToDelayTime,
  getDelayCapacitySec,
  SAMPLE_RATE,
} from '../graph/time';
import type { Effect } from './Effect';

// Primes that nearly halve, so the 4,096 sums of their subsets cover 1.7 s evenly.
// The two outputs are uncorrelated only if the last stages are lossless.
const STAGE_DELAYS_FRAMES = [
  39_419, 20_533, 10_691, 5569, 2903, 1511, 787, 409, 211, 109, 59, 29,
];
const DECAY_DB_PER_SEC = 24;
// Shorter stages would lose under 1.5 dB, which is not worth a gain node each.
const MAX_LOSSLESS_DELAY_FRAMES = 3000;
const LOW_CUT_HZ = 200;
const HIGH_CUT_HZ = 7000;
const WET_GAIN = 0.7;

/** Two signals, each as the nodes that sum to it. */
type SignalPair = [sum: GraphNode[], difference: GraphNode[]];

function computeDecayGain(delayFrames: number): number {
  if (delayFrames <= MAX_LOSSLESS_DELAY_FRAMES) return 1;
  return convertDbToGain((-DECAY_DB_PER_SEC * delayFrames) / SAMPLE_RATE);
}

/** Delays the second signal, and returns its sum with and its difference from the first. */
function addStage(
  graph: AudioGraph,
  [first, second]: SignalPair,
  delayFrames: number,
): SignalPair {
  const delay = graph.createDelay(getDelayCapacitySec(delayFrames));
  delay.delayTime.value = convertFramesToDelayTime(delayFrames);
  connectAll(second, delay);
  const direct = connectAll(first, graph.createBus());
  const gain = computeDecayGain(delayFrames);
  return [
    [
      direct,
      gain === 1 ? delay : delay.connect(createUnscheduledGain(graph, gain)),
    ],
    [direct, delay.connect(createUnscheduledGain(graph, -gain))],
  ];
}

/**
 * A feed-forward lattice in which each stage doubles the echo count. Its two outputs are left and right.
 * On the phone a feedback cycle is silent, and a convolver makes the audio thread wait for other threads.
 */
export function createReverb(graph: AudioGraph, input: GraphNode): Effect {
  const Q = BUTTERWORTH_Q_DB;
  const filtered = input
    .connect(graph.createFilter({ type: 'highpass', frequency: LOW_CUT_HZ, Q }))
    .connect(
      graph.createFilter({ type: 'lowpass', frequency: HIGH_CUT_HZ, Q }),
    );
  let signals: SignalPair = [[filtered], [filtered]];
  let latticeGain = 1;
  let tailFrames = 0;
  for (const delayFrames of STAGE_DELAYS_FRAMES) {
    signals = addStage(graph, signals, delayFrames);
    latticeGain *= Math.hypot(1, computeDecayGain(delayFrames));
    tailFrames += delayFrames;
  }
  const [left, right] = signals.map(nodes =>
    connectAll(nodes, graph.createBus()),
  );
  const output = graph.createBus();
  left.connect(graph.createPanner(-1)).connect(output);
  right.connect(graph.createPanner(1)).connect(output);
  // A hard pan adds both channels, which doubles the gain.
  return { output, sendGain: WET_GAIN / (2 * latticeGain), tailFrames };
}
