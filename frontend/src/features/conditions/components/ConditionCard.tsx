import { rulesOf, type Condition } from '@otn/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Row, Stack, Text } from '@/components/ui';
import { useFormat } from '@/i18n';
import { CategoryIcon } from './CategoryIcon';
import { RuleList } from './RuleList';

interface ConditionCardProps {
  condition: Condition;
  onPress?: () => void;
  trailing?: ReactNode;
  /** Under the text. */
  children?: ReactNode;
}

/** A condition's place, category, rules and the authority's own words. */
export function ConditionCard({ condition, onPress, trailing, children }: ConditionCardProps) {
  const { t } = useTranslation('conditions');
  const { metres } = useFormat();
  const { general, chainageM, endChainageM, category, text } = condition;
  const stretch = endChainageM === undefined ? [chainageM] : [chainageM, endChainageM];
  return (
    <Card onPress={onPress} testID="condition">
      <Row>
        <CategoryIcon category={category} />
        <Stack grow gap="xs">
          <Text variant="label">{t(`category.${category}`)}</Text>
          <Text variant="strong">
            {general ? t('general') : stretch.map((atM) => metres(atM)).join(' – ')}
          </Text>
        </Stack>
        {trailing}
      </Row>
      <RuleList rules={rulesOf(condition)} />
      <Text lang={condition.language}>{text}</Text>
      {children}
    </Card>
  );
}
