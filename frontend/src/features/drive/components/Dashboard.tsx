import type { GuidanceView } from '@otn/guidance';
import { useTranslation } from 'react-i18next';
import { Icon, Row, Stack } from '@/components/ui';
import { LimitSign } from '@/features/conditions/components/LimitSign';
import { useFormat } from '@/i18n';
import { useTheme } from '@/theme';
import { useCountdown } from '../hooks/use-countdown';
import { useScale } from '../hooks/use-scale';
import { Figure, GlanceText } from './Glance';

const PILLS = {
  toStart: { tone: 'accent', icon: 'flag' },
  onRoute: { tone: 'success', icon: 'checkmark-circle' },
  deviated: { tone: 'danger', icon: 'warning' },
  tooFast: { tone: 'danger', icon: 'speedometer' },
  paused: { tone: 'accent', icon: 'pause-circle' },
  finished: { tone: 'success', icon: 'flag' },
} as const;

function pillOf({ status, paused, overspeed }: GuidanceView): keyof typeof PILLS {
  if (status === 'aborted') return 'finished';
  if (paused) return 'paused';
  return overspeed ? 'tooFast' : status;
}

/** The live status, over the speed and the distance left. */
export function Dashboard({ view, label }: { view: GuidanceView; label?: string }) {
  const { t } = useTranslation('drive');
  const { tones, radius, space } = useTheme();
  const { speed } = useFormat();
  const countdown = useCountdown();
  const scale = useScale();
  const pill = pillOf(view);
  const { tone, icon } = PILLS[pill];
  return (
    <Stack gap="xs">
      <Row gap="sm" style={{ justifyContent: 'space-between' }}>
        <Row
          gap="xs"
          style={{
            paddingVertical: 3,
            paddingLeft: space.sm,
            paddingRight: space.md,
            borderRadius: radius.pill,
            backgroundColor: tones[tone].soft,
          }}
        >
          <Icon name={icon} tone={tone} size={18 * scale} />
          <GlanceText heavy size={15} tone={tone} testID="trip-status">
            {t(`status.${pill}`)}
          </GlanceText>
        </Row>
        <GlanceText size={15} tone="neutral" numberOfLines={1}>
          {label}
        </GlanceText>
      </Row>
      <Row gap="sm">
        <Figure
          testID="speed"
          value={speed(view.speedKmh)}
          size={46}
          tone={view.overspeed ? 'danger' : undefined}
        />
        {view.limitKmh !== null && <LimitSign limitKmh={view.limitKmh} size={48 * scale} />}
        <Row grow gap="xs" style={{ justifyContent: 'flex-end' }}>
          <Icon name="flag-outline" label={t('distanceLeft')} size={20 * scale} />
          <Figure value={countdown(view.remainingM)} size={32} />
        </Row>
      </Row>
    </Stack>
  );
}
