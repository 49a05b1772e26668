import type { PartHead } from '@otn/domain';
import { useTranslation } from 'react-i18next';

/** Names a route part, as "1.2 · Loaded · To the harbour". */
export function usePartTitle() {
  const { t } = useTranslation('common');
  return ({ label, loaded, name }: PartHead) =>
    [label, t(loaded ? 'part.loaded' : 'part.empty'), name].filter(Boolean).join(' · ');
}
