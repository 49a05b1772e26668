import type { User } from '@otn/domain';
import { Link, usePathname, type Href } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import {
  ConfirmDialog,
  Icon,
  IconChip,
  Row,
  Stack,
  Text,
  Touchable,
  type IconName,
} from '@/components/ui';
import { PasswordDialog } from '@/features/auth/components/PasswordDialog';
import { useHasUnsent } from '@/features/auth/hooks/use-has-unsent';
import { signOut } from '@/data/account/session.service';
import { makeStyles, useLayout } from '@/theme';
import { useChange } from '../hooks/use-office-data';
import { ErrorNotice } from './Loaded';

/** In a narrower window the rail shows only its icons, and leaves the room to the tables. */
const LABELS_FROM_PX = 1100;

interface RailItemProps {
  icon: IconName;
  label: string;
  href?: Href & string;
  onPress?: () => void;
}

function RailItem({ icon, label, href, onPress }: RailItemProps) {
  const styles = useStyles();
  const pathname = usePathname();
  const hasLabel = useLayout().width >= LABELS_FROM_PX;
  const isCurrent = pathname === href || pathname.startsWith(`${href}/`);
  const tone = isCurrent ? 'accent' : 'neutral';
  const item = (
    <Touchable
      aria-label={label}
      aria-current={isCurrent ? 'page' : undefined}
      onPress={onPress}
      style={StyleSheet.flatten([styles.item, isCurrent && styles.current])}
    >
      <Icon name={icon} tone={tone} />
      {hasLabel && (
        <Text variant="smallStrong" tone={tone}>
          {label}
        </Text>
      )}
    </Touchable>
  );
  return href ? (
    <Link href={href} asChild role="link">
      {item}
    </Link>
  ) : (
    item
  );
}

/** A rail on the left, or on a phone a bar at the bottom. */
export function Rail({ user }: { user: User }) {
  const { t } = useTranslation('office');
  const styles = useStyles();
  const { width, isWide } = useLayout();
  const hasLabels = width >= LABELS_FROM_PX;
  const [isChangingPassword, setChangingPassword] = useState(false);
  const [isAsking, setAsking] = useState(false);
  const hasUnsent = useHasUnsent();
  const leaving = useChange(signOut);
  const isOperator = user.role === 'operator';
  return (
    <ScrollView
      role="navigation"
      aria-label={t('rail.office')}
      style={[styles.rail, isWide ? styles.beside : styles.below, hasLabels && styles.wide]}
      contentContainerStyle={isWide ? styles.content : styles.bar}
    >
      {isWide && (
        <Row style={styles.brand}>
          <IconChip name="briefcase" />
          {hasLabels && (
            <Stack grow gap="xs">
              <Text variant="strong">{t('rail.office')}</Text>
              <Text variant="caption" tone="neutral" numberOfLines={1}>
                {user.name || user.email}
              </Text>
            </Stack>
          )}
        </Row>
      )}
      <Stack grow gap="xs" style={[styles.pages, !isWide && styles.inRow]}>
        {isOperator ? (
          <RailItem icon="business-outline" label={t('companies.title')} href="/office/companies" />
        ) : (
          <>
            <RailItem icon="documents-outline" label={t('permits.title')} href="/office/permits" />
            <RailItem icon="navigate-outline" label={t('trips.title')} href="/office/trips" />
            <RailItem icon="people-outline" label={t('company.title')} href="/office/company" />
          </>
        )}
      </Stack>
      {!isOperator && <RailItem icon="phone-portrait-outline" label={t('rail.drivers')} href="/" />}
      <RailItem
        icon="key-outline"
        label={t('passwordChange.change', { ns: 'auth' })}
        onPress={() => setChangingPassword(true)}
      />
      <RailItem
        icon="log-out-outline"
        label={t('rail.signOut')}
        onPress={() => (hasUnsent ? setAsking(true) : leaving.mutate())}
      />
      {isAsking && (
        <ConfirmDialog
          title={t('signOutTitle', { ns: 'auth' })}
          text={t('signOutUnsent', { ns: 'auth' })}
          confirmLabel={t('rail.signOut')}
          busy={leaving.isPending}
          onConfirm={() => leaving.mutate(undefined, { onError: () => setAsking(false) })}
          onClose={() => setAsking(false)}
        />
      )}
      <ErrorNotice error={leaving.error} />
      {isChangingPassword && <PasswordDialog onClose={() => setChangingPassword(false)} />}
    </ScrollView>
  );
}

const useStyles = makeStyles(({ colors, size, space, radius }) => ({
  rail: {
    flexGrow: 0,
    flexShrink: 0,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  beside: { borderRightWidth: 1 },
  below: { borderTopWidth: 1 },
  bar: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs, padding: space.sm },
  inRow: { flexDirection: 'row' },
  wide: { width: size.rail },
  content: { flexGrow: 1, gap: space.xs, padding: space.md },
  brand: { paddingHorizontal: 2, paddingTop: space.lg, paddingBottom: space.xl },
  pages: { flexBasis: 'auto' },
  item: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md + 1,
    borderRadius: radius.control,
  },
  current: { backgroundColor: colors.accentSoft },
}));
