import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Easing, Pressable } from 'react-native';
import { vibrateDone } from '@/lib/haptics';
import { makeStyles } from '@/theme';
import { GlanceText } from './Glance';

const HOLD_MS = 2_000;
const RELEASE_MS = 150;

/**
 * Acts after being held for two seconds, so that a bump in the road cannot press it. It is only
 * outlined: on this screen, a red area is an alarm.
 */
export function HoldButton({ label, onHeld }: { label: string; onHeld: () => void }) {
  const { t } = useTranslation('drive');
  const styles = useStyles();
  const [held] = useState(() => new Animated.Value(0));
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timer.current), []);

  function fillTo(toValue: number, duration: number) {
    clearTimeout(timer.current);
    Animated.timing(held, {
      toValue,
      duration,
      easing: Easing.linear,
      useNativeDriver: false,
    }).start();
  }
  // Timed here, since a long press ends when the finger shakes, and never comes from a keyboard.
  function hold() {
    fillTo(1, HOLD_MS);
    timer.current = setTimeout(() => {
      vibrateDone();
      onHeld();
    }, HOLD_MS);
  }

  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityHint={t('hold')}
      accessibilityActions={[{ name: 'longpress', label }]}
      onAccessibilityAction={onHeld}
      // Without a handler, a phone's browser ends the hold with its own menu.
      onLongPress={() => {}}
      onPressIn={hold}
      onPressOut={() => fillTo(0, RELEASE_MS)}
      style={styles.button}
    >
      <Animated.View style={[styles.fill, { transform: [{ scaleX: held }] }]} />
      <GlanceText heavy centred size={17} tone="danger" selectable={false}>
        {label}
      </GlanceText>
      <GlanceText centred size={14} tone="danger" selectable={false}>
        {t('hold')}
      </GlanceText>
    </Pressable>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  button: {
    flexGrow: 4,
    flexBasis: 104,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    paddingVertical: space.xs,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.dangerText,
    overflow: 'hidden',
  },
  fill: {
    position: 'absolute',
    inset: 0,
    backgroundColor: colors.danger,
    opacity: 0.4,
    transformOrigin: 'left',
  },
}));
