import type { StereoPcm } from '../../pcm.js';

/** Modifies one block of a stem in place. Blocks arrive in order. */
export type StemEffect = (pcm: StereoPcm, startFrame: number) => void;
