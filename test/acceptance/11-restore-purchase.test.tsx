import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { press, renderApp } from '../renderApp';

it('11. unlocks Pro features with Restore after a reinstall', async () => {
  const { services } = await renderApp('/pro');
  await press(/^Buy Pro/);
  screen.unmount();

  await renderApp('/reminders', { services: { ...createFakeServices(), billing: services.billing } });
  await press('See Fieldstop Pro');
  await press('Restore');
  await press('Continue');

  expect(screen.queryByRole('button', { name: 'See Fieldstop Pro' })).toBeNull();
  expect(screen.getAllByRole('button', { name: /reminder/i })).not.toHaveLength(0);
});
