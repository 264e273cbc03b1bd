/** Bundled instead of read from Intl, whose abbreviations differ between iOS and Android. */
export const calendarNames = {
  months: {
    long: 'January February March April May June July August September October November December'.split(' '),
    short: 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' '),
    narrow: 'J F M A M J J A S O N D'.split(' '),
  },
  weekdays: {
    long: 'Sunday Monday Tuesday Wednesday Thursday Friday Saturday'.split(' '),
    short: 'Sun Mon Tue Wed Thu Fri Sat'.split(' '),
    narrow: 'S M T W T F S'.split(' '),
  },
  beforeNoon: 'am',
  afterNoon: 'pm',
};
