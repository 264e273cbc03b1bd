import type { PaperSize } from '@/domain/backup/insurance/paperSizes';

import { FakePrinter } from '../fakes/FakePrinter';

/** A page cannot create a PDF file, so the result is the HTML, which the browser can print. */
class BrowserPrinter extends FakePrinter {
  override async printToPdf(html: string, paperSize: PaperSize) {
    await super.printToPdf(html, paperSize);
    return URL.createObjectURL(new Blob([html], { type: 'text/html' }));
  }
}

export function createBrowserPrinter(): FakePrinter {
  return new BrowserPrinter();
}
