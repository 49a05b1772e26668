import { rulesOf, type Condition, type Rule } from '@otn/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Row, Stack } from '@/components/ui';
import { CategoryIcon } from '@/features/conditions/components/CategoryIcon';
import { RuleSign } from '@/features/conditions/components/RuleSign';
import { useRuleText } from '@/features/conditions/hooks/use-rule-text';
import type { Tone } from '@/theme';
import { useDensity } from '../hooks/use-density';
import { useScale } from '../hooks/use-scale';
import { Figure, GlanceText } from './Glance';

export interface HeadProps {
  condition: Condition;
  /** Left out for the next condition. */
  when?: 'inForce' | 'then';
  figure: string;
  tone: Tone;
}

const isLimit = (rule: Rule) => rule.kind === 'speedLimit';

/** A condition's rules but for its limit, which every head shows as a sign. */
export const ordersOf = (condition: Condition) =>
  rulesOf(condition).filter((rule) => !isLimit(rule));

/** Names a condition by one of its rules, or else by its category. */
function useCaption({ category }: Condition, when: HeadProps['when'], rule?: Rule) {
  const { t } = useTranslation(['drive', 'conditions']);
  const textOf = useRuleText();
  const name = rule ? textOf(rule) : t(`conditions:category.${category}`);
  return when ? t(when, { category: name }) : name;
}

/** The first rule and its wording take the place of the category. */
export function RowHead({ condition, when, figure, tone }: HeadProps) {
  const scale = useScale();
  const [first] = ordersOf(condition);
  const limit = rulesOf(condition).find(isLimit);
  const caption = useCaption(condition, when, first);
  const lines = useDensity().furtherRules === 'hidden' ? 1 : 3;
  return (
    <Row gap="sm">
      {first ? (
        <RuleSign rule={first} size={36 * scale} captioned />
      ) : (
        <CategoryIcon category={condition.category} tone={tone} size={32 * scale} />
      )}
      <GlanceText size={17} tone={tone} numberOfLines={lines} style={{ flex: 1 }}>
        {caption}
      </GlanceText>
      {limit && <RuleSign rule={limit} size={36 * scale} />}
      <Figure value={figure} size={26} />
    </Row>
  );
}

/** On a large card the caption has a line of its own, so that no language cuts it short. */
export function Head({ condition, when, figure, tone, large }: HeadProps & { large: boolean }) {
  const scale = useScale();
  const caption = useCaption(condition, when);
  const size = large ? 56 : 34;
  // A stretch's figure comes with a word, for which the icon makes room.
  const isCrowded = large && when === 'inForce';
  const limit = rulesOf(condition).find(isLimit);
  const heading = (
    <GlanceText heavy size={large ? 19 : 17} tone={tone}>
      {caption}
    </GlanceText>
  );
  return (
    <View>
      {large && heading}
      <Row>
        {!isCrowded && (
          <CategoryIcon category={condition.category} tone={tone} size={size * scale} />
        )}
        <Stack grow style={{ gap: 0 }}>
          {!large && heading}
          <Figure value={figure} size={isCrowded ? 46 : size} />
        </Stack>
        {limit && <RuleSign rule={limit} size={(size + 12) * scale} />}
      </Row>
    </View>
  );
}
