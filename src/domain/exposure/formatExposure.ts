import type { CameraSettings } from '@/types/sheet';

const MISSING_VALUE = '—';
const MINUS_SIGN = '−';

/** Cameras show a fraction below this duration and seconds from it. */
const MIN_DECIMAL_SHUTTER_S = 0.3;

type NullableExposure = { [Key in 'shutterS' | 'aperture' | 'iso']: CameraSettings[Key] | null };

function formatDecimal(value: number, fractionDigits: number): string {
  return String(Number(value.toFixed(fractionDigits)));
}

function formatFraction(shutterS: number): string {
  return `1/${Math.round(1 / shutterS)}`;
}

function formatTime(shutterS: number, minuteUnit: string, secondUnit: string): string {
  if (shutterS < 59.5) return `${formatDecimal(shutterS, shutterS < 10 ? 1 : 0)}${secondUnit}`;
  const totalSeconds = Math.round(shutterS);
  const seconds = totalSeconds % 60;
  const minutesText = `${Math.floor(totalSeconds / 60)}${minuteUnit}`;
  return seconds === 0 ? minutesText.trimEnd() : `${minutesText}${seconds}${secondUnit}`;
}

/** As a camera displays it: `1/250`, `20″`, `2′40″`. */
export function formatShutterSpeed(shutterS: number | null): string {
  if (shutterS === null) return MISSING_VALUE;
  return shutterS < MIN_DECIMAL_SHUTTER_S ? formatFraction(shutterS) : formatTime(shutterS, '′', '″');
}

/** With units, for sentences and rows: `1/250 s`, `20 s`, `2 min 40 s`. */
export function formatShutterDuration(shutterS: number | null): string {
  if (shutterS === null) return MISSING_VALUE;
  return shutterS < MIN_DECIMAL_SHUTTER_S
    ? `${formatFraction(shutterS)} s`
    : formatTime(shutterS, ' min ', ' s');
}

export function formatAperture(aperture: number | null): string {
  return aperture === null ? MISSING_VALUE : `f/${formatDecimal(aperture, aperture < 1 ? 2 : 1)}`;
}

export function formatIso(iso: number | null): string {
  return iso === null ? MISSING_VALUE : String(Math.round(iso));
}

/** `+0.7 EV`, `−1 EV`, `0 EV`. */
export function formatCompensation(expComp: number | null): string {
  if (expComp === null) return MISSING_VALUE;
  const magnitude = formatDecimal(Math.abs(expComp), 1);
  if (magnitude === '0') return '0 EV';
  return `${expComp > 0 ? '+' : MINUS_SIGN}${magnitude} EV`;
}

/** One decimal, without a unit: `14.0`, `−6.5`. */
export function formatEv(ev: number): string {
  const magnitude = Math.abs(ev).toFixed(1);
  return ev < 0 && magnitude !== '0.0' ? `${MINUS_SIGN}${magnitude}` : magnitude;
}

export function formatWhiteBalance(whiteBalanceK: number | null): string {
  return whiteBalanceK === null ? MISSING_VALUE : `${whiteBalanceK} K`;
}

/** `1/250 · f/8 · ISO 100`. */
export function formatExposureSummary({ shutterS, aperture, iso }: NullableExposure): string {
  return `${formatShutterSpeed(shutterS)} · ${formatAperture(aperture)} · ISO ${formatIso(iso)}`;
}

/** The filter factor as makers print it: `ND8`, `ND64`, `ND1000`. */
export function formatNdFilter(ndStops: number): string {
  const factor = ndStops < 10 ? 2 ** ndStops : 1000 * 2 ** (ndStops - 10);
  return `ND${Math.round(factor)}`;
}

/** Whole degrees: `14°`, `−5°`. */
export function formatElevation(elevationDeg: number): string {
  const roundedDeg = Math.round(elevationDeg);
  return `${roundedDeg < 0 ? MINUS_SIGN : ''}${Math.abs(roundedDeg)}°`;
}
