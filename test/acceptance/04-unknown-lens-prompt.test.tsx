import { screen } from '@testing-library/react-native';

import { loadRecords } from '@/store/records/editRecords';

import { createBodyFixture } from '../fixtures/records';
import { pickPhotos } from '../pickPhotos';
import { press, renderApp } from '../renderApp';

it("creates a photo's unknown lens from the Add to inventory banner", async () => {
  const body = createBodyFixture({ brand: 'Nikon', model: 'Z 6II', mount: 'Nikon Z' });
  const { services } = await renderApp('/import', { records: { gear: [body] } });
  await pickPhotos(services, { lens: 'NIKKOR Z 14-30mm f/4 S', lensSerial: '20283698' });
  expect(await screen.findByText('New lens')).toBeVisible();

  await press('Add to inventory');

  expect(screen.queryByText('New lens')).toBeNull();
  expect(await loadRecords(services, 'gear')).toMatchObject([
    { id: body.id },
    { kind: 'lens', brand: 'Nikon', focalMinMm: 14, focalMaxMm: 30, maxAperture: 4, serial: '20283698' },
  ]);
});
