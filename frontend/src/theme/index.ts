import { createContext, use } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { palettes } from './palette';
import {
  COLUMNS_FROM_PX,
  font,
  NARROW_BELOW_PX,
  radius,
  shadow,
  SHORT_BELOW_PX,
  size,
  space,
  type,
  WIDE_FROM_PX,
} from './tokens';

export type Scheme = keyof typeof palettes;
export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'danger';

function themeOf(scheme: Scheme) {
  const colors = palettes[scheme];
  const tones: Record<Tone, { text: string; soft: string }> = {
    neutral: { text: colors.muted, soft: colors.sunken },
    accent: { text: colors.accentText, soft: colors.accentSoft },
    success: { text: colors.successText, soft: colors.successSoft },
    warning: { text: colors.warningText, soft: colors.warningSoft },
    danger: { text: colors.dangerText, soft: colors.dangerSoft },
  };
  return { scheme, colors, tones, space, radius, size, font, type, shadow };
}

export type Theme = ReturnType<typeof themeOf>;
export const themes: Record<Scheme, Theme> = { light: themeOf('light'), dark: themeOf('dark') };

/** Provide it again further down to give a part of the screen another scheme. */
export const SchemeContext = createContext<Scheme>('light');
export const useTheme = (): Theme => themes[use(SchemeContext)];

/** Turns styles that depend on the theme into a hook. Each scheme's sheet is made once. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  describe: (theme: Theme) => Styles,
): () => Styles {
  const sheets = {
    light: StyleSheet.create(describe(themes.light)),
    dark: StyleSheet.create(describe(themes.dark)),
  };
  return function useStyles() {
    return sheets[use(SchemeContext)];
  };
}

export function useLayout() {
  const { width, height } = useWindowDimensions();
  return {
    width,
    height,
    isNarrow: width < NARROW_BELOW_PX,
    isWide: width >= WIDE_FROM_PX,
    fitsColumns: width >= COLUMNS_FROM_PX,
    isShort: height < SHORT_BELOW_PX,
    isLandscape: width > height,
  };
}
