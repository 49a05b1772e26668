import { opensAt, outlookAt, type ApprovedRoute } from '@otn/domain';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { usePermitClock } from '@/features/conditions/hooks/use-permit-clock';
import { routeTimetable } from '@/runtime/trip/time-watch';
import { Check } from './Check';

interface Props {
  route: ApprovedRoute;
  timeZone: string;
  nowMs: number;
}

/** When the permit's window opens and closes, beside the forecast arrival. It never prevents a trip. */
export function DrivingTimeCheck({ route, timeZone, nowMs }: Props) {
  const { t } = useTranslation('times');
  const { time, duration } = usePermitClock(timeZone, nowMs);
  const timetable = useMemo(() => routeTimetable(route, timeZone), [route, timeZone]);
  const opensMs = opensAt(timetable, 0, nowMs);
  const check = { icon: 'time', title: t('title') } as const;
  if (opensMs === Infinity) return <Check {...check} text={t('neverOpens')} result="warning" />;

  const { arrivalMs, closing } = outlookAt(timetable, 0, opensMs);
  const waits = opensMs > nowMs;
  const forecast = { time: time(arrivalMs), duration: duration(arrivalMs - opensMs) };
  const lines = [
    waits && t('opens', { time: time(opensMs) }),
    closing && t(closing.overrun ? 'overrun' : 'closes', { time: time(closing.atMs) }),
    closing?.overrun && closing.untilMs < Infinity && t('reopens', { time: time(closing.untilMs) }),
    t(waits ? 'forecastThen' : 'forecastNow', forecast),
    timetable.rough && t('rough'),
  ];
  return (
    <Check
      {...check}
      text={lines.filter(Boolean).join('\n')}
      result={waits || closing?.overrun ? 'warning' : 'ready'}
    />
  );
}
