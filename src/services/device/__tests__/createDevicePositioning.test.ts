import * as Location from 'expo-location';

import { createDevicePositioning } from '../createDevicePositioning';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  getForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const library = Location as unknown as Record<keyof typeof Location, jest.Mock>;
const positioning = createDevicePositioning();

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers();
  library.getLastKnownPositionAsync.mockResolvedValue(null);
});

it.each([
  [{ status: 'granted', granted: true, canAskAgain: true, android: { accuracy: 'coarse' } }, 'granted'],
  [{ status: 'undetermined', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
])('reads the permission %j as %s', async (response, expected) => {
  library.getForegroundPermissionsAsync.mockResolvedValue(response);
  expect(await positioning.getPermission()).toBe(expected);
});

it('uses a last known position of at most 5 minutes', async () => {
  library.getLastKnownPositionAsync.mockResolvedValue({ coords: { latitude: 1, longitude: 2 } });
  expect(await positioning.getPosition()).toEqual({ lat: 1, lon: 2 });
  expect(library.getLastKnownPositionAsync).toHaveBeenCalledWith({ maxAge: 300_000 });
});

it('requests a position when none is known', async () => {
  library.getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: 3, longitude: 4 } });
  expect(await positioning.getPosition()).toEqual({ lat: 3, lon: 4 });
});

it('reports disabled location services as unavailable', async () => {
  library.getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'));
  await expect(positioning.getPosition()).rejects.toMatchObject({ reason: 'unavailable' });
});

it('times out after 15 seconds without a position', async () => {
  library.getCurrentPositionAsync.mockReturnValue(new Promise(() => undefined));
  const position = positioning.getPosition();
  jest.advanceTimersByTime(15_000);
  await expect(position).rejects.toMatchObject({ reason: 'timeout' });
});
