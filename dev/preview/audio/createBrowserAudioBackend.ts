import type { AudioBackend, AudioGraph } from '../../../src/audio/AudioBackend';
import {
  EXPLICIT_STEREO,
  type GraphNode,
  type StereoPcm,
} from '../../../src/audio/graph/nodes';
import { SAMPLE_RATE } from '../../../src/audio/graph/time';
import {
  BrowserQueueSource,
  createBrowserBufferSource,
  createBrowserTap,
} from './browserNodes';
import queueSourceProcessorUrl from './QueueSourceProcessor?worker&url';
import tapProcessorUrl from './TapProcessor?worker&url';

const CAPTURE_CHUNK_FRAMES = 2048;

interface BrowserAudioBackend extends AudioBackend {
  /** Resolves with the next `frameCount` frames that reach the speakers, for end-to-end tests. */
  captureOutput(frameCount: number): Promise<StereoPcm>;
}

function createBrowserAudioGraph(
  context: AudioContext,
  destination: AudioNode,
): AudioGraph {
  const silence = new ConstantSourceNode(context, { offset: 0 });
  silence.start();
  const keepAliveSource: GraphNode = silence;
  return {
    destination,
    getCurrentFrame: () => Math.round(context.currentTime * SAMPLE_RATE),
    keepAlive: chainHead => keepAliveSource.connect(chainHead),

    createBuffer: (channelCount, frameCount) =>
      context.createBuffer(channelCount, frameCount, SAMPLE_RATE),
    createBufferSource: () => createBrowserBufferSource(context),
    createConstantSource: offset => new ConstantSourceNode(context, { offset }),
    createQueueSource: () => new BrowserQueueSource(context),

    createBus: () => new GainNode(context, EXPLICIT_STEREO),
    createGain: (gain = 1) =>
      new GainNode(context, { ...EXPLICIT_STEREO, gain }),
    createFilter(options) {
      const filter = new BiquadFilterNode(context, {
        ...EXPLICIT_STEREO,
        ...options,
      });
      filter.detune.automationRate = 'k-rate';
      return filter;
    },
    createDelay(maxDelayTime) {
      const delay = new DelayNode(context, {
        ...EXPLICIT_STEREO,
        maxDelayTime,
      });
      delay.delayTime.automationRate = 'k-rate';
      return delay;
    },

    createAnalyser: fftSize => new AnalyserNode(context, { fftSize }),
    createPanner: pan => new StereoPannerNode(context, { pan }),
    createWaveShaper: curve => new WaveShaperNode(context, { curve }),
    createTap: (chunkFrames, onChunk) =>
      createBrowserTap(context, chunkFrames, onChunk),
  };
}

type ChunkListener = (chunk: StereoPcm) => void;

function captureChunks(
  listeners: Set<ChunkListener>,
  frameCount: number,
): Promise<StereoPcm> {
  const capture: StereoPcm = [
    new Float32Array(frameCount),
    new Float32Array(frameCount),
  ];
  let capturedFrames = 0;
  return new Promise(resolve => {
    listeners.add(function appendChunk(chunk) {
      chunk.forEach((samples, index) =>
        capture[index].set(
          samples.subarray(0, frameCount - capturedFrames),
          capturedFrames,
        ),
      );
      capturedFrames += chunk[0].length;
      if (capturedFrames < frameCount) return;
      listeners.delete(appendChunk);
      resolve(capture);
    });
  });
}

export async function createBrowserAudioBackend(): Promise<BrowserAudioBackend> {
  const context = new AudioContext({ sampleRate: SAMPLE_RATE });
  // Otherwise each source that starts before the first gesture logs an autoplay warning.
  await context.suspend();
  await context.audioWorklet.addModule(queueSourceProcessorUrl);
  await context.audioWorklet.addModule(tapProcessorUrl);
  // A browser starts audio only after a gesture: the press of a mouse or key, or the end of a touch.
  for (const type of ['pointerdown', 'pointerup', 'keydown']) {
    window.addEventListener(type, () => context.resume(), { capture: true });
  }

  const outputListeners = new Set<ChunkListener>();
  const output = createBrowserTap(context, CAPTURE_CHUNK_FRAMES, chunk =>
    outputListeners.forEach(listener => listener(chunk)),
  );
  output.connect(context.destination);

  async function decodeFile(fileUri: string): Promise<AudioBuffer> {
    const response = await fetch(fileUri);
    return context.decodeAudioData(await response.arrayBuffer());
  }

  return {
    ...createBrowserAudioGraph(context, output),
    // A page has no audio focus and receives no interruptions.
    session: {
      acquirePlayback: () => () => {},
      subscribeToInterruptions: () => () => {},
    },
    decodeFile,
    decodeSample: name =>
      decodeFile(
        new URL(`../../../assets/kit/${name}.wav`, import.meta.url).href,
      ),
    startTimer(intervalMs, onTick) {
      const timerId = setInterval(onTick, intervalMs);
      return () => clearInterval(timerId);
    },
    captureOutput: frameCount => captureChunks(outputListeners, frameCount),
  };
}
