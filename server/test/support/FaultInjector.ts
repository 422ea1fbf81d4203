import { fork } from 'node:child_process';
import { appendFileSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { LocalDispatcher } from '../../src/jobs/dispatch/LocalDispatcher.js';

/** Files through which a test tells worker processes how to fail, and learns which ones did. */
export class FaultInjector {
  constructor(readonly directory) {}

  /** `action` is pause, block, crash or fillDisk. */
  setFault(action, stage) {
    writeFileSync(path.join(this.directory, 'fault'), `${stage} ${action}`);
  }

  clearFault() {
    rmSync(path.join(this.directory, 'fault'));
  }

  getFaultAction(currentStage) {
    const [stage, action] = this.readWords('fault');
    return stage === currentStage ? action : undefined;
  }

  recordFaultedPid() {
    appendFileSync(path.join(this.directory, 'pids'), `${process.pid} `);
  }

  listFaultedPids() {
    return this.readWords('pids').map(Number);
  }

  createDispatcher() {
    const entryUrl = new URL('./entries/worker.ts', import.meta.url);
    return new LocalDispatcher(() =>
      fork(entryUrl, [this.directory], { execArgv: ['--import', 'tsx'] }),
    );
  }

  private readWords(fileName) {
    const text = readFileSync(path.join(this.directory, fileName), {
      encoding: 'utf8',
      flag: 'a+',
    });
    return text.split(' ').filter(Boolean);
  }
}
