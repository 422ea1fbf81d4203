import type { GraphParam } from './nodes';
import { convertFrameToTime } from './time';

// A control covers 96% of a step in 10 ms.
const CONTROL_TIME_CONSTANT_SEC = 0.003;
// The remainder of a step is then below -100 dB.
const SETTLING_TIME_CONSTANTS = 12;

/** Moves `param` to `value` from `frame` on without a click, replacing its later events. */
export function smoothParam(
  param: GraphParam,
  value: number,
  frame: number,
  timeConstantSec = CONTROL_TIME_CONSTANT_SEC,
): void {
  // Half a frame late, so that the cancellation excludes a ramp that is held at `frame`.
  const time = convertFrameToTime(frame + 0.5);
  param.cancelScheduledValues(time);
  param.setTargetAtTime(value, time, timeConstantSec);
  // Makes the value exact, and stops the phone from evaluating an exponential for every later frame.
  param.setValueAtTime(value, time + SETTLING_TIME_CONSTANTS * timeConstantSec);
}
