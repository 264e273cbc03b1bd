import { createSessionFixture } from '../fixtures/records';
import { captureScreen } from './captureScreen';

const path = '/statistics';
const typical = { path, isPro: true, sampleData: 'typical' } as const;

captureScreen('statistics', { ...typical, height: 1500 });
captureScreen('statistics-month-list', {
  ...typical,
  async act(page) {
    await page.getByRole('tab', { name: '3 months' }).click();
    await page.getByRole('button', { name: 'Show months as a list' }).click();
  },
});
captureScreen('statistics-all-time', {
  path,
  isPro: true,
  sampleData: 'large',
  height: 1300,
  act: (page) => page.getByRole('tab', { name: 'All time' }).click(),
});
captureScreen('statistics-little-data', {
  path,
  isPro: true,
  records: { sessions: [createSessionFixture()] },
  height: 1000,
});
captureScreen('statistics-empty-period', {
  path,
  isPro: true,
  records: { sessions: [createSessionFixture({ startAt: Date.parse('2020-05-05T12:00:00Z') })] },
});
captureScreen('statistics-empty', { path, isPro: true });
captureScreen('statistics-locked', { path });
