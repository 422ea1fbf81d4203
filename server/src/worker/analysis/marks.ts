import type { ProposedMark } from '../task.js';
import type { Bar } from './bars.js';
import { findSections, type Section } from './sections.js';
import { hasVocal } from './vocal.js';

/** Intensities relative to the track's most intense section. */
const MIN_DROP_INTENSITY = 0.85;
const MAX_BREAKDOWN_INTENSITY = 0.55;

/** Returns the drop, intro, vocal entry, breakdown and outro, in that order, where they exist; at least one mark. */
export function proposeMarks(bars: Bar[], isVocal: boolean): ProposedMark[] {
  if (bars.length === 0) return [{ name: 'Intro', positionMs: 0 }];

  const sections = findSections(bars);
  const intensities = computeIntensities(sections);
  const candidates = [
    { name: 'Drop', index: findDropIndex(intensities) },
    { name: 'Intro', index: 0 },
    { name: 'Vocal', index: isVocal ? sections.findIndex(hasVocal) : -1 },
    { name: 'Break', index: findBreakdownIndex(intensities) },
    { name: 'Outro', index: findOutroIndex(intensities) },
  ];
  const indexes = candidates.map(({ index }) => index);
  return candidates
    .filter(
      ({ index }, order) => index >= 0 && indexes.indexOf(index) === order,
    )
    .map(({ name, index }) => ({ name, positionMs: sections[index].startMs }));
}

/** Intensity is loudness with extra weight on drums and bass, from 0 to 1. */
function computeIntensities(sections: Section[]): number[] {
  const intensities = sections.map(
    ({ mixtureLevel, stemLevels }) =>
      mixtureLevel + stemLevels.drums + stemLevels.bass,
  );
  const maxIntensity = Math.max(...intensities);
  return intensities.map(intensity => intensity / maxIntensity);
}

function isFullIntensity(intensity: number): boolean {
  return intensity >= MIN_DROP_INTENSITY;
}

/** The drop is the first rise to full intensity. */
function findDropIndex(intensities: number[]): number {
  return intensities.findIndex(
    (intensity, index) =>
      index > 0 &&
      isFullIntensity(intensity) &&
      !isFullIntensity(intensities[index - 1]),
  );
}

/** The breakdown is the sparsest section between two of full intensity. */
function findBreakdownIndex(intensities: number[]): number {
  const start = intensities.findIndex(isFullIntensity);
  const end = intensities.findLastIndex(isFullIntensity);
  const minIntensity = Math.min(...intensities.slice(start, end));
  return minIntensity <= MAX_BREAKDOWN_INTENSITY
    ? intensities.indexOf(minIntensity, start)
    : -1;
}

/** The outro follows the last section of full intensity. */
function findOutroIndex(intensities: number[]): number {
  const index = intensities.findLastIndex(isFullIntensity) + 1;
  return index < intensities.length ? index : -1;
}
