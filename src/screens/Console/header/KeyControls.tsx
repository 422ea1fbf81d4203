import styled from 'styled-components/native';
import {
  getSoundingKey,
  MAX_KEY_SHIFT_SEMITONES,
} from '../../../audio/deck/DeckState';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { usePlatform } from '../../../contexts/AppServicesContext';
import { formatCount } from '../../../formatting/values';
import { useDeckState, useEngine } from '../../../hooks/audio/useEngine';
import {
  areKeysCompatible,
  getKeyName,
  type CamelotKey,
} from '../../../models/camelot';
import { getOtherDeckId } from '../../../models/deck';
import { Column, Divider, Fill, Row } from '../../../theme/layout';
import { getDeckColor, type DeckProps } from '../deckStyles';
import { SwitchRow } from './SwitchRow';

const Content = styled(Column)`
  padding: 12px;
`;

function describeKeyShift(semitones: number): string {
  if (semitones === 0) return 'Not shifted';
  const distance = formatCount(Math.abs(semitones), 'semitone');
  return `${distance} ${semitones > 0 ? 'up' : 'down'}`;
}

function KeyCompatibility({
  deckId,
  soundingKey,
}: DeckProps & { soundingKey: CamelotKey }) {
  const otherDeckId = getOtherDeckId(deckId);
  const otherKey = useDeckState(otherDeckId, getSoundingKey);
  if (otherKey === null) return null;

  const isCompatible = areKeysCompatible(soundingKey, otherKey);
  return (
    <Text
      variant="caption"
      color={isCompatible ? 'melody' : 'warning'}
      align="center"
    >
      {isCompatible ? 'In key with' : 'Clashes with'} deck {otherDeckId} (
      {otherKey})
    </Text>
  );
}

export function KeyControls({ deckId }: DeckProps) {
  const { device } = usePlatform();
  const deck = useEngine().decks[deckId];
  const soundingKey = useDeckState(deckId, getSoundingKey);
  const semitones = useDeckState(deckId, state => state.keyShiftSemitones);
  const isKeyLocked = useDeckState(deckId, state => state.isKeyLocked);
  if (soundingKey === null) return null;

  function shiftKey(direction: -1 | 1) {
    device.playHaptic('selection');
    deck.setKeyShift(semitones + direction);
  }

  return (
    <>
      <Content>
        <Row>
          <IconButton
            icon="minus"
            label="Shift key down"
            variant="neutral"
            disabled={semitones <= -MAX_KEY_SHIFT_SEMITONES}
            onPress={() => shiftKey(-1)}
          />
          <Fill aria-live="polite">
            <Text variant="title" color={getDeckColor(deckId)} align="center">
              {soundingKey} · {getKeyName(soundingKey)}
            </Text>
            <Text variant="caption" color="textSecondary" align="center">
              {describeKeyShift(semitones)}
            </Text>
          </Fill>
          <IconButton
            icon="plus"
            label="Shift key up"
            variant="neutral"
            disabled={semitones >= MAX_KEY_SHIFT_SEMITONES}
            onPress={() => shiftKey(1)}
          />
        </Row>
        <KeyCompatibility deckId={deckId} soundingKey={soundingKey} />
      </Content>
      <Divider />
      <SwitchRow
        icon="lock"
        title="Key lock"
        detail="Keeps the key at any tempo"
        isOn={isKeyLocked}
        onChange={isOn => deck.setKeyLock(isOn)}
      />
    </>
  );
}
