import { useQuery } from '@tanstack/react-query';
import { useAccountServices } from '../../contexts/AccountServicesContext';
import { useTrack } from './useTracks';

const RETRY_INTERVAL_MS = 30_000;

/** Returns the URI of the track's cover art, or null while it has none on the phone. */
export function useArtUri(trackId: string): string | null {
  const { packageReader } = useAccountServices().library;
  const { data = null } = useQuery({
    queryKey: ['art', trackId],
    queryFn: () => packageReader.loadArt(trackId),
    enabled: useTrack(trackId)?.hasArt === true,
    networkMode: 'offlineFirst',
    staleTime: 'static',
    refetchInterval: ({ state }) =>
      state.status === 'error' && RETRY_INTERVAL_MS,
  });
  return data;
}
