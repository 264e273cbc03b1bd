import { getCalendars, getLocales } from 'expo-localization';

import type { DeviceLocale } from '../DeviceLocale';

export function readDeviceLocale(): DeviceLocale {
  const [locale] = getLocales();
  const [calendar] = getCalendars();
  return {
    languageTag: locale.languageTag,
    regionCode: locale.regionCode,
    decimalSeparator: locale.decimalSeparator === ',' ? ',' : '.',
    currency: locale.currencyCode ?? 'USD',
    temperatureUnit: locale.temperatureUnit ?? 'celsius',
    distanceUnit:
      locale.measurementSystem === 'us' || locale.measurementSystem === 'uk' ? 'imperial' : 'metric',
    uses24HourClock: calendar.uses24hourClock ?? true,
  };
}
