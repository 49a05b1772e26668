import { bearingDeg, distanceM, type LatLon } from '@otn/domain';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui';
import { useFormat } from '@/i18n';
import { followPositions } from '@/runtime/positions/positions';

const COMPASS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;

/** Distance and direction to the start, in a straight line. Mount it once location is allowed. */
export function StartPointer({ start }: { start: LatLon }) {
  const { t } = useTranslation(['navigation', 'drive']);
  const { distance } = useFormat();
  const [position, setPosition] = useState<LatLon>();
  useFocusEffect(useCallback(() => followPositions((fixes) => setPosition(fixes.at(-1))), []));

  if (!position) return <ListRow icon="locate" title={t('drive:gps.waiting')} />;
  const point = COMPASS[Math.round(bearingDeg(position, start) / 45) % COMPASS.length]!;
  return (
    <ListRow
      icon="compass"
      title={t(`compass.${point}`, { distance: distance(distanceM(position, start)) })}
      subtitle={t('straightLine')}
    />
  );
}
