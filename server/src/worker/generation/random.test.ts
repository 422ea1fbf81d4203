import { expect, it } from 'vitest';
import { Random } from './random.js';

const drawFloats = (random, count = 5) =>
  Array.from({ length: count }, () => random.nextFloat());

it('repeats its sequence for the same seed', () => {
  expect(drawFloats(new Random(7))).toEqual(drawFloats(new Random(7)));
});

it('spreads the first values of consecutive seeds over the whole range', () => {
  const deciles = Array.from({ length: 100 }, (_, seed) =>
    Math.floor(10 * new Random(seed).nextFloat()),
  );

  expect([...new Set(deciles)].sort()).toEqual([0, 1, 2, 3, 4, 5, 6, 7, 8, 9]);
});

it('forks a sequence that does not depend on earlier draws', () => {
  const random = new Random(7);
  drawFloats(random);

  expect(drawFloats(random.fork('lead'))).toEqual(
    drawFloats(new Random(7).fork('lead')),
  );
});

it('throws when items is empty', () => {
  expect(() => new Random(1).pickItem([])).toThrow('items must not be empty');
});
