import fc from 'fast-check';

import { createPhotoFixture } from '../../../../test/fixtures/records';
import { createPhotoSorter } from '../createPhotoSorter';

const DATES = [
  null,
  '1970-01-01T00:00:00',
  '2019-12-31T23:59:59',
  '2027-08-02T19:48:05',
  '2027-08-02T19:48:06',
  '2041-09-02T14:14:11',
];

it('sorts by capture time, then import time, newest first and undated last', () => {
  const takenAtLists = fc.array(fc.constantFrom(...DATES), { maxLength: 30 });
  fc.assert(
    fc.property(takenAtLists, (takenAts) => {
      const photos = takenAts.map((takenAt) => createPhotoFixture({ takenAt }));
      const expected = [...photos].sort(
        (left, right) =>
          DATES.indexOf(right.takenAt) - DATES.indexOf(left.takenAt) || right.createdAt - left.createdAt,
      );

      expect(createPhotoSorter()(photos)).toEqual(expected);
    }),
  );
});

it('keeps photos whose camera clock was absurd', () => {
  const photos = ['0001-01-01T00:00:00', '9999-12-31T23:59:59'].map((takenAt) =>
    createPhotoFixture({ takenAt }),
  );

  expect(createPhotoSorter()(photos)).toEqual([photos[1], photos[0]]);
});

describe('a second call', () => {
  const olderPhoto = createPhotoFixture({ takenAt: '2026-01-01T10:00:00' });
  const newerPhoto = createPhotoFixture({ takenAt: '2027-01-01T10:00:00' });

  it('returns the edited version of a photo', () => {
    const sortPhotos = createPhotoSorter();
    sortPhotos([olderPhoto, newerPhoto]);
    const ratedPhoto = { ...olderPhoto, rating: 4 };

    expect(sortPhotos([ratedPhoto, newerPhoto])).toEqual([newerPhoto, ratedPhoto]);
  });

  it('sorts again when a photo was replaced', () => {
    const sortPhotos = createPhotoSorter();
    sortPhotos([olderPhoto, newerPhoto]);
    const newestPhoto = createPhotoFixture({ takenAt: '2028-01-01T10:00:00' });

    expect(sortPhotos([newestPhoto, newerPhoto])).toEqual([newestPhoto, newerPhoto]);
  });
});
