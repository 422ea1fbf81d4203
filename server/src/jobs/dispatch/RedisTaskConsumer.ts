import { access } from 'node:fs/promises';
import { type Job, Worker } from 'bullmq';
import type { Logger } from 'pino';
import type { TaskOutcome } from '../../worker/protocol.js';
import { JOB_TYPES } from '../schemas.js';
import { getQueueName } from './RedisTaskQueue.js';
import type { TaskAssignment, TaskDispatcher } from './TaskDispatcher.js';

const CANCELLATION_POLL_INTERVAL_MS = 1000;

interface ConsumerOptions {
  redisUrl: string;
  /** Another worker detects a crashed one within about twice this time. */
  lockDurationMs: number;
  dispatcher: TaskDispatcher;
  logger: Logger;
}

/** A remote worker's side of the BullMQ queues: it runs each task through its own dispatcher. */
export class RedisTaskConsumer {
  private readonly workers: Worker<TaskAssignment, TaskOutcome>[];

  constructor(private readonly options: ConsumerOptions) {
    this.workers = JOB_TYPES.map(type =>
      new Worker<TaskAssignment, TaskOutcome>(
        getQueueName(type),
        job => this.runTask(job),
        {
          connection: { url: options.redisUrl },
          lockDuration: options.lockDurationMs,
          stalledInterval: options.lockDurationMs,
          // The API retries a stalled task, with a new output directory.
          maxStalledCount: 0,
        },
      ).on('error', error => options.logger.error(error, 'Redis error')),
    );
  }

  /** Takes no more tasks and fails the running ones, which the API gives to another worker. */
  async close(): Promise<void> {
    await Promise.all([
      ...this.workers.map(worker => worker.close()),
      this.options.dispatcher.close(),
    ]);
  }

  /** The API cancels a task by removing its output directory, as it also does after its own crash. */
  private async runTask(job: Job<TaskAssignment>): Promise<TaskOutcome> {
    const { task, userId } = job.data;
    await access(task.outputDirectory);
    this.options.logger.info({ type: task.type, userId }, 'Running a task');

    const abortController = new AbortController();
    const abortTask = () => abortController.abort();
    const pollTimer = setInterval(
      () => access(task.outputDirectory).catch(abortTask),
      CANCELLATION_POLL_INTERVAL_MS,
    );
    try {
      return await this.options.dispatcher.runTask({
        task,
        userId,
        signal: abortController.signal,
        onUpdate: update => job.updateProgress(update).catch(abortTask),
      });
    } finally {
      clearInterval(pollTimer);
    }
  }
}
