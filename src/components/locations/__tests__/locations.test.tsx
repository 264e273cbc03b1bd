import { screen } from '@testing-library/react-native';

import { getLocationSelectionStore } from '@/store/locations/locationSelectionStore';
import { loadRecords } from '@/store/records/editRecords';

import { createFakeServices, type FakeServices } from '../../../../dev/fakes/createFakeServices';
import { createLocationFixture } from '../../../../test/fixtures/records';
import { advanceTimers, press, renderApp, restartApp, typeText } from '../../../../test/renderApp';

const SEARCH_LABEL = 'City or coordinates';
const TOKYO = { label: 'Tokyo', lat: 35.69, lon: 139.69, timeZone: 'Asia/Tokyo' };

let services: FakeServices;

const getSelectedLocation = () => getLocationSelectionStore(services).getState().value.location;

function renderWithTokyo(url: string) {
  return renderApp(url, {
    services,
    records: { locations: [createLocationFixture({ id: 'tokyo', ...TOKYO })] },
  });
}

beforeEach(() => {
  services = createFakeServices();
});

describe('prompt', () => {
  it('explains before the system asks', async () => {
    await renderApp('/', { services });
    expect(screen.getByText('Where are you shooting?')).toBeOnTheScreen();
    expect(services.positioning.permissionRequestCount).toBe(0);
  });

  it('selects the device position', async () => {
    await renderApp('/', { services });
    await press('Use my position');
    expect(getSelectedLocation()).toMatchObject({ label: 'Lisbon', timeZone: 'Europe/Lisbon' });
  });

  it('opens the picker when the permission is refused', async () => {
    services.positioning.grantsRequest = false;
    const { getPathname } = await renderApp('/', { services });
    await press('Use my position');
    expect(getPathname()).toBe('/locations');
  });

  it('explains a timeout', async () => {
    services.positioning.failure = 'timeout';
    await renderApp('/', { services });
    await press('Use my position');
    expect(screen.getByText(/took too long/)).toBeOnTheScreen();
  });

  it('gives way to a saved location when the permission is denied', async () => {
    services.positioning.permission = 'denied';
    await renderWithTokyo('/');
    expect(screen.getByText('Tokyo')).toBeOnTheScreen();
  });
});

describe('picker', () => {
  it('keeps a chosen city across a restart', async () => {
    await renderApp('/locations', { services });
    await typeText(SEARCH_LABEL, 'tromso');
    await press('Tromsø, Norway');
    await restartApp(services, '/locations');
    expect(screen.getByRole('button', { name: /^Tromsø/, selected: true })).toBeOnTheScreen();
  });

  it('does not save a city twice', async () => {
    await renderWithTokyo('/locations');
    await typeText(SEARCH_LABEL, 'tokyo');
    await press('Tokyo, Japan');
    expect(await loadRecords(services, 'locations')).toHaveLength(1);
  });

  it('ignores a position that arrives after a saved location was chosen', async () => {
    services.positioning.delayMs = 5000;
    await renderWithTokyo('/locations');
    await press('My position');
    await press(/^Tokyo/);
    await advanceTimers(5000);
    expect(getSelectedLocation()).toEqual(TOKYO);
  });

  it('saves pasted coordinates with a name and their time zone', async () => {
    await renderApp('/locations', { services });
    await typeText(SEARCH_LABEL, `64°15'N 21°07'30"W`);
    await press(/^64\.25° N, 21\.125° W/);
    await typeText('Name', 'Þingvellir');
    await press('Save place');
    expect(getSelectedLocation()).toEqual({
      label: 'Þingvellir',
      lat: 64.25,
      lon: -21.125,
      timeZone: 'Atlantic/Reykjavik',
    });
  });

  it('explains swapped coordinates', async () => {
    await renderApp('/locations', { services });
    await typeText(SEARCH_LABEL, '139.69, 35.68');
    expect(screen.getByText(/The latitude comes first/)).toBeOnTheScreen();
  });
});

describe('editor', () => {
  it('corrects the time zone', async () => {
    await renderWithTokyo('/locations/edit?id=tokyo');
    await press(/^Time zone:/);
    await typeText('City or time zone', 'kathmandu');
    await press(/^Kathmandu/);
    await press('Save place');
    expect(await loadRecords(services, 'locations')).toMatchObject([
      { ...TOKYO, timeZone: 'Asia/Kathmandu' },
    ]);
  });

  it('keeps a corrected time zone through a later edit', async () => {
    const location = createLocationFixture({ id: 'l1', timeZone: 'Europe/Madrid' });
    await renderApp('/locations/edit?id=l1', { services, records: { locations: [location] } });
    await typeText('Name', 'Border');
    await press('Save place');
    expect(await loadRecords(services, 'locations')).toMatchObject([
      { label: 'Border', timeZone: 'Europe/Madrid' },
    ]);
  });

  it('finds the time zone of new coordinates', async () => {
    await renderWithTokyo('/locations/edit?id=tokyo');
    await typeText('Coordinates', '51.5, -0.12');
    await press('Save place');
    expect(await loadRecords(services, 'locations')).toMatchObject([{ timeZone: 'Europe/London' }]);
  });

  it('refuses invalid coordinates', async () => {
    await renderWithTokyo('/locations/edit?id=tokyo');
    await typeText('Coordinates', '35.69, 200');
    await press('Save place');
    expect(screen.getByText('The longitude must be between -180 and 180.')).toBeOnTheScreen();
  });

  it('shows an edit of the active location on Home', async () => {
    await renderWithTokyo('/locations');
    await press(/^Tokyo/);
    await restartApp(services, '/locations/edit?id=tokyo');
    await typeText('Name', 'Shinjuku');
    await press('Save place');
    expect(screen.getByText('Shinjuku')).toBeOnTheScreen();
  });

  it('restores a deleted location with Undo', async () => {
    await renderWithTokyo('/locations/edit?id=tokyo');
    await press('Delete place');
    await press('Undo');
    expect(await loadRecords(services, 'locations')).toMatchObject([TOKYO]);
  });
});
