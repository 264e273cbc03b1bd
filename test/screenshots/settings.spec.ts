import { captureScreen } from './captureScreen';

captureScreen('more', { path: '/more' });
captureScreen('more-pro', { path: '/more', isPro: true, height: 1100 });
captureScreen('settings', { path: '/settings', sampleData: 'small', isPro: true, height: 1400 });
captureScreen('settings-delete-all', {
  path: '/settings',
  act: (page) => page.getByRole('button', { name: 'Delete all data' }).click(),
});
captureScreen('privacy', { path: '/privacy', height: 1400 });
captureScreen('credits', { path: '/credits', height: 1900 });
