import { act, screen } from '@testing-library/react-native';

import { loadRecords } from '@/store/records/editRecords';

import {
  createLensFixture,
  createPhotoFixture,
  createSessionFixture,
} from '../../../../test/fixtures/records';
import { advanceTimers, press, renderApp } from '../../../../test/renderApp';

const GALLERY_URL = '/journal?section=gallery';
const CELL_NAME = /^Photo, /;

const lens = createLensFixture();
const photos = [
  createPhotoFixture({ iso: 100, rating: 5, gearIds: [lens.id] }),
  createPhotoFixture({ iso: 200, rating: 3 }),
  createPhotoFixture({ iso: 400 }),
];

const renderGallery = () => renderApp(GALLERY_URL, { isPro: true, records: { photos, gear: [lens] } });
const countCells = () => screen.queryAllByLabelText(CELL_NAME).length;

it('invites an import while empty', async () => {
  const { getPathname } = await renderApp(GALLERY_URL, { isPro: true });

  await press('Import photos');

  expect(getPathname()).toBe('/import');
});

it('mounts a screenful of 10,000 photos', async () => {
  const manyPhotos = Array.from({ length: 10_000 }, () => createPhotoFixture());

  await renderApp(GALLERY_URL, { isPro: true, records: { photos: manyPhotos } });

  expect(countCells()).toBeGreaterThan(0);
  expect(countCells()).toBeLessThan(100);
});

describe('filters', () => {
  it('filters by minimum rating', async () => {
    await renderGallery();

    await press('Rating');
    await press('3 stars and up');

    expect(countCells()).toBe(2);
  });

  it('filters by gear', async () => {
    await renderGallery();

    await press('Gear', 'button');
    await press(/XF 56mm/);

    expect(screen.getByLabelText(CELL_NAME)).toHaveAccessibleName(/ISO 100/);
  });

  it('offers to clear filters that match nothing', async () => {
    await renderGallery();
    await press('Gear', 'button');
    await press(/XF 56mm/);
    await press('Rating');
    await press(/^Not rated/);

    await press('Clear filters');

    expect(countCells()).toBe(3);
  });

  it('keeps the open photo in place when its new rating leaves the filter', async () => {
    await renderGallery();
    await press('Rating');
    await press('3 stars and up');
    await press(/ISO 200/);

    await press('1 star');

    expect(screen.getByText('1 of 2')).toBeVisible();
  });
});

it('deletes the selected photos', async () => {
  const { services } = await renderGallery();
  await press('Select');
  await press(/ISO 200/);
  await press(/ISO 400/);

  await press('Delete selected photos');

  expect(await loadRecords(services, 'photos')).toMatchObject([{ iso: 100 }]);
  expect(screen.getByText('2 photos deleted')).toBeVisible();
});

describe('without Pro', () => {
  const sessionPhoto = createPhotoFixture({ isSessionOnly: true });

  it('stays locked after a photo was linked to a session', async () => {
    const sessions = [createSessionFixture({ photoIds: [sessionPhoto.id] })];
    const { getPathname } = await renderApp(GALLERY_URL, { records: { photos: [sessionPhoto], sessions } });

    await press('Unlock the gallery');

    expect(getPathname()).toBe('/pro');
  });

  it('offers to delete only the photos that are in no session', async () => {
    const sessions = [createSessionFixture({ photoIds: [sessionPhoto.id] })];
    const unattachedPhoto = createPhotoFixture({ isSessionOnly: true });
    const { services } = await renderApp(GALLERY_URL, {
      records: { photos: [sessionPhoto, unattachedPhoto], sessions },
    });

    await press('Delete');

    expect(await loadRecords(services, 'photos')).toMatchObject([{ id: sessionPhoto.id }]);
  });

  it('keeps the photos readable after a refund', async () => {
    const { services } = await renderGallery();

    await act(async () => services.billing.refund());
    await advanceTimers();

    expect(countCells()).toBe(3);
  });
});
