import { createPhotoFixture } from '../../../../test/fixtures/records';
import { formatExifCamera, formatExifLens, formatTakenAt } from '../formatPhoto';

it.each([
  ['NIKON CORPORATION', 'NIKON Z 8', 'Nikon Z 8'],
  ['Apple', 'iPhone 15 Pro', 'Apple iPhone 15 Pro'],
  [null, 'X-T5', 'X-T5'],
  [null, null, null],
])('names the camera %s / %s as %s', (exifMake, exifModel, expected) => {
  expect(formatExifCamera(createPhotoFixture({ exifMake, exifModel }))).toBe(expected);
});

it.each([
  [{ focalMinMm: 18, focalMaxMm: 55, maxAperture: 3.5, maxApertureTele: 5.599999 }, '18–55mm f/3.5–5.6'],
  [{ focalMinMm: 105, focalMaxMm: 105, maxAperture: null, maxApertureTele: null }, '105mm'],
  [null, null],
])('builds a lens name from %j', (lensInfo, expected) => {
  expect(formatExifLens(createPhotoFixture({ exifLens: null, lensInfo }))).toBe(expected);
});

it('shows a clock reading that European daylight saving skips', () => {
  expect(formatTakenAt('2027-03-28T02:30:00', true)).toBe('28 Mar 2027, 02:30');
});
