import { defineConfig } from '@playwright/test';
import which from 'which';

const PORT = process.env.PORT ?? '8090';
const ORIGIN = `http://127.0.0.1:${PORT}`;

export default defineConfig({
  testDir: 'e2e',
  projects: [
    { name: 'e2e', testIgnore: '*screenshots.spec.ts' },
    { name: 'screenshots', testMatch: '*screenshots.spec.ts' },
  ],
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: ORIGIN,
    // Higher than the preview, so that a retried click cannot scroll the device out of view.
    viewport: { width: 1300, height: 1400 },
    actionTimeout: 15_000,
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
      args: [
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-quic',
      ],
    },
  },
  webServer: {
    command: 'npm run dev',
    // Waiting for the bundle keeps its first build out of the first test's time.
    url: `${ORIGIN}/dev/preview/index.bundle?platform=web&dev=true`,
    reuseExistingServer: !process.env.CI,
    timeout: 600_000,
  },
});
