import { screen } from '@testing-library/react-native';

import { loadRecords } from '@/store/records/editRecords';

import { createFakeServices } from '../../../../dev/fakes/createFakeServices';
import { createBodyFixture, createLensFixture } from '../../../../test/fixtures/records';
import { readPreview, readSetting } from '../../../../test/readAdvice';
import { press, renderApp, restartApp, typeText } from '../../../../test/renderApp';

const body = createBodyFixture();
const prime = createLensFixture();
const zoom = createLensFixture({
  model: 'XF 100-400mm',
  focalMinMm: 100,
  focalMaxMm: 400,
  maxAperture: 4.5,
  maxApertureTele: 5.6,
});

async function addFromCatalog(addLabel: string, query: string, resultName: RegExp) {
  await press(addLabel);
  await typeText('Search the catalogue', query);
  await press(resultName);
}

/** Starts a Pro user in Lisbon at noon under a clear sky. */
async function renderProAtNoon() {
  const services = createFakeServices();
  services.clock.time = Date.parse('2027-08-06T12:00Z');
  services.positioning.permission = 'granted';
  services.forecast.overrides = { cloudCoverPct: 0, windKmh: 5 };
  await renderApp('/assistant', { services, isPro: true });
  await press('Landscape');
  await press('Light step');
}

test('a sheet for catalogue gear is still there after a restart', async () => {
  const { services } = await renderApp('/assistant');
  await press('Gear step');
  await addFromCatalog('Add a camera', 'x-t5', /^Fujifilm X-T5\b/);
  await addFromCatalog('Add a lens', 'xf 100-400', /^Fujifilm XF ?100.400/);
  await press('Subject step');
  await press('Wildlife');
  await press('Settings');
  expect(screen.getByText('The widest your lens opens at 400 mm.')).toBeVisible();
  await press('Save as sheet');

  await restartApp(services, '/journal?section=sheets');
  await press(/^Wildlife · sun/);

  expect(screen.getByLabelText('Shutter 1/1000')).toBeVisible();
  expect(screen.getByLabelText('Gear: X-T5, 100–400 at 400 mm')).toBeVisible();
});

describe('gear step', () => {
  test('remembers the lens and support after a restart', async () => {
    const { services } = await renderApp('/assistant', { records: { gear: [body, prime, zoom] } });
    await press('Gear step');
    await press(/^Lens: /);
    await press(/XF 100-400mm/);
    await press('Tripod');

    await restartApp(services, '/assistant');
    await press('Gear step');

    expect(screen.getByLabelText('Lens: Fujifilm XF 100-400mm')).toBeVisible();
    expect(screen.getByRole('tab', { name: 'Tripod' })).toBeSelected();
  });

  test('the focal length of a zoom changes the preview', async () => {
    await renderApp('/assistant', { records: { gear: [body, zoom] } });
    await press('Gear step');
    expect(readPreview()).toContain('f/4.5');

    await press('Increase Focal length');

    expect(readPreview()).toContain('f/5 ');
  });

  test('marks a lens of another mount', async () => {
    await renderApp('/assistant', { records: { gear: [body, createLensFixture({ mount: 'Canon EF' })] } });
    await press('Gear step');
    await press('Choose a lens');

    expect(screen.getByText('Needs an adapter (Canon EF)')).toBeVisible();
  });

  test('a third body opens the Pro screen and is not saved', async () => {
    const { services, getPathname } = await renderApp('/assistant', {
      records: { gear: [body, createBodyFixture()] },
    });
    await press('Gear step');
    await press(/^Camera: /);
    await addFromCatalog('Add a camera', 'z8', /^Nikon Z ?8/);

    expect(getPathname()).toBe('/pro');
    expect(await loadRecords(services, 'gear')).toHaveLength(2);
  });
});

describe('free tier', () => {
  test.each([
    ['Subject step', 'Expert mode, part of Pro'],
    ['Light step', 'Outside now, part of Pro'],
    ['Intent step', 'Moody'],
  ])('on the %s, the lock on "%s" opens the Pro screen', async (stepName, lockName) => {
    const { getPathname } = await renderApp('/assistant');
    await press(stepName);
    await press(lockName);

    expect(getPathname()).toBe('/pro');
  });
});

describe('Pro', () => {
  test('the style moves the compensation', async () => {
    await renderApp('/assistant', { isPro: true });
    await press('Intent step');
    await press('Moody');
    await press('Settings');

    expect(readSetting('Compensation')).toBe('−0.7 EV');
  });

  test('Expert inputs reach the result', async () => {
    await renderApp('/assistant', { isPro: true });
    await press('Expert mode');
    await typeText('Reflectance', '72');
    await press('Back', 'radio');
    await typeText('Subject speed', '250');
    await press('Settings');

    expect(readSetting('Shutter')).toBe('1/2000 s');
    expect(screen.getByText('The sum of light subject +2 EV, backlight +1 EV.')).toBeVisible();
  });

  test('a reflectance out of range shows its limit and keeps the typed text', async () => {
    await renderApp('/assistant', { isPro: true });
    await press('Expert mode');
    await typeText('Reflectance', '120');

    expect(screen.getByText('Enter 95 or less.')).toBeVisible();
    expect(screen.getByLabelText('Reflectance')).toHaveDisplayValue('120');
  });

  test('the light fills itself from the sun and the forecast', async () => {
    await renderProAtNoon();
    await press('Settings');

    expect(screen.getByText(/^EV 15.0, sun at 6\d°, 0% cloud$/)).toBeVisible();
  });

  test('edited cloud cover changes the result', async () => {
    await renderProAtNoon();
    await press(/^Sun and weather/);
    for (let pressCount = 0; pressCount < 10; pressCount += 1) await press('Increase Cloud');

    expect(readPreview()).toBe('1/60 · f/11 · ISO 100');
  });

  test('Back to now restores the live conditions', async () => {
    await renderProAtNoon();
    await press(/^Sun and weather/);
    await press('Increase Cloud');
    await press('Back to now');

    expect(screen.getByText(/Daylight · 0% cloud$/)).toBeVisible();
  });
});
