import type { CamelotKey } from '../../models/camelot.js';
import type { Progression } from './composition/progressions.js';
import type { StepPattern } from './composition/stepPattern.js';
import type { ChordShape } from './composition/voicing.js';
import type { DrumKit, Genre, Groove } from './genres/genre.js';
import type { InstrumentName } from './instruments/instruments.js';
import type { PitchedRole, Role } from './roles.js';
import type {
  Delivery,
  Energy,
  Mood,
  Theme,
  VoiceName,
} from './style/style.js';

export interface VocalSpec {
  voice: VoiceName;
  /** Delivery of the verses. The hook is always sung. */
  delivery: Delivery;
  theme: Theme;
  /** Index into the theme's hooks. */
  hookIndex: number;
}

/** Every choice that defines a track. Equal specs render identical audio. */
export interface TrackSpec {
  /** Decides the melodies, fills, verses and performance details. */
  seed: number;
  bpm: number;
  key: CamelotKey;
  barCount: number;
  genre: Genre;
  mood: Mood;
  energy: Energy;
  groove: Groove;
  kit: DrumKit;
  bassLine: StepPattern;
  progression: Progression;
  chordShape: ChordShape;
  chordRhythm: StepPattern;
  /** A role without an instrument does not play. */
  instruments: Partial<Record<PitchedRole, InstrumentName>>;
  mutedRoles?: readonly Role[];
  vocal: VocalSpec | null;
}
