import type { ProposedMark } from '../../task.js';
import { convertBarsToMs } from '../timing.js';
import { findFirstDrop, type Section, type SectionType } from './form.js';

const MARK_NAMES: Record<SectionType, string> = {
  intro: 'Intro',
  verse: 'Verse',
  build: 'Build',
  drop: 'Drop',
  breakdown: 'Break',
  outro: 'Outro',
};

/** Marks the first drop, then the other sections in order. Omitting the second build keeps it to eight. */
export function createMarks(sections: Section[], bpm: number): ProposedMark[] {
  const drop = findFirstDrop(sections);
  const otherSections = sections.filter(
    section =>
      section !== drop &&
      !(section.type === 'build' && section.repeatIndex > 0),
  );
  return [drop, ...otherSections].map(({ type, repeatIndex, startBar }) => ({
    name:
      repeatIndex === 0
        ? MARK_NAMES[type]
        : `${MARK_NAMES[type]} ${repeatIndex + 1}`,
    positionMs: convertBarsToMs(startBar, bpm),
  }));
}
