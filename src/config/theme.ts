import type { TextStyle } from 'react-native';

/** Colours that are the same in the light and the dark scheme. */
export const fixedColors = {
  primary: '#FFB800',
  onPrimary: '#0F172A',
  pinOpen: '#2563EB',
  pinAcknowledged: '#FFB800',
  pinResolved: '#059669',
  pinDuplicate: '#64748B',
  unreadDot: '#EF4444',
  mediaBackground: '#000000',
  mediaScrim: 'rgba(15, 23, 42, 0.8)',
  onMedia: '#FFFFFF',
};

export const lightColors = {
  ...fixedColors,
  primarySoft: '#FFFBEB',
  background: '#F8FAFC',
  surface: '#FFFFFF',
  surfaceMuted: '#F1F5F9',
  border: '#E2E8F0',
  inputBorder: '#94A3B8',
  track: '#CBD5E1',
  text: '#0F172A',
  textSecondary: '#475569',
  /** Below AA contrast on `surfaceMuted`: use `textSecondary` there. */
  textMuted: '#64748B',
  inverse: '#0F172A',
  onInverse: '#FFFFFF',
  backdrop: 'rgba(15, 23, 42, 0.6)',
  neutral: '#475569',
  neutralSoft: '#F1F5F9',
  info: '#1D4ED8',
  infoSoft: '#EFF6FF',
  warning: '#92400E',
  warningSoft: '#FEF3C7',
  success: '#047857',
  successSoft: '#ECFDF5',
  danger: '#B91C1C',
  dangerSoft: '#FEF2F2',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...fixedColors,
  primarySoft: '#33290D',
  background: '#0B1120',
  surface: '#151E31',
  surfaceMuted: '#1E293B',
  border: '#2B3850',
  inputBorder: '#64748B',
  track: '#475569',
  text: '#F1F5F9',
  textSecondary: '#CBD5E1',
  textMuted: '#94A3B8',
  inverse: '#F1F5F9',
  onInverse: '#0F172A',
  backdrop: 'rgba(0, 0, 0, 0.7)',
  neutral: '#CBD5E1',
  neutralSoft: '#1E293B',
  info: '#93C5FD',
  infoSoft: '#172B52',
  warning: '#FCD34D',
  warningSoft: '#3B2F0B',
  success: '#6EE7B7',
  successSoft: '#0B3328',
  danger: '#FCA5A5',
  dangerSoft: '#421619',
};

/** A tone is a text colour, `colors[tone]`, on the fill `colors[tone + 'Soft']`. */
export type Tone = 'neutral' | 'info' | 'warning' | 'success' | 'danger';

/** One family for each weight: Android ignores `fontWeight` on asset fonts. */
export const fonts = {
  regular: 'Inter-Regular',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  black: 'Inter-Black',
};

function defineTextStyle(
  fontFamily: string,
  fontSize: number,
  lineHeight: number,
  letterSpacing = 0,
) {
  return { fontFamily, fontSize, lineHeight, letterSpacing };
}

export const typography = {
  display: defineTextStyle(fonts.black, 34, 40, -1),
  title: defineTextStyle(fonts.black, 28, 34, -0.7),
  heading: defineTextStyle(fonts.black, 22, 28, -0.4),
  screenTitle: defineTextStyle(fonts.bold, 17, 22),
  button: defineTextStyle(fonts.black, 16, 20),
  cardTitle: defineTextStyle(fonts.bold, 16, 21),
  bodyLarge: defineTextStyle(fonts.regular, 16, 24),
  body: defineTextStyle(fonts.regular, 15, 22),
  bodyStrong: defineTextStyle(fonts.bold, 15, 22),
  label: defineTextStyle(fonts.bold, 13, 18),
  caption: defineTextStyle(fonts.regular, 13, 18),
  captionStrong: defineTextStyle(fonts.semiBold, 13, 18),
  footnote: defineTextStyle(fonts.regular, 12, 16),
  footnoteStrong: defineTextStyle(fonts.semiBold, 12, 16),
  sectionLabel: {
    ...defineTextStyle(fonts.black, 12, 16, 1),
    textTransform: 'uppercase',
  },
  badge: {
    ...defineTextStyle(fonts.bold, 11, 14, 0.3),
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

export const MAX_FONT_SCALE = 2;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const radii = { control: 4, media: 8, card: 12, sheet: 16, pill: 999 };

export const sizes = {
  touchTarget: 48,
  input: 52,
  button: 56,
  /** The strip at the bottom of a map where its provider's logo must stay visible. */
  mapAttribution: 32,
};

export const shadows = { floating: '0 4px 16px rgba(15, 23, 42, 0.18)' };

export const opacities = { pressed: 0.65, disabled: 0.5 };

/** One frame, so that a pager's indicator follows the swipe. */
export const SCROLL_EVENT_INTERVAL_MS = 16;
