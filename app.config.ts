import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.fieldstop';
const SPLASH_BACKGROUND = '#121110';

/** Permissions that the template or a library's manifest declares for features that the app does not use. */
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.SYSTEM_ALERT_WINDOW',
  // The system pickers grant access to the picked files.
  'android.permission.READ_EXTERNAL_STORAGE',
  // NetInfo, for the name of the Wi-Fi network.
  'android.permission.ACCESS_WIFI_STATE',
  // WorkManager, for long-running tasks.
  'android.permission.FOREGROUND_SERVICE',
  // Dependencies of expo-notifications: push messages, the install referrer and launcher badges.
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

/** Apple's reason codes for the APIs that React Native and the linked modules call. */
const REASON_CODES_BY_API_CATEGORY = {
  UserDefaults: ['CA92.1'],
  FileTimestamp: ['C617.1', '3B52.1'],
  DiskSpace: ['E174.1'],
  SystemBootTime: ['35F9.1'],
};

/** What sync stores on the server, once the user turns it on. */
const COLLECTED_DATA_TYPES = ['UserID', 'PurchaseHistory', 'PreciseLocation', 'OtherUserContent'];

const config: ExpoConfig = {
  name: 'Fieldstop',
  slug: 'fieldstop',
  scheme: 'fieldstop',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyAccessedAPITypes: Object.entries(REASON_CODES_BY_API_CATEGORY).map(
        ([category, reasonCodes]) => ({
          NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
          NSPrivacyAccessedAPITypeReasons: reasonCodes,
        }),
      ),
      NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((dataType) => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
        NSPrivacyCollectedDataTypeLinked: true,
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
      })),
    },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundImage: './assets/adaptive-icon-background.png',
    },
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
  },
  plugins: [
    './plugins/withoutUnusedCapabilities',
    'expo-router',
    // The app is in English, so a right-to-left system language must not mirror its charts and sliders.
    ['expo-localization', { supportsRTL: false }],
    'expo-background-task',
    ['expo-notifications', { icon: './assets/notification-icon.png', color: '#FFB224' }],
    ['expo-secure-store', { configureAndroidBackup: false, faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: SPLASH_BACKGROUND },
    ],
    [
      'expo-image-picker',
      {
        photosPermission:
          'Fieldstop reads the settings of photos you choose and keeps pictures of your gear and receipts. The images stay on your phone.',
        cameraPermission:
          'Fieldstop uses the camera to analyse a scene and to photograph your gear and receipts.',
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Fieldstop uses your position to work out sunrise, golden hour and the weather where you are, and to note where a session took place.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    './plugins/withBackupRules',
    './plugins/withFontScaleHandling',
    './plugins/withGradleSettings',
  ],
};

export default config;
