import { userSchema, type Company, type IssuedAccount, type User } from '@otn/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Dialog, Row } from '@/components/ui';
import { resetDispatcherPassword } from '../api/office.api';
import { useResource } from '../hooks/use-office-data';
import { ChangeDialog } from './ChangeDialog';
import { Loaded } from './Loaded';
import { TwoLines } from './Table';

interface DispatchersDialogProps {
  company: Company;
  onIssued: (account: IssuedAccount) => void;
  onClose: () => void;
}

/** For the operator, when a company's only dispatcher has lost their password. */
export function DispatchersDialog({ company, onIssued, onClose }: DispatchersDialogProps) {
  const { t } = useTranslation('office');
  const dispatchers = useResource(
    `/operator/companies/${company.id}/dispatchers`,
    userSchema.array(),
  );
  const [chosen, choose] = useState<User>();
  if (chosen) {
    return (
      <ChangeDialog
        title={t('password.resetTitle', { name: chosen.name || chosen.email })}
        text={t('password.resetText')}
        confirmLabel={t('password.reset')}
        change={() => resetDispatcherPassword(company.id, chosen.id)}
        onDone={onIssued}
        onClose={() => choose(undefined)}
      />
    );
  }
  return (
    <Dialog title={t('companies.dispatchersOf', { name: company.name })} onClose={onClose}>
      <Loaded query={dispatchers}>
        {(users) =>
          users.map((user) => (
            <Row key={user.id} wrap gap="sm">
              <View style={{ flexGrow: 1, flexShrink: 1 }}>
                <TwoLines main={user.email} />
              </View>
              <Button
                compact
                variant="secondary"
                label={t('password.reset')}
                onPress={() => choose(user)}
              />
            </Row>
          ))
        }
      </Loaded>
    </Dialog>
  );
}
