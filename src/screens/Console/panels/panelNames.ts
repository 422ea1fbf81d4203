export const PANEL_NAMES = [
  'stems',
  'equalizer',
  'marks',
  'loops',
  'effects',
] as const;

export type PanelName = (typeof PANEL_NAMES)[number];
