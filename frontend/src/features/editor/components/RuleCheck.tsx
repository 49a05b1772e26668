import type { Rule } from '@otn/domain';
import {
  confirmRules,
  ruleDifferences,
  rulesAreConfirmed,
  rulesDoubt,
  takeFromWords,
} from '@otn/domain/proposing';
import { useTranslation } from 'react-i18next';
import { Badge, Button, Notice } from '@/components/ui';
import { useRuleText } from '@/features/conditions/hooks/use-rule-text';
import type { RuleFieldsProps } from './RuleFields';

/** Where rules and words part, and the button that confirms the rules. */
export function RuleCheck({ condition, onChange }: RuleFieldsProps) {
  const { t } = useTranslation('ruleEditor');
  const textOf = useRuleText();
  if (rulesAreConfirmed(condition)) {
    return <Badge tone="success" icon="checkmark" label={t('confirmed')} />;
  }
  const { missing, unfounded, unclear } = ruleDifferences(condition);
  const listed = (rules: Rule[]) => ({ rules: rules.map(textOf).join(' · ') });
  const doubt = rulesDoubt(condition);
  return (
    <>
      {missing.length > 0 && (
        <Notice tone="warning" text={t('missing', listed(missing))}>
          <Button
            compact
            variant="secondary"
            label={t('take')}
            onPress={() => onChange((last) => takeFromWords(last))}
          />
        </Notice>
      )}
      {unfounded.length > 0 && <Notice tone="warning" text={t('unfounded', listed(unfounded))} />}
      {unclear.map((kind) => (
        <Notice key={kind} tone="warning" text={t('unclear', { rule: t(`kind.${kind}`) })} />
      ))}
      {doubt && (
        <Button
          compact
          variant={doubt === 'rulesDiffer' ? 'secondary' : 'primary'}
          icon="checkmark"
          label={t(doubt === 'rulesDiffer' ? 'confirmAnyway' : 'confirm')}
          onPress={() => onChange(confirmRules)}
        />
      )}
    </>
  );
}
