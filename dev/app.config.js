const path = require('node:path');

const { getConfig } = require('expo/config');

const { name, slug, scheme, version, userInterfaceStyle, ios, android } = getConfig(path.dirname(__dirname), {
  skipPlugins: true,
}).exp;

// Native settings stay in the root project, from which the development build is made.
module.exports = {
  name,
  slug,
  scheme,
  version,
  userInterfaceStyle,
  ios: { bundleIdentifier: ios.bundleIdentifier },
  android: { package: android.package },
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single' },
};
