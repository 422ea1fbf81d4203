import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{src/audio,dev/native-audio-host}/**/*.test.ts'],
    testTimeout: 180_000,
  },
});
