import type { Rule } from '@otn/domain';
import { Row } from '@/components/ui';
import { RuleSign } from '@/features/conditions/components/RuleSign';
import { useRuleText } from '@/features/conditions/hooks/use-rule-text';
import { useScale } from '../hooks/use-scale';
import { GlanceText } from './Glance';

interface GlanceRulesProps {
  rules: (Rule | null)[];
  worded: boolean;
  large: boolean;
}

/** Pictograms to be read from a metre away, with their wording where there is room. */
export function GlanceRules({ rules, worded, large }: GlanceRulesProps) {
  const scale = useScale();
  const textOf = useRuleText();
  return (
    <Row wrap gap="sm" testID="rules">
      {rules.map((rule, index) => (
        <Row
          key={index}
          gap="sm"
          style={worded && { minWidth: '46%', maxWidth: '100%', flexGrow: 1 }}
        >
          <RuleSign rule={rule} size={(large ? 52 : 36) * scale} captioned={worded} />
          {worded && (
            <GlanceText heavy size={17}>
              {textOf(rule)}
            </GlanceText>
          )}
        </Row>
      ))}
    </Row>
  );
}
