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
import type { GenerationRequest } from '../../src/worker/task.js';
import { resolveArgumentPath } from './resolveArgumentPath.js';
import { WavWriter } from './WavWriter.js';

const USAGE = `Usage: npm run generate:track -- --output-directory PATH
         (--prompt TEXT --bpm N --key 8A --length-sec N [--vocal] [--seed N] | --catalog-id ID)`;
const SEED_RANGE = 2 ** 32;
const CATALOG_IDS = CATALOG_PRESETS.map(({ id }) => id);
const OUTPUT_NAMES = [...STEM_NAMES, 'mix'] as const;

const OPTIONS = {
  prompt: { type: 'string' },
  bpm: { type: 'string' },
  key: { type: 'string' },
  'length-sec': { type: 'string' },
  vocal: { type: 'boolean' },
  seed: { type: 'string' },
  'catalog-id': { type: 'string' },
  'output-directory': { type: 'string' },
} as const;

const [, generationJobSchema] = jobRequestSchema.options;
const { prompt: promptSchema, params: paramsSchema } =
  generationJobSchema.shape;
const textSchema = z.string('is required');
const integerSchema = textSchema
  .regex(/^-?\d+$/, 'must be an integer')
  .transform(Number);
/** Keyed by option name, so that each issue names the option to correct. */
const requestOptionsSchema = z.object({
  prompt: textSchema.pipe(promptSchema),
  bpm: integerSchema.pipe(paramsSchema.shape.bpm),
  key: textSchema.toUpperCase().pipe(paramsSchema.shape.key),
  'length-sec': integerSchema.pipe(paramsSchema.shape.lengthSec),
  vocal: z.boolean().default(false),
  seed: integerSchema.pipe(z.int()).default(() => randomInt(SEED_RANGE)),
});

function exitWithUsage(message: string): never {
  console.error(`${message}\n${USAGE}`);
  process.exit(2);
}

function parseOptions() {
  try {
    return parseArgs({ options: OPTIONS }).values;
  } catch (error) {
    if (error instanceof TypeError) exitWithUsage(error.message);
    throw error;
  }
}

function planCatalogTrack(
  catalogId: string,
  requestOptions: object,
): TrackPlan {
  const [conflictingOption] = Object.keys(requestOptions);
  if (conflictingOption) {
    exitWithUsage(
      `--${conflictingOption} cannot be combined with --catalog-id`,
    );
  }
  if (!CATALOG_IDS.includes(catalogId)) {
    exitWithUsage(
      `--catalog-id must be one of ${CATALOG_IDS.join(', ')}; got "${catalogId}"`,
    );
  }
  return getCatalogPlan(catalogId);
}

function parseRequest(requestOptions: object): GenerationRequest {
  const { data, error } = requestOptionsSchema.safeParse(requestOptions);
  if (error) {
    exitWithUsage(
      error.issues
        .map(({ path, message }) => `--${path.join('.')}: ${message}`)
        .join('\n'),
    );
  }
  const { 'length-sec': lengthSec, vocal: isVocal, ...fields } = data;
  return { ...fields, lengthSec, isVocal };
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

const {
  'output-directory': outputPath,
  'catalog-id': catalogIdOption,
  ...options
} = parseOptions();
if (!outputPath) exitWithUsage('--output-directory is required');
const plan =
  catalogIdOption === undefined
    ? await planRequestedTrack(parseRequest(options))
    : planCatalogTrack(catalogIdOption, options);
await writeTrack(plan, resolveArgumentPath(outputPath));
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
