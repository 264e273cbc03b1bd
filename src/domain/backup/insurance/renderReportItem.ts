import { formatMoney } from '@/domain/gear/formatMoney';
import { formatGearName } from '@/domain/gear/gearNames';
import { formatDate } from '@/domain/time/formatDate';
import { t } from '@/i18n';
import type { GearItem } from '@/types/gear';

import { html, type Html } from './html';
import { INLINE_PHOTO_COUNT } from './reportImages';

const MISSING_VALUE = '—';

export interface ReportItemContext {
  languageTag: string;
  /** JPEG data by `MediaStore` key. An absent key is left out of the report. */
  base64ImagesByKey: ReadonlyMap<string, string>;
}

export interface RenderedItem {
  entry: Html;
  appendixFigures: Html[];
}

export function hasSerialNumber({ serial }: GearItem): boolean {
  return Boolean(serial?.trim());
}

export function renderField(label: string, value: string | Html | undefined, className = ''): Html {
  return html`<div class="${className}">
    <dt>${label}</dt>
    <dd>${value || MISSING_VALUE}</dd>
  </div>`;
}

function renderImages(keys: readonly string[], { base64ImagesByKey }: ReportItemContext): Html[] {
  return keys.flatMap((key) => {
    const base64 = base64ImagesByKey.get(key);
    // Base64 has no character that needs escaping.
    return base64 === undefined ? [] : [{ markup: `<img alt="" src="data:image/jpeg;base64,${base64}">` }];
  });
}

function renderPurchaseFields(item: GearItem, languageTag: string): Html[] {
  const formatAmount = (amount?: number) =>
    amount === undefined ? undefined : formatMoney(amount, item.currency, languageTag);
  const serial = hasSerialNumber(item)
    ? html`<span class="serial">${item.serial ?? ''}</span>`
    : t('dataTransfer.report.noSerial');
  return [
    renderField(t('gear.field.serial'), serial, 'wide'),
    renderField(t('gear.field.purchaseDate'), item.purchaseDate && formatDate(item.purchaseDate)),
    renderField(t('gear.field.seller'), item.seller, 'wide'),
    renderField(t('gear.field.purchasePrice'), formatAmount(item.purchasePrice)),
    renderField(t('gear.field.currentValue'), formatAmount(item.currentValue)),
  ];
}

function describeItem(item: GearItem, receiptCount: number, extraPhotoCount: number): string {
  const { kind, mount, condition } = item;
  return [
    t(`dataTransfer.gear.kind.${kind}`),
    mount,
    condition && `${t('gear.field.condition')}: ${t(`gear.condition.${condition}`)}`,
    receiptCount > 0 && t('dataTransfer.report.receiptsInAppendix', { count: receiptCount }),
    extraPhotoCount > 0 && t('dataTransfer.report.photosInAppendix', { count: extraPhotoCount }),
  ]
    .filter(Boolean)
    .join(' · ');
}

export function renderReportItem(
  item: GearItem,
  itemNumber: number,
  context: ReportItemContext,
): RenderedItem {
  const name = formatGearName(item);
  const photos = renderImages(item.photos, context);
  const extraPhotos = photos.slice(INLINE_PHOTO_COUNT);
  const receipts = renderImages(item.receipts, context);

  function renderFigures(images: readonly Html[], captionKey: 'receiptCaption' | 'photoCaption'): Html[] {
    return images.map(
      (image) =>
        html`<figure class="block">
          <figcaption><b>${t(`dataTransfer.report.${captionKey}`, { itemNumber })}</b> ${name}</figcaption>
          ${image}
        </figure>`,
    );
  }

  return {
    entry: html`<article class="item">
      <div class="number">${itemNumber}</div>
      <div class="details">
        <h3>${name}</h3>
        <p class="secondary">${describeItem(item, receipts.length, extraPhotos.length)}</p>
        <dl>${renderPurchaseFields(item, context.languageTag)}</dl>
        ${photos.length > 0 && html`<div class="photos">${photos.slice(0, INLINE_PHOTO_COUNT)}</div>`}
      </div>
    </article>`,
    appendixFigures: [
      ...renderFigures(receipts, 'receiptCaption'),
      ...renderFigures(extraPhotos, 'photoCaption'),
    ],
  };
}
