import { nanoid } from 'nanoid/non-secure';
import { hasErrorCode } from '../../api/ApiError';
import { zTrackEdits } from '../../api/generated/zod.gen';
import { deleteTrack, saveTrackEdits } from '../../api/tracks';
import { createMark, MAX_MARK_COUNT, sortMarks } from '../../models/Mark';
import type { Track, TrackEdits } from '../../models/Track';
import type { DownloadManager } from './DownloadManager';
import { isTransientError } from './errors';
import type { LibraryContext } from './LibraryContext';
import { mergeTrack } from './mergeTrack';
import type { TrackFiles } from './TrackFiles';
import { WorkQueue } from './WorkQueue';

/** Applies edits and deletions to the local records at once, and sends them when it can. */
export class TrackEditor {
  readonly queue: WorkQueue<Track>;

  constructor(
    private readonly context: LibraryContext,
    private readonly downloads: DownloadManager,
    private readonly files: TrackFiles,
  ) {
    const { tracks, crashReporter } = context;
    this.queue = new WorkQueue({
      getItems: () =>
        tracks.getRecords().filter(track => track.syncState !== 'synced'),
      processItem: track => this.syncTrack(track),
      onError(error) {
        if (!isTransientError(error))
          crashReporter.reportError(error, 'syncTrack');
      },
    });
  }

  /** Throws a `ZodError` for values that the server would refuse, because they could never sync. */
  saveEdits(trackId: string, edits: Partial<TrackEdits>): void {
    const track = this.context.tracks.getRecord(trackId);
    if (!track || track.syncState === 'deleted') return;
    // The edit must win over the one that it is based on, even if this phone's clock is behind.
    const baseEditMs = track.editedAt === null ? 0 : Date.parse(track.editedAt);
    const editedAtMs = Math.max(Date.now(), baseEditMs + 1);
    const { marks = [], ...fields } = zTrackEdits.parse({
      ...track,
      ...edits,
      editedAt: new Date(editedAtMs).toISOString(),
    });
    const hasNewGrid =
      fields.bpm !== track.bpm || fields.gridOffsetMs !== track.gridOffsetMs;
    this.context.tracks.updateRecord(trackId, {
      ...fields,
      marks: sortMarks(marks),
      isGridConfident: track.isGridConfident || hasNewGrid,
      syncState: 'edited',
    });
  }

  /** Appends a mark with a default name. Does nothing when the track has `MAX_MARK_COUNT` marks. */
  addMark(trackId: string, positionMs: number): void {
    const marks = this.context.tracks.getRecord(trackId)?.marks;
    if (!marks || marks.length >= MAX_MARK_COUNT) return;
    this.saveEdits(trackId, {
      marks: [...marks, createMark(marks, nanoid(), positionMs)],
    });
  }

  /** Deletes one of the user's tracks everywhere. The server cancels and refunds an unfinished job. */
  async deleteTrack(trackId: string): Promise<void> {
    this.context.tracks.updateRecord(trackId, { syncState: 'deleted' });
    await this.removeTrackData(trackId);
  }

  /** Removes everything local about a track that the server no longer has. */
  async purgeTrack(trackId: string): Promise<void> {
    await this.removeTrackData(trackId);
    this.context.tracks.removeRecords(track => track.id === trackId);
  }

  private async removeTrackData(trackId: string): Promise<void> {
    this.context.jobs.removeRecords(job => job.trackId === trackId);
    await this.downloads.removeDownload(trackId);
    await this.files.removeArt(trackId);
  }

  private async syncTrack(track: Track): Promise<void> {
    try {
      if (track.syncState === 'edited') return await this.sendEdits(track);
      await deleteTrack(this.context.apiClient, track.id);
    } catch (error) {
      if (!hasErrorCode(error, 'not_found')) throw error;
    }
    await this.purgeTrack(track.id);
  }

  private async sendEdits(track: Track): Promise<void> {
    const { apiClient, tracks } = this.context;
    const edits = zTrackEdits.parse(track);
    const serverTrack = await saveTrackEdits(apiClient, track.id, edits);
    const localTrack = tracks.getRecord(track.id);
    // An edit or a deletion made during the request stays queued.
    if (localTrack?.syncState !== 'edited') return;
    if (localTrack.editedAt !== edits.editedAt) return;
    tracks.saveRecords([
      mergeTrack(serverTrack, { ...localTrack, syncState: 'synced' }),
    ]);
  }
}
