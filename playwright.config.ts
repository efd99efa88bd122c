import { defineConfig } from '@playwright/test';

import {
  API_PORT,
  API_URL,
  findChromiumPath,
  PREVIEW_PORT,
  PREVIEW_URL,
  TIME_ZONE,
  USES_DEV_SERVERS,
} from './e2e/support/environment';

const apiServer = {
  command: `poetry run python -m dev.serve --host 127.0.0.1 --port ${API_PORT} --preview-origin ${PREVIEW_URL} --time-zone ${TIME_ZONE} --no-reload --temporary-database`,
  cwd: 'server',
  url: `${API_URL}/health`,
  timeout: 180_000,
  stderr: 'ignore' as const,
  gracefulShutdown: { signal: 'SIGINT' as const, timeout: 15_000 },
};

export const previewServer = {
  command: `npm run build:preview && sirv dev/build --single --quiet --port ${PREVIEW_PORT}`,
  env: { EXPO_PUBLIC_API_URL: API_URL },
  url: PREVIEW_URL,
  timeout: 1_800_000,
};

export default defineConfig({
  outputDir: 'build/test-results',
  fullyParallel: true,
  forbidOnly: true,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    colorScheme: 'dark',
    locale: 'en-US',
    timezoneId: TIME_ZONE,
    permissions: ['clipboard-read', 'clipboard-write'],
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    // Without a GPU, emulated GPU compositing is many times slower than software compositing.
    launchOptions: { executablePath: findChromiumPath(), args: ['--disable-gpu'] },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testIgnore: 'screenshots/**' },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      timeout: 400_000,
      use: { deviceScaleFactor: 2 },
    },
  ],
  webServer: USES_DEV_SERVERS ? [] : [apiServer, previewServer],
});
