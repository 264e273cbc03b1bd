import Constants from 'expo-constants';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import { t } from '@/i18n';

import type { Notifications } from '../Notifications';
import { toPermissionState } from './toPermissionState';

const CHANNEL_ID = 'light-reminders';
const ANDROID_12_API_LEVEL = 31;

/** Idempotent on Android, and a no-op on iOS. */
async function createChannel(): Promise<void> {
  await ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: t('reminders.channelName'),
    importance: ExpoNotifications.AndroidImportance.HIGH,
  });
}

export function createDeviceNotifications(): Notifications {
  // Without a handler, a notification that fires in the foreground is not shown.
  ExpoNotifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    hasExactAlarmSetting: Platform.OS === 'android' && Platform.Version >= ANDROID_12_API_LEVEL,

    getPermission: async () => toPermissionState(await ExpoNotifications.getPermissionsAsync()),

    async requestPermission() {
      // Android 13 shows the permission dialog only after a channel exists.
      await createChannel();
      return toPermissionState(await ExpoNotifications.requestPermissionsAsync()) === 'granted';
    },

    async openExactAlarmSettings() {
      await startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
        data: `package:${Constants.expoConfig?.android?.package}`,
      });
    },

    async getScheduledIds() {
      const requests = await ExpoNotifications.getAllScheduledNotificationsAsync();
      return requests.map((request) => request.identifier);
    },

    async schedule(notifications) {
      // Android 12 and earlier grant the permission without requestPermission.
      await createChannel();
      for (const { id, reminderId, triggerAt, title, body } of notifications) {
        await ExpoNotifications.scheduleNotificationAsync({
          identifier: id,
          content: { title, body, sound: true, data: { reminderId } },
          trigger: {
            type: ExpoNotifications.SchedulableTriggerInputTypes.DATE,
            date: triggerAt,
            channelId: CHANNEL_ID,
          },
        });
      }
    },

    cancel: (id) => ExpoNotifications.cancelScheduledNotificationAsync(id),

    onOpen(listener) {
      function handleResponse(response: ExpoNotifications.NotificationResponse): void {
        ExpoNotifications.clearLastNotificationResponse();
        const reminderId = response.notification.request.content.data?.reminderId;
        if (typeof reminderId === 'string') listener(reminderId);
      }

      const launchResponse = ExpoNotifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      const subscription = ExpoNotifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}
