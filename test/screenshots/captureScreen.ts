import { expect, test, type Page } from '@playwright/test';

import type { ThemeName } from '@/theme/themes';

import { openPreview, type PreviewOptions } from '../browser/openPreview';
import { applyNativeTextSizing, resetTextSizing } from './applyNativeTextSizing';
import { findControlProblems } from './findControlProblems';

interface Variant {
  theme: ThemeName;
  width: number;
  height: number;
  fontScale?: number;
}

const VARIANTS: Record<string, Variant> = {
  light: { theme: 'light', width: 390, height: 844 },
  dark: { theme: 'dark', width: 390, height: 844 },
  night: { theme: 'night', width: 390, height: 844 },
  narrow: { theme: 'light', width: 320, height: 640 },
  wide: { theme: 'dark', width: 430, height: 932 },
  'large-text': { theme: 'light', width: 390, height: 844, fontScale: 1.5 },
};
const SETTLE_DURATION_MS = 250;

interface ScreenOptions extends PreviewOptions {
  path: string;
  /** Brings the screen into the state to capture, and waits for it. */
  act?: (page: Page) => Promise<unknown>;
  /** Replaces the viewport height, to show a long screen whole. */
  height?: number;
}

/**
 * Declares a test that writes `screenshots/<variant>/<name>.png` for each variant, or for those in the
 * comma-separated `VARIANTS` environment variable. It fails on an unlabelled or undersized control.
 */
export function captureScreen(name: string, { path, act, height, ...previewOptions }: ScreenOptions): void {
  test(name, async ({ page }) => {
    await openPreview(page, path, previewOptions);
    await act?.(page);
    const variantNames = process.env.VARIANTS?.split(',');
    for (const [variantName, variant] of Object.entries(VARIANTS)) {
      if (variantNames && !variantNames.includes(variantName)) continue;
      const { fontScale = 1 } = variant;
      await page.setViewportSize({ width: variant.width, height: height ?? variant.height });
      await page.evaluate((theme) => window.preview.showTheme(theme), variant.theme);
      await page.evaluate((scale) => window.preview.setFontScale(scale), fontScale);
      await page.waitForTimeout(SETTLE_DURATION_MS);
      await page.evaluate(applyNativeTextSizing, fontScale);
      // Lists measure their rows again after the text has grown.
      if (fontScale > 1) await page.waitForTimeout(SETTLE_DURATION_MS);
      await page.screenshot({ path: `screenshots/${variantName}/${name}.png` });
      expect.soft(await page.evaluate(findControlProblems), variantName).toEqual([]);
      await page.evaluate(resetTextSizing);
    }
  });
}
