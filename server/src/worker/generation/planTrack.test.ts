import { expect, it } from 'vitest';
import { composeScore } from './composition/composeScore.js';
import { getCatalogPlan, planRequestedTrack } from './planTrack.js';

const REQUEST = {
  prompt: 'uplifting house',
  bpm: 124,
  key: '8A',
  lengthSec: 90,
  isVocal: false,
  seed: 1,
};

async function planSpecs(overrides, seedCount = 10) {
  const specs = [];
  for (let seed = 0; seed < seedCount; seed++) {
    specs.push(
      (await planRequestedTrack({ ...REQUEST, ...overrides, seed })).spec,
    );
  }
  return specs;
}

const listInstruments = spec => Object.values(spec.instruments).join();

it('plans the same track for the same seed', async () => {
  expect(await planRequestedTrack(REQUEST)).toEqual(
    await planRequestedTrack(REQUEST),
  );
});

it('composes a different score for each seed of one description', async () => {
  const specs = await planSpecs({});

  expect(
    new Set(specs.map(spec => JSON.stringify(composeScore(spec)))).size,
  ).toBe(10);
});

it('never uses an excluded piano in a genre that usually has one', async () => {
  const usualSpecs = await planSpecs({ prompt: 'mellow hip hop', bpm: 88 });
  const specs = await planSpecs({
    prompt: 'mellow hip hop, no piano',
    bpm: 88,
  });

  expect(usualSpecs.map(listInstruments).join()).toMatch(/piano/i);
  expect(specs.map(listInstruments).join()).not.toMatch(/piano/i);
});

it('uses every requested instrument, even outside its genre', async () => {
  for (const spec of await planSpecs(
    { prompt: 'techno with marimba, sax, choir, organ and an 808' },
    3,
  )) {
    expect(spec.instruments).toEqual({
      lead: 'saxophone',
      arpeggio: 'marimba',
      pad: 'choir',
      chords: 'organ',
      bass: 'bass808',
    });
  }
});

it('fills every role with a sampled instrument when synths are excluded', async () => {
  const [spec] = await planSpecs({ prompt: 'tech house without synths' }, 1);
  const soundTypes = composeScore(spec)
    .parts.filter(({ role }) => role in spec.instruments)
    .map(({ sound }) => sound.type);

  expect(soundTypes).toEqual(Array(5).fill('soundFont'));
});

it('leaves out excluded drums', async () => {
  const [spec] = await planSpecs(
    { prompt: 'house with no claps or hi-hats' },
    1,
  );
  const roles = composeScore(spec).parts.map(({ role }) => role);

  expect(roles).toContain('kick');
  expect(roles.join()).not.toMatch(/clap|Hat/);
});

it("writes lyrics on the description's theme", async () => {
  const [spec] = await planSpecs(
    {
      prompt: 'astronauts singing near Jupiter',
      isVocal: true,
      lengthSec: 180,
    },
    1,
  );

  expect(composeScore(spec).vocalLines.map(({ text }) => text)).toContain(
    'I was made for outer space',
  );
});

it('rejects an unknown catalogId', () => {
  expect(() => getCatalogPlan('polka')).toThrow(
    'catalogId must name a catalog preset, got "polka"',
  );
});
