import { Platform } from 'react-native';

// Each branch loads modules that throw on the other platform, so neither is imported statically.
if (Platform.OS === 'web') require('./browser/startBrowserPreview').startBrowserPreview();
else require('./device/startOnDevice').startOnDevice();
