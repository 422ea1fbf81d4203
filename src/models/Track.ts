import type { Track as ServerTrack } from '../api/generated/types.gen';
import type { Mark } from './Mark';
import type { PlayableTrack } from './PlayableTrack';

export const NO_CATALOG_INDEX = -1;

export type TrackGroup = 'catalog' | 'own';

/** `complete` means that every file of the stem package is present and verified. */
export type DownloadState = 'none' | 'queued' | 'complete';

/** `edited` and `deleted` are local changes that the server has not confirmed. */
type SyncState = 'synced' | 'edited' | 'deleted';

/** The phone's record of a track: the server's fields with the user's edits applied. */
export interface Track extends Omit<
  ServerTrack,
  'artUri' | 'marks' | 'ownerId'
> {
  /** Sorted by `order`. */
  marks: readonly Mark[];
  hasArt: boolean;
  /** Index in the catalog, or `NO_CATALOG_INDEX` for the user's own tracks. */
  catalogIndex: number;
  downloadState: DownloadState;
  syncState: SyncState;
}

export type ReadyTrack = Track & PlayableTrack & { status: 'ready' };

export type TrackEdits = Pick<
  PlayableTrack,
  'title' | 'bpm' | 'key' | 'gridOffsetMs' | 'isVocal' | 'marks'
>;

export function isCatalogTrack({ source }: Pick<Track, 'source'>): boolean {
  return source === 'factory' || source === 'curated';
}

export function getTrackGroup(track: Track): TrackGroup {
  return isCatalogTrack(track) ? 'catalog' : 'own';
}

/** True when the server has the stems. They need not be on the phone. */
export function isTrackReady(track: Track): track is ReadyTrack {
  return (
    track.status === 'ready' &&
    track.durationMs !== null &&
    track.bpm !== null &&
    track.key !== null &&
    track.isVocal !== null
  );
}

export function isTrackProcessing({ status }: Track): boolean {
  return status === 'separating' || status === 'rendering';
}

/** True for an import that has neither stems nor a running separation. */
export function isTrackUnseparated({ source, status }: Track): boolean {
  return (
    source === 'imported' && (status === 'uploading' || status === 'failed')
  );
}

/** True when a deck can load the track without a connection. */
export function isTrackLoadable(
  track: Track,
): track is ReadyTrack & { downloadState: 'complete' } {
  return (
    isTrackReady(track) && !track.locked && track.downloadState === 'complete'
  );
}
