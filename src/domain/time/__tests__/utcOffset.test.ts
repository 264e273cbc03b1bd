import { HOUR_MS } from '../durations';
import { getUtcOffsetMs, isSameTimeZone, isTimeZoneSupported } from '../utcOffset';

const JANUARY_TIME = Date.parse('2027-01-15T12:00:00Z');

/** Makes Intl throw for `rejectedNames`, as Hermes on iOS does for names that the system does not list. */
function rejectTimeZoneNames(...rejectedNames: string[]): void {
  const { DateTimeFormat } = Intl;
  jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locales, options) => {
    if (rejectedNames.includes(options?.timeZone ?? '')) throw new RangeError('Incorrect timeZone');
    return new DateTimeFormat(locales, options);
  });
}

afterEach(() => jest.restoreAllMocks());

describe('with an Intl that rejects a zone name', () => {
  test.each([
    ['Asia/Kolkata', 5.5],
    ['Asia/Kathmandu', 5.75],
    ['Europe/Kyiv', 2],
    ['Etc/GMT+8', -8],
    ['UTC', 0],
  ])('%s still has an offset of %d hours', (timeZone, expectedHourCount) => {
    rejectTimeZoneNames(timeZone);
    expect(getUtcOffsetMs(JANUARY_TIME, timeZone)).toBe(expectedHourCount * HOUR_MS);
  });

  test('a zone without an equivalent is reported as unsupported', () => {
    rejectTimeZoneNames('Antarctica/Troll');
    expect(isTimeZoneSupported('Antarctica/Troll')).toBe(false);
  });
});

test('the error for an unknown zone names it', () => {
  expect(() => getUtcOffsetMs(JANUARY_TIME, 'Mars/Olympus')).toThrow('got "Mars/Olympus"');
});

test('the largest storable timestamp has an offset', () => {
  expect(getUtcOffsetMs(8.64e15, 'Asia/Tokyo')).toBe(9 * HOUR_MS);
});

test('later lookups on the same day do not call Intl', () => {
  getUtcOffsetMs(JANUARY_TIME, 'Europe/Paris');
  const formatToParts = jest.spyOn(Intl.DateTimeFormat.prototype, 'formatToParts');
  getUtcOffsetMs(JANUARY_TIME + HOUR_MS, 'Europe/Paris');
  expect(formatToParts).not.toHaveBeenCalled();
});

test.each([
  ['Asia/Kolkata', 'Asia/Calcutta', true],
  ['Europe/Lisbon', 'Europe/London', false],
])('whether %s and %s are the same zone is %s', (leftTimeZone, rightTimeZone, expected) => {
  expect(isSameTimeZone(leftTimeZone, rightTimeZone)).toBe(expected);
});
