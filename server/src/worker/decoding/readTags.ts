import { parseFile } from 'music-metadata';
import { getTitleFromFileName, normalizeText } from '../../models/trackText.js';
import { extractArt } from './extractArt.js';

interface AudioTags {
  title: string;
  artist: string | null;
  genre: string | null;
  /** A square JPEG. */
  art: Buffer | null;
}

/** Malformed tags or art count as absent, since the audio is still usable. */
export async function readTags(
  path: string,
  originalFileName: string,
): Promise<AudioTags> {
  const [metadata, art] = await Promise.all([
    parseFile(path, { skipCovers: true }).catch(() => null),
    extractArt(path).catch(() => null),
  ]);
  const tags = metadata?.common;
  return {
    title: normalizeText(tags?.title) ?? getTitleFromFileName(originalFileName),
    artist: normalizeText(tags?.artist),
    genre: normalizeText(tags?.genres?.[0]),
    art,
  };
}
