import type { HarmonicStyle } from '../composition/progressions.js';
import type { StepPattern } from '../composition/stepPattern.js';
import type { ChordShape } from '../composition/voicing.js';
import type { InstrumentName } from '../instruments/instruments.js';
import type { Sound } from '../instruments/sound.js';
import type { DrumRole, PitchedRole, Role } from '../roles.js';
import type { Delivery, Energy, Mood, VoiceName } from '../style/style.js';

/**
 * Symbols: `x` accent, `o` normal, `-` ghost note, `2` and `3` that many hits in one step,
 * `t` a triplet across two steps.
 */
export type DrumPatterns = Partial<Record<DrumRole, StepPattern>>;

export type DrumKit = Record<DrumRole, Sound>;

export interface Groove {
  energy: Energy;
  /** Delay of every second sixteenth note, in steps. 0 is straight and 1/3 is a triplet feel. */
  swingSteps: number;
  drums: DrumPatterns;
  /**
   * Lines written against this groove's kick. Symbols: `R` root, `r` soft root, `3`, `5` and `7`
   * chord tones, `O` octave, `G` octave reached by a glide, `A` approach to the next chord's root.
   */
  bassLines: readonly StepPattern[];
}

export interface Genre {
  displayName: string;
  typicalBpm: number;
  typicalMoods: readonly Mood[];
  typicalVoice: VoiceName;
  typicalDelivery: Delivery;
  grooves: Record<string, Groove>;
  /** Each replaces its roles' patterns in the last bar of a phrase. */
  fills: readonly DrumPatterns[];
  kits: Record<string, DrumKit>;
  /** Whether a build replaces the groove with an accelerating snare roll. */
  hasSnareRoll: boolean;
  /** Whether the chords carry the noise floor of a sampled recording. */
  hasTapeHiss: boolean;
  drumReverbDecaySec: number;
  harmonicStyle: HarmonicStyle;
  chordShapes: readonly ChordShape[];
  /** Symbols: `x` accent, `o` soft. */
  chordRhythms: Record<string, StepPattern>;
  /** Two bars each. */
  leadRhythms: readonly StepPattern[];
  /** A digit is an index into the chord's notes, from the lowest. */
  arpeggios: readonly StepPattern[];
  instruments: Record<PitchedRole, readonly InstrumentName[]>;
  /** Gain reduction at each kick, from 0 to 1. */
  sidechainDepth: { bass: number; melody: number };
  /** Deviations from the default mix. */
  levelOffsetsDb: Partial<Record<Role, number>>;
}
