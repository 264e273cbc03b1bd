import { createGearDraft } from '../createGearDraft';

it('copies the name and specification, and no catalogue-only field', () => {
  const specification = {
    kind: 'body',
    brand: 'Nikon',
    model: 'Z 8',
    megapixels: 45.7,
    mount: 'Nikon Z',
  } as const;
  const entry = { ...specification, id: 'abc', year: 2023, exifNames: ['Z 8'] };
  expect(createGearDraft(entry, 'GBP')).toEqual({
    ...specification,
    catalogId: 'abc',
    currency: 'GBP',
    photos: [],
    receipts: [],
    notes: '',
  });
});
