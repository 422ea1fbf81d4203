import { hash } from 'node:crypto';
import type { PackageFile } from '../../models/manifest.js';

export const PACKAGE_SAMPLE_RATE = 48000;
/** Both durations are whole frame counts at 44.1 and at 48 kHz. */
export const SEGMENT_MS = 2000;
export const GUARD_MS = 40;
/** One stem's part of a segment file. */
export const BLOCK_MS = GUARD_MS + SEGMENT_MS + GUARD_MS;
/** The stems of a loud master exceed full scale, so all four are attenuated alike. */
export const HEADROOM_GAIN_DB = -3;
export const PEAKS_PER_SECOND = 200;
export const PEAKS_FILE_NAME = 'peaks.bin';

export function convertMsToFrames(
  durationMs: number,
  sampleRate: number,
): number {
  return (durationMs * sampleRate) / 1000;
}

export function getSegmentFileName(segmentIndex: number): string {
  return `segment-${String(segmentIndex).padStart(4, '0')}.opus`;
}

export function describePackageFile(
  fileName: string,
  content: Uint8Array,
): PackageFile {
  const sha256 = hash('sha256', content);
  return { fileName, byteCount: content.length, sha256 };
}
