import { mapStems, STEM_NAMES } from '../../models/stems.js';
import type { Bar } from './bars.js';
import {
  computeMean,
  computeSum,
  createRange,
  findMaxBy,
} from './statistics.js';

const BARS_PER_PHRASE = 4;
/** The smallest change of stem levels that starts a section, in the units of `Bar`. */
const MIN_NOVELTY = 0.15;
/** By bar of the phrase. A fill or a pickup does not move a boundary, but a clear change can fall on any bar. */
const BOUNDARY_WEIGHTS = [1, 0.7, 0.9, 0.7];

/** A run of bars with a steady arrangement: the start of its first bar and the mean levels of all. */
export type Section = Bar;

/** Splits `bars`, which must not be empty, at the peaks of stem level novelty. */
export function findSections(bars: Bar[]): Section[] {
  const novelties = weightByPhrase(
    bars.map((_, index) => computeNovelty(bars, index)),
  );
  const candidates = createRange(bars.length)
    .filter(index => novelties[index] > MIN_NOVELTY)
    .sort((first, second) => novelties[second] - novelties[first]);

  const starts = [0];
  for (const index of candidates) {
    if (starts.every(start => Math.abs(start - index) >= BARS_PER_PHRASE)) {
      starts.push(index);
    }
  }
  return starts
    .sort((first, second) => first - second)
    .map((start, index) => averageBars(bars.slice(start, starts[index + 1])));
}

/** Returns the distance between the stem levels of the phrases before and after the start of a bar. */
function computeNovelty(bars: Bar[], index: number): number {
  if (index < BARS_PER_PHRASE || index > bars.length - BARS_PER_PHRASE) {
    return 0;
  }
  const before = averageBars(bars.slice(index - BARS_PER_PHRASE, index));
  const after = averageBars(bars.slice(index, index + BARS_PER_PHRASE));
  return Math.hypot(
    ...STEM_NAMES.map(stem => after.stemLevels[stem] - before.stemLevels[stem]),
  );
}

/** Attenuates the bars that are off the phrase grid on which most of the novelty falls. */
function weightByPhrase(novelties: number[]): number[] {
  const phraseOffset = findMaxBy(createRange(BARS_PER_PHRASE), offset =>
    computeSum(
      novelties.map((novelty, index) =>
        index % BARS_PER_PHRASE === offset ? novelty ** 2 : 0,
      ),
    ),
  );
  return novelties.map((novelty, index) => {
    const phraseBar =
      (index + BARS_PER_PHRASE - phraseOffset) % BARS_PER_PHRASE;
    return novelty * BOUNDARY_WEIGHTS[phraseBar];
  });
}

function averageBars(bars: Bar[]): Section {
  return {
    startMs: bars[0].startMs,
    mixtureLevel: computeMean(bars.map(bar => bar.mixtureLevel)),
    stemLevels: mapStems(stem =>
      computeMean(bars.map(bar => bar.stemLevels[stem])),
    ),
  };
}
