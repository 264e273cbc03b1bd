import { act, screen } from '@testing-library/react-native';

import { SECOND_MS } from '@/domain/time/durations';
import { addRecord, loadRecords } from '@/store/records/editRecords';

import { createFakeServices, type FakeServices } from '../../../../dev/fakes/createFakeServices';
import type { SeedRecords } from '../../../../dev/seedRecords';
import { createGearFixture, createReminderFixture } from '../../../../test/fixtures/records';
import { advanceTimers, press, renderApp, restartApp } from '../../../../test/renderApp';

const TOGGLE_NAME = 'Sync across devices';

async function turnOnSync() {
  await press(TOGGLE_NAME, 'switch');
  await advanceTimers(2 * SECOND_MS);
}

async function renderSyncedApp(records: SeedRecords = { gear: [createGearFixture()] }) {
  const { services } = await renderApp('/settings', { isPro: true, records });
  await turnOnSync();
  return services;
}

async function addGear(services: FakeServices) {
  await act(() => addRecord(services, 'gear', createGearFixture()));
  await advanceTimers(2 * SECOND_MS);
}

/** Replaces `first` with a new installation of the same buyer, which restores Pro and turns on sync. */
async function renderSecondPhone(first: FakeServices) {
  screen.unmount();
  const services = createFakeServices();
  services.billing = first.billing;
  services.syncBackend.server = first.syncBackend.server;
  services.notifications.permission = 'granted';
  await renderApp('/settings', { services });
  await press(/^Restore purchase/);
  await turnOnSync();
  return services;
}

it('leads a free user through the lock sheet to the Pro screen', async () => {
  const { getPathname } = await renderApp('/settings');

  await press(new RegExp(TOGGLE_NAME));
  await press('See Fieldstop Pro');

  expect(getPathname()).toBe('/pro');
});

it('says that a build without a server has no sync', async () => {
  const services = createFakeServices();
  services.syncBackend.isConfigured = false;

  await renderApp('/settings', { services, isPro: true });

  expect(screen.getByText('Sync isn’t available in this version')).toBeOnTheScreen();
});

it('loads no Firebase while sync is off', async () => {
  const { services } = await renderApp('/settings', { isPro: true });

  await addGear(services);

  expect(services.syncBackend.isLoaded).toBe(false);
});

it('shows the time once it is up to date', async () => {
  await renderSyncedApp();

  expect(screen.getByText('Last synced today at 19:23')).toBeOnTheScreen();
});

it('gives a second phone the same records', async () => {
  const gear = [createGearFixture()];

  const second = await renderSecondPhone(await renderSyncedApp({ gear }));

  expect(await loadRecords(second, 'gear')).toEqual(gear);
});

it('schedules a synced reminder', async () => {
  const second = await renderSecondPhone(await renderSyncedApp({ reminders: [createReminderFixture()] }));

  expect(second.notifications.scheduled).not.toHaveLength(0);
});

describe('while offline', () => {
  async function renderOfflineApp() {
    const services = await renderSyncedApp();
    services.syncBackend.failure = 'unreachable';
    act(() => services.connectivity.setOnline(false));
    await addGear(services);
    await addGear(services);
    return services;
  }

  it('shows the cause and the queued changes, also after a restart', async () => {
    await restartApp(await renderOfflineApp(), '/settings');
    await advanceTimers(2 * SECOND_MS);

    expect(screen.getByText('Sync paused')).toBeOnTheScreen();
    expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();
    expect(screen.getByText('2 changes queued')).toBeOnTheScreen();
  });

  it('resumes on reconnect', async () => {
    const services = await renderOfflineApp();

    services.syncBackend.failure = null;
    act(() => services.connectivity.setOnline(true));
    await advanceTimers();

    expect(screen.getByText('Up to date')).toBeOnTheScreen();
  });
});

it('resumes with Try again', async () => {
  const services = await renderSyncedApp();
  services.syncBackend.failure = 'unreachable';
  await press('Sync now');

  services.syncBackend.failure = null;
  await press('Try again');

  expect(screen.getByText('Up to date')).toBeOnTheScreen();
});

describe('Delete cloud copy', () => {
  async function confirmDeletion() {
    await press('Delete cloud copy');
    await press('Delete cloud copy');
  }

  it('deletes nothing when cancelled', async () => {
    const services = await renderSyncedApp();

    await press('Delete cloud copy');
    await press('Cancel');

    expect(services.syncBackend.server.versions.size).toBe(1);
  });

  it("empties the server and keeps the phone's records", async () => {
    const services = await renderSyncedApp();

    await confirmDeletion();

    expect(screen.getByText('Cloud copy deleted')).toBeOnTheScreen();
    expect(services.syncBackend.server.versions.size).toBe(0);
    expect(await loadRecords(services, 'gear')).toHaveLength(1);
  });

  it('reports a failure', async () => {
    const services = await renderSyncedApp();
    services.syncBackend.failure = 'unreachable';

    await confirmDeletion();

    expect(screen.getByText(/Couldn’t delete the cloud copy/)).toBeOnTheScreen();
  });

  it('stays available after a refund', async () => {
    const services = await renderSyncedApp();
    act(() => services.billing.refund());
    await advanceTimers();

    await confirmDeletion();

    expect(services.syncBackend.server.versions.size).toBe(0);
  });
});
