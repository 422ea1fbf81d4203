import { parseFile } from 'music-metadata';
import { extractArt } from './extractArt.js';

export interface AudioTags {
  title: string;
  artist: string | null;
  genre: string | null;
  /** A square JPEG. */
  art: Buffer | null;
}

const MAX_TEXT_LENGTH = 200;
const DEFAULT_TITLE = 'Untitled';
const AUDIO_EXTENSION = /\.(mp3|m4a|mp4|wave?|aif[fc]?|flac|ogg)$/i;

/** Malformed tags or art count as absent, since the audio is still usable. */
export async function readTags(
  path: string,
  originalFileName: string,
): Promise<AudioTags> {
  const metadata = await parseFile(path).catch(() => null);
  const tags = metadata?.common;
  return {
    title:
      normalizeText(tags?.title) ??
      normalizeText(originalFileName.replace(AUDIO_EXTENSION, '')) ??
      DEFAULT_TITLE,
    artist: normalizeText(tags?.artist),
    genre: normalizeText(tags?.genre?.[0]),
    art: await extractArt(path).catch(() => null),
  };
}

/** Returns one line of at most `MAX_TEXT_LENGTH` code units, or null if `text` is blank. */
function normalizeText(text = ''): string | null {
  const line = text
    .normalize('NFC')
    .replace(/\p{Control}+/gu, ' ')
    .trim()
    .slice(0, MAX_TEXT_LENGTH)
    .replace(/\p{Surrogate}/gu, '');
  return line === '' ? null : line;
}
