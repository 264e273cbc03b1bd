import type { Page } from '@playwright/test';

import type { Preferences } from '@/types/preferences';

import type { Preview } from '../../dev/browser/startBrowserPreview';
import type { SampleSize } from '../../dev/sample/loadSampleData';
import type { SeedRecords } from '../../dev/seedRecords';

export interface PreviewOptions {
  isPro?: boolean;
  sampleData?: SampleSize;
  records?: SeedRecords;
  preferences?: Partial<Preferences>;
  /** Runs in the page before each first render, so it cannot use variables of the test. */
  prepare?: (preview: Preview) => unknown;
}

/** The status bar and home indicator of a current iPhone. */
const SAFE_AREA_INSETS = { top: 47, bottom: 34 };

/** Stores the options' data on the first load only, so that `page.reload()` acts as an app restart. */
async function storeInitialData(
  preview: Preview,
  { isPro, sampleData, records, preferences }: PreviewOptions,
) {
  if (sessionStorage.getItem('hasInitialData')) return;
  sessionStorage.setItem('hasInitialData', 'true');
  await preview.setPreferences({ hasSeenIntroduction: true, ...preferences });
  if (isPro) await preview.grantPro();
  if (sampleData) await preview.loadSampleData(sampleData);
  if (records) await preview.seedRecords(records);
}

/** Opens the browser preview at `path`, on Friday 6 August 2027 at 19:23 in Lisbon. */
export async function openPreview(page: Page, path: string, options: PreviewOptions = {}): Promise<void> {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
  // Against a development server, Fast Refresh would reload the page during the test.
  await page.routeWebSocket(/\/(hot|message)/, () => undefined);
  await page.addInitScript(`window.preparePreview = async (preview) => {
    await (${storeInitialData})(preview, ${JSON.stringify(options)});
    await (${options.prepare ?? '() => {}'})(preview);
  };`);

  const pageError = page.waitForEvent('pageerror', { timeout: 0 });
  await page.goto(path, { timeout: 180_000 });
  await Promise.race([
    page.locator('#root [role], #root button').first().waitFor({ state: 'attached', timeout: 40_000 }),
    pageError.then((error) => Promise.reject(error)),
  ]);
}
