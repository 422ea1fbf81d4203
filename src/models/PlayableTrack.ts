import type { BeatGrid } from './beatGrid';
import type { CamelotKey } from './camelot';
import type { Mark } from './Mark';

/** A track that is analyzed and separated. */
export interface PlayableTrack extends BeatGrid {
  id: string;
  title: string;
  artist: string | null;
  durationMs: number;
  key: CamelotKey;
  isVocal: boolean;
  /** Sorted by `order`, so the first mark has index 0. */
  marks: readonly Mark[];
}
