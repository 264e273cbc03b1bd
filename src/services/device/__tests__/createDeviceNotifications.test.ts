import { startActivityAsync } from 'expo-intent-launcher';
import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createDeviceNotifications } from '../createDeviceNotifications';

jest.mock('expo-constants', () => ({ expoConfig: { android: { package: 'app.example' } } }));
jest.mock('expo-intent-launcher', () => ({
  ActivityAction: jest.requireActual('expo-intent-launcher').ActivityAction,
  startActivityAsync: jest.fn(),
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const library = ExpoNotifications as unknown as Record<keyof typeof ExpoNotifications, jest.Mock>;
const TAP_RESPONSE = { notification: { request: { content: { data: { reminderId: 'r1' } } } } };

beforeEach(() => jest.resetAllMocks());
afterEach(() => jest.restoreAllMocks());

it('shows a notification that fires in the foreground', async () => {
  createDeviceNotifications();
  const [handler] = library.setNotificationHandler.mock.calls[0];
  expect(await handler.handleNotification()).toMatchObject({ shouldShowBanner: true });
});

it('reads notifications that are disabled in the Android 13 settings as denied', async () => {
  library.getPermissionsAsync.mockResolvedValue({ status: 'denied', granted: true, canAskAgain: true });
  expect(await createDeviceNotifications().getPermission()).toBe('denied');
});

it('creates the channel before it requests the permission', async () => {
  library.requestPermissionsAsync.mockImplementation(async () => ({
    granted: library.setNotificationChannelAsync.mock.calls.length === 1,
  }));
  expect(await createDeviceNotifications().requestPermission()).toBe(true);
});

it('schedules an absolute instant on the channel that it created', async () => {
  await createDeviceNotifications().schedule([
    { id: 'n1', reminderId: 'r1', triggerAt: 1234, title: 'T', body: 'B' },
  ]);
  expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'n1',
    content: { title: 'T', body: 'B', sound: true, data: { reminderId: 'r1' } },
    trigger: { type: 'date', date: 1234, channelId: library.setNotificationChannelAsync.mock.calls[0][0] },
  });
});

it.each([
  [30, false],
  [31, true],
])('on Android API level %d, hasExactAlarmSetting is %s', (apiLevel, expected) => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  expect(createDeviceNotifications().hasExactAlarmSetting).toBe(expected);
});

it("opens the app's own exact alarm screen", async () => {
  await createDeviceNotifications().openExactAlarmSettings();
  expect(startActivityAsync).toHaveBeenCalledWith('android.settings.REQUEST_SCHEDULE_EXACT_ALARM', {
    data: 'package:app.example',
  });
});

it('reports the tap that launched the app once', () => {
  library.getLastNotificationResponse.mockReturnValue(TAP_RESPONSE);
  library.clearLastNotificationResponse.mockImplementation(() =>
    library.getLastNotificationResponse.mockReturnValue(null),
  );
  const listener = jest.fn();
  const notifications = createDeviceNotifications();
  notifications.onOpen(listener);
  notifications.onOpen(listener);
  expect(listener.mock.calls).toEqual([['r1']]);
});

it('reports a tap while the app runs', () => {
  const listener = jest.fn();
  createDeviceNotifications().onOpen(listener);
  library.addNotificationResponseReceivedListener.mock.calls[0][0](TAP_RESPONSE);
  expect(listener).toHaveBeenCalledWith('r1');
});
