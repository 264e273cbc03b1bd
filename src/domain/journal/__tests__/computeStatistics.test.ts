import fc from 'fast-check';

import type { Photo } from '@/types/photo';

import {
  createBodyFixture,
  createLensFixture,
  createPhotoFixture,
  createSessionFixture,
} from '../../../../test/fixtures/records';
import {
  computeStatistics,
  getKeeperRate,
  STATISTICS_PERIODS,
  type StatisticsPeriod,
} from '../computeStatistics';
import { filterSessions } from '../filterSessions';
import { groupByYear } from '../groupByYear';
import type { HistogramBin } from '../histogram';
import { createSessionIndex } from '../sessionIndex';

const body = createBodyFixture({ cropFactor: 1.5 });
const prime = createLensFixture();
const zoom = createLensFixture({ model: 'XF 16-80mm' });

function compute(
  records: Partial<Parameters<typeof computeStatistics>[0]>,
  period: StatisticsPeriod = 'allTime',
) {
  return computeStatistics(
    { sessions: [], photos: [], gear: [body, prime, zoom], ...records },
    period,
    '2027-08-06',
  );
}

function createSessions(...dates: string[]) {
  return dates.map((date) => createSessionFixture({ startAt: Date.parse(`${date}T12:00Z`) }));
}

function createPhotos(...overrides: Partial<Photo>[]) {
  return overrides.map((fields) => createPhotoFixture(fields));
}

function listFilledBins(bins: HistogramBin[]) {
  return Object.fromEntries(bins.filter(({ count }) => count > 0).map(({ value, count }) => [value, count]));
}

describe('sessions per month', () => {
  test('includes empty months', () => {
    const sessions = createSessions('2027-05-31', '2027-06-01', '2027-08-02', '2027-08-20');
    expect(compute({ sessions }, 'threeMonths').months).toEqual([
      { month: '2027-06', sessionCount: 1 },
      { month: '2027-07', sessionCount: 0 },
      { month: '2027-08', sessionCount: 2 },
    ]);
  });

  test('12 months reach back across the new year', () => {
    expect(compute({}, 'twelveMonths').dateRange).toEqual({ startDate: '2026-09-01', endDate: '2027-08-31' });
  });

  test('all time runs from the first session to the last planned one', () => {
    const { months } = compute({ sessions: createSessions('2025-11-10', '2027-10-10') });
    expect([months[0]?.month, months.at(-1)?.month, months.length]).toEqual(['2025-11', '2027-10', 24]);
  });

  test('years without a session get no chart', () => {
    const { months } = compute({ sessions: createSessions('1998-11-10', '2027-02-10') });
    expect(groupByYear(months).map((group) => [group.year, group.months.length])).toEqual([
      ['2027', 12],
      ['1998', 12],
    ]);
  });

  test('a lens count equals the length of the list that it opens', () => {
    const sessionArbitrary = fc
      .record({
        startAt: fc.integer({ min: Date.parse('2026-08-01'), max: Date.parse('2027-09-30') }),
        timeZone: fc.constantFrom('Pacific/Kiritimati', 'Pacific/Pago_Pago'),
        gearIds: fc.subarray([prime.id, zoom.id]),
      })
      .map((fields) => createSessionFixture(fields));
    fc.assert(
      fc.property(
        fc.array(sessionArbitrary, { minLength: 20 }),
        fc.constantFrom(...STATISTICS_PERIODS),
        (sessions, period) => {
          const { lenses, dateRange } = compute({ sessions }, period);
          const count = lenses.find(({ lens }) => lens === prime)?.sessionCount ?? 0;
          expect(
            filterSessions(createSessionIndex(sessions), { ...dateRange, gearId: prime.id }, []),
          ).toHaveLength(count);
        },
      ),
    );
  });
});

describe('keeper rate', () => {
  test('is the share of rated photos with 4 stars or more', () => {
    const photos = createPhotos({ rating: 5 }, { rating: 4 }, { rating: 3 }, { rating: 1 }, {});
    expect(getKeeperRate(compute({ photos }))).toBe(0.5);
  });

  test('is null without a rated photo', () => {
    expect(getKeeperRate(compute({ photos: createPhotos({}) }))).toBeNull();
  });

  test('is counted for each lens', () => {
    const photos = createPhotos(
      { rating: 5, gearIds: [prime.id] },
      { rating: 2, gearIds: [prime.id] },
      { rating: 4, gearIds: [zoom.id] },
    );
    expect(compute({ photos }).lenses.map((usage) => [usage.lens, getKeeperRate(usage)])).toEqual([
      [prime, 0.5],
      [zoom, 1],
    ]);
  });
});

describe('most-used lens', () => {
  test('goes by sessions before photos', () => {
    const sessions = [createSessionFixture({ gearIds: [body.id, zoom.id] })];
    const photos = createPhotos({ gearIds: [prime.id] }, { gearIds: [prime.id] });
    expect(compute({ sessions, photos }).lenses[0]?.lens).toBe(zoom);
  });

  test('can be a fixed-lens body', () => {
    const compact = createBodyFixture({ model: 'X100VI', focalMinMm: 23 });
    const sessions = [createSessionFixture({ gearIds: [compact.id] })];
    expect(compute({ sessions, gear: [compact] }).lenses[0]?.lens).toBe(compact);
  });

  test('is never a deleted lens', () => {
    expect(compute({ sessions: [createSessionFixture({ gearIds: ['deleted'] })] }).lenses).toEqual([]);
  });
});

describe('photos', () => {
  test('an ISO counts at the nearest full stop, with open ends', () => {
    const photos = createPhotos(...[50, 125, 160, 640, 51_200, null].map((iso) => ({ iso })));
    expect(listFilledBins(compute({ photos }).isoBins)).toEqual({ 100: 2, 200: 1, 800: 1, 6400: 1 });
  });

  test("a focal length without an equivalent uses its body's crop factor", () => {
    const photos = createPhotos({ focalMm: 23, focal35Mm: null, gearIds: [body.id] });
    expect(listFilledBins(compute({ photos }).focalLengthBins)).toEqual({ 35: 1 });
  });

  test('a focal length on an unknown sensor is left out', () => {
    const unknownBody = createBodyFixture({ cropFactor: undefined, sensorFormat: undefined });
    const photos = createPhotos({ focalMm: 6, focal35Mm: null, gearIds: [unknownBody.id] });
    expect(listFilledBins(compute({ photos, gear: [unknownBody] }).focalLengthBins)).toEqual({});
  });

  test.each([
    ['threeMonths', 2],
    ['allTime', 5],
  ] as const)('period %s counts %i of the photos', (period, expected) => {
    const times = [
      '2027-05-31T23:59:59',
      '2027-06-01T00:00:00',
      '2027-08-31T23:59:59',
      '2027-09-01T00:00:00',
      null,
    ];
    expect(
      compute({ photos: createPhotos(...times.map((takenAt) => ({ takenAt }))) }, period).photoCount,
    ).toBe(expected);
  });
});
