import type { CamelotKey } from '../models/camelot.js';
import type { StemRecord } from '../models/stems.js';

export interface SeparationTask {
  type: 'separate';
  inputPath: string;
  /** The uploaded file's name; the title when the file has no title tag. */
  originalFileName: string;
  outputDirectory: string;
}

export interface ModelSettings {
  modelPath: string;
  /** Holds the optimized copy of the model. Created if it is missing. */
  cacheDirectory: string;
  threadCount: number;
}

export interface GenerationRequest {
  prompt: string;
  bpm: number;
  key: CamelotKey;
  lengthSec: number;
  isVocal: boolean;
  seed: number;
}

export interface GenerationTask {
  type: 'generate';
  request: GenerationRequest;
  outputDirectory: string;
}

export interface CatalogTask {
  type: 'catalog';
  catalogId: string;
  outputDirectory: string;
}

/** A task writes segments, peaks, the manifest and any art to `outputDirectory`, which exists and is empty. */
export type Task = SeparationTask | GenerationTask | CatalogTask;

export interface ProposedMark {
  name: string;
  positionMs: number;
}

/** The fields that are known before the stems exist. */
export interface TrackMetadata {
  title: string;
  artist: string | null;
  genre: string | null;
  durationMs: number;
  bpm: number;
  key: CamelotKey;
  /** Position of the first downbeat. */
  gridOffsetMs: number;
  isGridConfident: boolean;
  /** True once the art file is in the output directory. */
  hasArt: boolean;
}

export interface TaskResult extends TrackMetadata {
  isVocal: boolean;
  /** At most 8, the drop first. */
  marks: ProposedMark[];
  /** Each stem's RMS level relative to the loudest stem, from 0 to 1. */
  stemLevels: StemRecord<number>;
}

export const TASK_STAGES = [
  'decoding',
  'analyzing',
  'rendering',
  'packaging',
] as const;

export type TaskStage = (typeof TASK_STAGES)[number];

export interface TaskReporter {
  /** `progress` covers the whole task, from 0 to 1, and never decreases. */
  reportProgress(stage: TaskStage, progress: number): void;
  reportMetadata(metadata: TrackMetadata): void;
}

type InvalidInputCode = 'unsupported_file' | 'track_too_long';

/** The task's input is unusable, so another attempt would fail too. */
export class InvalidInputError extends Error {
  constructor(
    readonly code: InvalidInputCode,
    message: string,
  ) {
    super(message);
  }
}
