import { rulesOf, type Condition } from '@otn/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Row, Stack, Text } from '@/components/ui';
import { useFormat } from '@/i18n';
import { CallButton } from './CallButton';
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
  const { place } = useFormat();
  const { general, chainageM, endChainageM, category, text } = condition;
  const stretch = endChainageM === undefined ? [chainageM] : [chainageM, endChainageM];
  const rules = rulesOf(condition);
  const phone = rules.find((rule) => rule.kind === 'phone')?.phone;
  return (
    <Stack gap="sm">
      <Card onPress={onPress} testID="condition">
        <Row>
          <CategoryIcon category={category} />
          <Stack grow gap="xs">
            <Text variant="label">{t(`category.${category}`)}</Text>
            <Text variant="strong">
              {general ? t('general') : stretch.map((atM) => place(atM)).join(' – ')}
            </Text>
          </Stack>
          {trailing}
        </Row>
        <RuleList rules={rules} />
        <Text lang={condition.language}>{text}</Text>
        {children}
      </Card>
      {phone && <CallButton phone={phone} />}
    </Stack>
  );
}
