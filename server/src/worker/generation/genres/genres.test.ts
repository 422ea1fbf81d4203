import { describe, expect, it } from 'vitest';
import { INSTRUMENTS } from '../instruments/instruments.js';
import { GENRES } from './genres.js';

/** Matches whole bars of four beats, each of four of `symbols`. */
function createBarsRegex(symbols) {
  const bar = Array(4).fill(`[${symbols}]{4}`).join(' ');
  return new RegExp(`^${bar}( \\| ${bar})*$`);
}

describe.each(Object.values(GENRES))('$displayName', genre => {
  const grooves = Object.values(genre.grooves);

  it('has a groove for each energy', () => {
    expect(grooves.map(({ energy }) => energy).sort()).toEqual([
      'high',
      'low',
      'medium',
    ]);
  });

  it.each([
    [
      'drum patterns',
      '.xo23t-',
      [...grooves.map(({ drums }) => drums), ...genre.fills].flatMap(
        Object.values,
      ),
    ],
    ['bass lines', '.=Rr357OGA', grooves.flatMap(({ bassLines }) => bassLines)],
    [
      'chord and lead rhythms',
      '.=xo',
      [...Object.values(genre.chordRhythms), ...genre.leadRhythms],
    ],
    ['arpeggios', '.=0123', genre.arpeggios],
  ])('has %s of whole bars and known symbols', (_, symbols, patterns) => {
    for (const pattern of patterns)
      expect(pattern).toMatch(createBarsRegex(symbols));
  });

  it('lists instruments only for roles that they can take', () => {
    for (const [role, names] of Object.entries(genre.instruments)) {
      expect(
        names.filter(name => !INSTRUMENTS[name].roles.includes(role)),
      ).toEqual([]);
    }
  });
});
