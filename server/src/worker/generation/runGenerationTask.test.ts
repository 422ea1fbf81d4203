import { mkdir, mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, it, vi } from 'vitest';
import { runGenerationTask } from './runGenerationTask.js';

const REQUEST = {
  prompt: 'tech house about the night, with organ',
  bpm: 128,
  key: '8A',
  lengthSec: 60,
  isVocal: true,
  seed: 5,
};

let directory;
let run;
let runWithoutArt;

async function runTask(outputDirectory) {
  await mkdir(outputDirectory, { recursive: true });
  const reporter = { reportProgress: vi.fn(), reportMetadata: vi.fn() };
  const result = await runGenerationTask(
    { type: 'generate', request: REQUEST, outputDirectory },
    reporter,
  );
  const manifest = JSON.parse(
    await readFile(join(outputDirectory, 'manifest.json'), 'utf8'),
  );
  return { outputDirectory, reporter, result, manifest };
}

beforeAll(async () => {
  directory = await mkdtemp(join(tmpdir(), 'splitwax-test-'));
  run = await runTask(join(directory, 'first'));
  // A directory in the art file's path makes writing the art fail.
  await mkdir(join(directory, 'second', 'art.jpg'), { recursive: true });
  vi.spyOn(console, 'warn').mockImplementation(() => {});
  runWithoutArt = await runTask(join(directory, 'second'));
}, 300_000);

afterAll(() => rm(directory, { recursive: true }));

it('returns the requested tempo, key and length', () => {
  expect(run.result).toMatchObject({
    bpm: 128,
    key: '8A',
    durationMs: 60_000,
    gridOffsetMs: 0,
    genre: 'Tech House',
    isVocal: true,
  });
});

it('packages the whole track', () => {
  expect(run.manifest.frameCount).toBe(60 * 48_000);
});

it('has four audible stems', () => {
  expect(Math.min(...Object.values(run.result.stemLevels))).toBeGreaterThan(
    0.2,
  );
});

it('puts the drop first among the marks', () => {
  // Eight bars of 1.875 s
  expect(run.result.marks[0]).toEqual({ name: 'Drop', positionMs: 15_000 });
});

it('writes cover art', async () => {
  expect(
    await sharp(join(run.outputDirectory, 'art.jpg')).metadata(),
  ).toMatchObject({ format: 'jpeg', width: 600 });
});

it('reports a title and the art before the stems exist', () => {
  expect(run.reporter.reportMetadata).toHaveBeenCalledExactlyOnceWith(
    expect.objectContaining({
      title: expect.stringMatching(/^\w+ \w+$/),
      hasArt: true,
    }),
  );
});

it('reports progress that never decreases', () => {
  const values = [
    0,
    ...run.reporter.reportProgress.mock.calls.map(([, progress]) => progress),
    1,
  ];

  expect(values.length).toBeGreaterThan(20);
  expect(values).toEqual(values.toSorted((first, second) => first - second));
});

it('finishes without art when the art fails', () => {
  expect(runWithoutArt.result).toEqual({ ...run.result, hasArt: false });
});

it('renders the same audio for the same seed', () => {
  const { peaks, loudnessGainDb } = run.manifest;

  expect(runWithoutArt.manifest).toMatchObject({ peaks, loudnessGainDb });
});
