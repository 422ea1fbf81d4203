import type { Manifest } from '../api/generated/types.gen';

export interface WaveformPeaks {
  peaksPerSecond: number;
  /** One byte per stem and interval, interleaved in `STEM_NAMES` order. 255 is full scale. */
  values: Uint8Array;
}

/** Reads the downloaded files of a track. */
export interface StemPackageReader {
  readManifest(trackId: string): Promise<Manifest>;
  readPeaks(trackId: string): Promise<WaveformPeaks>;
  getFileUri(trackId: string, fileName: string): string;
}
