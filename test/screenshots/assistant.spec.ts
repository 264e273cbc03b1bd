import type { Page } from '@playwright/test';

import type { Preview } from '../../dev/browser/startBrowserPreview';
import {
  createBodyFixture,
  createLensFixture,
  createLocationFixture,
  createRequestFixture,
  createSessionFixture,
  createSheetFixture,
} from '../fixtures/records';
import { captureScreen } from './captureScreen';

/** Returns an action that clicks the controls with the accessible `names`, in order. */
function clickControls(...names: (string | RegExp)[]) {
  return async (page: Page) => {
    for (const name of names) {
      const options = { name, exact: true };
      const control = page
        .getByRole('button', options)
        .or(page.getByRole('radio', options))
        .or(page.getByRole('tab', options))
        .or(page.getByRole('checkbox', options));
      await control.last().click();
    }
  };
}

/** With the position refused, the saved location applies without a wait for the city list. */
function refusePosition({ services }: Preview) {
  services.positioning.permission = 'denied';
}

const body = createBodyFixture({ stabilised: true });
const zoom = createLensFixture({
  model: 'XF 100-400mm f/4.5-5.6 R LM OIS WR',
  focalMinMm: 100,
  focalMaxMm: 400,
  maxAperture: 4.5,
  maxApertureTele: 5.6,
  stabilised: true,
});
const wideLens = createLensFixture({
  model: 'XF 16mm f/1.4 R WR',
  focalMinMm: 16,
  focalMaxMm: 16,
  maxAperture: 1.4,
});
const request = createRequestFixture({
  style: 'moody',
  lightDetail: 'lowSun',
  bodyId: body.id,
  lensId: wideLens.id,
  focalMm: 16,
});
const sheet = createSheetFixture({
  name: 'Cabo da Roca from the northern cliff path at low tide',
  requestId: request.id,
  expComp: -2 / 3,
});
const photoSheet = createSheetFixture({
  name: 'X-T5 · 2 Aug 2027',
  sourcePhotoId: 'photo',
  afMode: null,
  whiteBalanceK: null,
});
const journal = {
  gear: [body, wideLens],
  locations: [createLocationFixture()],
  requests: [request],
  sheets: [sheet, photoSheet],
  sessions: [createSessionFixture({ rating: 5, sheetIds: [sheet.id] })],
};

const free = {
  path: '/assistant',
  records: {
    gear: [body, zoom, createLensFixture({ brand: 'Canon', model: 'EF 85mm f/1.8 USM', mount: 'Canon EF' })],
  },
};
const pro = { path: '/assistant', isPro: true, prepare: refusePosition, records: journal };

captureScreen('assistant-subject', { ...free, act: clickControls('Wildlife') });
captureScreen('assistant-light', { ...free, act: clickControls('Wildlife', 'Light step', 'Low sun') });
captureScreen('assistant-light-pro', { ...pro, act: clickControls('Landscape', 'Light step') });
captureScreen('assistant-light-no-location', {
  path: '/assistant',
  isPro: true,
  act: clickControls('Light step'),
});
captureScreen('assistant-conditions', {
  ...pro,
  act: clickControls('Landscape', 'Light step', /^Sun and weather/, 'Decrease Sun height'),
});
captureScreen('assistant-moon', { ...free, act: clickControls('Moon', 'Light step') });
captureScreen('assistant-motion', { ...free, act: clickControls('Wildlife', 'Motion step') });
captureScreen('assistant-intent', { ...free, act: clickControls('Wildlife', 'Intent step') });
captureScreen('assistant-intent-pro', { ...pro, act: clickControls('Landscape', 'Intent step') });
captureScreen('assistant-gear', { ...free, act: clickControls('Wildlife', 'Gear step') });
captureScreen('assistant-gear-zoomed', {
  ...free,
  async act(page) {
    await clickControls('Wildlife', 'Gear step')(page);
    await page.getByRole('slider').hover({ position: { x: 200, y: 22 } });
    await page.mouse.down();
    await page.mouse.move(0, 400, { steps: 8 });
    await page.mouse.up();
    await page.getByText('100 mm · like 150 mm').waitFor();
  },
});
captureScreen('assistant-gear-empty', { path: '/assistant', act: clickControls('Gear step') });
captureScreen('assistant-gear-lenses', { ...free, act: clickControls('Gear step', /^Lens: /) });
captureScreen('assistant-gear-catalog', {
  path: '/assistant',
  act: clickControls('Gear step', 'Add a camera'),
});
captureScreen('assistant-expert', { ...pro, act: clickControls('Expert mode', 'Light skin', 'Side') });

captureScreen('advice-wildlife', {
  ...free,
  act: clickControls('Wildlife', 'Light step', 'Shade', 'Forest', 'Settings'),
});
captureScreen('advice-generic-gear', { path: '/assistant', act: clickControls('Settings') });
captureScreen('advice-adjusted', {
  ...free,
  act: clickControls('Wildlife', 'Settings', /^Adjust Shutter/, 'Decrease Shutter'),
});
captureScreen('advice-nd-filter', {
  path: '/assistant',
  records: { gear: [body, wideLens] },
  act: clickControls('Water', 'Settings'),
});
captureScreen('advice-night-sky', {
  ...pro,
  act: clickControls('Night sky', 'Gear step', 'Tripod', 'Settings'),
});
captureScreen('advice-history', { ...pro, height: 1400, act: clickControls('Landscape', 'Settings') });
captureScreen('advice-saved', { ...free, act: clickControls('Wildlife', 'Settings', 'Save as sheet') });

captureScreen('sheet-list', { path: '/journal?section=sheets', records: journal });
captureScreen('sheet-list-empty', { path: '/journal?section=sheets' });
captureScreen('sheet-detail', { path: `/sheets/${sheet.id}`, records: journal });
captureScreen('sheet-from-photo', { path: `/sheets/${photoSheet.id}`, records: journal });
captureScreen('sheet-editor', { path: `/sheets/edit?id=${sheet.id}`, records: journal });
captureScreen('sheet-editor-invalid', {
  path: '/sheets/edit',
  async act(page) {
    await page.getByLabel('Aperture').fill('0');
    await clickControls('Save')(page);
  },
});
