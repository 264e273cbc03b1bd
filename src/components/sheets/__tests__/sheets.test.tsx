import { screen } from '@testing-library/react-native';

import { loadRecords } from '@/store/records/editRecords';

import { createRequestFixture, createSheetFixture } from '../../../../test/fixtures/records';
import { readSetting } from '../../../../test/readAdvice';
import { press, renderApp, typeText } from '../../../../test/renderApp';

const request = createRequestFixture({
  subject: 'water',
  intent: 'blur',
  support: 'tripod',
  ndStops: 7,
  overrides: { shutterS: 2 },
});
const sheet = createSheetFixture({ requestId: request.id, shutterS: 1 / 3 });
const records = { requests: [request], sheets: [sheet] };

describe('detail', () => {
  test('shows a dash for a setting that the photo lacked', async () => {
    const photoSheet = createSheetFixture({ sourcePhotoId: 'not-stored', afMode: null });
    await renderApp(`/sheets/${photoSheet.id}`, { records: { sheets: [photoSheet] } });

    expect(screen.getByLabelText('Autofocus: —')).toBeVisible();
  });

  test('reopens its request in the assistant', async () => {
    await renderApp(`/sheets/${sheet.id}`, { records });
    await press('Open in assistant');

    expect([readSetting('Shutter'), readSetting('Aperture')]).toEqual(['2 s', 'f/22']);
  });

  test('a reopened result leads on to the form from another tab', async () => {
    const { getPathname } = await renderApp('/journal?section=sheets', { records });
    await press(/^Harbour at noon/);
    await press('Open in assistant');
    await press(/^Generic gear/);

    expect(getPathname()).toBe('/assistant');
  });

  test('Delete removes the sheet and its request', async () => {
    const { services } = await renderApp(`/sheets/${sheet.id}`, { records });
    await press('Delete sheet');

    expect([await loadRecords(services, 'sheets'), await loadRecords(services, 'requests')]).toEqual([
      [],
      [],
    ]);
  });

  test('Undo brings both back', async () => {
    const { services } = await renderApp(`/sheets/${sheet.id}`, { records });
    await press('Delete sheet');
    await press('Undo');

    expect([await loadRecords(services, 'sheets'), await loadRecords(services, 'requests')]).toMatchObject([
      [{ id: sheet.id }],
      [{ id: request.id }],
    ]);
  });
});

describe('editor', () => {
  const editUrl = `/sheets/edit?id=${sheet.id}`;

  test('saves an edited value and leaves the others exact', async () => {
    const { services } = await renderApp(editUrl, { records });
    await typeText('Aperture', 'f/2,8');
    await press('Save');

    expect(await loadRecords(services, 'sheets')).toMatchObject([{ aperture: 2.8, shutterS: 1 / 3 }]);
  });

  test('creates a sheet from a blank form', async () => {
    const { services } = await renderApp('/sheets/edit');
    await typeText('Name', 'Fireworks');
    await typeText('Shutter', '4"');
    await press('Manual');
    await press('Save');

    expect(await loadRecords(services, 'sheets')).toMatchObject([
      { name: 'Fireworks', shutterS: 4, afMode: 'manual', iso: null },
    ]);
  });

  test.each([
    ['Aperture', '0', 'Enter 0.5 or more.'],
    ['Name', ' ', 'Give the sheet a name.'],
  ])('refuses %s "%s" with a message', async (label, text, expectedMessage) => {
    const { services } = await renderApp(editUrl, { records });
    await typeText(label, text);
    await press('Save');

    expect(screen.getByText(expectedMessage)).toBeVisible();
    expect(await loadRecords(services, 'sheets')).toEqual([sheet]);
  });

  test('a failed write keeps the typed text', async () => {
    const { services } = await renderApp(editUrl, { records });
    services.storage.remainingWriteCount = 0;
    await typeText('Name', 'Falls');
    await press('Save');

    expect(screen.getByText(/^Couldn’t save/)).toBeVisible();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Falls');
  });

  test('asks before discarding an edit', async () => {
    await renderApp(`/sheets/${sheet.id}`, { records });
    await press('Edit');
    await typeText('Name', 'Falls');
    await press('Close');

    expect(screen.getByText('Discard your changes?')).toBeVisible();
  });
});

describe('list', () => {
  test('an empty list leads to the assistant', async () => {
    const { getPathname } = await renderApp('/journal?section=sheets');
    await press('Ask the assistant');

    expect(getPathname()).toBe('/assistant');
  });

  test('search ignores case and accents', async () => {
    const sheets = ['Évora', 'One', 'Two', 'Three', 'Four', 'Five', 'Six'].map((name) =>
      createSheetFixture({ name }),
    );
    await renderApp('/journal?section=sheets', { records: { sheets } });
    await typeText('Search your sheets', 'evo');

    expect(screen.getAllByRole('button', { name: /ISO 100/ })).toHaveLength(1);
  });
});
