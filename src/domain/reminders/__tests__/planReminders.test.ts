import type { Reminder } from '@/types/reminder';

import { createReminderFixture } from '../../../../test/fixtures/records';
import { planReminders } from '../planReminders';

const NOW = Date.parse('2027-06-21T00:00Z');

function countSlots(reminders: Reminder[]): number[] {
  const plan = planReminders(reminders, NOW);
  return reminders.map((reminder) => plan.filter((occurrence) => occurrence.reminder === reminder).length);
}

it('fills the 64 slots that iOS keeps', () => {
  expect(countSlots([createReminderFixture()])).toEqual([64]);
});

it('gives no slot to a disabled reminder', () => {
  expect(countSlots([createReminderFixture({ enabled: false })])).toEqual([0]);
});

it('shares the slots equally between daily reminders', () => {
  expect(
    countSlots([0, 10, 20, 30].map((minutesBefore) => createReminderFixture({ minutesBefore }))),
  ).toEqual([16, 16, 16, 16]);
});

it('covers a daily and a weekly reminder for the same 8 weeks', () => {
  expect(
    countSlots([createReminderFixture(), createReminderFixture({ edge: 'morning', weekdays: [6] })]),
  ).toEqual([56, 8]);
});

it('keeps a slot for a reminder whose next occurrence is months away', () => {
  const svalbardReminder = createReminderFixture({
    lat: 78.22,
    lon: 15.65,
    timeZone: 'Europe/Oslo',
    phase: 'blue',
  });
  expect(countSlots([createReminderFixture(), svalbardReminder])).toEqual([63, 1]);
});

it('gives the slots to the earliest reminders when there are more than 64', () => {
  const reminders = Array.from({ length: 66 }, (_, minutesBefore) =>
    createReminderFixture({ minutesBefore }),
  );
  expect(countSlots(reminders)).toEqual([0, 0, ...Array<number>(64).fill(1)]);
});

it('plans one notification for two identical reminders', () => {
  const plan = planReminders([createReminderFixture(), createReminderFixture()], NOW);
  expect(new Set(plan.map(({ triggerAt }) => triggerAt)).size).toBe(plan.length);
});
