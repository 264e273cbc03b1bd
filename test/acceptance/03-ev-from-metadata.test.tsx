import { screen } from '@testing-library/react-native';

import { pickPhotos } from '../pickPhotos';
import { renderApp } from '../renderApp';

it('shows EV 14.0 for a photo taken at f/8, 1/250 s and ISO 100', async () => {
  const { services } = await renderApp('/import');

  await pickPhotos(services, { aperture: 8, shutterS: 1 / 250, iso: 100 });

  expect(await screen.findByText('EV 14.0 · hazy sun')).toBeVisible();
});
