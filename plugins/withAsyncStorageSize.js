const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

const PROPERTY_NAME = 'AsyncStorage_db_size_in_MB';
/** The default of 6 MB holds about 7,000 photo records. The limit reserves no disk space. */
const DATABASE_SIZE_MB = 512;

/** @type {import('expo/config-plugins').ConfigPlugin} */
module.exports = function withAsyncStorageSize(config) {
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      PROPERTY_NAME,
      String(DATABASE_SIZE_MB),
    );
    return gradleConfig;
  });
};
