import type { Page } from '@playwright/test';

import type { PreviewOptions } from '../browser/openPreview';
import { createLocationFixture } from '../fixtures/records';
import { captureScreen } from './captureScreen';

const FULL_HEIGHT = 1850;

const lisbonOptions = {
  path: '/',
  sampleData: 'small',
  prepare: ({ services }) => (services.positioning.permission = 'granted'),
} satisfies PreviewOptions & { path: string };

/** With the position refused, Home shows the saved location. */
function createSavedLocationOptions(location: Parameters<typeof createLocationFixture>[0]) {
  return {
    path: '/',
    records: { locations: [createLocationFixture(location)] },
    prepare: ({ services }) => (services.positioning.permission = 'denied'),
  } satisfies PreviewOptions & { path: string };
}

const tromsoOptions = createSavedLocationOptions({
  label: 'Tromsø',
  lat: 69.65,
  lon: 18.96,
  timeZone: 'Europe/Oslo',
});

function waitForSky(page: Page) {
  return page.getByText('Next meteor shower').waitFor();
}

function setClock(isoTime: string) {
  return async (page: Page) => {
    await waitForSky(page);
    await page.evaluate((time) => {
      window.preview.services.clock.time = time;
      window.preview.services.appState.enterForeground();
    }, Date.parse(isoTime));
  };
}

async function scrubToSunset(page: Page) {
  await page.getByRole('slider', { name: 'Sun path' }).hover();
  await page.mouse.down();
  await page.mouse.move(303, 300, { steps: 5 });
  await page.mouse.up();
  await page.getByRole('button', { name: 'Back to now' }).waitFor();
}

async function planPerseidNight(page: Page) {
  await page.getByRole('button', { name: /^Change date/ }).click();
  await page.getByRole('button', { name: 'Thursday 12 August 2027', exact: true }).click();
}

captureScreen('home', { ...lisbonOptions, act: waitForSky });
captureScreen('home-full', { ...lisbonOptions, height: FULL_HEIGHT, act: waitForSky });
captureScreen('home-midday', { ...lisbonOptions, act: setClock('2027-08-06T13:10+01:00') });
captureScreen('home-blue-hour', { ...lisbonOptions, act: setClock('2027-08-06T21:04+01:00') });
captureScreen('home-dark-sky', { ...lisbonOptions, act: setClock('2027-08-06T23:20+01:00') });
captureScreen('home-scrub', { ...lisbonOptions, act: scrubToSunset });
captureScreen('home-planned-date', { ...lisbonOptions, act: planPerseidNight });
captureScreen('home-polar-day', {
  ...tromsoOptions,
  height: FULL_HEIGHT,
  act: setClock('2027-06-21T23:30+02:00'),
});
captureScreen('home-polar-night', {
  ...tromsoOptions,
  height: FULL_HEIGHT,
  act: setClock('2027-12-21T09:00+01:00'),
});
captureScreen('home-long-name-12-hour', {
  ...createSavedLocationOptions({
    label: 'Kirkjufellsfoss, lower viewpoint by the old stone bridge',
    lat: 64.93,
    lon: -23.31,
    timeZone: 'Atlantic/Reykjavik',
  }),
  preferences: { uses24HourClock: false },
  height: FULL_HEIGHT,
  act: setClock('2027-05-10T10:30Z'),
});
captureScreen('home-no-location', {
  path: '/',
  act: (page) => page.getByText('with or without a signal').waitFor(),
});
captureScreen('home-location-refused', {
  path: '/',
  prepare: ({ services }) => (services.positioning.permission = 'denied'),
});
captureScreen('home-offline', {
  ...lisbonOptions,
  prepare: ({ services }) => {
    services.positioning.permission = 'granted';
    services.connectivity.isOnline = false;
    services.forecast.failure = 'unreachable';
  },
  act: waitForSky,
});
captureScreen('home-locating', {
  path: '/',
  prepare: ({ services }) => Object.assign(services.positioning, { permission: 'granted', delayMs: 1e6 }),
});
