import {
  CAMELOT_KEYS,
  transposeKey,
  type CamelotKey,
} from '../../models/camelot';
import { normalizeText } from './normalizeText';

export interface SearchQuery {
  /** `text` is the term as typed, which can also be part of a title. */
  keyTerms: { key: CamelotKey; text: string }[];
  bpmRanges: { min: number; max: number }[];
  /** Digits without a unit: the start of a tempo, or part of a title. */
  numbers: string[];
  words: string[];
}

const KEY_NAME_PATTERN =
  /\b([a-g])(?: ?(#|♯|sharp)| ?(b|♭|flat))? ?(maj|min)(?:or)?\b/g;
const BPM_RANGE_PATTERN = /\b(\d{2,3}) ?[-–] ?(\d{2,3})(?: ?bpm)?\b/g;
/** Accepts a partly typed unit, so that the results do not vanish between "124" and "124 bpm". */
const BPM_PATTERN = /\b(\d{2,3}(?:[.,]\d+)?)(?: b$| ?bpm?\b)/g;
const NUMBER_PATTERN = /^\d+$/;
const DECIMAL_PATTERN = /^\d{2,3}\.\d*$/;
const WORD_SEPARATOR_PATTERN = /[\s,\-–—]+/;

/** Each natural note is at the index of its distance from C in semitones. */
const NATURAL_NOTES = 'c d ef g a b';
const C_MAJOR = '8B';
const C_MINOR = '5A';

function parseKeyName([text, note, sharp, flat, mode]: string[]) {
  const semitones =
    NATURAL_NOTES.indexOf(note) + (sharp ? 1 : 0) - (flat ? 1 : 0);
  const key = transposeKey(mode === 'maj' ? C_MAJOR : C_MINOR, semitones);
  return { key, text };
}

function createBpmRange(...values: string[]) {
  const bpms = values.map(value => Math.round(Number(value.replace(',', '.'))));
  return { min: Math.min(...bpms), max: Math.max(...bpms) };
}

function addWord(query: SearchQuery, word: string): void {
  const key = CAMELOT_KEYS.find(code => code.toLowerCase() === word);
  if (key) query.keyTerms.push({ key, text: word });
  else if (NUMBER_PATTERN.test(word)) query.numbers.push(word);
  else if (DECIMAL_PATTERN.test(word))
    query.bpmRanges.push(createBpmRange(word));
  else if (word !== '') query.words.push(word);
}

/** Recognizes "8A", "F# minor", "124", "124 bpm" and "120-128"; everything else is a word. */
export function parseSearchQuery(queryText: string): SearchQuery {
  let remainingText = normalizeText(queryText);
  function extractMatches(pattern: RegExp): string[][] {
    const matches = [...remainingText.matchAll(pattern)];
    remainingText = remainingText.replace(pattern, ' ');
    return matches;
  }

  const bpmRanges = [BPM_RANGE_PATTERN, BPM_PATTERN]
    .flatMap(extractMatches)
    .map(([, ...values]) => createBpmRange(...values));
  const keyTerms = extractMatches(KEY_NAME_PATTERN).map(parseKeyName);
  const query: SearchQuery = { keyTerms, bpmRanges, numbers: [], words: [] };
  for (const word of remainingText.split(WORD_SEPARATOR_PATTERN)) {
    addWord(query, word);
  }
  return query;
}
