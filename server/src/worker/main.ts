import { serveTasks } from './protocol.js';
import type { ModelSettings } from './task.js';

const settings: ModelSettings = JSON.parse(process.argv[2]);

// A process serves one job type, so it loads only that type's libraries.
serveTasks(async (task, reporter) => {
  if (task.type === 'separate') {
    const { runSeparationTask } =
      await import('./separation/runSeparationTask.js');
    return runSeparationTask(task, reporter, settings);
  }
  const { runGenerationTask } =
    await import('./generation/runGenerationTask.js');
  return runGenerationTask(task, reporter);
});
