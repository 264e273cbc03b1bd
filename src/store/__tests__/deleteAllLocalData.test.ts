import { createFakeServices, type FakeServices } from '../../../dev/fakes/createFakeServices';
import { deleteAllLocalData } from '../deleteAllLocalData';
import { getDevicePositionStore } from '../locations/devicePositionStore';
import { getForecastStore } from '../weather/forecastStore';

const RESPONSE_DELAY_MS = 20;

let services: FakeServices;

beforeEach(() => {
  services = createFakeServices();
});

it('does not store a position that was requested before the deletion', async () => {
  services.positioning.permission = 'granted';
  services.positioning.delayMs = RESPONSE_DELAY_MS;
  const refresh = getDevicePositionStore(services).getState().refresh();

  await deleteAllLocalData(services);
  await refresh;

  expect(await services.storage.getAllKeys()).toEqual([]);
});

it('does not cache a forecast that was requested before the deletion', async () => {
  services.forecast.delayMs = RESPONSE_DELAY_MS;
  const load = getForecastStore(services).getState().load({ lat: 38.72, lon: -9.14 }, 'always');

  await deleteAllLocalData(services);
  await load;

  expect(await services.storage.getAllKeys()).toEqual([]);
});
