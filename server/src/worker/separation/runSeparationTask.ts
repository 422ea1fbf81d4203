import { rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { ART_FILE_NAME } from '../../models/manifest.js';
import { MixtureAnalyzer } from '../analysis/MixtureAnalyzer.js';
import { StemAnalyzer } from '../analysis/StemAnalyzer.js';
import {
  decodeToPcmFile,
  streamPcmFile,
  type PcmFile,
} from '../decoding/decodeAudioFile.js';
import { readTags } from '../decoding/readTags.js';
import { StemPackager } from '../packaging/StemPackager.js';
import { SAMPLE_RATE } from '../pcm.js';
import type {
  ModelSettings,
  SeparationTask,
  TaskReporter,
  TaskResult,
  TrackMetadata,
} from '../task.js';
import { separateMixture } from './separateMixture.js';

const MIXTURE_FILE_NAME = 'mixture.pcm';
/** The share of a typical task that has elapsed when each stage starts. */
const START_PROGRESS = { analyzing: 0.01, rendering: 0.03, packaging: 0.98 };

export async function runSeparationTask(
  task: SeparationTask,
  reporter: TaskReporter,
  settings: ModelSettings,
): Promise<TaskResult> {
  const mixturePath = join(task.outputDirectory, MIXTURE_FILE_NAME);
  try {
    reporter.reportProgress('decoding', 0);
    const mixture = await decodeToPcmFile(task.inputPath, mixturePath);

    reporter.reportProgress('analyzing', START_PROGRESS.analyzing);
    const metadata = await extractMetadata(task, mixture);
    reporter.reportMetadata(metadata);

    reportRenderingProgress(reporter, 0);
    const stemAnalyzer = new StemAnalyzer();
    const packager = new StemPackager(task.outputDirectory);
    let frameCount = 0;
    for await (const stems of separateMixture(
      streamPcmFile(mixture),
      settings,
    )) {
      stemAnalyzer.write(stems);
      await packager.write(stems);
      frameCount += stems.vocal[0].length;
      reportRenderingProgress(reporter, frameCount / mixture.frameCount);
    }

    reporter.reportProgress('packaging', START_PROGRESS.packaging);
    const { stemLevels } = await packager.finish();
    return { ...metadata, ...stemAnalyzer.finish(metadata), stemLevels };
  } finally {
    await rm(mixturePath, { force: true });
  }
}

async function extractMetadata(
  task: SeparationTask,
  mixture: PcmFile,
): Promise<TrackMetadata> {
  const [{ art, ...tags }, analysis] = await Promise.all([
    readTags(task.inputPath, task.originalFileName),
    analyzeMixture(mixture),
  ]);
  if (art) await writeFile(join(task.outputDirectory, ART_FILE_NAME), art);
  const durationMs = Math.ceil((1000 * mixture.frameCount) / SAMPLE_RATE);
  return { ...tags, ...analysis, durationMs, hasArt: art !== null };
}

async function analyzeMixture(mixture: PcmFile) {
  const analyzer = new MixtureAnalyzer();
  for await (const chunk of streamPcmFile(mixture)) analyzer.write(chunk);
  return analyzer.finish();
}

function reportRenderingProgress(
  reporter: TaskReporter,
  fraction: number,
): void {
  const { rendering, packaging } = START_PROGRESS;
  reporter.reportProgress(
    'rendering',
    (1 - fraction) * rendering + fraction * packaging,
  );
}
