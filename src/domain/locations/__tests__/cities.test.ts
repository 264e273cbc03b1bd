import cityTable from '@/data/cities.json';
import { geoLocationSchema } from '@/types/location';

import { isTimeZoneSupported } from '../../time/utcOffset';
import { createCityIndex } from '../cityIndex';
import { getDistanceKm } from '../distance';
import { resolveLocation } from '../resolveLocation';
import { searchCities } from '../searchCities';
import { listTimeZonesByDistance, searchTimeZones } from '../searchTimeZones';

const index = createCityIndex(cityTable);

describe('bundled cities', () => {
  it('are valid locations in supported time zones', () => {
    const invalidCities = index.cities.filter(
      (city) => !geoLocationSchema.safeParse(city).success || !isTimeZoneSupported(city.timeZone),
    );
    expect(invalidCities).toEqual([]);
  });

  it.each([
    ['Pago Pago', 'Pacific/Pago_Pago'],
    ['Yuma', 'America/Phoenix'],
    ['Dili', 'Asia/Dili'],
    ['Kiritimati', 'Pacific/Kiritimati'],
    ['Kathmandu', 'Asia/Kathmandu'],
  ])('put %s in %s', (query, timeZone) => {
    expect(searchCities(index, query)[0]?.timeZone).toBe(timeZone);
  });
});

describe('searchCities', () => {
  it.each([
    ['tromso', 'Tromsø', 'Norway'],
    ['REYKJAVIK', 'Reykjavík', 'Iceland'],
    ['São Pa', 'São Paulo', 'Brazil'],
    ['isafj', 'Ísafjörður', 'Iceland'],
    ['xian', 'Xi’an', 'China'],
    ['lon', 'London', 'United Kingdom'],
    ['london, canada', 'London', 'Canada'],
    ['jackson wy', 'Jackson', 'Wyoming, United States'],
    ['york', 'York', 'United Kingdom'],
    ['janeiro', 'Rio de Janeiro', 'Brazil'],
    ['cologne', 'Köln', 'Germany'],
    ['saint moritz', 'St. Moritz', 'Switzerland'],
    ['iceland', 'Reykjavík', 'Iceland'],
  ])('finds %j first as %s, %s', (query, label, region) => {
    expect(searchCities(index, query)[0]).toMatchObject({ label, region });
  });

  it.each(['', '  ', '|', 'zzzz'])('finds nothing for %j', (query) => {
    expect(searchCities(index, query)).toEqual([]);
  });

  it('returns at most 20 cities', () => {
    expect(searchCities(index, 's')).toHaveLength(20);
  });
});

describe('searchTimeZones', () => {
  const searchFromMadrid = (query: string) =>
    searchTimeZones(index, listTimeZonesByDistance(index, { lat: 40.4, lon: -3.7 }), query);

  it('lists the nearest zones for an empty query', () => {
    expect(searchFromMadrid('').slice(0, 2)).toEqual(['Europe/Madrid', 'Europe/Lisbon']);
  });

  it.each([
    ['los ang', 'America/Los_Angeles'],
    ['kyoto', 'Asia/Tokyo'],
  ])('finds %j in %s', (query, timeZone) => {
    expect(searchFromMadrid(query)[0]).toBe(timeZone);
  });
});

describe('resolveLocation', () => {
  it('names a position after the city around it', async () => {
    expect(await resolveLocation(index.cities, { lat: 38.6916, lon: -9.216 })).toEqual({
      label: 'Lisbon',
      lat: 38.6916,
      lon: -9.216,
      timeZone: 'Europe/Lisbon',
    });
  });

  it('names a remote position by its coordinates', async () => {
    expect(await resolveLocation(index.cities, { lat: 64.9, lon: -18.5 })).toMatchObject({
      label: '64.9° N, 18.5° W',
      timeZone: 'Atlantic/Reykjavik',
    });
  });

  it("prefers the device's zone near a zone border", async () => {
    expect((await resolveLocation(index.cities, { lat: 38.88, lon: -7.05 }, 'Europe/Lisbon')).timeZone).toBe(
      'Europe/Lisbon',
    );
  });

  it("ignores the device's zone far from it", async () => {
    expect(
      (await resolveLocation(index.cities, { lat: 35.68, lon: 139.69 }, 'America/Los_Angeles')).timeZone,
    ).toBe('Asia/Tokyo');
  });

  it.each([
    [90, 180],
    [-90, -180],
    [0, -30],
  ])('finds a supported zone at %d, %d', async (lat, lon) => {
    expect(isTimeZoneSupported((await resolveLocation(index.cities, { lat, lon })).timeZone)).toBe(true);
  });
});

it('measures a distance across the antimeridian', () => {
  expect(getDistanceKm({ lat: 0, lon: 179.5 }, { lat: 0, lon: -179.5 })).toBeCloseTo(111.2, 1);
});
