const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/**
 * By default, a change of the system font size recreates the activity. That discards an open form and breaks the
 * image picker until the process restarts (expo/expo#50386). React Native applies the new size by itself.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withFontScaleHandling(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const { $: attributes } = AndroidConfig.Manifest.getMainActivityOrThrow(manifestConfig.modResults);
    const handledChanges = new Set(attributes['android:configChanges'].split('|')).add('fontScale');
    attributes['android:configChanges'] = [...handledChanges].join('|');
    return manifestConfig;
  });
};
