import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

import type { SystemTheme } from '../SystemTheme';

export function createDeviceSystemTheme(): SystemTheme {
  return {
    setColorScheme: (colorScheme) => Appearance.setColorScheme(colorScheme ?? 'unspecified'),
    setBackgroundColor: setBackgroundColorAsync,
  };
}
