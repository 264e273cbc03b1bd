import { act, screen } from '@testing-library/react-native';

import { DAY_MS } from '@/domain/time/durations';
import { getLocationSelectionStore } from '@/store/locations/locationSelectionStore';
import { loadRecords } from '@/store/records/editRecords';
import { restoreRecords } from '@/store/records/restoreRecords';
import type { Reminder } from '@/types/reminder';

import { createFakeServices, type FakeServices } from '../../../../dev/fakes/createFakeServices';
import { createReminderFixture } from '../../../../test/fixtures/records';
import { advanceTimers, press, renderApp, typeText } from '../../../../test/renderApp';

const TOKYO = { placeLabel: 'Tokyo', lat: 35.69, lon: 139.69, timeZone: 'Asia/Tokyo' };

let services: FakeServices;

function renderWithReminder(url: string, overrides: Partial<Reminder> = {}, isPro = true) {
  return renderApp(url, {
    services,
    isPro,
    records: { reminders: [createReminderFixture({ id: 'r1', ...overrides })] },
  });
}

async function enterForeground() {
  act(() => services.appState.enterForeground());
  await advanceTimers();
}

beforeEach(() => {
  services = createFakeServices();
  services.positioning.permission = 'granted';
  services.notifications.permission = 'granted';
});

describe('list', () => {
  it('shows when a reminder fires next', async () => {
    await renderWithReminder('/reminders');
    expect(screen.getByText('Next: Today at 19:45')).toBeOnTheScreen();
  });

  it("names a time zone that differs from the phone's", async () => {
    await renderWithReminder('/reminders', TOKYO);
    expect(screen.getByText('Times in Tokyo (UTC+9)')).toBeOnTheScreen();
  });

  it('cancels the notifications of a reminder that is switched off', async () => {
    await renderWithReminder('/reminders');
    await press('Evening golden hour at Lisbon', 'switch');
    expect(services.notifications.scheduled).toEqual([]);
  });

  it('opens the Pro screen for a free user', async () => {
    const { getPathname } = await renderApp('/reminders', { services });
    await press(/Pro$/);
    expect(getPathname()).toBe('/pro');
  });

  it('leads to the system settings when alerts are off', async () => {
    services.notifications.permission = 'denied';
    await renderWithReminder('/reminders');
    await press('Open settings');
    expect(services.systemSettings.openCount).toBe(1);
  });

  it('retries after a scheduling failure', async () => {
    services.notifications.scheduleError = new Error('Simulated failure');
    await renderWithReminder('/reminders');
    services.notifications.scheduleError = null;
    await press('Retry');
    expect(services.notifications.scheduled).toHaveLength(64);
  });

  it("schedules again after Android's exact alarm screen", async () => {
    services.notifications.hasExactAlarmSetting = true;
    await renderWithReminder('/reminders');
    const [inexactNotification] = services.notifications.scheduled;
    await press('Allow');
    expect(services.notifications.exactAlarmSettingsOpenCount).toBe(1);
    expect(services.notifications.scheduled[0]).not.toBe(inexactNotification);
  });
});

describe('editor', () => {
  it('saves the chosen location, light, lead time and weekdays', async () => {
    await renderApp('/reminders/edit', { services, isPro: true });
    await press('Place: Lisbon');
    await typeText('City or coordinates', 'tokyo');
    await press('Tokyo, Japan');
    await press('Blue hour');
    await press('Morning');
    await press('Alert 5 minutes earlier');
    await press('Sunday');
    await press('Save reminder');
    expect(await loadRecords(services, 'reminders')).toMatchObject([
      {
        ...TOKYO,
        phase: 'blue',
        edge: 'morning',
        minutesBefore: 35,
        weekdays: [1, 2, 3, 4, 5, 6],
        enabled: true,
      },
    ]);
  });

  it('previews the next alert', async () => {
    await renderApp('/reminders/edit', { services, isPro: true });
    await press('10 min');
    expect(screen.getByText('Today at 19:55')).toBeOnTheScreen();
  });

  it('saves the reminder and shows "Alerts off" when the permission is refused', async () => {
    services.notifications.permission = 'undetermined';
    services.notifications.grantsRequest = false;
    await renderApp('/reminders', { services, isPro: true });
    await press('New reminder');
    await press('Save reminder');
    expect(screen.getByText('Evening golden hour')).toBeOnTheScreen();
    expect(screen.getByText('Alerts off')).toBeOnTheScreen();
  });

  it('schedules once the permission is granted on save', async () => {
    services.notifications.permission = 'undetermined';
    await renderApp('/reminders/edit', { services, isPro: true });
    await press('Save reminder');
    expect(services.notifications.scheduled).toHaveLength(64);
  });

  it('requires a weekday', async () => {
    await renderWithReminder('/reminders/edit?id=r1', { weekdays: [1] });
    await press('Monday');
    await press('Save reminder');
    expect(screen.getByText('Choose at least one day.')).toBeOnTheScreen();
  });

  it('requires a location', async () => {
    services.positioning.permission = 'denied';
    await renderApp('/reminders/edit', { services, isPro: true });
    await press('Save reminder');
    expect(screen.getByText('Choose a place.')).toBeOnTheScreen();
  });

  it('is locked for a free user who follows a link to it', async () => {
    await renderApp('/reminders/edit', { services });
    expect(screen.getByRole('button', { name: /Pro$/ })).toBeOnTheScreen();
    expect(screen.queryByText('Save reminder')).toBeNull();
  });

  it('keeps a reminder editable without Pro', async () => {
    await renderWithReminder('/reminders/edit?id=r1', {}, false);
    await press('60 min');
    await press('Save reminder');
    expect(await loadRecords(services, 'reminders')).toMatchObject([{ minutesBefore: 60 }]);
  });

  it('cancels the notifications of a deleted reminder', async () => {
    await renderWithReminder('/reminders/edit?id=r1');
    await press('Delete reminder');
    expect(services.notifications.scheduled).toEqual([]);
  });
});

describe('scheduling', () => {
  it('schedules a reminder that arrives by restore', async () => {
    await renderApp('/reminders', { services, isPro: true });
    await act(() => restoreRecords(services, [{ collection: 'reminders', record: createReminderFixture() }]));
    await advanceTimers();
    expect(services.notifications.scheduled).toHaveLength(64);
  });

  it('extends the window on return to the foreground', async () => {
    await renderWithReminder('/reminders');
    services.clock.advance(30 * DAY_MS);
    await enterForeground();
    expect(services.notifications.scheduled.at(-1)?.id).toBe('r1.2027-11-08');
  });

  it('schedules after the permission was granted in the system settings', async () => {
    services.notifications.permission = 'denied';
    await renderWithReminder('/reminders');
    services.notifications.permission = 'granted';
    await enterForeground();
    expect(services.notifications.scheduled).toHaveLength(64);
  });
});

describe('tapping a notification', () => {
  const getSelection = () => getLocationSelectionStore(services).getState().value;

  it.each(['/reminders', '/gear'])("opens Home at the reminder's location from %s", async (url) => {
    const { getPathname } = await renderWithReminder(url, TOKYO);
    act(() => services.notifications.openNotification('r1'));
    await advanceTimers();
    expect([getPathname(), getSelection().location?.label]).toEqual(['/', 'Tokyo']);
  });

  it("selects the reminder's location when it launches the app", async () => {
    services.notifications.openNotification('r1');
    await renderWithReminder('/', TOKYO);
    expect(getSelection().location?.label).toBe('Tokyo');
  });

  it('keeps following the device when the reminder is at its position', async () => {
    await renderWithReminder('/');
    act(() => services.notifications.openNotification('r1'));
    await advanceTimers();
    expect(getSelection().followsDevice).toBe(true);
  });
});
