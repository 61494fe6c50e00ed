import { defineConfig } from '@playwright/test';
import { API_PORT, API_URL, PREVIEW_PORT, PREVIEW_URL } from './e2e/support/urls.js';
import { buildLaunchOptions } from './e2e/support/chromium.js';

export default defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    // A zone west of UTC exposes any date that is parsed as an instant.
    timezoneId: 'America/Los_Angeles',
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: buildLaunchOptions(),
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    { name: 'screenshots', testDir: 'e2e/screenshots', timeout: 600_000 },
    { name: 'benchmarks', testDir: 'e2e/benchmarks', workers: 1 },
  ],
  webServer: [
    {
      command: 'node e2e/support/startServer.js',
      url: `${API_URL}/health`,
      timeout: 180_000,
      env: {
        HOST: '127.0.0.1',
        PORT: String(API_PORT),
        FAX_OUTPUT_DIRECTORY: 'test-results/faxes',
        FAX_RETRY_DELAY_MS: '200',
        JOB_POLL_INTERVAL_MS: '200',
      },
    },
    {
      command: `npx sirv dev/dist --quiet --host 127.0.0.1 --port ${PREVIEW_PORT}`,
      url: PREVIEW_URL,
    },
  ],
});
