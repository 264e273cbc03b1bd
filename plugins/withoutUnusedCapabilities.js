const { withAndroidManifest, withEntitlementsPlist, withInfoPlist } = require('expo/config-plugins');

const STORAGE_PERMISSION = 'android.permission.WRITE_EXTERNAL_STORAGE';
/** expo-image-picker requires `STORAGE_PERMISSION` to open the camera up to Android 9. */
const ANDROID_9_API_LEVEL = 28;

/**
 * expo-notifications adds this entitlement for push notifications. Reminders are local notifications.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (entitlementsConfig) => {
    delete entitlementsConfig.modResults['aps-environment'];
    return entitlementsConfig;
  });
}

/**
 * expo-task-manager adds the `fetch` mode. expo-background-task uses only `processing`.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
function withoutBackgroundFetch(config) {
  return withInfoPlist(config, (plistConfig) => {
    const { modResults } = plistConfig;
    modResults.UIBackgroundModes = modResults.UIBackgroundModes.filter((mode) => mode !== 'fetch');
    return plistConfig;
  });
}

/** @type {import('expo/config-plugins').ConfigPlugin} */
function withStoragePermissionLimit(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const { $: attributes } = manifestConfig.modResults.manifest['uses-permission'].find(
      (permission) => permission.$['android:name'] === STORAGE_PERMISSION,
    );
    attributes['android:maxSdkVersion'] = String(ANDROID_9_API_LEVEL);
    attributes['tools:replace'] = 'android:maxSdkVersion';
    return manifestConfig;
  });
}

/**
 * Removes what other plugins add and `android.blockedPermissions` cannot express. List it first in `plugins`:
 * mods run in reverse order of registration.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withoutUnusedCapabilities(config) {
  return withStoragePermissionLimit(withoutBackgroundFetch(withoutPushEntitlement(config)));
};
