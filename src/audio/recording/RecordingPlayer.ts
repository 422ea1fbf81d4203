import { createStore } from 'zustand/vanilla';
import { convertFramesToMs, convertMsToFrames } from '../graph/time';
import { clampControl } from '../mixer/clampControl';
import type { Recording, RecordingLibrary } from './RecordingLibrary';
import { RecordingStream, type StreamDependencies } from './RecordingStream';
import { countWavFrames } from './wav';

const UPDATE_INTERVAL_MS = 100;

interface RecordingPlayerState {
  recordingId: string | null;
  status: 'idle' | 'playing' | 'paused' | 'failed';
}

interface Playback {
  stream: RecordingStream;
  stopTimer(): void;
}

/** Streams one recording at a time from its file. */
export class RecordingPlayer {
  readonly store = createStore<RecordingPlayerState>(() => ({
    recordingId: null,
    status: 'idle',
  }));
  private playback: Playback | null = null;
  private frameCount = 0;
  private pausedFileFrame = 0;

  constructor(
    private readonly dependencies: StreamDependencies,
    private readonly library: RecordingLibrary,
  ) {
    library.store.subscribe(({ recordings }) => {
      const { recordingId } = this.store.getState();
      if (recordingId && !recordings.some(({ id }) => id === recordingId))
        this.stop();
    });
  }

  getPositionMs(): number {
    return convertFramesToMs(
      this.playback?.stream.getFileFrame() ?? this.pausedFileFrame,
    );
  }

  /** Continues the current recording, and starts any other from its beginning. */
  play(recording: Recording): void {
    this.endPlayback();
    if (recording.id !== this.store.getState().recordingId)
      this.pausedFileFrame = 0;
    this.frameCount = countWavFrames(recording.byteCount);
    this.beginPlayback(recording.id);
  }

  pause(): void {
    if (!this.playback) return;
    this.endPlayback();
    this.store.setState({ status: 'paused' });
  }

  seek(positionMs: number): void {
    const { recordingId, status } = this.store.getState();
    if (recordingId === null) return;
    const fileFrame = Math.round(convertMsToFrames(positionMs));
    this.endPlayback();
    this.pausedFileFrame = clampControl(
      'fileFrame',
      fileFrame,
      0,
      this.frameCount,
    );
    if (status === 'playing') this.beginPlayback(recordingId);
  }

  stop(): void {
    this.endPlayback();
    this.pausedFileFrame = 0;
    this.store.setState({ recordingId: null, status: 'idle' });
  }

  private beginPlayback(recordingId: string): void {
    const { backend } = this.dependencies;
    const path = this.library.getPath(recordingId);
    const stream = new RecordingStream(
      this.dependencies,
      path,
      this.pausedFileFrame,
      this.frameCount,
    );
    this.playback = {
      stream,
      stopTimer: backend.startTimer(UPDATE_INTERVAL_MS, () =>
        this.updateStream(stream),
      ),
    };
    this.store.setState({ recordingId, status: 'playing' });
    this.updateStream(stream);
  }

  private updateStream(stream: RecordingStream): void {
    if (stream.hasEnded()) {
      this.stop();
      return;
    }
    stream.fillQueue().catch(() => {
      if (stream !== this.playback?.stream) return;
      this.endPlayback();
      this.store.setState({ status: 'failed' });
    });
  }

  private endPlayback(): void {
    if (!this.playback) return;
    const { stream, stopTimer } = this.playback;
    this.playback = null;
    this.pausedFileFrame = stream.getFileFrame();
    stream.stop();
    stopTimer();
  }
}
