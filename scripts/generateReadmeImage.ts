import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { getChromiumLaunchOptions } from './getChromiumLaunchOptions';

/** Files that `npm run generate:screenshots` writes. */
const SCREENSHOT_PATHS = [
  'screenshots/dark/home.png',
  'screenshots/light/assistant-subject.png',
  'screenshots/dark/advice-wildlife.png',
  'screenshots/light/journal-list.png',
  'screenshots/night/advice-night-sky.png',
];
const OUTPUT_PATH = 'docs/images/screens.png';
const STYLE = `
  body { display: flex; gap: 16px; width: max-content; margin: 0 }
  img { width: 320px; border: 1px solid #8888; border-radius: 36px }`;

async function generateReadmeImage(): Promise<void> {
  const images = SCREENSHOT_PATHS.map(
    (path) => `<img src="data:image/png;base64,${readFileSync(path, 'base64')}">`,
  );
  const browser = await chromium.launch(getChromiumLaunchOptions());
  const page = await browser.newPage();
  await page.setContent(`<!doctype html><style>${STYLE}</style>${images.join('')}`);
  await page.locator('body').screenshot({ path: OUTPUT_PATH, omitBackground: true });
  await browser.close();
}

void generateReadmeImage();
