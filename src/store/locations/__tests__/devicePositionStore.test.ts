import { createFakeServices, type FakeServices } from '../../../../dev/fakes/createFakeServices';
import { getDevicePositionStore } from '../devicePositionStore';
import { getLocationSelectionStore, selectLocation } from '../locationSelectionStore';

const TOKYO = { label: 'Tokyo', lat: 35.69, lon: 139.69, timeZone: 'Asia/Tokyo' };

let services: FakeServices;

async function refreshLocation() {
  await getDevicePositionStore(services).getState().refresh();
  return getLocationSelectionStore(services).getState().value.location;
}

beforeEach(() => {
  services = createFakeServices();
  services.positioning.permission = 'granted';
});

it('never asks for the permission during a refresh', async () => {
  services.positioning.permission = 'undetermined';
  await refreshLocation();
  expect(services.positioning.permissionRequestCount).toBe(0);
});

it('follows the device to another city and time zone', async () => {
  await refreshLocation();
  services.positioning.position = TOKYO;
  expect(await refreshLocation()).toEqual(TOKYO);
});

it('keeps the location after a move of 2 km', async () => {
  const location = await refreshLocation();
  services.positioning.position = { lat: 38.74, lon: -9.14 };
  expect(await refreshLocation()).toBe(location);
});

it('keeps the last position after a timeout', async () => {
  const location = await refreshLocation();
  services.positioning.failure = 'timeout';
  expect(await refreshLocation()).toBe(location);
});

it('keeps a chosen location', async () => {
  await selectLocation(services, TOKYO);
  expect(await refreshLocation()).toEqual(TOKYO);
});

it('keeps a location that was chosen while the position was being read', async () => {
  services.positioning.getPosition = async () => {
    await selectLocation(services, TOKYO);
    return services.positioning.position;
  };
  expect(await refreshLocation()).toEqual(TOKYO);
});
