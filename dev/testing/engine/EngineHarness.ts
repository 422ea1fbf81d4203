import { AudioEngine } from '../../../src/audio/AudioEngine';
import type { AudioBackend } from '../../../src/audio/AudioBackend';
import type { Deck } from '../../../src/audio/deck/Deck';
import type { StereoPcm } from '../../../src/audio/graph/nodes';
import { SAMPLE_RATE } from '../../../src/audio/graph/time';
import { HEADROOM_GAIN } from '../../../src/audio/mixer/SoftClipper';
import type { DeckId } from '../../../src/models/deck';
import { FakeFileStore } from '../../fakes/FakeFileStore';
import { FakeKeyValueStore } from '../../fakes/FakeKeyValueStore';
import { createAudioHost } from '../../native-audio-host/createAudioHost';
import { FixtureLibrary } from './FixtureLibrary';
import type { FixtureOptions } from './FixtureTrack';

/** 32 ms: the frames from a transport command to its first sample. */
export const LEAD_FRAMES = 1536;
const TOUCH_INTERVAL_SEC = 0.016;

function removeHeadroom(pcm: StereoPcm): StereoPcm {
  for (const samples of pcm) {
    for (let index = 0; index < samples.length; index++)
      samples[index] /= HEADROOM_GAIN;
  }
  return pcm;
}

export function concatenatePcm(parts: StereoPcm[]): StereoPcm {
  const frameCount = parts.reduce((sum, [left]) => sum + left.length, 0);
  const pcm: StereoPcm = [
    new Float32Array(frameCount),
    new Float32Array(frameCount),
  ];
  let startIndex = 0;
  for (const part of parts) {
    pcm.forEach((samples, channelIndex) =>
      samples.set(part[channelIndex], startIndex),
    );
    startIndex += part[0].length;
  }
  return pcm;
}

/** An `AudioEngine` on the phone's audio library. Rendered samples are scaled back to the tracks' level. */
export class EngineHarness {
  readonly host = createAudioHost();
  readonly library = new FixtureLibrary(this.host.backend.decodeFile);
  readonly backend: AudioBackend = {
    ...this.host.backend,
    decodeFile: fileUri => this.library.decodeFile(fileUri),
  };
  private readonly keyValueStore = new FakeKeyValueStore();
  engine = this.createEngine();

  async loadDeck(deckId: DeckId, options: FixtureOptions = {}): Promise<Deck> {
    const deck = this.engine.decks[deckId];
    await deck.load(this.library.addTrack(options));
    await this.host.settle();
    return deck;
  }

  async render(durationSec: number): Promise<StereoPcm> {
    return removeHeadroom(
      await this.host.render(Math.round(durationSec * SAMPLE_RATE)),
    );
  }

  /** Renders while the JavaScript thread is blocked. */
  renderStalled(durationSec: number): StereoPcm {
    return removeHeadroom(
      this.host.renderStalled(Math.round(durationSec * SAMPLE_RATE)),
    );
  }

  /** Renders while calling `onTouch` every 16 ms with the gesture's progress, which ends at 1. */
  async renderGesture(
    touchCount: number,
    onTouch: (progress: number) => void,
  ): Promise<StereoPcm> {
    const parts: StereoPcm[] = [];
    for (let index = 1; index <= touchCount; index++) {
      onTouch(index / touchCount);
      parts.push(await this.render(TOUCH_INTERVAL_SEC));
    }
    return concatenatePcm(parts);
  }

  /** Routes the stems straight to the output, which renders a long test several times faster. */
  bypassMixer(): void {
    const { mixer } = this.engine;
    const output = this.backend.createGain(HEADROOM_GAIN);
    mixer.dispose();
    output.connect(this.backend.destination);
    for (const { stemInputs } of Object.values(mixer.channels)) {
      for (const input of Object.values(stemInputs)) input.connect(output);
    }
  }

  /** Replaces the engine with one that has the same stored settings. */
  async restartEngine(): Promise<void> {
    this.engine.dispose();
    await this.render(0.2);
    this.engine = this.createEngine();
  }

  /** Returns the live native heap, which holds all PCM, after a garbage collection. Needs `--expose-gc`. */
  async measureMemoryMb(): Promise<number> {
    // Finalizers run after a collection, and the audio thread then hands the nodes to a destructor thread.
    for (let index = 0; index < 3; index++) {
      globalThis.gc?.();
      await this.render(0.05);
    }
    return this.host.getAllocatedBytes() / 1e6;
  }

  async close(): Promise<void> {
    this.engine.dispose();
    await this.render(0.2);
    await this.host.close();
    this.library.removeFiles();
  }

  private createEngine(): AudioEngine {
    return new AudioEngine({
      backend: this.backend,
      packageReader: this.library,
      fileStore: new FakeFileStore(),
      keyValueStore: this.keyValueStore,
      accountPath: 'accounts/test',
    });
  }
}
