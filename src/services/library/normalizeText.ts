const ACCENTS_AND_APOSTROPHES = /[\u0300-\u036f'’]/g;

/** Removes the differences that searching and sorting ignore: case, accents, apostrophes and character width. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS_AND_APOSTROPHES, '');
}
