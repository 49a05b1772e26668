import type { GuidanceView } from '@otn/guidance';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, Row } from '@/components/ui';
import { RuleSign } from '@/features/conditions/components/RuleSign';
import { useFormat } from '@/i18n';
import { makeStyles, useTheme } from '@/theme';
import { alarmOf, ALARMS } from '../alarm';
import { useCountdown } from '../hooks/use-countdown';
import { useScale } from '../hooks/use-scale';
import { Figure, GlanceText, Panel } from './Glance';

const PILLS = {
  toStart: { tone: 'accent', icon: 'flag' },
  onRoute: { tone: 'success', icon: 'checkmark-circle' },
  deviated: { tone: 'danger', icon: 'warning' },
  wrongWay: { tone: 'danger', icon: 'remove-circle' },
  wrongTurn: { tone: 'danger', icon: 'git-branch' },
  tooFast: { tone: 'danger', icon: 'speedometer' },
  paused: { tone: 'accent', icon: 'pause-circle' },
  finished: { tone: 'success', icon: 'flag' },
} as const;

/** With weak GPS a deviation would go unnoticed, so "On route" is not shown in green. */
const UNSURE = { tone: 'neutral', icon: 'help-circle' } as const;

function pillOf(view: GuidanceView): keyof typeof PILLS {
  const { status, paused, overspeed } = view;
  if (status === 'aborted') return 'finished';
  if (paused) return 'paused';
  return alarmOf(view) ?? (overspeed ? 'tooFast' : status);
}

interface DashboardProps {
  view: GuidanceView;
  label?: string;
  /** The controls. */
  children: ReactNode;
}

/** The live status, over the speed and the distance left. */
export function Dashboard({ view, label, children }: DashboardProps) {
  const { t } = useTranslation(['drive', 'warnings']);
  const styles = useStyles();
  const { tones, colors } = useTheme();
  const { speed } = useFormat();
  const countdown = useCountdown();
  const scale = useScale();
  const isUnknown = !view.position || view.estimatingStopped;
  const { restArea } = view;
  const pill = pillOf(view);
  const { tone, icon } = pill === 'onRoute' && view.gpsWeak ? UNSURE : PILLS[pill];
  return (
    <Panel>
      <Row gap="sm" style={styles.spread}>
        <Row gap="xs" style={[styles.pill, { backgroundColor: tones[tone].soft }]}>
          <Icon name={icon} tone={tone} size={18 * scale} />
          <GlanceText heavy size={15} tone={tone} testID="trip-status">
            {t(pill === 'wrongWay' || pill === 'wrongTurn' ? ALARMS[pill].title : `status.${pill}`)}
          </GlanceText>
        </Row>
        <GlanceText size={15} tone="neutral" numberOfLines={1} style={{ flexShrink: 1 }}>
          {label}
        </GlanceText>
        {restArea && (
          <Row gap="xs" style={styles.restArea} testID="rest-area">
            <Icon name="cafe-outline" label={t('warnings:restArea')} size={18 * scale} />
            <GlanceText heavy size={15} numberOfLines={1} style={{ flexShrink: 0 }}>
              {countdown(restArea.distanceM)}
            </GlanceText>
            <GlanceText size={15} tone="neutral" numberOfLines={1} style={{ flexShrink: 1 }}>
              {label ? '' : restArea.name}
            </GlanceText>
          </Row>
        )}
      </Row>
      <Row gap="sm" style={styles.spread}>
        <Row gap="sm" style={[styles.speed, view.overspeed && styles.tooFast]}>
          <Figure
            testID="speed"
            value={isUnknown ? speed(0).replace('0', '–') : speed(view.speedKmh)}
            size={46}
            color={view.overspeed ? colors.onDanger : undefined}
          />
          {view.limitKmh !== null && (
            <RuleSign rule={{ kind: 'speedLimit', kmh: view.limitKmh }} size={48 * scale} />
          )}
        </Row>
        <Row gap="xs">
          <Icon name="flag-outline" label={t('distanceLeft')} size={18 * scale} />
          <Figure value={countdown(view.remainingM)} size={26} />
        </Row>
      </Row>
      {children}
    </Panel>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  spread: { justifyContent: 'space-between' },
  restArea: { flexShrink: 1 },
  pill: {
    paddingVertical: 3,
    paddingLeft: space.sm,
    paddingRight: space.md,
    borderRadius: radius.pill,
  },
  speed: {
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    marginVertical: -2,
    borderRadius: radius.control,
  },
  tooFast: { backgroundColor: colors.danger },
}));
