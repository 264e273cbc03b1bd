import { defineConfig } from '@playwright/test';

import { getChromiumLaunchOptions } from './scripts/getChromiumLaunchOptions';

const PORT = 8090;
/** The address of a preview that is already running. Without it, the tests export and serve their own. */
const previewUrl = process.env.PREVIEW_URL;

export default defineConfig({
  timeout: 240_000,
  expect: { timeout: 30_000 },
  fullyParallel: true,
  reporter: 'list',
  use: {
    baseURL: previewUrl ?? `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 2,
    actionTimeout: 30_000,
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: getChromiumLaunchOptions(),
  },
  projects: [
    { name: 'browser', testDir: 'test/browser', testMatch: '*.spec.ts' },
    { name: 'screenshots', testDir: 'test/screenshots', testMatch: '*.spec.ts' },
  ],
  webServer: previewUrl
    ? undefined
    : {
        command: `npm run build:preview && sirv dev/dist --single --quiet --port ${PORT}`,
        port: PORT,
        timeout: 900_000,
      },
});
