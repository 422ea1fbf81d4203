import type { Track as ServerTrack } from '../../api/generated/types.gen';
import { sortMarks } from '../../models/Mark';
import {
  isCatalogTrack,
  NO_CATALOG_INDEX,
  type DownloadState,
  type Track,
} from '../../models/Track';

/** A finished track of the user's comes from another phone, and is downloaded only on request. */
function getInitialDownloadState(track: ServerTrack): DownloadState {
  return isCatalogTrack(track) || track.status !== 'ready' ? 'queued' : 'none';
}

function getEditableFields(track: ServerTrack | Track) {
  const marks = track.marks.map(({ id, name, positionMs, order }) => ({
    id,
    name,
    positionMs,
    order,
  }));
  return {
    title: track.title,
    bpm: track.bpm,
    key: track.key,
    gridOffsetMs: track.gridOffsetMs,
    isGridConfident: track.isGridConfident,
    isVocal: track.isVocal,
    marks: sortMarks(marks),
    editedAt: track.editedAt,
  };
}

/** Returns the record for the server's version of a track. Unsent edits stay until the server has accepted or replaced them. */
export function mergeTrack(
  serverTrack: ServerTrack,
  localTrack: Track | undefined,
  catalogIndex = localTrack?.catalogIndex ?? NO_CATALOG_INDEX,
): Track {
  const hasUnsentEdits = localTrack?.syncState === 'edited';
  return {
    ...getEditableFields(hasUnsentEdits ? localTrack : serverTrack),
    id: serverTrack.id,
    source: serverTrack.source,
    status: serverTrack.status,
    artist: serverTrack.artist,
    genre: serverTrack.genre,
    durationMs: serverTrack.durationMs,
    stemLevels: serverTrack.stemLevels,
    hasArt: serverTrack.artUri !== null,
    labelColor: serverTrack.labelColor,
    pairId: serverTrack.pairId,
    locked: serverTrack.locked,
    createdAt: serverTrack.createdAt,
    catalogIndex,
    downloadState:
      localTrack?.downloadState ?? getInitialDownloadState(serverTrack),
    syncState: localTrack?.syncState ?? 'synced',
  };
}
