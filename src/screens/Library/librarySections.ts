import type { TrackSection } from '../../components/tracks/TrackList';
import { formatCount } from '../../formatting/values';
import type { TrackFilter } from '../../hooks/library/useTrackFilter';
import { DECK_IDS } from '../../models/deck';

export function isPairSection({ key, data }: TrackSection): boolean {
  return data.length === DECK_IDS.length && data[0].pairId === key;
}

/** Groups the catalog by pair, unless a search or a sort order would separate the partners. */
export function getLibrarySections(filter: TrackFilter): TrackSection[] {
  const { group, tracks, isSearching, sortOrder } = filter;
  if (group === 'own' || isSearching || sortOrder !== 'default') {
    return [
      { key: 'all', title: formatCount(tracks.length, 'track'), data: tracks },
    ];
  }
  const pairIds = new Set(tracks.map(track => track.pairId));
  return [...pairIds].map(pairId => {
    const data = tracks.filter(track => track.pairId === pairId);
    return pairId === null
      ? { key: 'curated', title: 'Curated', data }
      : { key: pairId, title: data[0].genre ?? 'Pair', data };
  });
}
