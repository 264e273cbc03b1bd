import type { Page } from '@playwright/test';

import { captureScreen } from './captureScreen';

const firstRun = { path: '/', preferences: { hasSeenIntroduction: false } };

async function pressButtons(page: Page, ...names: string[]) {
  for (const name of names) await page.getByRole('button', { name }).click();
}

captureScreen('welcome', { ...firstRun, act: (page) => page.getByText('Get started').waitFor() });
captureScreen('welcome-location', { ...firstRun, act: (page) => pressButtons(page, 'Get started') });
captureScreen('welcome-gear', { ...firstRun, act: (page) => pressButtons(page, 'Get started', 'Not now') });
