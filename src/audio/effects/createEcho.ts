import type { AudioGraph } from '../AudioBackend';
import type { GraphNode, GraphParam } from '../graph/nodes';
import {
  convertFramesToDelayTime,
  convertFrameToTime,
  QUANTUM_FRAMES,
  SAMPLE_RATE,
} from '../graph/time';
import type { BeatClock, Effect } from './Effect';

const SPACING_BEATS = 0.75;
const MAX_SPACING_FRAMES = SAMPLE_RATE;
// A delay within a quantum of its capacity wraps around.
const DELAY_CAPACITY_SEC =
  (MAX_SPACING_FRAMES + 2 * QUANTUM_FRAMES) / SAMPLE_RATE;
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

/** Dotted-eighth repeats from delays in series, because a feedback cycle is silent on the phone. */
export function createEcho(graph: AudioGraph, input: GraphNode): Effect {
  const inputGain = graph.createGain();
  const output = graph.createBus();
  const stages = Array.from({ length: REPEAT_COUNT }, () => ({
    delay: graph.createDelay(DELAY_CAPACITY_SEC),
    decay: graph.createGain(REPEAT_GAIN),
  }));
  let signal = input.connect(inputGain);
  for (const { delay, decay } of stages) {
    signal = signal.connect(delay).connect(decay);
    signal.connect(output);
  }
  /** Null while the delays are empty. */
  let spacingFrames: number | null = null;
  let unmutedFrame = 0;

  /** Mutes both sides of every delay for an instant, and returns the frame of that instant. */
  function muteDelays(): number {
    const muteFrame =
      Math.max(graph.getCurrentFrame(), unmutedFrame) + FADE_FRAMES;
    scheduleMute(inputGain.gain, 1, muteFrame);
    for (const { decay } of stages)
      scheduleMute(decay.gain, REPEAT_GAIN, muteFrame);
    unmutedFrame = muteFrame + FADE_FRAMES;
    return muteFrame;
  }

  return {
    output,
    tailFrames: REPEAT_COUNT * MAX_SPACING_FRAMES,
    followClock(clock) {
      const frameCount = computeSpacingFrames(clock);
      if (frameCount === spacingFrames) return;
      // `delayTime` is read on the first frame of a quantum, so its event must come just before.
      const time =
        spacingFrames === null ? 0 : convertFrameToTime(muteDelays() - 1);
      for (const { delay } of stages) {
        delay.delayTime.setValueAtTime(
          convertFramesToDelayTime(frameCount),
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
