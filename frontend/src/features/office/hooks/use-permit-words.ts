import type { Permit } from '@otn/domain';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n';

export function usePermitWords() {
  const { t } = useTranslation('office');
  const format = useFormat();
  return {
    nameOf: ({ title, number }: Pick<Permit, 'title' | 'number'>) =>
      title || number || t('permits.untitled'),
    validityOf: ({ validFrom, validTo }: Permit) =>
      validFrom && validTo ? `${format.day(validFrom)} – ${format.day(validTo)}` : '–',
  };
}
