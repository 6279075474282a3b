import { execSync } from 'node:child_process';

import { EXPO_ENV } from '../../scripts/expo';
import { describePlatform } from './support/platform';

const BUILD_SETTINGS = {
  EXPO_PUBLIC_SERVER_URL: 'https://quorate.example',
  IOS_APP_ID: 'ABCDE12345.org.example.quorate',
  ANDROID_PACKAGE: 'org.example.quorate',
};

/** The app config with the native files that `expo prebuild` would generate from it. */
const config = JSON.parse(
  execSync('npx --no -- expo config --type introspect --json', {
    env: { ...process.env, ...EXPO_ENV, ...BUILD_SETTINGS },
    encoding: 'utf8',
  })
);
const nativeFiles = config._internal.modResults;

describePlatform('ios', () => {
  const { infoPlist, entitlements } = nativeFiles.ios;
  const permissionKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));

  test('the camera is the only permission with a usage description', () => {
    expect(permissionKeys).toEqual(['NSCameraUsageDescription']);
  });

  test.each(['en', 'fr'])('every usage description has a translation for %s', (language) => {
    expect(Object.keys(config.locales[language].ios)).toEqual(permissionKeys);
  });

  test('universal links are the only entitlement', () => {
    expect(entitlements).toEqual({
      'com.apple.developer.associated-domains': ['applinks:quorate.example'],
    });
  });
});

describePlatform('android', () => {
  const { manifest } = nativeFiles.android.manifest;
  const [application] = manifest.application;

  test('the manifest adds only the camera, network and vibration permissions', () => {
    const permissions = manifest['uses-permission']
      .filter((permission) => permission.$['tools:node'] !== 'remove')
      .map((permission) => permission.$['android:name']);
    expect(permissions.sort()).toEqual([
      'android.permission.CAMERA',
      'android.permission.INTERNET',
      'android.permission.VIBRATE',
    ]);
  });

  test('join links are verified app links', () => {
    const filters = application.activity[0]['intent-filter'];
    expect(filters.find((filter) => filter.$?.['android:autoVerify']).data).toEqual([
      {
        $: {
          'android:scheme': 'https',
          'android:host': 'quorate.example',
          'android:pathPrefix': '/join/',
        },
      },
    ]);
  });

  test('the QR scanner’s metrics backend is removed', () => {
    expect(application.service).toContainEqual({
      $: {
        'android:name': expect.stringMatching(/TransportBackendDiscovery$/),
        'tools:node': 'remove',
      },
    });
  });

  test('AsyncStorage may grow to 100 MB', () => {
    expect(nativeFiles.android.gradleProperties).toContainEqual(
      expect.objectContaining({ key: 'AsyncStorage_db_size_in_MB', value: '100' })
    );
  });
});
