import type { DateTimePicker } from '@/services/DateTimePicker';
import type { DeviceLocale } from '@/services/DeviceLocale';
import type { Services } from '@/services/Services';

import { FakeBilling } from '../../test/FakeBilling';
import { FakeAppState } from './FakeAppState';
import { fakeBundledData } from './fakeBundledData';
import { FakeClock } from './FakeClock';
import { FakeConnectivity } from './FakeConnectivity';
import { FakeDocuments } from './FakeDocuments';
import { FakeForecast } from './FakeForecast';
import { FakeImageResizer } from './FakeImageResizer';
import { FakeImageSource } from './FakeImageSource';
import { FakeMediaStore } from './FakeMediaStore';
import { FakeNotifications } from './FakeNotifications';
import { FakePositioning } from './FakePositioning';
import { FakePrinter } from './FakePrinter';
import { FakeSceneModels } from './FakeSceneModels';
import { FakeStorage } from './FakeStorage';
import { FakeSyncBackend } from './FakeSyncBackend';
import { FakeSystemSettings } from './FakeSystemSettings';
import { FakeSystemTheme } from './FakeSystemTheme';
import { FakeTextSharing } from './FakeTextSharing';

/** Friday 6 August 2027, 19:23 in Lisbon. */
const DEFAULT_FAKE_TIME = Date.parse('2027-08-06T18:23:00Z');

let generatedIdCount = 0;

function generateSequentialId(): string {
  generatedIdCount += 1;
  return `id-${generatedIdCount}`;
}

/** Returns one installation whose services all run in memory, in Node as well as in React Native. */
export function createFakeServices(generateId = generateSequentialId) {
  const locale: DeviceLocale = {
    languageTag: 'en-GB',
    regionCode: 'PT',
    decimalSeparator: '.',
    currency: 'EUR',
    temperatureUnit: 'celsius',
    distanceUnit: 'metric',
    uses24HourClock: true,
  };
  const dateTimePicker: DateTimePicker = { presentation: 'inline', Picker: () => null };
  const clock = new FakeClock(DEFAULT_FAKE_TIME, 'Europe/Lisbon');
  const mediaStore = new FakeMediaStore(generateId);
  const loggedErrors: unknown[] = [];

  const services = {
    appState: new FakeAppState(),
    billing: new FakeBilling(),
    bundledData: fakeBundledData,
    clock,
    connectivity: new FakeConnectivity(),
    dateTimePicker,
    documents: new FakeDocuments(mediaStore.urisByKey),
    forecast: new FakeForecast(clock),
    generateId,
    haptics: { playTick: () => undefined, playSuccess: () => undefined },
    imageResizer: new FakeImageResizer(),
    imageSource: new FakeImageSource(),
    locale,
    logError: (error: unknown) => void loggedErrors.push(error),
    mediaStore,
    notifications: new FakeNotifications(),
    positioning: new FakePositioning(),
    printer: new FakePrinter(),
    sceneModels: new FakeSceneModels(),
    secureStorage: new FakeStorage(),
    storage: new FakeStorage(),
    syncBackend: new FakeSyncBackend(clock),
    systemSettings: new FakeSystemSettings(),
    systemTheme: new FakeSystemTheme(),
    textSharing: new FakeTextSharing(),
  } satisfies Services;
  return { ...services, loggedErrors };
}

export type FakeServices = ReturnType<typeof createFakeServices>;
