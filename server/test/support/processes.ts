import { fileURLToPath } from 'node:url';
import { execa } from 'execa';
import { expect, onTestFinished } from 'vitest';
import { createTemporaryDirectory } from './files.js';
import { waitUntil } from './waitUntil.js';

const SERVER_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

/** Runs `entryPath` until the end of the test. `fileSizeLimit` is the argument of `ulimit -f`. */
export function spawnEntry(
  entryPath,
  environment,
  fileSizeLimit = 'unlimited',
) {
  const command = `ulimit -f ${fileSizeLimit} && exec "$@"`;
  const loaderArguments = entryPath.endsWith('.ts') ? ['--import', 'tsx'] : [];
  const subprocess = execa(
    '/bin/sh',
    ['-c', command, 'sh', process.execPath, ...loaderArguments, entryPath],
    {
      cwd: SERVER_DIRECTORY,
      env: { PATH: process.env.PATH, PORT: '0', ...environment },
      extendEnv: false,
      all: true,
      reject: false,
    },
  );
  const entry = {
    output: '',
    /** Resolves once the process and the workers that share its output have exited. */
    waitForExit: async () => (await subprocess).exitCode,
    kill(signal) {
      subprocess.kill(signal);
      return entry.waitForExit();
    },
  };
  subprocess.all.on('data', chunk => (entry.output += chunk));
  onTestFinished(() => entry.kill('SIGKILL'));
  return entry;
}

/** Starts the API as a child process. `start` starts it again on the same data directory. */
export async function startServerProcess({
  entryPath = 'test/support/entries/server.ts',
  environment = {},
  fileSizeLimit,
} = {}) {
  const server = {
    dataDirectory: createTemporaryDirectory(),
    async start() {
      const entry = spawnEntry(
        entryPath,
        { DATA_DIRECTORY: server.dataDirectory, ...environment },
        fileSizeLimit,
      );
      server.kill = entry.kill;
      server.url = await waitUntil(() => {
        expect(entry.output).toContain('Server is listening');
        return /http:\/\/127\.0\.0\.1:\d+/.exec(entry.output)[0];
      });
    },
  };
  await server.start();
  return server;
}

export function isProcessRunning(pid) {
  try {
    return process.kill(pid, 0);
  } catch {
    return false;
  }
}
