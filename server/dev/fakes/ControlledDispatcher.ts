import { once } from 'node:events';
import type {
  DispatchRequest,
  TaskDispatcher,
} from '../../src/jobs/dispatch/TaskDispatcher.js';
import type { JobType } from '../../src/jobs/schemas.js';
import type { ErrorCode } from '../../src/models/errorCode.js';
import type { TaskFailure, TaskOutcome } from '../../src/worker/protocol.js';

const HELD_PROGRESS = 0.5;

type TaskOverride = (request: DispatchRequest) => Promise<TaskOutcome>;

function createFailure(code: ErrorCode): TaskFailure {
  return {
    type: 'failed',
    code,
    message: 'A development control failed the task',
    isRetryable: false,
  };
}

/** Wraps a dispatcher so that one user's jobs can be failed or held. */
export class ControlledDispatcher implements TaskDispatcher {
  private readonly failingUserIds = new Set<string | null>();
  private readonly nextOverrides = new Map<string | null, TaskOverride>();
  private readonly releaseCallbacks = new Map<
    string,
    (errorCode?: ErrorCode) => void
  >();

  constructor(private readonly dispatcher: TaskDispatcher) {}

  setJobOutcome(userId: string, outcome: 'succeed' | 'fail'): void {
    if (outcome === 'fail') this.failingUserIds.add(userId);
    else this.failingUserIds.delete(userId);
  }

  failNextJob(userId: string, errorCode: ErrorCode = 'job_failed'): void {
    this.nextOverrides.set(userId, async () => createFailure(errorCode));
  }

  /** The user's next job stays running at half progress, with its metadata reported, until `releaseJob`. */
  holdNextJob(userId: string): void {
    const release = new Promise<ErrorCode | undefined>(resolve => {
      this.releaseCallbacks.set(userId, resolve);
    });
    this.nextOverrides.set(userId, request =>
      this.runHeldTask(request, release),
    );
  }

  /** The held job fails when `errorCode` is given. */
  releaseJob(userId: string, errorCode?: ErrorCode): void {
    this.releaseCallbacks.get(userId)?.(errorCode);
  }

  getWorkerCount(type: JobType): number {
    return this.dispatcher.getWorkerCount(type);
  }

  async runTask(request: DispatchRequest): Promise<TaskOutcome> {
    if (this.failingUserIds.has(request.userId))
      return createFailure('job_failed');
    const override = this.nextOverrides.get(request.userId);
    this.nextOverrides.delete(request.userId);
    return override ? override(request) : this.dispatcher.runTask(request);
  }

  close(): Promise<void> {
    return this.dispatcher.close();
  }

  private async runHeldTask(
    request: DispatchRequest,
    release: Promise<ErrorCode | undefined>,
  ): Promise<TaskOutcome> {
    const abort = once(request.signal, 'abort').then(
      () => 'job_failed' as const,
    );
    const outcome = await this.dispatcher.runTask({
      ...request,
      onUpdate: update => {
        if (update.type === 'metadata' || update.progress <= HELD_PROGRESS)
          request.onUpdate(update);
      },
    });
    const errorCode = await Promise.race([release, abort]);
    return errorCode ? createFailure(errorCode) : outcome;
  }
}
