import { expect, it } from 'vitest';
import { openDatabase, writeWithoutSync } from './database.js';

const SYNCHRONOUS_FULL = 2;

it('restores durable writes after an unsynced write throws', () => {
  const database = openDatabase(':memory:');

  expect(() =>
    writeWithoutSync(database, () => database.$client.exec('invalid')),
  ).toThrow('syntax error');

  expect(database.$client.pragma('synchronous', { simple: true })).toBe(
    SYNCHRONOUS_FULL,
  );
});
