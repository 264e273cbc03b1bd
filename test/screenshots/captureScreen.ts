import { expect, test, type Page } from '@playwright/test';

import type { ThemeName } from '@/theme/themes';
import { MAX_FONT_SCALE, typography } from '@/theme/typography';

import { openPreview, type PreviewOptions } from '../browser/openPreview';
import { findControlProblems } from './findControlProblems';

interface Variant {
  theme: ThemeName;
  width: number;
  height: number;
  hasLargeText?: boolean;
}

/** `large-text` is last, because its font scale is not undone. */
const VARIANTS: Record<string, Variant> = {
  light: { theme: 'light', width: 390, height: 844 },
  dark: { theme: 'dark', width: 390, height: 844 },
  night: { theme: 'night', width: 390, height: 844 },
  narrow: { theme: 'light', width: 320, height: 640 },
  wide: { theme: 'dark', width: 430, height: 932 },
  'large-text': { theme: 'light', width: 390, height: 844, hasLargeText: true },
};
const SETTLE_DURATION_MS = 350;

/** A browser has no system font scale, so this scales each text as `AppText` does on a phone. */
function scaleFonts({
  maxScales,
  headingFontSize,
}: {
  maxScales: typeof MAX_FONT_SCALE;
  headingFontSize: number;
}) {
  const texts = [...document.querySelectorAll<HTMLElement>('[dir="auto"], input, textarea')];
  const metrics = texts.map((element) => {
    const { fontSize, lineHeight, fontFamily } = getComputedStyle(element);
    return { element, fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight), fontFamily };
  });
  for (const { element, fontSize, lineHeight, fontFamily } of metrics) {
    if (fontFamily.includes('ionicons')) continue;
    // Tab labels and exposure figures limit their own scale.
    const isCapped = fontSize >= headingFontSize || element.closest('[role="tab"]');
    const scale = isCapped ? maxScales.heading : maxScales.text;
    element.style.fontSize = `${fontSize * scale}px`;
    if (lineHeight) element.style.lineHeight = `${lineHeight * scale}px`;
  }
}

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
      await page.setViewportSize({ width: variant.width, height: height ?? variant.height });
      await page.evaluate((theme) => window.preview.showTheme(theme), variant.theme);
      if (variant.hasLargeText) {
        await page.waitForTimeout(SETTLE_DURATION_MS);
        await page.evaluate(scaleFonts, {
          maxScales: MAX_FONT_SCALE,
          headingFontSize: typography.heading.fontSize,
        });
      }
      await page.waitForTimeout(SETTLE_DURATION_MS);
      await page.screenshot({ path: `screenshots/${variantName}/${name}.png` });
      expect.soft(await page.evaluate(findControlProblems), variantName).toEqual([]);
    }
  });
}
