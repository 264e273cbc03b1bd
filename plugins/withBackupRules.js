const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');

const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withInfoPlist,
} = require('expo/config-plugins');

/**
 * Rules are allowlists. `database` holds AsyncStorage. Shared preferences stay out: they hold
 * SecureStore values, which another device cannot decrypt.
 */
const RECORDS_RULE = '<include domain="database" path="." />';
/** Android skips the whole cloud backup of an app above 25 MB, so images go only device to device. */
const MEDIA_RULE = '<include domain="file" path="media" />';
const MEDIA_TRANSFER_RULE = '<include domain="file" path="media" requireFlags="deviceToDeviceTransfer" />';

const RESOURCE_FILES = {
  // Android 7 and 8 ignore `requireFlags`.
  'xml/backup_rules.xml': `<full-backup-content>${RECORDS_RULE}</full-backup-content>`,
  // Android 9 to 11.
  'xml-v28/backup_rules.xml': `<full-backup-content>${RECORDS_RULE}${MEDIA_TRANSFER_RULE}</full-backup-content>`,
  // Android 12 and later.
  'xml/data_extraction_rules.xml': `<data-extraction-rules>
  <cloud-backup>${RECORDS_RULE}</cloud-backup>
  <device-transfer>${RECORDS_RULE}${MEDIA_RULE}</device-transfer>
</data-extraction-rules>`,
};

/** @type {import('expo/config-plugins').ConfigPlugin} */
function withAndroidRuleFiles(config) {
  return withDangerousMod(config, [
    'android',
    async (androidConfig) => {
      const resourceDirectory = path.join(androidConfig.modRequest.platformProjectRoot, 'app/src/main/res');
      for (const [relativePath, xml] of Object.entries(RESOURCE_FILES)) {
        const filePath = path.join(resourceDirectory, relativePath);
        await mkdir(path.dirname(filePath), { recursive: true });
        await writeFile(filePath, `<?xml version="1.0" encoding="utf-8"?>\n${xml}\n`);
      }
      return androidConfig;
    },
  ]);
}

/** @type {import('expo/config-plugins').ConfigPlugin} */
function withAndroidRuleReferences(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    application.$['android:fullBackupContent'] = '@xml/backup_rules';
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return manifestConfig;
  });
}

/**
 * iOS backs up the document directory, and so the images, by default. AsyncStorage opts out by default.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
function withIosRecordBackup(config) {
  return withInfoPlist(config, (plistConfig) => {
    plistConfig.modResults.RCTAsyncStorageExcludeFromBackup = false;
    return plistConfig;
  });
}

/**
 * Includes the user's data in the operating system's backup. Requires `configureAndroidBackup: false`
 * on the expo-secure-store plugin.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withBackupRules(config) {
  return withIosRecordBackup(withAndroidRuleReferences(withAndroidRuleFiles(config)));
};
