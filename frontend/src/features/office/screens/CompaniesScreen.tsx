import {
  companySchema,
  systemInfoSchema,
  type Company,
  type IssuedAccount,
  type SystemInfo,
} from '@otn/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton, Notice, Row, Section } from '@/components/ui';
import { useFormat } from '@/i18n';
import { CompanyDialog } from '../components/CompanyDialog';
import { DispatchersDialog } from '../components/DispatchersDialog';
import { Facts } from '../components/Facts';
import { IssuedAccountDialog } from '../components/IssuedAccountDialog';
import { Loaded } from '../components/Loaded';
import { Page } from '../components/Page';
import { SubscriptionBadge } from '../components/SubscriptionBadge';
import { Table, TwoLines } from '../components/Table';
import { useResource } from '../hooks/use-office-data';

function System({ database, durableWrites, region }: SystemInfo) {
  const { t } = useTranslation('office');
  return (
    <>
      <Facts
        facts={[
          [t('system.database'), t(`system.${database}`)],
          [t('system.region'), region],
          [t('system.writes'), t(durableWrites ? 'system.durable' : 'system.notDurable')],
        ]}
      />
      {!durableWrites && (
        <Notice tone="warning" title={t('system.powerCut')} text={t('system.powerCutText')} />
      )}
    </>
  );
}

/** The operator's page. */
export function CompaniesScreen() {
  const { t } = useTranslation('office');
  const format = useFormat();
  const companies = useResource('/operator/companies', companySchema.array());
  const system = useResource('/operator/system', systemInfoSchema);
  const [dialog, open] = useState<
    | { kind: 'edit'; company?: Company }
    | { kind: 'dispatchers'; company: Company }
    | { kind: 'account'; account: IssuedAccount }
  >();
  const close = () => open(undefined);
  const showAccount = (account: IssuedAccount) => open({ kind: 'account', account });
  return (
    <Page
      title={t('companies.title')}
      actions={
        <Button
          compact
          icon="add"
          label={t('companies.add')}
          onPress={() => open({ kind: 'edit' })}
        />
      }
    >
      <Loaded query={companies}>
        {(items) => (
          <Table
            label={t('companies.title')}
            items={items}
            keyOf={({ id }) => id}
            columns={[
              { heading: t('company.title'), cell: ({ name }) => <TwoLines main={name} /> },
              {
                heading: t('subscription.title'),
                width: 180,
                cell: (company) => <SubscriptionBadge company={company} />,
              },
              {
                heading: t('subscription.lastDay'),
                width: 240,
                cell: ({ subscriptionEnd: end }) => (end ? format.day(end) : '–'),
              },
              {
                heading: t('actions'),
                width: 130,
                cell: (company) => (
                  <Row gap="xs">
                    <IconButton
                      icon="people-outline"
                      label={t('companies.dispatchersOf', { name: company.name })}
                      onPress={() => open({ kind: 'dispatchers', company })}
                    />
                    <IconButton
                      icon="create-outline"
                      label={t('editNamed', { name: company.name })}
                      onPress={() => open({ kind: 'edit', company })}
                    />
                  </Row>
                ),
              },
            ]}
          />
        )}
      </Loaded>
      <Section title={t('system.title')}>
        <Loaded query={system}>{(info) => <System {...info} />}</Loaded>
      </Section>
      {dialog?.kind === 'account' && (
        <IssuedAccountDialog account={dialog.account} onClose={close} />
      )}
      {dialog?.kind === 'edit' && (
        <CompanyDialog company={dialog.company} onIssued={showAccount} onClose={close} />
      )}
      {dialog?.kind === 'dispatchers' && (
        <DispatchersDialog company={dialog.company} onIssued={showAccount} onClose={close} />
      )}
    </Page>
  );
}
