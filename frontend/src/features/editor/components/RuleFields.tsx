import {
  LIMITS,
  RULE_KINDS,
  rulesOf,
  withRules,
  type DraftCondition,
  type Rule,
  type RuleKind,
} from '@otn/domain';
import { REPEATABLE } from '@otn/domain/proposing';
import { useTranslation } from 'react-i18next';
import { IconButton, Row, Stack, Text } from '@/components/ui';
import { RuleList } from '@/features/conditions/components/RuleList';
import { RuleSign } from '@/features/conditions/components/RuleSign';
import { useRuleText } from '@/features/conditions/hooks/use-rule-text';
import { RuleCheck } from './RuleCheck';
import { RuleValues } from './RuleValues';
import { Select } from './Select';

/** A rule as it is added, before a person sets its values. */
function newRule(kind: RuleKind): Rule {
  switch (kind) {
    case 'speedLimit':
      return { kind, kmh: 5 };
    case 'lane':
      return { kind, lane: 'right' };
    case 'showSign':
      return { kind, sign: 'noLorryOvertaking' };
    case 'gap':
      return { kind, metres: 50 };
    case 'clearHeight':
    case 'clearWidth':
      return { kind, metres: 4 };
    case 'drivingTime':
      return {
        kind,
        mode: 'allowed',
        roads: 'all',
        days: [1, 2, 3, 4],
        from: '22:00',
        to: '06:00',
      };
    default:
      return { kind };
  }
}

export interface RuleFieldsProps {
  condition: DraftCondition;
  onChange: (recipe: (condition: DraftCondition) => DraftCondition) => void;
}

/** A condition's rules: to change, to add to, and to confirm against its words. */
export function RuleFields({ condition, onChange }: RuleFieldsProps) {
  const { t } = useTranslation('ruleEditor');
  const textOf = useRuleText();
  const rules = rulesOf(condition);
  const replace = (index: number, ...by: Rule[]) =>
    onChange((last) =>
      withRules(
        last,
        rulesOf(last).flatMap((each, at) => (at === index ? by : each)),
      ),
    );
  const addable = RULE_KINDS.filter(
    (kind) => REPEATABLE.includes(kind) || !rules.some((rule) => rule.kind === kind),
  );

  return (
    <Stack testID="rule-fields">
      <Text variant="label">{t('title')}</Text>
      {rules.length === 0 && <RuleList rules={rules} />}
      {rules.map((rule, index) => (
        <Stack key={`${rule.kind} ${index}`} gap="sm">
          <Row>
            <RuleSign rule={rule} captioned />
            <Text variant="strong" style={{ flex: 1 }}>
              {textOf(rule)}
            </Text>
            <IconButton
              icon="close"
              label={t('remove', { rule: textOf(rule) })}
              onPress={() => replace(index)}
            />
          </Row>
          <RuleValues rule={rule} onChange={(changed) => replace(index, changed)} />
        </Stack>
      ))}
      {rules.length < LIMITS.rules && (
        <Select<RuleKind | ''>
          label={t('add')}
          value=""
          options={[
            { value: '', label: `+ ${t('add')}` },
            ...addable.map((value) => ({ value, label: t(`kind.${value}`) })),
          ]}
          onChange={(kind) =>
            kind && onChange((last) => withRules(last, [...rulesOf(last), newRule(kind)]))
          }
        />
      )}
      <RuleCheck condition={condition} onChange={onChange} />
    </Stack>
  );
}
