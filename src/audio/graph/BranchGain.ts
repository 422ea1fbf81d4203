import type { AudioBackend } from '../AudioBackend';
import type { GraphNode } from './nodes';
import { SmoothedGain } from './SmoothedGain';

// Longer than the slowest parameter glide within a branch.
const DISCONNECT_DELAY_MS = 300;

/**
 * The last gain of a branch that is usually silent. It is connected to `output` only while audible,
 * because the phone renders every connected node. Parameters in a disconnected branch must not be
 * automated: their events are not consumed.
 */
export class BranchGain {
  private readonly gain: SmoothedGain;
  private isAudible = false;
  private cancelDisconnection: (() => void) | null = null;

  constructor(
    private readonly backend: AudioBackend,
    input: GraphNode,
    private readonly output: GraphNode,
  ) {
    this.gain = new SmoothedGain(backend, 0);
    input.connect(this.gain.node);
  }

  setGain(gain: number): void {
    const isAudible = gain !== 0;
    if (isAudible && !this.isAudible) {
      this.stopTimer();
      this.gain.node.connect(this.output);
    } else if (!isAudible && this.isAudible) {
      this.cancelDisconnection = this.backend.startTimer(
        DISCONNECT_DELAY_MS,
        () => {
          this.stopTimer();
          this.gain.node.disconnect();
        },
      );
    }
    this.isAudible = isAudible;
    this.gain.setGain(gain);
  }

  private stopTimer(): void {
    this.cancelDisconnection?.();
    this.cancelDisconnection = null;
  }
}
