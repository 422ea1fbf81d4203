import type { AudioGraph } from '../AudioBackend';
import { connectAll } from '../graph/connectAll';
import type { GraphNode, GraphParam } from '../graph/nodes';
import {
  convertFramesToDelayTime,
  convertFrameToTime,
  getDelayCapacitySec,
  QUANTUM_FRAMES,
  SAMPLE_RATE,
} from '../graph/time';
import type { BeatClock, Effect } from './Effect';

const SPACING_BEATS = 0.75;
const MAX_SPACING_FRAMES = SAMPLE_RATE;
const REPEAT_COUNT = 6;
const REPEAT_GAIN = 0.55;
const FADE_FRAMES = 2 * QUANTUM_FRAMES;

/** Halves a spacing that does not fit in the delay, which happens below 45 BPM. */
function computeSpacingFrames(clock: BeatClock): number {
  const frameCount = SPACING_BEATS * clock.beatLengthFrames;
  const octaveCount = Math.ceil(Math.log2(frameCount / MAX_SPACING_FRAMES));
  return Math.round(frameCount / 2 ** Math.max(0, octaveCount));
}

/** Fades `param` from `gain` to 0 at `muteFrame`, and back. */
function scheduleMute(
  param: GraphParam,
  gain: number,
  muteFrame: number,
): void {
  param.setValueAtTime(gain, convertFrameToTime(muteFrame - FADE_FRAMES));
  param.linearRampToValueAtTime(0, convertFrameToTime(muteFrame));
  param.linearRampToValueAtTime(
    gain,
    convertFrameToTime(muteFrame + FADE_FRAMES),
  );
}

/** Delays and attenuates the sum of `sources` by `spacingCount` repeats. */
function addStage(
  graph: AudioGraph,
  sources: GraphNode[],
  spacingCount: number,
) {
  const gain = REPEAT_GAIN ** spacingCount;
  const delay = graph.createDelay(
    getDelayCapacitySec(spacingCount * MAX_SPACING_FRAMES),
  );
  const output = graph.createGain(gain);
  connectAll(sources, delay).connect(output);
  return { spacingCount, gain, delay, output };
}

/**
 * Dotted-eighth repeats from feed-forward delays, because a feedback cycle is silent on the phone. The stages
 * give repeat 1, repeats 2 and 3, and repeats 4 to 6.
 */
export function createEcho(graph: AudioGraph, input: GraphNode): Effect {
  const inputGain = graph.createGain();
  input.connect(inputGain);
  const first = addStage(graph, [inputGain], 1);
  const second = addStage(graph, [inputGain, first.output], 2);
  const third = addStage(graph, [first.output, second.output], 3);
  const stages = [first, second, third];
  /** Null while the delays are empty. */
  let spacingFrames: number | null = null;
  let unmutedFrame = 0;

  /** Mutes both sides of every delay for an instant, and returns the frame of that instant. */
  function muteDelays(): number {
    const muteFrame =
      Math.max(graph.getCurrentFrame(), unmutedFrame) + FADE_FRAMES;
    scheduleMute(inputGain.gain, 1, muteFrame);
    for (const { output, gain } of stages)
      scheduleMute(output.gain, gain, muteFrame);
    unmutedFrame = muteFrame + FADE_FRAMES;
    return muteFrame;
  }

  return {
    output: connectAll(
      stages.map(stage => stage.output),
      graph.createBus(),
    ),
    tailFrames: REPEAT_COUNT * MAX_SPACING_FRAMES,
    followClock(clock) {
      const frameCount = computeSpacingFrames(clock);
      if (frameCount === spacingFrames) return;
      // `delayTime` is read on the first frame of a quantum, so its event must come just before.
      const time =
        spacingFrames === null ? 0 : convertFrameToTime(muteDelays() - 1);
      for (const { delay, spacingCount } of stages) {
        delay.delayTime.setValueAtTime(
          convertFramesToDelayTime(spacingCount * frameCount),
          time,
        );
      }
      spacingFrames = frameCount;
    },
    stop() {
      spacingFrames = null;
    },
  };
}
