import fc from 'fast-check';

import { createBodyFixture, createGearFixture, createLensFixture } from '../../../../test/fixtures/records';
import { computeFocalCoverage } from '../focalCoverage';
import { computeTotalsByCurrency } from '../gearValue';
import { searchGear } from '../searchGear';

it('totals values exactly to the cent', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(1e9), { minLength: 1 }), (amountsInCents) => {
      const items = amountsInCents.map((cents) => createGearFixture({ currentValue: cents / 100 }));
      const totalCents = amountsInCents.reduce((sum, cents) => sum + cents);
      expect(computeTotalsByCurrency(items)).toEqual([{ currency: 'EUR', amount: totalCents / 100 }]);
    }),
  );
});

it('counts a current value of 0 instead of the purchase price', () => {
  expect(
    computeTotalsByCurrency([createGearFixture({ purchasePrice: 500, currentValue: 0 })])[0]?.amount,
  ).toBe(0);
});

it.each(['xt5', 't5 FUJI', '2ca04', 'lumiere'])('finds an item by "%s"', (query) => {
  const body = createBodyFixture({ serial: '2CA04417', seller: 'Lumière' });
  expect(searchGear([createGearFixture(), body], query)).toEqual([body]);
});

it('charts a lens at the crop factor of the body that it fits', () => {
  const { bars } = computeFocalCoverage([
    createBodyFixture(),
    createLensFixture({ focalMinMm: 100, focalMaxMm: 400 }),
  ]);
  expect(bars).toMatchObject([{ minMm: 150, maxMm: 600 }]);
});

it('charts overlapping lenses in separate lanes', () => {
  const { bars } = computeFocalCoverage([
    createLensFixture({ focalMinMm: 24, focalMaxMm: 70 }),
    createLensFixture(),
  ]);
  expect(bars.map(({ laneIndex }) => laneIndex)).toEqual([0, 1]);
});
