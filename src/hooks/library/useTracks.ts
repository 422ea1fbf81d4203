import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useAccountServices } from '../../contexts/AccountServicesContext';
import type { Track } from '../../models/Track';

/** Returns the local records, which are available offline, in no particular order. */
export function useTracks(): Track[] {
  const records = useStore(useAccountServices().library.trackStore);
  return useMemo(
    () => [...records.values()].filter(track => track.syncState !== 'deleted'),
    [records],
  );
}

export function useTrack(trackId: string | null): Track | undefined {
  return useStore(useAccountServices().library.trackStore, records => {
    const track = trackId === null ? undefined : records.get(trackId);
    return track?.syncState === 'deleted' ? undefined : track;
  });
}
