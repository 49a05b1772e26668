import type { TripMode } from '@otn/domain';
import { useTranslation } from 'react-i18next';
import { Choice } from '@/components/ui';

export function ModeChoice(props: { value: TripMode; onChange: (mode: TripMode) => void }) {
  const { t } = useTranslation('drive');
  return (
    <Choice
      {...props}
      label={t('depart.mode')}
      options={[
        { value: 'transport', label: t('mode.transport'), icon: 'cube' },
        { value: 'escort', label: t('mode.escort'), icon: 'car' },
      ]}
    />
  );
}
