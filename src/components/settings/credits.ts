import type { settings } from '@/i18n/en/settings';

export interface Credit {
  name: string;
  use: keyof typeof settings.credits.use;
  /** Absent where only facts are used, or where the source states none. */
  licence?: string;
  url: string;
}

export const CREDITS: Record<keyof typeof settings.credits.heading, readonly Credit[]> = {
  data: [
    { name: 'Lensfun', use: 'lenses', licence: 'CC BY-SA 3.0', url: 'https://github.com/lensfun/lensfun' },
    {
      name: 'CameraDatabase',
      use: 'cameras',
      licence: 'MIT',
      url: 'https://github.com/leavestylecode/CameraDatabase',
    },
    { name: 'GeoNames', use: 'cities', licence: 'CC BY 4.0', url: 'https://www.geonames.org' },
    {
      name: 'Timezone Boundary Builder',
      use: 'timeZones',
      licence: 'ODbL',
      url: 'https://github.com/evansiroky/timezone-boundary-builder',
    },
    { name: 'Open-Meteo', use: 'weather', licence: 'CC BY 4.0', url: 'https://open-meteo.com' },
    { name: 'International Meteor Organization', use: 'meteors', url: 'https://www.imo.net' },
    { name: 'US Naval Observatory', use: 'illuminance', url: 'https://aa.usno.navy.mil' },
    { name: 'Wikipedia', use: 'exposure', url: 'https://en.wikipedia.org/wiki/Exposure_value' },
  ],
  models: [
    { name: 'Inception v3', use: 'classifier', url: 'https://github.com/tensorflow/models' },
    {
      name: 'MediaPipe',
      use: 'faces',
      licence: 'Apache 2.0',
      url: 'https://github.com/google-ai-edge/mediapipe',
    },
    {
      name: 'LiteRT',
      use: 'inference',
      licence: 'Apache 2.0',
      url: 'https://github.com/google-ai-edge/LiteRT',
    },
  ],
  software: [
    {
      name: 'Astronomy Engine',
      use: 'astronomy',
      licence: 'MIT',
      url: 'https://github.com/cosinekitty/astronomy',
    },
    { name: 'd3-dsv', use: 'csv', licence: 'ISC', url: 'https://github.com/d3/d3-dsv' },
    { name: 'exifr', use: 'metadata', licence: 'MIT', url: 'https://github.com/MikeKovarik/exifr' },
    {
      name: 'React Native',
      use: 'framework',
      licence: 'MIT',
      url: 'https://github.com/facebook/react-native',
    },
    { name: 'Expo', use: 'framework', licence: 'MIT', url: 'https://github.com/expo/expo' },
    { name: 'Ionicons', use: 'icons', licence: 'MIT', url: 'https://github.com/ionic-team/ionicons' },
    {
      name: 'Firebase',
      use: 'sync',
      licence: 'Apache 2.0',
      url: 'https://github.com/firebase/firebase-js-sdk',
    },
  ],
};

export const OTHER_MIT_LIBRARIES = [
  'Async Storage',
  'date-fns',
  'DateTimePicker',
  'Fast TFLite',
  'fflate',
  'FlashList',
  'Gesture Handler',
  'i18n-js',
  'Image Zoom',
  'Keyboard Controller',
  'NetInfo',
  'Nitro Image',
  'Nitro Modules',
  'React',
  'React Hook Form',
  'React Native Modal',
  'React Native Screens',
  'React Native SVG',
  'Reanimated',
  'Safe Area Context',
  'Zod',
  'Zustand',
];
