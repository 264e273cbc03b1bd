import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { LISBON, parseLocalTime, REYKJAVIK, TROMSO } from '@/domain/sky/__tests__/skyFixtures';
import * as elevationProfile from '@/domain/sky/elevationProfile';
import type { ObserverLocation } from '@/domain/sky/solarDay';
import { MINUTE_MS } from '@/domain/time/durations';
import { selectLocation } from '@/store/locations/locationSelectionStore';

import { createFakeServices, type FakeServices } from '../../../../dev/fakes/createFakeServices';
import { createBodyFixture, createLensFixture } from '../../../../test/fixtures/records';
import { advanceTimers, pickDateTime, press, renderApp } from '../../../../test/renderApp';

type HomeOptions = Parameters<typeof renderApp>[1] & { location?: ObserverLocation; localTime?: string };

async function renderHome(options: HomeOptions = {}) {
  const { location = LISBON, localTime = '2027-08-06 19:23', services = createFakeServices() } = options;
  services.clock.time = parseLocalTime(location, localTime);
  await selectLocation(services, { ...location, label: 'Viewpoint' });
  return renderApp('/', { ...options, services });
}

async function passOneMinute({ clock }: FakeServices) {
  clock.advance(MINUTE_MS);
  await advanceTimers(MINUTE_MS);
}

async function enterForegroundAt({ clock, appState }: FakeServices, localTime: string) {
  clock.time = parseLocalTime(LISBON, localTime);
  act(() => appState.enterForeground());
  await advanceTimers();
}

/** Drags to the middle of the curve, which is solar noon. */
async function scrubToNoon() {
  fireEvent(screen.getByRole('slider'), 'layout', { nativeEvent: { layout: { width: 390 } } });
  await advanceTimers();
  act(() => fireGestureHandler(getByGestureTestId('sun-curve-pan'), [{ x: 100 }, { x: 150 }, { x: 195 }]));
}

afterEach(() => jest.restoreAllMocks());

describe('the countdown', () => {
  it('leads with the next golden hour and the bearing of the sunset', async () => {
    await renderHome();
    expect(screen.getByText('42 min')).toBeOnTheScreen();
    expect(screen.getByText('20:05–21:00 · sun sets at 292° WNW')).toBeOnTheScreen();
  });

  it('ticks each minute', async () => {
    const { services } = await renderHome();
    await passOneMinute(services);
    expect(screen.getByText('41 min')).toBeOnTheScreen();
  });

  it('catches up on return to the foreground', async () => {
    const { services } = await renderHome();
    await enterForegroundAt(services, '2027-08-06 21:04');
    expect(screen.getByText('Blue hour ends in')).toBeOnTheScreen();
  });

  it('searches for no event on a tick or a scrub', async () => {
    const createProfile = jest.spyOn(elevationProfile, 'createElevationProfile');
    const { services } = await renderHome();
    expect(createProfile).toHaveBeenCalled();
    createProfile.mockClear();

    await passOneMinute(services);
    await scrubToNoon();
    expect(createProfile).not.toHaveBeenCalled();
  });
});

describe('the sun curve', () => {
  it('shows the time, elevation and bearing under a dragging finger', async () => {
    await renderHome();
    await scrubToNoon();
    expect(screen.getByText('13:45')).toBeOnTheScreen();
    expect(screen.getByText('Sun 68° high · 182° S')).toBeOnTheScreen();
  });

  it('returns to the countdown with Now', async () => {
    await renderHome();
    await scrubToNoon();
    await press('Back to now');
    expect(screen.getByText('42 min')).toBeOnTheScreen();
  });

  it('steps by half an hour for a screen reader', async () => {
    await renderHome();
    fireEvent(screen.getByRole('slider'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });
    expect(screen.getByRole('slider')).toHaveAccessibilityValue({ text: /^19:55, Daylight, Sun 8° high/ });
  });
});

describe('the date', () => {
  it('rolls over at midnight', async () => {
    const { services } = await renderHome({ localTime: '2027-08-06 23:59' });
    await passOneMinute(services);
    expect(screen.getByRole('button', { name: 'Change date, Saturday 7 August 2027' })).toBeOnTheScreen();
  });

  it('changes through the week strip', async () => {
    await renderHome();
    await press(/^Change date/);
    await press('Next week');
    await press('Sunday 15 August 2027');
    expect(screen.getByText('Sunset 20:31')).toBeOnTheScreen();
  });

  it('changes through the date picker', async () => {
    await renderHome();
    await press(/^Change date/);
    await pickDateTime('Pick a date', '2027-12-21');
    expect(screen.getByText('Sunset 17:18')).toBeOnTheScreen();
  });

  it('follows the clock again after Today', async () => {
    const { services } = await renderHome();
    await press(/^Change date/);
    await press('Next week');
    await press('Today');
    await enterForegroundAt(services, '2027-08-07 09:00');
    expect(screen.getByRole('button', { name: 'Change date, Saturday 7 August 2027' })).toBeOnTheScreen();
  });
});

describe('time zones', () => {
  it('plans Tokyo in its own date and time from a phone set to Los Angeles', async () => {
    const services = createFakeServices();
    services.clock.timeZone = 'America/Los_Angeles';
    const location = { lat: 35.69, lon: 139.69, timeZone: 'Asia/Tokyo' };
    await renderHome({ services, location, localTime: '2027-08-07 09:00' });

    expect(screen.getByText('Sat 7 Aug')).toBeOnTheScreen();
    expect(screen.getByText('Sunrise 04:53')).toBeOnTheScreen();
    expect(screen.getByText('Times in Tokyo (UTC+9)')).toBeOnTheScreen();
  });

  it("does not name the phone's own zone", async () => {
    await renderHome();
    expect(screen.queryByText(/^Times in/)).toBeNull();
  });

  it('follows the 12-hour preference', async () => {
    await renderHome({ preferences: { uses24HourClock: false } });
    expect(screen.getByText('Sunset 8:42 pm')).toBeOnTheScreen();
  });
});

it.each([
  ['today', [], 7],
  ['a planned date', [/^Change date/, 'Next week'], 1],
])('a reminder started from %s has the expected weekday count', async (_date, buttonNames, expectedCount) => {
  await renderHome({ isPro: true });
  for (const name of buttonNames) await press(name);

  await press('Remind me before golden hour');

  expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(expectedCount);
});

describe('high latitudes', () => {
  it.each([
    ['2027-06-21', 'Polar day: the sun stays up', 'to 02:57', 'from 22:35'],
    ['2027-12-21', 'Polar night: the sun stays down', 'from 10:29', 'to 12:55'],
  ])('Tromsø on %s has no sunset but has golden light', async (date, explanation, morning, evening) => {
    await renderHome({ location: TROMSO, localTime: `${date} 09:00` });
    expect(screen.getByText('No sunset today')).toBeOnTheScreen();
    expect(screen.getByText(explanation)).toBeOnTheScreen();
    expect(screen.getByLabelText(`Golden hour. Morning: ${morning}`)).toBeOnTheScreen();
    expect(screen.getByLabelText(`Golden hour. Evening: ${evening}`)).toBeOnTheScreen();
  });

  it('marks a sunset after midnight', async () => {
    await renderHome({ location: REYKJAVIK, localTime: '2027-06-21 12:00' });
    expect(screen.getByLabelText(/^Sun\. .*Evening: 00:04, 340°\sNNW, next day$/)).toBeOnTheScreen();
  });
});

describe('the night sky', () => {
  it.each([
    ['the phase of the Moon', 'Waxing crescent'],
    ['moonrise with its bearing', /^11:30 · 100° E$/],
    ['the next full Moon', 'Tue 17 Aug'],
    ["the window of the Milky Way's core", '22:25–02:01'],
    [
      'the next shower with its rate and moonlight',
      /91 an hour on 12–13 Aug.*85% lit: go out after it sets at 02:55/,
    ],
  ])('shows %s', async (_description, expectedText) => {
    await renderHome();
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('offers no Milky Way settings under a full Moon', async () => {
    await renderHome({ localTime: '2027-08-17 19:00' });
    expect(screen.queryByText('Get Milky Way settings')).toBeNull();
  });

  it('keeps the night in progress after midnight', async () => {
    await renderHome({ localTime: '2027-08-13 01:00' });
    expect(screen.getByText('Perseids')).toBeOnTheScreen();
    expect(screen.getByText('tonight')).toBeOnTheScreen();
  });
});

describe('the suggestion', () => {
  it('names the forecast sky', async () => {
    const services = createFakeServices();
    services.forecast.overrides = { cloudCoverPct: 0, code: 0 };
    await renderHome({ services });
    expect(screen.getByText('Golden hour at 20:05, clear sky: landscape')).toBeOnTheScreen();
  });

  it('says nothing about weather without a forecast', async () => {
    const services = createFakeServices();
    services.forecast.isConfigured = false;
    await renderHome({ services });
    expect(screen.getByText('Golden hour at 20:05: landscape')).toBeOnTheScreen();
  });

  it.each([
    ['free', false, '19:23'],
    ['Pro', true, '19:23'],
    ['Pro', true, '22:30'],
  ])('opens the settings that it shows for a %s user (isPro %s) at %s', async (_tier, isPro, clockText) => {
    const gear = [
      createBodyFixture(),
      createLensFixture({ focalMinMm: 100, focalMaxMm: 400 }),
      createLensFixture({ focalMinMm: 16, focalMaxMm: 55, maxAperture: 2.8 }),
    ];
    await renderHome({ isPro, records: { gear }, localTime: `2027-08-06 ${clockText}` });
    const detail = String(screen.getByText(/^With your 16–55: /).props.children);
    const [shutter, aperture, iso] = detail.replace(/^.*: /, '').split(/\s·\s/);

    await press(/With your 16–55/);
    for (const label of [`Shutter ${shutter}`, `Aperture ${aperture}`, `${iso}`]) {
      expect(screen.getAllByLabelText(label)).not.toHaveLength(0);
    }
  });
});

it.each([
  ['Import photo', '/import'],
  ['Analyse scene, Pro', '/scene'],
  ['Assistant', '/assistant'],
  ['Change location, Viewpoint', '/locations'],
])('the button "%s" opens %s', async (name, expectedPath) => {
  const { getPathname } = await renderHome();
  await press(name, 'button');
  expect(getPathname()).toBe(expectedPath);
});

it('fetches a new forecast on pull to refresh', async () => {
  const { services } = await renderHome();
  const requestCount = services.forecast.requests.length;
  await act(() => screen.getByTestId('home-scroll-view').props.refreshControl.props.onRefresh());
  expect(services.forecast.requests).toHaveLength(requestCount + 1);
});

it('shows the sky while the forecast has not answered', async () => {
  const services = createFakeServices();
  services.forecast.delayMs = 10 * MINUTE_MS;
  await renderHome({ services });
  expect(screen.getByText('Sunset 20:42')).toBeOnTheScreen();
});

it('keeps the shortcuts available without a location', async () => {
  await renderApp('/');
  expect(screen.getByText('Find the light')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Import photo' })).toBeOnTheScreen();
});
