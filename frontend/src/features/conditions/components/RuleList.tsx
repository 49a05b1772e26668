import type { Rule } from '@otn/domain';
import { Row, Text } from '@/components/ui';
import { useRuleText } from '../hooks/use-rule-text';
import { RuleSign } from './RuleSign';

/** Rules as pictograms with their wording. Without any, it says to read the permit's words. */
export function RuleList({ rules, size = 44 }: { rules: readonly Rule[]; size?: number }) {
  const textOf = useRuleText();
  return (
    <Row wrap testID="rules">
      {(rules.length > 0 ? rules : [null]).map((rule, index) => (
        <Row key={index} gap="sm" style={{ maxWidth: '100%' }}>
          <RuleSign rule={rule} size={size} captioned />
          <Text variant={size < 44 ? 'smallStrong' : 'strong'}>{textOf(rule)}</Text>
        </Row>
      ))}
    </Row>
  );
}
