import type { ApiClient } from './ApiClient';
import type { TrackEdits } from './generated/types.gen';
import { zTrack, zTrackList, zTrackStems } from './generated/zod.gen';

/** Invalidate this key after anything that unlocks a track. */
export const TRACKS_QUERY_KEY = ['tracks'] as const;

function getTrackEndpoint(trackId: string): string {
  return `/tracks/${encodeURIComponent(trackId)}`;
}

export function getUploadEndpoint(fileName: string): string {
  return `/tracks?fileName=${encodeURIComponent(fileName)}`;
}

export function getArtEndpoint(trackId: string): string {
  return `${getTrackEndpoint(trackId)}/art`;
}

export function getPackageFileEndpoint(trackId: string, fileName: string) {
  return `${getTrackEndpoint(trackId)}/stems/${fileName}`;
}

export async function fetchTracks(client: ApiClient) {
  return (await client.fetchJson(zTrackList, { url: '/tracks' })).tracks;
}

export function fetchTrack(client: ApiClient, trackId: string) {
  return client.fetchJson(zTrack, { url: getTrackEndpoint(trackId) });
}

export function fetchTrackStems(client: ApiClient, trackId: string) {
  return client.fetchJson(zTrackStems, {
    url: `${getTrackEndpoint(trackId)}/stems`,
  });
}

export function saveTrackEdits(
  client: ApiClient,
  trackId: string,
  data: TrackEdits,
) {
  return client.fetchJson(zTrack, {
    method: 'PUT',
    url: `${getTrackEndpoint(trackId)}/edits`,
    data,
  });
}

export async function deleteTrack(client: ApiClient, trackId: string) {
  await client.sendRequest({
    method: 'DELETE',
    url: getTrackEndpoint(trackId),
  });
}
