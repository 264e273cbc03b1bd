import { createPhotoFixture } from '../../../../test/fixtures/records';
import { createSheetFromPhoto } from '../createSheetFromPhoto';

it("copies the photo's settings and invents none", () => {
  const photo = createPhotoFixture({ aperture: null, metering: null, expComp: null });

  expect(createSheetFromPhoto(photo, 'Harbour')).toEqual({
    name: 'Harbour',
    shutterS: 1 / 250,
    aperture: null,
    iso: 100,
    metering: null,
    afMode: null,
    whiteBalanceK: null,
    expComp: null,
    sourcePhotoId: photo.id,
  });
});

it.each([
  ['average', 'matrix'],
  ['center', 'center'],
  ['partial', 'spot'],
  ['multiSpot', 'spot'],
] as const)('maps %s metering to %s', (metering, expected) => {
  expect(createSheetFromPhoto(createPhotoFixture({ metering }), 'Harbour').metering).toBe(expected);
});

it.each([
  [0.3, 1 / 3],
  [-0.7, -2 / 3],
  [0.5, 0.5],
  [-0.01, 0],
])('stores a bias of %f as the step %f', (expComp, expected) => {
  expect(createSheetFromPhoto(createPhotoFixture({ expComp }), 'Harbour').expComp).toBe(expected);
});
