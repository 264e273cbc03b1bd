import { chooseSuggestionLens } from '../chooseSuggestionLens';

const BODY = { cropFactor: 1, mount: 'Sony E' };
const WIDE_PRIME = { focalMinMm: 28, focalMaxMm: 28, maxAperture: 1.4, mount: 'Sony E' };
const STANDARD_ZOOM = { focalMinMm: 24, focalMaxMm: 105, maxAperture: 4, mount: 'Sony E' };
const TELEPHOTO_ZOOM = { focalMinMm: 100, focalMaxMm: 400, maxAperture: 4.5, mount: 'Sony E' };
const LENSES = [TELEPHOTO_ZOOM, STANDARD_ZOOM, WIDE_PRIME];

test.each([
  ['landscape', STANDARD_ZOOM],
  ['nightSky', WIDE_PRIME],
  ['moon', TELEPHOTO_ZOOM],
] as const)('chooses the lens that suits %s', (subject, expectedLens) => {
  expect(chooseSuggestionLens(LENSES, BODY, subject)).toBe(expectedLens);
});

test('skips a lens that does not fit the body', () => {
  const lenses = [{ ...STANDARD_ZOOM, mount: 'Nikon Z' }, TELEPHOTO_ZOOM];
  expect(chooseSuggestionLens(lenses, BODY, 'landscape')).toBe(TELEPHOTO_ZOOM);
});

test('chooses none for a body with a fixed lens', () => {
  const body = { cropFactor: 1.5, focalMinMm: 23, focalMaxMm: 23, maxAperture: 2 };
  expect(chooseSuggestionLens(LENSES, body, 'landscape')).toBeUndefined();
});
