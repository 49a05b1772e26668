import type { Place } from '@otn/domain';
import { useTranslation } from 'react-i18next';

/** The warning for a match that is only the street or town of the house that was typed. */
export function useMissingHouse() {
  const { t } = useTranslation('map');
  return (place: Place | undefined) =>
    place?.missingHouseNumber && t('search.missingHouse', { number: place.missingHouseNumber });
}
