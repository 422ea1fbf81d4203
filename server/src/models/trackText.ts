export const MAX_TEXT_LENGTH = 200;

const DEFAULT_TITLE = 'Untitled';
const AUDIO_EXTENSION = /\.(mp3|m4a|mp4|wave?|aif[fc]?|flac)$/i;

/** Returns one line of at most `MAX_TEXT_LENGTH` code units, or null if `text` is blank. */
export function normalizeText(text = ''): string | null {
  const line = text
    .normalize('NFC')
    .replace(/\p{Control}+/gu, ' ')
    .trim()
    .slice(0, MAX_TEXT_LENGTH)
    .replace(/\p{Surrogate}/gu, '');
  return line === '' ? null : line;
}

export function getTitleFromFileName(fileName: string): string {
  return normalizeText(fileName.replace(AUDIO_EXTENSION, '')) ?? DEFAULT_TITLE;
}
