import { isTrackReady, type Track } from '../../models/Track';
import {
  InsufficientStorageError,
  isTransientError,
  throwIfAborted,
} from './errors';
import type { LibraryContext } from './LibraryContext';
import type { TrackFiles } from './TrackFiles';
import type { TransferError } from './TransferTracker';
import { WorkQueue } from './WorkQueue';

type DownloadResult = 'complete' | 'cancelled' | TransferError;

function isDownloadPending(track: Track): boolean {
  return (
    track.downloadState === 'queued' && isTrackReady(track) && !track.locked
  );
}

function getTransferError(error: unknown): TransferError {
  return error instanceof InsufficientStorageError
    ? 'device_storage_full'
    : 'interrupted';
}

/** Downloads queued tracks: those that the user asked for, then the user's own, then the catalog in order. */
export class DownloadManager {
  readonly queue: WorkQueue<Track>;
  /** Tracks whose files are being removed. A new download of one has to wait. */
  private readonly removingTrackIds = new Set<string>();

  constructor(
    private readonly context: LibraryContext,
    private readonly files: TrackFiles,
  ) {
    this.queue = new WorkQueue({
      getItems: () =>
        context.tracks
          .getRecords()
          .filter(isDownloadPending)
          .filter(track => !this.removingTrackIds.has(track.id))
          .sort((first, second) => first.catalogIndex - second.catalogIndex),
      processItem: (track, signal) => this.attemptDownload(track, signal),
      onError(error) {
        const isExpected =
          isTransientError(error) || error instanceof InsufficientStorageError;
        if (!isExpected)
          context.crashReporter.reportError(error, 'downloadTrack');
      },
    });
  }

  /** Downloads the track before every other one. */
  requestDownload(trackId: string): void {
    const { tracks, transfers } = this.context;
    if (tracks.getRecord(trackId)?.downloadState === 'complete') return;
    if (transfers.getTransfer(trackId)?.error) transfers.clearTransfer(trackId);
    tracks.updateRecord(trackId, { downloadState: 'queued' });
    this.queue.prioritizeItem(trackId);
  }

  /** Resolves when the tracks are complete or an attempt fails. Later attempts continue in the background. */
  async downloadTracks(trackIds: readonly string[]): Promise<DownloadResult> {
    for (const trackId of trackIds) {
      this.requestDownload(trackId);
      const result = await this.waitForDownload(trackId);
      if (result !== 'complete') return result;
    }
    return 'complete';
  }

  /** Frees the space of the stems, or cancels their download. The track stays in the library. */
  async removeDownload(trackId: string): Promise<void> {
    this.removingTrackIds.add(trackId);
    this.context.tracks.updateRecord(trackId, { downloadState: 'none' });
    try {
      await this.files.removePackage(trackId);
    } finally {
      this.removingTrackIds.delete(trackId);
      this.context.transfers.clearTransfer(trackId);
      this.queue.checkItems();
    }
  }

  /** A phone that was restored from a backup has the records but not the stems. */
  async requeueMissingPackages(): Promise<void> {
    const { tracks } = this.context;
    const isComplete = (trackId: string) =>
      tracks.getRecord(trackId)?.downloadState === 'complete';
    for (const { id } of tracks.getRecords()) {
      if (!isComplete(id) || (await this.files.hasManifest(id))) continue;
      if (isComplete(id)) tracks.updateRecord(id, { downloadState: 'queued' });
    }
  }

  private waitForDownload(trackId: string): Promise<DownloadResult> {
    const { tracks, transfers } = this.context;
    return new Promise(resolve => {
      const checkResult = () => {
        const result = this.getResult(trackId);
        if (result === null) return;
        unsubscribeTracks();
        unsubscribeTransfers();
        resolve(result);
      };
      const unsubscribeTracks = tracks.store.subscribe(checkResult);
      const unsubscribeTransfers = transfers.store.subscribe(checkResult);
      checkResult();
    });
  }

  private getResult(trackId: string): DownloadResult | null {
    const { tracks, transfers } = this.context;
    const downloadState = tracks.getRecord(trackId)?.downloadState;
    if (downloadState === 'complete') return 'complete';
    if (downloadState !== 'queued') return 'cancelled';
    return transfers.getTransfer(trackId)?.error ?? null;
  }

  private async attemptDownload(track: Track, signal: AbortSignal) {
    const { tracks, transfers } = this.context;
    try {
      await this.downloadTrackFiles(track, signal);
      throwIfAborted(signal);
      tracks.updateRecord(track.id, { downloadState: 'complete' });
      transfers.clearTransfer(track.id);
    } catch (error) {
      if (signal.aborted) transfers.clearTransfer(track.id);
      else transfers.setError(track.id, getTransferError(error));
      throw error;
    }
  }

  private async downloadTrackFiles(track: Track, signal: AbortSignal) {
    const { manifest } = await this.files.downloadManifest(track.id, signal);
    await this.files.downloadFiles(
      track.id,
      [manifest.peaks, ...manifest.segments],
      signal,
      progress => this.context.transfers.setProgress(track.id, progress),
    );
    // A track plays without its art, which is requested again whenever it is shown.
    if (track.hasArt) await this.files.loadArt(track.id).catch(() => null);
  }
}
