import { screen } from '@testing-library/react-native';

import { loadRecords } from '@/store/records/editRecords';

import { createFakeServices } from '../../../../dev/fakes/createFakeServices';
import {
  createGearFixture,
  createPhotoFixture,
  createSessionFixture,
} from '../../../../test/fixtures/records';
import { press, renderApp } from '../../../../test/renderApp';

const olderPhoto = createPhotoFixture({ iso: 200, takenAt: '2027-07-01T10:00:00' });
const newerPhoto = createPhotoFixture({ iso: 400, takenAt: '2027-08-01T10:00:00' });
const photos = [olderPhoto, newerPhoto];

it('stores a rating', async () => {
  const { services } = await renderApp(`/photos/${olderPhoto.id}`, { records: { photos: [olderPhoto] } });

  await press('4 stars');

  expect(await loadRecords(services, 'photos')).toMatchObject([{ rating: 4 }]);
});

it('pages through the gallery in its order', async () => {
  await renderApp(`/photos/${newerPhoto.id}?list=gallery`, { isPro: true, records: { photos } });

  await press('Next photo');

  expect(screen.getByText('2 of 2')).toBeVisible();
  expect(screen.getByLabelText('ISO 200')).toBeVisible();
});

it("pages through a session's photos and skips deleted ones", async () => {
  const session = createSessionFixture({ photoIds: [olderPhoto.id, 'deleted', newerPhoto.id] });
  await renderApp(`/photos/${olderPhoto.id}?sessionId=${session.id}`, {
    records: { photos, sessions: [session] },
  });

  await press('Next photo');

  expect(screen.getByLabelText('ISO 400')).toBeVisible();
});

it('shows the next photo after a delete', async () => {
  await renderApp(`/photos/${newerPhoto.id}?list=gallery`, { isPro: true, records: { photos } });

  await press('Delete photo');

  expect(screen.getByLabelText('ISO 200')).toBeVisible();
});

it('restores a deleted photo and its image with Undo', async () => {
  const services = createFakeServices();
  const photo = createPhotoFixture({ uri: await services.mediaStore.put('file:///a.jpg') });
  await renderApp(`/photos/${photo.id}`, { services, records: { photos: [photo] } });
  await press('Delete photo');

  await press('Undo');

  expect(await loadRecords(services, 'photos')).toMatchObject([{ id: photo.id, uri: photo.uri }]);
  expect(services.mediaStore.urisByKey.size).toBe(1);
});

it('links gear from the inventory', async () => {
  const tripod = createGearFixture();
  const { services } = await renderApp(`/photos/${olderPhoto.id}`, {
    records: { photos: [olderPhoto], gear: [tripod] },
  });

  await press(/Link gear/);
  await press(/Travel Tripod/, 'checkbox');

  expect(await loadRecords(services, 'photos')).toMatchObject([{ gearIds: [tripod.id] }]);
});

it('opens the full-screen viewer', async () => {
  const services = createFakeServices();
  const key = await services.mediaStore.put('file:///a.jpg');
  const photo = createPhotoFixture({ uri: key, thumbnailKey: key });
  await renderApp(`/photos/${photo.id}`, { services, records: { photos: [photo] } });

  await press('View full screen');

  expect(screen.getByRole('button', { name: 'Close' })).toBeVisible();
});

it('lists the sessions that link the photo', async () => {
  const sessions = [
    createSessionFixture({ title: 'Linked', photoIds: [olderPhoto.id] }),
    createSessionFixture({ title: 'Other' }),
  ];

  await renderApp(`/photos/${olderPhoto.id}`, { records: { photos, sessions } });

  expect(screen.getByText('Linked')).toBeVisible();
  expect(screen.queryByText('Other')).toBeNull();
});

it('says so when the photo was deleted', async () => {
  await renderApp('/photos/deleted');

  expect(screen.getByText('This is no longer here')).toBeVisible();
});
