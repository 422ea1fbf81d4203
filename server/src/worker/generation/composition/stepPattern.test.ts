import { expect, it } from 'vitest';
import { getBarHits, parseStepPattern } from './stepPattern.js';

it('extends a hit across a bar line', () => {
  expect(parseStepPattern('x... .... .... ..o= | ==.. .... .... ....')).toEqual(
    {
      barCount: 2,
      hits: [
        { symbol: 'x', startStep: 0, stepCount: 1 },
        { symbol: 'o', startStep: 14, stepCount: 4 },
      ],
    },
  );
});

it("loops from the start of a bar's section", () => {
  const hits = getBarHits('x... .... .... .... | ..o. .... .... ....', {
    indexInSection: 3,
    startStep: 160,
  });

  expect(hits).toEqual([{ symbol: 'o', startStep: 162, stepCount: 1 }]);
});

it('rejects a partial bar', () => {
  expect(() => parseStepPattern('x... x...')).toThrow(
    'pattern must fill whole bars, got 8 steps',
  );
});
