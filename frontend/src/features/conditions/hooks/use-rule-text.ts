import { ruleText, type Rule } from '@otn/domain';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n';

/** Words a rule in the user's language, or the lack of one. */
export function useRuleText(): (rule: Rule | null) => string {
  const { t } = useTranslation('rules');
  const { locale, speed } = useFormat();
  const say = (key: string, values?: Record<string, string>) =>
    t(key, { ...values, defaultValue: key });
  return (rule) => (rule ? ruleText(rule, { locale, speed, say }) : say('none'));
}
