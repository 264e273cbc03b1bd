import { screen } from '@testing-library/react-native';

import { pickPhotos } from '../pickPhotos';
import { press, renderApp } from '../renderApp';

it("creates a sheet with the photo's shutter, aperture and ISO", async () => {
  const { services, getPathname } = await renderApp('/import');
  await pickPhotos(services, { shutterS: 1 / 500, aperture: 5.6, iso: 640 });

  await press('Create sheet');

  expect(getPathname()).toMatch(/^\/sheets\//);
  for (const label of ['Shutter 1/500', 'Aperture f/5.6', 'ISO 640']) {
    expect(screen.getByLabelText(label)).toBeVisible();
  }
});
