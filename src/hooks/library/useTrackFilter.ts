import { useMemo, useState } from 'react';
import { getTrackGroup, type TrackGroup } from '../../models/Track';
import { searchTracks } from '../../services/library/searchTracks';
import { sortTracks, type SortOrder } from '../../services/library/sortTracks';
import { useTracks } from './useTracks';

export type TrackFilter = ReturnType<typeof useTrackFilter>;

/** Holds a list's search text and sort order, and returns the tracks of `group` that they select. */
export function useTrackFilter(group: TrackGroup) {
  const allTracks = useTracks();
  const [query, setQuery] = useState('');
  const [sortOrder, setSortOrder] = useState<SortOrder>('default');
  const isSearching = query.trim() !== '';

  const sortedTracks = useMemo(
    () =>
      sortTracks(
        allTracks.filter(track => getTrackGroup(track) === group),
        sortOrder,
      ),
    [allTracks, group, sortOrder],
  );
  const tracks = useMemo(
    () => searchTracks(sortedTracks, query),
    [sortedTracks, query],
  );

  return {
    /** A React key that returns the list to its top for another group or order, and for a search. */
    listKey: `${group}/${sortOrder}/${isSearching}`,
    group,
    tracks,
    query,
    isSearching,
    sortOrder,
    setQuery,
    setSortOrder,
  };
}
