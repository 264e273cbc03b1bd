const { getDefaultConfig } = require('expo/metro-config');

const copyDataAssets = require('./copyDataAssets');

/** The Metro configuration that the app and the dev project share. */
module.exports = function createMetroConfig(projectRoot) {
  copyDataAssets();
  const config = getDefaultConfig(projectRoot);
  config.resolver.assetExts.push('jsondata', 'lite', 'tflite');
  return config;
};
