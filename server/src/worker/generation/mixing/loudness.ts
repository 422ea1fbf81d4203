import { LoudnessMeter } from '../../packaging/LoudnessMeter.js';
import type { StereoPcm } from '../../pcm.js';

/** Returns the integrated loudness in LUFS. Overwrites `pcm`. */
export function measureLoudness(pcm: StereoPcm): number {
  const meter = new LoudnessMeter();
  meter.write(pcm);
  const loudnessLufs = meter.getLoudnessLufs();
  if (loudnessLufs === null) {
    throw new RangeError(
      `pcm must be audible, got ${pcm[0].length} silent frames`,
    );
  }
  return loudnessLufs;
}
