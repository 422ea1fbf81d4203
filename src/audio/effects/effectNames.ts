export const EFFECT_NAMES = [
  'echo',
  'reverb',
  'flanger',
  'phaser',
  'roll',
  'bitcrush',
  'gate',
] as const;

export type EffectName = (typeof EFFECT_NAMES)[number];
