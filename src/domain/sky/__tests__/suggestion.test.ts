import type { WeatherSnapshot } from '@/types/weather';

import { HOUR_MS } from '../../time/durations';
import { listOpportunities } from '../opportunities';
import { getSkyCondition } from '../skyCondition';
import { computeSkyDay, computeSkyNight } from '../skyDay';
import type { ObserverLocation } from '../solarDay';
import { choosePlannedSuggestion, chooseSuggestion, createLightSuggestion } from '../suggestion';
import { createSuggestionInputs } from '../suggestionInputs';
import { formatLocalTime, LISBON, LONGYEARBYEN, parseLocalTime, TROMSO } from './skyFixtures';

const EMPTY_SNAPSHOT: WeatherSnapshot = {
  time: 0,
  tempC: null,
  cloudCoverPct: null,
  precipProbPct: null,
  windKmh: null,
  visibilityKm: null,
  code: null,
};

/** `weather` holds for 48 hours; without it there is no forecast. */
function chooseSuggestionAt(
  dateTime: string,
  weather?: Partial<WeatherSnapshot>,
  location: ObserverLocation = LISBON,
) {
  const date = dateTime.slice(0, 10);
  const now = parseLocalTime(location, dateTime);
  const hours = Array.from({ length: weather ? 48 : 0 }, (_, hourIndex) => ({
    ...EMPTY_SNAPSHOT,
    ...weather,
    time: now + hourIndex * HOUR_MS,
  }));
  const opportunities = listOpportunities(computeSkyDay(location, date), computeSkyNight(location, date));
  const suggestion = chooseSuggestion(opportunities, { location, hours }, now);
  if (!suggestion) throw new Error(`No suggestion at dateTime ${dateTime}`);
  return suggestion;
}

test.each([
  ['the coming golden hour', '2027-08-06 15:00', { cloudCoverPct: 40 }, 'golden', '20:05'],
  ['the Milky Way from moonset', '2027-08-06 21:30', { cloudCoverPct: 0 }, 'milkyWay', '22:51'],
  ['a shower on its peak night', '2026-08-12 15:00', { cloudCoverPct: 0 }, 'meteorShower', '22:39'],
  ['soft daylight under an overcast sky', '2027-08-06 11:00', { cloudCoverPct: 95 }, 'day', '07:19'],
  ['the blue hour in rain', '2027-08-06 18:00', { code: 63 }, 'blue', '21:00'],
])('suggests %s', (_description, dateTime, weather, expectedType, expectedStart) => {
  const { opportunity } = chooseSuggestionAt(dateTime, weather);
  expect([opportunity.type, formatLocalTime(LISBON, opportunity.start)]).toEqual([
    expectedType,
    expectedStart,
  ]);
});

test('suggests the rise of a full Moon', () => {
  expect(chooseSuggestionAt('2027-08-17 15:00', { cloudCoverPct: 0 }).opportunity.type).toBe('fullMoonrise');
});

test('does not suggest a meteor shower under an overcast sky', () => {
  expect(chooseSuggestionAt('2026-08-12 23:00', { cloudCoverPct: 100 }).opportunity.type).not.toBe(
    'meteorShower',
  );
});

test('does not suggest the Milky Way under a full Moon', () => {
  expect(chooseSuggestionAt('2027-08-17 23:00', { cloudCoverPct: 0 }).opportunity.type).not.toBe('milkyWay');
});

test('moves on from an opportunity in its last minutes', () => {
  expect(chooseSuggestionAt('2027-08-06 20:57', { cloudCoverPct: 40 }).opportunity.end).toBeGreaterThan(
    parseLocalTime(LISBON, '2027-08-06 21:00'),
  );
});

test.each([
  ['2027-08-06', 'golden', '2027-08-06 20:05'],
  ['2027-08-12', 'meteorShower', '2027-08-13 02:55'],
])('for the planned date %s, suggests %s', (date, type, expectedStart) => {
  const day = computeSkyDay(LISBON, date);
  const opportunities = listOpportunities(day, computeSkyNight(LISBON, date));
  expect(
    choosePlannedSuggestion(opportunities, { location: LISBON, hours: [] }, day.sun)?.opportunity,
  ).toMatchObject({
    type,
    start: parseLocalTime(LISBON, expectedStart),
  });
});

test('claims no weather without a forecast', () => {
  expect(chooseSuggestionAt('2027-08-06 15:00')).toMatchObject({ weather: null, skyCondition: 'unknown' });
});

test.each(['2027-06-21 12:00', '2027-12-21 12:00'])('has a suggestion in Longyearbyen at %s', (dateTime) => {
  expect(createSuggestionInputs(chooseSuggestionAt(dateTime, { code: 73 }, LONGYEARBYEN)).subject).toBe(
    'street',
  );
});

test.each([
  ['after sunset', '2027-08-06 20:45', LISBON],
  ['in the polar night', '2027-12-21 10:00', TROMSO],
])('prefers the blue hour to the dim end of golden light %s', (_description, dateTime, location) => {
  expect(chooseSuggestionAt(dateTime, { cloudCoverPct: 40 }, location).opportunity.type).toBe('blue');
});

test('the Milky Way gets night-sky inputs on a tripod', () => {
  const suggestion = chooseSuggestionAt('2027-08-06 21:30', { cloudCoverPct: 0 });
  expect(createSuggestionInputs(suggestion)).toMatchObject({
    subject: 'nightSky',
    support: 'tripod',
  });
});

test.each([
  [{}, 'unknown'],
  [{ tempC: 20, precipProbPct: 0 }, 'unknown'],
  [{ cloudCoverPct: 20 }, 'clear'],
  [{ cloudCoverPct: 50 }, 'brokenCloud'],
  [{ cloudCoverPct: 75 }, 'overcast'],
  [{ code: 3 }, 'overcast'],
  [{ cloudCoverPct: 0, code: 45 }, 'fog'],
  [{ cloudCoverPct: 50, precipProbPct: 60 }, 'wet'],
])('the weather %j is the sky condition %s', (weather, expectedCondition) => {
  expect(getSkyCondition({ ...EMPTY_SNAPSHOT, ...weather })).toBe(expectedCondition);
});

describe('createLightSuggestion', () => {
  function createMorningSuggestion(location: ObserverLocation, date: string) {
    const { sun } = computeSkyDay(location, date);
    return createLightSuggestion({ phase: 'golden', edge: 'morning' }, sun, { location, hours: [] });
  }

  it('refers to the middle of the chosen window', () => {
    const { shootTime } = createMorningSuggestion(LISBON, '2027-08-06');
    expect(formatLocalTime(LISBON, shootTime)).toMatch(/06:5[12]$/);
  });

  it('exposes for blue hour when the sun of a polar night stays far below the horizon', () => {
    const inputs = createSuggestionInputs(createMorningSuggestion(TROMSO, '2027-12-21'));
    expect(inputs.lightDetail).toBe('blueHour');
  });
});
