import fc from 'fast-check';

import { gearItemSchema } from '@/types/gear';

import { createGearFixture, createLensFixture } from '../../../../test/fixtures/records';
import { CANON_BODY, createCatalogItem, matchPhoto, NIKON_DSLR, SONY_BODY } from './matchingFixture';

const FUJIFILM_BODY = { make: 'FUJIFILM', model: 'X-T5' };
const OLYMPUS_BODY = { make: 'OLYMPUS IMAGING CORP.', model: 'E-M10' };
const SIGMA_ZOOM = '18-50mm F2.8 DC DN | Contemporary 021';

describe('matching a lens to the catalogue', () => {
  it.each([
    [CANON_BODY, 'RF100-500mm F4.5-7.1 L IS USM', 'RF 100-500mm f/4.5-7.1L IS USM'],
    [CANON_BODY, 'RF70-200mm F2.8 L IS USM', 'RF 70-200mm f/2.8L IS USM'],
    [CANON_BODY, 'RF70-200mm F4 L IS USM', 'RF 70-200mm f/4L IS USM'],
    [CANON_BODY, 'EF70-200mm f/2.8L USM', 'EF 70-200mm f/2.8L USM'],
    [CANON_BODY, 'EF70-200mm f/2.8L IS II USM', 'EF 70-200mm f/2.8L IS II USM'],
    [CANON_BODY, 'EF70-200mm f/2.8L IS III USM', 'EF 70-200mm f/2.8L IS III USM'],
    [CANON_BODY, 'EF70-200mm f/2.8L IS II USM +1.4x III', 'EF 70-200mm f/2.8L IS II USM'],
    [SONY_BODY, 'FE 24-70mm F2.8 GM', 'FE 24-70mm f/2.8 GM'],
    [SONY_BODY, 'FE 24-70mm F2.8 GM II', 'FE 24-70mm f/2.8 GM II'],
    [SONY_BODY, 'FE 55mm F1.8 ZA', 'Zeiss Sonnar T* FE 55mm f/1.8 ZA'],
    [SONY_BODY, 'E 28-75mm F2.8 A063', '28-75mm f/2.8 Di III VXD G2 (A063)'],
    [FUJIFILM_BODY, 'XF18-55mmF2.8-4 R LM OIS', 'XF 18-55mm f/2.8-4 R LM OIS'],
    [OLYMPUS_BODY, 'OLYMPUS M.12-40mm F2.8', 'M.Zuiko ED 12-40mm f/2.8 PRO'],
    [OLYMPUS_BODY, 'LUMIX G VARIO 100-300/F4.0-5.6II', 'Lumix G Vario 100-300mm f/4-5.6 II Power OIS'],
  ])('identifies lens %#', async (body, lens, model) => {
    const match = matchPhoto({ ...body, lens });
    expect(match.lens).toMatchObject({ status: 'new', draft: { model, catalogId: expect.any(String) } });
  });

  it("chooses the version for the body's mount", async () => {
    const { lens } = matchPhoto({ ...FUJIFILM_BODY, lens: SIGMA_ZOOM });
    expect(lens).toMatchObject({ draft: { brand: 'Sigma', mount: 'Fujifilm X' } });
  });

  it("chooses the version for the maker's adapter when there is no native one", async () => {
    const lensName = '150-600mm F5-6.3 DG OS HSM | Contemporary 015';
    const { lens } = matchPhoto({ make: 'NIKON CORPORATION', model: 'NIKON Z 8', lens: lensName });
    expect(lens).toMatchObject({ draft: { mount: 'Nikon F' } });
  });

  it.each(['FE 24-70mm F2.8 GM III', 'E 85mm F1.8', '50mm F1.4'])(
    'does not guess an entry for "%s"',
    async (lens) => {
      expect(matchPhoto({ ...SONY_BODY, lens }).lens).toMatchObject({
        draft: { catalogId: undefined },
      });
    },
  );
});

describe('a lens that the catalogue lacks', () => {
  it('is drafted from its name and serial number', async () => {
    const { lens } = matchPhoto({
      ...CANON_BODY,
      lens: 'RF150-700mm F5-8 IS USM',
      lensSerial: '98765',
    });
    expect(lens).toMatchObject({
      draft: {
        kind: 'lens',
        brand: 'Canon',
        model: 'RF 150-700mm f/5-8 IS USM',
        focalMinMm: 150,
        focalMaxMm: 700,
        maxAperture: 5,
        maxApertureTele: 8,
        stabilised: true,
        mount: 'Canon RF',
        serial: '98765',
      },
    });
  });

  it('gets no serial number from a placeholder of zeros', async () => {
    const { lens } = matchPhoto({ ...CANON_BODY, lens: 'RF51mm F1.3', lensSerial: '0000000000' });
    expect(lens).toMatchObject({ draft: { serial: undefined } });
  });

  it('takes its brand from the LensMake tag', async () => {
    const { lens } = matchPhoto({ ...FUJIFILM_BODY, lens: 'AF 29/1.3 XF', lensMake: 'VILTROX' });
    expect(lens).toMatchObject({ draft: { brand: 'Viltrox' } });
  });

  it('yields a valid item that the next import finds, whatever its name', async () => {
    const wordArbitrary = fc.constantFrom(
      'Sigma',
      'RF',
      'E',
      'AF',
      'II',
      '50mm',
      '24-70mm',
      'F2.8',
      'f/4',
      '1:2',
      '+',
      '?',
    );
    await fc.assert(
      fc.asyncProperty(fc.array(wordArbitrary, { minLength: 1, maxLength: 5 }), async (words) => {
        const photo = { ...SONY_BODY, lens: words.join(' ') };
        const { lens } = matchPhoto(photo);
        const item = createGearFixture(lens?.status === 'new' ? lens.draft : {});
        expect(gearItemSchema.safeParse(item).error).toBeUndefined();
        expect(matchPhoto(photo, [item]).lens).toEqual({ status: 'owned', item });
      }),
      { numRuns: 300 },
    );
  });
});

describe('a photo without a lens name', () => {
  const lensInfo = { focalMinMm: 16, focalMaxMm: 35, maxAperture: 4, maxApertureTele: 4 };

  it('gets a name from LensInfo, and the catalogue lenses with those optics', async () => {
    expect(matchPhoto({ ...NIKON_DSLR, lensInfo }).lens).toMatchObject({
      draft: { model: '16-35mm f/4', mount: 'Nikon F' },
      candidates: [{ model: 'AF-S NIKKOR 16-35mm f/4G ED VR' }],
    });
  });

  it('is linked to the only owned lens with those optics', async () => {
    const item = createCatalogItem('Nikon AF-S NIKKOR 16-35mm f/4G ED VR');
    expect(matchPhoto({ ...NIKON_DSLR, lensInfo }, [item]).lens).toEqual({ status: 'owned', item });
  });

  it('is linked to neither of two owned lenses with those optics', async () => {
    const inventory = [
      createCatalogItem('Nikon AF NIKKOR 50mm f/1.8D'),
      createCatalogItem('Nikon AF-S NIKKOR 50mm f/1.8G'),
    ];
    expect(matchPhoto({ ...NIKON_DSLR, lens: '50.0 mm f/1.8' }, inventory).lens).toBeNull();
  });

  it("is offered the lenses that fit its mount, focal length and aperture, the body maker's first", async () => {
    const { lens } = matchPhoto({ ...FUJIFILM_BODY, focalMm: 33, aperture: 1.4 });
    const candidates = lens?.status === 'candidates' ? lens.candidates : [];
    expect(candidates[0]?.model).toBe('XF 33mm f/1.4 R LM WR');
    for (const candidate of candidates) {
      expect(candidate).toMatchObject({ mount: 'Fujifilm X', focalMinMm: 33, maxAperture: 1.4 });
    }
  });

  it('is offered nothing without a focal length', async () => {
    expect(matchPhoto(FUJIFILM_BODY).lens).toBeNull();
  });
});

describe('matching a lens to the inventory', () => {
  const photo = { ...SONY_BODY, lens: 'FE 24-70mm F2.8 GM II' };
  const optics = { focalMinMm: 24, focalMaxMm: 70, maxAperture: 2.8, maxApertureTele: 2.8, mount: 'Sony E' };

  it('finds an item by its catalogue ID', async () => {
    const item = createCatalogItem('Sony FE 24-70mm f/2.8 GM II', { model: 'Standard zoom' });
    expect(matchPhoto(photo, [item]).lens).toEqual({ status: 'owned', item });
  });

  it('finds an item by its typed name', async () => {
    const item = createLensFixture({ ...optics, brand: 'Sony', model: 'fe 24-70 f2.8 gm ii' });
    expect(matchPhoto(photo, [item]).lens).toEqual({ status: 'owned', item });
  });

  it('does not take the earlier version for the lens', async () => {
    const item = createCatalogItem('Sony FE 24-70mm f/2.8 GM');
    expect(matchPhoto(photo, [item]).lens?.status).toBe('new');
  });

  it('does not take an abbreviated name for one of two versions', async () => {
    const item = createLensFixture({ ...optics, brand: 'Sony', model: '24-70' });
    expect(matchPhoto(photo, [item]).lens?.status).toBe('new');
  });

  it('finds an abbreviated name where the brand has one such lens', async () => {
    const item = createLensFixture({ ...optics, brand: 'Canon', model: '24-70', mount: 'Canon RF' });
    const canonPhoto = { ...CANON_BODY, lens: 'RF24-70mm F2.8 L IS USM' };
    expect(matchPhoto(canonPhoto, [item]).lens).toEqual({ status: 'owned', item });
  });

  it('tells two copies apart by serial number', async () => {
    const first = createCatalogItem('Sony FE 24-70mm f/2.8 GM II', { serial: '111' });
    const second = createCatalogItem('Sony FE 24-70mm f/2.8 GM II', { serial: '222' });
    const { lens } = matchPhoto({ ...photo, lensSerial: '222' }, [first, second]);
    expect(lens).toEqual({ status: 'owned', item: second });
  });

  it('does not take the version for another mount for the lens', async () => {
    const item = createCatalogItem('Sigma 18-50mm f/2.8 DC DN Contemporary');
    expect(matchPhoto({ ...FUJIFILM_BODY, lens: SIGMA_ZOOM }, [item]).lens?.status).toBe('new');
  });
});
