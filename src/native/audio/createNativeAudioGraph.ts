import {
  AnalyserNode,
  type AudioContext,
  BiquadFilterNode,
  ConstantSourceNode,
  DelayNode,
  GainNode,
  StereoPannerNode,
} from 'react-native-audio-api';
import { scheduleOnRN } from 'react-native-worklets';
import type { AudioGraph } from '../../audio/AudioBackend';
import { type ConstantSource, EXPLICIT_STEREO } from '../../audio/graph/nodes';
import { SAMPLE_RATE } from '../../audio/graph/time';

export function createNativeAudioGraph(context: AudioContext): AudioGraph {
  let silence: ConstantSource | null = null;
  return {
    destination: context.destination,
    getCurrentFrame: () => Math.round(context.currentTime * SAMPLE_RATE),
    keepAlive(chainHead) {
      // The first source to start opens the output device, which must follow the session's options.
      if (!silence) {
        silence = new ConstantSourceNode(context, { offset: 0 });
        silence.start();
      }
      silence.connect(chainHead);
    },

    createBuffer: (channelCount, frameCount) =>
      context.createBuffer(channelCount, frameCount, SAMPLE_RATE),
    createBufferSource: () => context.createBufferSource(),
    createConstantSource: offset => new ConstantSourceNode(context, { offset }),
    createQueueSource: () => context.createBufferQueueSource(),

    // A shaper without a curve passes audio through, and has no parameter to evaluate per frame.
    createBus: () => context.createWaveShaper(),
    createGain: (gain = 1) =>
      new GainNode(context, { ...EXPLICIT_STEREO, gain }),
    createFilter: options =>
      new BiquadFilterNode(context, { ...EXPLICIT_STEREO, ...options }),
    createDelay: maxDelayTime =>
      new DelayNode(context, { ...EXPLICIT_STEREO, maxDelayTime }),

    createAnalyser: fftSize => new AnalyserNode(context, { fftSize }),
    createPanner: pan => new StereoPannerNode(context, { pan }),
    createWaveShaper(curve) {
      const shaper = context.createWaveShaper();
      // The constructor ignores its `curve` option.
      shaper.curve = curve;
      return shaper;
    },
    createTap(chunkFrames, onChunk) {
      const forwardChunk = (channels: Float32Array[]) => {
        'worklet';
        scheduleOnRN(onChunk, [channels[0], channels[1]]);
      };
      return context.createWorkletNode(
        forwardChunk,
        chunkFrames,
        EXPLICIT_STEREO.channelCount,
        'AudioRuntime',
      );
    },
  };
}
