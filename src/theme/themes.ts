const darkColors = {
  background: '#000000',
  surface: '#141618',
  surfaceElevated: '#222426',
  border: '#34383c',
  scrim: '#000000b8',
  text: '#ffffff',
  textSecondary: '#9aa3a8',
  /** Text on a fill of the accent, the error colour, a stem colour or a deck colour. */
  onFill: '#000000',
  accent: '#6cc4c7',
  error: '#ff5c5c',
  warning: '#ffb83d',
  vocal: '#ff6b9d',
  drums: '#ffb83d',
  bass: '#8f7bff',
  melody: '#46d98f',
  deckA: '#6cc4c7',
  deckB: '#f2f0e8',
};

export type ColorName = keyof typeof darkColors;

const lightColors: Record<ColorName, string> = {
  background: '#f3f4f4',
  surface: '#ffffff',
  surfaceElevated: '#e6e9ea',
  border: '#c3c9cc',
  scrim: '#10121480',
  text: '#101214',
  textSecondary: '#545d62',
  onFill: '#ffffff',
  accent: '#1a6b6f',
  error: '#bb2222',
  warning: '#875200',
  vocal: '#b81d5b',
  drums: '#875200',
  bass: '#5a43d6',
  melody: '#116e41',
  deckA: '#1a6b6f',
  deckB: '#4d4a40',
};

/** PostScript names, which equal the file names, so both platforms resolve them. */
const fonts = {
  medium: 'Barlow-Medium',
  semiBold: 'Barlow-SemiBold',
  bold: 'Barlow-Bold',
  condensed: 'BarlowSemiCondensed-SemiBold',
};

const radii = { small: 4, medium: 6, large: 10 };

type ThemeName = 'dark' | 'light';

export interface Theme {
  name: ThemeName;
  colors: Record<ColorName, string>;
  fonts: typeof fonts;
  radii: typeof radii;
}

export const THEMES: Record<ThemeName, Theme> = {
  dark: { name: 'dark', colors: darkColors, fonts, radii },
  light: { name: 'light', colors: lightColors, fonts, radii },
};
