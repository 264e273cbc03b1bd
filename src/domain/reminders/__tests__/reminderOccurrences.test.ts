import fc from 'fast-check';

import type { Reminder } from '@/types/reminder';

import { createReminderFixture } from '../../../../test/fixtures/records';
import { getSunPosition } from '../../sky/skyPosition';
import { computeSunDay } from '../../sky/sunDay';
import { addCalendarDays, getWeekday } from '../../time/calendarDate';
import { MINUTE_MS } from '../../time/durations';
import { getLocalDate, getLocalDateTime } from '../../time/timeZone';
import { findNextOccurrence, iterateOccurrences } from '../reminderOccurrences';

const LONDON = { lat: 51.51, lon: -0.13, timeZone: 'Europe/London' };
const TROMSO = { lat: 69.65, lon: 18.96, timeZone: 'Europe/Oslo' };
const TOKYO = { lat: 35.69, lon: 139.69, timeZone: 'Asia/Tokyo' };
const REYKJAVIK = { lat: 64.14, lon: -21.9, timeZone: 'Atlantic/Reykjavik' };

function listOccurrences(overrides: Partial<Reminder>, nowText: string, count: number) {
  const iterator = iterateOccurrences(createReminderFixture(overrides), Date.parse(nowText));
  return Array.from({ length: count }).flatMap(() => iterator.next().value ?? []);
}

function getNextOccurrence(overrides: Partial<Reminder>, nowText: string) {
  const occurrence = findNextOccurrence(createReminderFixture(overrides), Date.parse(nowText));
  if (!occurrence) throw new Error(`Expected an occurrence after ${nowText}`);
  return occurrence;
}

it.each([
  ['golden', 'evening', 6],
  ['golden', 'morning', -4],
  ['blue', 'evening', -4],
  ['blue', 'morning', -6],
] as const)(
  'triggers minutesBefore ahead of the %s %s start, at a sun elevation of %d°',
  (phase, edge, expectedDeg) => {
    const { triggerAt } = getNextOccurrence(
      { ...LONDON, phase, edge, minutesBefore: 45 },
      '2027-08-06T00:00Z',
    );
    expect(
      Math.abs(getSunPosition(LONDON, triggerAt + 45 * MINUTE_MS).elevationDeg - expectedDeg),
    ).toBeLessThan(0.1);
  },
);

it("moves to the next day once today's trigger has passed", () => {
  const { triggerAt } = getNextOccurrence({}, '2027-08-06T12:00Z');
  expect(findNextOccurrence(createReminderFixture(), triggerAt)?.date).toBe('2027-08-07');
});

it.each([
  ['ends', '2027-10-30T00:00Z', [16, 15]],
  ['starts', '2027-03-27T00:00Z', [17, 18]],
])('follows the sun, not the clock, when daylight saving %s', (_change, nowText, expectedHours) => {
  const occurrences = listOccurrences(LONDON, nowText, 2);
  expect(occurrences.map(({ triggerAt }) => getLocalDateTime(triggerAt, LONDON.timeZone).hour)).toEqual(
    expectedHours,
  );
});

it("applies weekdays in the reminder's zone", () => {
  // Dawn on Saturday in Tokyo is on Friday in UTC.
  const { triggerAt } = getNextOccurrence({ ...TOKYO, edge: 'morning', weekdays: [6] }, '2027-08-02T00:00Z');
  expect([getLocalDate(triggerAt, TOKYO.timeZone), getLocalDate(triggerAt, 'UTC')]).toEqual([
    '2027-08-07',
    '2027-08-06',
  ]);
});

it('triggers on Friday night for Saturday light when minutesBefore crosses midnight', () => {
  const oslo = { lat: 59.91, lon: 10.75, timeZone: 'UTC' };
  const occurrence = getNextOccurrence(
    { ...oslo, edge: 'morning', minutesBefore: 120, weekdays: [6] },
    '2027-06-14T00:00Z',
  );
  expect([occurrence.date, getLocalDate(occurrence.triggerAt, 'UTC')]).toEqual(['2027-06-19', '2027-06-18']);
});

it("finds Saturday's evening light when it starts after midnight", () => {
  const rule = { ...REYKJAVIK, phase: 'blue' as const, minutesBefore: 0, weekdays: [6] };
  const occurrence = getNextOccurrence(rule, '2027-05-30T00:01Z');
  expect([occurrence.date, getLocalDate(occurrence.triggerAt, 'UTC')]).toEqual(['2027-05-29', '2027-05-30']);
});

it('skips the weeks of midnight sun that have no blue hour', () => {
  expect(getNextOccurrence({ ...TROMSO, phase: 'blue' }, '2027-06-21T12:00Z').date).toMatch(/^2027-08-0/);
});

it('still triggers for the evening golden hour under the midnight sun', () => {
  expect(getNextOccurrence(TROMSO, '2027-06-21T12:00Z')).toMatchObject({
    date: '2027-06-21',
    lightEnd: null,
  });
});

it('returns null at the pole, where the light starts on one day of the year', () => {
  const occurrences = [0, 1, 2, 3, 4, 5, 6].map((weekday) =>
    findNextOccurrence(
      createReminderFixture({ lat: 90, lon: 0, timeZone: 'UTC', weekdays: [weekday] }),
      Date.UTC(2027, 0, 1),
    ),
  );
  expect(occurrences).toContain(null);
});

it('uses the longitude when the device does not know the zone', () => {
  expect(getNextOccurrence({ ...TOKYO, timeZone: 'Asia/Unknown' }, '2027-08-06T00:00Z')).toEqual(
    getNextOccurrence(TOKYO, '2027-08-06T00:00Z'),
  );
});

it('yields increasing future triggers on the chosen weekdays, anywhere', () => {
  const ruleArbitrary = fc.record({
    lat: fc.integer({ min: -80, max: 80 }),
    lon: fc.integer({ min: -180, max: 180 }),
    timeZone: fc.constantFrom('UTC', 'Pacific/Kiritimati', 'America/Los_Angeles', 'Asia/Kathmandu'),
    phase: fc.constantFrom('golden' as const, 'blue' as const),
    edge: fc.constantFrom('morning' as const, 'evening' as const),
    minutesBefore: fc.integer({ min: 0, max: 120 }),
    weekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
  });
  const nowArbitrary = fc.integer({ min: Date.UTC(2027, 0, 1), max: Date.UTC(2028, 0, 1) });
  fc.assert(
    fc.property(ruleArbitrary, nowArbitrary, (rule, now) =>
      listOccurrences(rule, new Date(now).toISOString(), 4).every(
        ({ date, triggerAt }, index, occurrences) =>
          triggerAt > (occurrences[index - 1]?.triggerAt ?? now) && rule.weekdays.includes(getWeekday(date)),
      ),
    ),
  );
});

it.each([
  [38.7, 'golden', 'evening'],
  [69.65, 'golden', 'morning'],
  [69.65, 'golden', 'evening'],
  [78.22, 'blue', 'morning'],
  [-77.85, 'blue', 'evening'],
] as const)(
  'agrees with computeSunDay on every day of a year at latitude %d (%s, %s)',
  (lat, phase, edge) => {
    const location = { lat, lon: 15, timeZone: 'Europe/Oslo' };
    const dates = Array.from({ length: 365 }, (_, index) => addCalendarDays('2027-01-01', index));
    const expectedStarts = dates.flatMap((date) => computeSunDay(location, date)[phase][edge]?.start ?? []);
    const occurrences = listOccurrences(
      { ...location, phase, edge },
      '2026-12-31T23:00Z',
      expectedStarts.length,
    );
    expect(occurrences.map(({ lightStart }) => lightStart)).toEqual(expectedStarts);
  },
);
