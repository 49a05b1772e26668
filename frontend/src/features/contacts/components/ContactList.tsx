import { LIMITS, type Contact, type PermitDetails } from '@otn/domain';
import * as Linking from 'expo-linking';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Dialog,
  EmptyState,
  IconButton,
  ListCard,
  ListRow,
  Notice,
  Stack,
  Text,
} from '@/components/ui';
import { OutboxNotice } from '@/features/outbox/components/OutboxNotice';
import { ContactDialog } from './ContactDialog';

export function ContactList({ details: { permit, contacts } }: { details: PermitDetails }) {
  const { t } = useTranslation('contacts');
  const [editing, setEditing] = useState<{ contact: Contact | null }>();
  const [unreachable, setUnreachable] = useState<string>();
  // Many tablets in a cab have no telephone.
  const call = (phone: string) =>
    Linking.openURL(`tel:${phone}`).catch(() => setUnreachable(phone));

  return (
    <Stack gap="lg">
      <OutboxNotice permitId={permit.id} />
      {contacts.length === 0 ? (
        <EmptyState
          icon="call"
          title={t('empty.title')}
          text={permit.shared ? undefined : t('empty.text')}
        />
      ) : (
        <ListCard>
          {contacts.map((contact) => {
            const { id, label, role, phone } = contact;
            const name = label || role || phone;
            return (
              <ListRow
                key={id}
                icon="call"
                title={name}
                subtitle={label && role}
                onPress={() => call(phone)}
                trailing={
                  !permit.shared && (
                    <IconButton
                      icon="create-outline"
                      tone="neutral"
                      label={t('edit', { name })}
                      onPress={() => setEditing({ contact })}
                    />
                  )
                }
              >
                {name !== phone && <Text tone="accent">{phone}</Text>}
              </ListRow>
            );
          })}
        </ListCard>
      )}
      {permit.shared ? (
        <Notice tone="neutral" text={t('readOnly')} />
      ) : (
        <Button
          variant="soft"
          icon="add"
          label={t('add')}
          disabled={contacts.length >= LIMITS.contacts}
          onPress={() => setEditing({ contact: null })}
        />
      )}
      {editing && (
        <ContactDialog
          permitId={permit.id}
          contact={editing.contact}
          onClose={() => setEditing(undefined)}
        />
      )}
      {unreachable && (
        <Dialog
          title={unreachable}
          text={t('cannotCall')}
          onClose={() => setUnreachable(undefined)}
        />
      )}
    </Stack>
  );
}
