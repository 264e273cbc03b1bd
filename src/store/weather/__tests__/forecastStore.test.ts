import { HOUR_MS, MINUTE_MS } from '@/domain/time/durations';

import { createFakeServices, type FakeServices } from '../../../../dev/fakes/createFakeServices';
import { discardStores } from '../../defineStore';
import { getForecastKey } from '../forecastStorage';
import { getForecastStore } from '../forecastStore';

const LISBON = { lat: 38.722252, lon: -9.139337 };
const PORTO = { lat: 41.15, lon: -8.61 };

let services: FakeServices;

async function loadEntry(coordinates = LISBON, fetchPolicy: 'never' | 'whenAged' | 'always' = 'whenAged') {
  const store = getForecastStore(services);
  await store.getState().load(coordinates, fetchPolicy);
  return store.getState().entries[getForecastKey(coordinates)];
}

beforeEach(() => {
  services = createFakeServices();
});

it('passes only rounded coordinates to the service', async () => {
  await loadEntry();
  expect(services.forecast.requests).toEqual([{ lat: 38.72, lon: -9.14 }]);
});

it.each([
  [59, 1],
  [60, 2],
])('after %d minutes has made %d requests', async (ageMinutes, expectedCount) => {
  await loadEntry();
  services.clock.advance(ageMinutes * MINUTE_MS);
  await loadEntry();
  expect(services.forecast.requests).toHaveLength(expectedCount);
});

it('fetches a fresh forecast again with the policy "always"', async () => {
  await loadEntry();
  await loadEntry(LISBON, 'always');
  expect(services.forecast.requests).toHaveLength(2);
});

it('makes one request for concurrent loads', async () => {
  await Promise.all([loadEntry(), loadEntry()]);
  expect(services.forecast.requests).toHaveLength(1);
});

it('makes no request without a forecast URL', async () => {
  services.forecast.isConfigured = false;
  await loadEntry();
  expect(services.forecast.requests).toEqual([]);
});

it('reads the cache after a restart', async () => {
  const entry = await loadEntry();
  discardStores(services);
  expect(await loadEntry(LISBON, 'never')).toEqual(entry);
});

it("does not use one location's cache for another", async () => {
  await loadEntry();
  expect((await loadEntry(PORTO, 'never'))?.cache).toBeNull();
});

it('keeps the cache when a fetch fails', async () => {
  const entry = await loadEntry();
  services.forecast.failure = 'rateLimited';
  expect(await loadEntry(LISBON, 'always')).toEqual({ ...entry, failure: 'rateLimited' });
});

it('fetches when the stored cache is corrupt', async () => {
  await services.storage.setItem(getForecastKey(LISBON), '{"hours":');
  expect((await loadEntry())?.cache).not.toBeNull();
});

it('shows a forecast that it could not store', async () => {
  services.storage.remainingWriteCount = 0;
  expect(await loadEntry()).toMatchObject({ cache: { lat: 38.72 }, failure: null });
});

it('removes the expired cache of another location', async () => {
  await loadEntry();
  services.clock.advance(48 * HOUR_MS);
  await loadEntry(PORTO);
  expect(await services.storage.getAllKeys()).toEqual([getForecastKey(PORTO)]);
});
