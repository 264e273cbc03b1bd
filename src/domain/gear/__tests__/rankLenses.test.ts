import fc from 'fast-check';

import { SUBJECTS } from '@/types/assistant';

import { createBodyFixture, createLensFixture } from '../../../../test/fixtures/records';
import { FRAMINGS, rankLenses } from '../rankLenses';

const body = createBodyFixture();
const prime = createLensFixture();
const kitZoom = createLensFixture({
  model: '18-55',
  focalMinMm: 18,
  focalMaxMm: 55,
  maxAperture: 2.8,
  maxApertureTele: 4,
  stabilised: true,
});
const macroLens = createLensFixture({
  model: 'XF 80mm Macro',
  focalMinMm: 80,
  focalMaxMm: 80,
  maxAperture: 2.8,
});
const otherMountPrime = createLensFixture({ mount: 'Sony E', maxAperture: 0.95 });
const lenses = [otherMountPrime, kitZoom, macroLens, prime];

it.each([
  ['portrait', prime],
  ['landscape', kitZoom],
  ['macro', macroLens],
] as const)('picks the best lens for %s', (subject, expectedLens) => {
  expect(rankLenses(lenses, { subject, framing: 'medium', body }).ranking[0]).toMatchObject({
    lens: expectedLens,
    fits: true,
  });
});

it('gives the focal length that would fit when no lens does', () => {
  const { targetMm, ranking } = rankLenses(lenses, { subject: 'wildlife', framing: 'medium', body });
  expect(ranking.some(({ fits }) => fits)).toBe(false);
  expect(targetMm).toBe(400);
});

it('ranks only the built-in lens of a fixed-lens body', () => {
  const compact = createBodyFixture({ focalMinMm: 23, focalMaxMm: 23, maxAperture: 2, mount: undefined });
  expect(rankLenses(lenses, { subject: 'street', framing: 'medium', body: compact }).ranking).toMatchObject([
    { lens: compact, fits: true },
  ]);
});

it('ranks a lens of another mount last for every query', () => {
  fc.assert(
    fc.property(fc.constantFrom(...SUBJECTS), fc.constantFrom(...FRAMINGS), (subject, framing) => {
      expect(rankLenses(lenses, { subject, framing, body }).ranking.at(-1)?.lens).toBe(otherMountPrime);
    }),
  );
});
