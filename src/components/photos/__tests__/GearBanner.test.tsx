import { screen } from '@testing-library/react-native';

import { loadRecords } from '@/store/records/editRecords';

import { createBodyFixture, createLensFixture, createPhotoFixture } from '../../../../test/fixtures/records';
import { pickPhotos } from '../../../../test/pickPhotos';
import { press, renderApp } from '../../../../test/renderApp';

const D750 = { model: 'NIKON D750', lens: undefined, focalMm: 85, aperture: 2.8 };
const createD750 = () => createBodyFixture({ brand: 'Nikon', model: 'D750', mount: 'Nikon F' });

it('adds an unknown body and lens in one tap', async () => {
  const { services } = await renderApp('/import');
  await pickPhotos(services, {});

  await press('Add to inventory');

  expect(await loadRecords(services, 'gear')).toMatchObject([
    { kind: 'body', model: 'Z 6II' },
    { kind: 'lens' },
  ]);
});

it('adds only the chosen item', async () => {
  const { services } = await renderApp('/import');
  await pickPhotos(services, {});

  await press('Choose what to add');
  await press(/14.30mm/);

  expect(await loadRecords(services, 'gear')).toMatchObject([{ kind: 'lens' }]);
});

it('adds a phone as one body', async () => {
  const { services } = await renderApp('/import');
  const lens = 'iPhone 15 Pro back triple camera 6.765mm f/1.78';
  await pickPhotos(services, { make: 'Apple', model: 'iPhone 15 Pro', lens, focalMm: 6.765, focal35Mm: 24 });

  await press('Add to inventory');

  expect(await loadRecords(services, 'gear')).toMatchObject([{ kind: 'body', model: 'iPhone 15 Pro' }]);
});

it('adds the lens and opens the Pro screen when only the body is past its free limit', async () => {
  const gear = [createBodyFixture(), createBodyFixture({ model: 'X-H2' })];
  const { services, getPathname } = await renderApp('/import', { records: { gear } });
  await pickPhotos(services, {});

  await press('Add to inventory');

  expect(getPathname()).toBe('/pro');
  expect((await loadRecords(services, 'gear')).map(({ kind }) => kind)).toEqual(['body', 'body', 'lens']);
});

it('offers catalogue lenses for a name that gives only the optics', async () => {
  const { services } = await renderApp('/import', { records: { gear: [createD750()] } });
  await pickPhotos(services, { ...D750, lensInfo: [70, 200, 2.8, 2.8] });

  await press('Choose the exact lens');
  await press(/Nikon .*70.200mm.*VR II/);

  expect((await loadRecords(services, 'gear'))[1]).toMatchObject({
    focalMinMm: 70,
    catalogId: expect.any(String),
  });
});

it('links an owned lens to a photo that names none', async () => {
  const body = createD750();
  const lens = createLensFixture({ brand: 'Zeiss', model: 'Old portrait lens', mount: 'Nikon F' });
  const { services } = await renderApp('/import', { isPro: true, records: { gear: [body, lens] } });
  await pickPhotos(services, D750);

  await press('Choose lens');
  await press(/Old portrait lens/);
  await press('Add to gallery');

  expect(await loadRecords(services, 'photos')).toMatchObject([{ gearIds: [body.id, lens.id] }]);
});

it('links added gear to the earlier photos that name it', async () => {
  const body = createBodyFixture();
  const [openPhoto, samePhoto] = [createPhotoFixture(), createPhotoFixture()];
  const otherPhoto = createPhotoFixture({ exifLens: 'XF23mmF2 R WR' });
  const { services } = await renderApp(`/photos/${openPhoto.id}`, {
    records: { gear: [body], photos: [openPhoto, samePhoto, otherPhoto] },
  });

  await press('Add to inventory');

  const lensId = (await loadRecords(services, 'gear'))[1]?.id;
  expect((await loadRecords(services, 'photos')).map(({ gearIds }) => gearIds)).toEqual([
    [lensId],
    [lensId],
    [],
  ]);
  expect(screen.queryByText('New lens')).toBeNull();
});
