/** Page dimensions in points (1/72 in). */
export const PAPER_SIZES = {
  a4: { widthPt: 595, heightPt: 842 },
  letter: { widthPt: 612, heightPt: 792 },
};

export const PAGE_MARGIN_PT = 42;

export type PaperSize = keyof typeof PAPER_SIZES;

const LETTER_REGION_CODES = [
  'US',
  'CA',
  'MX',
  'BZ',
  'CL',
  'CO',
  'CR',
  'GT',
  'NI',
  'PA',
  'PH',
  'PR',
  'SV',
  'VE',
];

export function getDefaultPaperSize(regionCode: string | null): PaperSize {
  return regionCode !== null && LETTER_REGION_CODES.includes(regionCode) ? 'letter' : 'a4';
}
