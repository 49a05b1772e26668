import { FRESH_FOR_MS } from '@otn/domain';
import { doingOf, isAstray, NEWS_FOR_MS } from '@otn/voice';
import { useTranslation } from 'react-i18next';
import { useObservable } from '@/lib/use-observable';
import type { Convoy } from '@/runtime/trip/convoy';
import { useCountdown } from './use-countdown';

/** The other vehicles of the run in words. Null where nothing is known of them. */
export function useCompanions(convoy: Convoy) {
  const { t } = useTranslation('drive');
  const countdown = useCountdown();
  const companions = useObservable(convoy.companions);
  if (!companions) return null;

  return companions.map(({ tripId, mode, name, sighting, position, gap, ageMs }) => {
    const doing = doingOf(sighting);
    const seconds = Math.round(ageMs / 1000);
    const age =
      seconds < 60
        ? t('convoy.secondsAgo', { number: seconds })
        : t('convoy.minutesAgo', { number: Math.floor(seconds / 60) });
    const isOld = ageMs > FRESH_FOR_MS;
    const isRecent = ageMs <= NEWS_FOR_MS;
    return {
      ...position,
      tripId,
      isTransport: mode === 'transport',
      label: mode === 'transport' ? t('mode.transport') : name || t('convoy.escort'),
      side: gap.side,
      gap: t(`convoy.${gap.side}`, { distance: countdown(gap.distanceM) }),
      doing: isRecent && doing !== 'moving' ? t(`convoy.doing.${doing}`) : null,
      age: isOld ? age : null,
      isOld,
      isAstray: isRecent && isAstray(doing),
    };
  });
}

export type ShownCompanion = NonNullable<ReturnType<typeof useCompanions>>[number];
