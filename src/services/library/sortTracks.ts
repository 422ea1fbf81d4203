import { CAMELOT_KEYS } from '../../models/camelot';
import { isCatalogTrack, type Track } from '../../models/Track';
import { normalizeText } from './normalizeText';

/** `default` is the catalog's own order, and newest first for the user's tracks. */
export type SortOrder = 'default' | 'title' | 'artist' | 'bpm' | 'key';

type SortValue = string | number | null;

const SORT_VALUE_GETTERS: Record<SortOrder, (track: Track) => SortValue> = {
  default: track =>
    isCatalogTrack(track) ? track.catalogIndex : -Date.parse(track.createdAt),
  title: ({ title }) => normalizeText(title),
  artist: ({ artist }) => (artist === null ? null : normalizeText(artist)),
  bpm: ({ bpm }) => bpm,
  key: ({ key }) => (key === null ? null : CAMELOT_KEYS.indexOf(key)),
};

function compareValues(first: SortValue, second: SortValue): number {
  if (first === second) return 0;
  if (first === null) return 1;
  if (second === null) return -1;
  return first < second ? -1 : 1;
}

/** Sorts in ascending order, with unknown values last and ties in the default order. */
export function sortTracks(
  tracks: readonly Track[],
  order: SortOrder,
): Track[] {
  return tracks
    .map(track => ({
      track,
      value: SORT_VALUE_GETTERS[order](track),
      defaultValue: SORT_VALUE_GETTERS.default(track),
    }))
    .sort(
      (first, second) =>
        compareValues(first.value, second.value) ||
        compareValues(first.defaultValue, second.defaultValue),
    )
    .map(({ track }) => track);
}
