import styled from 'styled-components/native';
import { useStore } from 'zustand';
import { TEMPO_RANGE_PCT } from '../../../audio/deck/DeckState';
import { Fader } from '../../../components/Fader';
import {
  useChannelState,
  useDeckState,
  useEngine,
} from '../../../hooks/audio/useEngine';
import { TOUCH_TARGET_SIZE } from '../../../theme/layout';
import { TEMPO_FADER_WIDTH } from '../consoleLayout';
import { ConsoleText } from '../controls/ConsoleText';
import { VerticalTrack } from '../controls/LevelMeter';
import { Pad } from '../controls/Pad';
import { getDeckColor, type DeckProps } from '../deckStyles';
import { formatTempo } from '../formatControlValues';

const TEMPO_RANGE = {
  min: -TEMPO_RANGE_PCT,
  max: TEMPO_RANGE_PCT,
  defaultValue: 0,
  step: 0.1,
};

const Frame = styled.View`
  width: ${TEMPO_FADER_WIDTH}px;
  padding-top: 2px;
  z-index: 1;
`;

/** Wider than the column; it extends into the free corner beside the platter. */
const HeadphoneCueFrame = styled.View<{ $isLeft: boolean }>`
  width: ${TOUCH_TARGET_SIZE}px;
  height: ${TOUCH_TARGET_SIZE}px;
  align-self: ${({ $isLeft }) => ($isLeft ? 'flex-start' : 'flex-end')};
`;

function HeadphoneCuePad({ deckId }: DeckProps) {
  const channel = useEngine().mixer.channels[deckId];
  const isCued = useChannelState(deckId, state => state.isCued);
  return (
    <HeadphoneCueFrame $isLeft={deckId === 'A'}>
      <Pad
        label={`Deck ${deckId} headphones`}
        icon="headphones"
        color={getDeckColor(deckId)}
        isOn={isCued}
        onPress={() => channel.toggleCue()}
      />
    </HeadphoneCueFrame>
  );
}

export function TempoColumn({ deckId }: DeckProps) {
  const { decks, mixer } = useEngine();
  const tempoPct = useDeckState(deckId, state => state.tempoPct);
  const isSplitCueOn = useStore(mixer.store, state => state.isSplitCueOn);
  const isOutOfRange = Math.abs(tempoPct) > TEMPO_RANGE_PCT;
  return (
    <Frame>
      {isSplitCueOn && <HeadphoneCuePad deckId={deckId} />}
      <Fader
        label={`Deck ${deckId} tempo`}
        orientation="vertical"
        range={TEMPO_RANGE}
        hitSlop={(TOUCH_TARGET_SIZE - TEMPO_FADER_WIDTH) / 2}
        getValue={() => tempoPct}
        formatValue={formatTempo}
        onChange={value => decks[deckId].setTempoPct(value)}
      >
        <VerticalTrack $width={5} />
      </Fader>
      <ConsoleText
        variant="caption"
        color={isOutOfRange ? 'warning' : 'textSecondary'}
        align="center"
        aria-hidden
      >
        {formatTempo(tempoPct)}
      </ConsoleText>
    </Frame>
  );
}
