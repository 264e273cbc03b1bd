import { createBodyFixture, createGearFixture } from '../../../../test/fixtures/records';
import { CANON_BODY, createCatalogItem, matchPhoto, SONY_BODY } from './matchingFixture';

const PIXEL_PHOTO = {
  make: 'Google',
  model: 'Pixel 8a',
  lens: 'Pixel 8a back camera 5.43mm f/1.89',
  focalMm: 5.43,
  focal35Mm: 25,
  aperture: 1.89,
};

describe('matching a body to the catalogue', () => {
  it.each([
    ['NIKON CORPORATION', 'NIKON Z 8', 'Nikon', 'Z 8'],
    ['NIKON CORPORATION', 'NIKON Z 6_2', 'Nikon', 'Z 6II'],
    ['SONY', 'ILCE-7M4', 'Sony', 'α7 IV'],
    ['sony', 'dsc-rx100m7', 'Sony', 'RX100 VII'],
    ['Canon', 'Canon EOS R6m2', 'Canon', 'EOS R6 Mark II'],
    ['Canon', 'Canon EOS 5D Mark II', 'Canon', 'EOS 5D Mark II'],
    ['Canon', 'Canon EOS 5D Mark III', 'Canon', 'EOS 5D Mark III'],
    ['Canon', 'Canon EOS Kiss X5', 'Canon', 'EOS 600D (Rebel T3i)'],
    ['OM Digital Solutions', 'OM-1MarkII', 'OM System', 'OM-1 Mark II'],
    ['OM Digital Solutions', 'E-M10MarkIV', 'Olympus', 'OM-D E-M10 Mark IV'],
    ['RICOH IMAGING COMPANY, LTD.', 'PENTAX K-1 Mark II', 'Pentax', 'K-1 Mark II'],
    ['Panasonic', 'DC-S5M2X', 'Panasonic', 'Lumix S5IIX'],
    [null, 'ILCE-7M4', 'Sony', 'α7 IV'],
  ])('identifies %s / %s', (make, exifModel, brand, model) => {
    const { body } = matchPhoto({ make, model: exifModel });
    expect(body).toMatchObject({ status: 'new', draft: { brand, model, catalogId: expect.any(String) } });
  });

  it.each([
    ['Canon', 'Canon EOS R5 Mark IX'],
    ['Panasonic', 'DMC-S5'],
    ['Panasonic', 'DC-L10'],
    ['Acme', 'X-T5'],
  ])('does not take %s / %s for a body with a similar name', (make, model) => {
    expect(matchPhoto({ make, model }).body).toMatchObject({ draft: { catalogId: undefined } });
  });

  it('drafts an unknown body under a tidy name', () => {
    const { body } = matchPhoto({
      make: 'NIKON CORPORATION',
      model: 'NIKON Z 99',
      bodySerial: '3001234',
    });
    expect(body).toMatchObject({ draft: { kind: 'body', brand: 'Nikon', model: 'Z 99', serial: '3001234' } });
  });

  it('finds nothing in a photo without camera tags', () => {
    expect(matchPhoto({ focalMm: 50, aperture: 8 })).toEqual({ body: null, lens: null });
  });
});

describe('matching a body to the inventory', () => {
  it('finds a renamed item by its catalogue ID', () => {
    const item = createCatalogItem('Sony α7 IV', { model: 'Main camera' });
    expect(matchPhoto(SONY_BODY, [item]).body).toEqual({ status: 'owned', item });
  });

  it('finds an item by its typed name', () => {
    const item = createBodyFixture({ brand: 'sony', model: 'A7IV' });
    expect(matchPhoto(SONY_BODY, [item]).body).toEqual({ status: 'owned', item });
  });

  it('does not take the successor for the body', () => {
    const item = createCatalogItem('Canon EOS R5 Mark II');
    expect(matchPhoto(CANON_BODY, [item]).body?.status).toBe('new');
  });

  it('tells two bodies of one model apart by serial number', () => {
    const first = createCatalogItem('Canon EOS R5', { serial: '111222' });
    const second = createCatalogItem('Canon EOS R5', { serial: '333444' });
    const { body } = matchPhoto({ ...CANON_BODY, bodySerial: '0333444' }, [first, second]);
    expect(body).toEqual({ status: 'owned', item: second });
  });

  it('offers a body whose serial number differs from the owned one', () => {
    const item = createCatalogItem('Canon EOS R5', { serial: '111222' });
    expect(matchPhoto({ ...CANON_BODY, bodySerial: '333444' }, [item]).body?.status).toBe('new');
  });

  it('finds an unknown body once its draft is stored', () => {
    const { body } = matchPhoto(PIXEL_PHOTO);
    const item = createGearFixture(body?.status === 'new' ? body.draft : {});
    expect(matchPhoto(PIXEL_PHOTO, [item])).toEqual({ body: { status: 'owned', item }, lens: null });
  });
});

describe('a built-in lens', () => {
  it('makes a phone one body with its optics', () => {
    expect(matchPhoto(PIXEL_PHOTO)).toMatchObject({
      body: {
        draft: { brand: 'Google', model: 'Pixel 8a', focalMinMm: 5.43, maxAperture: 1.89, cropFactor: 4.6 },
      },
      lens: null,
    });
  });

  it('is not offered for a fixed-lens camera of the catalogue', () => {
    const photo = { make: 'LEICA CAMERA AG', model: 'LEICA Q3', lens: 'SUMMILUX 1:1.7/28 ASPH.' };
    expect(matchPhoto(photo).lens).toBeNull();
  });

  it('gives an unknown compact its zoom range', () => {
    const photo = { make: 'Canon', model: 'Canon PowerShot Z9', lens: '7.1 - 21.3 mm', focalMm: 10 };
    expect(matchPhoto(photo)).toMatchObject({
      body: { draft: { focalMinMm: 7.1, focalMaxMm: 21.3 } },
      lens: null,
    });
  });
});
