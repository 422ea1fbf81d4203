import type { CoverArtOptions } from '../../worker/generation/art/renderCoverArt.js';
import type { TrackSpec } from '../../worker/generation/trackSpec.js';

export interface PresetDefinition {
  id: string;
  title: string;
  artist: string;
  art: CoverArtOptions;
  spec: TrackSpec;
}

/**
 * Two tracks with one tempo and one form. The instrumental is one step lower on the Camelot wheel:
 * in that key, no note of the vocal's pentatonic scale lies a semitone above a chord tone.
 */
export interface PresetPair {
  id: string;
  vocal: PresetDefinition;
  instrumental: PresetDefinition;
}
