import { getCalendars, getLocales, type Calendar, type Locale } from 'expo-localization';

import { readDeviceLocale } from '../readDeviceLocale';
import { readDeviceTimeZone } from '../readDeviceTimeZone';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn(), getLocales: jest.fn() }));

const GERMAN_LOCALE: Partial<Locale> = {
  languageTag: 'de-DE',
  regionCode: 'DE',
  decimalSeparator: ',',
  currencyCode: 'EUR',
  temperatureUnit: 'celsius',
  measurementSystem: 'metric',
};

function mockLocale(overrides: Partial<Locale> = {}) {
  jest.mocked(getLocales).mockReturnValue([{ ...GERMAN_LOCALE, ...overrides } as Locale]);
}

function mockCalendar(calendar: Partial<Calendar>) {
  jest.mocked(getCalendars).mockReturnValue([calendar as Calendar]);
}

afterEach(() => jest.restoreAllMocks());

describe('readDeviceLocale', () => {
  beforeEach(() => mockCalendar({ uses24hourClock: false }));

  it("reads the device's formats and units", () => {
    mockLocale();
    expect(readDeviceLocale()).toEqual({
      languageTag: 'de-DE',
      regionCode: 'DE',
      decimalSeparator: ',',
      currency: 'EUR',
      temperatureUnit: 'celsius',
      distanceUnit: 'metric',
      uses24HourClock: false,
    });
  });

  it.each(['us', 'uk'] as const)('uses miles in the %s measurement system', (measurementSystem) => {
    mockLocale({ measurementSystem });
    expect(readDeviceLocale().distanceUnit).toBe('imperial');
  });

  it('has a default for each nullable field', () => {
    mockLocale({
      decimalSeparator: null,
      currencyCode: null,
      temperatureUnit: null,
      measurementSystem: null,
    });
    mockCalendar({ uses24hourClock: null });
    expect(readDeviceLocale()).toMatchObject({
      decimalSeparator: '.',
      currency: 'USD',
      temperatureUnit: 'celsius',
      distanceUnit: 'metric',
      uses24HourClock: true,
    });
  });
});

describe('readDeviceTimeZone', () => {
  it('returns a supported zone unchanged', () => {
    mockCalendar({ timeZone: 'Asia/Tokyo' });
    expect(readDeviceTimeZone()).toBe('Asia/Tokyo');
  });

  it.each([
    ['Unknown/Zone', 480, 'Etc/GMT+8'],
    ['Unknown/Zone', -780, 'Etc/GMT-13'],
    [null, -60, 'Etc/GMT-1'],
  ])('replaces %s at %i minutes behind UTC with %s', (timeZone, offsetMinutes, expectedTimeZone) => {
    mockCalendar({ timeZone });
    jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(offsetMinutes);
    expect(readDeviceTimeZone()).toBe(expectedTimeZone);
  });
});
