import type { CatalogEntry } from '@/types/catalog';
import { gearItemSchema } from '@/types/gear';

import { catalog } from '../../../../test/fixtures/catalog';
import { formatGearName } from '../../gear/gearNames';
import { createGearDraft } from '../createGearDraft';
import { identifyLens } from '../identifyLens';
import { findCatalogBody } from '../matchBody';

const bodies = catalog.filter(({ kind }) => kind === 'body');
const lenses = catalog.filter(({ kind }) => kind === 'lens');

function findEntries(name: string): CatalogEntry[] {
  return catalog.filter((entry) => formatGearName(entry) === name);
}

describe('the bundled catalogue', () => {
  it('has at least 900 bodies', () => {
    expect(bodies.length).toBeGreaterThanOrEqual(900);
  });

  it('has at least 1,100 lenses, not counting mount versions', () => {
    expect(new Set(lenses.map(formatGearName)).size).toBeGreaterThanOrEqual(1100);
  });

  it('has no duplicate ID', () => {
    expect(new Set(catalog.map(({ id }) => id)).size).toBe(catalog.length);
  });

  it('has no duplicate name within a mount', () => {
    const names = catalog.map((entry) => `${formatGearName(entry)}/${entry.mount}`.toLowerCase());
    expect(new Set(names).size).toBe(catalog.length);
  });

  it('keeps the IDs that inventories store', () => {
    expect(findEntries('Fujifilm X-T5')[0]?.id).toBe('dcb49226');
  });

  it('yields a valid gear item from every entry', () => {
    const invalidEntries = catalog.filter((entry) => {
      const item = { ...createGearDraft(entry, 'EUR'), id: 'gear-1', createdAt: 0, updatedAt: 0 };
      return !gearItemSchema.safeParse(item).success;
    });
    expect(invalidEntries).toEqual([]);
  });

  it('gives every body a crop factor, and either a mount or a fixed lens', () => {
    const incompleteBodies = bodies.filter(
      (body) => !body.cropFactor || Boolean(body.mount) === Boolean(body.focalMinMm && body.maxAperture),
    );
    expect(incompleteBodies).toEqual([]);
  });

  it('gives megapixels and stabilisation for system cameras and premium compacts since 2012', () => {
    const incompleteBodies = bodies
      .filter(({ year = 0, mount, cropFactor = 0 }) => year >= 2012 && (mount || cropFactor < 5.2))
      .filter((body) => body.megapixels === undefined || body.stabilised === undefined);
    expect(incompleteBodies).toEqual([]);
  });

  it('gives every zoom both apertures', () => {
    const zooms = catalog.filter((entry) => entry.focalMinMm !== entry.focalMaxMm);
    expect(zooms.filter((zoom) => !zoom.maxAperture || !zoom.maxApertureTele)).toEqual([]);
  });

  it('has lenses for the mount of every body since 2020, except medium-format DSLRs', () => {
    const lensMounts = new Set(lenses.map(({ mount }) => mount));
    const bodyMounts = bodies.filter(({ year = 0 }) => year >= 2020).flatMap(({ mount }) => mount ?? []);
    expect([...new Set(bodyMounts)].filter((mount) => !lensMounts.has(mount))).toEqual(['Leica S']);
  });

  it('resolves every EXIF name of a body to that body', () => {
    const unresolvedNames = bodies.flatMap((body) =>
      body.exifNames.filter((model) => findCatalogBody({ make: body.brand, model }, bodies) !== body),
    );
    expect(unresolvedNames).toEqual([]);
  });

  it('resolves the name of every lens to that lens', () => {
    const unresolvedLenses = lenses.filter((lens) => {
      const sameFocalLenses = lenses.filter(({ focalMinMm }) => focalMinMm === lens.focalMinMm);
      const photo = { lens: `${lens.brand} ${lens.model}` };
      return identifyLens(photo, { mount: lens.mount }, sameFocalLenses)?.entry !== lens;
    });
    expect(unresolvedLenses.map(formatGearName)).toEqual([]);
  });

  it.each<[string, Partial<CatalogEntry>]>([
    [
      'Fujifilm X100VI',
      { sensorFormat: 'APS-C', megapixels: 40.2, focalMinMm: 23, maxAperture: 2, stabilised: true },
    ],
    ['Fujifilm X100V', { stabilised: false }],
    ['Sony α7 IV', { mount: 'Sony E', sensorFormat: 'FF', megapixels: 33, exifNames: ['ILCE-7M4'] }],
    ['Sony α6700', { cropFactor: 1.5, stabilised: true }],
    ['Canon EOS R7', { cropFactor: 1.6, mount: 'Canon RF' }],
    ['Nikon Z 8', { mount: 'Nikon Z', megapixels: 45.7, stabilised: true }],
    [
      'Fujifilm XF 100-400mm f/4.5-5.6 R LM OIS WR',
      { maxAperture: 4.5, maxApertureTele: 5.6, stabilised: true },
    ],
    ['Canon EF 70-300mm f/4-5.6 IS USM', { sensorFormat: 'FF' }],
    ['Nikon AF-S DX NIKKOR 35mm f/1.8G', { sensorFormat: 'APS-C', mount: 'Nikon F', stabilised: false }],
    ['Zeiss Batis 85mm f/1.8', { stabilised: true }],
    ['Lee Filters Big Stopper ND filter (10 stops)', { kind: 'accessory', ndStops: 10 }],
  ])('describes the %s', (name, expected) => {
    expect(findEntries(name)).toMatchObject([expected]);
  });

  it('lists a third-party lens once per mount', () => {
    const mounts = findEntries('Sigma 18-50mm f/2.8 DC DN Contemporary').map(({ mount }) => mount);
    expect(mounts).toEqual(['Sony E', 'Canon RF', 'Fujifilm X', 'L-Mount']);
  });

  it('leaves stabilisation unset for a version that may lack it', () => {
    const versions = findEntries('Tamron SP 70-300mm f/4-5.6 Di VC USD (A005)');
    expect(versions.map(({ mount, stabilised }) => [mount, stabilised])).toEqual([
      ['Canon EF', true],
      ['Nikon F', true],
      ['Sony A', undefined],
    ]);
  });
});
