import { BANDS_BELOW_CYMBALS, BASS_BANDS } from './BandExtractor.js';
import { BEATS_PER_BAR } from './bars.js';
import { findBeatPhases } from './beatPhase.js';
import type { FeatureSeries } from './FeatureSeries.js';
import { OnsetEnvelope } from './OnsetEnvelope.js';
import {
  computeMean,
  computeSum,
  createRange,
  findMaxBy,
} from './statistics.js';

/** Half the band window, so that a beat's attack does not count towards the previous beat. */
const ATTACK_LEAD_SEC = 0.012;
/** The share of all change that counts as novel, so that rounding noise does not decide for an exact loop. */
const NOVELTY_FLOOR = 0.1;
/** Most tracks start on a downbeat. The weight decides close cases, and a pickup's evidence outweighs it. */
const FIRST_SOUND_WEIGHT = 1.2;
const FIRST_SOUND_TOLERANCE_SEC = 0.02;
/** 40 dB below the track's mean. */
const SILENCE_LOUDNESS_RATIO = 0.1;

/** One feature vector for each beat. */
type BeatFeatures = number[][];

/** Chooses the beat phase and the position in the bar together, since bar lines also tell the beat from the off-beat. */
export function findFirstDownbeatSec(
  bands: FeatureSeries,
  chroma: FeatureSeries,
  beatSec: number,
): number {
  const onsets = new OnsetEnvelope(bands, BANDS_BELOW_CYMBALS);
  const firstSoundSec = findFirstSoundSec(bands);
  const candidates = findBeatPhases(onsets, beatSec).flatMap(
    ({ startSec, strength }) =>
      scoreBarPositions(
        averageByBeat(bands, startSec - ATTACK_LEAD_SEC, beatSec),
        averageByBeat(chroma, startSec, beatSec).map(beat =>
          beat.map(Math.sqrt),
        ),
      ).map((score, position) => ({
        timeSec: startSec + position * beatSec,
        score: score * strength,
      })),
  );
  return findMaxBy(candidates, ({ timeSec, score }) =>
    Math.abs(timeSec - firstSoundSec) <= FIRST_SOUND_TOLERANCE_SEC
      ? score * FIRST_SOUND_WEIGHT
      : score,
  ).timeSec;
}

/** Scores each of the first four beats as the downbeat: bars start where chords change, new sounds enter and the bass plays. */
function scoreBarPositions(
  bands: BeatFeatures,
  chroma: BeatFeatures,
): number[] {
  const cues = [
    computeChordChanges(chroma),
    computeNovelties(chroma),
    computeNovelties(bands),
    bands.map(beat => computeSum(beat.slice(BASS_BANDS.start, BASS_BANDS.end))),
  ];
  return createRange(BEATS_PER_BAR).map(position =>
    Math.cbrt(
      cues.reduce(
        (product, cue) => product * averageAtPosition(cue, position),
        1,
      ),
    ),
  );
}

/** Omits the first two bars and the last one, where the cues lack context. */
function averageAtPosition(cue: number[], position: number): number {
  const barCount = Math.floor(cue.length / BEATS_PER_BAR);
  const bars = createRange(barCount).slice(2, -1);
  return (
    computeMean(bars.map(bar => cue[bar * BEATS_PER_BAR + position])) +
    Number.EPSILON
  );
}

/** Returns the squared distance between the half bars before and after each beat. */
function computeChordChanges(beats: BeatFeatures): number[] {
  return beats.map((beat, index) => {
    if (index < 2 || index + 1 >= beats.length) return 0;
    const before = addVectors(beats[index - 2], beats[index - 1]);
    const after = addVectors(beat, beats[index + 1]);
    return computeSquaredNorm(subtractVectors(after, before));
  });
}

/** Returns the squared size of the part of each beat's change that did not also happen one bar earlier. */
function computeNovelties(beats: BeatFeatures): number[] {
  const changes = computeDifferences(beats, 1);
  const floor = NOVELTY_FLOOR * computeMean(changes.map(computeSquaredNorm));
  return computeDifferences(changes, BEATS_PER_BAR).map(
    novelChange => computeSquaredNorm(novelChange) + floor,
  );
}

function computeDifferences(beats: BeatFeatures, lag: number): BeatFeatures {
  return beats.map((beat, index) =>
    subtractVectors(beat, beats[Math.max(0, index - lag)]),
  );
}

function averageByBeat(
  series: FeatureSeries,
  startSec: number,
  beatSec: number,
): BeatFeatures {
  const beatCount = Math.floor((series.durationSec - startSec) / beatSec);
  return createRange(beatCount).map(beat =>
    series.computeMean(
      startSec + beat * beatSec,
      startSec + (beat + 1) * beatSec,
    ),
  );
}

function findFirstSoundSec(bands: FeatureSeries): number {
  const threshold = SILENCE_LOUDNESS_RATIO * computeSum(bands.computeMean());
  let frame = 0;
  while (
    frame < bands.frameCount &&
    computeSum(bands.getFrame(frame)) < threshold
  )
    frame++;
  return frame / bands.frameRate;
}

function addVectors(first: number[], second: number[]): number[] {
  return first.map((value, index) => value + second[index]);
}

function subtractVectors(first: number[], second: number[]): number[] {
  return first.map((value, index) => value - second[index]);
}

function computeSquaredNorm(vector: number[]): number {
  return vector.reduce((sum, value) => sum + value * value, 0);
}
