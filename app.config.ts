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

const config: ExpoConfig = {
  name: 'Quorate',
  slug: 'quorate',
  scheme: 'quorate',
  version: '1.0.0',
  platforms: ['ios', 'android', 'web'],
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    supportsTablet: true,
    ...(IOS_APP_ID && { appleTeamId, bundleIdentifier: bundleParts.join('.') }),
    ...(linkHost && { associatedDomains: [`applinks:${linkHost}`] }),
  },
  android: {
    package: ANDROID_PACKAGE,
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
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 112, backgroundColor: brandDeep },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: brandDeep }],
    [
      'expo-camera',
      {
        cameraPermission: 'Quorate uses the camera only to scan a project’s QR code.',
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
