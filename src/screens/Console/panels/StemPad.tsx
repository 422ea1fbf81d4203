import { useRef } from 'react';
import { isStemEnabled } from '../../../audio/mixer/ChannelState';
import { usePlatform } from '../../../contexts/AppServicesContext';
import {
  useChannelState,
  useEngine,
  useIsDeckReady,
} from '../../../hooks/audio/useEngine';
import type { StemName } from '../../../models/stems';
import { STEM_STYLES } from '../../../theme/stemStyles';
import { useConsole } from '../ConsoleContext';
import { Pad } from '../controls/Pad';
import type { DeckProps } from '../deckStyles';
import { completeHint } from '../hints/hintStore';

const SOLO_HOLD_MS = 250;

/** A tap toggles the stem's mute on release; a hold solos it until release. */
export function StemPad({ deckId, stem }: DeckProps & { stem: StemName }) {
  const { device } = usePlatform();
  const { hintStore } = useConsole();
  const channel = useEngine().mixer.channels[deckId];
  const isReady = useIsDeckReady(deckId);
  const isEnabled = useChannelState(deckId, state =>
    isStemEnabled(state, stem),
  );
  const isSoloed = useChannelState(deckId, state => state.stemSolos[stem]);
  const isFadedOut = useChannelState(
    deckId,
    state => state.stemGains[stem] === 0,
  );
  const soloTimerRef = useRef<ReturnType<typeof setTimeout> | null>(null);
  const { label, icon } = STEM_STYLES[stem];

  function startSolo() {
    soloTimerRef.current = null;
    channel.setStemSolo(stem, true);
    device.playHaptic('selection');
  }

  function endSolo() {
    if (!channel.store.getState().stemSolos[stem]) return;
    channel.setStemSolo(stem, false);
    completeHint(hintStore, 'solo');
  }

  function startSoloTimer() {
    soloTimerRef.current = setTimeout(startSolo, SOLO_HOLD_MS);
  }

  function releasePad(isCancelled: boolean) {
    if (soloTimerRef.current === null) return endSolo();
    clearTimeout(soloTimerRef.current);
    soloTimerRef.current = null;
    if (isCancelled) return;
    channel.toggleStemMute(stem);
    completeHint(hintStore, 'mute');
  }

  return (
    <Pad
      label={`Deck ${deckId} ${stem}`}
      icon={isEnabled ? icon : 'volume-off'}
      text={isSoloed ? 'Solo' : label}
      textVariant="caption"
      color={stem}
      contentColor={stem}
      isOn={isReady && isEnabled}
      activeVariant={isFadedOut ? 'tinted' : 'filled'}
      isDisabled={!isReady}
      holdAction={{
        label: isSoloed ? 'End solo' : 'Solo',
        onPerform: isSoloed ? endSolo : startSolo,
      }}
      onPress={startSoloTimer}
      onRelease={releasePad}
    />
  );
}
