import { fireEvent, screen } from '@testing-library/react-native';

import { loadRecords } from '@/store/records/editRecords';

import {
  createLensFixture,
  createPhotoFixture,
  createRequestFixture,
  createSessionFixture,
  createSheetFixture,
} from '../../../../test/fixtures/records';
import { advanceTimers, pickDateTime, press, renderApp, typeText } from '../../../../test/renderApp';

const lens = createLensFixture();
const sheet = createSheetFixture();
const photo = createPhotoFixture();
const cliffs = createSessionFixture({ title: 'Shoot: cliffs', rating: 5, gearIds: [lens.id] });
const market = createSessionFixture({
  title: 'Shoot: market',
  genre: 'street',
  rating: 4,
  startAt: Date.parse('2027-06-10T05:00+09:00'),
  timeZone: 'Asia/Tokyo',
  place: { label: 'Tokyo', lat: 35.68, lon: 139.69 },
});
const records = { gear: [lens], sheets: [sheet], photos: [photo], sessions: [cliffs, market] };

function listShownTitles(): string[] {
  return screen.queryAllByText(/^Shoot: /).map(({ props }) => props.children);
}

async function runRowAction(actionName: 'edit' | 'delete') {
  fireEvent(screen.getByRole('button', { name: /Shoot: market/ }), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
  await advanceTimers();
}

describe('list', () => {
  test('groups sessions by month', async () => {
    await renderApp('/journal', { records });

    expect(screen.getAllByText(/ 2027$|^Shoot: /).map(({ props }) => props.children)).toEqual([
      'August 2027',
      cliffs.title,
      'June 2027',
      market.title,
    ]);
  });

  test.each([
    ['Place', /^Tokyo/, market],
    ['Genre', /^Street/, market],
    ['Rating', /^5 stars/, cliffs],
    ['Dates', 'Last 30 days', cliffs],
  ])('filters by %s', async (filterName, choiceName, expected) => {
    await renderApp('/journal', { records });
    await press(filterName);
    await press(choiceName);

    expect(listShownTitles()).toEqual([expected.title]);
  });

  test('filters up to a picked date', async () => {
    await renderApp('/journal', { records });
    await press('Dates');
    await press('Choose dates');
    await pickDateTime(/^To:/, '2027-06-10');

    expect(listShownTitles()).toEqual([market.title]);
  });

  test('an empty result offers Clear filters', async () => {
    await renderApp(`/sessions?gearId=${lens.id}`, { records });
    await press('Search');
    await typeText('Search sessions', 'tokyo');
    await press('Clear filters');

    expect(listShownTitles()).toHaveLength(2);
  });

  test("a row's Edit opens the editor", async () => {
    await renderApp('/journal', { records });
    await runRowAction('edit');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue(market.title);
  });

  test("a row's Delete can be undone", async () => {
    await renderApp('/journal', { records });
    await runRowAction('delete');
    expect(listShownTitles()).toEqual([cliffs.title]);
    await press('Undo');

    expect(listShownTitles()).toHaveLength(2);
  });

  test('the add button follows the section', async () => {
    const { getPathname } = await renderApp('/journal', { records });
    await press('Sheets');
    await press('New sheet');

    expect(getPathname()).toBe('/sheets/edit');
  });
});

describe('detail', () => {
  test("shows a trip's time as it read there", async () => {
    await renderApp(`/sessions/${market.id}`, { records });

    expect(screen.getByText('Thu 10 Jun 2027 · 05:00')).toBeVisible();
    expect(screen.getByText('Local time in Tokyo (UTC+9)')).toBeVisible();
  });

  test('shows the light of that moment', async () => {
    await renderApp(`/sessions/${market.id}`, { records });

    expect(screen.getByText(/^Sun [56]° high/)).toBeVisible();
  });

  test('opens without its deleted gear, sheets and photos', async () => {
    const session = {
      ...cliffs,
      gearIds: ['deleted', lens.id],
      sheetIds: ['deleted'],
      photoIds: ['deleted', photo.id],
    };
    await renderApp(`/sessions/${session.id}`, { records: { ...records, sessions: [session] } });

    expect(screen.getByText('1 photo')).toBeVisible();
  });

  test('stores a rating at once', async () => {
    const { services } = await renderApp(`/sessions/${cliffs.id}`, { records: { sessions: [cliffs] } });
    await press('2 stars');

    expect(await loadRecords(services, 'sessions')).toMatchObject([{ rating: 2 }]);
  });

  test('links a chosen sheet', async () => {
    const { services } = await renderApp(`/sessions/${cliffs.id}`, {
      records: { ...records, sessions: [cliffs] },
    });
    await press('Choose sheets');
    await press(/Harbour at noon/, 'checkbox');
    await press('Done');

    expect(await loadRecords(services, 'sessions')).toMatchObject([{ sheetIds: [sheet.id] }]);
  });

  test('keeps the chosen sheet after a failed save', async () => {
    const { services } = await renderApp(`/sessions/${cliffs.id}`, { records });
    services.storage.remainingWriteCount = 0;
    services.logError = jest.fn();
    await press('Choose sheets');
    await press(/Harbour at noon/, 'checkbox');
    await press('Done');
    await press('Choose sheets');

    expect(screen.getByRole('checkbox', { name: /Harbour at noon/ })).toBeChecked();
  });

  test('unlinks a deselected photo', async () => {
    const sessions = [{ ...cliffs, photoIds: [photo.id] }];
    const { services } = await renderApp(`/sessions/${cliffs.id}`, { records: { ...records, sessions } });
    await press('Choose photos');
    await press(/^Photo of 1 Aug/, 'checkbox');
    await press('Done');

    expect(await loadRecords(services, 'sessions')).toMatchObject([{ photoIds: [] }]);
  });

  test('Delete leaves the linked photos and sheets', async () => {
    const sessions = [{ ...cliffs, photoIds: [photo.id], sheetIds: [sheet.id] }];
    const { services } = await renderApp(`/sessions/${cliffs.id}`, { records: { ...records, sessions } });
    await press('Delete session');

    const collections = await Promise.all(
      (['sessions', 'photos', 'sheets'] as const).map((name) => loadRecords(services, name)),
    );
    expect(collections.map(({ length }) => length)).toEqual([0, 1, 1]);
  });
});

describe('attach', () => {
  test.each([
    [`sheetId=${sheet.id}`, { sheetIds: [sheet.id] }],
    [`photoIds=${photo.id},deleted`, { photoIds: [photo.id] }],
  ])('links %s to the picked session', async (query, expected) => {
    const { services } = await renderApp(`/sessions/attach?${query}`, {
      records: { ...records, sessions: [market] },
    });
    await press(/Shoot: market/);

    expect(await loadRecords(services, 'sessions')).toMatchObject([expected]);
  });

  test("opens the editor with a sheet's subject when there is no session", async () => {
    const request = createRequestFixture({ subject: 'macro' });
    const { services } = await renderApp(`/sessions/attach?sheetId=${sheet.id}`, {
      records: { requests: [request], sheets: [{ ...sheet, requestId: request.id }] },
    });
    await press('Save');

    expect(await loadRecords(services, 'sessions')).toMatchObject([{ genre: 'macro', sheetIds: [sheet.id] }]);
  });

  test('says so when the sheet is deleted', async () => {
    await renderApp('/sessions/attach?sheetId=deleted', { records });

    expect(screen.getByText('This is no longer here')).toBeVisible();
  });
});

describe('gear detail', () => {
  test("leads to the item's sessions", async () => {
    await renderApp(`/gear/${lens.id}`, { records });
    await press(/^See all/);

    expect(listShownTitles()).toEqual([cliffs.title]);
  });
});
