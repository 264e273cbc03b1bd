import { createBodyFixture, createLensFixture } from '../../../../test/fixtures/records';
import { findBestGear, findBetterGear } from '../findBestGear';

const cropBody = createBodyFixture();
const fullFrameBody = createBodyFixture({ sensorFormat: 'FF', cropFactor: 1, mount: 'Nikon Z' });
const fixedLensBody = createBodyFixture({ focalMinMm: 23, focalMaxMm: 23, maxAperture: 2 });
const portraitPrime = createLensFixture();
const telephotoZoom = createLensFixture({ focalMinMm: 100, focalMaxMm: 400, maxAperture: 4.5 });
const standardZoom = createLensFixture({
  focalMinMm: 24,
  focalMaxMm: 70,
  maxAperture: 2.8,
  mount: 'Nikon Z',
});
const inventory = {
  bodies: [cropBody, fullFrameBody],
  lenses: [portraitPrime, telephotoZoom, standardZoom],
  body: cropBody,
};

describe('findBestGear', () => {
  it('changes the body when none of its lenses fits the subject', () => {
    expect(findBestGear(inventory, 'landscape')).toEqual({ body: fullFrameBody, lens: standardZoom });
  });

  it('keeps the selected body when one of its lenses fits, although another pair scores higher', () => {
    expect(findBestGear({ ...inventory, body: fullFrameBody }, 'portrait')).toEqual({
      body: fullFrameBody,
      lens: standardZoom,
    });
  });

  it('returns a fixed-lens body without a lens', () => {
    expect(findBestGear({ ...inventory, bodies: [cropBody, fixedLensBody] }, 'street')).toEqual({
      body: fixedLensBody,
      lens: undefined,
    });
  });

  it('returns no lens of another mount', () => {
    expect(findBestGear({ bodies: [cropBody], lenses: [standardZoom], body: cropBody }, 'street')).toEqual({
      body: cropBody,
      lens: undefined,
    });
  });
});

describe('findBetterGear', () => {
  const gear = { ...inventory, lens: portraitPrime };

  it('replaces a portrait lens for wildlife', () => {
    expect(findBetterGear(gear, 'wildlife')).toEqual({ body: cropBody, lens: telephotoZoom });
  });

  it('accepts a lens that gives a tight framing of the subject', () => {
    expect(findBetterGear(gear, 'landscape')).toBeNull();
  });

  it('returns null when no owned lens suits the subject', () => {
    expect(findBetterGear({ ...gear, lenses: [portraitPrime, standardZoom] }, 'wildlife')).toBeNull();
  });
});
