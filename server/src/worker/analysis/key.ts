import {
  CAMELOT_KEYS,
  type CamelotKey,
  parseCamelotKey,
} from '../../models/camelot.js';
import { PITCH_CLASS_COUNT } from './ChromaExtractor.js';
import { computeCorrelation, findMaxBy } from './statistics.js';

/** The weight of each semitone above the tonic: Faraldo's profiles of electronic dance music. */
const KEY_PROFILES = {
  major: [1, 0.16, 0.42, 0.16, 0.53, 0.37, 0.16, 0.77, 0.17, 0.38, 0.21, 0.3],
  minor: [1, 0.23, 0.36, 0.39, 0.29, 0.38, 0.2, 0.74, 0.27, 0.22, 0.42, 0.23],
};

/** A note's third and fifth harmonics sound a fifth and a major third above its pitch class. */
const HARMONICS = [
  { semitones: 0, weight: 1 },
  { semitones: 7, weight: 0.15 },
  { semitones: 4, weight: 0.05 },
];

/** Krumhansl-Schmuckler key finding: returns the key whose template correlates best with `meanChroma`. */
export function estimateKey(meanChroma: number[]): CamelotKey {
  return findMaxBy(CAMELOT_KEYS, key =>
    computeCorrelation(meanChroma, createTemplate(key)),
  );
}

function createTemplate(key: CamelotKey): number[] {
  const { tonicPitchClass, mode } = parseCamelotKey(key);
  const template = new Array<number>(PITCH_CLASS_COUNT).fill(0);
  KEY_PROFILES[mode].forEach((noteWeight, interval) => {
    for (const { semitones, weight } of HARMONICS) {
      const pitch = tonicPitchClass + interval + semitones;
      template[pitch % PITCH_CLASS_COUNT] += noteWeight * weight;
    }
  });
  return template;
}
