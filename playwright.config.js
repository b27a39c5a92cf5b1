const path = require('node:path');
const { defineConfig } = require('@playwright/test');

const environment = require('./e2e/support/environment');
const { findChromium } = require('./e2e/support/findChromium');

const { API_PORT, API_URL, CURATOR_TOKEN, WEB_BUILD_DIRECTORY, WEB_PORT, WEB_URL } = environment;
const RAISED_LIMIT = '100000';

const apiServer = {
  command: '.venv/bin/python -m dev.disposable',
  cwd: 'server',
  url: `${API_URL}/health`,
  env: {
    HOST: '127.0.0.1',
    PORT: String(API_PORT),
    CATALOGUE_DIRECTORY: path.join(__dirname, 'tests/fixtures/tables'),
    CURATOR_TOKEN,
    // Every test shares one IP address.
    CODE_REQUESTS_PER_IP_PER_HOUR: RAISED_LIMIT,
    ASSISTANT_REQUESTS_PER_CLIENT_PER_HOUR: RAISED_LIMIT,
  },
  gracefulShutdown: { signal: 'SIGTERM', timeout: 15_000 },
};

const webServer = {
  command: [
    `expo export --platform web --output-dir ${WEB_BUILD_DIRECTORY}`,
    `node scripts/buildServiceWorker.mjs ${WEB_BUILD_DIRECTORY}`,
    `serve --single --no-clipboard --listen tcp://127.0.0.1:${WEB_PORT} ${WEB_BUILD_DIRECTORY}`,
  ].join(' && '),
  url: WEB_URL,
  env: { EXPO_PUBLIC_API_URL: API_URL, EXPO_OFFLINE: '1', NO_UPDATE_CHECK: '1' },
  timeout: 600_000,
};

module.exports = defineConfig({
  outputDir: `test-results/${WEB_PORT}`,
  // Some tests publish a catalogue or make the assistant fail, which affects every page.
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  projects: [
    { name: 'e2e', testDir: 'e2e' },
    { name: 'screenshots', testDir: 'e2e/states', use: { deviceScaleFactor: 2 } },
    { name: 'benchmark', testDir: 'benchmarks', testMatch: '*.benchmark.js', timeout: 900_000 },
  ],
  use: {
    baseURL: WEB_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 20_000,
    // A service worker hides requests from `page.route`. The tests of offline start allow it.
    serviceWorkers: 'block',
    launchOptions: { executablePath: findChromium() },
    screenshot: 'only-on-failure',
  },
  webServer: [apiServer, webServer].map((server) => ({
    ...server,
    reuseExistingServer: process.env.E2E_REUSE_SERVERS === '1',
  })),
});
