import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Easing, Pressable } from 'react-native';
import { vibrateDone } from '@/lib/haptics';
import { makeStyles, useTheme } from '@/theme';
import { GlanceText } from './Glance';

const HOLD_MS = 2_000;

/** Acts after being held for two seconds, so that a bump in the road cannot press it. */
export function HoldButton({ label, onHeld }: { label: string; onHeld: () => void }) {
  const { t } = useTranslation('drive');
  const styles = useStyles();
  const { onDanger } = useTheme().colors;
  const [held] = useState(() => new Animated.Value(0));
  const fillTo = (toValue: number, duration: number) =>
    Animated.timing(held, { toValue, duration, easing: Easing.linear, useNativeDriver: false });
  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityHint={t('hold')}
      accessibilityActions={[{ name: 'longpress', label }]}
      onAccessibilityAction={onHeld}
      delayLongPress={HOLD_MS}
      onLongPress={() => {
        vibrateDone();
        onHeld();
      }}
      onPressIn={() => fillTo(1, HOLD_MS).start()}
      onPressOut={() => fillTo(0, 150).start()}
      style={styles.button}
    >
      <Animated.View style={[styles.fill, { transform: [{ scaleX: held }] }]} />
      <GlanceText heavy centred size={17} color={onDanger} selectable={false}>
        {label}
      </GlanceText>
      <GlanceText centred size={14} color={onDanger} selectable={false}>
        {t('hold')}
      </GlanceText>
    </Pressable>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  button: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    paddingVertical: space.xs,
    borderRadius: radius.control,
    backgroundColor: colors.danger,
    overflow: 'hidden',
  },
  fill: { position: 'absolute', inset: 0, backgroundColor: colors.scrim, transformOrigin: 'left' },
}));
