import { formatDuration } from '../../formatting/values';

/** Both Arabic digit blocks start at a code point that is a multiple of 16. */
const ARABIC_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;
const DECIMAL_SEPARATORS = /[,\u066b]/g;

/** Converts what the number pads of other locales type to ASCII digits and a decimal point. */
function normalizeNumberText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(ARABIC_DIGITS, digit => String(digit.charCodeAt(0) % 16))
    .replace(DECIMAL_SEPARATORS, '.')
    .trim();
}

/** Reads "140", "93,3" or "128 BPM". Returns NaN for other text. */
export function parseBpm(text: string): number {
  return Number(/^(\d+\.?\d*)\s*(bpm)?$/i.exec(normalizeNumberText(text))?.[1]);
}

/** Reads "1:04", "1:04.25" or "64" as integer milliseconds. Returns NaN for other text. */
export function parsePosition(text: string): number {
  const match = /^(?:(\d+):)?(\d+\.?\d*)$/.exec(normalizeNumberText(text));
  if (!match) return NaN;
  const [, minutes, seconds] = match;
  if (minutes !== undefined && Number(seconds) >= 60) return NaN;
  return Math.round((Number(minutes ?? 0) * 60 + Number(seconds)) * 1000);
}

/** Formats 64,259 ms as "1:04.25". */
export function formatPosition(positionMs: number): string {
  const centiseconds = Math.floor((positionMs % 1000) / 10);
  return `${formatDuration(positionMs)}.${String(centiseconds).padStart(2, '0')}`;
}
