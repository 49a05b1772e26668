import { minutesToOverrun, type Outlook } from '@otn/domain';
import { useTranslation } from 'react-i18next';
import { Icon, Row } from '@/components/ui';
import { usePermitClock } from '@/features/conditions/hooks/use-permit-clock';
import { useObservable } from '@/lib/use-observable';
import type { TimeWatch } from '@/runtime/trip/time-watch';
import { useScale } from '../hooks/use-scale';
import { Banner } from './Banner';
import { GlanceText } from './Glance';

/** A window that closes later than this after the arrival is not worth room on the screen. */
const SHOWN_WITHIN_MS = 6 * 3_600_000;

function useOutlook(watch: TimeWatch) {
  const outlook = useObservable(watch.scene);
  return { outlook, ...usePermitClock(outlook?.timeZone ?? 'UTC', outlook?.nowMs ?? 0) };
}

/** Driving is barred now, or will be within the hour. */
export function TimeBanner({ watch }: { watch: TimeWatch }) {
  const { t } = useTranslation('times');
  const { outlook, time } = useOutlook(watch);
  const minutes = outlook && minutesToOverrun(outlook);
  const closure = outlook?.barred ?? (minutes !== null && outlook?.closing);
  if (!closure) return null;
  return (
    <Banner
      testID="time-banner"
      tone="warning"
      icon="time"
      title={minutes === null ? t('barred') : t('closesIn', { minutes })}
      text={closure.untilMs < Infinity ? t('until', { time: time(closure.untilMs) }) : undefined}
    />
  );
}

const nearClosing = ({ closing, arrivalMs }: Outlook) =>
  closing && closing.atMs - arrivalMs < SHOWN_WITHIN_MS ? closing : null;

/** The forecast arrival, and how long the permit still allows driving. */
export function ArrivalRow({ watch }: { watch: TimeWatch }) {
  const { t } = useTranslation('times');
  const scale = useScale();
  const { outlook, time, duration } = useOutlook(watch);
  if (!outlook) return null;
  const { arrivalMs, nowMs } = outlook;
  const closing = nearClosing(outlook);
  const tone = closing?.overrun ? 'warning' : 'neutral';
  return (
    <Row wrap gap="xs" testID="arrival" style={{ justifyContent: 'space-between' }}>
      <GlanceText heavy size={17}>
        {t('arrival', { time: `${outlook.rough ? '≈' : ''}${time(arrivalMs)}` })}
      </GlanceText>
      <Row gap="xs">
        {closing && (
          <Icon name={closing.overrun ? 'warning' : 'time-outline'} tone={tone} size={18 * scale} />
        )}
        <GlanceText size={17} tone={tone}>
          {closing
            ? t('left', { duration: duration(closing.atMs - nowMs) })
            : duration(arrivalMs - nowMs)}
        </GlanceText>
      </Row>
    </Row>
  );
}
