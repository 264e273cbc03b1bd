import { clamp } from '../math/clamp';
import { DAY_MS, HOUR_MS } from './durations';

type OffsetReader = (time: number) => number;

/**
 * Hermes on iOS accepts only the names in `NSTimeZone.knownTimeZoneNames`, which lacks some current IANA
 * names. Each maps to its former name, or to a zone with the same present rules.
 */
const EQUIVALENT_TIME_ZONES: Record<string, string> = {
  'Africa/Asmara': 'Africa/Nairobi',
  'America/Ciudad_Juarez': 'America/Denver',
  'America/Coyhaique': 'America/Punta_Arenas',
  'America/Nuuk': 'America/Godthab',
  'Asia/Ho_Chi_Minh': 'Asia/Saigon',
  'Asia/Kathmandu': 'Asia/Katmandu',
  'Asia/Kolkata': 'Asia/Calcutta',
  'Asia/Yangon': 'Asia/Rangoon',
  'Atlantic/Faroe': 'Atlantic/Faeroe',
  'Europe/Kyiv': 'Europe/Kiev',
  'Pacific/Chuuk': 'Pacific/Truk',
  'Pacific/Kanton': 'Pacific/Enderbury',
  'Pacific/Pohnpei': 'Pacific/Ponape',
};

/** UTC and the nautical zones. By POSIX convention, `Etc/GMT+5` is 5 hours behind UTC. */
const FIXED_TIME_ZONE_PATTERN = /^(?:(?:Etc\/)?(?:UTC|GMT)|Etc\/GMT([+-](?:\d|1[0-4])))$/;

/** Lookups are clamped to this range, because platforms disagree about eras and the Julian calendar. */
const MIN_LOOKUP_DAY_INDEX = Date.UTC(1800, 0, 1) / DAY_MS;
const MAX_LOOKUP_DAY_INDEX = Date.UTC(9999, 0, 1) / DAY_MS;

const offsetReaders = new Map<string, OffsetReader | null>();

/** Returns null when the platform rejects `timeZone`. */
function createFormatter(timeZone: string): Intl.DateTimeFormat | null {
  try {
    // Numeric en-US fields only: formatToParts on iOS splits any other text at its punctuation.
    return new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
      second: 'numeric',
    });
  } catch {
    return null;
  }
}

function readOffsetMs(formatter: Intl.DateTimeFormat, time: number): number {
  const date = new Date(time);
  const parts = formatter.formatToParts(date);
  const getField = (type: Intl.DateTimeFormatPartTypes) =>
    Number(parts.find((part) => part.type === type)?.value);
  const wallClockTime = Date.UTC(
    getField('year'),
    getField('month') - 1,
    getField('day'),
    // With hour12: false, en-US formats midnight as hour 24.
    getField('hour') % 24,
    getField('minute'),
    getField('second'),
    date.getUTCMilliseconds(),
  );
  return wallClockTime - date.getTime();
}

/** Each Intl call crosses into native code on Hermes, so the offset at each UTC midnight is cached. */
function createCachedReader(formatter: Intl.DateTimeFormat): OffsetReader {
  const midnightOffsets = new Map<number, number>();

  function getMidnightOffsetMs(dayIndex: number): number {
    const lookupIndex = clamp(dayIndex, MIN_LOOKUP_DAY_INDEX, MAX_LOOKUP_DAY_INDEX);
    const offsetMs = midnightOffsets.get(lookupIndex) ?? readOffsetMs(formatter, lookupIndex * DAY_MS);
    midnightOffsets.set(lookupIndex, offsetMs);
    return offsetMs;
  }

  return (time) => {
    const dayIndex = Math.floor(time / DAY_MS);
    const offsetMs = getMidnightOffsetMs(dayIndex);
    const hasTransition = offsetMs !== getMidnightOffsetMs(dayIndex + 1);
    return hasTransition ? readOffsetMs(formatter, time) : offsetMs;
  };
}

function createOffsetReader(timeZone: string): OffsetReader | null {
  const fixedZoneMatch = FIXED_TIME_ZONE_PATTERN.exec(timeZone);
  if (fixedZoneMatch) {
    const hoursBehindUtc = Number(fixedZoneMatch[1] ?? 0);
    return () => (hoursBehindUtc === 0 ? 0 : -hoursBehindUtc * HOUR_MS);
  }
  const formatter = createFormatter(timeZone) ?? createFormatter(EQUIVALENT_TIME_ZONES[timeZone] ?? timeZone);
  return formatter && createCachedReader(formatter);
}

function getOffsetReader(timeZone: string): OffsetReader | null {
  if (!offsetReaders.has(timeZone)) offsetReaders.set(timeZone, createOffsetReader(timeZone));
  return offsetReaders.get(timeZone) ?? null;
}

export function isTimeZoneSupported(timeZone: string): boolean {
  return getOffsetReader(timeZone) !== null;
}

/** Returns local time minus UTC in `timeZone` at `time`. */
export function getUtcOffsetMs(time: number, timeZone: string): number {
  const getOffsetMs = getOffsetReader(timeZone);
  if (!getOffsetMs) throw new RangeError(`timeZone must be a supported IANA name, got "${timeZone}"`);
  return getOffsetMs(time);
}

/** Compares two zone names. A phone can report the former name of a renamed zone. */
export function isSameTimeZone(leftTimeZone: string, rightTimeZone: string): boolean {
  const getComparableName = (timeZone: string) => EQUIVALENT_TIME_ZONES[timeZone] ?? timeZone;
  return getComparableName(leftTimeZone) === getComparableName(rightTimeZone);
}
