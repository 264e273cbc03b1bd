import { createBodyFixture, createLensFixture } from '../../../../test/fixtures/records';
import { listFocalLengths, resolveGearChoice } from '../gearChoice';

const body = createBodyFixture();
const fixedLensBody = createBodyFixture({ focalMinMm: 23 });
const otherMountLens = createLensFixture({ mount: 'Canon EF' });
const nativeLens = createLensFixture();
const inventory = [nativeLens, otherMountLens, fixedLensBody, body];

test('falls back to the first body and a lens that fits it', () => {
  expect(resolveGearChoice(inventory, { bodyId: 'deleted' })).toMatchObject({ body, lens: nativeLens });
});

test('lists lenses of another mount last', () => {
  expect(resolveGearChoice(inventory, {}).lenses).toEqual([nativeLens, otherMountLens]);
});

test('keeps a chosen lens of another mount', () => {
  expect(resolveGearChoice(inventory, { lensId: otherMountLens.id }).lens).toBe(otherMountLens);
});

test('gives a fixed-lens body no lens', () => {
  expect(
    resolveGearChoice(inventory, { bodyId: fixedLensBody.id, lensId: nativeLens.id }).lens,
  ).toBeUndefined();
});

test('lists the ends of a zoom, its marks and the current focal length', () => {
  expect(listFocalLengths({ minMm: 33, maxMm: 55 }, 42)).toEqual([33, 35, 40, 42, 50, 55]);
});
