import type { Page } from '@playwright/test';

import { createLocationFixture } from '../fixtures/records';
import { captureScreen } from './captureScreen';

const path = '/locations';
const records = {
  locations: [
    createLocationFixture({
      label: 'Kirkjufellsfoss, lower viewpoint by the old stone bridge',
      lat: 64.9261,
      lon: -23.3115,
      timeZone: 'Atlantic/Reykjavik',
    }),
    createLocationFixture({ id: 'tokyo', label: 'Tokyo', lat: 35.69, lon: 139.69, timeZone: 'Asia/Tokyo' }),
    createLocationFixture({ label: 'Tromsø', lat: 69.65, lon: 18.96, timeZone: 'Europe/Oslo' }),
  ],
};

const searchFor = (query: string) => (page: Page) => page.getByLabel('City or coordinates').fill(query);

captureScreen('locations-list', {
  path,
  records,
  prepare: ({ services }) => (services.positioning.permission = 'granted'),
});
captureScreen('locations-refused', {
  path,
  prepare: ({ services }) => (services.positioning.permission = 'denied'),
});
captureScreen('locations-timeout', {
  path,
  prepare: ({ services }) => (services.positioning.failure = 'timeout'),
  act: (page) => page.getByRole('button', { name: 'My position' }).click(),
});
captureScreen('locations-search', { path, records, act: searchFor('tro') });
captureScreen('locations-no-match', { path, act: searchFor('atlantis bay') });
captureScreen('locations-coordinates', { path, act: searchFor(`64°15'21"N 21°07'48"W`) });
captureScreen('locations-editor', { path: '/locations/edit?id=tokyo', records });
captureScreen('locations-time-zone', {
  path: '/locations/edit?coordinates=38.88,-7.05',
  act: (page) => page.getByRole('button', { name: /^Time zone:/ }).click(),
});
