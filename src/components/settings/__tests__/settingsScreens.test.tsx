import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { loadEntitlement } from '@/store/entitlementStore';
import { getPreferencesStore } from '@/store/preferencesStore';

import { createFakeServices, type FakeServices } from '../../../../dev/fakes/createFakeServices';
import { MemoryFile } from '../../../../dev/fakes/MemoryFile';
import {
  createGearFixture,
  createReminderFixture,
  createSessionFixture,
} from '../../../../test/fixtures/records';
import { press, renderApp, restartApp } from '../../../../test/renderApp';

describe('More', () => {
  it.each([
    [/Fieldstop Pro/, '/pro'],
    [/Reminders/, '/reminders'],
    [/Places/, '/locations'],
    [/Statistics/, '/statistics'],
    [/Lens finder/, '/gear/finder'],
    [/Settings/, '/settings'],
    [/Insurance report/, '/export/insurance'],
    [/Restore a backup/, '/restore'],
    [/Privacy/, '/privacy'],
  ])('links %s to %s', async (name, pathname) => {
    const { getPathname } = await renderApp('/more');
    await press(name);
    expect(getPathname()).toBe(pathname);
  });

  it('opens the source of a credit', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await renderApp('/more');
    await press('Credits and licences');
    await press(/Lensfun/);
    expect(openUrl).toHaveBeenCalledWith('https://github.com/lensfun/lensfun');
  });
});

describe('Settings', () => {
  it.each([
    ['Night', { theme: 'night' }],
    ['°F', { temperatureUnit: 'fahrenheit' }],
    ['miles', { distanceUnit: 'imperial' }],
    ['12 h', { uses24HourClock: false }],
  ])('keeps the choice %s after a restart', async (name, expected) => {
    const { services } = await renderApp('/settings');
    await press(name);
    await restartApp(services, '/settings');
    expect(getPreferencesStore(services).getState().value).toMatchObject(expected);
  });

  it('starts with the units of the device locale', async () => {
    const services = createFakeServices();
    services.locale.temperatureUnit = 'fahrenheit';
    await renderApp('/settings', { services });
    expect(screen.getByRole('tab', { name: '°F' })).toBeSelected();
  });

  it('changes the default currency', async () => {
    const { services } = await renderApp('/settings');
    await press(/Currency for new gear/);
    await press('JPY');
    expect(getPreferencesStore(services).getState().value.currency).toBe('JPY');
  });

  it('keeps the previous choice when the write fails', async () => {
    const { services } = await renderApp('/settings');
    services.storage.remainingWriteCount = 0;
    await press('Night');
    expect(screen.getByRole('radio', { name: 'System' })).toBeChecked();
  });

  it('restores the purchase', async () => {
    const { services } = await renderApp('/settings');
    services.billing.isOwned = true;
    await press('Restore purchase');
    expect(await loadEntitlement(services)).toMatchObject({ pro: true });
  });

  it('shows the storage used', async () => {
    const services = createFakeServices();
    services.mediaStore.urisByKey.set('image.jpg', 'x'.repeat(2400));
    await renderApp('/settings', {
      services,
      records: { gear: [createGearFixture()], sessions: [createSessionFixture()] },
    });
    expect(screen.getByLabelText('Photos and receipts: 2.4 kB')).toBeOnTheScreen();
    expect(screen.getByLabelText('Saved items: 2')).toBeOnTheScreen();
  });

  it('reports an unreadable record', async () => {
    const services = createFakeServices();
    services.storage.values.set('record:sessions:corrupt', '{');
    await renderApp('/settings', { services });
    expect(screen.getByText(/1 saved item can’t be read/)).toBeOnTheScreen();
  });
});

describe('Delete all data', () => {
  function listRecordKeys({ storage }: FakeServices): string[] {
    return [...storage.values.keys()].filter((key) => key.startsWith('record:'));
  }

  async function openConfirmation() {
    const services = createFakeServices();
    services.notifications.permission = 'granted';
    services.mediaStore.urisByKey.set('tripod.jpg', 'image');
    services.documents.temporaryFiles.set('memory://exports/zip', new MemoryFile());
    const records = {
      gear: [createGearFixture({ photos: ['tripod.jpg'] })],
      reminders: [createReminderFixture()],
    };
    const app = await renderApp('/settings', { services, records, isPro: true });
    await press('Delete all data');
    return app;
  }

  it('deletes nothing without confirmation', async () => {
    const { services } = await openConfirmation();
    await press('Cancel');
    expect(listRecordKeys(services)).toHaveLength(2);
  });

  it('removes records, images and export files', async () => {
    const { services } = await openConfirmation();
    await press('Delete everything');
    expect(listRecordKeys(services)).toEqual([]);
    expect([services.mediaStore.urisByKey.size, services.documents.temporaryFiles.size]).toEqual([0, 0]);
  });

  it('cancels the scheduled reminders', async () => {
    const { services } = await openConfirmation();
    expect(await services.notifications.getScheduledIds()).not.toEqual([]);
    await press('Delete everything');
    expect(await services.notifications.getScheduledIds()).toEqual([]);
  });

  it('keeps the Pro purchase', async () => {
    const { services } = await openConfirmation();
    await press('Delete everything');
    expect(await loadEntitlement(services)).toMatchObject({ pro: true });
  });

  it('says so when the deletion fails', async () => {
    const { services } = await openConfirmation();
    jest.spyOn(services.mediaStore, 'removeAll').mockRejectedValue(new Error('Permission denied'));
    await press('Delete everything');
    expect(screen.getByText(/Couldn’t delete everything/)).toBeOnTheScreen();
  });
});
