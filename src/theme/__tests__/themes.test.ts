import { THEMES, type ThemeColors } from '../themes';

const MIN_TEXT_CONTRAST = 4.5;

const GROUNDS = ['background', 'surface', 'raisedSurface', 'fill', 'accentSurface'] as const;
const TEXT_PAIRS: (readonly [keyof ThemeColors, keyof ThemeColors])[] = [
  ...GROUNDS.flatMap((ground) =>
    (['text', 'textSecondary', 'accentText'] as const).map((text) => [text, ground] as const),
  ),
  ...(['background', 'surface'] as const).flatMap((ground) =>
    (['blueHour', 'success', 'danger'] as const).map((text) => [text, ground] as const),
  ),
  ['onAccent', 'accent'],
  ['onDanger', 'danger'],
  ['background', 'text'],
  ['text', 'dangerSurface'],
  ['danger', 'dangerSurface'],
  ['onImageOverlay', 'imageBackdrop'],
];

/** WCAG 2 relative luminance of `#RRGGBB`. */
function getLuminance(color: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, channelIndex) => {
    const value = parseInt(color.slice(1 + 2 * channelIndex, 3 + 2 * channelIndex), 16) / 255;
    return sum + weight * (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4);
  }, 0);
}

describe.each(Object.values(THEMES))('$name theme', ({ colors }) => {
  it.each(TEXT_PAIRS)('%s on %s has a contrast of at least 4.5', (text, ground) => {
    const luminances = [getLuminance(colors[text]), getLuminance(colors[ground])];
    expect((Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05)).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });
});
