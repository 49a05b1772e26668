import {
  listedRuleSchema,
  normalisePhone,
  parseDecimal,
  parseSpeed,
  RULE_LANES,
  RULE_SIGNS,
  speedLimitSchema,
  type Rule,
} from '@otn/domain';
import { useTranslation } from 'react-i18next';
import { DrivingTimeFields } from './DrivingTimeFields';
import { EntryField } from './EntryField';
import { Select } from './Select';

/** The fields of a rule that has values. */
export function RuleValues({ rule, onChange }: { rule: Rule; onChange: (rule: Rule) => void }) {
  const { t } = useTranslation(['ruleEditor', 'rules']);
  const label = t(`kind.${rule.kind}`);
  function take(change: object, problem: string) {
    const { success, data } = listedRuleSchema.safeParse({ ...rule, ...change });
    return success ? void onChange(data) : problem;
  }

  switch (rule.kind) {
    case 'speedLimit':
      return (
        <EntryField
          label={label}
          unit="km/h"
          inputMode="decimal"
          value={String(rule.kmh)}
          take={(text) => {
            const { success, data: kmh } = speedLimitSchema.safeParse(parseSpeed(text));
            return success ? void onChange({ ...rule, kmh }) : t('speedError');
          }}
        />
      );
    case 'gap':
    case 'clearHeight':
    case 'clearWidth':
    case 'lowerLoad':
      return (
        <EntryField
          label={rule.kind === 'lowerLoad' ? t('lowerTo') : label}
          unit="m"
          inputMode="decimal"
          value={String(rule.metres ?? '')}
          take={(text) =>
            take(
              { metres: text ? parseDecimal(text, 'm') : undefined },
              t(rule.kind === 'gap' ? 'gapError' : 'sizeError'),
            )
          }
        />
      );
    case 'phone':
      return (
        <EntryField
          label={t('phone')}
          inputMode="tel"
          value={rule.phone ?? ''}
          take={(text) => take({ phone: normalisePhone(text) || undefined }, t('phoneError'))}
        />
      );
    case 'lane':
      return (
        <Select
          label={label}
          options={RULE_LANES.map((value) => ({ value, label: t(`rules:lane.${value}`) }))}
          value={rule.lane}
          onChange={(lane) => onChange({ ...rule, lane })}
        />
      );
    case 'showSign':
      return (
        <Select
          label={label}
          options={RULE_SIGNS.map((value) => ({ value, label: t(`rules:showSign.${value}`) }))}
          value={rule.sign}
          onChange={(sign) => onChange({ ...rule, sign })}
        />
      );
    case 'drivingTime':
      return <DrivingTimeFields rule={rule} onChange={onChange} />;
    default:
      return null;
  }
}
