import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui';

interface Pages {
  hasNextPage: boolean;
  isFetchingNextPage?: boolean;
  fetchNextPage: () => unknown;
}

export function ShowMore({ list }: { list: Pages }) {
  const { t } = useTranslation('office');
  if (!list.hasNextPage) return null;
  return (
    <Button
      compact
      variant="secondary"
      label={t('showMore')}
      busy={list.isFetchingNextPage}
      onPress={() => list.fetchNextPage()}
      style={{ alignSelf: 'center' }}
    />
  );
}
