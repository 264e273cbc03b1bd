export interface DeviceLocale {
  /** BCP 47 tag, such as `en-GB`. */
  languageTag: string;
  /** ISO 3166 code, such as `GB`. */
  regionCode: string | null;
  decimalSeparator: '.' | ',';
  currency: string;
  temperatureUnit: 'celsius' | 'fahrenheit';
  distanceUnit: 'metric' | 'imperial';
  uses24HourClock: boolean;
}
