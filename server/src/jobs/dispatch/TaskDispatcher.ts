import type { TaskOutcome, TaskUpdate } from '../../worker/protocol.js';
import type { Task } from '../../worker/task.js';
import type { JobType } from '../schemas.js';

export interface TaskAssignment {
  task: Task;
  /** Null for a catalog task. */
  userId: string | null;
}

export interface DispatchRequest extends TaskAssignment {
  /** Not yet aborted. Aborting it ends the task with a failure. */
  signal: AbortSignal;
  onUpdate(update: TaskUpdate): void;
}

/** Carries tasks to workers. Ordering, retries and timeouts belong to the scheduler. */
export interface TaskDispatcher {
  /** Returns how many tasks of `type` can run at once. */
  getWorkerCount(type: JobType): number;
  runTask(request: DispatchRequest): Promise<TaskOutcome>;
  close(): Promise<void>;
}

export function getJobType(task: Task): JobType {
  return task.type === 'separate' ? 'separate' : 'generate';
}
