import type { Permit } from '@otn/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Badge, Card, Icon, IconChip, Row, Stack, Text } from '@/components/ui';
import { selectIsOfflineReady } from '@/data/offline/selectors';
import { isAssignedTo } from '@/data/permits/selectors';
import { StatusBadge } from '@/features/permits/components/StatusBadge';
import { useFormat } from '@/i18n';
import { useAppSelector } from '@/store';

export function PermitCard({ permit }: { permit: Permit }) {
  const { t } = useTranslation(['home', 'common', 'offline']);
  const format = useFormat();
  const isReady = useAppSelector((state) => selectIsOfflineReady(state, permit.id));
  const isMine = useAppSelector((state) => isAssignedTo(permit, state.account.user));
  const { id, title, number, shared, partCount } = permit;
  return (
    <Card onPress={() => router.push(`/permits/${id}`)}>
      <Row>
        <IconChip name="document-text" />
        <Stack grow gap="xs">
          <Text variant="strong" numberOfLines={3}>
            {title || t('common:untitled')}
          </Text>
          {[number, format.validity(permit)].filter(Boolean).map((line, index) => (
            <Text key={index} variant="small" tone="neutral" numberOfLines={2}>
              {line}
            </Text>
          ))}
        </Stack>
        <Icon name="chevron-forward" size={18} />
      </Row>
      <Row wrap gap="sm">
        {isMine && <Badge tone="accent" icon="person" label={t('assigned')} />}
        <StatusBadge permit={permit} />
        {isReady && (
          <Badge tone="success" icon="checkmark-circle" label={t('offline:ready.title')} />
        )}
        {partCount > 1 && (
          <Badge icon="git-commit" label={t('common:part.count', { count: partCount })} />
        )}
        {shared && <Badge icon="people" label={t('shared')} />}
      </Row>
    </Card>
  );
}
