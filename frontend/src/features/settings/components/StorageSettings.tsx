import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ConfirmDialog,
  IconButton,
  ListCard,
  ListRow,
  Notice,
  Stack,
} from '@/components/ui';
import { bytesOf } from '@/data/offline/selectors';
import { useErrorText, useFormat } from '@/i18n';
import { useAppSelector } from '@/store';
import { useRemoveOffline } from '../hooks/use-remove-offline';

export function StorageSettings() {
  const { t } = useTranslation(['settings', 'common']);
  const format = useFormat();
  const errorText = useErrorText();
  const copies = useAppSelector((state) => state.offline.copies);
  const permits = useAppSelector((state) => state.permits.byId);
  const [asked, setAsked] = useState<{ permitId?: string }>();
  const removal = useRemoveOffline(() => setAsked(undefined));
  const titleOf = (id: string) => permits?.[id]?.title || t('common:untitled');

  return (
    <Stack>
      <ListCard>
        <ListRow
          icon="server"
          title={t('storage.used')}
          subtitle={format.bytes(bytesOf(Object.values(copies).flat()))}
        />
        {Object.entries(copies).map(([permitId, own]) => (
          <ListRow
            key={permitId}
            title={titleOf(permitId)}
            subtitle={format.bytes(bytesOf(own))}
            trailing={
              <IconButton
                icon="trash-outline"
                tone="danger"
                label={t('storage.removeOne', { title: titleOf(permitId) })}
                onPress={() => setAsked({ permitId })}
              />
            }
          />
        ))}
      </ListCard>
      {removal.error && <Notice tone="danger" text={errorText(removal.error)} />}
      <Button variant="secondary" compact label={t('storage.free')} onPress={() => setAsked({})} />
      {asked && (
        <ConfirmDialog
          destructive
          title={
            asked.permitId
              ? t('storage.removeOne', { title: titleOf(asked.permitId) })
              : t('storage.free')
          }
          text={t('storage.confirm')}
          confirmLabel={t('storage.remove')}
          busy={removal.isPending}
          onConfirm={() => removal.mutate(asked.permitId)}
          onClose={() => setAsked(undefined)}
        />
      )}
    </Stack>
  );
}
