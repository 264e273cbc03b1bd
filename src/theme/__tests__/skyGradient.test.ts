import { getContrastRatio, parseColor } from '../../../test/getContrastRatio';
import { getSkyGradient, getSkyPalette, mixColors } from '../skyGradient';
import { THEMES, type Theme } from '../themes';

const MIN_TEXT_CONTRAST = 4.5;
const SUN_ELEVATIONS_DEG = Array.from({ length: 181 }, (_, index) => index - 90);

/** Returns the sky's colour at each of `fractions` of the way from its zenith to its middle, for every sun. */
function listUpperSkyColors(theme: Theme, fractions: number[]): string[] {
  return SUN_ELEVATIONS_DEG.flatMap((elevationDeg) => {
    const { zenith, middle } = getSkyGradient(theme, elevationDeg);
    return fractions.map((fraction) => mixColors(zenith, middle, fraction));
  });
}

function getLowestTextContrast(theme: Theme, backgrounds: string[]): number {
  return Math.min(
    ...backgrounds.map((background) => getContrastRatio(getSkyPalette(theme).text, background)),
  );
}

describe.each(Object.values(THEMES))('in the $name theme', (theme) => {
  test('text is legible over the upper sky', () => {
    const backgrounds = listUpperSkyColors(theme, [0, 0.25, 0.5, 0.75, 1]);
    expect(getLowestTextContrast(theme, backgrounds)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test('text is legible over the ground', () => {
    const backgrounds = SUN_ELEVATIONS_DEG.map((elevationDeg) => getSkyGradient(theme, elevationDeg).ground);
    expect(getLowestTextContrast(theme, backgrounds)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test('text is legible on a control anywhere over the upper sky', () => {
    const { controlFill } = getSkyPalette(theme);
    const opacity = parseInt(controlFill.slice(7), 16) / 255;
    const backgrounds = listUpperSkyColors(theme, [0, 0.5, 1]).map((color) =>
      mixColors(color, controlFill, opacity),
    );
    expect(getLowestTextContrast(theme, backgrounds)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});

test('the night theme draws only in red', () => {
  const { stops: _stops, ...drawingColors } = getSkyPalette(THEMES.night);
  const gradientColors = SUN_ELEVATIONS_DEG.flatMap((elevationDeg) =>
    Object.values(getSkyGradient(THEMES.night, elevationDeg)),
  );
  const otherHues = [...Object.values(drawingColors), ...gradientColors].filter((color) => {
    const [red = 0, green = 0, blue = 0] = parseColor(color);
    return Math.max(green, blue) > red / 3;
  });
  expect(otherHues).toEqual([]);
});

test('the sky is brighter at noon than at night', () => {
  const getBrightness = (elevationDeg: number) =>
    getContrastRatio(getSkyGradient(THEMES.light, elevationDeg).middle, '#000000');
  expect(getBrightness(60)).toBeGreaterThan(getBrightness(-40));
});
