import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Stack } from '@/components/ui';

const PAGE = 40;

/** Shows a long list a page at a time, so that an edit never redraws thousands of rows. */
export function ShortList<Item>({
  items,
  children,
}: {
  items: readonly Item[];
  children: (item: Item, index: number) => ReactNode;
}) {
  const { t } = useTranslation('editor');
  const [count, setCount] = useState(PAGE);
  return (
    <Stack gap="sm">
      {items.slice(0, count).map(children)}
      {items.length > count && (
        <Button
          compact
          variant="plain"
          label={t('more', { number: items.length - count })}
          onPress={() => setCount(count * 2)}
        />
      )}
    </Stack>
  );
}
