import type { PaperSize } from '@/domain/backup/insurance/paperSizes';

export interface Printer {
  /** Renders `html` and resolves to the URI of a temporary PDF file. Images must be data URIs. */
  printToPdf(html: string, paperSize: PaperSize): Promise<string>;
}
