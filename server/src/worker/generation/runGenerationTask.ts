import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { ART_FILE_NAME } from '../../models/manifest.js';
import { StemPackager } from '../packaging/StemPackager.js';
import type {
  CatalogTask,
  GenerationTask,
  TaskReporter,
  TaskResult,
  TrackMetadata,
} from '../task.js';
import { renderCoverArt } from './art/renderCoverArt.js';
import { composeScore } from './composition/composeScore.js';
import { createMarks } from './composition/marks.js';
import {
  getCatalogPlan,
  planRequestedTrack,
  type TrackPlan,
} from './planTrack.js';
import { renderStems } from './renderStems.js';
import { convertBarsToMs } from './timing.js';

const RENDERING_START_PROGRESS = 0.08;
const PACKAGING_START_PROGRESS = 0.92;

/** Composes, renders and packages a described track or a catalog track. */
export async function runGenerationTask(
  task: GenerationTask | CatalogTask,
  reporter: TaskReporter,
): Promise<TaskResult> {
  reporter.reportProgress('analyzing', 0);
  const plan =
    task.type === 'catalog'
      ? getCatalogPlan(task.catalogId)
      : await planRequestedTrack(task.request);
  const metadata = describeTrack(
    plan,
    await writeCoverArt(plan, task.outputDirectory),
  );
  reporter.reportMetadata(metadata);

  const reportRendering = (progress: number) =>
    reporter.reportProgress(
      'rendering',
      (1 - progress) * RENDERING_START_PROGRESS +
        progress * PACKAGING_START_PROGRESS,
    );
  reportRendering(0);
  const score = composeScore(plan.spec);
  const packager = new StemPackager(task.outputDirectory);
  for await (const stems of renderStems(plan.spec, score, reportRendering)) {
    await packager.write(stems);
  }

  reporter.reportProgress('packaging', PACKAGING_START_PROGRESS);
  const { stemLevels } = await packager.finish();
  return {
    ...metadata,
    isVocal: plan.spec.vocal !== null,
    marks: createMarks(score.sections, plan.spec.bpm),
    stemLevels,
  };
}

/** Returns false if the art could not be made; the track is still usable without it. */
async function writeCoverArt(
  { art }: TrackPlan,
  outputDirectory: string,
): Promise<boolean> {
  try {
    await writeFile(
      join(outputDirectory, ART_FILE_NAME),
      await renderCoverArt(art),
    );
    return true;
  } catch (error) {
    console.warn('Could not render cover art', error);
    return false;
  }
}

function describeTrack(
  { title, artist, spec }: TrackPlan,
  hasArt: boolean,
): TrackMetadata {
  return {
    title,
    artist,
    genre: spec.genre.displayName,
    durationMs: convertBarsToMs(spec.barCount, spec.bpm),
    bpm: spec.bpm,
    key: spec.key,
    gridOffsetMs: 0,
    isGridConfident: true,
    hasArt,
  };
}
