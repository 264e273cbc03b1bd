import type { Page } from '@playwright/test';

import { captureScreen } from './captureScreen';

async function pressBuy(page: Page) {
  await page.getByRole('button', { name: /^Buy Pro/ }).click();
}

const path = '/pro?reason=body';

captureScreen('pro-offer', { path });
captureScreen('pro-loading', { path, prepare: ({ services }) => (services.billing.delayMs = 1e6) });
captureScreen('pro-unreachable', { path, prepare: ({ services }) => (services.billing.isReachable = false) });
captureScreen('pro-pending', {
  path,
  prepare: ({ services }) => (services.billing.nextOutcome = 'pending'),
  act: pressBuy,
});
captureScreen('pro-cancelled', {
  path,
  prepare: ({ services }) => (services.billing.nextOutcome = 'cancelled'),
  act: pressBuy,
});
captureScreen('pro-failed', {
  path,
  prepare: ({ services }) => (services.billing.nextOutcome = 'failed'),
  act: pressBuy,
});
captureScreen('pro-buying', {
  path,
  async act(page) {
    await page.getByRole('button', { name: /^Buy Pro/ }).waitFor();
    await page.evaluate(() => (window.preview.services.billing.delayMs = 1e6));
    await pressBuy(page);
  },
});
captureScreen('pro-nothing-to-restore', {
  path,
  act: (page) => page.getByRole('button', { name: 'Restore' }).click(),
});
captureScreen('pro-success', { path, act: pressBuy });
captureScreen('pro-owned', { path, isPro: true });
captureScreen('pro-refunded', {
  path,
  isPro: true,
  act: (page) => page.evaluate(() => window.preview.services.billing.refund()),
});
