import type { AudioGraph } from '../AudioBackend';
import type { GraphNode } from '../graph/nodes';
import { convertFramesToDelayTime, QUANTUM_FRAMES } from '../graph/time';
import { blendWithDry } from './blendWithDry';
import { CONTROL_LEAD_FRAMES, ControlLoop } from './ControlLoop';
import { type BeatClock, type Effect, getCyclePhase } from './Effect';

const PERIOD_BEATS = 4;
const MIN_DELAY_FRAMES = 24;
// Must not exceed the muted quarter of a window.
const MAX_DELAY_FRAMES = 240;
const DELAY_CAPACITY_SEC = 0.02;

const WINDOW_QUANTA = 8;
const WINDOW_FRAMES = WINDOW_QUANTA * QUANTUM_FRAMES;
// One gain per frame, because the phone copies a table faster than it interpolates one.
const WINDOW_GAINS = Float32Array.from({ length: WINDOW_FRAMES }, (_, frame) =>
  computeWindowGain(frame / WINDOW_FRAMES),
);
// The table has a whole number of windows, so it drifts from the beat by up to 11 ms per repeat.
const SWEEPS_PER_TABLE = 4;

/** The quarters of a window are muted, rising, open and falling. Two windows half a length apart sum to 1. */
function computeWindowGain(phase: number): number {
  const elapsedQuarters = 4 * phase;
  return Math.max(0, Math.min(elapsedQuarters - 1, 1, 4 - elapsedQuarters));
}

/** Returns one `delayTime` per quantum from `startFrame` on, constant within each window. */
function createDelayTable(clock: BeatClock, startFrame: number): Float32Array {
  const tableFrames = SWEEPS_PER_TABLE * PERIOD_BEATS * clock.beatLengthFrames;
  const windowCount = Math.round(tableFrames / WINDOW_FRAMES);
  const table = new Float32Array(windowCount * WINDOW_QUANTA);
  for (let index = 0; index < table.length; index += WINDOW_QUANTA) {
    const frame = startFrame + index * QUANTUM_FRAMES + WINDOW_FRAMES / 2;
    const phase = getCyclePhase(clock, PERIOD_BEATS, frame);
    const depth = Math.sin(Math.PI * phase) ** 2;
    const delayFrames =
      MIN_DELAY_FRAMES + depth * (MAX_DELAY_FRAMES - MIN_DELAY_FRAMES);
    table.fill(
      convertFramesToDelayTime(delayFrames),
      index,
      index + WINDOW_QUANTA,
    );
  }
  return table;
}

/** A delay whose time steps at the start of each window, while it is muted. */
function createSteppedDelay(
  graph: AudioGraph,
  input: GraphNode,
  windowOffsetFrames: number,
) {
  const delay = graph.createDelay(DELAY_CAPACITY_SEC);
  const output = graph.createGain(0);
  const delayLoop = new ControlLoop(graph);
  const windowLoop = new ControlLoop(graph);
  input.connect(delay).connect(output);
  delayLoop.output.connect(delay.delayTime);
  windowLoop.output.connect(output.gain);
  return {
    output,
    followClock(clock: BeatClock) {
      const earliestFrame = graph.getCurrentFrame() + CONTROL_LEAD_FRAMES;
      const windowIndex = Math.ceil(
        (earliestFrame - windowOffsetFrames) / WINDOW_FRAMES,
      );
      const frame = windowIndex * WINDOW_FRAMES + windowOffsetFrames;
      delayLoop.start(createDelayTable(clock, frame), QUANTUM_FRAMES, frame);
      windowLoop.start(WINDOW_GAINS, 1, frame);
    },
    stop() {
      delayLoop.stop();
      windowLoop.stop();
    },
  };
}

/** A comb filter that sweeps once per bar. The phone cannot sweep one delay cleanly, so two alternate. */
export function createFlanger(graph: AudioGraph, input: GraphNode): Effect {
  const delays = [0, WINDOW_FRAMES / 2].map(offsetFrames =>
    createSteppedDelay(graph, input, offsetFrames),
  );
  const delayedSignals = delays.map(delay => delay.output);
  return {
    ...blendWithDry(graph, input, delayedSignals),
    followClock: clock => delays.forEach(delay => delay.followClock(clock)),
    stop: () => delays.forEach(delay => delay.stop()),
  };
}
