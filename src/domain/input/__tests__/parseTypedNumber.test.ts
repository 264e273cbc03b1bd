import fc from 'fast-check';

import {
  formatDecimalInput,
  isAmbiguousDecimal,
  parseDecimal,
  parseFraction,
  parseShutterSpeed,
} from '../parseTypedNumber';

const separatorArbitrary = fc.constantFrom('.' as const, ',' as const);

describe('parseDecimal', () => {
  it.each([
    ['1 299,50', 1299.5],
    ['1,299.50', 1299.5],
    ['1.299,50', 1299.5],
    ['1’299.50', 1299.5],
    ['1,29,999', 129999],
    ['1 29 999', 129999],
    ['€1299', 1299],
    ['Rs. 500', 500],
    ['kr. 1.299,50', 1299.5],
    ['$.50', 0.5],
    ['f/.95', 0.95],
    ['1299 zł', 1299],
    ['f/2.8', 2.8],
    ['F2,8', 2.8],
    ['50 mm', 50],
    ['0,125', 0.125],
    ['.5', 0.5],
    ['１２００', 1200],
    ['−5', -5],
    ['-€5', -5],
    ['€-5', -5],
  ])('reads %s in either locale', (text, expected) => {
    expect([parseDecimal(text, '.'), parseDecimal(text, ',')]).toEqual([expected, expected]);
  });

  it.each(['', 'abc', '1.2.3', '12,34,5', '24-70', '1e5', '1.2k', '1.2K', '5,.5'])('refuses "%s"', (text) => {
    expect(parseDecimal(text, '.')).toBeNull();
  });

  it.each(['12 50', '24 70', "1'5"])('refuses "%s", whose digits are not in groups of three', (text) => {
    expect(parseDecimal(text, '.')).toBeNull();
  });

  it.each(['Rs.500', 'f.8'])('refuses "%s", whose point can end the prefix or start a fraction', (text) => {
    expect(parseDecimal(text, '.')).toBeNull();
  });

  it('reads an ambiguous value by the locale', () => {
    expect(isAmbiguousDecimal('1,299')).toBe(true);
    expect([parseDecimal('1,299', '.'), parseDecimal('1,299', ',')]).toEqual([1299, 1.299]);
  });

  it('reads back what formatDecimalInput wrote', () => {
    fc.assert(
      fc.property(fc.integer({ min: -1e12, max: 1e12 }), separatorArbitrary, (thousandths, separator) => {
        expect(parseDecimal(formatDecimalInput(thousandths / 1000, separator), separator)).toBe(
          thousandths / 1000,
        );
      }),
    );
  });

  it('returns a finite number or null for any text', () => {
    fc.assert(
      fc.property(fc.string(), separatorArbitrary, (text, separator) => {
        expect(Number.isFinite(parseDecimal(text, separator) ?? 0)).toBe(true);
      }),
    );
  });
});

it.each([
  ['-2/3', -2 / 3],
  ['+1 1/3', 4 / 3],
  ['1/0', null],
])('parseFraction reads %s', (text, expected) => {
  expect(parseFraction(text, '.')).toBe(expected);
});

it.each([
  ['1/250', 1 / 250],
  ['1/8,000 s', 1 / 8000],
  ['30"', 30],
  ['0"5', 0.5],
  ['2,5 s', 2.5],
  ['4 min', 240],
  ['2 min 30 s', 150],
  ['4 ms', null],
  [`1'30"`, null],
])('parseShutterSpeed reads %s', (text, expected) => {
  expect(parseShutterSpeed(text, '.')).toBe(expected);
});
