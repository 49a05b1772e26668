import { owedFields, rulesOf, type DraftCondition } from '@otn/domain';
import { rulesDoubt } from '@otn/domain/proposing';
import { useTranslation } from 'react-i18next';
import { Badge, Card, Icon, Row, Stack, Text } from '@/components/ui';
import { CategoryIcon } from '@/features/conditions/components/CategoryIcon';
import { RuleList } from '@/features/conditions/components/RuleList';
import { useFormat } from '@/i18n';
import { PartsBadge } from './ConditionParts';

export function ConditionLine({
  condition,
  ticked,
  whole,
  onPress,
}: {
  condition: DraftCondition;
  /** Makes the line a tick box. */
  ticked?: boolean;
  /** Shows all of a long text. */
  whole?: boolean;
  onPress?: () => void;
}) {
  const { t } = useTranslation(['editor', 'conditions', 'ruleEditor']);
  const format = useFormat();
  const { general, placement, chainageM, endChainageM } = condition;
  const { sourcePage, roadMarker, placeWords } = condition;
  const doubt = rulesDoubt(condition);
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
            {doubt && (
              <Badge
                tone={doubt === 'rulesDiffer' ? 'danger' : 'warning'}
                label={t(`ruleEditor:${doubt}`)}
              />
            )}
            {owedFields(condition).length > 0 && <Badge tone="danger" label={t('blocker.owed')} />}
            <PartsBadge condition={condition} />
            {roadMarker && !placeWords && (
              <Badge label={t('condition.roadMarker', { marker: roadMarker })} />
            )}
            {sourcePage && <Badge label={t('condition.page', { page: sourcePage })} />}
          </Row>
          {placeWords && !whole && (
            <Text variant="small" tone="neutral" numberOfLines={1}>
              {placeWords}
            </Text>
          )}
          <Text variant="small" numberOfLines={whole ? undefined : 3}>
            {condition.text}
          </Text>
        </Stack>
      </Row>
      <RuleList rules={rulesOf(condition)} size={36} />
    </Card>
  );
}
