import { STEPS_PER_BAR } from '../timing.js';

export type SectionType =
  'intro' | 'verse' | 'build' | 'drop' | 'breakdown' | 'outro';

export interface Section {
  type: SectionType;
  /** The number of earlier sections of the same type. */
  repeatIndex: number;
  startBar: number;
  barCount: number;
}

export interface Bar {
  section: Section;
  indexInSection: number;
  startStep: number;
  isPhraseEnd: boolean;
  isBeforeDrop: boolean;
}

export const BARS_PER_PHRASE = 8;

const SECTION_ORDER: readonly SectionType[] = [
  'intro',
  'verse',
  'build',
  'drop',
  'verse',
  'breakdown',
  'build',
  'drop',
  'outro',
];

/**
 * Bar counts in `SECTION_ORDER`; the outro takes the bars that remain. The last form that fits
 * applies. Those with a `maxBpm` trade the second build for a second verse, as slow songs do.
 */
// prettier-ignore
const FORMS = [
  { minBarCount: 18,  barCounts: [2,  0, 2, 8,  0,  4, 0, 0] },
  { minBarCount: 22,  barCounts: [2,  0, 2, 8,  0,  4, 0, 4] },
  { minBarCount: 26,  barCounts: [4,  0, 4, 8,  0,  4, 0, 4] },
  { minBarCount: 31,  barCounts: [4,  0, 4, 8,  0,  4, 0, 8] },
  { minBarCount: 36,  barCounts: [4,  0, 4, 8,  0,  4, 4, 8] },
  { minBarCount: 40,  barCounts: [4,  0, 4, 8,  0,  8, 4, 8] },
  { minBarCount: 40,  barCounts: [4,  0, 4, 8,  8,  4, 0, 8], maxBpm: 110 },
  { minBarCount: 43,  barCounts: [4,  0, 4, 8,  8,  4, 4, 8] },
  { minBarCount: 48,  barCounts: [8,  4, 4, 8,  0,  4, 4, 8] },
  { minBarCount: 48,  barCounts: [4,  8, 4, 8,  8,  4, 0, 8], maxBpm: 110 },
  { minBarCount: 52,  barCounts: [8,  4, 4, 16, 0,  4, 4, 8] },
  { minBarCount: 60,  barCounts: [8,  4, 4, 16, 0,  4, 4, 16] },
  { minBarCount: 70,  barCounts: [8,  4, 4, 16, 8,  4, 4, 16] },
  { minBarCount: 78,  barCounts: [8,  8, 8, 16, 0,  8, 8, 16] },
  { minBarCount: 86,  barCounts: [8,  8, 8, 16, 8,  8, 8, 16] },
  { minBarCount: 96,  barCounts: [16, 8, 8, 16, 8,  8, 8, 16] },
  { minBarCount: 104, barCounts: [16, 8, 8, 16, 16, 8, 8, 16] },
  { minBarCount: 112, barCounts: [16, 8, 8, 16, 8,  8, 8, 32] },
  { minBarCount: 120, barCounts: [16, 8, 8, 16, 16, 8, 8, 32] },
  { minBarCount: 128, barCounts: [16, 8, 8, 32, 8,  8, 8, 32] },
];

/** Divides `barCount` bars into sections, with every drop on a phrase boundary. */
export function planSections(barCount: number, bpm: number): Section[] {
  const form = FORMS.findLast(
    ({ minBarCount, maxBpm = Infinity }) =>
      minBarCount <= barCount && bpm <= maxBpm,
  );
  if (!form) {
    throw new RangeError(
      `barCount must be at least ${FORMS[0].minBarCount}, got ${barCount}`,
    );
  }
  const sections: Section[] = [];
  let startBar = 0;
  SECTION_ORDER.forEach((type, index) => {
    const sectionBarCount = form.barCounts.at(index) ?? barCount - startBar;
    if (sectionBarCount === 0) return;
    const repeatIndex = sections.filter(
      section => section.type === type,
    ).length;
    sections.push({ type, repeatIndex, startBar, barCount: sectionBarCount });
    startBar += sectionBarCount;
  });
  return sections;
}

export function listBars(sections: Section[]): Bar[] {
  return sections.flatMap((section, sectionIndex) =>
    Array.from({ length: section.barCount }, (_, indexInSection) => ({
      section,
      indexInSection,
      startStep: (section.startBar + indexInSection) * STEPS_PER_BAR,
      isPhraseEnd: (indexInSection + 1) % BARS_PER_PHRASE === 0,
      isBeforeDrop:
        indexInSection === section.barCount - 1 &&
        sections.at(sectionIndex + 1)?.type === 'drop',
    })),
  );
}

export function findFirstDrop(sections: Section[]): Section {
  const drop = sections.find(section => section.type === 'drop');
  if (!drop) throw new RangeError('sections must include a drop');
  return drop;
}
