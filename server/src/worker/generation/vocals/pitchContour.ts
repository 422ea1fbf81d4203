import type { Delivery } from '../style/style.js';
import type { SyllableNote } from './alignment.js';

/** The glide to a note starts in the consonant before it and ends just inside the vowel. */
const GLIDE_LEAD_SEC = 0.045;
const GLIDE_SEC = 0.065;
const VIBRATO = { delaySec: 0.22, fadeSec: 0.3, rateHz: 5.4, semitones: 0.22 };
/** A rapped syllable starts above its note and falls through it, as in speech. */
const RAP_FALL_SEMITONES = 2;

function clampFraction(value: number): number {
  return Math.min(1, Math.max(0, value));
}

/** Returns the note that sounds at `timeSec`, counting the glide into it. */
export function findNoteIndex(notes: SyllableNote[], timeSec: number): number {
  return Math.max(
    0,
    notes.findLastIndex(note => note.startSec - GLIDE_LEAD_SEC <= timeSec),
  );
}

/** Returns the fractional MIDI pitch of a performance at `timeSec`. */
export function computePitch(
  notes: SyllableNote[],
  delivery: Delivery,
  timeSec: number,
): number {
  const index = findNoteIndex(notes, timeSec);
  const pitch = computeNotePitch(notes[index], delivery, timeSec);
  if (index === 0) return pitch;
  const glideProgress = clampFraction(
    (timeSec - notes[index].startSec + GLIDE_LEAD_SEC) / GLIDE_SEC,
  );
  const previousWeight = (1 + Math.cos(Math.PI * glideProgress)) / 2;
  return (
    pitch +
    previousWeight *
      (computeNotePitch(notes[index - 1], delivery, timeSec) - pitch)
  );
}

function computeNotePitch(
  { startSec, endSec, pitch }: SyllableNote,
  delivery: Delivery,
  timeSec: number,
): number {
  const elapsedSec = timeSec - startSec;
  if (delivery === 'rap') {
    return (
      pitch +
      RAP_FALL_SEMITONES *
        (0.5 - clampFraction(elapsedSec / (endSec - startSec)))
    );
  }
  const depth = clampFraction(
    (elapsedSec - VIBRATO.delaySec) / VIBRATO.fadeSec,
  );
  return (
    pitch +
    depth *
      VIBRATO.semitones *
      Math.sin(2 * Math.PI * VIBRATO.rateHz * elapsedSec)
  );
}
