import { type ErrorCode, isStorageFullError } from '../models/errorCode.js';
import {
  InvalidInputError,
  type Task,
  type TaskReporter,
  type TaskResult,
  type TaskStage,
  type TrackMetadata,
} from './task.js';

export type TaskUpdate =
  | { type: 'progress'; stage: TaskStage; progress: number }
  | { type: 'metadata'; metadata: TrackMetadata };

export interface TaskFailure {
  type: 'failed';
  code: ErrorCode;
  message: string;
  isRetryable: boolean;
}

export type TaskOutcome = { type: 'done'; result: TaskResult } | TaskFailure;

/** A worker answers each task with any number of updates and then one outcome. */
export type WorkerMessage = TaskUpdate | TaskOutcome;

export class TaskTimeoutError extends Error {}

function getFailureCode(error: unknown): ErrorCode {
  if (error instanceof InvalidInputError) return error.code;
  if (error instanceof TaskTimeoutError) return 'job_timeout';
  return isStorageFullError(error) ? 'storage_full' : 'job_failed';
}

export function describeFailure(error: unknown): TaskFailure {
  const code = getFailureCode(error);
  return {
    type: 'failed',
    code,
    message: (error instanceof Error && error.stack) || String(error),
    isRetryable: code === 'job_failed',
  };
}

export async function executeTask(
  runTask: (reporter: TaskReporter) => Promise<TaskResult>,
  onUpdate: (update: TaskUpdate) => void,
): Promise<TaskOutcome> {
  try {
    const result = await runTask({
      reportProgress: (stage, progress) =>
        onUpdate({ type: 'progress', stage, progress }),
      reportMetadata: metadata => onUpdate({ type: 'metadata', metadata }),
    });
    return { type: 'done', result };
  } catch (error) {
    return describeFailure(error);
  }
}

function sendMessage(message: WorkerMessage): void {
  // A busy worker learns of its parent's exit from a failed send, before the `disconnect` event.
  process.send?.(message, (error: Error | null) => {
    if (error) process.exit();
  });
}

/** Runs the tasks that the parent process sends, until the parent exits. */
export function serveTasks(
  runTask: (task: Task, reporter: TaskReporter) => Promise<TaskResult>,
): void {
  process.on('disconnect', () => process.exit());
  process.on('message', async (task: Task) => {
    sendMessage(
      await executeTask(reporter => runTask(task, reporter), sendMessage),
    );
  });
}
