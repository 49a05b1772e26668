import type { Permit } from '@otn/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Badge, Card, Icon, IconChip, Row, Stack, Text } from '@/components/ui';
import { selectIsOfflineReady } from '@/features/offline/selectors';
import { StatusBadge } from '@/features/permits/components/StatusBadge';
import { useFormat } from '@/i18n';
import { useAppSelector } from '@/store';

export function PermitCard({ permit }: { permit: Permit }) {
  const { t } = useTranslation(['home', 'common', 'offline']);
  const format = useFormat();
  const isReady = useAppSelector((state) => selectIsOfflineReady(state, permit.id));
  const { id, title, number, validFrom, validTo, shared } = permit;
  const validity = validFrom && validTo && `${format.day(validFrom)} – ${format.day(validTo)}`;
  return (
    <Card onPress={() => router.push(`/permits/${id}`)}>
      <Row>
        <IconChip name="document-text" />
        <Stack grow gap="xs">
          <Text variant="strong" numberOfLines={2}>
            {title || t('common:untitled')}
          </Text>
          {[number, validity].filter(Boolean).map((line, index) => (
            <Text key={index} variant="small" tone="neutral" numberOfLines={1}>
              {line}
            </Text>
          ))}
        </Stack>
        <Icon name="chevron-forward" size={18} />
      </Row>
      <Row wrap gap="sm">
        <StatusBadge permit={permit} />
        {isReady && (
          <Badge tone="success" icon="checkmark-circle" label={t('offline:ready.title')} />
        )}
        {shared && <Badge icon="people" label={t('shared')} />}
      </Row>
    </Card>
  );
}
