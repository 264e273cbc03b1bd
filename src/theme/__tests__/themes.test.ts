import { getContrastRatio } from '../../../test/getContrastRatio';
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

describe.each(Object.values(THEMES))('$name theme', ({ colors }) => {
  it.each(TEXT_PAIRS)('%s on %s has a contrast of at least 4.5', (text, ground) => {
    expect(getContrastRatio(colors[text], colors[ground])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});
