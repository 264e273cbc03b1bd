import { screen } from '@testing-library/react-native';

import { press, renderApp, restartApp, typeText } from '../../../../test/renderApp';

function startFirstRun() {
  return renderApp('/', { preferences: { hasSeenIntroduction: false } });
}

it('does not show the introduction again after Skip', async () => {
  const { services } = await startFirstRun();
  await press('Skip');
  const { getPathname } = await restartApp(services, '/');
  expect(getPathname()).toBe('/');
});

it('leaves the introduction when the storage is full', async () => {
  const { services, getPathname } = await startFirstRun();
  services.storage.remainingWriteCount = 0;
  await press('Skip');
  expect(getPathname()).toBe('/');
});

it('asks for the location permission only after explaining it', async () => {
  const { services } = await startFirstRun();
  await press('Get started');
  expect(services.positioning.permissionRequestCount).toBe(0);
});

it('continues with the gear once the position is known', async () => {
  await startFirstRun();
  await press('Get started');
  await press('Use my position');
  expect(await screen.findByText('What do you shoot with?')).toBeVisible();
});

it('opens the assistant with the camera picked from the catalogue', async () => {
  const { getPathname } = await startFirstRun();
  await press('Get started');
  await press('Not now');
  await press(/^Add .*camera/);
  await typeText('Search the catalogue', 'x100vi');
  await press(/X100VI/);
  await press('Get my settings');
  expect(getPathname()).toBe('/assistant');
  expect(screen.getByText(/X100VI/)).toBeVisible();
});

it('offers a restore to a user with a backup', async () => {
  const { getPathname } = await startFirstRun();
  await press('Restore from a backup');
  expect(getPathname()).toBe('/restore');
});
