import type { Logger } from 'pino';
import type { TaskOutcome } from '../../worker/protocol.js';
import type { JobType } from '../schemas.js';
import { RedisTaskQueue } from './RedisTaskQueue.js';
import {
  type DispatchRequest,
  getJobType,
  type TaskDispatcher,
} from './TaskDispatcher.js';

/** Sends tasks through BullMQ to remote workers that share the media directory. */
export class RedisDispatcher implements TaskDispatcher {
  private readonly queues: Record<JobType, RedisTaskQueue>;

  constructor(redisUrl: string, logger: Logger) {
    this.queues = {
      separate: new RedisTaskQueue('separate', redisUrl, logger),
      generate: new RedisTaskQueue('generate', redisUrl, logger),
    };
  }

  getWorkerCount(type: JobType): number {
    return this.queues[type].workerCount;
  }

  runTask(request: DispatchRequest): Promise<TaskOutcome> {
    return this.queues[getJobType(request.task)].runTask(request);
  }

  async close(): Promise<void> {
    await Promise.all(Object.values(this.queues).map(queue => queue.close()));
  }
}
