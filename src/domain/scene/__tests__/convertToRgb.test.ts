import { convertToRgb } from '../convertToRgb';

describe('convertToRgb', () => {
  it.each([
    ['RGBA', [1, 2, 3, 255, 4, 5, 6, 255]],
    ['BGRA', [3, 2, 1, 255, 6, 5, 4, 255]],
    ['XRGB', [0, 1, 2, 3, 0, 4, 5, 6]],
    ['BGR', [3, 2, 1, 6, 5, 4]],
  ])('reorders %s', (pixelFormat, source) => {
    expect([...convertToRgb(source, pixelFormat)]).toEqual([1, 2, 3, 4, 5, 6]);
  });

  it('rejects an unknown format', () => {
    expect(() => convertToRgb([], 'unknown')).toThrow('Unsupported pixelFormat "unknown"');
  });
});
