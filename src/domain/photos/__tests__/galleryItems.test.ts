import { createPhotoFixture } from '../../../../test/fixtures/records';
import { createGalleryItems, filterPhotos, type GalleryFilter, UNDATED_MONTH } from '../galleryItems';

it.each<[GalleryFilter, number | undefined, boolean]>([
  [{}, undefined, true],
  [{ rating: 4 }, 4, true],
  [{ rating: 4 }, 3, false],
  [{ rating: 1 }, undefined, false],
  [{ rating: 'unrated' }, undefined, true],
  [{ rating: 'unrated' }, 1, false],
  [{ rating: 4, gearId: 'lens-a' }, 5, true],
  [{ rating: 4, gearId: 'lens-b' }, 5, false],
])('filter %j on a lens-a photo rated %s gives %s', (filter, rating, expected) => {
  const photo = createPhotoFixture({ rating, gearIds: ['lens-a'] });

  expect(filterPhotos([photo], filter).includes(photo)).toBe(expected);
});

it('puts one heading before the photos of each month', () => {
  const photos = ['2027-08-20T10:00:00', '2027-08-01T10:00:00', '2026-08-01T10:00:00', null].map((takenAt) =>
    createPhotoFixture({ takenAt }),
  );

  expect(createGalleryItems(photos)).toEqual([
    '2027-08',
    photos[0],
    photos[1],
    '2026-08',
    photos[2],
    UNDATED_MONTH,
    photos[3],
  ]);
});
