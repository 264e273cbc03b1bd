const { getDefaultConfig } = require('expo/metro-config');

/** The Metro configuration that the app and the dev project share. */
module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.resolver.assetExts.push('lite', 'tflite');
  return config;
};
