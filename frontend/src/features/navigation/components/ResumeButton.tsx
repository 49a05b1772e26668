import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui';
import { useObservable } from '@/lib/use-observable';
import { activeNavigation } from '@/runtime/navigation/navigation';

/** Guidance goes on without its screen, so there has to be a way back to it. */
export function ResumeButton() {
  const { t } = useTranslation('navigation');
  if (!useObservable(activeNavigation)) return null;
  return <Button variant="soft" label={t('resume')} onPress={() => router.push('/navigation')} />;
}
