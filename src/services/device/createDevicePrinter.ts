import { printToFileAsync } from 'expo-print';

import { PAGE_MARGIN_PT, PAPER_SIZES } from '@/domain/backup/insurance/paperSizes';

import type { Printer } from '../Printer';

export function createDevicePrinter(): Printer {
  return {
    async printToPdf(html, paperSize) {
      const { uri } = await printToFileAsync({
        html,
        width: PAPER_SIZES[paperSize].widthPt,
        height: PAPER_SIZES[paperSize].heightPt,
        // iOS reads `margins`; Android reads the document's @page rule.
        margins: { top: PAGE_MARGIN_PT, right: PAGE_MARGIN_PT, bottom: PAGE_MARGIN_PT, left: PAGE_MARGIN_PT },
        // Android's WebView otherwise applies the system font scale to the page.
        textZoom: 100,
      });
      return uri;
    },
  };
}
