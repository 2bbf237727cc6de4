import {defineConfig} from '@playwright/test';

import {findChromiumPath} from './e2e/support/findChromiumPath';

const previewPort = Number(process.env.E2E_PORT ?? 8090);
const syncServerPort = previewPort + 1;
const previewUrl = `http://127.0.0.1:${previewPort}`;
const syncServerUrl = `http://127.0.0.1:${syncServerPort}`;

const SMALL_PHONE = {width: 320, height: 640};
const SCREENSHOT_VARIANTS = {
  light: {},
  dark: {colorScheme: 'dark'},
  'small-spanish': {viewport: SMALL_PHONE, locale: 'es-ES'},
  'small-large-text': {viewport: SMALL_PHONE, fontScale: 2},
  'small-spanish-large-text': {viewport: SMALL_PHONE, locale: 'es-ES', fontScale: 2},
};

export default defineConfig({
  outputDir: 'build/test-results',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: {timeout: 20_000},
  use: {
    baseURL: previewUrl,
    actionTimeout: 20_000,
    viewport: {width: 390, height: 844},
    locale: 'en-US',
    timezoneId: 'UTC',
    contextOptions: {reducedMotion: 'reduce'},
    launchOptions: {executablePath: findChromiumPath(), args: ['--disable-gpu']},
    screenshot: 'only-on-failure',
  },
  projects: [
    {name: 'flows', testDir: 'e2e', testIgnore: '**/screenshots/**'},
    ...Object.entries(SCREENSHOT_VARIANTS).map(([variantName, use]) => ({
      name: `screenshots-${variantName}`,
      testDir: 'e2e/screenshots',
      use,
    })),
  ],
  webServer: [
    {
      command: 'node dev/server/serveBuild.js',
      env: {PORT: String(previewPort), SYNC_SERVER_URL: syncServerUrl},
      url: previewUrl,
      timeout: 600_000,
    },
    {
      command: 'npm run start:test --prefix server',
      env: {PORT: String(syncServerPort)},
      url: `${syncServerUrl}/health`,
      timeout: 120_000,
      gracefulShutdown: {signal: 'SIGTERM', timeout: 10_000},
    },
  ],
});
