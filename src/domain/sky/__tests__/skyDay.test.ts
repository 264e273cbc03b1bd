import fc from 'fast-check';

import { getUtcDate } from '../../time/calendarDate';
import { containsTime } from '../../time/interval';
import { getDayBounds, resolveTimeZone } from '../../time/timeZone';
import { computeSkyDay } from '../skyDay';
import { computeSkyOutlook } from '../skyOutlook';
import { coordinatesArbitrary, LISBON, timeArbitrary } from './skyFixtures';

const locationArbitrary = fc
  .oneof(coordinatesArbitrary, fc.constantFrom({ lat: 90, lon: 0 }, { lat: -90, lon: 180 }))
  .map(({ lat, lon }) => ({ lat, lon, timeZone: resolveTimeZone({ timeZone: 'Nowhere/Unknown', lon }) }));
const dateArbitrary = timeArbitrary.map(getUtcDate);

test('anywhere on Earth, each time of the date lies in exactly one light period', () => {
  fc.assert(
    fc.property(locationArbitrary, dateArbitrary, fc.nat(86_399_999), (location, date, offsetMs) => {
      const time = getDayBounds(date, location.timeZone).start + offsetMs;
      const { lightPeriods } = computeSkyDay(location, date);
      expect(lightPeriods.filter((period) => containsTime(period, time))).toHaveLength(1);
    }),
  );
});

test('the light table and the countdown agree on the start of the evening golden hour', () => {
  fc.assert(
    fc.property(locationArbitrary, dateArbitrary, (location, date) => {
      const { sun, lightPeriods } = computeSkyDay(location, date);
      const tableStart = sun.golden.evening?.start;
      fc.pre(typeof tableStart === 'number');
      expect(lightPeriods).toContainEqual(expect.objectContaining({ phase: 'golden', start: tableStart }));
    }),
  );
});

test('anywhere on Earth, the next meteor shower is not in the past', () => {
  fc.assert(
    fc.property(locationArbitrary, dateArbitrary, (location, date) => {
      const { meteorShower } = computeSkyOutlook(location, date, date);
      expect((meteorShower?.nightDate ?? date) >= date).toBe(true);
    }),
  );
});

test.each(['1900-01-01', '2100-12-31', '0002-06-15', '9998-06-15'])(
  'the distant date %s has a sunset',
  (date) => {
    expect(computeSkyDay(LISBON, date).sun.sunset).not.toBeNull();
  },
);

test.each(['1900-01-01', '2100-12-31', '0002-06-15', '9998-06-15'])(
  'the distant date %s has an outlook',
  (date) => {
    expect(computeSkyOutlook(LISBON, date, date).meteorShower).not.toBeNull();
  },
);
