import type { Heard } from '@otn/domain';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n';

/** Words where a condition was heard, such as "from 640 m before to 80 m before". */
export function useWhereHeard() {
  const { t } = useTranslation('drive');
  const { distance } = useFormat();
  const place = (beforeM: number) =>
    t(beforeM < 0 ? 'heard.after' : 'heard.before', { distance: distance(Math.abs(beforeM)) });
  return ({ fromBeforeM, toBeforeM }: Heard) => {
    if (toBeforeM === null) return null;
    const to = place(toBeforeM);
    if (fromBeforeM === null) return t('heard.until', { to });
    const from = place(fromBeforeM);
    return from === to ? to : t('heard.between', { from, to });
  };
}
