import { screen } from '@testing-library/react-native';

import { loadRecords } from '@/store/records/editRecords';

import type { FakeServices } from '../../../../dev/fakes/createFakeServices';
import { createJpegFile } from '../../../../test/fixtures/photoFiles';
import { pickPhotos } from '../../../../test/pickPhotos';
import { advanceTimers, press, renderApp } from '../../../../test/renderApp';

const THREE_PHOTOS = [{ iso: 100 }, { iso: 200 }, { iso: 400 }];

/** Suspends the import at its second file, and returns the function that resumes it. */
function suspendAtSecondFile({ imageSource }: FakeServices): () => Promise<void> {
  let resume = () => {};
  const resumption = new Promise<void>((resolve) => (resume = resolve));
  imageSource.beforeOpen = async (uri) => (uri.endsWith('DSC_0002.JPG') ? resumption : undefined);
  return async () => {
    resume();
    await advanceTimers();
  };
}

it('takes one photo on the free tier', async () => {
  const { services } = await renderApp('/import');

  await pickPhotos(services, ...THREE_PHOTOS);

  expect(screen.getByLabelText('ISO 100')).toBeVisible();
  expect(await loadRecords(services, 'photos')).toEqual([]);
});

it('shows its progress', async () => {
  const { services } = await renderApp('/import', { isPro: true });
  suspendAtSecondFile(services);

  await pickPhotos(services, ...THREE_PHOTOS);

  expect(screen.getByText('Importing 2 of 3')).toBeVisible();
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 33 });
});

it('keeps the photos imported before Cancel, and offers the rest', async () => {
  const { services } = await renderApp('/import', { isPro: true });
  const resume = suspendAtSecondFile(services);
  await pickPhotos(services, ...THREE_PHOTOS);

  await press('Cancel');
  await resume();
  expect(screen.getByText('2 photos imported')).toBeVisible();
  await press('Import the remaining photo');

  expect(screen.getByText('3 photos imported')).toBeVisible();
});

it('stops when the screen closes', async () => {
  const { services } = await renderApp('/import', { isPro: true });
  const resume = suspendAtSecondFile(services);
  await pickPhotos(services, ...THREE_PHOTOS);

  await press('Close');
  await resume();

  expect(await loadRecords(services, 'photos')).toHaveLength(2);
});

it('counts the duplicates that it skipped', async () => {
  const { services } = await renderApp('/import', { isPro: true });

  await pickPhotos(services, {}, {});

  expect(screen.getByText('1 photo imported')).toBeVisible();
  expect(screen.getByText('1 was already in your gallery.')).toBeVisible();
});

it('lists a bad file and imports the next', async () => {
  const { services } = await renderApp('/import', { isPro: true });
  const { imageSource } = services;
  imageSource.imagesToPick = [
    imageSource.addImage(new TextEncoder().encode('<xml/>'), { fileName: 'sidecar.xmp' }),
    imageSource.addImage(createJpegFile()),
  ];

  await press('Browse files');

  expect(screen.getByText('1 photo imported')).toBeVisible();
  expect(screen.getByText('sidecar.xmp')).toBeVisible();
});

it("adds the shoot's gear once and links every photo", async () => {
  const { services } = await renderApp('/import', { isPro: true });
  await pickPhotos(services, ...THREE_PHOTOS);

  await press('Add to inventory');

  const gearIds = (await loadRecords(services, 'gear')).map(({ id }) => id);
  expect(gearIds).toHaveLength(2);
  expect(await loadRecords(services, 'photos')).toMatchObject([{ gearIds }, { gearIds }, { gearIds }]);
});

it('leads to the gallery', async () => {
  const { services } = await renderApp('/import', { isPro: true });
  await pickPhotos(services, ...THREE_PHOTOS);

  await press('View gallery');

  expect(screen.getAllByRole('button', { name: /^Photo, / })).toHaveLength(3);
});
