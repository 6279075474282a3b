import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { PALETTES } from './src/theme/tokens';

const { EXPO_PUBLIC_SERVER_URL, IOS_APP_ID, ANDROID_PACKAGE } = process.env;
const { brandDeep, onBrand } = PALETTES.light;

/** Join links open the app itself once the server is on HTTPS and the app's ids are given. */
const linkHost = EXPO_PUBLIC_SERVER_URL?.startsWith('https://')
  ? new URL(EXPO_PUBLIC_SERVER_URL).hostname
  : null;
/** Apple's app id is the team's id, a dot, and the bundle identifier. */
const [appleTeamId, ...bundleParts] = IOS_APP_ID?.split('.') ?? [];

const CAMERA_PERMISSION_TEXTS = {
  en: 'Quorate uses the camera only to scan a project’s QR code.',
  fr: 'Quorate utilise l’appareil photo uniquement pour scanner le QR code d’un projet.',
};

/** Expo's template and the libraries declare these for features that the app does not use. */
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'com.google.android.c2dm.permission.RECEIVE',
];

const config: ExpoConfig = {
  name: 'Quorate',
  slug: 'quorate',
  scheme: 'quorate',
  version: '1.0.0',
  platforms: ['ios', 'android', 'web'],
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  locales: {
    en: { ios: { NSCameraUsageDescription: CAMERA_PERMISSION_TEXTS.en } },
    fr: { ios: { NSCameraUsageDescription: CAMERA_PERMISSION_TEXTS.fr } },
  },
  ios: {
    supportsTablet: true,
    ...(IOS_APP_ID && { appleTeamId, bundleIdentifier: bundleParts.join('.') }),
    ...(linkHost && { associatedDomains: [`applinks:${linkHost}`] }),
  },
  android: {
    package: ANDROID_PACKAGE,
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: onBrand },
    ...(linkHost && {
      intentFilters: [
        {
          action: 'VIEW',
          autoVerify: true,
          category: ['BROWSABLE', 'DEFAULT'],
          data: [{ scheme: 'https', host: linkHost, pathPrefix: '/join/' }],
        },
      ],
    }),
  },
  web: { output: 'single', themeColor: brandDeep },
  plugins: [
    // Plugins modify the native projects in reverse order, so this one overrides the others.
    './scripts/nativeProjectPlugin.ts',
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 112, backgroundColor: brandDeep },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: brandDeep }],
    [
      'expo-camera',
      {
        cameraPermission: CAMERA_PERMISSION_TEXTS.en,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    ['expo-localization', { supportedLocales: ['en', 'fr'] }],
    ['expo-secure-store', { faceIDPermission: false }],
    'expo-background-task',
  ],
};

export default config;
