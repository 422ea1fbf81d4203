import { Banner } from '../../../components/Banner';
import { useEngine } from '../../../hooks/audio/useEngine';
import { useEditor } from '../EditorContext';

/** Stays while the grid is edited, so that the buttons below it do not move under a finger. */
export function GridCheckBanner() {
  const { track, scrubber } = useEditor();
  const { prepPlayer } = useEngine();
  if (track.isGridConfident) return null;

  function playWithMetronome() {
    scrubber.endScrub();
    prepPlayer.setMetronome(true);
    prepPlayer.play();
  }

  return (
    <Banner
      tone="warning"
      message="The beat was hard to find. Check the grid against the metronome."
      action={{ label: 'Listen', onPress: playWithMetronome }}
    />
  );
}
