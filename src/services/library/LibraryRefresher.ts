import { hasErrorCode } from '../../api/ApiError';
import type { Job as ServerJob } from '../../api/generated/types.gen';
import { fetchJobs } from '../../api/jobs';
import { fetchTrack, fetchTracks } from '../../api/tracks';
import { convertServerJob } from '../../models/Job';
import {
  isCatalogTrack,
  isTrackProcessing,
  type Track,
} from '../../models/Track';
import { isTransientError } from './errors';
import type { LibraryContext } from './LibraryContext';
import { mergeTrack } from './mergeTrack';
import type { TrackEditor } from './TrackEditor';

/** True when `job` implies that the server has a newer version of `track`. */
function isTrackOutdated(track: Track | undefined, job: ServerJob): boolean {
  switch (job.status) {
    case 'queued':
      return track === undefined || !isTrackProcessing(track);
    case 'running':
      return true;
    case 'done':
      return track !== undefined && track.status !== 'ready';
    case 'failed':
      return track !== undefined && track.status !== 'failed';
  }
}

function hasChanged(snapshot: Track | undefined, track: Track | undefined) {
  return (
    snapshot !== undefined &&
    (snapshot.syncState !== track?.syncState ||
      snapshot.editedAt !== track.editedAt)
  );
}

/**
 * Copies the server's state into the local records. A response can be older than a local change,
 * so a record that was added, edited or removed during the request is left as it is.
 */
export class LibraryRefresher {
  constructor(
    private readonly context: LibraryContext,
    private readonly editor: TrackEditor,
  ) {}

  async refreshTracks(): Promise<void> {
    const { apiClient, tracks } = this.context;
    const snapshot = tracks.store.getState();
    const serverTracks = await fetchTracks(apiClient);

    tracks.saveRecords(
      serverTracks.flatMap((serverTrack, index) => {
        const localTrack = tracks.getRecord(serverTrack.id);
        if (hasChanged(snapshot.get(serverTrack.id), localTrack)) return [];
        const catalogIndex = isCatalogTrack(serverTrack) ? index : undefined;
        return mergeTrack(serverTrack, localTrack, catalogIndex);
      }),
    );
    const serverIds = new Set(serverTracks.map(track => track.id));
    for (const trackId of snapshot.keys()) {
      if (!serverIds.has(trackId)) await this.editor.purgeTrack(trackId);
    }
  }

  /** Also refreshes the tracks that the jobs have changed, which avoids polling the whole track list. */
  async refreshJobs(): Promise<void> {
    const { jobs, tracks } = this.context;
    const snapshot = jobs.store.getState();
    const serverJobs = (await this.fetchServerJobs()).filter(
      ({ id, trackId }) =>
        (jobs.getRecord(id) || !snapshot.has(id)) &&
        tracks.getRecord(trackId)?.syncState !== 'deleted',
    );

    const serverIds = new Set(serverJobs.map(job => job.id));
    jobs.saveRecords(serverJobs.map(convertServerJob));
    jobs.removeRecords(
      ({ id, isLocal }) => !isLocal && snapshot.has(id) && !serverIds.has(id),
    );
    await Promise.all(
      serverJobs
        .filter(job => isTrackOutdated(tracks.getRecord(job.trackId), job))
        .map(job => this.refreshTrack(job.trackId)),
    );
  }

  private async fetchServerJobs(): Promise<ServerJob[]> {
    const { apiClient, crashReporter } = this.context;
    try {
      return await fetchJobs(apiClient);
    } catch (error) {
      if (!isTransientError(error))
        crashReporter.reportError(error, 'listJobs');
      throw error;
    }
  }

  private async refreshTrack(trackId: string): Promise<void> {
    const { apiClient, tracks } = this.context;
    const snapshot = tracks.getRecord(trackId);
    try {
      const serverTrack = await fetchTrack(apiClient, trackId);
      const localTrack = tracks.getRecord(trackId);
      if (hasChanged(snapshot, localTrack)) return;
      tracks.saveRecords([mergeTrack(serverTrack, localTrack)]);
    } catch (error) {
      if (!hasErrorCode(error, 'not_found')) throw error;
      await this.editor.purgeTrack(trackId);
    }
  }
}
