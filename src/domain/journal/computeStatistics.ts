import type { GearItem } from '@/types/gear';
import type { Photo } from '@/types/photo';
import type { Session } from '@/types/session';

import { getCropFactor, hasFixedLens } from '../gear/optics';
import type { CalendarDate } from '../time/calendarDate';
import {
  addMonths,
  getMonth,
  getMonthRange,
  listMonths,
  type CalendarMonth,
  type DateRange,
} from './calendarMonth';
import { createHistogram, type HistogramBin } from './histogram';
import { getSessionMonth } from './sessionTime';

export const STATISTICS_PERIODS = ['threeMonths', 'twelveMonths', 'allTime'] as const;
export type StatisticsPeriod = (typeof STATISTICS_PERIODS)[number];

const PERIOD_MONTH_COUNTS = { threeMonths: 3, twelveMonths: 12 };
const MIN_KEEPER_RATING = 4;
const ISO_BINS = [100, 200, 400, 800, 1600, 3200, 6400];
const FOCAL_LENGTH_BINS_MM = [16, 24, 35, 50, 85, 135, 200, 400];

interface PhotoCounts {
  photoCount: number;
  ratedCount: number;
  keeperCount: number;
}

export interface LensUsage extends PhotoCounts {
  /** A lens, or a body with a fixed lens. */
  lens: GearItem;
  sessionCount: number;
}

export interface MonthCount {
  month: CalendarMonth;
  sessionCount: number;
}

export interface Statistics extends PhotoCounts {
  /** The filter that lists the sessions which are counted here. */
  dateRange: DateRange;
  sessionCount: number;
  /** Consecutive months, oldest first, empty ones included. */
  months: MonthCount[];
  /** The lenses in use, by sessions and then by photos; the first is the most used. */
  lenses: LensUsage[];
  isoBins: HistogramBin[];
  /** By full-frame equivalent. A photo without one, and without a body that gives one, is left out. */
  focalLengthBins: HistogramBin[];
}

interface MonthWindow {
  firstMonth: CalendarMonth;
  lastMonth: CalendarMonth;
}

interface JournalRecords {
  sessions: readonly Session[];
  photos: readonly Photo[];
  gear: readonly GearItem[];
}

/** Returns the share of rated photos with 4 stars or more, or null when none is rated. */
export function getKeeperRate({ keeperCount, ratedCount }: PhotoCounts): number | null {
  return ratedCount === 0 ? null : keeperCount / ratedCount;
}

function countPhoto(counts: PhotoCounts, rating: number | undefined): void {
  counts.photoCount += 1;
  if (rating === undefined) return;
  counts.ratedCount += 1;
  if (rating >= MIN_KEEPER_RATING) counts.keeperCount += 1;
}

function createLensUsages(gear: readonly GearItem[]): Map<string, LensUsage> {
  const lenses = gear.filter((item) => item.kind === 'lens' || (item.kind === 'body' && hasFixedLens(item)));
  return new Map(
    lenses.map((lens) => [lens.id, { lens, sessionCount: 0, photoCount: 0, ratedCount: 0, keeperCount: 0 }]),
  );
}

/** Leaves out a body whose sensor is unknown, for which `getCropFactor` would assume full frame. */
function listCropFactors(gear: readonly GearItem[]): Map<string, number> {
  const bodies = gear.filter(
    ({ kind, cropFactor, sensorFormat = 'other' }) =>
      kind === 'body' && (cropFactor || sensorFormat !== 'other'),
  );
  return new Map(bodies.map((body) => [body.id, getCropFactor(body)]));
}

/** `monthWindow` is undefined for all time. Adds to the session counts of `usages`. */
function countSessions(
  sessions: readonly Session[],
  monthWindow: MonthWindow | undefined,
  usages: Map<string, LensUsage>,
): Map<CalendarMonth, number> {
  const countsByMonth = new Map<CalendarMonth, number>();
  for (const session of sessions) {
    const month = getSessionMonth(session);
    if (monthWindow && (month < monthWindow.firstMonth || month > monthWindow.lastMonth)) continue;
    countsByMonth.set(month, (countsByMonth.get(month) ?? 0) + 1);
    for (const gearId of session.gearIds) {
      const usage = usages.get(gearId);
      if (usage) usage.sessionCount += 1;
    }
  }
  return countsByMonth;
}

/** Adds to the photo counts of `usages`. */
function countPhotos(
  photos: readonly Photo[],
  cropFactors: Map<string, number>,
  usages: Map<string, LensUsage>,
) {
  const totals = { photoCount: 0, ratedCount: 0, keeperCount: 0 };
  const isoHistogram = createHistogram(ISO_BINS);
  const focalLengthHistogram = createHistogram(FOCAL_LENGTH_BINS_MM);
  for (const { rating, iso, focalMm, focal35Mm, gearIds } of photos) {
    countPhoto(totals, rating);
    let equivalentMm = focal35Mm;
    // An indexed loop, because the interpreter allocates an iterator for each for-of.
    for (let index = 0; index < gearIds.length; index += 1) {
      const gearId = gearIds[index] as string;
      const usage = usages.get(gearId);
      if (usage) countPhoto(usage, rating);
      if (equivalentMm === null && focalMm !== null) {
        const cropFactor = cropFactors.get(gearId);
        if (cropFactor) equivalentMm = focalMm * cropFactor;
      }
    }
    if (iso !== null) isoHistogram.add(iso);
    if (equivalentMm !== null) focalLengthHistogram.add(equivalentMm);
  }
  return { ...totals, isoBins: isoHistogram.bins, focalLengthBins: focalLengthHistogram.bins };
}

function selectPhotos(photos: readonly Photo[], { firstMonth, lastMonth }: MonthWindow): Photo[] {
  const nextMonth = addMonths(lastMonth, 1);
  return photos.filter(({ takenAt }) => takenAt !== null && takenAt >= firstMonth && takenAt < nextMonth);
}

/**
 * A period of 3 or 12 months consists of calendar months, up to that of `today`. Only all time counts undated
 * photos, and sessions that are planned for a later month.
 */
export function computeStatistics(
  records: JournalRecords,
  period: StatisticsPeriod,
  today: CalendarDate,
): Statistics {
  const currentMonth = getMonth(today);
  const monthWindow =
    period === 'allTime'
      ? undefined
      : { firstMonth: addMonths(currentMonth, 1 - PERIOD_MONTH_COUNTS[period]), lastMonth: currentMonth };
  const usages = createLensUsages(records.gear);
  const countsByMonth = countSessions(records.sessions, monthWindow, usages);
  const photos = monthWindow ? selectPhotos(records.photos, monthWindow) : records.photos;
  const photoStatistics = countPhotos(photos, listCropFactors(records.gear), usages);

  const earliestShownMonth =
    monthWindow?.firstMonth ?? addMonths(currentMonth, 1 - PERIOD_MONTH_COUNTS.threeMonths);
  const shownMonths = [earliestShownMonth, currentMonth, ...countsByMonth.keys()].sort();
  const months = listMonths(shownMonths[0] ?? currentMonth, shownMonths.at(-1) ?? currentMonth).map(
    (month) => ({
      month,
      sessionCount: countsByMonth.get(month) ?? 0,
    }),
  );
  return {
    ...photoStatistics,
    dateRange: monthWindow ? getMonthRange(monthWindow.firstMonth, monthWindow.lastMonth) : {},
    sessionCount: months.reduce((sum, { sessionCount }) => sum + sessionCount, 0),
    months,
    lenses: [...usages.values()]
      .filter(({ sessionCount, photoCount }) => sessionCount + photoCount > 0)
      .sort((left, right) => right.sessionCount - left.sessionCount || right.photoCount - left.photoCount),
  };
}
