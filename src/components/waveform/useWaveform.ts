import { useQuery } from '@tanstack/react-query';
import { useAccountServices } from '../../contexts/AccountServicesContext';
import { createWaveform, type Waveform } from './peakLevels';

const SILENT_WAVEFORM = createWaveform({
  peaksPerSecond: 1,
  values: new Uint8Array(0),
});

function useWaveformQuery(trackId: string) {
  const { packageReader } = useAccountServices().library;
  return useQuery({
    queryKey: ['waveform', trackId],
    queryFn: async () => createWaveform(await packageReader.readPeaks(trackId)),
    // The file is local and immutable, and up to 720 KB.
    networkMode: 'always',
    staleTime: 'static',
    gcTime: 0,
  });
}

/** Returns the waveform of a downloaded track. It is flat until the peaks have been read. */
export function useWaveform(trackId: string): Waveform {
  return useWaveformQuery(trackId).data ?? SILENT_WAVEFORM;
}

export function useIsWaveformUnreadable(trackId: string): boolean {
  return useWaveformQuery(trackId).isError;
}
