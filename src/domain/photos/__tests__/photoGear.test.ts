import type { GearItem } from '@/types/gear';
import type { Photo } from '@/types/photo';

import { createBodyFixture, createLensFixture, createPhotoFixture } from '../../../../test/fixtures/records';
import { createPhotoGearMatcher, findGearSuggestions } from '../photoGear';

function listSuggestedKinds(photos: Photo[], inventory: GearItem[] = []) {
  const matchGear = createPhotoGearMatcher({ catalog: [], inventory, currency: 'EUR' });
  const gearById = new Map(inventory.map((item) => [item.id, item]));
  return findGearSuggestions(photos, matchGear, gearById).map(({ kind }) => kind);
}

it('suggests each missing item once for a whole shoot', () => {
  const photos = [
    createPhotoFixture(),
    createPhotoFixture(),
    createPhotoFixture({ exifLens: 'XF23mmF2 R WR' }),
  ];

  expect(listSuggestedKinds(photos)).toEqual(['body', 'lens', 'lens']);
});

it('suggests two bodies of one model when their serial numbers differ', () => {
  const photos = ['1A000001', '1A000002'].map((bodySerial) =>
    createPhotoFixture({ bodySerial, exifLens: null }),
  );

  expect(listSuggestedKinds(photos)).toEqual(['body', 'body']);
});

it('suggests nothing that the inventory has', () => {
  expect(listSuggestedKinds([createPhotoFixture()], [createBodyFixture(), createLensFixture()])).toEqual([]);
});

it('suggests no lens for a photo that the user linked to another lens', () => {
  const lens = createLensFixture({ model: 'Portrait prime', focalMinMm: 50, focalMaxMm: 50 });

  expect(listSuggestedKinds([createPhotoFixture({ gearIds: [lens.id] })], [lens])).toEqual(['body']);
});
