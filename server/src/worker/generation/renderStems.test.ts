import { beforeAll, describe, expect, it } from 'vitest';
import {
  measurePhoneBandDb,
  measurePitchErrorCents,
  sliceSeconds,
} from '../../../test/support/generation.js';
import { mapStems } from '../../models/stems.js';
import { MixtureAnalyzer } from '../analysis/MixtureAnalyzer.js';
import { concatenateStereoPcm, SAMPLE_RATE } from '../pcm.js';
import { composeScore } from './composition/composeScore.js';
import { measureLoudness } from './mixing/loudness.js';
import { measurePeak, sumStems } from './mixing/signal.js';
import { planRequestedTrack } from './planTrack.js';
import { renderStems } from './renderStems.js';

/** 60 s is a whole number of bars at each tempo. */
const REQUESTS = [
  {
    prompt: 'uplifting piano house with a female singer',
    bpm: 128,
    key: '8A',
    isVocal: true,
  },
  {
    prompt: 'sunny afrobeats with a male singer',
    bpm: 104,
    key: '3B',
    isVocal: true,
  },
  { prompt: 'dark drum and bass', bpm: 172, key: '11A', isVocal: false },
];

async function renderTrack(request) {
  const { spec } = await planRequestedTrack({
    ...request,
    lengthSec: 60,
    seed: 1,
  });
  const score = composeScore(spec);
  const blocks = [];
  for await (const block of renderStems(spec, score)) blocks.push(block);
  const stems = mapStems(stem =>
    concatenateStereoPcm(blocks.map(block => block[stem])),
  );
  const mix = sumStems(stems);
  const analyzer = new MixtureAnalyzer();
  analyzer.write(mix);
  return { score, stems, mix, analysis: analyzer.finish() };
}

describe.each(REQUESTS)('$prompt', request => {
  const stepSec = 15 / request.bpm;
  let track;
  beforeAll(async () => {
    track = await renderTrack(request);
  });

  it('lasts the requested length', () => {
    expect(track.mix[0].length).toBe(60 * SAMPLE_RATE);
  });

  it('has the requested tempo', () => {
    expect(track.analysis.bpm).toBeCloseTo(request.bpm, 1);
  });

  it('starts on a downbeat', () => {
    expect(track.analysis.gridOffsetMs).toBeLessThan(10);
  });

  it('has the requested key', () => {
    expect(track.analysis.key).toBe(request.key);
  });

  it('has stems that sum to a mix with peaks below -1 dBFS', () => {
    expect(measurePeak(track.mix)).toBeLessThan(0.89);
  });

  it('has a loudness between -14 and -9 LUFS', () => {
    const loudnessLufs = measureLoudness(
      track.mix.map(samples => samples.slice()),
    );

    expect(Math.abs(loudnessLufs + 11.5)).toBeLessThan(2.5);
  });

  it('has bass harmonics within 20 dB in the range of a phone speaker', () => {
    expect(measurePhoneBandDb(track.stems.bass[0])).toBeGreaterThan(-20);
  });

  if (request.isVocal) {
    it('sings with a median pitch error within 10 cents', () => {
      const errorsCents = track.score.vocalLines
        .filter(({ layer }) => layer === 'lead')
        .flatMap(({ notes }) => notes)
        .map(({ startStep, pitch }) => {
          const startSec = startStep * stepSec;
          return measurePitchErrorCents(
            sliceSeconds(
              track.stems.vocal[0],
              startSec + 0.03,
              startSec + 0.11,
            ),
            pitch,
          );
        })
        .sort((first, second) => first - second);

      expect(errorsCents[Math.floor(errorsCents.length / 2)]).toBeLessThan(10);
    });
  } else {
    it('has a silent vocal stem', () => {
      expect(measurePeak(track.stems.vocal)).toBe(0);
    });
  }
});
