import type { DraftCondition } from '@otn/domain';
import { useTranslation } from 'react-i18next';
import { Badge, Card, Icon, Row, Stack, Text } from '@/components/ui';
import { CategoryIcon } from '@/features/conditions/components/CategoryIcon';
import { LimitSign } from '@/features/conditions/components/LimitSign';
import { useFormat } from '@/i18n';
import { PartsBadge } from './ConditionParts';

export function ConditionLine({
  condition,
  ticked,
  onPress,
}: {
  condition: DraftCondition;
  /** Makes the line a tick box. */
  ticked?: boolean;
  onPress?: () => void;
}) {
  const { t } = useTranslation(['editor', 'conditions']);
  const format = useFormat();
  const { general, placement, chainageM, endChainageM } = condition;
  const { speedLimitKmh, sourcePage, roadMarker } = condition;
  const extent = [chainageM, endChainageM].flatMap((m) =>
    m === undefined ? [] : format.metres(m),
  );
  return (
    <Card
      testID="draft-condition"
      onPress={onPress}
      {...(ticked !== undefined && { role: 'checkbox', 'aria-checked': ticked })}
    >
      <Row>
        {ticked !== undefined && (
          <Icon name={ticked ? 'checkbox' : 'square-outline'} size={28} tone="accent" />
        )}
        <CategoryIcon category={condition.category} size={40} />
        <Stack grow gap="xs">
          <Row wrap gap="sm">
            {general || placement === 'placed' ? (
              <Text variant="smallStrong">
                {general ? t('conditions:general') : extent.join(' – ')}
              </Text>
            ) : (
              <Badge tone="danger" icon="warning" label={t(`placement.${placement}`)} />
            )}
            <PartsBadge condition={condition} />
            {roadMarker && <Badge label={t('condition.roadMarker', { marker: roadMarker })} />}
            {sourcePage && <Badge label={t('condition.page', { page: sourcePage })} />}
          </Row>
          <Text variant="small" numberOfLines={3}>
            {condition.text}
          </Text>
        </Stack>
        {speedLimitKmh !== undefined && <LimitSign limitKmh={speedLimitKmh} size={36} />}
      </Row>
    </Card>
  );
}
