import { expect, it } from 'vitest';
import { planSections } from './form.js';
import { createMarks } from './marks.js';

/** From 60 s at 70 BPM to 180 s at 180 BPM. */
const BAR_COUNTS = Array.from({ length: 118 }, (_, index) => 18 + index);
const FORMS = [90, 128].flatMap(bpm =>
  BAR_COUNTS.map(barCount => planSections(barCount, bpm)),
);

it('fills every possible length exactly', () => {
  const totals = FORMS.map(sections =>
    sections.reduce((sum, section) => sum + section.barCount, 0),
  );

  expect(totals).toEqual([...BAR_COUNTS, ...BAR_COUNTS]);
});

it('has an intro, build, drop, breakdown and outro at every length', () => {
  for (const sections of FORMS) {
    expect(sections.map(({ type }) => type).join()).toMatch(
      /^intro,.*build,drop,.*breakdown,.*outro$/,
    );
  }
});

it('starts every drop, breakdown and outro on a multiple of four bars', () => {
  const sections = FORMS.flat().filter(({ type }) => type !== 'build');

  expect(sections.filter(({ startBar }) => startBar % 4 !== 0)).toEqual([]);
});

it('marks the drop first and then the other sections in order', () => {
  // A bar lasts 2 s at 120 BPM.
  expect(
    createMarks(planSections(64, 120), 120).map(({ name, positionMs }) => [
      name,
      positionMs / 2000,
    ]),
  ).toEqual([
    ['Drop', 16],
    ['Intro', 0],
    ['Verse', 8],
    ['Build', 12],
    ['Break', 32],
    ['Drop 2', 40],
    ['Outro', 56],
  ]);
});

it('has at most eight marks', () => {
  expect(
    Math.max(...FORMS.map(sections => createMarks(sections, 120).length)),
  ).toBe(8);
});
