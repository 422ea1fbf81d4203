import { setTimeout as sleep } from 'node:timers/promises';
import type {
  DispatchRequest,
  TaskDispatcher,
} from '../../src/jobs/dispatch/TaskDispatcher.js';
import { executeTask, type TaskOutcome } from '../../src/worker/protocol.js';
import { runFixtureTask } from './fixtureTask.js';

/** The fake job processor: it runs fixture tasks in the server's own process. */
export class FakeDispatcher implements TaskDispatcher {
  constructor(
    private readonly options: { workerCount: number; stageDurationMs: number },
  ) {}

  getWorkerCount(): number {
    return this.options.workerCount;
  }

  runTask({ task, signal, onUpdate }: DispatchRequest): Promise<TaskOutcome> {
    const runStage = () =>
      sleep(this.options.stageDurationMs, undefined, { signal });
    return executeTask(
      reporter => runFixtureTask(task, reporter, runStage),
      onUpdate,
    );
  }

  async close(): Promise<void> {}
}
