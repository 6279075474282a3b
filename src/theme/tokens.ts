import type { Colour } from '@quorate/core';

const brand = {
  brandLight: '#7C3AED',
  brandDeep: '#5B21B6',
  brandAccent: '#0D9488',
  onBrand: '#FFFFFF',
  /** Behind `onBrand` text: conflict badges and destructive buttons. */
  alarm: '#C81E1E',
  /** A QR code scans best dark on light, whatever the scheme. */
  qrInk: '#1E1B2E',
  qrPaper: '#FFFFFF',
};

const light = {
  ...brand,
  page: '#F7F5FF',
  card: '#FFFFFF',
  ink: '#1E1B2E',
  muted: '#625F73',
  line: '#E5E1F2',
  outline: '#8B869E',
  primary: '#6D28D9',
  onPrimary: '#FFFFFF',
  primarySoft: '#EBE6FC',
  primaryLine: '#B9A5EC',
  /** The selected segment, which is lighter than its `primarySoft` track in both schemes. */
  selected: '#FFFFFF',
  danger: '#C81E1E',
  dangerSoft: '#FFEBEB',
  free: '#166534',
  freeSoft: '#DCFCE7',
  notice: '#854D0E',
  noticeSoft: '#FEF3C7',
  scrim: 'rgba(19, 17, 31, 0.5)',
  shade: 'rgba(76, 29, 149, 0.07)',
};

export type Palette = typeof light;

const dark: Palette = {
  ...brand,
  page: '#13111F',
  card: '#1F1C31',
  ink: '#F4F2FB',
  muted: '#A6A2BA',
  line: '#322E4A',
  outline: '#7C7794',
  primary: '#C4B5FD',
  onPrimary: '#2E1065',
  primarySoft: '#2D2750',
  primaryLine: '#6B5CA5',
  selected: '#483D80',
  danger: '#FDA4AF',
  dangerSoft: '#3F1A26',
  free: '#86EFAC',
  freeSoft: '#14352A',
  notice: '#FCD34D',
  noticeSoft: '#3A2E14',
  scrim: 'rgba(0, 0, 0, 0.65)',
  shade: 'rgba(0, 0, 0, 0.25)',
};

/** Tailwind names each in kebab case: `bg-primary-soft`, `text-on-brand`. */
export const PALETTES = { light, dark };

/** Points per `rem` at the default text size. */
export const ROOT_FONT_SIZE = 16;

export interface TextSize {
  fontSize: number;
  lineHeight: number;
}

/** Tailwind has a class for each: `text-title`, `text-body`. */
export const TEXT_SIZES = {
  display: { fontSize: 36, lineHeight: 40 },
  title: { fontSize: 22, lineHeight: 28 },
  heading: { fontSize: 18, lineHeight: 24 },
  body: { fontSize: 16, lineHeight: 22 },
  small: { fontSize: 14, lineHeight: 20 },
  tag: { fontSize: 13, lineHeight: 18 },
  tiny: { fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextSize>;

/** A commission's colour as a dot or bar, as a ground, and as text on that ground. */
export interface Tint {
  solid: string;
  soft: string;
  text: string;
}

export const TINTS: Record<keyof typeof PALETTES, Record<Colour, Tint>> = {
  light: {
    violet: { solid: '#7C3AED', soft: '#EDE9FE', text: '#5B21B6' },
    blue: { solid: '#2563EB', soft: '#DBEAFE', text: '#1E40AF' },
    teal: { solid: '#0D9488', soft: '#CCFBF1', text: '#115E59' },
    green: { solid: '#16A34A', soft: '#DCFCE7', text: '#166534' },
    amber: { solid: '#D97706', soft: '#FEF3C7', text: '#92400E' },
    orange: { solid: '#EA580C', soft: '#FFEDD5', text: '#9A3412' },
    pink: { solid: '#DB2777', soft: '#FCE7F3', text: '#9D174D' },
    slate: { solid: '#64748B', soft: '#E2E8F0', text: '#334155' },
  },
  dark: {
    violet: { solid: '#8B5CF6', soft: '#33265E', text: '#DDD6FE' },
    blue: { solid: '#3B82F6', soft: '#1C2F5A', text: '#BFDBFE' },
    teal: { solid: '#0D9488', soft: '#123B3E', text: '#99F6E4' },
    green: { solid: '#16A34A', soft: '#163B2A', text: '#BBF7D0' },
    amber: { solid: '#D97706', soft: '#42320F', text: '#FDE68A' },
    orange: { solid: '#EA580C', soft: '#482A17', text: '#FED7AA' },
    pink: { solid: '#EC4899', soft: '#481F40', text: '#FBCFE8' },
    slate: { solid: '#7C8BA1', soft: '#2F374A', text: '#E2E8F0' },
  },
};
