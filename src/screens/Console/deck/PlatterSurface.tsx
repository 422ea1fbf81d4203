import { StyleSheet } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import styled from 'styled-components/native';
import { getSliderAccessibilityProps } from '../../../components/controls/getSliderAccessibilityProps';
import { TrackArt } from '../../../components/tracks/TrackArt';
import { useDeckState, useEngine } from '../../../hooks/audio/useEngine';
import { Fill } from '../../../theme/layout';
import type { ColorName } from '../../../theme/themes';
import { useConsole } from '../ConsoleContext';
import { getDeckColor, type DeckProps } from '../deckStyles';
import { MS_PER_DEGREE } from './platterGeometry';
import { ProgressRing } from './ProgressRing';
import { usePlatterGesture } from './usePlatterGesture';

const LABEL_SIZE_FRACTION = 0.41;
const ACCESSIBILITY_STEP_DEG = 90;

const TouchArea = styled(Fill)`
  overflow: hidden;
`;

const PositionMarker = styled.View<{ $color: ColorName }>`
  position: absolute;
  top: 7%;
  width: 3px;
  height: 17%;
  border-radius: 2px;
  background-color: ${({ theme, $color }) => theme.colors[$color]};
`;

const Spindle = styled.View`
  position: absolute;
  width: 8px;
  height: 8px;
  border-width: 1px;
  border-radius: 4px;
  border-color: ${({ theme }) => theme.colors.scrim};
  background-color: ${({ theme }) => theme.colors.text};
`;

const styles = StyleSheet.create({
  rotor: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});

interface PlatterSurfaceProps extends DeckProps {
  trackId: string;
  size: number;
}

/** The part of a loaded platter that turns and takes touches. */
export function PlatterSurface({ deckId, trackId, size }: PlatterSurfaceProps) {
  const deck = useEngine().decks[deckId];
  const { positionMs } = useConsole().playheads[deckId];
  const isPlaying = useDeckState(deckId, state => state.isPlaying);
  const { gesture, touchedZone } = usePlatterGesture(deck, size);
  const labelSize = size * LABEL_SIZE_FRACTION;

  const rotationStyle = useAnimatedStyle(() => ({
    transform: [
      { rotate: `${((positionMs.get() / MS_PER_DEGREE) % 360).toFixed(2)}deg` },
    ],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <TouchArea
        {...getSliderAccessibilityProps({
          label: `Deck ${deckId} platter`,
          fraction: 0.5,
          valueText: isPlaying ? 'Turning' : 'Stopped',
          onAdjust: direction =>
            deck.shiftPosition(
              direction * ACCESSIBILITY_STEP_DEG * MS_PER_DEGREE,
            ),
        })}
      >
        <ProgressRing deckId={deckId} size={size} touchedZone={touchedZone} />
        <Animated.View style={[styles.rotor, rotationStyle]}>
          <TrackArt
            trackId={trackId}
            size={labelSize}
            borderRadius={labelSize / 2}
          />
          <PositionMarker $color={getDeckColor(deckId)} />
          <Spindle />
        </Animated.View>
      </TouchArea>
    </GestureDetector>
  );
}
