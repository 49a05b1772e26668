import type { GuidanceView } from '@otn/guidance';
import { useTranslation } from 'react-i18next';
import { Row, Stack } from '@/components/ui';
import { CategoryIcon } from '@/features/conditions/components/CategoryIcon';
import { LimitSign } from '@/features/conditions/components/LimitSign';
import { makeStyles } from '@/theme';
import { useCountdown } from '../hooks/use-countdown';
import { useScale } from '../hooks/use-scale';
import { Figure, GlanceText, Panel } from './Glance';

type Ahead = NonNullable<GuidanceView['next']>;
type InForce = GuidanceView['inForce'][number];

const SMALL_FIGURE = 34;

interface HeadProps {
  condition: Ahead['condition'];
  caption: string;
  figure: string;
  tone: 'accent' | 'warning';
  size: number;
}

/** On a large card the caption has a line of its own, so that no language cuts it short. */
function Head({ condition, caption, figure, tone, size }: HeadProps) {
  const scale = useScale();
  const isLarge = size > SMALL_FIGURE;
  const heading = (
    <GlanceText heavy size={isLarge ? 19 : 17} tone={tone}>
      {caption}
    </GlanceText>
  );
  return (
    <Stack style={{ gap: 0 }}>
      {isLarge && heading}
      <Row>
        <CategoryIcon category={condition.category} tone={tone} size={size * scale} />
        <Stack grow style={{ gap: 0 }}>
          {!isLarge && heading}
          <Figure value={figure} size={size} />
        </Stack>
        {condition.speedLimitKmh !== undefined && (
          <LimitSign limitKmh={condition.speedLimitKmh} size={(size + 12) * scale} />
        )}
      </Row>
    </Stack>
  );
}

/** The stretch that the vehicle is on, counting down until its rear has left it. */
export function InForcePanel({ condition, remainingM, lines }: InForce & { lines: number }) {
  const { t } = useTranslation(['drive', 'conditions']);
  const styles = useStyles();
  const countdown = useCountdown();
  const category = t(`conditions:category.${condition.category}`);
  return (
    <Panel testID="in-force" style={styles.inForce}>
      <Head
        condition={condition}
        caption={t('inForce', { category })}
        figure={countdown(remainingM)}
        tone="warning"
        size={lines > 0 ? 52 : SMALL_FIGURE}
      />
      {lines > 0 && (
        <GlanceText size={19} numberOfLines={lines}>
          {condition.text}
        </GlanceText>
      )}
    </Panel>
  );
}

interface NextPanelProps {
  view: GuidanceView;
  /** Of the official text. None makes the whole card smaller. */
  lines: number;
}

export function NextPanel({ view: { next, afterNext, estimated }, lines }: NextPanelProps) {
  const { t } = useTranslation(['drive', 'conditions']);
  const styles = useStyles();
  const scale = useScale();
  const countdown = useCountdown();
  const categoryOf = ({ condition }: Ahead) => t(`conditions:category.${condition.category}`);
  if (!next) {
    return (
      <Panel>
        <GlanceText size={19} tone="neutral">
          {t('noMoreConditions')}
        </GlanceText>
      </Panel>
    );
  }
  const isDue = next.distanceM <= next.condition.triggerBeforeM;
  return (
    <Panel testID="next-condition" style={[styles.next, isDue && styles.due]}>
      <Head
        condition={next.condition}
        caption={categoryOf(next)}
        figure={`${estimated ? '≈' : ''}${countdown(next.distanceM)}`}
        tone="accent"
        size={lines > 0 ? 58 : SMALL_FIGURE}
      />
      {lines > 0 && (
        <GlanceText size={19} numberOfLines={lines}>
          {next.condition.text}
        </GlanceText>
      )}
      {lines > 0 && afterNext && (
        <Row gap="sm" style={styles.after}>
          <CategoryIcon category={afterNext.condition.category} tone="neutral" size={32 * scale} />
          <GlanceText size={17} tone="neutral" style={{ flex: 1 }}>
            {t('then', { category: categoryOf(afterNext) })}
          </GlanceText>
          {afterNext.condition.speedLimitKmh !== undefined && (
            <LimitSign limitKmh={afterNext.condition.speedLimitKmh} size={34 * scale} />
          )}
          <Figure value={countdown(afterNext.distanceM)} size={22} />
        </Row>
      )}
    </Panel>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  inForce: { borderWidth: 3, borderColor: colors.warning },
  next: { borderWidth: 3, borderColor: colors.outline },
  due: { borderColor: colors.accent },
  after: { borderTopWidth: 1, borderColor: colors.hairline, paddingTop: space.sm },
}));
