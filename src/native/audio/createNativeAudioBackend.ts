import { AudioContext } from 'react-native-audio-api';
import type { AudioBackend } from '../../audio/AudioBackend';
import { SAMPLE_RATE } from '../../audio/graph/time';
import type { SampleName } from '../../audio/sampler/sampleNames';
import { createNativeAudioGraph } from './createNativeAudioGraph';
import { startAudioClockTimer } from './startAudioClockTimer';
import { SystemAudioSession } from './SystemAudioSession';

// The decoder resolves an asset to Metro in a debug build, to a file of the app bundle on iOS,
// and to a raw resource on Android.
const SAMPLE_ASSETS: Record<SampleName, number> = {
  kick: require('../../../assets/kit/kick.wav'),
  snare: require('../../../assets/kit/snare.wav'),
  snap: require('../../../assets/kit/snap.wav'),
  hat: require('../../../assets/kit/hat.wav'),
  open: require('../../../assets/kit/open.wav'),
  crash: require('../../../assets/kit/crash.wav'),
  tom: require('../../../assets/kit/tom.wav'),
  tabla: require('../../../assets/kit/tabla.wav'),
  bell: require('../../../assets/kit/bell.wav'),
};

/** Call once per process. */
export function createNativeAudioBackend(): AudioBackend {
  const context = new AudioContext({ sampleRate: SAMPLE_RATE });
  return {
    ...createNativeAudioGraph(context),
    session: new SystemAudioSession(context),
    decodeFile: fileUri => context.decodeAudioData(fileUri),
    decodeSample: sampleName =>
      context.decodeAudioData(SAMPLE_ASSETS[sampleName]),
    startTimer: (intervalMs, onTick) =>
      startAudioClockTimer(context, intervalMs, onTick),
  };
}
