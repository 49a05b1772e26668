import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui';
import { useFormat } from '@/i18n';
import { Banner } from './Banner';

/** The offer to begin the trip in mid-route. */
export function JoinBanner({ atM, onJoin }: { atM: number; onJoin: () => void }) {
  const { t } = useTranslation('drive');
  const { place } = useFormat();
  return (
    <Banner
      tone="warning"
      icon="enter"
      title={t('join.title')}
      text={t('join.text', { place: place(atM) })}
    >
      <Button label={t('join.here')} onPress={onJoin} />
    </Banner>
  );
}
