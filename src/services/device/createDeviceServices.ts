import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { randomUUID } from 'expo-crypto';
import * as ExpoHaptics from 'expo-haptics';
import { AppState, Linking, Share } from 'react-native';

import type { AppStateEvents } from '../AppStateEvents';
import type { Connectivity } from '../Connectivity';
import type { Services } from '../Services';
import { createDeviceBilling } from './createDeviceBilling';
import { createDeviceBundledData } from './createDeviceBundledData';
import { createDeviceDateTimePicker } from './createDeviceDateTimePicker';
import { createDeviceDocuments } from './createDeviceDocuments';
import { createDeviceForecast } from './createDeviceForecast';
import { createDeviceImageResizer } from './createDeviceImageResizer';
import { createDeviceImageSource } from './createDeviceImageSource';
import { createDeviceMediaStore } from './createDeviceMediaStore';
import { createDeviceNotifications } from './createDeviceNotifications';
import { createDevicePositioning } from './createDevicePositioning';
import { createDevicePrinter } from './createDevicePrinter';
import { createDeviceSceneModels } from './createDeviceSceneModels';
import { createDeviceSecureStorage } from './createDeviceSecureStorage';
import { createDeviceSyncBackend } from './createDeviceSyncBackend';
import { createDeviceSystemTheme } from './createDeviceSystemTheme';
import { readDeviceLocale } from './readDeviceLocale';
import { readDeviceTimeZone } from './readDeviceTimeZone';

function createDeviceAppState(): AppStateEvents {
  return {
    onForeground(listener) {
      const subscription = AppState.addEventListener('change', (state) => {
        if (state === 'active') listener();
      });
      return () => subscription.remove();
    },
  };
}

function createDeviceConnectivity(): Connectivity {
  // NetInfo's reachability check would otherwise poll a Google host on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    onChange: (listener) => NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}

export function createDeviceServices(): Services {
  return {
    appState: createDeviceAppState(),
    billing: createDeviceBilling(),
    bundledData: createDeviceBundledData(),
    clock: { now: () => Date.now(), getTimeZone: readDeviceTimeZone },
    connectivity: createDeviceConnectivity(),
    dateTimePicker: createDeviceDateTimePicker(),
    documents: createDeviceDocuments(),
    forecast: createDeviceForecast(),
    generateId: randomUUID,
    haptics: {
      playTick: () => void ExpoHaptics.selectionAsync(),
      playSuccess: () => void ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Success),
    },
    imageResizer: createDeviceImageResizer(),
    imageSource: createDeviceImageSource(),
    locale: readDeviceLocale(),
    logError: (error) => console.error(error),
    mediaStore: createDeviceMediaStore(),
    notifications: createDeviceNotifications(),
    positioning: createDevicePositioning(),
    printer: createDevicePrinter(),
    sceneModels: createDeviceSceneModels(),
    secureStorage: createDeviceSecureStorage(),
    storage: AsyncStorage,
    syncBackend: createDeviceSyncBackend(),
    systemSettings: { open: () => Linking.openSettings() },
    systemTheme: createDeviceSystemTheme(),
    textSharing: { share: async (message) => void (await Share.share({ message })) },
  };
}
