import fc from 'fast-check';

import { formatLensName, parseLensName } from '../parseLensName';

describe('parseLensName', () => {
  it.each([
    ['RF100-500mm F4.5-7.1 L IS USM', 'RF 100-500mm f/4.5-7.1 L IS USM'],
    ['EF24-105mm f/4L IS USM', 'EF 24-105mm f/4L IS USM'],
    ['XF18-55mmF2.8-4 R LM OIS', 'XF 18-55mm f/2.8-4 R LM OIS'],
    ['18.0-55.0 mm f/3.5-5.6', '18-55mm f/3.5-5.6'],
    ['LUMIX G VARIO 12-32/F3.5-5.6', 'LUMIX G VARIO 12-32mm f/3.5-5.6'],
    ['Samsung 18-55 f/3.5-5.6 OIS', 'Samsung 18-55mm f/3.5-5.6 OIS'],
    ['Vario-Elmar T 1:3.5-5.6 / 18-56 ASPH.', 'Vario-Elmar T 18-56mm f/3.5-5.6 ASPH.'],
    ['ZEISS Batis 2/25', 'ZEISS Batis 25mm f/2'],
    ['AF 56/1.4 XF', 'AF 56mm f/1.4 XF'],
    ['SP 90mm F/2.8 Di MACRO 1:1 F017', 'SP 90mm f/2.8 Di MACRO 1:1 F017'],
    ['105mm', '105mm'],
  ])('reads "%s"', (text, expectedName) => {
    const name = parseLensName(text);
    expect(name && formatLensName(name)).toBe(expectedName);
  });

  it('gives a constant-aperture zoom both apertures', () => {
    expect(parseLensName('FE 24-70mm F2.8 GM')?.optics).toMatchObject({
      maxAperture: 2.8,
      maxApertureTele: 2.8,
    });
  });

  it.each(['', '----', '0.0 mm f/0.0', '70-24mm f/4', 'Lensbaby Velvet'])('returns null for "%s"', (text) => {
    expect(parseLensName(text)).toBeNull();
  });

  it('ignores an impossible aperture', () => {
    expect(parseLensName('50mm f/0')?.optics).toEqual({ focalMinMm: 50, focalMaxMm: 50 });
  });

  it('reads back the optics of any formatted zoom', () => {
    const apertureArbitrary = fc.constantFrom(0.95, 1.4, 2, 2.8, 4, 6.3, 11);
    const focalArbitrary = fc.integer({ min: 4, max: 600 });
    fc.assert(
      fc.property(focalArbitrary, focalArbitrary, apertureArbitrary, (focalMinMm, rangeMm, maxAperture) => {
        const optics = { focalMinMm, focalMaxMm: focalMinMm + rangeMm, maxAperture, maxApertureTele: 11 };
        const name = { optics, prefix: 'XF', suffix: ' R WR' };
        expect(parseLensName(formatLensName(name))).toEqual(name);
      }),
    );
  });
});
