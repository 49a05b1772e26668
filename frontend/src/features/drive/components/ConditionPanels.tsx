import { rulesOf } from '@otn/domain';
import type { GuidanceView } from '@otn/guidance';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewProps } from 'react-native';
import { makeStyles } from '@/theme';
import { useCountdown } from '../hooks/use-countdown';
import { useDensity } from '../hooks/use-density';
import { Head, ordersOf, RowHead, type HeadProps } from './ConditionHeads';
import { GlanceText, Panel } from './Glance';
import { GlanceRules } from './GlanceRules';

interface ConditionPanelProps extends HeadProps, Pick<ViewProps, 'testID' | 'style'> {
  /** The one card that is large. */
  leads: boolean;
  /** What comes after it, shown where there is room. */
  children?: ReactNode;
}

function ConditionPanel({ leads, testID, style, children, ...head }: ConditionPanelProps) {
  const { lines, otherLines, tight, onlyNext, furtherRules } = useDensity();
  const { text, language } = head.condition;
  const large = leads && !furtherRules;
  const isOneRow = tight && !large;
  const hasRules = rulesOf(head.condition).length > 0;
  const orders = ordersOf(head.condition);
  const isPressing = leads || head.when === 'inForce';
  const further = isPressing && furtherRules !== 'hidden' ? orders.slice(1) : [];
  const below = isOneRow ? further : hasRules ? orders : [null];
  // Without a rule, the official words are all that a card has to say.
  const shownLines = large ? Math.max(lines, hasRules ? 0 : 2) : otherLines;
  return (
    <Panel testID={testID} style={style}>
      {isOneRow ? <RowHead {...head} /> : <Head {...head} large={large} />}
      {below.length > 0 && (
        <GlanceRules rules={below} worded={furtherRules !== 'signs'} large={large && !tight} />
      )}
      {shownLines > 0 && (
        <GlanceText size={large ? 19 : 17} numberOfLines={shownLines} lang={language}>
          {text}
        </GlanceText>
      )}
      {large && !onlyNext && children}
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
  const figureOf = (metres: number) => `${estimated ? '≈' : ''}${countdown(metres)}`;

  return (
    <>
      {inForce.map(({ condition, remainingM }, index) => (
        <ConditionPanel
          key={condition.id}
          testID="in-force"
          condition={condition}
          when="inForce"
          figure={t('conditions:holdsFor', { distance: figureOf(remainingM) })}
          tone="warning"
          leads={index === 0 && !isDue}
          style={styles.inForce}
        />
      ))}
      {next && (
        <ConditionPanel
          testID="next-condition"
          condition={next.condition}
          figure={figureOf(next.distanceM)}
          tone="accent"
          leads={guiding && (isDue || inForce.length === 0)}
          style={[styles.next, isDue && styles.due]}
        >
          {afterNext && (
            <View style={styles.after}>
              <RowHead
                condition={afterNext.condition}
                when="then"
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
