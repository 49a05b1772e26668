import type { TextStyle } from 'react-native';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { sm: 10, control: 14, card: 18, dialog: 20, pill: 999 } as const;
export const size = { touch: 48, control: 54, content: 1000, form: 480, rail: 232 } as const;
/** The smallest phones are narrower than this. */
export const NARROW_BELOW_PX = 360;
export const WIDE_FROM_PX = 768;
/** A tablet on its side has room for two columns. */
export const COLUMNS_FROM_PX = 1000;
/** A phone on its side is lower than this. */
export const SHORT_BELOW_PX = 480;

export const font = {
  regular: 'Inter_400Regular',
  medium: 'Inter_600SemiBold',
  heavy: 'Inter_800ExtraBold',
} as const;

export const type = {
  figure: {
    fontFamily: font.heavy,
    fontSize: 56,
    lineHeight: 64,
    letterSpacing: -1.5,
    fontVariant: ['tabular-nums'],
  },
  title: { fontFamily: font.heavy, fontSize: 28, lineHeight: 34, letterSpacing: -0.7 },
  heading: { fontFamily: font.heavy, fontSize: 19, lineHeight: 25, letterSpacing: -0.3 },
  strong: { fontFamily: font.medium, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: font.regular, fontSize: 16, lineHeight: 23 },
  small: { fontFamily: font.regular, fontSize: 14, lineHeight: 20 },
  smallStrong: { fontFamily: font.medium, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: font.medium, fontSize: 12, lineHeight: 16 },
  label: {
    fontFamily: font.heavy,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export const shadow = {
  card: '0 2px 8px rgba(17, 24, 39, 0.05)',
  floating: '0 6px 20px rgba(17, 24, 39, 0.18)',
} as const;
