import type { Condition, TripEvent } from '@otn/domain';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n';
import { useDensity } from '../hooks/use-density';
import { Banner } from './Banner';

/** For this far after it was found to be missed, a condition stays on screen. */
const SHOWN_FOR_M = 1_000;

interface Props {
  events: readonly TripEvent[];
  conditions: readonly Condition[];
  chainageM: number;
}

/** Names what the vehicle has just bypassed, or passed unannounced. */
export function MissedBanner({ events, conditions, chainageM }: Props) {
  const { t } = useTranslation(['warnings', 'conditions']);
  const { place } = useFormat();
  const room = useDensity().tight ? 1 : 3;
  const misses = events.filter(({ type }) => type === 'missed');
  const missed = misses
    .filter(({ chainageM: atM = 0 }) => chainageM < atM + SHOWN_FOR_M)
    .flatMap(({ conditionId }) => conditions.find(({ id }) => id === conditionId) ?? [])
    // Whoever goes back for one has it ahead again.
    .filter((condition) => condition.chainageM < chainageM);
  if (missed.length === 0) return null;

  const lines = missed
    .slice(-room)
    .map(
      ({ category, chainageM: atM }) => `${t(`conditions:category.${category}`)} · ${place(atM)}`,
    );
  if (missed.length > room) lines.push(t('missedMore', { count: missed.length - room }));
  return (
    <Banner
      testID="missed-banner"
      tone="warning"
      icon="alert-circle"
      title={t('missed', { count: missed.length })}
      text={lines.join('\n')}
    />
  );
}
