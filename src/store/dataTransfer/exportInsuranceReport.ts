import {
  type InsuranceReportOptions,
  renderInsuranceReport,
} from '@/domain/backup/insurance/renderInsuranceReport';
import { planReportImages, type ReportImageRequest } from '@/domain/backup/insurance/reportImages';
import { createProgressCounter, type ReportProgress, scaleProgress } from '@/domain/backup/progress';
import { getLocalDate } from '@/domain/time/timeZone';
import type { Services } from '@/services/Services';

import { getRecordDatabase } from '../records/RecordDatabase';
import { type ExportResult, getExportFileName } from './exportFiles';

const JPEG_QUALITY = 0.6;
const IMAGES_END = 0.7;
/** The printer reports no progress. */
const RENDERING_END = 0.8;

/** Resolves to null for a file that this device lacks or cannot decode; the result counts those. */
async function encodeImage(
  { mediaStore, imageResizer, documents }: Services,
  { key, maxSizePx }: ReportImageRequest,
): Promise<string | null> {
  const uri = await mediaStore.get(key);
  if (uri === null) return null;
  const resizedImage = await imageResizer
    .resizeToJpeg(uri, { maxSizePx, quality: JPEG_QUALITY })
    .catch(() => null);
  if (!resizedImage) return null;
  try {
    return await documents.readBase64(resizedImage.uri);
  } finally {
    await documents.removeTemporaryFile(resizedImage.uri);
  }
}

export async function exportInsuranceReport(
  services: Services,
  options: InsuranceReportOptions,
  reportProgress: ReportProgress,
): Promise<ExportResult> {
  const { clock, documents, locale, printer } = services;
  const requests = planReportImages(options.items);
  const addImageProgress = createProgressCounter(
    scaleProgress(reportProgress, 0, IMAGES_END),
    requests.length,
  );
  const base64ImagesByKey = new Map<string, string>();
  let missingImageCount = 0;
  for (const request of requests) {
    const base64 = await encodeImage(services, request);
    if (base64 === null) missingImageCount += 1;
    else base64ImagesByKey.set(request.key, base64);
    await addImageProgress(1);
  }

  const date = getLocalDate(clock.now(), clock.getTimeZone());
  const html = await renderInsuranceReport(
    { ...options, date, languageTag: locale.languageTag, base64ImagesByKey },
    scaleProgress(reportProgress, IMAGES_END, RENDERING_END),
  );
  const pdfUri = await printer.printToPdf(html, options.paperSize);
  try {
    // A print job cannot be interrupted, so a cancellation takes effect here.
    await reportProgress(1);
    const file = await documents.moveToExportFile(pdfUri, getExportFileName(services, 'pdf'), 'pdf');
    const { unreadableCount } = getRecordDatabase(services).store.getState().gear;
    return { file, missingImageCount, unreadableCount };
  } finally {
    await documents.removeTemporaryFile(pdfUri);
  }
}
