import type { ChildProcess } from 'node:child_process';
import { constants, getPriority, setPriority } from 'node:os';
import {
  describeFailure,
  type TaskFailure,
  type TaskOutcome,
  type WorkerMessage,
} from '../../worker/protocol.js';
import type { DispatchRequest } from './TaskDispatcher.js';

/** An idle process keeps its models loaded this long, and then exits to free their memory. */
const IDLE_TIMEOUT_MS = 5 * 60_000;

export type WorkerSpawner = () => ChildProcess;

interface RunningProcess {
  child: ChildProcess;
  exit: Promise<TaskFailure>;
}

/** A child process that runs one task at a time. It starts on demand and is replaced after a failure. */
export class WorkerProcess {
  private running?: RunningProcess;
  private idleTimer?: NodeJS.Timeout;

  constructor(private readonly spawnWorker: WorkerSpawner) {}

  async runTask({
    task,
    signal,
    onUpdate,
  }: DispatchRequest): Promise<TaskOutcome> {
    clearTimeout(this.idleTimer);
    if (!this.running?.child.connected) this.running = this.startProcess();
    const { child, exit } = this.running;

    const killChild = () => child.kill('SIGKILL');
    signal.addEventListener('abort', killChild);
    const reportedOutcome = new Promise<TaskOutcome>(resolve => {
      child.on('message', (message: WorkerMessage) => {
        if (message.type === 'done' || message.type === 'failed')
          resolve(message);
        else onUpdate(message);
      });
    });
    child.send(task);
    const outcome = await Promise.race([reportedOutcome, exit]);
    child.removeAllListeners('message');
    signal.removeEventListener('abort', killChild);

    if (outcome.type === 'failed' || child.killed) await this.close();
    else this.idleTimer = setTimeout(() => this.close(), IDLE_TIMEOUT_MS);
    return outcome;
  }

  async close(): Promise<void> {
    clearTimeout(this.idleTimer);
    const { running } = this;
    this.running = undefined;
    running?.child.kill('SIGKILL');
    await running?.exit;
  }

  private startProcess(): RunningProcess {
    const child = this.spawnWorker();
    const exit = new Promise<TaskFailure>(resolve => {
      child.on('error', error => resolve(describeFailure(error)));
      child.on('exit', (code, signal) =>
        resolve(describeFailure(`The worker exited with ${signal ?? code}`)),
      );
    });
    // Requests must not wait for a core while a task uses all of them.
    if (child.pid)
      setPriority(
        child.pid,
        Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL),
      );
    return { child, exit };
  }
}
