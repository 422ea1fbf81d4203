import { createStore } from 'zustand/vanilla';
import type { FileStore } from '../../services/platform/FileStore';
import type { KeyValueStore } from '../../services/platform/KeyValueStore';
import type { AudioBackend } from '../AudioBackend';
import type { StereoPcm } from '../graph/nodes';
import { convertFramesToMs, SAMPLE_RATE } from '../graph/time';
import type { Mixer } from '../mixer/Mixer';
import { MasterTap } from './MasterTap';
import { RecordingLibrary } from './RecordingLibrary';
import { RecordingPlayer } from './RecordingPlayer';
import { WavWriter } from './WavWriter';

// Three hours keep byte offsets within a signed 32-bit integer.
const DEFAULT_MAX_FILE_SEC = 3 * 60 * 60;

interface RecorderOptions {
  backend: AudioBackend;
  mixer: Mixer;
  fileStore: FileStore;
  keyValueStore: KeyValueStore;
  accountPath: string;
  /** A whole number of seconds. */
  maxFileSec?: number;
}

interface RecorderState {
  isRecording: boolean;
  /** Why the last recording stopped by itself. The audio written before that is kept. */
  error: 'writeFailed' | null;
}

interface OpenFile {
  recordingId: string;
  writer: WavWriter;
}

/** Writes the master output to WAV files. After `maxFileSec`, a recording continues in a new file. */
export class Recorder {
  readonly store = createStore<RecorderState>(() => ({
    isRecording: false,
    error: null,
  }));
  readonly library: RecordingLibrary;
  readonly player: RecordingPlayer;
  private readonly fileStore: FileStore;
  private readonly maxFileFrames: number;
  private readonly tap: MasterTap;
  private file: OpenFile | null = null;
  private elapsedFrames = 0;

  constructor({
    backend,
    mixer,
    fileStore,
    keyValueStore,
    accountPath,
    maxFileSec = DEFAULT_MAX_FILE_SEC,
  }: RecorderOptions) {
    this.maxFileFrames = maxFileSec * SAMPLE_RATE;
    this.fileStore = fileStore;
    this.tap = new MasterTap(backend, mixer.masterOutput);
    this.library = new RecordingLibrary(fileStore, keyValueStore, accountPath);
    this.player = new RecordingPlayer(
      { backend, fileStore, output: mixer.previewInput },
      this.library,
    );
  }

  getElapsedMs(): number {
    return convertFramesToMs(this.elapsedFrames);
  }

  start(): void {
    if (this.store.getState().isRecording) return;
    this.elapsedFrames = 0;
    this.tap.start(chunk => this.writeChunk(chunk));
    this.store.setState({ isRecording: true, error: null });
  }

  /** Resolves when the recording is in the library. */
  async stop(): Promise<void> {
    this.tap.stop();
    this.store.setState({ isRecording: false });
    await this.closeFile();
  }

  clearError(): void {
    this.store.setState({ error: null });
  }

  dispose(): void {
    this.player.stop();
    void this.stop();
  }

  private writeChunk(chunk: StereoPcm): void {
    try {
      this.file ??= this.openFile();
    } catch {
      this.handleWriteFailure();
      return;
    }
    this.file.writer.appendChunk(chunk);
    this.elapsedFrames += chunk[0].length;
    if (this.elapsedFrames % this.maxFileFrames === 0) void this.closeFile();
  }

  private openFile(): OpenFile {
    const recordingId = this.library.beginRecording();
    const path = this.library.getPath(recordingId);
    const writer = new WavWriter(this.fileStore, path, () =>
      this.handleWriteFailure(),
    );
    return { recordingId, writer };
  }

  private async closeFile(): Promise<void> {
    const { file } = this;
    if (!file) return;
    this.file = null;
    await file.writer.close();
    await this.library.finishRecording(file.recordingId);
  }

  private handleWriteFailure(): void {
    void this.stop();
    this.store.setState({ error: 'writeFailed' });
  }
}
