import type { Page } from '@playwright/test';

import { captureScreen } from './captureScreen';

const options = { path: '/', height: 1500 };

async function ageForecast(page: Page, ageHours: number) {
  await page.getByText('Weather data by').waitFor();
  await page.evaluate((hourCount) => {
    const { connectivity, clock, appState } = window.preview.services;
    connectivity.setOnline(false);
    clock.advance(hourCount * 3_600_000);
    appState.enterForeground();
  }, ageHours);
}

captureScreen('forecast-hour', {
  ...options,
  prepare: ({ services }) => (services.positioning.permission = 'granted'),
  act: (page) => page.getByRole('button', { name: /^20, .* cloud/ }).click(),
});
captureScreen('forecast-stale', {
  ...options,
  prepare: ({ services }) => (services.positioning.permission = 'granted'),
  act: (page) => ageForecast(page, 11),
});
captureScreen('forecast-offline', {
  ...options,
  prepare: ({ services }) => (services.positioning.permission = 'granted'),
  act: (page) => ageForecast(page, 48),
});
captureScreen('forecast-failed', {
  ...options,
  prepare: ({ services }) => {
    services.positioning.permission = 'granted';
    services.forecast.failure = 'timeout';
  },
});
captureScreen('forecast-loading', {
  ...options,
  prepare: ({ services }) => {
    services.positioning.permission = 'granted';
    services.forecast.delayMs = 1e6;
  },
});
