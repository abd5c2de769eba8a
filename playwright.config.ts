import { defineConfig } from '@playwright/test';

import { APP_URL, DEMO_URL } from './test/support/addresses';
import { chromiumOptions } from './test/support/chromium';
import { deviceOf } from './test/support/sizes';

const servers = [
  { command: 'npm start', url: APP_URL, env: { PORT: new URL(APP_URL).port, KYMO_DATA: 'test-results/data' } },
  { command: 'npm run demo', url: DEMO_URL, env: { PORT: new URL(DEMO_URL).port, KYMO_DATA: '' } },
];

export default defineConfig({
  testDir: 'test/browser',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  workers: 2,
  forbidOnly: !!process.env.CI,
  reporter: 'list',
  use: {
    ...deviceOf('tablet'),
    baseURL: DEMO_URL,
    locale: 'en-GB',
    serviceWorkers: 'block',
    launchOptions: chromiumOptions(),
  },
  webServer: process.env.KYMO_DEMO_URL ? [] : servers.map(server => ({ ...server, timeout: 300_000 })),
});
