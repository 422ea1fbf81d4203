import { convertDbToGain } from '../pcm.js';
import type { Bar } from './bars.js';

/** A lead vocal is about 4 to 10 dB below the mixture; what separation leaks into the vocal stem is mostly far lower. */
const MIN_VOCAL_LEVEL = convertDbToGain(-16);
/** A spoken sample or a single shout does not make a vocal track. */
const MIN_VOCAL_BAR_RATIO = 0.1;
/** One verse is enough in an extended mix of any length. */
const SUFFICIENT_VOCAL_BAR_COUNT = 16;

export function hasVocal(bar: Bar): boolean {
  return bar.stemLevels.vocal > MIN_VOCAL_LEVEL;
}

export function detectVocal(bars: Bar[]): boolean {
  const vocalBarCount = bars.filter(hasVocal).length;
  return (
    vocalBarCount > MIN_VOCAL_BAR_RATIO * bars.length ||
    vocalBarCount >= SUFFICIENT_VOCAL_BAR_COUNT
  );
}
