import { dayIn, wallTime } from '@otn/domain';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n';

const MINUTE_MS = 60_000;
/** Further ahead than this, a weekday would not say which week. */
const WEEKDAY_WITHIN_MS = 6 * 24 * 60 * MINUTE_MS;

const formats = new Map<string, Intl.DateTimeFormat>();

/** Words times as the permit states them: in its zone, which is named where the device's clock differs. */
export function usePermitClock(timeZone: string, nowMs: number) {
  const { t } = useTranslation('times');
  const { locale } = useFormat();

  function time(atMs: number) {
    const options: Intl.DateTimeFormatOptions = {
      hour: '2-digit',
      minute: '2-digit',
      ...(dayIn(timeZone, atMs) !== dayIn(timeZone, nowMs) && { weekday: 'short' }),
      ...(atMs - nowMs > WEEKDAY_WITHIN_MS && { day: 'numeric', month: 'short' }),
    };
    const key = [locale, timeZone, ...Object.keys(options)].join();
    if (!formats.has(key))
      formats.set(key, new Intl.DateTimeFormat(locale, { ...options, timeZone }));
    const text = formats.get(key)!.format(atMs);
    const offsetMinutes = Math.round((atMs - wallTime(timeZone, atMs)) / MINUTE_MS);
    if (offsetMinutes === new Date(atMs).getTimezoneOffset()) return text;
    return `${text} (${timeZone.split('/').at(-1)!.replaceAll('_', ' ')})`;
  }

  function duration(ms: number) {
    const total = Math.max(0, Math.ceil(ms / MINUTE_MS));
    const [hours, minutes] = [Math.floor(total / 60), total % 60];
    return t(hours > 0 ? 'hours' : 'minutes', { hours, minutes });
  }

  return { time, duration };
}
