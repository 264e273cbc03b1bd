import { formatMoney } from '@/domain/gear/formatMoney';
import { computeTotalsByCurrency, getGearValue } from '@/domain/gear/gearValue';
import type { CalendarDate } from '@/domain/time/calendarDate';
import { formatDate } from '@/domain/time/formatDate';
import { t } from '@/i18n';
import type { GearItem } from '@/types/gear';

import { createProgressCounter, type ReportProgress } from '../progress';
import { sortGearForExport } from '../sortGearForExport';
import { TransferError } from '../TransferError';
import { html, type Html } from './html';
import type { PaperSize } from './paperSizes';
import { renderField, renderReportItem, type ReportItemContext } from './renderReportItem';
import { MAX_REPORT_LENGTH } from './reportImages';
import { getReportStyles } from './reportStyles';

export interface InsuranceReportOptions {
  items: readonly GearItem[];
  ownerName: string;
  /** Claim or police reference; empty for none. */
  reference: string;
  paperSize: PaperSize;
}

interface InsuranceReport extends InsuranceReportOptions, ReportItemContext {
  date: CalendarDate;
}

function renderHeader({ ownerName, reference, date, items }: InsuranceReport): Html {
  return html`<header>
    <h1>${t('dataTransfer.report.title')}</h1>
    <dl>
      ${renderField(t('dataTransfer.report.owner'), ownerName, 'wide')}
      ${reference !== '' && renderField(t('dataTransfer.report.reference'), reference, 'wide')}
      ${renderField(t('dataTransfer.report.date'), formatDate(date))}
      ${renderField(t('dataTransfer.report.items'), String(items.length))}
    </dl>
  </header>`;
}

function renderTotalRows({ items, languageTag }: InsuranceReport): Html[] {
  const purchaseTotals = computeTotalsByCurrency(items, (item) => item.purchasePrice);
  return computeTotalsByCurrency(items).map(({ currency, amount }) => {
    const purchaseTotal = purchaseTotals.find((total) => total.currency === currency);
    return html`<tr>
      <td>${currency}</td>
      <td>${purchaseTotal ? formatMoney(purchaseTotal.amount, currency, languageTag) : '—'}</td>
      <td>${formatMoney(amount, currency, languageTag)}</td>
    </tr>`;
  });
}

/** States how items with a missing amount enter the totals. */
function renderTotalNotes(items: readonly GearItem[]): Html[] {
  const valuedItems = items.filter((item) => getGearValue(item) !== undefined);
  const counts = [
    ['valuedAtPurchasePrice', valuedItems.filter((item) => item.currentValue === undefined).length],
    ['withoutPurchasePrice', valuedItems.filter((item) => item.purchasePrice === undefined).length],
    ['withoutValue', items.length - valuedItems.length],
  ] as const;
  return counts
    .filter(([, count]) => count > 0)
    .map(([key, count]) => html`<p class="secondary note">${t(`dataTransfer.report.${key}`, { count })}</p>`);
}

function renderTotals(report: InsuranceReport): Html | false {
  const rows = renderTotalRows(report);
  if (rows.length === 0) return false;
  const headings = (['common.currency', 'gear.field.purchasePrice', 'gear.field.currentValue'] as const).map(
    (key) => html`<th>${t(key)}</th>`,
  );
  return html`<section class="block">
    <h2>${t('dataTransfer.report.totals')}</h2>
    <table>
      <tr>
        ${headings}
      </tr>
      ${rows}
    </table>
    ${renderTotalNotes(report.items)}
  </section>`;
}

function renderSignature(): Html {
  return html`<div class="signature secondary">
    <p>${t('dataTransfer.report.signature')}</p>
    <p>${t('dataTransfer.report.date')}</p>
  </div>`;
}

/** Resolves to a self-contained HTML document for the printer. */
export async function renderInsuranceReport(
  report: InsuranceReport,
  reportProgress: ReportProgress,
): Promise<string> {
  const items = sortGearForExport(report.items);
  const addProgress = createProgressCounter(reportProgress, items.length);
  const blocks: Html[] = [];
  const figures: Html[] = [];
  for (const [index, item] of items.entries()) {
    const { entry, appendixFigures } = renderReportItem(item, index + 1, report);
    // A heading or the signature shares an item's block, so that neither is alone on a page.
    const heading =
      items[index - 1]?.kind !== item.kind && html`<h2>${t(`dataTransfer.gear.kinds.${item.kind}`)}</h2>`;
    const signature = index === items.length - 1 && renderSignature();
    blocks.push(html`<section class="block">${heading}${entry}${signature}</section>`);
    figures.push(...appendixFigures);
    await addProgress(1);
  }

  const appendix =
    figures.length > 0 &&
    html`<section class="appendix">
      <h2>${t('dataTransfer.report.appendix')}</h2>
      ${figures}
    </section>`;
  const styles = getReportStyles(report.paperSize);
  const { markup } = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <title>${t('dataTransfer.report.title')}</title>
        ${styles}
      </head>
      <body>
        ${renderHeader(report)}${renderTotals(report)}${blocks}${appendix}
      </body>
    </html>`;
  if (markup.length > MAX_REPORT_LENGTH)
    throw new TransferError({ key: 'dataTransfer.error.reportTooLarge' });
  return markup;
}
