import { expect, type Page } from '@playwright/test';

type ControlName = string | RegExp;

const CONTROL_ROLES = ['button', 'radio', 'tab', 'checkbox'] as const;

/** Presses each control in turn. A string must equal the whole accessible name. */
export async function pressControls(page: Page, ...names: ControlName[]): Promise<void> {
  for (const name of names) {
    const locators = CONTROL_ROLES.map((role) => page.getByRole(role, { name, exact: true }));
    await locators.reduce((union, locator) => union.or(locator)).click();
  }
}

/** Types `query` into the open search field, and presses the result `resultName`. */
export async function pickSearchResult(page: Page, query: string, resultName: RegExp): Promise<void> {
  const searchField = page.getByRole('searchbox');
  await searchField.fill(query);
  await page.getByRole('button', { name: resultName }).click();
  await expect(searchField).toBeHidden();
}

/** Completes the introduction with the device position, a Fujifilm X-T5 and an XF 100-400. */
export async function completeIntroduction(page: Page): Promise<void> {
  await pressControls(page, 'Get started', 'Use my position', 'Add a camera');
  await pickSearchResult(page, 'xt5', /^Fujifilm X-T5 /);
  await expect(page.getByRole('button', { name: /^Camera: / })).toBeVisible();
  await pressControls(page, 'Add a lens');
  await pickSearchResult(page, '100-400', /^Fujifilm XF 100-400/);
  await expect(page.getByRole('button', { name: /^Lens: / })).toBeVisible();
  await pressControls(page, 'Get my settings');
}

/** Asserts the three large figures of the assistant's result. */
export async function expectExposure(
  page: Page,
  shutter: string,
  aperture: string,
  iso: string,
): Promise<void> {
  const figures = page.getByRole('button', { name: /^Adjust / });
  await expect(figures.nth(0)).toHaveAccessibleName(`Adjust Shutter, ${shutter}`);
  await expect(figures.nth(1)).toHaveAccessibleName(`Adjust Aperture, ${aperture}`);
  await expect(figures.nth(2)).toHaveAccessibleName(`Adjust ISO, ${iso}`);
}

/** Runs in the page. IndexedDB starts a read transaction only after the earlier writes have committed. */
async function waitForPendingWrites(): Promise<void> {
  for (const { name = '' } of await indexedDB.databases()) {
    await new Promise((resolve, reject) => {
      const request = indexedDB.open(name);
      request.onerror = reject;
      request.onsuccess = () => {
        const database = request.result;
        database.transaction(Array.from(database.objectStoreNames)).oncomplete = resolve;
      };
    });
  }
}

/** Reloads the preview at `path`, with everything that it has stored. */
export async function restartApp(page: Page, path: string): Promise<void> {
  await page.evaluate(waitForPendingWrites);
  await page.goto(path);
}

/** Presses `buttonName`, and resolves to the path of the file that it downloads. */
export async function downloadFile(page: Page, buttonName: ControlName): Promise<string> {
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: buttonName }).click();
  return (await download).path();
}

export async function restoreFile(page: Page, filePath: string): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a file' }).click();
  await (await fileChooser).setFiles(filePath);
  await page.getByRole('button', { name: 'Restore backup' }).click();
  await expect(page.getByText('Backup restored')).toBeVisible();
}
