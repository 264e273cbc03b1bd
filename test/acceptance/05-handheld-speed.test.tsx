import { createBodyFixture, createLensFixture } from '../fixtures/records';
import { readSetting } from '../readAdvice';
import { press, renderApp } from '../renderApp';

test('a handheld, unstabilised 200 mm on APS-C gets 1/300 s or shorter for a static subject', async () => {
  const gear = [
    createBodyFixture({ sensorFormat: 'APS-C', cropFactor: 1.5 }),
    createLensFixture(),
    createLensFixture({
      model: '200mm f/2.8',
      focalMinMm: 200,
      focalMaxMm: 200,
      maxAperture: 2.8,
      stabilised: false,
    }),
  ];
  await renderApp('/assistant', { records: { gear } });

  await press('Architecture');
  await press('Next: Light');
  // In dim light, only the handheld limit keeps the shutter short.
  await press('Indoor');
  await press('Next: Motion');
  await press('Still');
  await press('Gear step');
  await press(/^Lens: /);
  await press(/200mm f\/2.8/);
  await press('Handheld');
  await press('Settings');

  expect(readSetting('Shutter')).toBe('1/320 s');
});
