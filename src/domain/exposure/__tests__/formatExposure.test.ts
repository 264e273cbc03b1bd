import { translateMessage } from '@/i18n';

import { computeEv100 } from '../computeEv100';
import { describeEv100 } from '../describeEv100';
import {
  formatAperture,
  formatCompensation,
  formatEv,
  formatExposureSummary,
  formatNdFilter,
  formatShutterDuration,
  formatShutterSpeed,
} from '../formatExposure';

test.each([
  [0.004, '1/250', '1/250 s'],
  [0.25, '1/4', '1/4 s'],
  [1 / 3, '0.3″', '0.3 s'],
  [20, '20″', '20 s'],
  [150, '2′30″', '2 min 30 s'],
  [240, '4′', '4 min'],
  [null, '—', '—'],
])('formats a shutterS of %p as %s and %s', (shutterS, expectedSpeed, expectedDuration) => {
  expect([formatShutterSpeed(shutterS), formatShutterDuration(shutterS)]).toEqual([
    expectedSpeed,
    expectedDuration,
  ]);
});

test.each([
  [8, 'f/8'],
  [1.7799999, 'f/1.8'],
  [0.95, 'f/0.95'],
])('formats an aperture of %d as %s', (aperture, expectedText) => {
  expect(formatAperture(aperture)).toBe(expectedText);
});

test.each([
  [2 / 3, '+0.7 EV'],
  [-1, '−1 EV'],
  [-0.01, '0 EV'],
])('formats an expComp of %d as %s', (expComp, expectedText) => {
  expect(formatCompensation(expComp)).toBe(expectedText);
});

test.each([
  [13.97, '14.0'],
  [-6.5, '−6.5'],
  [-0.01, '0.0'],
])('formats an EV of %d as %s', (ev, expectedText) => {
  expect(formatEv(ev)).toBe(expectedText);
});

test.each([
  [3, 'ND8'],
  [10, 'ND1000'],
  [15, 'ND32000'],
])('names a %d-stop filter %s', (ndStops, expectedText) => {
  expect(formatNdFilter(ndStops)).toBe(expectedText);
});

test('summarises an exposure with a missing value', () => {
  expect(formatExposureSummary({ shutterS: 1 / 250, aperture: null, iso: 100 })).toBe('1/250 · — · ISO 100');
});

test('computes EV100 from shutter, aperture and ISO', () => {
  expect(computeEv100({ shutterS: 1 / 250, aperture: 8, iso: 400 })).toBeCloseTo(11.97);
});

test('rejects an aperture of 0', () => {
  expect(() => computeEv100({ shutterS: 1, aperture: 0, iso: 100 })).toThrow('must be > 0, got 1, 0 and 100');
});

test.each([
  [13.97, 'hazy sun'],
  [-3, 'moonlight'],
  [-9, 'starlight'],
])('describes EV %d as %s', (ev100, expectedText) => {
  expect(translateMessage(describeEv100(ev100))).toBe(expectedText);
});
