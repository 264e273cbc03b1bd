import type { Html } from './html';
import { PAGE_MARGIN_PT, PAPER_SIZES, type PaperSize } from './paperSizes';

/**
 * The report is paper, so its colours do not follow the app's theme. Items are blocks, not table rows,
 * because iOS can split a row in spite of `break-inside`.
 */
export function getReportStyles(paperSize: PaperSize): Html {
  const { widthPt, heightPt } = PAPER_SIZES[paperSize];
  return {
    markup: `<style>
@page {
  size: ${widthPt}pt ${heightPt}pt;
  margin: ${PAGE_MARGIN_PT}pt;
  @bottom-right { content: counter(page) " / " counter(pages); font: 8pt sans-serif; color: #67635b; }
}
* { box-sizing: border-box; margin: 0; min-width: 0; }
body {
  font: 9.5pt/1.35 -apple-system, Roboto, Inter, sans-serif;
  color: #1c1b19;
  overflow-wrap: anywhere;
  -webkit-print-color-adjust: exact;
  -webkit-text-size-adjust: none;
}
h1 { font-size: 22pt; letter-spacing: -0.3pt; }
h2 { font-size: 13pt; margin: 20pt 0 6pt; }
h3 { font-size: 11pt; }
header { border-bottom: 2pt solid #ffb224; padding-bottom: 12pt; }
header dl { margin-top: 10pt; }
header dl > .wide { flex: 3; }
header dd { font-size: 11pt; font-weight: 600; }
dl { display: flex; gap: 12pt; margin-top: 6pt; }
dl > div { flex: 1; }
dl > .wide { flex: 1.5; }
dt, th { font-size: 7pt; font-weight: 600; letter-spacing: 0.4pt; text-transform: uppercase; color: #67635b; }
table { width: 100%; border-collapse: collapse; }
th, td { padding: 4pt 0; text-align: right; border-bottom: 0.5pt solid #d9d5cc; }
th:first-child, td:first-child { text-align: left; }
td { font-size: 11pt; }
td:last-child { font-weight: 700; }
.block { break-inside: avoid; }
.secondary { color: #67635b; font-size: 8.5pt; }
.note { margin-top: 4pt; }
.item { display: flex; padding: 9pt 0; border-top: 0.5pt solid #d9d5cc; }
.number { flex: none; width: 26pt; font-size: 11pt; font-weight: 700; color: #8f5400; }
.details { flex: 1; }
.item dl > div:last-child { text-align: right; }
.item dl > div:last-child dd, .serial { font-weight: 700; }
.photos { display: flex; gap: 6pt; margin: 8pt 0 2pt; }
.photos img { max-width: 24%; height: 78pt; object-fit: contain; object-position: left; }
.signature { display: flex; gap: 24pt; padding-top: 40pt; }
.signature p { flex: 1; padding-top: 3pt; border-top: 0.5pt solid #1c1b19; }
.appendix { break-before: page; }
.appendix h2 { margin-top: 0; }
figure { display: inline-block; width: 50%; padding: 0 8pt 12pt 0; vertical-align: top; }
figcaption { margin-bottom: 4pt; }
figure img { display: block; max-width: 100%; max-height: 285pt; border: 0.5pt solid #d9d5cc; }
</style>`,
  };
}
