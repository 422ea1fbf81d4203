import Fuse from 'fuse.js';
import type { Track } from '../../models/Track';
import { normalizeText } from './normalizeText';
import { parseSearchQuery, type SearchQuery } from './parseSearchQuery';

export type SearchableTrack = Pick<
  Track,
  'title' | 'artist' | 'genre' | 'bpm' | 'key'
>;

/** A shorter word would be within that many errors of almost any text. */
const MIN_LENGTH_FOR_ONE_ERROR = 4;
const MIN_LENGTH_FOR_TWO_ERRORS = 6;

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

/** Pigeonhole filter: text within `errorCount` edits of `word` contains one of its `errorCount + 1` pieces intact. */
function createCandidateFilter(
  word: string,
  errorCount: number,
): (text: string) => boolean {
  const pieceLength = word.length / (errorCount + 1);
  const pieces = Array.from({ length: errorCount + 1 }, (_, index) =>
    word.slice(
      Math.round(index * pieceLength),
      Math.round((index + 1) * pieceLength),
    ),
  );
  return text => pieces.some(piece => text.includes(piece));
}

/** Fuzzy matching is slow, so it runs once for each distinct word that can match, not for each track. */
function filterBySimilarWord<Item extends SearchableTrack>(
  tracks: readonly Item[],
  word: string,
): Item[] {
  const errorCount = word.length < MIN_LENGTH_FOR_TWO_ERRORS ? 1 : 2;
  const isCandidate = createCandidateFilter(word, errorCount);
  const candidates = tracks.filter(track => isCandidate(getSearchText(track)));
  const candidateWords = candidates.map(track =>
    getSearchText(track).split(' ').filter(isCandidate),
  );
  const fuse = new Fuse([...new Set(candidateWords.flat())], {
    isCaseSensitive: true,
    ignoreLocation: true,
    shouldSort: false,
    threshold: errorCount / word.length,
  });
  const similarWords = new Set(fuse.search(word).map(({ item }) => item));
  return candidates.filter((_, index) =>
    candidateWords[index].some(candidate => similarWords.has(candidate)),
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
  return exactMatches.length > 0 || word.length < MIN_LENGTH_FOR_ONE_ERROR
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
