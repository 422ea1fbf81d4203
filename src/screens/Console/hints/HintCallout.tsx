import { clamp } from 'react-native-reanimated';
import styled from 'styled-components/native';
import { useStore } from 'zustand';
import { FadeInView } from '../../../components/FadeInView';
import { IconButton } from '../../../components/IconButton';
import { useDeckState, useIsDeckReady } from '../../../hooks/audio/useEngine';
import type { DeckId } from '../../../models/deck';
import { Fill } from '../../../theme/layout';
import { useConsole } from '../ConsoleContext';
import { ConsoleText } from '../controls/ConsoleText';
import { useDelayedValue } from '../useDelayedValue';
import { getHintAnchor } from './getHintAnchor';
import { dismissHints, HINT_NAMES, type HintName } from './hintStore';

const CALLOUT_WIDTH = 198;
const ARROW_SIZE = 12;
/** Keeps the next hint from appearing under the finger that completed the previous one. */
const NEXT_HINT_DELAY_MS = 700;

const HINT_MESSAGES: Record<HintName, string> = {
  play: 'Press play to start the track',
  mute: 'Tap a layer to drop it out or bring it back',
  solo: 'Hold a layer to hear it alone',
  transition: 'Press MIX to blend into the other deck',
};

const Callout = styled(FadeInView)`
  position: absolute;
  flex-direction: row;
  align-items: center;
  width: ${CALLOUT_WIDTH}px;
  padding: 5px 0px 5px 12px;
  gap: 0px;
  border-radius: ${({ theme }) => theme.radii.large}px;
  background-color: ${({ theme }) => theme.colors.text};
`;

const Arrow = styled.View`
  position: absolute;
  bottom: ${-ARROW_SIZE / 2 + 1}px;
  width: ${ARROW_SIZE}px;
  height: ${ARROW_SIZE}px;
  border-radius: 2px;
  background-color: ${({ theme }) => theme.colors.text};
  transform: rotate(45deg);
`;

/** Prefers a playing deck to a loaded one. */
function useHintDeckId(): DeckId {
  const isDeckAReady = useIsDeckReady('A');
  const isDeckAPlaying = useDeckState('A', state => state.isPlaying);
  const isDeckBPlaying = useDeckState('B', state => state.isPlaying);
  return isDeckAPlaying || (isDeckAReady && !isDeckBPlaying) ? 'A' : 'B';
}

function useVisibleHint(): HintName | undefined {
  const hintName = useStore(useConsole().hintStore, state =>
    state.pendingHints.at(0),
  );
  const delayedHintName = useDelayedValue(hintName, NEXT_HINT_DELAY_MS);
  return hintName === delayedHintName ? hintName : undefined;
}

export function HintCallout() {
  const { layout, store, hintStore } = useConsole();
  const hintName = useVisibleHint();
  const areStemsVisible = useStore(
    store,
    state => state.selectedPanel === 'stems',
  );
  const deckId = useHintDeckId();
  const isDeckReady = useIsDeckReady(deckId);
  if (!hintName || !isDeckReady || !areStemsVisible) return null;

  const { x, bottom } = getHintAnchor(layout, hintName, deckId);
  const left = clamp(x - CALLOUT_WIDTH / 2, 0, layout.width - CALLOUT_WIDTH);
  return (
    <Callout style={{ left, bottom: bottom + ARROW_SIZE / 2 }}>
      <Arrow style={{ left: x - left - ARROW_SIZE / 2 }} />
      <Fill aria-live="polite">
        <ConsoleText variant="smallLabel" color="border">
          TIP {HINT_NAMES.indexOf(hintName) + 1} OF {HINT_NAMES.length}
        </ConsoleText>
        <ConsoleText variant="message" color="onFill" numberOfLines={2}>
          {HINT_MESSAGES[hintName]}
        </ConsoleText>
      </Fill>
      <IconButton
        icon="close"
        label="Hide tips"
        color="border"
        onPress={() => dismissHints(hintStore)}
      />
    </Callout>
  );
}
