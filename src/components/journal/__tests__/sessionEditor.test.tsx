import { act, screen } from '@testing-library/react-native';

import { loadRecords, updateRecord } from '@/store/records/editRecords';

import { createFakeServices, type FakeServices } from '../../../../dev/fakes/createFakeServices';
import {
  createLensFixture,
  createLocationFixture,
  createPhotoFixture,
  createSessionFixture,
  createSheetFixture,
} from '../../../../test/fixtures/records';
import {
  advanceTimers,
  pickDateTime,
  press,
  renderApp,
  restartApp,
  typeText,
} from '../../../../test/renderApp';

const NEW_URL = '/sessions/edit';
const lens = createLensFixture();
const session = createSessionFixture({ gearIds: [lens.id] });
const EDIT_URL = `/sessions/edit?id=${session.id}`;

function createLocatedServices(): FakeServices {
  const services = createFakeServices();
  services.positioning.permission = 'granted';
  return services;
}

async function loadLatestSession(services: FakeServices) {
  return (await loadRecords(services, 'sessions')).at(-1);
}

describe('a new session', () => {
  test('saves in one tap with the time, the place, the last gear and the weather', async () => {
    const services = createLocatedServices();
    services.forecast.overrides = { tempC: 17 };
    await renderApp(NEW_URL, { services, records: { gear: [lens], sessions: [session] } });
    await press('Save');

    expect(await loadLatestSession(services)).toMatchObject({
      title: 'Landscape · Lisbon',
      startAt: services.clock.now(),
      timeZone: 'Europe/Lisbon',
      place: { label: 'Lisbon', ...services.positioning.position },
      gearIds: [lens.id],
      weather: { tempC: 17 },
    });
  });

  test('saves what the user entered', async () => {
    const { services } = await renderApp(NEW_URL, { records: { gear: [lens] } });
    await typeText('Title', 'Terns');
    await typeText('Place', 'The salt pans');
    await pickDateTime(/^Date/, '2027-07-01');
    await pickDateTime(/^Time/, '06:15');
    await press(/^Genre/);
    await press('Wildlife');
    await press(/XF 56mm/, 'checkbox');
    await press('4 stars');
    await typeText('Notes', 'Low tide');
    await press('Save');

    expect(await loadLatestSession(services)).toMatchObject({
      title: 'Terns',
      place: { label: 'The salt pans' },
      startAt: Date.parse('2027-07-01T06:15+01:00'),
      genre: 'wildlife',
      gearIds: [],
      rating: 4,
      notes: 'Low tide',
    });
  });

  test('never asks for the location by itself', async () => {
    const { services } = await renderApp(NEW_URL);

    expect(services.positioning.permissionRequestCount).toBe(0);
  });

  test('keeps a typed place when the position arrives late', async () => {
    const services = createLocatedServices();
    services.positioning.delayMs = 5000;
    await renderApp(NEW_URL, { services });
    await typeText('Place', 'The pier');
    await advanceTimers(5000);
    await press('Save');

    expect((await loadLatestSession(services))?.place).toEqual({
      label: 'The pier',
      ...services.positioning.position,
    });
  });

  test('closes without a question when only the position filled itself in', async () => {
    const services = createLocatedServices();
    const { getPathname } = await renderApp(NEW_URL, { services });
    await press('Close');

    expect(getPathname()).toBe('/');
  });

  test('has no weather at a time that no forecast covers', async () => {
    const { services } = await renderApp(NEW_URL, { services: createLocatedServices() });
    await pickDateTime(/^Date/, '2027-07-01');
    await press('Save');

    expect((await loadLatestSession(services))?.weather).toBeUndefined();
  });

  test('keeps an edited reading beside the others of the forecast', async () => {
    const services = createLocatedServices();
    services.forecast.overrides = { windKmh: 30 };
    await renderApp(NEW_URL, { services });
    await press('Edit weather');
    await typeText('Temperature', '-2,5');
    await press('Save');

    expect((await loadLatestSession(services))?.weather).toMatchObject({ tempC: -2.5, windKmh: 30 });
  });

  test('can go back from invalid typed weather to the forecast', async () => {
    const services = createLocatedServices();
    services.forecast.overrides = { cloudCoverPct: 20 };
    await renderApp(NEW_URL, { services });
    await press('Edit weather');
    await typeText('Cloud', '140');
    await press('Save');
    expect(screen.getByText('Enter 100 or less.')).toBeVisible();
    await press('Use forecast');
    await press('Save');

    expect((await loadLatestSession(services))?.weather).toMatchObject({ cloudCoverPct: 20 });
  });

  test('takes the time, the position and the gear of its photos', async () => {
    const photo = createPhotoFixture({
      takenAt: '2027-04-02T05:40:00',
      lat: 35.0116,
      lon: 135.7681,
      gearIds: [lens.id],
    });
    const { services } = await renderApp(`${NEW_URL}?photoIds=${photo.id}`, {
      services: createLocatedServices(),
      records: { gear: [lens], photos: [photo] },
    });
    await press('Save');

    expect(await loadLatestSession(services)).toMatchObject({
      startAt: Date.parse('2027-04-02T05:40+09:00'),
      timeZone: 'Asia/Tokyo',
      place: { label: 'Kyoto' },
      gearIds: [lens.id],
      photoIds: [photo.id],
    });
  });

  test('keeps the input when the save fails', async () => {
    const { services } = await renderApp(NEW_URL);
    await typeText('Title', 'Terns');
    services.storage.remainingWriteCount = 0;
    services.logError = jest.fn();
    await press('Save');

    expect(screen.getByText(/^Couldn’t save/)).toBeVisible();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Terns');
  });
});

describe('an edit', () => {
  test.each([
    ['replaces the name of the previous position', session.place, 'Kyoto'],
    ['keeps a typed place', { label: 'The bamboo grove' }, 'The bamboo grove'],
  ])('with a picked position %s', async (_name, place, expectedLabel) => {
    const locations = [
      createLocationFixture({ label: 'Kyoto', lat: 35, lon: 135.8, timeZone: 'Asia/Tokyo' }),
    ];
    const { services } = await renderApp(EDIT_URL, {
      records: { locations, sessions: [{ ...session, place }] },
    });
    await press(/^Position:/);
    await press(/^Kyoto/);
    await press('Save');

    expect(await loadLatestSession(services)).toMatchObject({
      timeZone: 'Asia/Tokyo',
      place: { label: expectedLabel, lat: 35 },
    });
  });

  test('keeps a change that arrived while the editor was open', async () => {
    const { services } = await renderApp(EDIT_URL, { records: { sessions: [session] } });
    await typeText('Title', 'Renamed');
    await act(() => updateRecord(services, 'sessions', session.id, { rating: 5 }));
    await press('Save');

    expect(await loadLatestSession(services)).toMatchObject({
      title: 'Renamed',
      rating: 5,
      gearIds: [lens.id],
    });
  });
});

describe('a draft', () => {
  async function leaveDraft(url: string) {
    const { services } = await renderApp(url, { records: { sessions: [session] } });
    await typeText('Title', 'Half written');
    await restartApp(services, '/journal');
    await press('Continue');
    return services;
  }

  test.each([NEW_URL, EDIT_URL])('of %s survives the app being closed', async (url) => {
    await leaveDraft(url);

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Half written');
  });

  test.each([
    ['saving', ['Save']],
    ['discarding', ['Close', 'Discard']],
  ])('is gone after %s', async (_name, buttonNames) => {
    const services = await leaveDraft(NEW_URL);
    for (const name of buttonNames) await press(name);
    await restartApp(services, '/journal');

    expect(screen.queryByText('Unsaved session')).toBeNull();
  });

  test('can be replaced by the stored values', async () => {
    await leaveDraft(EDIT_URL);
    await press('Start again');
    await press('Discard');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue(session.title);
  });
});

describe('with 3 free sessions', () => {
  const sheet = createSheetFixture();
  const photo = createPhotoFixture();
  const records = {
    sessions: [session, createSessionFixture(), createSessionFixture()],
    sheets: [sheet],
    photos: [photo],
  };

  test.each(['/journal', `/sessions/attach?sheetId=${sheet.id}`, `/sessions/attach?photoIds=${photo.id}`])(
    'a fourth from %s opens the Pro screen and saves nothing',
    async (url) => {
      const { services, getPathname } = await renderApp(url, { records });
      await press('New session');
      await press('Save');

      expect([getPathname(), (await loadRecords(services, 'sessions')).length]).toEqual(['/pro', 3]);
    },
  );

  test('the input is still there after the Pro screen closes', async () => {
    await renderApp(NEW_URL, { records });
    await typeText('Title', 'The fourth');
    await press('Save');
    await press('Close');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('The fourth');
  });

  test('a stored session stays editable', async () => {
    const { services } = await renderApp(EDIT_URL, { records });
    await typeText('Title', 'Renamed');
    await press('Save');

    expect(await loadRecords(services, 'sessions')).toContainEqual(
      expect.objectContaining({ title: 'Renamed' }),
    );
  });
});
