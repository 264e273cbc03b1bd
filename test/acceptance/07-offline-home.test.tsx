import { act, screen } from '@testing-library/react-native';

import { HOUR_MS } from '@/domain/time/durations';

import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { renderApp, restartApp } from '../renderApp';

it('shows the sun times and labels a forecast cached 3 hours ago "3 h old" in airplane mode', async () => {
  const services = createFakeServices();
  services.positioning.permission = 'granted';
  await renderApp('/', { services });
  await screen.findByText(/^Weather data by/);

  services.clock.advance(3 * HOUR_MS);
  await act(async () => services.connectivity.setOnline(false));
  await restartApp(services, '/');

  expect(await screen.findByText('3 h old')).toBeOnTheScreen();
  expect(screen.getByText('Sunrise 06:42')).toBeOnTheScreen();
  expect(screen.getByText('Sunset 20:42')).toBeOnTheScreen();
});
