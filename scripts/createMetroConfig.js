const { getDefaultConfig } = require('expo/metro-config');

const copyDataAssets = require('./copyDataAssets');

/** The Metro configuration that the app and the dev project share. */
module.exports = function createMetroConfig(projectRoot) {
  copyDataAssets();
  const config = getDefaultConfig(projectRoot);
  config.resolver.assetExts.push('jsondata', 'lite', 'tflite');
  // Babel's module transform, React Native's default, emits 130 KB less bytecode than Expo's, and Jest uses it too.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: false, inlineRequires: false },
  });
  return config;
};
