import { permitSchema, searchWords, userSchema, type Permit, type User } from '@otn/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { bodyOf } from '@/api/answers';
import { api } from '@/api/client';
import { permitPath } from '@/api/permits.api';
import { Badge, Button, Dialog, Row, Section, Text, TextField, Toggle } from '@/components/ui';
import { useChange, useResource } from '../hooks/use-office-data';
import { ErrorNotice, Loaded } from './Loaded';

const SEARCH_FROM_USERS = 10;

const nameOf = ({ name, email }: User) => name || email;

function DriverChoice({ permit, user }: { permit: Permit; user: User }) {
  const change = useChange(async (assigned: boolean) =>
    bodyOf(
      permitSchema,
      await api.put(`${permitPath(permit.id)}/drivers/${user.id}`, { assigned }),
    ),
  );
  const newest = change.data && change.data.updatedAt > permit.updatedAt ? change.data : permit;
  return (
    <>
      <Toggle
        checkbox
        label={nameOf(user)}
        hint={user.name && user.email}
        value={change.isPending ? change.variables : !!newest.assignedTo?.includes(user.id)}
        onChange={(assigned) => !change.isPending && change.mutate(assigned)}
      />
      <ErrorNotice error={change.error} />
    </>
  );
}

function AssignDialog(props: { permit: Permit; users: User[]; onClose: () => void }) {
  const { permit, users, onClose } = props;
  const { t } = useTranslation('office');
  const [search, setSearch] = useState('');
  const found = users.filter(({ name, email }) => {
    const text = searchWords(`${name} ${email}`).join(' ');
    return searchWords(search).every((word) => text.includes(word));
  });
  return (
    <Dialog title={t('drivers.assign')} text={t('drivers.text')} onClose={onClose}>
      {users.length >= SEARCH_FROM_USERS && (
        <TextField
          icon="search"
          label={t('drivers.search')}
          value={search}
          onChangeText={setSearch}
        />
      )}
      {found.map((user) => (
        <DriverChoice key={user.id} permit={permit} user={user} />
      ))}
    </Dialog>
  );
}

/** Who is to drive a permit. All others of the company can still open it. */
export function AssignedDrivers({ permit }: { permit: Permit }) {
  const { t } = useTranslation('office');
  const query = useResource('/company/users', userSchema.array());
  const [isOpen, setOpen] = useState(false);
  return (
    <Section title={t('drivers.title')}>
      <Loaded query={query}>
        {(users) => {
          const assigned = users.filter(({ id }) => permit.assignedTo?.includes(id));
          return (
            <Row wrap gap="sm">
              {assigned.map((user) => (
                <Row key={user.id}>
                  <Badge tone="accent" icon="person" label={nameOf(user)} />
                </Row>
              ))}
              {assigned.length === 0 && <Text tone="neutral">{t('drivers.none')}</Text>}
              <Button
                compact
                variant="secondary"
                icon="person-add-outline"
                label={t('drivers.assign')}
                onPress={() => setOpen(true)}
              />
              {isOpen && (
                <AssignDialog permit={permit} users={users} onClose={() => setOpen(false)} />
              )}
            </Row>
          );
        }}
      </Loaded>
    </Section>
  );
}
