import fc from 'fast-check';

import { catalog } from '../../../../test/fixtures/catalog';
import { formatGearName } from '../../gear/gearNames';
import { searchCatalog } from '../searchCatalog';

function searchNames(query: string): string[] {
  return searchCatalog(catalog, query).map(formatGearName);
}

describe('searchCatalog', () => {
  it.each([
    ['a7iv', 'Sony α7 IV'],
    ['A7 IV', 'Sony α7 IV'],
    ['a7m4', 'Sony α7 IV'],
    ['ilce-7m4', 'Sony α7 IV'],
    ['z8', 'Nikon Z 8'],
    ['xt5', 'Fujifilm X-T5'],
    ['r5', 'Canon EOS R5'],
    ['r6ii', 'Canon EOS R6 Mark II'],
    ['5d mk iv', 'Canon EOS 5D Mark IV'],
    ['5d4', 'Canon EOS 5D Mark IV'],
    ['gr3', 'Ricoh GR III'],
    ['gr 3x', 'Ricoh GR IIIx'],
    ['t3i', 'Canon EOS 600D (Rebel T3i)'],
    ['24-70 2.8 canon', 'Canon RF 24-70mm f/2.8L IS USM'],
    ['sony 70-200 2,8', 'Sony FE 70-200mm f/2.8 GM OSS II'],
    ['canon 70-200mm f/4.0', 'Canon RF 70-200mm f/4L IS USM'],
    ['fuji 100-400', 'Fujifilm XF 100-400mm f/4.5-5.6 R LM OIS WR'],
    ['voigtlander 40', 'Voigtländer Nokton 40mm f/1.2 Aspherical'],
    ['big stopper', 'Lee Filters Big Stopper ND filter (10 stops)'],
  ])('puts the best match for "%s" first', (query, expectedName) => {
    expect(searchNames(query)[0]).toBe(expectedName);
  });

  it('lists the exact model, then its successors from the newest', () => {
    const models = searchCatalog(catalog, 'x100').map(({ model }) => model);
    expect(models).toEqual(['FinePix X100', 'X100VI', 'X100V', 'X100F', 'X100T', 'X100S']);
  });

  it('ranks a prime above a zoom that ends at the typed focal length', () => {
    expect(searchNames('rf 50')[0]).toMatch(/RF 50mm/);
  });

  it('finds the version of a third-party lens for a mount', () => {
    expect(searchCatalog(catalog, 'sigma 18-50 fuji')).toMatchObject([
      { brand: 'Sigma', mount: 'Fujifilm X' },
    ]);
  });

  it('returns only the requested kind', () => {
    const kinds = searchCatalog(catalog, 'z8', { kind: 'lens' }).map(({ kind }) => kind);
    expect(new Set(kinds)).toEqual(new Set(['lens']));
  });

  it('returns the first entries for an empty query', () => {
    expect(searchCatalog(catalog, ' ', { limit: 3 })).toEqual(catalog.slice(0, 3));
  });

  it('returns nothing when one word has no match', () => {
    expect(searchNames('nikon toaster')).toEqual([]);
  });

  it('finds the same entries in any word order', () => {
    fc.assert(
      fc.property(fc.shuffledSubarray(['canon', '24-70', '2.8'], { minLength: 3 }), (words) => {
        expect(searchNames(words.join(' ')).sort()).toEqual(searchNames('canon 24-70 2.8').sort());
      }),
      { numRuns: 12 },
    );
  });

  it('finds any entry by its full name', () => {
    fc.assert(
      fc.property(fc.constantFrom(...catalog), (entry) => {
        expect(searchCatalog(catalog, formatGearName(entry))).toContain(entry);
      }),
    );
  });

  it('treats any text as text and keeps to the limit', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme-ascii' }), (query) => {
        expect(searchCatalog(catalog, query, { limit: 5 }).length).toBeLessThanOrEqual(5);
      }),
    );
  });
});
