import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { CATALOG_PRESETS } from '../../src/catalog/presets.js';
import { ART_FILE_NAME } from '../../src/models/manifest.js';
import { MAX_TEXT_LENGTH } from '../../src/models/trackText.js';
import { probeAudioFile } from '../../src/worker/decoding/probeAudioFile.js';
import { readTags } from '../../src/worker/decoding/readTags.js';
import { renderCoverArt } from '../../src/worker/generation/art/renderCoverArt.js';
import { SEGMENT_MS } from '../../src/worker/packaging/packageFormat.js';
import type {
  ProposedMark,
  Task,
  TaskReporter,
  TaskResult,
  TaskStage,
} from '../../src/worker/task.js';
import { writeFixturePackage } from './fixturePackage.js';

const DEFAULT_MARKS = [
  { name: 'Drop', phraseIndex: 1 },
  { name: 'Intro', phraseIndex: 0 },
  { name: 'Breakdown', phraseIndex: 2 },
];
/** Short, because every sign-in downloads the catalog. A curated track outlasts its audition. */
const CATALOG_DURATIONS_MS = {
  firstPair: 20_000,
  factory: 6000,
  curated: 40_000,
};

let coverArt: Promise<Buffer> | undefined;

function createMarks(
  bpm: number,
  durationMs: number,
  phraseBarCount = 8,
): ProposedMark[] {
  const phraseDurationMs = (phraseBarCount * 4 * 60_000) / bpm;
  return DEFAULT_MARKS.map(({ name, phraseIndex }) => ({
    name,
    positionMs: phraseIndex * phraseDurationMs,
  })).filter(mark => mark.positionMs < durationMs);
}

function describeCatalogTrack(catalogId: string): Partial<TaskResult> {
  const index = CATALOG_PRESETS.findIndex(({ id }) => id === catalogId);
  const { title, artist, genre, bpm, key, isVocal, source } =
    CATALOG_PRESETS[index];
  const durationMs = CATALOG_DURATIONS_MS[index < 2 ? 'firstPair' : source];
  const marks = createMarks(bpm, durationMs, 1);
  return { title, artist, genre, bpm, key, isVocal, durationMs, marks };
}

/** Fills in the omitted fields, and rounds the duration up to whole segments. */
export function createFixtureResult(fields: Partial<TaskResult>): TaskResult {
  const { bpm = 120, durationMs = 90_000 } = fields;
  return {
    title: 'Fixture',
    artist: null,
    genre: null,
    bpm,
    key: '8A',
    gridOffsetMs: 0,
    isGridConfident: true,
    hasArt: false,
    isVocal: true,
    marks: createMarks(bpm, durationMs),
    stemLevels: { vocal: 0.9, drums: 0.65, bass: 1, melody: 0.9 },
    ...fields,
    durationMs: Math.ceil(durationMs / SEGMENT_MS) * SEGMENT_MS,
  };
}

export function writeFixtureAudio(
  outputDirectory: string,
  { bpm, durationMs }: TaskResult,
): Promise<void> {
  return writeFixturePackage(outputDirectory, bpm, durationMs / SEGMENT_MS);
}

async function describeTask(
  task: Task,
): Promise<{ fields: Partial<TaskResult>; art: Buffer | null }> {
  if (task.type === 'separate') {
    const { art, ...tags } = await readTags(
      task.inputPath,
      task.originalFileName,
    );
    return {
      fields: { ...tags, ...(await probeAudioFile(task.inputPath)) },
      art,
    };
  }
  if (task.type === 'generate') {
    const { prompt, bpm, key, isVocal, lengthSec } = task.request;
    coverArt ??= renderCoverArt({ seed: 1 });
    return {
      fields: {
        title: prompt.slice(0, MAX_TEXT_LENGTH),
        bpm,
        key,
        isVocal,
        durationMs: lengthSec * 1000,
      },
      art: await coverArt,
    };
  }
  return {
    fields: describeCatalogTrack(task.catalogId),
    art: null,
  };
}

/** Stands in for separation and generation. It awaits `runStage` after reporting each stage. */
export async function runFixtureTask(
  task: Task,
  reporter: TaskReporter,
  runStage: (stage: TaskStage) => Promise<void>,
): Promise<TaskResult> {
  async function enterStage(stage: TaskStage, progress: number): Promise<void> {
    reporter.reportProgress(stage, progress);
    await runStage(stage);
  }

  await enterStage('decoding', 0.1);
  const { fields, art } = await describeTask(task);
  const result = createFixtureResult({ ...fields, hasArt: art !== null });
  if (art) await writeFile(path.join(task.outputDirectory, ART_FILE_NAME), art);
  await enterStage('analyzing', 0.25);
  reporter.reportMetadata(result);
  await enterStage('rendering', 0.5);
  await writeFixtureAudio(task.outputDirectory, result);
  await enterStage('packaging', 0.9);
  return result;
}
