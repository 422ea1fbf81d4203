import type { TaskOutcome } from '../../worker/protocol.js';
import type { JobType } from '../schemas.js';
import {
  type DispatchRequest,
  getJobType,
  type TaskDispatcher,
} from './TaskDispatcher.js';
import { WorkerProcess, type WorkerSpawner } from './WorkerProcess.js';

/** Runs tasks on this machine, in one child process per job type. */
export class LocalDispatcher implements TaskDispatcher {
  private readonly workers: Record<JobType, WorkerProcess>;

  constructor(spawnWorker: WorkerSpawner) {
    this.workers = {
      separate: new WorkerProcess(spawnWorker),
      generate: new WorkerProcess(spawnWorker),
    };
  }

  getWorkerCount(): number {
    return 1;
  }

  runTask(request: DispatchRequest): Promise<TaskOutcome> {
    return this.workers[getJobType(request.task)].runTask(request);
  }

  async close(): Promise<void> {
    await Promise.all(
      Object.values(this.workers).map(worker => worker.close()),
    );
  }
}
