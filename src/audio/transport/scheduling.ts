import type { AudioGraph } from '../AudioBackend';
import { QUANTUM_FRAMES } from '../graph/time';

export const UPDATE_INTERVAL_MS = 25;
/** Absorbs the floating-point error of a computed frame that is whole in exact arithmetic. */
export const FRAME_EPSILON = 1e-4;

// 32 ms: the audio clock advances in steps of the device's buffer, which is up to 23 ms.
const COMMAND_LEAD_FRAMES = 12 * QUANTUM_FRAMES;

/** Returns the earliest context frame at which a command takes effect reliably, a quantum boundary. */
export function getCommandFrame(graph: AudioGraph): number {
  return graph.getCurrentFrame() + COMMAND_LEAD_FRAMES;
}
