import { useEffect, useState } from 'react';
import { useAccountServices } from '../../contexts/AccountServicesContext';
import { useAnimationFrame } from '../../hooks/audio/useAnimationFrame';
import type { BeatGrid } from '../../models/beatGrid';
import { isTrackLoadable, type ReadyTrack } from '../../models/Track';
import { Scrubber } from './Scrubber';

/** Downloads `track`, loads it at its first mark, and keeps the metronome on the given grid. */
export function usePrepPlayback(
  track: ReadyTrack,
  { bpm, gridOffsetMs }: BeatGrid,
): Scrubber {
  const { engine, library } = useAccountServices();
  const { prepPlayer } = engine;
  const [scrubber] = useState(() => new Scrubber(prepPlayer, track.durationMs));
  const [startPositionMs] = useState(track.marks[0]?.positionMs ?? 0);
  const isLoadable = isTrackLoadable(track);

  useEffect(
    () => library.downloads.requestDownload(track.id),
    [library, track.id],
  );

  useEffect(() => {
    if (!isLoadable) return;
    // The player ignores a seek while it loads, so the seek is repeated afterwards.
    void prepPlayer
      .load(track.id)
      .then(() => scrubber.seek(scrubber.getPositionMs()));
    scrubber.seek(startPositionMs);
    return () => prepPlayer.unload();
  }, [prepPlayer, scrubber, track.id, isLoadable, startPositionMs]);

  useEffect(
    () => prepPlayer.setGrid({ bpm, gridOffsetMs }),
    [prepPlayer, bpm, gridOffsetMs],
  );

  useAnimationFrame(() => scrubber.handleFrame());

  return scrubber;
}
