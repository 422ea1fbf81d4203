import { findMaxIndex } from '../../analysis/statistics.js';
import { GENRES } from '../genres/genres.js';
import type { Random } from '../random.js';
import { Description, type LabelMatches } from './Description.js';
import { embedText, scoreLabels } from './embeddings.js';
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
import {
  ENERGY_SENTENCES,
  FAMILY_SENTENCES,
  GENRE_SENTENCES,
  MOOD_SENTENCES,
  SUGGESTED_FAMILIES,
  THEME_SENTENCES,
  type LabelSentences,
} from './labelSentences.js';
import { MOOD_SETTINGS } from './moods.js';
import {
  DELIVERIES,
  ENERGIES,
  GENRE_NAMES,
  INSTRUMENT_FAMILIES,
  MOODS,
  THEMES,
  VOICE_NAMES,
  type GenreName,
  type InstrumentFamily,
  type Mood,
  type Style,
} from './style.js';

/** Priors and thresholds are on the scale of cosine similarity. */
const TYPICAL_LABEL_PRIOR = 0.08;
const PRIOR_PER_TEMPO_OCTAVE = -0.6;
const MAX_TIE_BREAK = 0.01;
const MIN_SUGGESTION_SCORE = 0.25;

interface Attribute<Label extends string> {
  labels: readonly Label[];
  keywords: Keywords<Label>;
  sentences?: LabelSentences<Label>;
}

const GENRE = {
  labels: GENRE_NAMES,
  keywords: GENRE_KEYWORDS,
  sentences: GENRE_SENTENCES,
};
const MOOD = {
  labels: MOODS,
  keywords: MOOD_KEYWORDS,
  sentences: MOOD_SENTENCES,
};
const ENERGY = {
  labels: ENERGIES,
  keywords: ENERGY_KEYWORDS,
  sentences: ENERGY_SENTENCES,
};
const THEME = {
  labels: THEMES,
  keywords: THEME_KEYWORDS,
  sentences: THEME_SENTENCES,
};
const VOICE = { labels: VOICE_NAMES, keywords: VOICE_KEYWORDS };
const DELIVERY = { labels: DELIVERIES, keywords: DELIVERY_KEYWORDS };

/** Reads a style from `prompt`: by keywords first, then by sentence similarity plus a prior. */
export async function resolveStyle(
  prompt: string,
  bpm: number,
  random: Random,
): Promise<Style> {
  const description = new Description(prompt);
  const embedding = await embedText(description.affirmedText);

  async function chooseLabel<Label extends string>(
    { labels, keywords, sentences }: Attribute<Label>,
    getPrior: (label: Label) => number,
  ): Promise<Label> {
    const candidates = listCandidates(
      labels,
      description.findLabels(labels, keywords),
    );
    const similarities =
      sentences && candidates.length > 1
        ? await scoreLabels(embedding, labels, sentences)
        : [];
    const scores = candidates.map(
      label =>
        (similarities.at(labels.indexOf(label)) ?? 0) +
        getPrior(label) +
        random.nextFloat(0, MAX_TIE_BREAK),
    );
    return candidates[findMaxIndex(scores)];
  }

  const requestedMoods = description.findLabels(MOODS, MOOD_KEYWORDS).requested;
  const genre = await chooseLabel(GENRE, label =>
    computeGenrePrior(label, bpm, requestedMoods),
  );
  const { typicalMoods, typicalVoice, typicalDelivery } = GENRES[genre];
  const mood = await chooseLabel(MOOD, preferLabels(typicalMoods));
  const { requested, excluded } = description.findLabels(
    INSTRUMENT_FAMILIES,
    INSTRUMENT_KEYWORDS,
  );
  return {
    genre,
    mood,
    energy: await chooseLabel(
      ENERGY,
      preferLabels([MOOD_SETTINGS[mood].typicalEnergy]),
    ),
    theme: await chooseLabel(THEME, () => 0),
    voice: await chooseLabel(VOICE, preferLabels([typicalVoice])),
    delivery: await chooseLabel(DELIVERY, preferLabels([typicalDelivery])),
    requestedFamilies:
      requested.length > 0
        ? requested
        : await suggestFamilies(embedding, excluded),
    excludedFamilies: excluded,
  };
}

/** Returns the requested labels; failing that, those not excluded; failing that, all. */
function listCandidates<Label>(
  labels: readonly Label[],
  { requested, excluded }: LabelMatches<Label>,
): readonly Label[] {
  const allowed = labels.filter(label => !excluded.includes(label));
  return (
    [requested, allowed].find(candidates => candidates.length > 0) ?? labels
  );
}

function computeGenrePrior(
  genre: GenreName,
  bpm: number,
  requestedMoods: Mood[],
): number {
  const { typicalBpm, typicalMoods } = GENRES[genre];
  const moodPrior = Math.max(
    0,
    ...requestedMoods.map(preferLabels(typicalMoods)),
  );
  return (
    moodPrior + PRIOR_PER_TEMPO_OCTAVE * Math.abs(Math.log2(bpm / typicalBpm))
  );
}

function preferLabels(
  typicalLabels: readonly string[],
): (label: string) => number {
  return label => (typicalLabels.includes(label) ? TYPICAL_LABEL_PRIOR : 0);
}

/** Returns at most one instrument that the description's setting clearly implies, such as a choir for a cathedral. */
async function suggestFamilies(
  embedding: number[] | null,
  excluded: InstrumentFamily[],
): Promise<InstrumentFamily[]> {
  const scores = await scoreLabels(
    embedding,
    SUGGESTED_FAMILIES,
    FAMILY_SENTENCES,
  );
  const index = findMaxIndex(scores);
  const family = SUGGESTED_FAMILIES[index];
  return scores[index] >= MIN_SUGGESTION_SCORE && !excluded.includes(family)
    ? [family]
    : [];
}
