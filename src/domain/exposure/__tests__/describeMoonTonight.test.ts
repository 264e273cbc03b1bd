import { translateMessage } from '@/i18n';

import { describeMoonTonight } from '../describeMoonTonight';

const LISBON = { lat: 38.72, lon: -9.14 };
const LONDON = { lat: 51.5, lon: -0.13 };

test.each([
  [LISBON, '2027-08-02T18:00Z', /^Tonight the Moon is only \d% lit$/],
  [LISBON, '2027-08-10T18:00Z', /^Tonight the Moon sets at 01:\d\d$/],
  [LISBON, '2027-08-17T18:00Z', /^Tonight the Moon stays up, 100% lit$/],
  [LISBON, '2027-08-26T18:00Z', /^Tonight the Moon rises at 01:\d\d$/],
  [LONDON, '2027-06-21T18:00Z', /^No full darkness tonight$/],
])('at %j on %s the title matches %p', (coordinates, isoTime, expectedTitle) => {
  const note = describeMoonTonight(coordinates, Date.parse(isoTime), {
    timeZone: 'Europe/Lisbon',
    uses24HourClock: true,
  });
  expect(translateMessage(note.title)).toMatch(expectedTitle);
});
