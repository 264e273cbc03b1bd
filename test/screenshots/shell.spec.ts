import { captureScreen } from './captureScreen';

captureScreen('shell-crash', {
  path: '/statistics',
  isPro: true,
  sampleData: 'small',
  prepare: ({ services }) => {
    services.clock.now = () => {
      throw new Error('Simulated render failure');
    };
  },
  act: (page) => page.getByRole('button', { name: 'Retry' }).waitFor(),
});
captureScreen('shell-unknown-route', { path: '/no-such-route' });
captureScreen('shell-undo-toast', {
  path: '/gear/tripod',
  sampleData: 'small',
  async act(page) {
    await page.getByRole('button', { name: 'Delete' }).click();
    await page.getByRole('button', { name: 'Undo' }).waitFor();
  },
});
