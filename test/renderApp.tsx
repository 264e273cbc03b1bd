import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { ServicesProvider } from '@/components/shell/ServicesProvider';
import { discardStores } from '@/store/defineStore';
import { getPreferencesStore } from '@/store/preferencesStore';
import type { Preferences } from '@/types/preferences';

import { createFakeServices, type FakeServices } from '../dev/fakes/createFakeServices';
import { fakeDateTimePicker } from '../dev/fakes/FakeDateTimePicker';
import { seedRecords, type SeedRecords } from '../dev/seedRecords';
import { grantPro } from './grantPro';

// expo-router's testing library installs Reanimated's own mock, which lacks this hook.
Object.assign(jest.requireMock('react-native-reanimated'), { useReducedMotion: () => false });

interface RenderAppOptions {
  services?: FakeServices;
  records?: SeedRecords;
  isPro?: boolean;
  preferences?: Partial<Preferences>;
}

/** Longer than a sheet's animation, and shorter than a toast. */
const SETTLE_DURATION_MS = 300;

/** Runs pending promises, and the timers of the next `durationMs`. It does not move `services.clock`. */
export async function advanceTimers(durationMs = SETTLE_DURATION_MS): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(0));
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Starts the whole app at `initialUrl`, through the real router, on fake services and fake timers. */
export async function renderApp(initialUrl: string, options: RenderAppOptions = {}) {
  const { services = createFakeServices(), records, isPro, preferences } = options;
  services.dateTimePicker = fakeDateTimePicker;
  await getPreferencesStore(services)
    .getState()
    .update({ hasSeenIntroduction: true, ...preferences });
  if (records) await seedRecords(services, records);
  if (isPro) await grantPro(services);
  return startApp(services, initialUrl);
}

async function startApp(services: FakeServices, initialUrl: string) {
  discardStores(services);
  const { getPathname } = renderRouter('./app', {
    initialUrl,
    wrapper: ({ children }) => <ServicesProvider services={services}>{children}</ServicesProvider>,
  });
  await advanceTimers();
  return { services, getPathname };
}

/** Unmounts the app and starts it again with only what it stored. */
export function restartApp(services: FakeServices, initialUrl: string) {
  screen.unmount();
  return startApp(services, initialUrl);
}

/** Presses the visible control with the accessible `name`. The last match is the topmost one. */
export async function press(
  name: string | RegExp,
  role: string | RegExp = /^(button|tab|radio|checkbox|switch|link)$/,
) {
  const controls = await screen.findAllByRole(role, { name });
  fireEvent.press(controls.at(-1) as (typeof controls)[number]);
  await advanceTimers();
}

/** Replaces the text of the input labelled `label`. */
export async function typeText(label: string | RegExp, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTimers();
}

/** Opens the date or time field whose name matches `fieldName`, and picks `YYYY-MM-DD` or `HH:mm`. */
export async function pickDateTime(fieldName: string | RegExp, value: string) {
  await press(fieldName);
  await typeText('Picker value', value);
  await press('Done');
}
