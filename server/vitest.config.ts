import { defineConfig } from 'vitest/config';

const WORKER_TESTS = ['src/worker/**/*.test.ts'];

export default defineConfig({
  test: {
    // The default leaves one core idle, which is half of a CI machine.
    maxWorkers: '100%',
    testTimeout: 120_000,
    hookTimeout: 120_000,
    projects: [
      {
        extends: true,
        test: {
          name: 'api',
          include: ['{src,dev,test}/**/*.test.ts'],
          exclude: WORKER_TESTS,
          // Each test starts its own server and none mocks a module, so the files share their imports.
          isolate: false,
        },
      },
      { extends: true, test: { name: 'worker', include: WORKER_TESTS } },
    ],
  },
});
