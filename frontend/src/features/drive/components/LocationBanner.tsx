import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui';
import { LocationDialog } from '@/features/trip/components/LocationDialog';
import { useLocationAccess } from '@/features/trip/hooks/use-location-access';
import { Banner } from './Banner';

/** Location can be taken away during a trip. Documents and End trip stay within reach. */
export function LocationBanner() {
  const { t } = useTranslation('drive');
  const { access, askAgain } = useLocationAccess();
  const [explains, setExplains] = useState(false);
  if (access !== 'denied' && access !== 'off') return null;
  return (
    <Banner tone="danger" icon="locate" title={t(`location.${access}`)}>
      <Button variant="secondary" label={t('location.fix')} onPress={() => setExplains(true)} />
      {explains && (
        <LocationDialog access={access} onRetry={askAgain} onClose={() => setExplains(false)} />
      )}
    </Banner>
  );
}
