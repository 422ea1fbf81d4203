import { sliceStereoPcm, type StereoPcm } from '../../pcm.js';
import {
  applyFadeOut,
  applySaturation,
  convertSemitonesToRatio,
  mapChannels,
  measurePeak,
} from '../mixing/signal.js';
import { convertSecToFrames } from '../timing.js';

/** A recording's onset is its first sample above this fraction of its peak. */
const ONSET_THRESHOLD = 0.05;
const PRE_ONSET_FRAME_COUNT = 16;
const FADE_FRACTION = 0.45;
/** Rounds off a drum's first peak, which makes it denser at the same peak level. */
const DRIVE = 1.9;

/** Plays a drum recording from its onset, transposed by `semitones` and faded out by `lengthSec`. */
export function renderOneShot(
  recording: StereoPcm,
  semitones: number,
  lengthSec: number,
): StereoPcm {
  const peak = measurePeak(recording);
  const onsetFrame = recording[0].findIndex(
    sample => Math.abs(sample) > ONSET_THRESHOLD * peak,
  );
  const source = sliceStereoPcm(
    recording,
    Math.max(0, onsetFrame - PRE_ONSET_FRAME_COUNT),
  );
  return mapChannels(channel => {
    const samples = resampleCubic(
      source[channel],
      convertSemitonesToRatio(semitones),
      convertSecToFrames(lengthSec),
    );
    applySaturation(samples, DRIVE / peak);
    applyFadeOut(samples, Math.round(FADE_FRACTION * samples.length));
    return samples;
  });
}

/** Catmull-Rom interpolation. */
function resampleCubic(
  source: Float32Array,
  rate: number,
  maxFrameCount: number,
): Float32Array {
  const output = new Float32Array(
    Math.min(maxFrameCount, Math.floor((source.length - 2) / rate)),
  );
  for (let frame = 0; frame < output.length; frame++) {
    const index = Math.floor(frame * rate);
    const fraction = frame * rate - index;
    const rise = source[index + 1] - source[index];
    const startSlope = (source[index + 1] - source[Math.max(0, index - 1)]) / 2;
    const endSlope = (source[index + 2] - source[index]) / 2;
    const cubic = startSlope + endSlope - 2 * rise;
    output[frame] =
      source[index] +
      fraction *
        (startSlope +
          fraction * (rise - startSlope - cubic + fraction * cubic));
  }
  return output;
}
