import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { loadAsync } from 'expo-font';
import { Platform } from 'react-native';

import { ICON_FONT_PATH } from '@/theme/iconNames';

/**
 * Starts loading the icon font before the first icon mounts. Phones bundle the full font. A browser
 * registers the subset under the same family name, so the icons never download the full one.
 */
export function preloadIconFont(): void {
  const fonts =
    Platform.OS === 'web'
      ? { [MaterialCommunityIcons.getFontFamily()]: ICON_FONT_PATH }
      : MaterialCommunityIcons.font;
  // A browser still applies a font that arrives after the timeout, and a phone's icons retry.
  loadAsync(fonts).catch(() => undefined);
}
