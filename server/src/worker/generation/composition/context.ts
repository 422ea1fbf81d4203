import type { Random } from '../random.js';
import type { TrackSpec } from '../trackSpec.js';
import type { Bar, Section } from './form.js';
import type { Harmony } from './Harmony.js';

/** What every part is composed against. */
export interface CompositionContext {
  spec: TrackSpec;
  sections: Section[];
  bars: Bar[];
  harmony: Harmony;
  /** Each part forks its own sequence, so that changing one part leaves the others as they are. */
  random: Random;
}
