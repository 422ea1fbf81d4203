import { clamp } from 'react-native-reanimated';

export const SECTION_GAP = 2;
export const TEMPO_FADER_WIDTH = 36;
export const STEM_PAD_HEIGHT = 52;

/** Eight layer pads of 40 points, the panel's padding and its divider. */
const MIN_CENTER_WIDTH = 338;
const MIN_WAVEFORMS_HEIGHT = 52;
const MIN_EXPANDED_SIZE = { width: 1000, height: 680 };

const COMPACT_METRICS = {
  headerHeight: 44,
  markRowHeight: 44,
  padPanelsHeight: 0,
  transportHeight: 48,
  centerWidthFraction: 0.47,
  /** The tab bar, two rows of knobs and one row of pads. */
  minDeckHeight: 200,
  maxWaveformsFraction: 0.3,
};

const EXPANDED_METRICS = {
  headerHeight: 56,
  markRowHeight: 52,
  padPanelsHeight: 168,
  transportHeight: 60,
  centerWidthFraction: 0.42,
  minDeckHeight: 324,
  maxWaveformsFraction: 0.18,
};

export interface ConsoleLayout {
  /** True on a tablet, which shows all panels together in place of the tabs. */
  isExpanded: boolean;
  width: number;
  deckWidth: number;
  centerWidth: number;
  headerHeight: number;
  waveformsHeight: number;
  /** The platter and the row of marks under it. */
  deckHeight: number;
  markRowHeight: number;
  padPanelsHeight: number;
  transportHeight: number;
  platterSize: number;
}

/** Divides the safe area. The platters take what their width allows, and the waveforms the rest. */
export function computeConsoleLayout(
  width: number,
  height: number,
): ConsoleLayout {
  const isExpanded =
    width >= MIN_EXPANDED_SIZE.width && height >= MIN_EXPANDED_SIZE.height;
  const { centerWidthFraction, minDeckHeight, maxWaveformsFraction, ...rows } =
    isExpanded ? EXPANDED_METRICS : COMPACT_METRICS;

  const preferredCenterWidth = Math.max(
    width * centerWidthFraction,
    MIN_CENTER_WIDTH,
  );
  const deckWidth = Math.floor((width - preferredCenterWidth) / 2);
  const maxPlatterSize = deckWidth - TEMPO_FADER_WIDTH;

  const flexibleHeight =
    height -
    rows.headerHeight -
    rows.padPanelsHeight -
    rows.transportHeight -
    2 * SECTION_GAP;
  const preferredDeckHeight = Math.max(
    maxPlatterSize + rows.markRowHeight,
    minDeckHeight,
  );
  const waveformsHeight = Math.floor(
    clamp(
      flexibleHeight - preferredDeckHeight,
      MIN_WAVEFORMS_HEIGHT,
      height * maxWaveformsFraction,
    ),
  );
  const deckHeight = flexibleHeight - waveformsHeight;

  return {
    ...rows,
    isExpanded,
    width,
    deckWidth,
    centerWidth: width - 2 * deckWidth,
    waveformsHeight,
    deckHeight,
    platterSize:
      Math.min(maxPlatterSize, deckHeight - rows.markRowHeight) -
      2 * SECTION_GAP,
  };
}
