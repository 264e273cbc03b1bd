import { DAY_MS } from '@/domain/time/durations';
import type { Reminder } from '@/types/reminder';

import { createFakeServices, type FakeServices } from '../../../../dev/fakes/createFakeServices';
import { seedRecords } from '../../../../dev/seedRecords';
import { createReminderFixture } from '../../../../test/fixtures/records';
import { discardStores } from '../../defineStore';
import { updateRecord } from '../../records/editRecords';
import { getReminderAlertStore } from '../reminderAlertStore';

let services: FakeServices;

async function reschedule() {
  await getReminderAlertStore(services).getState().reschedule();
  return services.notifications.scheduled;
}

async function scheduleReminder(overrides: Partial<Reminder> = {}) {
  await seedRecords(services, { reminders: [createReminderFixture({ id: 'r1', ...overrides })] });
  return reschedule();
}

beforeEach(() => {
  services = createFakeServices();
  services.clock.time = Date.parse('2027-08-06T12:00Z');
  services.notifications.permission = 'granted';
});

it('names the light, the location and the time', async () => {
  expect((await scheduleReminder())[0]).toMatchObject({
    title: 'Golden hour in 20 min',
    body: 'Lisbon · 20:05–21:00',
  });
});

it('announces the start when minutesBefore is 0', async () => {
  expect((await scheduleReminder({ phase: 'blue', minutesBefore: 0 }))[0]?.title).toBe(
    'Blue hour starts now',
  );
});

it('schedules no duplicates when runs overlap', async () => {
  const firstNotifications = await scheduleReminder();
  await Promise.all([reschedule(), reschedule(), reschedule()]);
  expect(services.notifications.scheduled).toEqual(firstNotifications);
});

it('moves the window forward as days pass', async () => {
  await scheduleReminder();
  services.clock.advance(10 * DAY_MS);
  const ids = (await reschedule()).map(({ id }) => id);
  expect([ids[0], ids.at(-1)]).toEqual(['r1.2027-08-16', 'r1.2027-10-18']);
});

it('moves the notifications of an edited reminder', async () => {
  const triggerTimes = (await scheduleReminder()).map(({ triggerAt }) => triggerAt);
  await updateRecord(services, 'reminders', 'r1', { minutesBefore: 21 });
  expect((await reschedule()).map(({ triggerAt }) => triggerAt + 60_000)).toEqual(triggerTimes);
});

it("keeps the instant and marks the local time after the phone's zone changes", async () => {
  const [notification] = await scheduleReminder();
  services.clock.timeZone = 'America/Los_Angeles';
  expect((await reschedule())[0]).toEqual({ ...notification, body: 'Lisbon · 20:05–21:00 local time' });
});

it('leaves a notification that is about to fire', async () => {
  const [notification] = await scheduleReminder();
  services.clock.time = (notification?.triggerAt ?? 0) - 1000;
  expect((await reschedule())[0]).toBe(notification);
});

it('schedules nothing without the permission', async () => {
  services.notifications.permission = 'denied';
  expect(await scheduleReminder()).toEqual([]);
});

it('keeps the pending notifications when the reminders cannot be read', async () => {
  const notifications = await scheduleReminder();
  discardStores(services);
  services.storage.shouldFailReads = true;
  expect(await reschedule()).toEqual(notifications);
});
