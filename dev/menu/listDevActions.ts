import { DAY_MS, HOUR_MS } from '@/domain/time/durations';

import type { DevEnvironment } from '../DevEnvironment';
import { FakeAppState } from '../fakes/FakeAppState';
import { FakeConnectivity } from '../fakes/FakeConnectivity';
import { FakeImageSource } from '../fakes/FakeImageSource';
import { FakeMediaStore } from '../fakes/FakeMediaStore';
import { FakeNotifications } from '../fakes/FakeNotifications';
import { FakePositioning } from '../fakes/FakePositioning';
import { FakeStorage } from '../fakes/FakeStorage';
import { loadSampleData } from '../sample/loadSampleData';

/** Actions by label. */
type DevActions = Record<string, () => unknown>;
/** Sections by title. */
type DevSections = Record<string, DevActions>;

/** Returns one action for each of `valuesByLabel`, which assigns that value to `target[property]`. */
function createSetters<Target, Property extends keyof Target>(
  target: Target,
  property: Property,
  valuesByLabel: Record<string, Target[Property]>,
) {
  return Object.fromEntries(
    Object.entries(valuesByLabel).map(([label, value]) => [label, () => (target[property] = value)]),
  );
}

const PERMISSION_STATES = { 'Not asked': 'undetermined', Granted: 'granted', Refused: 'denied' } as const;
const SLOW_DELAY_MS = 4000;

/** A section appears only where its service is a fake; on a phone, use the system settings for the others. */
export function listDevActions(environment: DevEnvironment): DevSections {
  const {
    appState,
    billing,
    clock,
    forecast,
    connectivity,
    storage,
    mediaStore,
    positioning,
    notifications,
    imageSource,
  } = environment.services;

  /** The app reads the clock and the time zone again on a foreground event, so each action ends with one. */
  function addForegroundEvent(actions: DevActions): DevActions {
    if (!(appState instanceof FakeAppState)) return actions;
    return Object.fromEntries(
      Object.entries(actions).map(([label, action]) => [
        label,
        () => {
          action();
          appState.enterForeground();
        },
      ]),
    );
  }

  return {
    'Sample data': {
      Small: () => loadSampleData(environment, 'small'),
      Typical: () => loadSampleData(environment, 'typical'),
      '10,000 photos': () => loadSampleData(environment, 'large'),
    },
    Clock: addForegroundEvent({
      '+1 hour': () => clock.advance(HOUR_MS),
      '+6 hours': () => clock.advance(6 * HOUR_MS),
      '+1 day': () => clock.advance(DAY_MS),
      '+30 days': () => clock.advance(30 * DAY_MS),
      ...createSetters(clock, 'time', { 'Real time': null }),
    }),
    'Time zone': addForegroundEvent(
      createSetters(clock, 'timeZone', {
        Lisbon: 'Europe/Lisbon',
        'Los Angeles': 'America/Los_Angeles',
        Tokyo: 'Asia/Tokyo',
      }),
    ),
    Purchase: { Grant: () => billing.grant(), Refund: () => billing.refund() },
    'Next purchase': createSetters(billing, 'nextOutcome', {
      Succeeds: 'purchased',
      Pending: 'pending',
      Cancelled: 'cancelled',
      Fails: 'failed',
    }),
    Store: createSetters(billing, 'isReachable', { Reachable: true, Unreachable: false }),
    Forecast: {
      ...createSetters(forecast, 'failure', {
        Works: null,
        Unreachable: 'unreachable',
        'Rate limited': 'rateLimited',
      }),
      ...createSetters(forecast, 'delayMs', { Fast: 0, Slow: SLOW_DELAY_MS }),
      ...createSetters(forecast, 'isConfigured', { Configured: true, 'Not configured': false }),
    },
    ...(connectivity instanceof FakeConnectivity && {
      Network: { Online: () => connectivity.setOnline(true), Offline: () => connectivity.setOnline(false) },
    }),
    ...(storage instanceof FakeStorage && {
      'Storage writes': createSetters(storage, 'remainingWriteCount', { Work: Infinity, Fail: 0 }),
    }),
    ...(mediaStore instanceof FakeMediaStore && {
      'Image writes': {
        ...createSetters(mediaStore, 'shouldFailPuts', { Work: false, Fail: true }),
        ...createSetters(mediaStore, 'delayMs', { Fast: 0, Slow: SLOW_DELAY_MS }),
      },
    }),
    ...(positioning instanceof FakePositioning && {
      'Location permission': createSetters(positioning, 'permission', PERMISSION_STATES),
    }),
    ...(notifications instanceof FakeNotifications && {
      'Notification permission': createSetters(notifications, 'permission', PERMISSION_STATES),
    }),
    ...(imageSource instanceof FakeImageSource && {
      'Camera permission': createSetters(imageSource, 'cameraPermission', {
        ...PERMISSION_STATES,
        Refused: 'blocked',
      }),
    }),
  };
}
