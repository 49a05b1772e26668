import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useErrorText } from '@/i18n';
import { makeStyles, useTheme, type Tone } from '@/theme';
import { Button } from './Button';
import { IconChip, type IconName } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  text?: string;
  tone?: Tone;
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, text, tone, children }: EmptyStateProps) {
  const styles = useStyles();
  return (
    <Stack style={styles.state}>
      <IconChip name={icon} size={72} tone={tone} />
      <Text variant="heading" centred>
        {title}
      </Text>
      {text ? (
        <Text tone="neutral" centred>
          {text}
        </Text>
      ) : null}
      {children ? <Stack style={styles.actions}>{children}</Stack> : null}
    </Stack>
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry?: () => void }) {
  const { t } = useTranslation('common');
  const errorText = useErrorText();
  return (
    <EmptyState icon="alert-circle" tone="danger" title={t('notLoaded')} text={errorText(error)}>
      {onRetry && <Button variant="secondary" label={t('retry')} onPress={() => onRetry()} />}
    </EmptyState>
  );
}

export function Loading() {
  const { t } = useTranslation('common');
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.state}>
      <ActivityIndicator size="large" color={colors.accent} aria-label={t('loading')} />
    </View>
  );
}

/** @param share from 0 to 1 */
export function ProgressBar({ share, label }: { share: number; label: string }) {
  const styles = useStyles();
  const percent = Math.round(Math.min(1, Math.max(0, share || 0)) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = makeStyles(({ colors, space, size, radius }) => ({
  state: {
    flexGrow: 1,
    width: '100%',
    maxWidth: size.form,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: space.xxl,
    paddingHorizontal: space.lg,
  },
  actions: { alignSelf: 'stretch', marginTop: space.md },
  track: {
    height: 8,
    borderRadius: radius.pill,
    backgroundColor: colors.accentSoft,
    overflow: 'hidden',
  },
  fill: { height: '100%', backgroundColor: colors.accent },
}));
