import type { ComponentProps } from 'react';
import { View, type ViewProps } from 'react-native';
import { Text } from '@/components/ui';
import { makeStyles, useTheme } from '@/theme';
import { useDensity } from '../hooks/use-density';
import { useScale } from '../hooks/use-scale';

/** The sizes are large already. Beyond this, a system setting would push figures off the screen. */
const MAX_FONT_SCALE = 1.2;

interface GlanceTextProps extends ComponentProps<typeof Text> {
  size: number;
  heavy?: boolean;
  color?: string;
}

/** Text to be read from a metre away. */
export function GlanceText({ size, heavy, color, style, ...props }: GlanceTextProps) {
  const { font, type } = useTheme();
  const fontSize = Math.max(type.caption.fontSize, Math.round(size * useScale()));
  const lineHeight = Math.round(fontSize * (size > 30 ? 1.1 : 1.28));
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[
        { fontFamily: heavy ? font.heavy : font.medium, fontSize, lineHeight },
        color !== undefined && { color },
        style,
      ]}
    />
  );
}

/** A formatted number among its unit and words, the number large and steady as it counts. */
export function Figure({ value, size, ...props }: GlanceTextProps & { value: string }) {
  const [start, end] = [value.search(/[≈–\d]/), value.lastIndexOf('\u00a0')];
  const { color, tone } = props;
  const small = { size: Math.max(16, size * 0.42), color, tone, style: { letterSpacing: 0 } };
  return (
    <GlanceText
      heavy
      size={size}
      numberOfLines={1}
      style={{ fontVariant: ['tabular-nums'], letterSpacing: -size / 40, flexShrink: 0 }}
      {...props}
    >
      <GlanceText {...small}>{value.slice(0, start)}</GlanceText>
      {value.slice(start, end)}
      <GlanceText {...small}>{value.slice(end)}</GlanceText>
    </GlanceText>
  );
}

/** A card that floats over the map. */
export function Panel({ style, ...props }: ViewProps) {
  const styles = useStyles();
  const scale = useScale();
  const rowGap = (useDensity().tight ? 5 : 8) * scale;
  const spacing = { paddingHorizontal: 12 * scale, paddingVertical: 1.5 * rowGap, rowGap };
  return <View {...props} style={[styles.panel, spacing, style]} />;
}

const useStyles = makeStyles(({ colors, radius, shadow }) => ({
  panel: {
    backgroundColor: colors.card,
    borderRadius: radius.dialog,
    borderWidth: 1,
    borderColor: colors.outline,
    boxShadow: shadow.floating,
  },
}));
