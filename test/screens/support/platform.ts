import { Platform } from 'react-native';

/** Every test file runs once per platform. This defines `tests` only in the run for `platform`. */
export function describePlatform(platform: 'ios' | 'android', tests: () => void) {
  if (Platform.OS === platform) describe(`on ${platform}`, tests);
}
