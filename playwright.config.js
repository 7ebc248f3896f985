const fs = require('node:fs');
const {defineConfig} = require('@playwright/test');
const {
  API_DATABASE_PATH,
  API_DIRECTORY,
  API_LOG_PATH,
  API_PORT,
  API_URL,
  PREVIEW_PORT,
  PREVIEW_URL,
} = require('./e2e/environment');
const {findChromium} = require('./scripts/chromium');

const MANAGE = 'poetry -C server run python manage.py';

fs.mkdirSync(API_DIRECTORY, {recursive: true});

module.exports = defineConfig({
  testDir: 'e2e',
  timeout: 180_000,
  expect: {timeout: 20_000},
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: {width: 390, height: 844},
    locale: 'en-US',
    actionTimeout: 30_000,
    contextOptions: {reducedMotion: 'reduce'},
    permissions: ['clipboard-read', 'clipboard-write'],
    launchOptions: {executablePath: findChromium()},
    screenshot: 'only-on-failure',
  },
  webServer: [
    {
      command: `${MANAGE} migrate && ${MANAGE} runserver --noreload ${API_PORT} > "${API_LOG_PATH}" 2>&1`,
      url: `${API_URL}/health`,
      env: {
        DJANGO_SETTINGS_MODULE: 'config.settings.development',
        DATABASE_URL: `sqlite:///${API_DATABASE_PATH}`,
      },
      reuseExistingServer: !process.env.CI,
    },
    {
      command: `npm start -- --port ${PREVIEW_PORT}`,
      url: `${PREVIEW_URL}/preview`,
      env: {EXPO_PUBLIC_SERVER_URL: API_URL, EXPO_UNSTABLE_HEADLESS: '1'},
      reuseExistingServer: !process.env.CI,
    },
  ],
});
