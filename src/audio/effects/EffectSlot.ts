import type { AudioGraph } from '../AudioBackend';
import type { GraphNode } from '../graph/nodes';
import { SmoothedGain } from '../graph/SmoothedGain';
import { convertMsToFrames } from '../graph/time';
import { CONTROL_LEAD_FRAMES } from './ControlLoop';
import type { BeatClock, Effect } from './Effect';

// Covers the send's fade and the ringing of filters.
const RELEASE_FRAMES = convertMsToFrames(100);

export type EffectFactory = (graph: AudioGraph, input: GraphNode) => Effect;

/**
 * Passes `input` to `output` and adds one effect. The effect is built on its first press, and is
 * connected, and therefore rendered, only while it is held or decaying.
 */
export class EffectSlot {
  readonly output: GraphNode;
  private readonly send: SmoothedGain;
  private effect: Effect | null = null;
  /** Infinity while the effect is held, and null while it is disconnected. */
  private silenceFrame: number | null = null;
  private followedClock: BeatClock | null = null;

  constructor(
    private readonly graph: AudioGraph,
    input: GraphNode,
    private readonly createEffect: EffectFactory,
    /** The part of `input` that the effect processes. */
    sendInput = input,
  ) {
    this.output = input.connect(graph.createBus());
    this.send = new SmoothedGain(graph, 0);
    sendInput.connect(this.send.node);
  }

  hold(clock: BeatClock): void {
    this.effect ??= this.createEffect(this.graph, this.send.node);
    if (this.silenceFrame === null) this.effect.output.connect(this.output);
    this.silenceFrame = Infinity;
    this.update(clock);
    this.send.setGain(this.effect.sendGain ?? 1);
  }

  release(): void {
    if (this.silenceFrame !== Infinity) return;
    this.send.setGain(0);
    const tailFrames = RELEASE_FRAMES + (this.effect?.tailFrames ?? 0);
    this.silenceFrame = this.graph.getCurrentFrame() + tailFrames;
  }

  update(clock: BeatClock): void {
    if (!this.effect || this.silenceFrame === null) return;
    const frame = this.graph.getCurrentFrame();
    if (frame >= this.silenceFrame) {
      this.effect.stop?.();
      this.effect.output.disconnect();
      this.silenceFrame = null;
      this.followedClock = null;
    } else if (clock !== this.followedClock) {
      this.effect.followClock?.(clock);
      // A control signal that starts late stays out of phase, so the next update repeats it.
      const isLate =
        this.graph.getCurrentFrame() >= frame + CONTROL_LEAD_FRAMES;
      this.followedClock = isLate ? null : clock;
    }
  }
}
