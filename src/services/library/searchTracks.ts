import Fuse from 'fuse.js';
import type { Track } from '../../models/Track';
import { normalizeText } from './normalizeText';
import { parseSearchQuery, type SearchQuery } from './parseSearchQuery';

interface SearchEntry {
  track: Track;
  /** Normalized title, artist and genre. */
  text: string;
}

/** The fraction of a word's characters that may be wrong. */
const FUZZY_THRESHOLD = 0.34;
/** A shorter word is within one error of almost any text. */
const MIN_FUZZY_WORD_LENGTH = 4;

function createEntry(track: Track): SearchEntry {
  const text = [track.title, track.artist, track.genre].join(' ');
  return { track, text: normalizeText(text) };
}

function matchesFilters({ track, text }: SearchEntry, query: SearchQuery) {
  const bpm = Math.round(track.bpm ?? NaN);
  return (
    query.keyTerms.every(
      term => track.key === term.key || ` ${text} `.includes(` ${term.text} `),
    ) &&
    query.bpmRanges.every(({ min, max }) => bpm >= min && bpm <= max) &&
    query.numbers.every(
      digits => String(bpm).startsWith(digits) || text.includes(digits),
    )
  );
}

/** Returns the entries that contain `word`; if there are none, the near matches, best first. */
function filterByWord(entries: SearchEntry[], word: string): SearchEntry[] {
  const exactMatches = entries.filter(({ text }) => text.includes(word));
  if (exactMatches.length > 0 || word.length < MIN_FUZZY_WORD_LENGTH) {
    return exactMatches;
  }
  const fuse = new Fuse(
    entries.map(({ text }) => text),
    {
      isCaseSensitive: true,
      ignoreLocation: true,
      ignoreFieldNorm: true,
      threshold: FUZZY_THRESHOLD,
    },
  );
  return fuse.search(word).map(({ refIndex }) => entries[refIndex]);
}

/** Returns the tracks that match every term of `queryText`: words, tempos and keys. */
export function searchTracks(
  tracks: readonly Track[],
  queryText: string,
): readonly Track[] {
  if (queryText.trim() === '') return tracks;
  const query = parseSearchQuery(queryText);
  const entries = tracks
    .map(createEntry)
    .filter(entry => matchesFilters(entry, query));
  return query.words.reduce(filterByWord, entries).map(({ track }) => track);
}
