import { readSetting } from '../readAdvice';
import { press, renderApp } from '../renderApp';

test('the Moon as the light gives spot metering, f/8 to f/11 and ISO 200 or lower', async () => {
  await renderApp('/assistant');

  await press('Light step');
  await press('Moon');
  await press('Settings');

  expect(readSetting('Metering')).toBe('Spot');
  expect(['f/8', 'f/9', 'f/10', 'f/11']).toContain(readSetting('Aperture'));
  expect(Number(readSetting('ISO'))).toBeLessThanOrEqual(200);
});
