import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { Queue, QueueEvents } from 'bullmq';
import type { Logger } from 'pino';
import {
  describeFailure,
  type TaskOutcome,
  type TaskUpdate,
} from '../../worker/protocol.js';
import type { JobType } from '../schemas.js';
import type { DispatchRequest, TaskAssignment } from './TaskDispatcher.js';

const WORKER_POLL_INTERVAL_MS = 1000;

interface PendingTask {
  onUpdate(update: TaskUpdate): void;
  resolve(outcome: TaskOutcome): void;
}

export function getQueueName(type: JobType): string {
  return `splitwax-${type}`;
}

/** The API's side of one BullMQ queue. Each BullMQ job is a single attempt and is never retried. */
export class RedisTaskQueue {
  /** Zero while Redis is unreachable, which leaves jobs queued in SQLite. */
  workerCount = 0;

  private readonly queue: Queue<TaskAssignment>;
  private readonly events: QueueEvents<TaskOutcome>;
  /** Keyed by BullMQ job id. */
  private readonly pendingTasks = new Map<string, PendingTask>();
  private isClosed = false;

  constructor(type: JobType, redisUrl: string, logger: Logger) {
    const connection = { url: redisUrl };
    this.queue = new Queue(getQueueName(type), {
      connection: { ...connection, enableOfflineQueue: false },
      defaultJobOptions: { removeOnComplete: true, removeOnFail: true },
    });
    // Reading from the start of the stream misses no event while the connection opens.
    this.events = new QueueEvents(getQueueName(type), {
      connection,
      lastEventId: '0',
    });

    const logError = (error: Error) => logger.error(error, 'Redis error');
    this.queue.on('error', logError);
    this.events
      .on('error', logError)
      .on('progress', ({ jobId, data }) =>
        this.pendingTasks.get(jobId)?.onUpdate(data as TaskUpdate),
      )
      .on('completed', ({ jobId, returnvalue }) =>
        this.pendingTasks.get(jobId)?.resolve(returnvalue),
      )
      .on('failed', ({ jobId, failedReason }) =>
        this.failTask(jobId, failedReason),
      )
      .on('stalled', ({ jobId }) =>
        this.failTask(jobId, 'The remote worker stopped renewing its lock'),
      );
    void this.pollWorkerCount();
  }

  async runTask({
    task,
    userId,
    signal,
    onUpdate,
  }: DispatchRequest): Promise<TaskOutcome> {
    const jobId = randomUUID();
    const outcome = await new Promise<TaskOutcome>(resolve => {
      this.pendingTasks.set(jobId, { onUpdate, resolve });
      signal.addEventListener('abort', () =>
        this.failTask(jobId, signal.reason),
      );
      this.queue
        .add(task.type, { task, userId }, { jobId })
        .catch(error => this.failTask(jobId, error));
    });
    this.pendingTasks.delete(jobId);
    return outcome;
  }

  async close(): Promise<void> {
    this.isClosed = true;
    // Closing rejects while Redis is unreachable, and then no connection is left to close.
    await Promise.allSettled([this.queue.close(), this.events.close()]);
  }

  private failTask(jobId: string, error: unknown): void {
    this.pendingTasks.get(jobId)?.resolve(describeFailure(error));
  }

  /** Only a worker reports stalled tasks, and a restarted Redis has forgotten them. */
  private failPendingTasks(): void {
    for (const jobId of this.pendingTasks.keys()) {
      this.failTask(jobId, 'No remote worker is connected');
    }
  }

  private async pollWorkerCount(): Promise<void> {
    while (!this.isClosed) {
      this.workerCount = await this.queue.getWorkersCount().catch(() => 0);
      if (this.workerCount === 0) this.failPendingTasks();
      await sleep(WORKER_POLL_INTERVAL_MS);
    }
  }
}
