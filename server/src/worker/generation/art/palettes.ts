export interface Palette {
  dark: string;
  light: string;
  /** Four colours from dark to bright that blend well as a gradient. */
  ramp: [string, string, string, string];
  /** Contrasts in hue with the ramp. */
  accent: string;
}

// prettier-ignore
export const PALETTES = {
  sunset: { dark: '#26103d', light: '#fff0d4', ramp: ['#6b1f7a', '#d6336c', '#ff7a45', '#ffc857'], accent: '#2ec4b6' },
  ember: { dark: '#1c0c0c', light: '#f7e8d5', ramp: ['#6e1414', '#c9221b', '#f75c1e', '#ffab40'], accent: '#f7e8d5' },
  savanna: { dark: '#2b1a12', light: '#f8e9c9', ramp: ['#7c2d1b', '#c8501e', '#e8912d', '#f4c95d'], accent: '#12806f' },
  gold: { dark: '#171310', light: '#f6eed9', ramp: ['#4d3818', '#8f6a26', '#d1a23f', '#f2d888'], accent: '#c4372c' },
  tropic: { dark: '#06302f', light: '#fdf6dc', ramp: ['#08605a', '#0fa37f', '#8ed44e', '#fbe64a'], accent: '#ff5d73' },
  forest: { dark: '#0f211b', light: '#eef0dc', ramp: ['#1d4636', '#37785a', '#7fae7a', '#cfdca0'], accent: '#f0803c' },
  acid: { dark: '#101210', light: '#f1f5e6', ramp: ['#1f4a1c', '#3d9a1f', '#8be620', '#dcff3f'], accent: '#9b5cff' },
  ocean: { dark: '#051c38', light: '#eaf8f6', ramp: ['#0a4680', '#0d83b8', '#2cc3d0', '#a4f0e0'], accent: '#ff7a59' },
  glacier: { dark: '#14233c', light: '#f4f8fc', ramp: ['#33548a', '#5c8cc9', '#9cc4ec', '#d3e8f8'], accent: '#ff4f5e' },
  midnight: { dark: '#0b0d2b', light: '#ebe9ff', ramp: ['#1e2275', '#3b3fd1', '#7c74ff', '#c2b8ff'], accent: '#ffc445' },
  neon: { dark: '#12072b', light: '#fdeefe', ramp: ['#43149c', '#9d1fe0', '#ff2e9a', '#ff9ccf'], accent: '#21f0e0' },
  candy: { dark: '#33205c', light: '#fff5ee', ramp: ['#7a5cf0', '#e86fd0', '#ff9fb2', '#ffdca8'], accent: '#5fe6c4' },
  rose: { dark: '#2c0f1e', light: '#fdece6', ramp: ['#701c3d', '#b93a5b', '#ee7c84', '#fbc0ad'], accent: '#f6c453' },
  primary: { dark: '#16161d', light: '#f5efe0', ramp: ['#1a3fb0', '#e5372b', '#f58220', '#fbc91b'], accent: '#1f9d6b' },
  graphite: { dark: '#131417', light: '#f1f0ec', ramp: ['#34373d', '#63676f', '#a1a5ab', '#d6d7d6'], accent: '#ff3d2e' },
  dusk: { dark: '#1d1c36', light: '#fbeadb', ramp: ['#3f3d73', '#85629b', '#dd8c96', '#f9c79b'], accent: '#ffe9a8' },
} satisfies Record<string, Palette>;

export type PaletteName = keyof typeof PALETTES;
