// A worker process with the real protocol, fixture tasks and injected faults.
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { runFixtureTask } from '../../../dev/fakes/fixtureTask.js';
import { serveTasks } from '../../../src/worker/protocol.js';
import { FaultInjector } from '../FaultInjector.js';

const FAULTS = {
  pause: () => new Promise(() => {}),
  block: () =>
    Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, 120_000),
  crash: () => process.kill(process.pid, 'SIGKILL'),
  fillDisk: task =>
    writeFile(
      path.join(task.outputDirectory, 'filler'),
      Buffer.alloc(32 * 2 ** 20),
    ),
};

// A write past the file size limit must fail, as on a full disk, instead of killing the process.
process.on('SIGXFSZ', () => {});

const faultInjector = new FaultInjector(process.argv[2]);

serveTasks((task, reporter) =>
  runFixtureTask(task, reporter, async stage => {
    const action = faultInjector.getFaultAction(stage);
    if (!action) return;
    faultInjector.recordFaultedPid();
    await FAULTS[action](task);
  }),
);
