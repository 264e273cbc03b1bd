import { act, screen } from '@testing-library/react-native';

import { HOUR_MS } from '@/domain/time/durations';
import { selectLocation } from '@/store/locations/locationSelectionStore';
import { getForecastStore } from '@/store/weather/forecastStore';

import { createFakeServices, type FakeServices } from '../../../../dev/fakes/createFakeServices';
import { advanceTimers, press, renderApp } from '../../../../test/renderApp';

const LISBON = { label: 'Lisbon', lat: 38.72, lon: -9.14, timeZone: 'Europe/Lisbon' };

let services: FakeServices;

async function renderOfflineWithCache(ageHours: number) {
  await getForecastStore(services).getState().load(LISBON, 'always');
  services.clock.advance(ageHours * HOUR_MS);
  services.connectivity.isOnline = false;
  await renderApp('/', { services });
}

beforeEach(async () => {
  services = createFakeServices();
  services.forecast.overrides = { tempC: 20, cloudCoverPct: 10, code: 0, windKmh: 16.1, visibilityKm: 24.14 };
  await selectLocation(services, LISBON);
});

it('shows 24 hours', async () => {
  await renderApp('/', { services });
  expect(screen.getAllByRole('button', { name: /Clear, 20°, 10% cloud/ })).toHaveLength(24);
});

it("shows an hour's details in the user's units", async () => {
  await renderApp('/', {
    services,
    preferences: { temperatureUnit: 'fahrenheit', distanceUnit: 'imperial' },
  });
  await press(/^Now, Clear, 68°/);
  expect(screen.getByText('10 mph')).toBeOnTheScreen();
  expect(screen.getByText('15 mi')).toBeOnTheScreen();
});

it('claims nothing about values that the forecast lacks', async () => {
  services.forecast.overrides = { tempC: null, cloudCoverPct: null, code: null };
  await renderApp('/', { services });
  expect(screen.getByLabelText('Now')).toBeOnTheScreen();
});

it('shows the minutes in a zone that is not a whole number of hours from UTC', async () => {
  await selectLocation(services, { label: 'Kathmandu', lat: 27.7, lon: 85.32, timeZone: 'Asia/Kathmandu' });
  await renderApp('/', { services });
  expect(screen.getByLabelText(/^00:45, Clear/)).toBeOnTheScreen();
});

it('shows no age under 1 hour', async () => {
  await renderOfflineWithCache(0.9);
  expect(screen.queryByText(/h old/)).toBeNull();
});

it('marks a forecast as stale from 6 hours', async () => {
  await renderOfflineWithCache(6);
  expect(screen.getByText('This forecast may be out of date.')).toBeOnTheScreen();
});

it('hides a forecast from 48 hours', async () => {
  await renderOfflineWithCache(48);
  expect(screen.getByText('You’re offline')).toBeOnTheScreen();
});

it('fetches on reconnection', async () => {
  await renderOfflineWithCache(3);
  act(() => services.connectivity.setOnline(true));
  await advanceTimers();
  expect(screen.queryByText('3 h old')).toBeNull();
});

it('fetches on return to the foreground after 1 hour', async () => {
  await renderApp('/', { services });
  services.clock.advance(HOUR_MS);
  act(() => services.appState.enterForeground());
  await advanceTimers();
  expect(services.forecast.requests).toHaveLength(2);
});

it('retries a failed request', async () => {
  services.forecast.failure = 'timeout';
  await renderApp('/', { services });
  services.forecast.failure = null;
  await press('Retry');
  expect(screen.getByText('Weather data by Open-Meteo.com')).toBeOnTheScreen();
});

it('explains a build without a forecast URL', async () => {
  services.forecast.isConfigured = false;
  await renderApp('/', { services });
  expect(screen.getByText('No forecast in this version')).toBeOnTheScreen();
});
