import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { ExpoConfig } from 'expo/config';
import { AndroidConfig } from 'expo/config-plugins';

interface IntrospectedConfig extends ExpoConfig {
  _internal: {
    modResults: {
      android: {
        manifest: AndroidConfig.Manifest.AndroidManifest;
        gradleProperties: AndroidConfig.Properties.PropertiesItem[];
      };
      ios: { entitlements: object; infoPlist: Record<string, unknown> };
    };
  };
}

/** Runs every config plugin as `expo prebuild` does, without writing native projects. */
function introspectConfig(): IntrospectedConfig {
  const cliArguments = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
  return JSON.parse(execFileSync(process.execPath, cliArguments, { encoding: 'utf8' }));
}

function listPackageDirectories(parentDirectory: string): string[] {
  return readdirSync(parentDirectory).flatMap((name) => {
    const directory = path.join(parentDirectory, name);
    return name.startsWith('@') ? listPackageDirectories(directory) : [directory];
  });
}

/** Gradle merges these into the app's manifest. Manifests of Maven dependencies are not on disk. */
function readLibraryPermissions(): string[] {
  return listPackageDirectories('node_modules')
    .map((directory) => path.join(directory, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .flatMap((manifestPath) => [
      ...readFileSync(manifestPath, 'utf8').matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g),
    ])
    .map(([, name = '']) => name);
}

const config = introspectConfig();
const { android, ios } = config._internal.modResults;

describe('Android', () => {
  const declarations = android.manifest.manifest['uses-permission']?.map(({ $ }) => $) ?? [];

  it('requests only the permissions that the app uses', () => {
    const names = new Set([
      ...readLibraryPermissions(),
      ...declarations.map((entry) => entry['android:name']),
    ]);
    for (const entry of declarations)
      if (entry['tools:node'] === 'remove') names.delete(entry['android:name']);

    expect([...names].map((name) => name.replace('android.permission.', '')).sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'CAMERA',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('limits the storage permission to Android 9', () => {
    expect(declarations).toContainEqual(
      expect.objectContaining({
        'android:name': 'android.permission.WRITE_EXTERNAL_STORAGE',
        'android:maxSdkVersion': '28',
      }),
    );
  });

  it('keeps the activity when the font size changes', () => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(android.manifest);
    expect(activity.$['android:configChanges']).toContain('fontScale');
  });

  it("raises AsyncStorage's size limit", () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '512',
    });
  });
});

describe('iOS', () => {
  it('has purpose texts only for the camera, the position and the photos', () => {
    const purposeTexts = Object.entries(ios.infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
    expect(Object.fromEntries(purposeTexts)).toEqual({
      NSCameraUsageDescription: expect.stringMatching(/^Fieldstop /),
      NSLocationWhenInUseUsageDescription: expect.stringMatching(/^Fieldstop /),
      NSPhotoLibraryUsageDescription: expect.stringMatching(/^Fieldstop /),
      // A build phase of expo-dev-launcher removes this key from release builds.
      NSLocalNetworkUsageDescription: expect.stringMatching(/^Expo Dev Launcher /),
    });
  });

  it('has no entitlements', () => {
    expect(ios.entitlements).toEqual({});
  });

  it('runs in the background only for the reminder task', () => {
    expect(ios.infoPlist.UIBackgroundModes).toEqual(['processing']);
  });

  it('declares no tracking in the privacy manifest', () => {
    expect(config.ios?.privacyManifests?.NSPrivacyTracking).toBe(false);
  });
});
