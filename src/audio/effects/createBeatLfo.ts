import type { AudioGraph } from '../AudioBackend';
import type { GraphParam } from '../graph/nodes';
import { CONTROL_LEAD_FRAMES, ControlLoop } from './ControlLoop';
import { type Effect, getCyclePhase } from './Effect';

const TABLE_LENGTH = 512;
// A Q of 0.5, which does not overshoot.
const CRITICAL_DAMPING_Q_DB = -6;

interface LfoOptions {
  periodBeats: number;
  /** `phase` runs from 0 to 1. */
  computeValue(phase: number): number;
  /** Cutoff of the low-pass filter that rounds the waveform's edges and any jump in phase. */
  smoothingHz: number;
}

/** Adds a low-frequency oscillator to `params`, with its cycle locked to the beat clock. */
export function createBeatLfo(
  graph: AudioGraph,
  params: GraphParam[],
  { periodBeats, computeValue, smoothingHz }: LfoOptions,
): Pick<Effect, 'followClock' | 'stop'> {
  const loop = new ControlLoop(graph);
  const smoother = graph.createFilter({
    type: 'lowpass',
    frequency: smoothingHz,
    Q: CRITICAL_DAMPING_Q_DB,
  });
  loop.output.connect(smoother);
  for (const param of params) smoother.connect(param);
  return {
    followClock(clock) {
      const frame = graph.getCurrentFrame() + CONTROL_LEAD_FRAMES;
      const startPhase = getCyclePhase(clock, periodBeats, frame);
      const values = Float32Array.from({ length: TABLE_LENGTH }, (_, index) =>
        computeValue((startPhase + index / TABLE_LENGTH) % 1),
      );
      const periodFrames = periodBeats * clock.beatLengthFrames;
      loop.start(values, periodFrames / TABLE_LENGTH, frame);
    },
    stop: () => loop.stop(),
  };
}
