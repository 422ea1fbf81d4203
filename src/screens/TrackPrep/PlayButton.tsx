import styled from 'styled-components/native';
import { useStore } from 'zustand';
import { IconButton } from '../../components/IconButton';
import { useEngine } from '../../hooks/audio/useEngine';
import { useEditor } from './EditorContext';

const WideButton = styled(IconButton)`
  width: 64px;
  height: 48px;
`;

export function PlayButton() {
  const { scrubber } = useEditor();
  const { status, isPlaying } = useStore(useEngine().prepPlayer.store);
  return (
    <WideButton
      variant="primary"
      icon={isPlaying ? 'pause' : 'play'}
      label={isPlaying ? 'Pause' : 'Play'}
      disabled={status !== 'ready'}
      onPress={() => scrubber.togglePlay()}
    />
  );
}
