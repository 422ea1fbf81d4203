import type { AudioContext } from 'react-native-audio-api';
import { convertMsToFrames, SAMPLE_RATE } from '../../audio/graph/time';

/**
 * Calls `onTick` each time `intervalMs` of silence has played, until the returned function is called.
 * Android suspends `setInterval` in the background, but still delivers the audio thread's events.
 */
export function startAudioClockTimer(
  context: AudioContext,
  intervalMs: number,
  onTick: () => void,
): () => void {
  const frameCount = Math.round(convertMsToFrames(intervalMs));
  const silence = context.createBuffer(1, frameCount, SAMPLE_RATE);
  const source = context.createBufferQueueSource();
  let isRunning = true;
  source.onBufferEnded = () => {
    if (!isRunning) return;
    source.enqueueBuffer(silence);
    onTick();
  };
  source.enqueueBuffer(silence);
  source.connect(context.destination);
  source.start(0, 0);

  return () => {
    isRunning = false;
    source.onBufferEnded = null;
    // An empty queue would never process the stop.
    source.enqueueBuffer(silence);
    source.stop();
  };
}
