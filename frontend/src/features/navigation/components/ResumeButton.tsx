import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice } from '@/components/ui';
import { useObservable } from '@/lib/use-observable';
import { activeNavigation } from '@/runtime/navigation/navigation';
import { useVehicleSize } from './VehicleRow';

/**
 * Guidance goes on without its screen, so there has to be a way back to it. Where an edit of the
 * vehicle has ended it, that is said in the button's place.
 */
export function ResumeButton({ disabled }: { disabled?: boolean }) {
  const { t } = useTranslation('navigation');
  const sizeOf = useVehicleSize();
  const active = useObservable(activeNavigation);
  const [latest, setLatest] = useState(active);
  if (active && active !== latest) setLatest(active);

  if (active) {
    return (
      <Button
        variant="soft"
        label={t('resume')}
        disabled={disabled}
        onPress={() => router.push('/navigation')}
      />
    );
  }
  const ended = latest?.status.get();
  return ended?.isUnfit ? (
    <Notice tone="danger" title={sizeOf(ended.vehicle)} text={t('unfit')} />
  ) : null;
}
