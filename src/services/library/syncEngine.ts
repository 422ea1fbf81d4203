import type { AudioEngine } from '../../audio/AudioEngine';
import { isTrackReady, type Track } from '../../models/Track';
import type { RecordRepository } from './RecordRepository';

export type TrackConsumer = Pick<AudioEngine, 'updateTrack' | 'unloadTrack'>;

function applyChange(
  engine: TrackConsumer,
  previousTrack: Track,
  track: Track | undefined,
): void {
  const isDownloadRemoved =
    previousTrack.downloadState !== 'none' && track?.downloadState === 'none';
  if (!track || track.syncState === 'deleted' || isDownloadRemoved) {
    engine.unloadTrack(previousTrack.id);
  } else if (isTrackReady(track)) {
    engine.updateTrack(track);
  }
}

/** Passes each edit and removal to `engine`, before any file is deleted. Returns the unsubscribe function. */
export function syncEngine(
  tracks: RecordRepository<Track>,
  engine: TrackConsumer,
): () => void {
  return tracks.store.subscribe((records, previousRecords) => {
    previousRecords.forEach((previousTrack, trackId) => {
      const track = records.get(trackId);
      if (track !== previousTrack) applyChange(engine, previousTrack, track);
    });
  });
}
