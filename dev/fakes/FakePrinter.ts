import type { PaperSize } from '@/domain/backup/insurance/paperSizes';
import type { Printer } from '@/services/Printer';

export class FakePrinter implements Printer {
  readonly printJobs: { html: string; paperSize: PaperSize }[] = [];
  printError: Error | null = null;
  /** Awaited before each job completes, to delay or suspend it. */
  beforePrint: () => Promise<void> = async () => {};

  async printToPdf(html: string, paperSize: PaperSize) {
    await this.beforePrint();
    if (this.printError) throw this.printError;
    return `memory://print/${this.printJobs.push({ html, paperSize })}.pdf`;
  }
}
