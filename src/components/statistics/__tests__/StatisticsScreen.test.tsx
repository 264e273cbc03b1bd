import { fireEvent, screen } from '@testing-library/react-native';

import {
  createLensFixture,
  createPhotoFixture,
  createSessionFixture,
} from '../../../../test/fixtures/records';
import { advanceTimers, press, renderApp } from '../../../../test/renderApp';

const lens = createLensFixture();
const sessions = [
  createSessionFixture({ title: 'August shoot', gearIds: [lens.id] }),
  createSessionFixture({ title: 'June shoot', startAt: Date.parse('2027-06-10T12:00Z') }),
];
const photos = [5, 4, 2, undefined].map((rating) => createPhotoFixture({ rating, gearIds: [lens.id] }));

function renderStatistics(
  records: NonNullable<Parameters<typeof renderApp>[1]>['records'] = { gear: [lens], sessions, photos },
) {
  return renderApp('/statistics', { isPro: true, records });
}

function listShownTitles(): string[] {
  return screen.queryAllByText(/ shoot$/).map(({ props }) => props.children);
}

test('a free user is offered Pro', async () => {
  const { getPathname } = await renderApp('/statistics');
  await press('See Fieldstop Pro');

  expect(getPathname()).toBe('/pro');
});

test('shows the keeper rate', async () => {
  await renderStatistics();

  expect(screen.getByText('67%')).toBeVisible();
});

test('a chart has a text alternative for the chosen period', async () => {
  await renderStatistics();
  await press('3 months');

  const name = 'Sessions per month. June 2027: 1 session. July 2027: 0 sessions. August 2027: 1 session';
  expect(screen.getByRole('img', { name })).toBeVisible();
});

test("a month's bar opens its sessions", async () => {
  await renderStatistics();
  await press('3 months');
  fireEvent.press(screen.getByText('Jun'));
  await advanceTimers();

  expect(listShownTitles()).toEqual(['June shoot']);
});

test("a month's row opens its sessions", async () => {
  await renderStatistics();
  await press('Show months as a list');
  await press('June 2027: 1 session');

  expect(listShownTitles()).toEqual(['June shoot']);
});

test('a lens opens its sessions', async () => {
  await renderStatistics();
  await press(/XF 56mm.*: 4 photos/);

  expect(listShownTitles()).toEqual(['August shoot']);
});

test('a lens without sessions opens its photos in the gallery', async () => {
  await renderStatistics({ gear: [lens], photos });
  await press(/^Most-used lens/);

  expect(screen.getByRole('button', { name: 'Clear 56mm' })).toBeVisible();
});

test('says what to add when there are no photos', async () => {
  await renderStatistics({ sessions });

  expect(screen.getByRole('button', { name: 'Import photos' })).toBeVisible();
  expect(screen.queryByText(/NaN|Infinity/)).toBeNull();
});

test('an empty period offers all time', async () => {
  await renderStatistics({ sessions: [createSessionFixture({ startAt: Date.parse('2020-05-05T12:00Z') })] });
  await press('Show all time');

  expect(screen.getByRole('img', { name: /May 2020: 1 session/ })).toBeVisible();
});
