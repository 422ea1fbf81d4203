import { randomInt } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { CATALOG_PRESETS } from '../../src/catalog/presets.js';
import { jobRequestSchema } from '../../src/jobs/schemas.js';
import { ART_FILE_NAME } from '../../src/models/manifest.js';
import { STEM_NAMES } from '../../src/models/stems.js';
import { renderCoverArt } from '../../src/worker/generation/art/renderCoverArt.js';
import { composeScore } from '../../src/worker/generation/composition/composeScore.js';
import { sumStems } from '../../src/worker/generation/mixing/signal.js';
import {
  getCatalogPlan,
  planRequestedTrack,
  type TrackPlan,
} from '../../src/worker/generation/planTrack.js';
import { renderStems } from '../../src/worker/generation/renderStems.js';
import { resolveArgumentPath } from './resolveArgumentPath.js';
import { WavWriter } from './WavWriter.js';

const USAGE = `Usage: npm run generate:track -- --output-directory PATH
         (--prompt TEXT --bpm N --key 8A --length-sec N [--vocal] [--seed N] | --catalog-id ID)`;
const SEED_RANGE = 2 ** 32;
const CATALOG_IDS = CATALOG_PRESETS.map(({ id }) => id);
const OUTPUT_NAMES = [...STEM_NAMES, 'mix'] as const;

const [, generationJobSchema] = jobRequestSchema.options;
const requestSchema = generationJobSchema.shape.params.extend({
  prompt: generationJobSchema.shape.prompt,
  seed: z.int(),
});

const { values: options } = parseArgs({
  options: {
    prompt: { type: 'string' },
    bpm: { type: 'string' },
    key: { type: 'string' },
    'length-sec': { type: 'string' },
    vocal: { type: 'boolean', default: false },
    seed: { type: 'string' },
    'catalog-id': { type: 'string' },
    'output-directory': { type: 'string' },
  },
});

function exitWithUsage(message: string): never {
  console.error(`${message}\n${USAGE}`);
  process.exit(2);
}

async function planTrack(): Promise<TrackPlan> {
  const catalogId = options['catalog-id'];
  if (catalogId) {
    return CATALOG_IDS.includes(catalogId)
      ? getCatalogPlan(catalogId)
      : exitWithUsage(
          `--catalog-id must be one of ${CATALOG_IDS.join(', ')}; got "${catalogId}"`,
        );
  }
  const { data: request, error } = requestSchema.safeParse({
    prompt: options.prompt,
    bpm: Number(options.bpm),
    key: options.key?.toUpperCase(),
    lengthSec: Number(options['length-sec']),
    isVocal: options.vocal,
    seed: Number(options.seed ?? randomInt(SEED_RANGE)),
  });
  return error
    ? exitWithUsage(z.prettifyError(error))
    : planRequestedTrack(request);
}

async function writeTrack(
  { spec, art }: TrackPlan,
  outputDirectory: string,
): Promise<void> {
  await mkdir(outputDirectory, { recursive: true });
  await writeFile(
    join(outputDirectory, ART_FILE_NAME),
    await renderCoverArt(art),
  );
  const writers = await Promise.all(
    OUTPUT_NAMES.map(name =>
      WavWriter.open(join(outputDirectory, `${name}.wav`)),
    ),
  );
  for await (const stems of renderStems(spec, composeScore(spec))) {
    const outputs = { ...stems, mix: sumStems(stems) };
    await Promise.all(
      OUTPUT_NAMES.map((name, index) => writers[index].write(outputs[name])),
    );
  }
  await Promise.all(writers.map(writer => writer.close()));
}

const directory =
  options['output-directory'] ??
  exitWithUsage('--output-directory is required');
const plan = await planTrack();
await writeTrack(plan, resolveArgumentPath(directory));
const { seed, genre, mood, energy, instruments, vocal } = plan.spec;
console.log(
  JSON.stringify({
    title: plan.title,
    seed,
    genre: genre.displayName,
    mood,
    energy,
    instruments,
    vocal,
  }),
);
