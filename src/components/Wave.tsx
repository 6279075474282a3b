import { type ReactNode, useId } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { usePalette } from '@/theme/usePalette';

const CREST = 22;

/** The violet ground at the top of every screen, from under the status bar to its wavy edge. */
export function Wave({ children }: { children: ReactNode }): ReactNode {
  const palette = usePalette();
  const { top, left, right } = useSafeAreaInsets();
  // A browser draws no gradient that is defined in a hidden screen, so each has its own.
  const gradient = useId().replace(/\W/g, '');

  return (
    <View
      className="masthead"
      style={{ paddingTop: top, paddingLeft: left, paddingRight: right, paddingBottom: CREST }}>
      <View aria-hidden className="absolute inset-0">
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient id={gradient} x1="0" y1="0" x2="1" y2="1">
              <Stop offset="0" stopColor={palette.brandLight} />
              <Stop offset="1" stopColor={palette.brandDeep} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${gradient})`} />
        </Svg>
      </View>
      <View aria-hidden className="absolute inset-x-0 -bottom-px">
        <Svg width="100%" height={CREST} viewBox="0 0 400 22" preserveAspectRatio="none">
          <Path d="M0 16C60 3 120 1 190 11S330 24 400 2V22H0Z" fill={palette.page} />
        </Svg>
      </View>
      {children}
    </View>
  );
}
