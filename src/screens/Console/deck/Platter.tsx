import { View } from 'react-native';
import { useDeckState } from '../../../hooks/audio/useEngine';
import { useConsole } from '../ConsoleContext';
import type { DeckProps } from '../deckStyles';
import { PlatterStatus } from './PlatterStatus';
import { PlatterSurface } from './PlatterSurface';
import { VinylDisc } from './VinylDisc';

export function Platter({ deckId }: DeckProps) {
  const size = useConsole().layout.platterSize;
  const trackId = useDeckState(deckId, state =>
    state.status === 'ready' ? state.track?.id : undefined,
  );
  return (
    <View style={{ width: size, height: size }}>
      <VinylDisc size={size} />
      {trackId === undefined ? (
        <PlatterStatus deckId={deckId} size={size} />
      ) : (
        <PlatterSurface deckId={deckId} trackId={trackId} size={size} />
      )}
    </View>
  );
}
