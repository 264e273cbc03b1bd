import type { Session } from '@/types/session';

import {
  createBodyFixture,
  createLensFixture,
  createPhotoFixture,
  createRequestFixture,
  createSessionFixture,
} from '../../../../test/fixtures/records';
import {
  createNewSessionValues,
  findPhotoCoordinates,
  type NewSessionContext,
} from '../createNewSessionValues';
import {
  applyLocation,
  createSessionFields,
  createSessionSchema,
  createSessionValues,
  findSessionChanges,
  type SessionValues,
} from '../sessionForm';
import { computeSessionLight } from '../sessionLight';
import { addLinks, selectCoverPhoto } from '../sessionLinks';
import { createBlankWeatherValues } from '../weatherForm';

const METRIC = { temperatureUnit: 'celsius', distanceUnit: 'metric' } as const;
const IMPERIAL = { temperatureUnit: 'fahrenheit', distanceUnit: 'imperial' } as const;
const TOKYO = { label: 'Tokyo', lat: 35.68, lon: 139.69, timeZone: 'Asia/Tokyo' };
const body = createBodyFixture();
const lens = createLensFixture();

function createValues(overrides: Partial<NewSessionContext> = {}): SessionValues {
  return createNewSessionValues({
    now: Date.parse('2027-08-06T18:23:40Z'),
    deviceTimeZone: 'Europe/Lisbon',
    units: METRIC,
    sessions: [],
    gearById: new Map([body, lens].map((item) => [item.id, item])),
    assistantGearIds: [],
    photos: [],
    sheetIds: [],
    ...overrides,
  });
}

function parseValues(values: SessionValues) {
  return createSessionSchema(values.typedWeather, '.').safeParse(values);
}

function toFields(values: SessionValues, stored?: Session['weather']) {
  return createSessionFields(createSessionSchema(values.typedWeather, '.').parse(values), {
    forecast: undefined,
    stored,
  });
}

describe('a new session', () => {
  test("takes the latest session's gear, without deleted items", () => {
    const sessions = [
      createSessionFixture({ gearIds: [body.id] }),
      createSessionFixture({ gearIds: [lens.id, 'deleted'] }),
    ];
    expect(createValues({ sessions }).gearIds).toEqual([lens.id]);
  });

  test("takes the assistant's gear when it is the first", () => {
    expect(createValues({ assistantGearIds: [body.id] }).gearIds).toEqual([body.id]);
  });

  test("takes the subject and the gear of a sheet's request", () => {
    const request = createRequestFixture({ subject: 'wildlife', bodyId: body.id, lensId: lens.id });
    expect(createValues({ request })).toMatchObject({ genre: 'wildlife', gearIds: [body.id, lens.id] });
  });

  test('takes the time of its earliest validly dated photo', () => {
    const photos = ['2027-03-02T09:00:00', '0000-00-00T00:00:00', null, '2027-03-01T17:45:10'].map(
      (takenAt) => createPhotoFixture({ takenAt }),
    );
    expect(createValues({ photos })).toMatchObject({ date: '2027-03-01', time: '17:45' });
  });

  test('takes the position of the first photo that has one', () => {
    expect(findPhotoCoordinates([createPhotoFixture(), createPhotoFixture({ lat: 0, lon: 12 })])).toEqual({
      lat: 0,
      lon: 12,
    });
  });

  test('without a title is named after its genre and place', () => {
    expect(toFields({ ...applyLocation(createValues(), TOKYO), title: '  ' }).title).toBe(
      'Landscape · Tokyo',
    );
  });
});

describe('moving to another time zone', () => {
  test('keeps the instant of an automatic time', () => {
    expect(applyLocation(createValues(), TOKYO)).toMatchObject({ date: '2027-08-07', time: '03:23' });
  });

  test("keeps the clock reading of a photo's time", () => {
    const photos = [createPhotoFixture({ takenAt: '2027-03-01T17:45:00' })];
    expect(toFields(applyLocation(createValues({ photos }), TOKYO)).startAt).toBe(
      Date.parse('2027-03-01T17:45+09:00'),
    );
  });
});

describe('typed input', () => {
  function typeWeather(fields: Partial<SessionValues['typedWeather']>): SessionValues {
    return {
      ...createValues(),
      weatherSource: 'typed',
      typedWeather: { ...createBlankWeatherValues(METRIC), ...fields },
    };
  }

  test('imperial weather is stored in metric units', () => {
    const { weather } = toFields(typeWeather({ ...IMPERIAL, temperature: '-40', wind: '10' }));
    expect(weather).toMatchObject({ tempC: -40, windKmh: expect.closeTo(16.09), cloudCoverPct: null });
  });

  test('blank weather stores no snapshot', () => {
    expect(toFields(typeWeather({})).weather).toBeUndefined();
  });

  test('cloud cover above 100 is refused', () => {
    expect(parseValues(typeWeather({ cloudCover: '101' })).error?.issues).toMatchObject([
      { message: 'Enter 100 or less.' },
    ]);
  });

  test('a year outside the supported range is refused', () => {
    expect(parseValues({ ...createValues(), date: '0202-08-06' }).error?.issues).toMatchObject([
      { message: 'Choose a year from 1800 to 2999.' },
    ]);
  });
});

describe('editing', () => {
  test('a new title changes nothing else, even in a repeated hour', () => {
    const session = createSessionFixture({ startAt: Date.parse('2027-10-31T01:30:45Z') });
    const fields = toFields({ ...createSessionValues(session, METRIC), title: 'Renamed' });
    expect(Object.keys(findSessionChanges(session, fields, session))).toEqual(['title']);
  });

  test('edited links keep those that were added and removed while the editor was open', () => {
    const session = createSessionFixture({ photoIds: ['kept', 'removedHere', 'removedBySync'] });
    const photoIds = ['kept', 'removedBySync', 'addedHere'];
    const fields = toFields({ ...createSessionValues(session, METRIC), photoIds });
    const latestSession = { ...session, photoIds: ['kept', 'removedHere', 'addedBySync'] };
    expect(findSessionChanges(session, fields, latestSession)).toEqual({
      photoIds: ['kept', 'addedHere', 'addedBySync'],
    });
  });

  test('a cleared rating is a change', () => {
    const session = createSessionFixture({ rating: 4 });
    const fields = toFields({ ...createSessionValues(session, METRIC), rating: null });
    expect(findSessionChanges(session, fields, session)).toStrictEqual({ rating: undefined });
  });
});

describe('links', () => {
  test('attaching a photo again adds neither it nor its gear twice', () => {
    const photo = createPhotoFixture({ gearIds: [body.id, lens.id] });
    const session = createSessionFixture({ photoIds: [photo.id], gearIds: [body.id] });
    expect(addLinks(session, [photo], [])).toEqual({
      photoIds: [photo.id],
      sheetIds: [],
      gearIds: [body.id, lens.id],
    });
  });

  test('the cover is the best-rated photo that has a thumbnail', () => {
    const expected = createPhotoFixture({ thumbnailKey: 'b', rating: 4 });
    expect(
      selectCoverPhoto([
        createPhotoFixture({ thumbnailKey: 'a' }),
        createPhotoFixture({ rating: 5 }),
        expected,
      ]),
    ).toBe(expected);
  });
});

describe('light', () => {
  test('the equinox sun at noon is 90° minus the latitude high', () => {
    const { sunPosition } = computeSessionLight({ lat: 50, lon: 0 }, Date.parse('2027-03-20T12:07Z'));
    expect(sunPosition).toMatchObject({ key: 'journal.light.aboveHorizon', params: { degrees: 40 } });
  });

  test('the equinox sun at midnight is as far below the horizon', () => {
    const { sunPosition } = computeSessionLight({ lat: 50, lon: 0 }, Date.parse('2027-03-21T00:07Z'));
    expect(sunPosition).toMatchObject({ key: 'journal.light.belowHorizon', params: { degrees: 40 } });
  });
});
