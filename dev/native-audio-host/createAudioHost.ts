import { setImmediate } from 'node:timers/promises';
import type { AudioContext, AudioNode } from 'react-native-audio-api';
import type { AudioBackend } from '../../src/audio/AudioBackend';
import type { PcmBuffer, StereoPcm } from '../../src/audio/graph/nodes';
import {
  convertMsToFrames,
  QUANTUM_FRAMES,
  SAMPLE_RATE,
} from '../../src/audio/graph/time';
import { FakeOperatingSystem } from './FakeOperatingSystem';
import { addon, loadNativeBackend } from './loadNativeBackend';

const KEEP_ALIVE_INTERVAL_MS = 60_000;

interface Timer {
  intervalFrames: number;
  dueFrame: number;
  onTick(): void;
}

function roundUpToQuanta(frameCount: number): number {
  return Math.ceil(frameCount / QUANTUM_FRAMES) * QUANTUM_FRAMES;
}

function createOutput(frameCount: number): StereoPcm {
  const length = roundUpToQuanta(frameCount);
  return [new Float32Array(length), new Float32Array(length)];
}

/** The phone's audio backend on a clock that advances only when the caller renders. */
class AudioHost {
  readonly system = new FakeOperatingSystem();
  /** The phone's adapter, unchanged. Its timers tick asynchronously. */
  readonly nativeBackend = loadNativeBackend(this.system);
  /** The same backend, with timers that tick on exact frames and decodes that `settle` awaits. */
  readonly backend: AudioBackend = {
    ...this.nativeBackend,
    decodeFile: fileUri =>
      this.trackDecode(this.nativeBackend.decodeFile(fileUri)),
    decodeSample: name =>
      this.trackDecode(this.nativeBackend.decodeSample(name)),
    startTimer: (intervalMs, onTick) => this.startTimer(intervalMs, onTick),
  };
  private readonly timers = new Set<Timer>();
  private readonly pendingDecodes = new Set<Promise<unknown>>();
  private renderedFrames = 0;
  // The library's promises do not keep Node's event loop alive.
  private readonly keepAliveTimer = setInterval(
    () => {},
    KEEP_ALIVE_INTERVAL_MS,
  );

  /** Renders `frameCount`, rounded up to whole quanta. Timers tick, and decoding takes no audio time. */
  async render(frameCount: number): Promise<StereoPcm> {
    const output = createOutput(frameCount);
    const { length } = output[0];
    await this.settle();
    for (let index = 0; index < length;) {
      const endIndex = Math.min(length, index + this.getFramesUntilTick());
      this.renderRange(output, index, endIndex);
      index = endIndex;
      this.runDueTimers();
      await this.settle();
    }
    return output;
  }

  /** Like `render`, but discards the output, so its memory use is constant. */
  async advance(frameCount: number): Promise<void> {
    for (let frame = 0; frame < frameCount; frame += SAMPLE_RATE) {
      await this.render(Math.min(SAMPLE_RATE, frameCount - frame));
    }
  }

  /** Renders as the audio thread does while the JS thread is blocked. */
  renderStalled(frameCount: number): StereoPcm {
    const output = createOutput(frameCount);
    this.renderRange(output, 0, output[0].length);
    return output;
  }

  /** Resolves when no decode or promise continuation is pending. */
  async settle(): Promise<void> {
    do {
      await Promise.allSettled(this.pendingDecodes);
      await setImmediate();
    } while (this.pendingDecodes.size > 0);
  }

  /** Emits one of react-native-audio-api's system or notification events. */
  emitSystemEvent(name: string, event: object = {}): void {
    this.system.events.emit(name, event);
  }

  /** Returns the process's live native heap, which includes every PCM buffer. */
  getAllocatedBytes(): number {
    return addon.getAllocatedBytes();
  }

  async close(): Promise<void> {
    await this.settle();
    const { context } = this.backend.destination as AudioNode;
    await (context as AudioContext).close();
    clearInterval(this.keepAliveTimer);
  }

  private renderRange(
    [left, right]: StereoPcm,
    startIndex: number,
    endIndex: number,
  ): void {
    addon.renderFrames(left.buffer, right.buffer, startIndex, endIndex);
    this.renderedFrames += endIndex - startIndex;
  }

  private trackDecode(decode: Promise<PcmBuffer>): Promise<PcmBuffer> {
    this.pendingDecodes.add(decode);
    return decode.finally(() => this.pendingDecodes.delete(decode));
  }

  private startTimer(intervalMs: number, onTick: () => void): () => void {
    const intervalFrames = roundUpToQuanta(convertMsToFrames(intervalMs));
    const dueFrame = this.renderedFrames + intervalFrames;
    const timer = { intervalFrames, dueFrame, onTick };
    this.timers.add(timer);
    return () => this.timers.delete(timer);
  }

  private getFramesUntilTick(): number {
    const dueFrames = Array.from(this.timers, timer => timer.dueFrame);
    return Math.max(0, Math.min(...dueFrames) - this.renderedFrames);
  }

  private runDueTimers(): void {
    for (const timer of this.timers) {
      if (timer.dueFrame > this.renderedFrames) continue;
      timer.dueFrame = this.renderedFrames + timer.intervalFrames;
      timer.onTick();
    }
  }
}

export type { AudioHost };

/**
 * Only the newest host renders, so close one before creating the next. Render at least once per
 * 1,024 node creations and connections: the library blocks when that queue is full.
 */
export function createAudioHost(): AudioHost {
  return new AudioHost();
}
