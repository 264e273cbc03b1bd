const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

const GRADLE_PROPERTIES = {
  // The default of 6 MB holds about 7,000 photo records. The limit reserves no disk space.
  AsyncStorage_db_size_in_MB: '512',
  // Twice the template's limits, as headroom for the native modules that build from source.
  'org.gradle.jvmargs': '-Xmx4096m -XX:MaxMetaspaceSize=1024m',
};

/** @type {import('expo/config-plugins').ConfigPlugin} */
module.exports = function withGradleSettings(config) {
  return withGradleProperties(config, (gradleConfig) => {
    for (const [name, value] of Object.entries(GRADLE_PROPERTIES)) {
      AndroidConfig.BuildProperties.updateAndroidBuildProperty(gradleConfig.modResults, name, value);
    }
    return gradleConfig;
  });
};
