import fc from 'fast-check';

import { getLocalDate } from '@/domain/time/timeZone';
import type { Session } from '@/types/session';

import { createLensFixture, createSessionFixture } from '../../../../test/fixtures/records';
import { formatDateRange, setRangeEnd } from '../dateRanges';
import { filterSessions, listPlaceOptions, parseFilterParams, type SessionFilter } from '../filterSessions';
import { createSessionIndex, groupByMonth } from '../sessionIndex';
import { getSessionDate, getSessionMonth } from '../sessionTime';

const lens = createLensFixture();

function listTitles(sessions: Session[], filter: SessionFilter): string[] {
  return filterSessions(createSessionIndex(sessions), filter, [lens]).map(({ session }) => session.title);
}

const timeArbitrary = fc.integer({ min: Date.parse('2027-01-25'), max: Date.parse('2027-04-05') });
const dateArbitrary = timeArbitrary.map((time) => getLocalDate(time, 'UTC'));
const sessionArbitrary = fc
  .record({
    startAt: timeArbitrary,
    timeZone: fc.constantFrom('Pacific/Kiritimati', 'Pacific/Pago_Pago', 'Europe/Lisbon', 'Asia/Kathmandu'),
    genre: fc.constantFrom('landscape', 'street'),
    rating: fc.option(fc.integer({ min: 1, max: 5 }), { nil: undefined }),
    gearIds: fc.subarray(['a', 'b']),
    place: fc.record({ label: fc.constantFrom('Porto', 'Faro') }),
  })
  .map((fields) => createSessionFixture(fields));

describe('filters', () => {
  test('any combination equals a field-by-field comparison', () => {
    const filterArbitrary = fc.record(
      {
        startDate: dateArbitrary,
        endDate: dateArbitrary,
        genre: fc.constantFrom('landscape', 'street'),
        minRating: fc.integer({ min: 1, max: 5 }),
        gearId: fc.constantFrom('a', 'b'),
        placeLabel: fc.constantFrom('Porto', 'Faro'),
      },
      { requiredKeys: [] },
    );
    fc.assert(
      fc.property(
        fc.array(sessionArbitrary, { minLength: 30, maxLength: 40 }),
        filterArbitrary,
        (sessions, filter) => {
          const expected = sessions.filter((session) => {
            const date = getLocalDate(session.startAt, session.timeZone);
            return (
              date >= (filter.startDate ?? date) &&
              date <= (filter.endDate ?? date) &&
              session.genre === (filter.genre ?? session.genre) &&
              (session.rating ?? 0) >= (filter.minRating ?? 0) &&
              (!filter.gearId || session.gearIds.includes(filter.gearId)) &&
              session.place.label === (filter.placeLabel ?? session.place.label)
            );
          });
          const matches = filterSessions(createSessionIndex(sessions), filter, []);
          expect(new Set(matches.map(({ session }) => session.id))).toEqual(
            new Set(expected.map(({ id }) => id)),
          );
        },
      ),
    );
  });

  test("a date range includes both ends, in the session's own zone", () => {
    const sessions = ['04-30T23:59', '05-01T00:00', '05-31T23:59', '06-01T00:00'].map((title) =>
      createSessionFixture({ title, startAt: Date.parse(`2027-${title}+09:00`), timeZone: 'Asia/Tokyo' }),
    );
    expect(listTitles(sessions, { startDate: '2027-05-01', endDate: '2027-05-31' })).toEqual([
      '05-31T23:59',
      '05-01T00:00',
    ]);
  });

  test('a link with a date that does not exist has no date filter', () => {
    expect(parseFilterParams({ startDate: '2027-02-30', endDate: 'soon' })).toEqual({});
  });

  test('spellings of one place are one option', () => {
    const sessions = ['Tromsø', 'tromso ', ''].map((label) => createSessionFixture({ place: { label } }));
    expect(listPlaceOptions(createSessionIndex(sessions))).toMatchObject([{ sessionCount: 2 }]);
  });
});

describe('search', () => {
  const sessions = [
    createSessionFixture({
      title: 'Aurora',
      notes: 'Windy',
      place: { label: 'Tromsø' },
      genre: 'nightSky',
      gearIds: [lens.id],
    }),
    createSessionFixture({ title: 'Market' }),
  ];

  test.each(['AUR', 'windy', 'tromso', 'night sky', '56mm', ' aurora  fujifilm '])(
    'finds a session by "%s"',
    (query) => {
      expect(listTitles(sessions, { query })).toEqual(['Aurora']);
    },
  );

  test.each(['aurora market', '.*'])('finds nothing by "%s"', (query) => {
    expect(listTitles(sessions, { query })).toEqual([]);
  });
});

describe('months', () => {
  test('a session is in the month of its local date', () => {
    fc.assert(
      fc.property(sessionArbitrary, (session) => {
        expect(getSessionMonth(session)).toBe(getLocalDate(session.startAt, session.timeZone).slice(0, 7));
      }),
      { numRuns: 1000 },
    );
  });

  test('a month has one heading when zones reverse the order of two sessions', () => {
    const createSession = (time: string, timeZone: string) =>
      createSessionFixture({ startAt: Date.parse(time), timeZone });
    const sessions = [
      createSession('2027-05-31T20:00Z', 'Pacific/Auckland'),
      createSession('2027-05-31T22:00Z', 'America/Los_Angeles'),
      createSession('2027-06-10T12:00Z', 'UTC'),
    ];
    expect(groupByMonth(createSessionIndex(sessions)).filter((item) => typeof item === 'string')).toEqual([
      '2027-06',
      '2027-05',
    ]);
  });

  test('an unknown zone falls back to that of the longitude', () => {
    const place = { label: '', lat: 0, lon: 150 };
    const session = createSessionFixture({
      startAt: Date.parse('2027-05-31T20:00Z'),
      timeZone: 'Not/AZone',
      place,
    });
    expect(getSessionDate(session)).toBe('2027-06-01');
  });
});

describe('date range', () => {
  test.each([
    [undefined, undefined, undefined],
    ['2027-05-03', undefined, 'From 3 May 2027'],
    [undefined, '2027-05-03', 'Until 3 May 2027'],
    ['2027-05-03', '2027-05-03', '3 May 2027'],
    ['2027-05-03', '2027-06-09', '3 May – 9 Jun 2027'],
    ['2028-02-01', '2028-02-29', 'February 2028'],
    ['2026-09-01', '2027-08-31', 'Sep 2026 – Aug 2027'],
    ['2027-01-01', '2027-12-31', '2027'],
  ])('%s to %s reads "%s"', (startDate, endDate, expected) => {
    expect(formatDateRange({ startDate, endDate })).toBe(expected);
  });

  test('a start after the end moves the end', () => {
    expect(setRangeEnd({ endDate: '2027-05-01' }, 'startDate', '2027-06-01')).toEqual({
      startDate: '2027-06-01',
      endDate: '2027-06-01',
    });
  });
});
