import { act, screen } from '@testing-library/react-native';

import { createDeviceBilling } from '@/services/device/createDeviceBilling';

import { createFakeServices } from '../../../../dev/fakes/createFakeServices';
import { advanceTimers, press, renderApp, restartApp } from '../../../../test/renderApp';

const BUY_LABEL = 'Buy Pro · €19.99';

it('opens with the reason that brought the user there', async () => {
  await renderApp('/pro?reason=lens');
  expect(screen.getByText('Free holds 3 lenses. Pro has no limits.')).toBeVisible();
});

it('keeps a purchase across a restart while the store is unreachable', async () => {
  const { services } = await renderApp('/pro');
  await press(BUY_LABEL);
  expect(screen.getByText('Welcome to Pro')).toBeVisible();

  services.billing.isReachable = false;
  await restartApp(services, '/pro');
  expect(screen.getByText('You have Pro')).toBeVisible();
});

it.each([
  ['pending', 'Waiting for approval'],
  ['cancelled', 'Purchase cancelled'],
  ['failed', 'The purchase didn’t go through'],
] as const)('explains the outcome %s', async (outcome, expectedText) => {
  const { services } = await renderApp('/pro');
  services.billing.nextOutcome = outcome;
  await press(BUY_LABEL);
  expect(screen.getByText(expectedText)).toBeVisible();
});

it('unlocks Pro when the store approves a pending purchase', async () => {
  const { services } = await renderApp('/pro');
  services.billing.nextOutcome = 'pending';
  await press(BUY_LABEL);
  act(() => services.billing.grant());
  await advanceTimers();
  expect(screen.getByText('Welcome to Pro')).toBeVisible();
});

it('loads the price on Retry after the store was unreachable', async () => {
  const services = createFakeServices();
  services.billing.isReachable = false;
  await renderApp('/pro', { services });
  expect(screen.getByText('Can’t reach the store')).toBeVisible();

  services.billing.isReachable = true;
  await press('Retry');
  expect(screen.getByRole('button', { name: BUY_LABEL })).toBeVisible();
});

it('reports that there is nothing to restore', async () => {
  await renderApp('/pro');
  await press('Restore');
  expect(screen.getByText('No purchase found')).toBeVisible();
});

it('asks for Restore when the purchase cannot be stored', async () => {
  const { services } = await renderApp('/pro');
  services.secureStorage.remainingWriteCount = 0;
  await press(BUY_LABEL);
  expect(screen.getByText('Pro couldn’t be switched on')).toBeVisible();
});

it('explains a refund', async () => {
  const { services } = await renderApp('/pro', { isPro: true });
  act(() => services.billing.refund());
  await advanceTimers();
  expect(screen.getByText('Your purchase was refunded')).toBeVisible();
});

it('grants nothing through the release implementation of Billing', async () => {
  const services = Object.assign(createFakeServices(), { billing: createDeviceBilling() });
  await renderApp('/pro', { services });
  await press('Restore');
  expect(screen.getByText('The store isn’t available')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Buy Pro' })).toBeDisabled();
});
