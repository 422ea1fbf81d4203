import { createStore } from 'zustand/vanilla';
import { getAuditionSegments } from '../../audio/players/AuditionPlayer';
import { createMark } from '../../models/Mark';
import type { PlayableTrack } from '../../models/PlayableTrack';
import type { ReadyTrack } from '../../models/Track';
import type { TrackFiles } from './TrackFiles';

/** Downloads only the segments that an audition plays, for a track that is locked or not on the phone. */
export class AuditionLoader {
  readonly store = createStore<{ loadingTrackId: string | null }>(() => ({
    loadingTrackId: null,
  }));
  private controller = new AbortController();

  constructor(private readonly files: TrackFiles) {}

  /** Resolves to the argument for `AuditionPlayer.play`, or to null when loading was cancelled. */
  async loadAudition(track: ReadyTrack): Promise<PlayableTrack | null> {
    this.cancelLoading();
    if (track.downloadState === 'complete') return track;

    const { signal } = this.controller;
    this.store.setState({ loadingTrackId: track.id });
    try {
      const playableTrack = await this.downloadSegments(track, signal);
      return signal.aborted ? null : playableTrack;
    } catch (error) {
      if (signal.aborted) return null;
      throw error;
    } finally {
      if (!signal.aborted) this.store.setState({ loadingTrackId: null });
    }
  }

  cancelLoading(): void {
    this.controller.abort();
    this.controller = new AbortController();
    this.store.setState({ loadingTrackId: null });
  }

  private async downloadSegments(track: PlayableTrack, signal: AbortSignal) {
    const { manifest, lockedAuditionStartMs } =
      await this.files.downloadManifest(track.id, signal);
    // The player starts at the first mark, and the server fixes that position for a locked track.
    const marks =
      lockedAuditionStartMs === null
        ? track.marks
        : [createMark([], 'audition', lockedAuditionStartMs)];
    const playableTrack = { ...track, marks };
    const segments = getAuditionSegments(playableTrack, manifest);
    await this.files.downloadFiles(track.id, segments, signal);
    return playableTrack;
  }
}
