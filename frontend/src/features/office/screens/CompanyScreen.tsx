import {
  companySchema,
  tripOverviewSchema,
  userSchema,
  type Company,
  type IssuedAccount,
  type User,
} from '@otn/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  IconButton,
  IconChip,
  Notice,
  Row,
  Section,
  Stack,
  Text,
} from '@/components/ui';
import { useFormat } from '@/i18n';
import { useAppSelector } from '@/store';
import { removeUser, resetPassword } from '../api/office.api';
import { ChangeDialog } from '../components/ChangeDialog';
import { DispatchPhone } from '../components/DispatchPhone';
import { IssuedAccountDialog } from '../components/IssuedAccountDialog';
import { Loaded } from '../components/Loaded';
import { Page } from '../components/Page';
import { SubscriptionBadge } from '../components/SubscriptionBadge';
import { Table, TwoLines } from '../components/Table';
import { UserDialog } from '../components/UserDialog';
import { useResource } from '../hooks/use-office-data';

type OpenDialog =
  | { kind: 'edit'; user?: User }
  | { kind: 'reset' | 'remove'; user: User }
  | { kind: 'issued'; account: IssuedAccount };

const nameOf = (user: User) => ({ name: user.name || user.email });

function Subscription({ company }: { company: Company }) {
  const { t } = useTranslation('office');
  const format = useFormat();
  return (
    <Card>
      <Row>
        <IconChip name="business" />
        <Stack grow gap="xs">
          <Text variant="strong">{company.name}</Text>
          {company.subscriptionEnd && (
            <Text variant="small" tone="neutral">
              {t('subscription.until', { day: format.day(company.subscriptionEnd) })}
            </Text>
          )}
        </Stack>
        <Row>
          <SubscriptionBadge company={company} />
        </Row>
      </Row>
    </Card>
  );
}

/** Ending a user's sessions also cuts off the trip that they are on. */
function OnTheRoadWarning({ user }: { user: User }) {
  const { t } = useTranslation('office');
  const running = useResource('/trips?running=true&limit=500', tripOverviewSchema.array()).data;
  if (!running?.some(({ userId }) => userId === user.id)) return null;
  return <Notice tone="warning" text={t('users.onTheRoad', nameOf(user))} />;
}

export function CompanyScreen() {
  const { t } = useTranslation(['office', 'contacts']);
  const ownId = useAppSelector((state) => state.account.user?.id);
  const company = useResource('/company', companySchema);
  const users = useResource('/company/users', userSchema.array());
  const [dialog, open] = useState<OpenDialog>();
  const close = () => open(undefined);
  const showAccount = (account: IssuedAccount) => open({ kind: 'issued', account });

  const actionsOn = (user: User) =>
    user.id === ownId ? (
      t('users.you')
    ) : (
      <Row gap="xs">
        <IconButton
          icon="create-outline"
          label={t('editNamed', nameOf(user))}
          onPress={() => open({ kind: 'edit', user })}
        />
        <Button
          compact
          variant="plain"
          label={t('password.reset')}
          onPress={() => open({ kind: 'reset', user })}
        />
        <IconButton
          icon="trash-outline"
          label={t('users.removeNamed', nameOf(user))}
          onPress={() => open({ kind: 'remove', user })}
        />
      </Row>
    );
  return (
    <Page
      title={t('company.title')}
      actions={
        <Button
          compact
          icon="person-add-outline"
          label={t('users.add')}
          onPress={() => open({ kind: 'edit' })}
        />
      }
    >
      <Section title={t('subscription.title')}>
        <Loaded query={company}>{(data) => <Subscription company={data} />}</Loaded>
      </Section>
      {company.data && (
        <Section title={t('contacts:dispatch.title')}>
          <DispatchPhone company={company.data} />
        </Section>
      )}
      <Section title={t('users.title')}>
        <Loaded query={users}>
          {(items) => (
            <Table
              label={t('users.title')}
              items={items}
              keyOf={({ id }) => id}
              columns={[
                {
                  heading: t('users.name'),
                  cell: (user) => (
                    <TwoLines main={nameOf(user).name} detail={user.name && user.email} />
                  ),
                },
                { heading: t('users.role'), width: 160, cell: (user) => t(`roles.${user.role}`) },
                { heading: t('actions'), width: 320, cell: actionsOn },
              ]}
            />
          )}
        </Loaded>
      </Section>

      {dialog?.kind === 'edit' && (
        <UserDialog user={dialog.user} onIssued={showAccount} onClose={close} />
      )}
      {dialog?.kind === 'reset' && (
        <ChangeDialog
          title={t('password.resetTitle', nameOf(dialog.user))}
          text={t('password.resetText')}
          confirmLabel={t('password.reset')}
          change={() => resetPassword(dialog.user.id)}
          onDone={showAccount}
          onClose={close}
        >
          <OnTheRoadWarning user={dialog.user} />
        </ChangeDialog>
      )}
      {dialog?.kind === 'remove' && (
        <ChangeDialog
          title={t('users.removeTitle', nameOf(dialog.user))}
          text={t('users.removeText')}
          confirmLabel={t('users.remove')}
          change={() => removeUser(dialog.user.id)}
          onClose={close}
        >
          <OnTheRoadWarning user={dialog.user} />
        </ChangeDialog>
      )}
      {dialog?.kind === 'issued' && (
        <IssuedAccountDialog account={dialog.account} onClose={close} />
      )}
    </Page>
  );
}
