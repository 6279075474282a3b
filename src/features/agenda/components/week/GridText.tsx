import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, Text, type TextStyle } from 'react-native';

import { lineHeightOf, SCALE } from './measures';

const sized = (size: number): TextStyle => ({
  fontSize: size * SCALE,
  lineHeight: lineHeightOf(size),
});

const STYLES = StyleSheet.create({
  11: sized(11),
  12: sized(12),
  14: sized(14),
  bold: { fontWeight: '600' },
  struck: { textDecorationLine: 'line-through' },
});

interface GridTextProps {
  color: string;
  size?: 11 | 12 | 14;
  bold?: boolean;
  struck?: boolean;
  style?: StyleProp<TextStyle>;
  children: ReactNode;
}

/** Text whose size the grid can count on. A busy week has hundreds, so its styles are made once. */
export function GridText({
  color,
  size = 11,
  bold,
  struck,
  style,
  children,
}: GridTextProps): ReactNode {
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={1}
      style={[STYLES[size], bold && STYLES.bold, struck && STYLES.struck, style, { color }]}>
      {children}
    </Text>
  );
}
