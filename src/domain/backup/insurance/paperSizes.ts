/** Page dimensions in points (1/72 in). */
export const PAPER_SIZES = {
  a4: { widthPt: 595, heightPt: 842 },
  letter: { widthPt: 612, heightPt: 792 },
};

export const PAGE_MARGIN_PT = 42;

export type PaperSize = keyof typeof PAPER_SIZES;
