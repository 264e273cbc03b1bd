import type { PickedImage } from '@/services/ImageSource';

import { createFakeServices, type FakeServices } from '../../../../dev/fakes/createFakeServices';
import { seedRecords } from '../../../../dev/seedRecords';
import { createJpegFile } from '../../../../test/fixtures/photoFiles';
import { createBodyFixture, createSessionFixture } from '../../../../test/fixtures/records';
import { grantPro } from '../../../../test/grantPro';
import { deleteRecords } from '../../records/deleteRecords';
import { loadRecords } from '../../records/editRecords';
import { importPhotos } from '../importPhotos';

let services: FakeServices;

function addImage(iso = 100): PickedImage {
  return services.imageSource.addImage(createJpegFile({ iso }), { fileName: `iso-${iso}.jpg` });
}

function runImport(images: PickedImage[], options: Partial<Parameters<typeof importPhotos>[2]> = {}) {
  return importPhotos(services, images, {
    signal: new AbortController().signal,
    onProgress: () => {},
    ...options,
  });
}

const loadPhotos = () => loadRecords(services, 'photos');

beforeEach(async () => {
  services = createFakeServices();
  await grantPro(services);
});

it('stores the metadata, the original and a thumbnail', async () => {
  await runImport([addImage()]);

  const [photo] = await loadPhotos();
  expect(photo).toMatchObject({
    iso: 100,
    ev100: expect.closeTo(13.97),
    fileName: 'iso-100.jpg',
    aspectRatio: 1.5,
  });
  expect([...services.mediaStore.urisByKey.keys()]).toEqual([photo?.uri, photo?.thumbnailKey]);
});

it('links the gear that the inventory has', async () => {
  const body = createBodyFixture({ brand: 'Nikon', model: 'Z 6II', mount: 'Nikon Z' });
  await seedRecords(services, { gear: [body] });

  await runImport([addImage()]);

  expect(await loadPhotos()).toMatchObject([{ gearIds: [body.id] }]);
});

it('skips a duplicate, whatever its file name', async () => {
  const renamedCopy = services.imageSource.addImage(createJpegFile(), { fileName: 'copy.jpg' });

  expect(await runImport([addImage(), renamedCopy])).toMatchObject([
    { status: 'imported' },
    { status: 'duplicate' },
  ]);
  expect(services.mediaStore.urisByKey.size).toBe(2);
});

it('stores the files of a record that has none on this device, under the same keys', async () => {
  await runImport([addImage()]);
  const [photo] = await loadPhotos();
  await services.mediaStore.removeAll();

  expect(await runImport([addImage()])).toMatchObject([{ status: 'imported' }]);
  expect(await loadPhotos()).toEqual([photo]);
  expect(new Set(services.mediaStore.urisByKey.keys())).toEqual(new Set([photo?.uri, photo?.thumbnailKey]));
});

it('imports a file again after its photo was deleted', async () => {
  await runImport([addImage()]);
  await deleteRecords(
    services,
    (await loadPhotos()).map(({ id }) => ({ collection: 'photos', id })),
  );

  expect(await runImport([addImage()])).toMatchObject([{ status: 'imported' }]);
});

it('continues after an unreadable file and a missing file', async () => {
  const emptyImage = services.imageSource.addImage(new Uint8Array(0));
  const missingImage = { ...emptyImage, uri: 'memory://removed' };

  expect(await runImport([emptyImage, missingImage, addImage()])).toMatchObject([
    { status: 'failed', reason: 'empty' },
    { status: 'failed', reason: 'inaccessible' },
    { status: 'imported' },
  ]);
});

it('stops after the current file when cancelled', async () => {
  const controller = new AbortController();

  const outcomes = await runImport([addImage(100), addImage(200)], {
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });

  expect(outcomes).toMatchObject([{ status: 'imported' }, { status: 'cancelled' }]);
  expect(await loadPhotos()).toHaveLength(1);
});

it('appends each photo to the session once', async () => {
  const session = createSessionFixture({ photoIds: ['earlier'] });
  await seedRecords(services, { sessions: [session] });

  await runImport([addImage(100), addImage(200), addImage(100)], { sessionId: session.id });

  const photoIds = (await loadPhotos()).map(({ id }) => id);
  expect(await loadRecords(services, 'sessions')).toMatchObject([{ photoIds: ['earlier', ...photoIds] }]);
});

it('stores an undecodable format without a thumbnail', async () => {
  services.imageResizer.resizeError = new Error('Unsupported format');

  await runImport([addImage()]);

  expect(await loadPhotos()).toMatchObject([{ uri: expect.any(String), thumbnailKey: null }]);
});

it('removes the temporary copies, except those that a retry needs', async () => {
  const [storedImage, failingImage] = [addImage(100), addImage(200)];
  const removeTemporaryFile = jest.spyOn(services.documents, 'removeTemporaryFile');

  await runImport([storedImage, failingImage], {
    onProgress: () => (services.mediaStore.shouldFailPuts = true),
  });

  expect(removeTemporaryFile).toHaveBeenCalledWith(storedImage.uri);
  expect(removeTemporaryFile).not.toHaveBeenCalledWith(failingImage.uri);
});

describe('when the image cannot be stored', () => {
  beforeEach(() => {
    services.mediaStore.shouldFailPuts = true;
  });

  it('keeps the record without its image', async () => {
    expect(await runImport([addImage()])).toMatchObject([{ status: 'failed', reason: 'imageNotStored' }]);
    expect(await loadPhotos()).toMatchObject([{ uri: null, iso: 100 }]);
  });

  it('completes that record on the next import', async () => {
    await runImport([addImage()]);
    services.mediaStore.shouldFailPuts = false;

    await runImport([addImage()]);

    expect(await loadPhotos()).toMatchObject([{ uri: expect.any(String) }]);
  });
});

it('leaves no file behind when the record cannot be written', async () => {
  services.storage.remainingWriteCount = 0;

  expect(await runImport([addImage()])).toMatchObject([{ status: 'failed', reason: 'notStored' }]);
  expect(services.mediaStore.urisByKey.size).toBe(0);
});
