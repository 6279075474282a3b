import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

const VARIANTS = {
  display: 'text-4xl font-bold',
  title: 'text-[1.375rem] font-bold leading-7',
  heading: 'text-lg font-semibold leading-6',
  strong: 'text-base font-semibold leading-[1.375rem]',
  body: 'text-base leading-[1.375rem]',
  label: 'text-sm font-semibold',
  small: 'text-sm',
  tag: 'text-[0.8125rem] font-semibold leading-[1.125rem]',
  tiny: 'text-xs font-medium',
};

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

export function Text({ variant = 'body', tone = 'ink', className, ...rest }: TextProps): ReactNode {
  return <NativeText className={clsx(VARIANTS[variant], TONES[tone], className)} {...rest} />;
}
