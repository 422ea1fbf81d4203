import { areKeysCompatible } from '../../models/camelot';
import {
  type DeckState,
  getDetuneSemitones,
  getSoundingKey,
} from './DeckState';

// In order of preference, up to MAX_KEY_SHIFT_SEMITONES.
const KEY_SHIFTS_SEMITONES = [0, 1, -1, 2, -2, 3, -3];
const AUDIBLE_DETUNE_SEMITONES = 0.1;

export interface KeyMatchSuggestion {
  /**
   * The smallest key shift of the vocal deck that makes clashing keys compatible, with key lock on if that is
   * suggested too. Null if the keys are compatible or no shift helps.
   */
  suggestedKeyShift: number | null;
  /** The tempo has put the vocal out of tune with the instrumental. */
  shouldSuggestKeyLock: boolean;
}

export function suggestKeyMatch(
  vocal: DeckState,
  instrumental: DeckState,
): KeyMatchSuggestion {
  const detuneSemitones = getDetuneSemitones(vocal);
  const shouldSuggestKeyLock =
    Math.abs(detuneSemitones) > AUDIBLE_DETUNE_SEMITONES &&
    Math.abs(detuneSemitones - getDetuneSemitones(instrumental)) >
      AUDIBLE_DETUNE_SEMITONES;

  const isKeyLocked = vocal.isKeyLocked || shouldSuggestKeyLock;
  const instrumentalKey = getSoundingKey(instrumental);
  const isCompatible = (keyShiftSemitones: number) => {
    const vocalKey = getSoundingKey({
      ...vocal,
      isKeyLocked,
      keyShiftSemitones,
    });
    return (
      vocalKey &&
      instrumentalKey &&
      areKeysCompatible(vocalKey, instrumentalKey)
    );
  };
  const suggestedKeyShift = isCompatible(vocal.keyShiftSemitones)
    ? null
    : (KEY_SHIFTS_SEMITONES.find(isCompatible) ?? null);
  return { suggestedKeyShift, shouldSuggestKeyLock };
}
