import {
  DELIVERY_KEYWORDS,
  ENERGY_KEYWORDS,
  GENRE_KEYWORDS,
  INSTRUMENT_KEYWORDS,
  MOOD_KEYWORDS,
  THEME_KEYWORDS,
  VOICE_KEYWORDS,
  type Keywords,
} from './keywords.js';

export interface LabelMatches<Label> {
  /** In order of appearance. */
  requested: Label[];
  excluded: Label[];
}

/** Letters of the scripts that put spaces between words. */
const WORD_CHARACTER = '[a-z0-9а-я]';
const NEGATORS =
  "no, not, non, without, w/o, never, zero, minus, avoid, skip, hate, except, don't, dont, leave out, instead of, anything but, sin, sans, pas de, ohne, kein, keine, senza, sem, без, 不要, 没有, 🚫";
const TRAILING_NEGATORS = ' ?(?:free|less)\\b|なし|無し| ?없이';
/** These end a negation, as in "no frills just piano". */
const NEGATION_TERMINATORS = 'just, only, but, with, and, plus, too';
/** These can be listed among instruments, as in "no vocals or piano". */
const VOCAL_NOUNS = 'vocal, voice, lyric, word, singing, singer';
const INTENSIFIERS = 'too, very, so, a, an, any, that, want, be, make it';
const CONJUNCTIONS = 'or, nor, and, &, /, ni, ou, oder, и';

function normalizeText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]|\ufe0f/g, '')
    .toLowerCase()
    .replaceAll('’', "'")
    .replace(/\n| [-–—] /g, '. ')
    .replace(/[\s_-]+/g, ' ');
}

function splitPhrases(phrases: string): string[] {
  return normalizeText(phrases).split(', ');
}

/** Returns a pattern for any of the phrases as whole words, preferring the longest. */
function createPattern(...phraseLists: string[]): string {
  const wordCharacter = new RegExp(WORD_CHARACTER);
  const alternatives = phraseLists
    .flatMap(splitPhrases)
    .sort((first, second) => second.length - first.length)
    .map(phrase =>
      wordCharacter.test(phrase)
        ? `(?<!${WORD_CHARACTER})${phrase}s?(?=less|(?!${WORD_CHARACTER}))`
        : phrase,
    );
  return `(?:${alternatives.join('|')})`;
}

const KEYWORD = createPattern(
  ...[
    GENRE_KEYWORDS,
    MOOD_KEYWORDS,
    ENERGY_KEYWORDS,
    THEME_KEYWORDS,
    VOICE_KEYWORDS,
    DELIVERY_KEYWORDS,
    INSTRUMENT_KEYWORDS,
  ].flatMap(Object.values<string>),
);
const NEGATOR = createPattern(NEGATORS);
const INSTRUMENT = createPattern(
  VOCAL_NOUNS,
  ...Object.values(INSTRUMENT_KEYWORDS),
);
const MODIFIERS = `(?:(?!${createPattern(NEGATION_TERMINATORS)})${WORD_CHARACTER}+ ){0,2}?`;
/** A comma continues a list only if a conjunction closes it: "no piano, guitar or strings". */
const LIST_TAIL = `(?:(?:, ${INSTRUMENT})*,? ?${createPattern(CONJUNCTIONS)} ?${INSTRUMENT})*`;
const NEGATION = [
  `${NEGATOR} ?${MODIFIERS}${INSTRUMENT}${LIST_TAIL}`,
  `${NEGATOR} ?(?:${createPattern(INTENSIFIERS)} )*${KEYWORD}(?: n?or ${KEYWORD})*`,
  `${INSTRUMENT}(?:${normalizeText(TRAILING_NEGATORS)})`,
].join('|');

const KEYWORD_REGEX = new RegExp(KEYWORD, 'g');
const NEGATION_REGEX = new RegExp(NEGATION, 'g');

/** The keywords of a track description, each either requested or negated. */
export class Description {
  /** The text without its negated phrases, which a sentence embedding would read as requests. */
  readonly affirmedText: string;
  private readonly matches: { phrase: string; isNegated: boolean }[];

  constructor(prompt: string) {
    const text = normalizeText(prompt);
    this.affirmedText = text.replace(NEGATION_REGEX, negation =>
      ' '.repeat(negation.length),
    );
    this.matches = [...text.matchAll(KEYWORD_REGEX)].map(match => ({
      phrase: match[0],
      isNegated: this.affirmedText[match.index] === ' ',
    }));
  }

  findLabels<Label extends string>(
    labels: readonly Label[],
    keywords: Keywords<Label>,
  ): LabelMatches<Label> {
    const listLabels = (isNegated: boolean) =>
      this.matches
        .filter(match => match.isNegated === isNegated)
        .flatMap(({ phrase }) =>
          labels.filter(label =>
            splitPhrases(keywords[label]).some(keyword =>
              [keyword, `${keyword}s`].includes(phrase),
            ),
          ),
        );
    const excluded = [...new Set(listLabels(true))];
    const requested = [...new Set(listLabels(false))].filter(
      label => !excluded.includes(label),
    );
    return { requested, excluded };
  }
}
