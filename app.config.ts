import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.fieldstop';
const SPLASH_BACKGROUND = '#121110';

const config: ExpoConfig = {
  name: 'Fieldstop',
  slug: 'fieldstop',
  scheme: 'fieldstop',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APPLICATION_ID },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundImage: './assets/adaptive-icon-background.png',
    },
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
  },
  plugins: [
    'expo-router',
    'expo-localization',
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
        photosPermission: 'Fieldstop reads the settings of photos you choose. They stay on your phone.',
        cameraPermission:
          'Fieldstop uses the camera to analyse a scene and to photograph your gear and receipts.',
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Fieldstop uses your position to work out sunrise, golden hour and the weather where you are.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    './plugins/withAsyncStorageSize',
    './plugins/withBackupRules',
  ],
};

export default config;
