import { expect, it, vi } from 'vitest';
import { memoize } from './memoize.js';

it('computes once per distinct argument list', () => {
  const compute = vi.fn(({ pitch }) => pitch + 12);
  const transposeNote = memoize(compute);

  const pitches = [60, 62, 60].map(pitch => transposeNote({ pitch }));

  expect(pitches).toEqual([72, 74, 72]);
  expect(compute).toHaveBeenCalledTimes(2);
});

it('computes again after a rejected promise', async () => {
  const loadFile = memoize(
    vi
      .fn()
      .mockRejectedValueOnce(new Error('EMFILE'))
      .mockResolvedValue('contents'),
  );

  await expect(loadFile()).rejects.toThrow('EMFILE');

  await expect(loadFile()).resolves.toBe('contents');
});
