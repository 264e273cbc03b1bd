import { Body, Observer, SearchAltitude } from 'astronomy-engine';

import { MINUTE_MS } from '@/domain/time/durations';

import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { press, renderApp } from '../renderApp';

it('schedules a notification 20 minutes before the evening golden hour', async () => {
  const services = createFakeServices();
  services.positioning.permission = 'granted';
  services.notifications.permission = 'granted';
  await renderApp('/reminders', { services, isPro: true });

  await press('New reminder');
  await press('Golden hour');
  await press('Evening');
  await press('20 min');
  await press('Save reminder');

  const { lat, lon } = services.positioning.position;
  const goldenHourStart = SearchAltitude(
    Body.Sun,
    new Observer(lat, lon, 0),
    -1,
    new Date(services.clock.now()),
    1,
    6,
  );
  const expectedTriggerAt = Number(goldenHourStart?.date) - 20 * MINUTE_MS;
  // The app rounds the start of the light to the minute that it displays.
  expect(services.notifications.scheduled[0]?.triggerAt).toBe(
    Math.round(expectedTriggerAt / MINUTE_MS) * MINUTE_MS,
  );
});
