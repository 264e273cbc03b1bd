import type { WeatherSnapshot } from '@/types/weather';

import { HOUR_MS, MINUTE_MS } from '../../time/durations';
import { createForecastStrip } from '../createForecastStrip';
import { findWeatherAt } from '../findWeatherAt';
import { getForecastFreshness } from '../getForecastFreshness';
import { getWeatherCode, getWeatherCondition, WEATHER_CONDITIONS } from '../getWeatherCondition';

const START_TIME = Date.UTC(2027, 7, 6, 12);
const LISBON = { lat: 38.72, lon: -9.14 };
const HOURS: WeatherSnapshot[] = Array.from({ length: 48 }, (_, index) => ({
  time: START_TIME + index * HOUR_MS,
  tempC: index,
  cloudCoverPct: 0,
  precipProbPct: 0,
  windKmh: 0,
  visibilityKm: 20,
  code: 0,
}));

describe('findWeatherAt', () => {
  it.each([
    [0, 0],
    [29, 0],
    [31, 1],
    [47 * 60 + 50, 47],
  ])('at minute %d returns hour %d', (minute, expectedIndex) => {
    expect(findWeatherAt(HOURS, START_TIME + minute * MINUTE_MS)).toBe(HOURS[expectedIndex]);
  });

  it.each([-1, 48])('returns null at hour %d, outside the forecast', (hour) => {
    expect(findWeatherAt(HOURS, START_TIME + hour * HOUR_MS)).toBeNull();
  });

  it('returns null for an empty forecast', () => {
    expect(findWeatherAt([], START_TIME)).toBeNull();
  });
});

describe('getForecastFreshness', () => {
  it.each([
    [59, 'fresh'],
    [60, 'aged'],
    [6 * 60 - 1, 'aged'],
    [6 * 60, 'stale'],
    [48 * 60 - 1, 'stale'],
    [48 * 60, 'expired'],
  ])('at an age of %d minutes is %s', (ageMinutes, expected) => {
    expect(getForecastFreshness(START_TIME, START_TIME + ageMinutes * MINUTE_MS)).toBe(expected);
  });

  it('is not fresh after the clock was set back by a day', () => {
    expect(getForecastFreshness(START_TIME, START_TIME - 24 * HOUR_MS)).toBe('stale');
  });
});

describe('getWeatherCondition', () => {
  it.each([
    [0, 'clear'],
    [48, 'fog'],
    [57, 'freezingRain'],
    [86, 'snow'],
    [4, null],
    [null, null],
  ])('maps code %s to %s', (code, expected) => {
    expect(getWeatherCondition(code)).toBe(expected);
  });

  it('reads back the code of every condition', () => {
    expect(WEATHER_CONDITIONS.map(getWeatherCode).map(getWeatherCondition)).toEqual(WEATHER_CONDITIONS);
  });
});

describe('createForecastStrip', () => {
  const getUtcHour = ({ snapshot }: { snapshot: WeatherSnapshot }) => new Date(snapshot.time).getUTCHours();

  it.each([0, 40])('holds 24 hours from the hour that contains minute %d', (minute) => {
    const strip = createForecastStrip(HOURS, LISBON, START_TIME + 3 * HOUR_MS + minute * MINUTE_MS);
    expect(strip.map(({ snapshot }) => snapshot)).toEqual(HOURS.slice(3, 27));
  });

  it('marks the hours with golden light', () => {
    // Golden light is at 19:05–20:00 and 05:25–06:20 UTC.
    const strip = createForecastStrip(HOURS, LISBON, START_TIME);
    expect(strip.filter((hour) => hour.hasGoldenLight).map(getUtcHour)).toEqual([19, 20, 5, 6]);
  });

  it('marks the hours between sunset and sunrise', () => {
    const strip = createForecastStrip(HOURS, LISBON, START_TIME);
    expect(strip.filter((hour) => !hour.isSunUp).map(getUtcHour)).toEqual([20, 21, 22, 23, 0, 1, 2, 3, 4, 5]);
  });
});
