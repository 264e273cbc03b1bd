import type { Printer } from '@/services/Printer';

/** A page cannot create a PDF file, so the result is the HTML, which the browser can print. */
export function createBrowserPrinter(): Printer {
  return { printToPdf: async (html) => URL.createObjectURL(new Blob([html], { type: 'text/html' })) };
}
