import type { GraphNode } from '../graph/nodes';

/** A deck's beats on the context's timeline. */
export interface BeatClock {
  beatLengthFrames: number;
  /** The fractional context frame of a downbeat, past or future. */
  beatFrame: number;
}

/**
 * `output` is added to the dry signal, so an effect that replaces the dry signal subtracts its input.
 * It must be silent `tailFrames` after its input is.
 */
export interface Effect {
  readonly output: GraphNode;
  /** Scales the input, which saves the effect a gain node. Defaults to 1. */
  readonly sendGain?: number;
  readonly tailFrames?: number;
  /** Called when rendering starts, and when the clock changes during it. */
  followClock?(clock: BeatClock): void;
  /** Called when rendering stops. */
  stop?(): void;
}

/** Returns how far `frame` is into a cycle of `periodBeats`, from 0 to 1. */
export function getCyclePhase(
  clock: BeatClock,
  periodBeats: number,
  frame: number,
): number {
  const cycleCount =
    (frame - clock.beatFrame) / (periodBeats * clock.beatLengthFrames);
  return cycleCount - Math.floor(cycleCount);
}
