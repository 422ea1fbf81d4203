import { computeSum } from '../../analysis/statistics.js';
import { convertDbToGain } from '../../pcm.js';
import { convertSecToFrames } from '../timing.js';
import { mixClips, type Clip } from './clip.js';
import { measureLoudness } from './loudness.js';
import { measurePeak } from './signal.js';

const WINDOW_FRAME_COUNT = convertSecToFrames(5);
/** Selects a passage that is busier than a breakdown but not as busy as a fill. */
const DENSITY_QUANTILE = 0.7;
/** The highest peak of one part, relative to the loudness of the mix. It keeps short drums out of the limiter. */
const MAX_PEAK_DB = 6.5;

/** Returns the gain that gives a typical passage of a part the loudness `levelDb`, whatever its instrument. */
export function computePartGain(clips: Clip[], levelDb: number): number {
  const lastClip = findTypicalPassageEnd(clips);
  const endFrame = lastClip.startFrame + lastClip.pcm[0].length;
  const { pcm } = mixClips(
    clips,
    endFrame - WINDOW_FRAME_COUNT,
    WINDOW_FRAME_COUNT,
  );
  const maxGain = convertDbToGain(MAX_PEAK_DB) / measurePeak(pcm);
  return Math.min(maxGain, convertDbToGain(levelDb - measureLoudness(pcm)));
}

function findTypicalPassageEnd(clips: Clip[]): Clip {
  let firstIndex = 0;
  const passages = clips.map((lastClip, lastIndex) => {
    while (
      clips[firstIndex].startFrame <
      lastClip.startFrame - WINDOW_FRAME_COUNT
    )
      firstIndex++;
    const density = computeSum(
      clips.slice(firstIndex, lastIndex + 1).map(({ gain }) => gain * gain),
    );
    return { lastClip, density };
  });
  passages.sort((first, second) => first.density - second.density);
  return passages[Math.floor(DENSITY_QUANTILE * passages.length)].lastClip;
}
