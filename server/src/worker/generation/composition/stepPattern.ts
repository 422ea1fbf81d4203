import { STEPS_PER_BAR } from '../timing.js';
import type { Bar } from './form.js';
import type { StepRange } from './score.js';

/**
 * One character per sixteenth note: `.` is a rest, `=` extends the previous hit, and any other
 * symbol starts a hit. Spaces and `|` only aid reading.
 */
export type StepPattern = string;

export interface Hit extends StepRange {
  symbol: string;
}

export function parseStepPattern(pattern: StepPattern): {
  hits: Hit[];
  barCount: number;
} {
  const steps = pattern.replace(/[ |]/g, '');
  if (steps.length % STEPS_PER_BAR !== 0) {
    throw new RangeError(
      `pattern must fill whole bars, got ${steps.length} steps in "${pattern}"`,
    );
  }
  const hits = [...steps.matchAll(/([^.=])=*/g)].map(match => ({
    symbol: match[1],
    startStep: match.index,
    stepCount: match[0].length,
  }));
  return { hits, barCount: steps.length / STEPS_PER_BAR };
}

/** Returns the hits that start in `bar`, in track steps, with `pattern` looping from the section's start. */
export function getBarHits(pattern: StepPattern, bar: Bar): Hit[] {
  const { hits, barCount } = parseStepPattern(pattern);
  const patternBarIndex = bar.indexInSection % barCount;
  return hits
    .filter(
      hit => Math.floor(hit.startStep / STEPS_PER_BAR) === patternBarIndex,
    )
    .map(hit => ({
      ...hit,
      startStep: bar.startStep + (hit.startStep % STEPS_PER_BAR),
    }));
}
