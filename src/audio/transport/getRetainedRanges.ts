import { convertMsToFrames } from '../graph/time';
import type { FrameRange } from '../streaming/PcmSource';
import type { Timeline } from './Timeline';

// One second more than a voice queues, which is the time that a decode may take.
const PLAYHEAD_AHEAD_FRAMES = convertMsToFrames(5000);
// One second more than the radius of a scratch window.
const PLAYHEAD_BEHIND_FRAMES = convertMsToFrames(3000);
// What a voice needs to start and to outlast a stall. The sum is 2 s, so it spans at most two segments.
const START_AHEAD_FRAMES = convertMsToFrames(1750);
const START_BEHIND_FRAMES = convertMsToFrames(250);

/** Returns the audio that must be decoded for playback to start at `trackFrame` without delay. */
export function getStartRange(
  trackFrame: number,
  aheadFrames = START_AHEAD_FRAMES,
): FrameRange {
  return {
    startFrame: trackFrame - START_BEHIND_FRAMES,
    endFrame: trackFrame + aheadFrames,
  };
}

/** Returns the audio to keep decoded, the most urgent first. */
export function getRetainedRanges(
  timeline: Timeline,
  currentFrame: number,
  pinnedTrackFrames: readonly number[],
): FrameRange[] {
  const spanFrames = [
    currentFrame,
    ...timeline
      .getSpansAfter(currentFrame)
      .filter(span => span.motion !== 'stopped')
      .map(span => span.startFrame),
  ];
  const trackFrame = timeline.getTrackFrame(currentFrame);
  return [
    ...spanFrames.flatMap(frame => getSpanRanges(timeline, frame)),
    ...pinnedTrackFrames.map(pinnedFrame => getStartRange(pinnedFrame)),
    { startFrame: trackFrame - PLAYHEAD_BEHIND_FRAMES, endFrame: trackFrame },
  ];
}

function getSpanRanges(timeline: Timeline, frame: number): FrameRange[] {
  const span = timeline.getSpan(frame);
  return [
    getStartRange(timeline.getTrackFrame(frame), PLAYHEAD_AHEAD_FRAMES),
    ...[span.roll, span.loop].flatMap(loop =>
      loop
        ? getStartRange(
            loop.startTrackFrame,
            Math.min(loop.lengthFrames, PLAYHEAD_AHEAD_FRAMES),
          )
        : [],
    ),
  ];
}
