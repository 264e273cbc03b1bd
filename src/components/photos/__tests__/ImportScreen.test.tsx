import { screen } from '@testing-library/react-native';

import { loadRecords } from '@/store/records/editRecords';

import { createFakeServices } from '../../../../dev/fakes/createFakeServices';
import { createJpegFile, createPhotoFile } from '../../../../test/fixtures/photoFiles';
import { DEFAULT_PHOTO_TAGS } from '../../../../test/fixtures/photos/exif';
import { createSessionFixture, createSheetFixture } from '../../../../test/fixtures/records';
import { pickPhotos } from '../../../../test/pickPhotos';
import { advanceTimers, press, renderApp, restartApp } from '../../../../test/renderApp';

describe('reading a photo', () => {
  it('shows its fields, with a dash for a missing one', async () => {
    const { services } = await renderApp('/import');

    await pickPhotos(services, { focalMm: 16, focal35Mm: 24, meteringCode: 6 });

    for (const label of [
      'Camera: Nikon Z 6II',
      'Focal length: 16 mm · 24 mm equivalent',
      'Metering: Partial',
      'Taken: 2 Aug 2027, 19:48',
      'Position: —',
    ]) {
      expect(screen.getByLabelText(label)).toBeVisible();
    }
  });

  it('stores nothing', async () => {
    const { services } = await renderApp('/import', { isPro: true });

    await pickPhotos(services, {});

    expect(await loadRecords(services, 'photos')).toEqual([]);
  });

  it('reads a RAW file from Files', async () => {
    const { services } = await renderApp('/import');
    const { imageSource } = services;
    imageSource.imagesToPick = [
      imageSource.addImage(createPhotoFile('CR3', DEFAULT_PHOTO_TAGS), { fileName: 'a.jpeg' }),
    ];

    await press('Browse files');

    expect(screen.getByLabelText('File: a.jpeg · CR3')).toBeVisible();
  });

  it('cannot measure light without an aperture', async () => {
    const { services } = await renderApp('/import');

    await pickPhotos(services, { aperture: undefined });

    expect(screen.getByText('Cannot measure light')).toBeVisible();
    expect(screen.queryByText(/^EV /)).toBeNull();
  });

  it('says that flash makes the EV unreliable', async () => {
    const { services } = await renderApp('/import');

    await pickPhotos(services, { flash: true });

    expect(screen.getByText('The flash fired')).toBeVisible();
  });

  it.each([
    ['an empty', new Uint8Array(0), /file is empty/],
    ['a truncated', createJpegFile().subarray(0, 40), /incomplete or damaged/],
    ['a non-image', new TextEncoder().encode('Shot list'), /isn’t a photo/],
  ])('explains %s file', async (_, bytes, message) => {
    const { services } = await renderApp('/import');
    services.imageSource.imagesToPick = [services.imageSource.addImage(bytes)];

    await press('Browse files');

    expect(screen.getByText(message)).toBeVisible();
  });

  it('keeps the current photo when the next pick is cancelled', async () => {
    const { services } = await renderApp('/import');
    await pickPhotos(services, { iso: 800 });

    await press('Choose another photo');
    await pickPhotos(services);

    expect(screen.getByLabelText('ISO 800')).toBeVisible();
  });

  it('reports a picker failure', async () => {
    const { services } = await renderApp('/import');
    services.imageSource.pickError = new Error('Failed to read picked image');

    await press('Choose from library');

    expect(screen.getByText(/Couldn’t open your photos/)).toBeVisible();
  });
});

describe('Create sheet', () => {
  it('opens the Pro screen at the free limit and saves nothing', async () => {
    const sheets = [createSheetFixture(), createSheetFixture()];
    const { services, getPathname } = await renderApp('/import', { records: { sheets } });
    await pickPhotos(services, {});

    await press('Create sheet');

    expect(getPathname()).toBe('/pro');
    expect(await loadRecords(services, 'sheets')).toHaveLength(2);
  });

  it('offers the same sheet after returning to the photo', async () => {
    const { services } = await renderApp('/import');
    await pickPhotos(services, {});
    await press('Create sheet');

    await press('Back');

    expect(screen.getByRole('button', { name: 'View sheet' })).toBeVisible();
  });

  it('is disabled for a photo without settings', async () => {
    const { services } = await renderApp('/import');

    await pickPhotos(services, { shutterS: undefined, aperture: undefined, iso: undefined });

    expect(screen.getByRole('button', { name: 'Create sheet' })).toBeDisabled();
  });
});

describe('Add to gallery', () => {
  it('leads through the lock sheet to the Pro screen on the free tier and stores nothing', async () => {
    const { services, getPathname } = await renderApp('/import');
    await pickPhotos(services, {});

    await press('Add to gallery');
    await press('See Fieldstop Pro');

    expect(getPathname()).toBe('/pro');
    expect(await loadRecords(services, 'photos')).toEqual([]);
  });

  it('is replaced by View in gallery for a file that is already there', async () => {
    const { services } = await renderApp('/import', { isPro: true });
    await pickPhotos(services, {});
    await press('Add to gallery');
    await restartApp(services, '/import');

    await pickPhotos(services, {});

    expect(screen.getByRole('button', { name: 'View in gallery' })).toBeVisible();
  });

  it('adds the image to a record that has no file on this device', async () => {
    const { services } = await renderApp('/import', { isPro: true });
    await pickPhotos(services, {});
    await press('Add to gallery');
    await services.mediaStore.removeAll();
    await restartApp(services, '/import');
    await pickPhotos(services, {});

    await press('Add image');

    expect(services.mediaStore.urisByKey.size).toBe(2);
    expect(screen.queryByText('Add image')).toBeNull();
  });

  it('offers a retry when the image could not be stored', async () => {
    const { services } = await renderApp('/import', { isPro: true });
    await pickPhotos(services, {});
    services.mediaStore.shouldFailPuts = true;
    await press('Add to gallery');
    services.mediaStore.shouldFailPuts = false;

    await press('Retry');

    expect(await loadRecords(services, 'photos')).toMatchObject([{ uri: expect.any(String) }]);
  });
});

describe('linking to a session on the free tier', () => {
  it('appends the photo to the session of the route', async () => {
    const session = createSessionFixture();
    const { services } = await renderApp(`/import?sessionId=${session.id}`, {
      records: { sessions: [session] },
    });
    await pickPhotos(services, {});

    await press('Add to session');

    const [photo] = await loadRecords(services, 'photos');
    expect(await loadRecords(services, 'sessions')).toMatchObject([{ photoIds: [photo?.id] }]);
  });

  it('stores the photo and opens the attach screen', async () => {
    const { services, getPathname } = await renderApp('/import');
    await pickPhotos(services, {});

    await press(/Add to a session/);

    expect(getPathname()).toBe('/sessions/attach');
    expect(await loadRecords(services, 'photos')).toMatchObject([{ isSessionOnly: true }]);
  });

  it('says so when the session was deleted', async () => {
    await renderApp('/import?sessionId=deleted');

    expect(screen.getByText('This is no longer here')).toBeVisible();
  });
});

describe('a pick that outlived the Android activity', () => {
  it('opens the import screen at startup', async () => {
    const services = createFakeServices();
    services.imageSource.pendingImages = [services.imageSource.addImage(createJpegFile({ iso: 3200 }))];

    await renderApp('/more', { services });

    expect(await screen.findByLabelText('ISO 3200')).toBeVisible();
  });

  it('returns to the session that it was started for', async () => {
    const session = createSessionFixture();
    const { services } = await renderApp(`/import?sessionId=${session.id}`, {
      records: { sessions: [session] },
    });
    jest.spyOn(services.imageSource, 'pickFromLibrary').mockReturnValue(new Promise(() => {}));
    await press('Choose from library');
    services.imageSource.pendingImages = [services.imageSource.addImage(createJpegFile())];

    await restartApp(services, '/more');
    await advanceTimers();

    expect(await screen.findByRole('button', { name: 'Add to session' })).toBeVisible();
  });
});
