import type { Section, SectionType } from '../composition/form.js';
import { convertBarsToFrames } from '../timing.js';
import type { BusEffect } from './clip.js';
import { interpolateFrequency } from './signal.js';
import { SweptFilter, type FilterType } from './SweptFilter.js';

const FILTER_Q = 0.9;

/** The melody stem's cutoffs at the start and end of each section. */
// prettier-ignore
const SWEEPS_HZ: Record<SectionType, Record<FilterType, [start: number, end: number]>> = {
  intro:     { lowpass: [200, 3500],    highpass: [120, 120] },
  verse:     { lowpass: [3000, 8000],   highpass: [60, 60] },
  build:     { lowpass: [1600, 18000],  highpass: [80, 480] },
  drop:      { lowpass: [20000, 20000], highpass: [60, 60] },
  breakdown: { lowpass: [1800, 7000],   highpass: [40, 40] },
  outro:     { lowpass: [6000, 100],    highpass: [60, 200] },
};

/** Returns an effect that sweeps a filter through each section. */
export function createFilterAutomation(
  type: FilterType,
  sections: Section[],
  bpm: number,
): BusEffect {
  const filters = [
    new SweptFilter(type, FILTER_Q),
    new SweptFilter(type, FILTER_Q),
  ];
  const sweeps = sections.map(section => ({
    startFrame: convertBarsToFrames(section.startBar, bpm),
    frameCount: convertBarsToFrames(section.barCount, bpm),
    cutoffsHz: SWEEPS_HZ[section.type][type],
  }));

  function getCutoffHz(frame: number): number {
    const { startFrame, frameCount, cutoffsHz } =
      sweeps.findLast(sweep => sweep.startFrame <= frame) ?? sweeps[0];
    return interpolateFrequency(
      cutoffsHz[0],
      cutoffsHz[1],
      (frame - startFrame) / frameCount,
    );
  }

  return ({ pcm, startFrame }) =>
    filters.forEach((filter, channel) =>
      filter.processBlock(pcm[channel], frame =>
        getCutoffHz(startFrame + frame),
      ),
    );
}
