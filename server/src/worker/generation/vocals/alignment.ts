import { isVowel, type Phoneme } from './speech.js';

export interface SyllableNote {
  startSec: number;
  endSec: number;
  pitch: number;
  velocity: number;
}

/** A range of the speech, and the range of the performance that it is stretched to. */
export interface Segment {
  source: Phoneme;
  startSec: number;
  endSec: number;
}

/** The largest part of a note that its trailing consonants may take. */
const MAX_CONSONANT_FRACTION = 0.55;
/** The fractions of a vowel between which it is held. A diphthong is held before its glide. */
const SUSTAIN_RANGES = { monophthong: [0.35, 0.65], diphthong: [0.25, 0.5] };
const DIPHTHONGS = ['ay', 'aw', 'oy', 'ey', 'ow'];

type Stretch = [source: Phoneme, durationSec: number];

/** Starts each vowel on its note. Consonants take their time from the note before, as a singer's do. */
export function alignPhonemes(
  phonemes: Phoneme[],
  notes: SyllableNote[],
): Segment[] {
  const vowelIndices = phonemes.flatMap((phoneme, index) =>
    isVowel(phoneme) ? [index] : [],
  );
  if (vowelIndices.length !== notes.length) {
    throw new RangeError(
      `notes must have one note per syllable, got ${notes.length} for ${vowelIndices.length} syllables`,
    );
  }
  const onset = phonemes.slice(0, vowelIndices[0]);
  const stretches = [
    ...scalePhonemes(onset, 1),
    ...notes.flatMap((note, index) =>
      fitSyllable(
        phonemes.slice(vowelIndices[index], vowelIndices.at(index + 1)),
        note.endSec - note.startSec,
      ),
    ),
  ];
  let endSec = notes[0].startSec - sumDurations(onset);
  return stretches.map(([source, durationSec]) => {
    const startSec = endSec;
    endSec += durationSec;
    return { source, startSec, endSec };
  });
}

function sumDurations(phonemes: Phoneme[]): number {
  return phonemes.reduce(
    (sum, { startSec, endSec }) => sum + endSec - startSec,
    0,
  );
}

function scalePhonemes(phonemes: Phoneme[], factor: number): Stretch[] {
  return phonemes.map(phoneme => [phoneme, factor * sumDurations([phoneme])]);
}

function fitSyllable(
  [vowel, ...consonants]: Phoneme[],
  durationSec: number,
): Stretch[] {
  const consonantSec = sumDurations(consonants);
  const factor = Math.min(
    1,
    (MAX_CONSONANT_FRACTION * durationSec) / consonantSec,
  );
  return [
    ...fitVowel(vowel, durationSec - factor * consonantSec),
    ...scalePhonemes(consonants, factor),
  ];
}

/** Lengthens only a vowel's steady middle, so that its transitions keep their speed. */
function fitVowel(vowel: Phoneme, durationSec: number): Stretch[] {
  const spokenSec = sumDurations([vowel]);
  if (durationSec <= spokenSec) return [[vowel, durationSec]];
  const range =
    SUSTAIN_RANGES[
      DIPHTHONGS.includes(vowel.name) ? 'diphthong' : 'monophthong'
    ];
  const [startSec, endSec] = range.map(
    fraction => vowel.startSec + fraction * spokenSec,
  );
  const attack = { ...vowel, endSec: startSec };
  const release = { ...vowel, startSec: endSec };
  return [
    [attack, sumDurations([attack])],
    [
      { ...vowel, startSec, endSec },
      durationSec - sumDurations([attack, release]),
    ],
    [release, sumDurations([release])],
  ];
}
