import { nanoid } from 'nanoid/non-secure';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { createPersistedStore } from '../../services/createPersistedStore';
import type { SharedFile } from '../../services/platform/Device';
import type { FileEntry, FileStore } from '../../services/platform/FileStore';
import type { KeyValueStore } from '../../services/platform/KeyValueStore';
import { convertFramesToMs } from '../graph/time';
import { countWavFrames } from './wav';

export const MAX_RECORDING_TITLE_LENGTH = 60;

// Characters that iOS, Android or Windows refuse in a file name, and a dot that would hide the file.
const UNSAFE_FILE_NAME_PATTERN = /[/\\:*?"<>|]|^\./g;

interface RecordingEntry {
  id: string;
  title: string;
  createdAtMs: number;
}

export interface Recording extends RecordingEntry {
  durationMs: number;
  byteCount: number;
}

interface RecordingIndex {
  /** Newest first. */
  entries: RecordingEntry[];
  /** Numbers the default titles. */
  createdCount: number;
}

interface RecordingLibraryState {
  status: 'loading' | 'ready' | 'failed';
  /** Newest first, without the one being recorded. */
  recordings: Recording[];
}

function getFileName(recordingId: string): string {
  return `${recordingId}.wav`;
}

/** An account's recorded mixes. Lengths come from the files, so they are right after a kill. */
export class RecordingLibrary {
  readonly store = createStore<RecordingLibraryState>(() => ({
    status: 'loading',
    recordings: [],
  }));
  private readonly directory: string;
  private readonly index: StoreApi<RecordingIndex>;
  private readonly unfinishedIds = new Set<string>();
  private files: FileEntry[] = [];

  constructor(
    private readonly fileStore: FileStore,
    keyValueStore: KeyValueStore,
    accountPath: string,
  ) {
    this.directory = `${accountPath}/recordings`;
    this.index = createPersistedStore<RecordingIndex>(
      keyValueStore,
      this.directory,
      {
        entries: [],
        createdCount: 0,
      },
    );
  }

  getPath(recordingId: string): string {
    return `${this.directory}/${getFileName(recordingId)}`;
  }

  getSharedFile({ id, title }: Recording): SharedFile {
    return {
      uri: this.fileStore.getUri(this.getPath(id)),
      fileName: `${title.replace(UNSAFE_FILE_NAME_PATTERN, '_')}.wav`,
      mimeType: 'audio/wav',
    };
  }

  async refresh(): Promise<void> {
    try {
      this.files = await this.fileStore.listFiles(this.directory);
    } catch {
      this.store.setState({ status: 'failed' });
      return;
    }
    this.store.setState({ status: 'ready', recordings: this.listRecordings() });
  }

  /** Saves an entry and returns its id. It is listed after `finishRecording` or a restart. */
  beginRecording(): string {
    const id = nanoid();
    this.unfinishedIds.add(id);
    this.index.setState(({ entries, createdCount }) => ({
      entries: [
        { id, title: `Mix ${createdCount + 1}`, createdAtMs: Date.now() },
        ...entries,
      ],
      createdCount: createdCount + 1,
    }));
    return id;
  }

  async finishRecording(recordingId: string): Promise<void> {
    this.unfinishedIds.delete(recordingId);
    await this.refresh();
  }

  renameRecording(recordingId: string, typedTitle: string): void {
    const title = typedTitle.trim().replace(/\s+/g, ' ');
    if (title.length < 1 || title.length > MAX_RECORDING_TITLE_LENGTH) {
      throw new RangeError(
        `title must have 1 to ${MAX_RECORDING_TITLE_LENGTH} characters, got ${title.length}`,
      );
    }
    const { entries } = this.index.getState();
    this.saveEntries(
      entries.map(entry =>
        entry.id === recordingId ? { ...entry, title } : entry,
      ),
    );
  }

  async deleteRecording(recordingId: string): Promise<void> {
    await this.fileStore.removePath(this.getPath(recordingId));
    const { entries } = this.index.getState();
    this.saveEntries(entries.filter(entry => entry.id !== recordingId));
  }

  private saveEntries(entries: RecordingEntry[]): void {
    this.index.setState({ entries });
    this.store.setState({ recordings: this.listRecordings() });
  }

  private listRecordings(): Recording[] {
    const byteCounts = new Map(
      this.files.map(file => [file.fileName, file.byteCount]),
    );
    return this.index.getState().entries.flatMap(entry => {
      const byteCount = byteCounts.get(getFileName(entry.id)) ?? 0;
      const durationMs = convertFramesToMs(countWavFrames(byteCount));
      const isListed = durationMs > 0 && !this.unfinishedIds.has(entry.id);
      return isListed ? [{ ...entry, durationMs, byteCount }] : [];
    });
  }
}
