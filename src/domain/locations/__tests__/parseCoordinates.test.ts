import fc from 'fast-check';

import { formatCoordinates } from '../formatCoordinates';
import { parseCoordinates } from '../parseCoordinates';

function createExpectedResult(lat: number, lon: number) {
  return { coordinates: { lat: expect.closeTo(lat, 3), lon: expect.closeTo(lon, 3) } };
}

const coordinatesArbitrary = fc.record({
  lat: fc.double({ min: -90, max: 90, noNaN: true }),
  lon: fc.double({ min: -180, max: 180, noNaN: true }),
});

it.each([
  '38.7223, -9.1393',
  '38.7223,-9.1393',
  ' (38.7223 −9.1393)\n',
  '38,7223 -9,1393',
  '38,7223, -9,1393',
  '38,7223; -9,1393',
  '38.7223° N, 9.1393° W',
  '38.7223n 9.1393w',
  '9.1393 W 38.7223 N',
  '38.7223 N, -9.1393 W',
  `38°43'20.3"N 9°08'21.5"W`,
  '38° 43′ 20.3″ N, 9° 8′ 21.5″ W',
  '38º43’20,3” N 9º8’21,5” W',
  `38°43'20.3'' -9°08'21.5''`,
  `N 38° 43.338' W 009° 08.358'`,
  '38 43 20.3 N 9 8 21.5 W',
  '38 43.338 -9 8.358',
  'geo:38.7223,-9.1393?z=15',
  'https://maps.example/?ll=38.7223%2C-9.1393&q=Lisbon',
  'https://maps.example/maps/@38.7223,-9.1393,15z',
  'https://maps.example/maps/place/Lisbon/@38.5,-9.5,15z/data=!3m1!3d38.7223!4d-9.1393',
])('reads %j', (text) => {
  expect(parseCoordinates(text)).toEqual(createExpectedResult(38.7223, -9.1393));
});

it('reads two integers around a comma as a pair', () => {
  expect(parseCoordinates('38,9')).toEqual(createExpectedResult(38, 9));
});

it('keeps the sign of an angle with zero degrees', () => {
  expect(parseCoordinates(`51°30' -0°07'30"`)).toEqual(createExpectedResult(51.5, -0.125));
});

it.each([
  ['', 'format'],
  ['Lisbon', 'format'],
  ['38.7223', 'format'],
  ['38.7223, ', 'format'],
  [`38°43'`, 'format'],
  ['38 N 9 S', 'format'],
  ['-38 N 9 W', 'format'],
  ['38.5 30 N 9 W', 'format'],
  ['1.5, 2.5, 3.5', 'format'],
  ['1 '.repeat(5000), 'format'],
  [`38°61'N 9°W`, 'minutesRange'],
  ['139.69, 35.68', 'latitudeRange'],
  ['35.68, 181', 'longitudeRange'],
])('refuses case %#', (text, error) => {
  expect(parseCoordinates(text)).toEqual({ error });
});

it('reads back formatted coordinates', () => {
  fc.assert(
    fc.property(coordinatesArbitrary, ({ lat, lon }) => {
      expect(parseCoordinates(formatCoordinates({ lat, lon }))).toEqual(createExpectedResult(lat, lon));
    }),
  );
});

it('never returns coordinates out of range', () => {
  const textArbitrary = fc.string({ unit: fc.constantFrom(...`0123456789 ,.-°'"NSEW`), maxLength: 12 });
  fc.assert(
    fc.property(textArbitrary, (text) => {
      const result = parseCoordinates(text);
      return (
        'error' in result ||
        (Math.abs(result.coordinates.lat) <= 90 && Math.abs(result.coordinates.lon) <= 180)
      );
    }),
    { numRuns: 2000 },
  );
});
