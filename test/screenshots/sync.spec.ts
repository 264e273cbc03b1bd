import type { Page } from '@playwright/test';

import { createGearFixture } from '../fixtures/records';
import { captureScreen } from './captureScreen';

const path = '/settings';
const proOptions = { path, isPro: true, records: { gear: [createGearFixture(), createGearFixture()] } };

async function scrollToText(page: Page, text: string | RegExp) {
  await page
    .getByText(text)
    .first()
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

async function turnOnSync(page: Page, expectedText: string | RegExp = 'Up to date') {
  await page.getByRole('switch', { name: 'Sync across devices' }).click();
  await scrollToText(page, expectedText);
}

async function openDeleteDialog(page: Page) {
  await turnOnSync(page);
  await page.getByRole('button', { name: 'Delete cloud copy' }).click();
  await page.getByText('Delete your cloud copy?').waitFor();
}

captureScreen('sync-locked', { path, act: (page) => scrollToText(page, 'Sync across devices') });
captureScreen('sync-lock-sheet', {
  path,
  async act(page) {
    await page.getByRole('button', { name: /Sync across devices/ }).click();
    await page.getByRole('button', { name: 'Not now' }).waitFor();
  },
});
captureScreen('sync-unavailable', {
  ...proOptions,
  prepare: ({ services }) => (services.syncBackend.isConfigured = false),
  act: (page) => scrollToText(page, /^Sync isn’t available/),
});
captureScreen('sync-up-to-date', { ...proOptions, act: turnOnSync });
captureScreen('sync-progress', {
  ...proOptions,
  records: { gear: Array.from({ length: 520 }, () => createGearFixture()) },
  prepare: ({ services: { syncBackend } }) => {
    syncBackend.onRequest = () =>
      syncBackend.requestNames.length > 2 ? new Promise(() => undefined) : undefined;
  },
  act: (page) => turnOnSync(page, 'Sent 200 of 520 changes'),
});
captureScreen('sync-offline', {
  ...proOptions,
  prepare: ({ services }) => {
    services.connectivity.isOnline = false;
    services.syncBackend.failure = 'unreachable';
  },
  act: (page) => turnOnSync(page, '2 changes queued'),
});
captureScreen('sync-unreachable', {
  ...proOptions,
  prepare: ({ services }) => (services.syncBackend.failure = 'unreachable'),
  act: (page) => turnOnSync(page, 'Sync paused'),
});
captureScreen('sync-refunded', {
  ...proOptions,
  async act(page) {
    await turnOnSync(page);
    await page.evaluate(() => window.preview.services.billing.refund());
    await scrollToText(page, 'Sync paused');
  },
});
captureScreen('sync-delete-dialog', { ...proOptions, act: openDeleteDialog });
captureScreen('sync-deleted', {
  ...proOptions,
  async act(page) {
    await openDeleteDialog(page);
    await page.getByRole('button', { name: 'Delete cloud copy' }).last().click();
    await scrollToText(page, 'Cloud copy deleted');
  },
});
