import { defineConfig } from '@playwright/test';
import { execFileSync } from 'node:child_process';

const PREVIEW_PORT = Number(process.env.E2E_PORT ?? 4900);
const SERVER_PORT = PREVIEW_PORT + 1;
const VITE_OPTIONS = '--config dev/preview/vite.config.mts --logLevel error';

const env = {
  PORT: String(SERVER_PORT),
  PREVIEW_PORT: String(PREVIEW_PORT),
  // React's warnings exist only in its development build, and they fail a test.
  NODE_ENV: 'development',
};

export default defineConfig({
  testDir: 'e2e',
  outputDir: `test-results/${PREVIEW_PORT}`,
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: `http://127.0.0.1:${PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath:
        process.env.CHROMIUM_PATH ??
        execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim(),
    },
  },
  webServer: [
    {
      command: 'node --import tsx dev/fakeMain.ts',
      cwd: 'server',
      url: `http://127.0.0.1:${SERVER_PORT}/dev/ready`,
      env,
      timeout: 180_000,
      gracefulShutdown: { signal: 'SIGTERM', timeout: 5000 },
    },
    {
      command: `vite build ${VITE_OPTIONS} && vite preview ${VITE_OPTIONS} --port ${PREVIEW_PORT}`,
      url: `http://127.0.0.1:${PREVIEW_PORT}/app.html`,
      env,
      timeout: 180_000,
    },
  ],
});
