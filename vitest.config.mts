import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{src/audio,dev/native-audio-host}/**/*.test.ts'],
    globalSetup: 'dev/native-audio-host/globalSetup.ts',
    // The addon has process-wide state, so each test file needs its own process.
    pool: 'forks',
    // The default leaves one core idle, which is half of a CI machine.
    maxWorkers: '100%',
    // Memory tests collect garbage before they measure.
    execArgv: ['--expose-gc'],
    testTimeout: 180_000,
  },
});
