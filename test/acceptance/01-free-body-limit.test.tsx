import { screen } from '@testing-library/react-native';

import { createBodyFixture } from '../fixtures/records';
import { press, renderApp, restartApp, typeText } from '../renderApp';

it('1. opens the Pro screen for a third body, and keeps the body count at 2', async () => {
  const gear = [createBodyFixture(), createBodyFixture({ model: 'X-H2' })];
  const { services } = await renderApp('/gear', { records: { gear } });

  await press('Add gear');
  await press('Enter it yourself');
  await typeText('Model', 'X-E5');
  await press('Save');
  expect(screen.getByText('Free holds 2 bodies. Pro has no limits.')).toBeVisible();

  await restartApp(services, '/gear');
  expect(screen.getByRole('tab', { name: 'Bodies 2' })).toBeVisible();
});
