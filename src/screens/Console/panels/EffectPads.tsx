import { useStore } from 'zustand';
import {
  EFFECT_NAMES,
  type EffectName,
} from '../../../audio/effects/effectNames';
import { useEngine } from '../../../hooks/audio/useEngine';
import { DECK_IDS } from '../../../models/deck';
import { Pad } from '../controls/Pad';
import { PadGrid } from '../controls/PadGrid';
import { getDeckColor, type DeckProps } from '../deckStyles';

function EffectPad({ name }: { name: EffectName }) {
  const { effects } = useEngine();
  const isHeld = useStore(effects.store, state =>
    state.heldEffects.includes(name),
  );
  const pressEffect = () => effects.pressEffect(name);
  const releaseEffect = () => effects.releaseEffect(name);
  return (
    <Pad
      label={`${name} effect`}
      text={name === 'bitcrush' ? 'CRUSH' : name.toUpperCase()}
      textVariant="smallLabel"
      isOn={isHeld}
      onPress={pressEffect}
      onRelease={releaseEffect}
      onActivate={isHeld ? releaseEffect : pressEffect}
    />
  );
}

function TargetPad({ deckId }: DeckProps) {
  const { effects } = useEngine();
  const isTarget = useStore(effects.store, state => state.targetDecks[deckId]);
  return (
    <Pad
      label={`Effects on deck ${deckId}`}
      text={`ON ${deckId}`}
      textVariant="smallLabel"
      color={getDeckColor(deckId)}
      contentColor={isTarget ? 'text' : 'textSecondary'}
      isOn={isTarget}
      activeVariant="outlined"
      onPress={() => effects.toggleTargetDeck(deckId)}
    />
  );
}

export function EffectPads() {
  return (
    <PadGrid>
      {EFFECT_NAMES.map(name => (
        <EffectPad key={name} name={name} />
      ))}
      {DECK_IDS.map(deckId => (
        <TargetPad key={deckId} deckId={deckId} />
      ))}
    </PadGrid>
  );
}
