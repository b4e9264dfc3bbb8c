import {existsSync} from 'node:fs';
import path from 'node:path';

import {defineConfig} from '@playwright/test';

import {
  PHONE_VIEWPORT,
  PREVIEW_PORT,
  PREVIEW_URL,
  SERVER_PORT,
  SERVER_URL,
} from './support/environment';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const VITE = 'npx vite --config dev/vite.config.mjs';

/** Without a result, Playwright uses the browser of `npx playwright install`. */
function findChromiumOnPath(): string | undefined {
  return (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap(directory =>
      CHROMIUM_NAMES.map(name => path.join(directory, name)),
    )
    .find(existsSync);
}

const serverOptions = {
  cwd: path.join(__dirname, '..'),
  env: {PORT: SERVER_PORT, PREVIEW_PORT},
  reuseExistingServer: process.env.E2E_REUSE_SERVERS === '1',
  timeout: 600_000,
};

export default defineConfig({
  outputDir: '../build/test-results',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: 0,
  workers: 2,
  reporter: 'list',
  timeout: 120_000,
  expect: {timeout: 20_000},
  use: {
    baseURL: PREVIEW_URL,
    viewport: PHONE_VIEWPORT,
    locale: 'es-MX',
    timezoneId: 'America/Mexico_City',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? findChromiumOnPath(),
    },
  },
  projects: [
    {name: 'e2e', testIgnore: '**/e2e/{bench,screenshots}/**'},
    {name: 'bench', testDir: 'bench'},
    {
      name: 'screenshots',
      testDir: 'screenshots',
      timeout: 300_000,
      use: {deviceScaleFactor: 2, contextOptions: {reducedMotion: 'reduce'}},
    },
  ],
  webServer: [
    {
      ...serverOptions,
      name: 'server',
      command: 'go -C server run ./dev -ephemeral',
      url: `${SERVER_URL}/readyz`,
      // The server drops its database when it is asked to stop.
      gracefulShutdown: {signal: 'SIGINT', timeout: 30_000},
    },
    {
      ...serverOptions,
      name: 'preview',
      // The proxy would log an error for the socket of every page that closes.
      command: `${VITE} build --logLevel error && ${VITE} preview --logLevel silent`,
      url: PREVIEW_URL,
    },
  ],
});
