import { clsx } from 'clsx';
import { type ReactNode, useContext } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { getTextSize } from '@/theme/fontScale';

import { MaxFontScaleContext } from './PinnedArea';

const VARIANTS = {
  display: { size: 'display', classes: 'text-display font-bold' },
  title: { size: 'title', classes: 'text-title font-bold' },
  heading: { size: 'heading', classes: 'text-heading font-semibold' },
  strong: { size: 'body', classes: 'text-body font-semibold' },
  body: { size: 'body', classes: 'text-body' },
  label: { size: 'small', classes: 'text-small font-semibold' },
  small: { size: 'small', classes: 'text-small' },
  tag: { size: 'tag', classes: 'text-tag font-semibold' },
  tiny: { size: 'tiny', classes: 'text-tiny font-medium' },
} as const;

const TONES = {
  ink: 'text-ink',
  muted: 'text-muted',
  primary: 'text-primary',
  onPrimary: 'text-on-primary',
  onBrand: 'text-on-brand',
  danger: 'text-danger',
  free: 'text-free',
  notice: 'text-notice',
};

export type Tone = keyof typeof TONES;

interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  tone?: Tone;
}

export function Text({
  variant = 'body',
  tone = 'ink',
  className,
  style,
  maxFontSizeMultiplier,
  ...rest
}: TextProps): ReactNode {
  const { size, classes } = VARIANTS[variant];
  const maxFontScale = Math.min(maxFontSizeMultiplier ?? Infinity, useContext(MaxFontScaleContext));
  const isLimited = maxFontScale < Infinity;
  return (
    <NativeText
      // Without `min-w-0`, a browser lets a long word overflow its row, where a phone breaks it.
      className={clsx('min-w-0', classes, TONES[tone], className)}
      maxFontSizeMultiplier={isLimited ? maxFontScale : undefined}
      // React Native for Web ignores `maxFontSizeMultiplier`, so the limit is also set as a style.
      style={isLimited ? [getTextSize(size, maxFontScale), style] : style}
      {...rest}
    />
  );
}
