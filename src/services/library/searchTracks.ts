import Fuse from 'fuse.js';
import type { Track } from '../../models/Track';
import { normalizeText } from './normalizeText';
import { parseSearchQuery, type SearchQuery } from './parseSearchQuery';

export type SearchableTrack = Pick<
  Track,
  'title' | 'artist' | 'genre' | 'bpm' | 'key'
>;

/** The fraction of a word's characters that may be wrong. */
const FUZZY_THRESHOLD = 0.34;
/** A shorter word is within one error of almost any text. */
const MIN_FUZZY_WORD_LENGTH = 4;

/** Records are immutable, so an entry is valid for as long as its key exists. */
const searchTexts = new WeakMap<SearchableTrack, string>();

/** Returns the normalized title, artist and genre, with a space on both sides of every word. */
function getSearchText(track: SearchableTrack): string {
  let text = searchTexts.get(track);
  if (text === undefined) {
    text = normalizeText(
      ['', track.title, track.artist, track.genre, ''].join(' '),
    );
    searchTexts.set(track, text);
  }
  return text;
}

function filterByTempoAndKey<Item extends SearchableTrack>(
  tracks: readonly Item[],
  { keyTerms, bpmRanges, numbers }: SearchQuery,
): readonly Item[] {
  if (keyTerms.length + bpmRanges.length + numbers.length === 0) return tracks;
  return tracks.filter(track => {
    const bpm = Math.round(track.bpm ?? NaN);
    const text = getSearchText(track);
    return (
      keyTerms.every(
        term => track.key === term.key || text.includes(` ${term.text} `),
      ) &&
      bpmRanges.every(({ min, max }) => bpm >= min && bpm <= max) &&
      numbers.every(
        digits => String(bpm).startsWith(digits) || text.includes(digits),
      )
    );
  });
}

/** Compares `word` with each distinct word once, which is cheaper than with each track's whole text. */
function filterBySimilarWord<Item extends SearchableTrack>(
  tracks: readonly Item[],
  word: string,
): Item[] {
  const wordsByTrack = tracks.map(track =>
    getSearchText(track).trim().split(' '),
  );
  const minLength = word.length * (1 - FUZZY_THRESHOLD);
  const vocabulary = [...new Set(wordsByTrack.flat())].filter(
    ({ length }) => length >= minLength,
  );
  const fuse = new Fuse(vocabulary, {
    isCaseSensitive: true,
    ignoreLocation: true,
    shouldSort: false,
    threshold: FUZZY_THRESHOLD,
  });
  const similarWords = new Set(fuse.search(word).map(({ item }) => item));
  return tracks.filter((_, index) =>
    wordsByTrack[index].some(trackWord => similarWords.has(trackWord)),
  );
}

/** Returns the tracks that contain `word`; if there are none, those with a similar word. */
function filterByWord<Item extends SearchableTrack>(
  tracks: readonly Item[],
  word: string,
): readonly Item[] {
  const exactMatches = tracks.filter(track =>
    getSearchText(track).includes(word),
  );
  return exactMatches.length > 0 || word.length < MIN_FUZZY_WORD_LENGTH
    ? exactMatches
    : filterBySimilarWord(tracks, word);
}

/** Returns the tracks that match every word, tempo and key in `queryText`, in their given order. */
export function searchTracks<Item extends SearchableTrack>(
  tracks: readonly Item[],
  queryText: string,
): readonly Item[] {
  const query = parseSearchQuery(queryText);
  return query.words.reduce(
    filterByWord<Item>,
    filterByTempoAndKey(tracks, query),
  );
}
