import type { AudioGraph } from '../AudioBackend';
import type { GraphNode } from '../graph/nodes';
import { SAMPLE_RATE } from '../graph/time';
import { createBitcrush } from './createBitcrush';
import { createEcho } from './createEcho';
import { createFlanger } from './createFlanger';
import { createGate } from './createGate';
import { createPhaser } from './createPhaser';
import type { BeatClock } from './Effect';
import type { EffectName } from './effectNames';
import { type EffectFactory, EffectSlot } from './EffectSlot';

// In signal order. The deck plays the roll before these, and `SharedReverb` follows them.
const EFFECT_FACTORIES: [EffectName, EffectFactory][] = [
  ['bitcrush', createBitcrush],
  ['flanger', createFlanger],
  ['phaser', createPhaser],
  ['gate', createGate],
  ['echo', createEcho],
];
/** 120 BPM, until a track is loaded. */
export const INITIAL_CLOCK: BeatClock = {
  beatLengthFrames: SAMPLE_RATE / 2,
  beatFrame: 0,
};

/** One deck's effects in series. */
export class EffectChain {
  readonly input: GraphNode;
  readonly output: GraphNode;
  /** Sounding effects follow a new clock on the next `update`. */
  clock = INITIAL_CLOCK;
  private readonly slots = new Map<EffectName, EffectSlot>();

  constructor(graph: AudioGraph) {
    this.input = graph.createBus();
    let signal = this.input;
    for (const [name, createEffect] of EFFECT_FACTORIES) {
      const slot = new EffectSlot(graph, signal, createEffect);
      this.slots.set(name, slot);
      signal = slot.output;
    }
    this.output = signal;
  }

  setHeldEffects(isHeld: (name: EffectName) => boolean): void {
    for (const [name, slot] of this.slots) {
      if (isHeld(name)) slot.hold(this.clock);
      else slot.release();
    }
  }

  update(): void {
    for (const slot of this.slots.values()) slot.update(this.clock);
  }
}
