import { readFile } from 'node:fs/promises';

import { expect, type Page, test } from '@playwright/test';

import { createSampleGear } from '../../dev/sample/createSampleGear';
import {
  completeIntroduction,
  downloadFile,
  expectExposure,
  pickSearchResult,
  pressControls,
  restartApp,
  restoreFile,
} from './actions';
import { openPreview } from './openPreview';
import { createLandscapeFile, pickPhotoFiles } from './pickPhotoFiles';

const FIRST_RUN = { preferences: { hasSeenIntroduction: false } };

function createWeddingFiles(page: Page) {
  const tags = { lens: 'NIKKOR Z 24-70mm f/2.8 S', focalMm: 35, aperture: 2.8 };
  return Promise.all(
    [1600, 3200, 3200, 6400].map((iso, index) =>
      createLandscapeFile(page, index, { ...tags, iso, takenAt: `2027-08-06T19:3${index}:00` }),
    ),
  );
}

test('plan a dawn landscape next week in another time zone, with a reminder', async ({ page }) => {
  await openPreview(page, '/', {
    sampleData: 'small',
    prepare: ({ services }) => {
      services.positioning.permission = 'granted';
      services.forecast.overrides = { cloudCoverPct: 0, code: 0 };
    },
  });
  const dawnName = 'Golden hour. Morning: 06:03–07:12';

  await test.step('choose the location and the date', async () => {
    await pressControls(page, /^Change location/);
    await pickSearchResult(page, 'Banff', /^Banff/);
    await pressControls(page, /^Change date/, 'Next week');
    await expect(page.getByText('Times in Edmonton (UTC−6)')).toBeVisible();
  });

  await test.step('get settings for the wide zoom', async () => {
    await pressControls(page, dawnName, /^Get settings/);
    await expectExposure(page, '1/30 s', 'f/11', '100');
    await expect(page.getByRole('button', { name: /^Z 6II, 24–70 at 24 mm/ })).toBeVisible();
  });

  await test.step('buy Pro and save the reminder', async () => {
    await pressControls(page, 'Back', dawnName, 'Remind me', 'See Fieldstop Pro', /^Buy Pro · /, 'Continue');
    await pressControls(page, 'Save reminder');
    await expect
      .poll(() => page.evaluate(() => window.preview.services.notifications.scheduled[0]?.triggerAt))
      .toBe(Date.parse('2027-08-13T05:33-06:00'));
  });
});

test('shoot birds in flight on a 100-400 and save the sheet to a session', async ({ page }) => {
  await openPreview(page, '/', FIRST_RUN);
  await completeIntroduction(page);

  await test.step('get settings at the long end', async () => {
    await pressControls(page, 'Wildlife', 'Motion step', 'Very fast', 'Settings');
    await expectExposure(page, '1/2000 s', 'f/5.6', '200');
    await expect(page.getByText('The widest your lens opens at 400 mm.')).toBeVisible();
  });

  await test.step('attach the sheet to a new session', async () => {
    await pressControls(page, 'Attach to session', 'Save');
    await expect(page.getByRole('heading', { name: 'Wildlife · Lisbon' })).toBeVisible();
    await expect(page.getByRole('button', { name: /^Wildlife · sun/ })).toContainText(
      '1/2000 · f/5.6 · ISO 200',
    );
  });
});

test('shoot an indoor wedding, then import and rate the photos and read the statistics', async ({ page }) => {
  await openPreview(page, '/assistant', { isPro: true, records: { gear: createSampleGear().gear } });

  await test.step('get settings and log the session', async () => {
    await pressControls(page, 'Event', 'Light step', 'Indoor', 'Gear step', /^Camera: /, /^Nikon Z 6II/);
    await pressControls(page, 'Settings');
    await expectExposure(page, '1/250 s', 'f/2.8', '1600');
    await pressControls(page, 'Attach to session');
    await page.getByLabel('Title').fill('Ana and Rui');
    await pressControls(page, 'Save');
  });

  await test.step('import the photos', async () => {
    await pressControls(page, 'Import photos');
    await pickPhotoFiles(page, await createWeddingFiles(page));
    await expect(page.getByRole('heading', { name: '4 photos imported' })).toBeVisible();
    await pressControls(page, 'Done');
  });

  await test.step('rate each photo', async () => {
    await pressControls(page, /^Photo 1/);
    for (const [index, starCount] of [5, 4, 2, 4].entries()) {
      if (index > 0) await pressControls(page, 'Next photo');
      await expect(page.getByRole('heading', { name: `${index + 1} of 4` })).toBeVisible();
      const star = page.getByRole('radiogroup', { name: 'Rating' }).getByLabel(`${starCount} stars`);
      await star.click();
      await expect(star).toBeChecked();
    }
  });

  await test.step('read the statistics', async () => {
    await restartApp(page, '/journal');
    await pressControls(page, 'Statistics');
    await expect(page.getByText('3 of 4 rated 4+')).toBeVisible();
    await expect(page.getByRole('img', { name: /ISO 1600: 1 photo. ISO 3200: 2 photos/ })).toBeVisible();
    await expect(page.getByRole('button', { name: 'Nikon Z 24-70mm f/2.8 S: 4 photos' })).toBeVisible();
  });
});

test('shoot the Milky Way in the night theme, offline', async ({ page }) => {
  await openPreview(page, '/', {
    records: { gear: createSampleGear().gear },
    prepare: ({ services }) => {
      services.positioning.permission = 'granted';
      services.connectivity.isOnline = false;
      services.forecast.failure = 'offline';
    },
  });

  await test.step('read the window of the core', async () => {
    await expect(page.getByText('You’re offline')).toBeVisible();
    await expect(page.getByText('22:25–02:01')).toBeVisible();
  });

  await test.step('get settings by the 500 rule', async () => {
    await pressControls(page, 'Get Milky Way settings');
    await expectExposure(page, '20 s', 'f/2.8', '3200');
    await expect(page.getByText('Tonight the Moon sets at 22:51')).toBeVisible();
  });

  await test.step('switch to the night theme', async () => {
    await pressControls(page, 'Use night theme');
    await expect(page.getByRole('heading', { name: 'Night sky · dark sky' })).toHaveCSS(
      'color',
      /^rgb\(255, \d\d, \d\d\)$/,
    );
  });
});

test('report three stolen items, then restore on a new installation', async ({ page, browser, baseURL }) => {
  await openPreview(page, '/gear', { sampleData: 'small' });

  await test.step('create the insurance report', async () => {
    await pressControls(page, 'Insurance report and export', /^Insurance report Serials/);
    await page.getByLabel('Owner’s name').fill('Inês Araújo');
    await pressControls(page, 'Select none', /^Fujifilm X-T5/, /^Fujifilm XF 56mm/, /^Peak Design/);
    const report = await readFile(await downloadFile(page, 'Create PDF · 3 items'), 'utf8');
    expect(report.match(/(?<=<h3>)[^<]+/g)).toEqual([
      'Fujifilm X-T5',
      'Fujifilm XF 56mm f/1.2 R',
      'Peak Design Travel Tripod',
    ]);
    expect(report).toContain('2CA04417');
    expect(report).toContain('€2,470');
  });

  await test.step('restore a backup from the introduction', async () => {
    await restartApp(page, '/export');
    const backupPath = await downloadFile(page, 'Back up everything');
    const newPage = await (await browser.newContext({ baseURL })).newPage();
    await openPreview(newPage, '/', FIRST_RUN);
    await pressControls(newPage, 'Restore from a backup');
    await restoreFile(newPage, backupPath);
    await pressControls(newPage, 'Done', 'Gear');
    await expect(newPage.getByText('€6,979.90')).toBeVisible();
  });
});
