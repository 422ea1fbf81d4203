/** In the order of the pads, row by row. Each has a WAV file in assets/kit. */
export const SAMPLE_NAMES = [
  'kick',
  'snare',
  'snap',
  'hat',
  'open',
  'crash',
  'tom',
  'tabla',
  'bell',
] as const;

export type SampleName = (typeof SAMPLE_NAMES)[number];
