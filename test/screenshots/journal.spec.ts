import type { Page } from '@playwright/test';

import type { Preview } from '../../dev/browser/startBrowserPreview';
import { createLensFixture, createSessionFixture } from '../fixtures/records';
import { captureScreen } from './captureScreen';

function pressButtons(...names: (string | RegExp)[]) {
  return async (page: Page) => {
    for (const name of names) await page.getByRole('button', { name, exact: true }).last().click();
  };
}

function grantLocation({ services }: Preview) {
  services.positioning.permission = 'granted';
}

const typical = { isPro: true, sampleData: 'typical' } as const;
const longLens = createLensFixture({
  model: 'XF 150-600mm f/5.6-8 R LM OIS WR with the 1.4x teleconverter fitted',
});
const sessionsWithoutPhotos = {
  gear: [longLens],
  sessions: [
    createSessionFixture({
      id: 'long',
      title:
        'The long walk along the northern ridge to wait for the aurora, with everyone from the camera club',
      startAt: Date.parse('2027-08-03T21:10:00Z'),
      timeZone: 'Europe/Oslo',
      place: { label: 'Fjellheisen upper station, Tromsø, Troms og Finnmark', lat: 69.64, lon: 18.99 },
      genre: 'nightSky',
      gearIds: [longLens.id],
      notes:
        'Too bright for stars in August.\nCome back in October, and bring the wide lens and a second battery.',
      rating: 2,
    }),
    createSessionFixture({ title: 'Harbour at noon' }),
    createSessionFixture({
      title: 'Milky Way',
      genre: 'nightSky',
      startAt: Date.parse('2027-07-05T01:00:00Z'),
      rating: 5,
    }),
    createSessionFixture({
      id: 'bare',
      title: 'Studio',
      genre: 'portrait',
      startAt: Date.parse('2027-07-02T10:00:00Z'),
      place: { label: '' },
    }),
  ],
};

captureScreen('journal-list', { path: '/journal', ...typical });
captureScreen('journal-large', { path: '/journal', isPro: true, sampleData: 'large' });
captureScreen('journal-empty', { path: '/journal' });
captureScreen('journal-without-photos', { path: '/journal', isPro: true, records: sessionsWithoutPhotos });
captureScreen('journal-free', { path: '/journal', sampleData: 'small' });
captureScreen('journal-gear-choices', {
  path: '/journal',
  ...typical,
  act: (page) => page.getByRole('button', { name: 'Gear', exact: true }).first().click(),
});
captureScreen('journal-custom-dates', {
  path: '/journal',
  ...typical,
  act: pressButtons('Dates', 'Choose dates'),
});
captureScreen('journal-filtered', {
  path: '/sessions?gearId=z-24-70&startDate=2027-06-01&endDate=2027-08-31',
  ...typical,
});
captureScreen('journal-no-match', {
  path: '/journal',
  ...typical,
  async act(page) {
    await pressButtons('Search')(page);
    await page.getByRole('searchbox').fill('volcano');
  },
});
captureScreen('journal-draft', {
  path: '/sessions/edit',
  sampleData: 'small',
  async act(page) {
    await page.getByLabel('Title').fill('Dunes at dawn');
    await page.waitForTimeout(1000);
    await page.goto('/journal');
    await page.getByText('Unsaved session').waitFor();
  },
});

captureScreen('session-detail', { path: '/sessions/session-0', ...typical, height: 1500 });
captureScreen('session-detail-long', {
  path: '/sessions/long',
  records: sessionsWithoutPhotos,
  height: 1300,
});
captureScreen('session-detail-bare', { path: '/sessions/bare', records: sessionsWithoutPhotos });
captureScreen('session-deleted', { path: '/sessions/missing' });
captureScreen('session-photo-picker', {
  path: '/sessions/session-0',
  ...typical,
  act: pressButtons('Choose photos'),
});
captureScreen('session-sheet-picker', {
  path: '/sessions/session-0',
  ...typical,
  act: pressButtons('Choose sheets'),
});

captureScreen('session-new', { path: '/sessions/edit', ...typical, prepare: grantLocation, height: 1500 });
captureScreen('session-new-first', { path: '/sessions/edit', height: 1200 });
captureScreen('session-new-at-limit', {
  path: '/sessions/edit',
  sampleData: 'small',
  prepare: grantLocation,
});
captureScreen('session-edit-weather', {
  path: '/sessions/edit?id=session-0',
  ...typical,
  height: 1750,
  async act(page) {
    await pressButtons('Edit weather')(page);
    await page.getByLabel('Cloud').fill('140');
    await pressButtons('Save')(page);
  },
});

captureScreen('session-attach', { path: '/sessions/attach?photoIds=photo-4,photo-5', ...typical });
