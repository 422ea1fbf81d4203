import { mapStems, STEM_NAMES, type StemRecord } from '../../models/stems.js';
import { convertDbToGain, type StemPcm, type StereoPcm } from '../pcm.js';
import { LevelMeter } from './LevelMeter.js';
import { LoudnessMeter } from './LoudnessMeter.js';
import { HEADROOM_GAIN_DB } from './packageFormat.js';

const TARGET_LOUDNESS_LUFS = -14;
const MAX_LOUDNESS_GAIN_DB = 12;
const FULL_SCALE_BYTE = 255;

/** Measures stems as a client will decode them, that is, after the headroom gain. */
export class StemMeter {
  private readonly levelMeters = mapStems(() => new LevelMeter());
  private readonly mixtureMeter = new LevelMeter();
  private readonly loudnessMeter = new LoudnessMeter();

  write(stems: StemPcm): void {
    for (const stem of STEM_NAMES) this.levelMeters[stem].write(stems[stem]);
    const mixture: StereoPcm = [mixChannel(stems, 0), mixChannel(stems, 1)];
    this.mixtureMeter.write(mixture);
    this.loudnessMeter.write(mixture);
  }

  getPeakBytes(): Uint8Array {
    const scale = FULL_SCALE_BYTE * convertDbToGain(HEADROOM_GAIN_DB);
    const peakCount = this.levelMeters.vocal.peaks.length;
    const bytes = new Uint8ClampedArray(peakCount * STEM_NAMES.length);
    STEM_NAMES.forEach((stem, stemIndex) => {
      this.levelMeters[stem].peaks.forEach((peak, peakIndex) => {
        bytes[peakIndex * STEM_NAMES.length + stemIndex] = peak * scale;
      });
    });
    return new Uint8Array(bytes.buffer);
  }

  getLoudnessGainDb(): number {
    const loudnessLufs = this.loudnessMeter.getLoudnessLufs();
    if (loudnessLufs === null) return 0;
    const gainDb = TARGET_LOUDNESS_LUFS - (loudnessLufs + HEADROOM_GAIN_DB);
    const peakDb =
      20 * Math.log10(this.mixtureMeter.getPeak()) + HEADROOM_GAIN_DB;
    return Math.min(gainDb, -peakDb, MAX_LOUDNESS_GAIN_DB);
  }

  getStemLevels(): StemRecord<number> {
    const levels = mapStems(stem => this.levelMeters[stem].getRms());
    const maxLevel = Math.max(...Object.values(levels));
    return mapStems(stem => (maxLevel > 0 ? levels[stem] / maxLevel : 0));
  }
}

function mixChannel(stems: StemPcm, channel: number): Float32Array {
  const [vocal, drums, bass, melody] = STEM_NAMES.map(
    stem => stems[stem][channel],
  );
  const mixture = new Float32Array(vocal.length);
  for (let frame = 0; frame < mixture.length; frame++) {
    mixture[frame] = vocal[frame] + drums[frame] + bass[frame] + melody[frame];
  }
  return mixture;
}
