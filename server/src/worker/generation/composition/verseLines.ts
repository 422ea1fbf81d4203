import type { Random } from '../random.js';
import { getStepSec, STEPS_PER_BAR } from '../timing.js';
import type { VocalSpec } from '../trackSpec.js';
import { listVerseLines } from '../vocals/lyrics/lyrics.js';
import { VOICES } from '../vocals/voices.js';
import type { CompositionContext } from './context.js';
import type { Bar } from './form.js';
import { findNearestPitch, getTimeScale } from './Harmony.js';
import {
  createMotif,
  resolveMotif,
  stretchMotif,
  transposeMotif,
} from './motif.js';
import { realizeMotif } from './realizeMotif.js';
import type { Note, VocalLine } from './score.js';
import {
  RAP_RHYTHMS,
  SUNG_LINE_BAR_COUNT,
  TRIPLET_RAP_RHYTHM,
  VERSE_RHYTHMS,
} from './vocalRhythms.js';

const VERSE_GAINS_DB = { sung: -2, rap: -1 };
/** Shorter syllables are not intelligible. */
const MIN_SYLLABLE_SEC = 0.135;
/** A rap keeps one rhythm for this many bars. */
const RAP_RHYTHM_BAR_COUNT = 4;
const LAST_SYLLABLE_SEC = 0.3;
const SYLLABLES_PER_STRESS = 3;
const UNSTRESSED_VELOCITY = 0.75;
/** Pentatonic offsets of the syllables of a couplet's lines: the first stays up and the second falls. */
const RAP_INTONATIONS = [
  [1, 0, 0, 1, 0, 0, 1, 0, 0, 1],
  [2, 1, 0, 1, 0, 0, 1, 0, -1, 0],
];

/** Composes the lines of the verses and builds. The second line of each couplet is doubled. */
export function composeVerseLines(
  context: CompositionContext,
  vocal: VocalSpec,
): VocalLine[] {
  const random = context.random.fork('verse');
  const texts = listVerseLines(vocal, random);
  const bars = context.bars.filter(
    ({ section }) => section.type === 'verse' || section.type === 'build',
  );
  const composeMelodies =
    vocal.delivery === 'rap' ? composeRapMelodies : composeSungMelodies;
  return composeMelodies({ ...context, bars, random }, vocal).flatMap(
    (notes, index) => {
      const line = {
        text: texts[index % texts.length],
        delivery: vocal.delivery,
        gainDb: VERSE_GAINS_DB[vocal.delivery],
        notes,
      };
      const layers =
        index % 2 === 0
          ? (['lead'] as const)
          : (['lead', 'leftDouble', 'rightDouble'] as const);
      return layers.map(layer => ({ ...line, layer }));
    },
  );
}

/** A verse lies below the hook, and a build rises toward it. */
function composeSungMelodies(
  { spec, bars, harmony, random }: CompositionContext,
  vocal: VocalSpec,
): Note[][] {
  const timeScale = getTimeScale(spec.bpm);
  const [verseMotif, buildMotif] = random
    .shuffleItems(VERSE_RHYTHMS)
    .map(rhythm => stretchMotif(createMotif(rhythm, random), timeScale));
  return bars
    .filter(bar => bar.indexInSection % (SUNG_LINE_BAR_COUNT * timeScale) === 0)
    .map(({ section, startStep }, index) => {
      const call =
        section.type === 'build' ? transposeMotif(buildMotif, 1) : verseMotif;
      return realizeMotif(
        index % 2 === 0 ? call : resolveMotif(call),
        startStep,
        VOICES[vocal.voice].versePitch,
        harmony,
      );
    });
}

function composeRapMelodies(
  { spec, bars, harmony, random }: CompositionContext,
  vocal: VocalSpec,
): Note[][] {
  const basePitch = findNearestPitch(
    harmony.getStablePitchClasses(1),
    VOICES[vocal.voice].rapPitch,
  );
  const lastStepCount = LAST_SYLLABLE_SEC / getStepSec(spec.bpm);
  return bars
    .filter(bar => bar.indexInSection % RAP_RHYTHM_BAR_COUNT === 0)
    .flatMap(bar => scheduleRapLines(bar, spec.bpm, random))
    .map((startSteps, lineIndex) =>
      startSteps.map((startStep, index) => ({
        startStep,
        stepCount:
          (startSteps.at(index + 1) ?? startStep + lastStepCount) - startStep,
        pitch: harmony.transposePentatonic(
          basePitch,
          RAP_INTONATIONS[lineIndex % 2][index],
        ),
        velocity: index % SYLLABLES_PER_STRESS === 0 ? 1 : UNSTRESSED_VELOCITY,
      })),
    );
}

/** Returns the syllable start steps of each line that shares one rhythm from `bar`, in half time if it is too fast. */
function scheduleRapLines(
  { section, indexInSection, startStep }: Bar,
  bpm: number,
  random: Random,
): number[][] {
  const minStepCount = MIN_SYLLABLE_SEC / getStepSec(bpm);
  const isHalfTime = minStepCount > 1;
  const isTriplet =
    isHalfTime && minStepCount <= TRIPLET_RAP_RHYTHM[1] && random.nextBoolean();
  const rhythm = isTriplet ? TRIPLET_RAP_RHYTHM : random.pickItem(RAP_RHYTHMS);
  const barsPerLine = isHalfTime && !isTriplet ? 2 : 1;
  const barCount = Math.min(
    RAP_RHYTHM_BAR_COUNT,
    section.barCount - indexInSection,
  );
  return Array.from({ length: barCount / barsPerLine }, (_, lineIndex) =>
    rhythm.map(
      step => startStep + barsPerLine * (lineIndex * STEPS_PER_BAR + step),
    ),
  );
}
