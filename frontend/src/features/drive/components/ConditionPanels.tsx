import { rulesOf, type Condition, type Rule } from '@otn/domain';
import type { GuidanceView } from '@otn/guidance';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewProps } from 'react-native';
import { Row, Stack } from '@/components/ui';
import { CategoryIcon } from '@/features/conditions/components/CategoryIcon';
import { RuleSign } from '@/features/conditions/components/RuleSign';
import { makeStyles, type Tone } from '@/theme';
import { useCountdown } from '../hooks/use-countdown';
import { useDensity } from '../hooks/use-density';
import { useScale } from '../hooks/use-scale';
import { Figure, GlanceText, Panel } from './Glance';
import { GlanceRules } from './GlanceRules';

interface HeadProps {
  condition: Condition;
  caption: string;
  figure: string;
  tone: Tone;
}

const isLimit = (rule: Rule) => rule.kind === 'speedLimit';

/** The first rule takes the place of the category's icon. */
function RowHead({ condition, caption, figure, tone }: HeadProps) {
  const scale = useScale();
  const rules = rulesOf(condition);
  const [first, limit] = [rules.find((rule) => !isLimit(rule)), rules.find(isLimit)];
  return (
    <Row gap="sm">
      {first ? (
        <RuleSign rule={first} size={36 * scale} />
      ) : (
        <CategoryIcon category={condition.category} tone={tone} size={32 * scale} />
      )}
      <GlanceText size={17} tone={tone} numberOfLines={1} style={{ flex: 1 }}>
        {caption}
      </GlanceText>
      {limit && <RuleSign rule={limit} size={36 * scale} />}
      <Figure value={figure} size={26} />
    </Row>
  );
}

/** On a large card the caption has a line of its own, so that no language cuts it short. */
function Head({ condition, caption, figure, tone, large }: HeadProps & { large: boolean }) {
  const scale = useScale();
  const size = large ? 56 : 34;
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
        <CategoryIcon category={condition.category} tone={tone} size={size * scale} />
        <Stack grow style={{ gap: 0 }}>
          {!large && heading}
          <Figure value={figure} size={size} />
        </Stack>
        {limit && <RuleSign rule={limit} size={(size + 12) * scale} />}
      </Row>
    </View>
  );
}

interface ConditionPanelProps extends HeadProps, Pick<ViewProps, 'testID' | 'style'> {
  /** The one card that is large. */
  leads: boolean;
  /** What comes after it, shown where there is room. */
  children?: ReactNode;
}

function ConditionPanel({ leads, testID, style, children, ...head }: ConditionPanelProps) {
  const density = useDensity();
  const lines = leads ? density.lines : density.otherLines;
  const large = leads && lines > 0;
  const isOneRow = density.tight && !large;
  const all = rulesOf(head.condition);
  // The limit stands in the head.
  const rules = all.length > 0 ? all.filter((rule) => !isLimit(rule)) : [null];
  const leftOver = leads && !density.oneRowEach ? rules.slice(1) : [];
  const below = isOneRow ? leftOver : rules;
  return (
    <Panel testID={testID} style={style}>
      {isOneRow ? <RowHead {...head} /> : <Head {...head} large={large} />}
      {below.length > 0 && <GlanceRules rules={below} worded={large && !density.tight} />}
      {lines > 0 && (
        <GlanceText size={large ? 19 : 17} numberOfLines={lines} lang={head.condition.language}>
          {head.condition.text}
        </GlanceText>
      )}
      {large && !density.onlyNext && children}
    </Panel>
  );
}

/**
 * The stretches that the vehicle is on, each counting down until its rear has left it, and the
 * next condition. That one leads from the moment it is announced.
 */
export function ConditionPanels({ view, guiding }: { view: GuidanceView; guiding: boolean }) {
  const { t } = useTranslation(['drive', 'conditions']);
  const styles = useStyles();
  const countdown = useCountdown();
  const { next, afterNext, estimated } = view;
  // No stretch ends on an estimate. Of those that seem to lie behind, only the latest is shown.
  const inForce = view.inForce.filter(
    ({ remainingM }, index, all) => guiding && (remainingM > 0 || index === all.length - 1),
  );
  const isDue = !!next && next.distanceM <= next.condition.triggerBeforeM;
  const nameOf = ({ category }: Condition) => ({ category: t(`conditions:category.${category}`) });
  const figureOf = (metres: number) => `${estimated ? '≈' : ''}${countdown(metres)}`;

  return (
    <>
      {inForce.map(({ condition, remainingM }, index) => (
        <ConditionPanel
          key={condition.id}
          testID="in-force"
          condition={condition}
          caption={t('inForce', nameOf(condition))}
          figure={figureOf(remainingM)}
          tone="warning"
          leads={index === 0 && !isDue}
          style={styles.inForce}
        />
      ))}
      {next && (
        <ConditionPanel
          testID="next-condition"
          condition={next.condition}
          caption={nameOf(next.condition).category}
          figure={figureOf(next.distanceM)}
          tone="accent"
          leads={guiding && (isDue || inForce.length === 0)}
          style={[styles.next, isDue && styles.due]}
        >
          {afterNext && (
            <View style={styles.after}>
              <RowHead
                condition={afterNext.condition}
                caption={t('then', nameOf(afterNext.condition))}
                figure={figureOf(afterNext.distanceM)}
                tone="neutral"
              />
            </View>
          )}
        </ConditionPanel>
      )}
      {!next && inForce.length === 0 && (
        <Panel>
          <GlanceText size={19} tone="neutral">
            {t('noMoreConditions')}
          </GlanceText>
        </Panel>
      )}
    </>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  inForce: { borderWidth: 3, borderColor: colors.warning },
  next: { borderWidth: 3, borderColor: colors.outline },
  due: { borderColor: colors.accent },
  after: { borderTopWidth: 1, borderColor: colors.hairline, paddingTop: space.sm },
}));
