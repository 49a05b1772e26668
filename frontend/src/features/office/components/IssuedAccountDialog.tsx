import type { IssuedAccount } from '@otn/domain';
import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Dialog, Fact } from '@/components/ui';

export function IssuedAccountDialog({
  account,
  onClose,
}: {
  account: IssuedAccount;
  onClose: () => void;
}) {
  const { t } = useTranslation('office');
  const [isCopied, setCopied] = useState(false);
  return (
    <Dialog title={t('password.issued')} text={t('password.issuedText')} onClose={onClose}>
      <Card>
        <Fact label={t('users.email')} value={account.user.email} />
        <Fact label={t('password.password')} value={account.password} />
      </Card>
      <Button
        variant="soft"
        icon={isCopied ? 'checkmark' : 'copy-outline'}
        label={t(isCopied ? 'password.copied' : 'password.copy')}
        onPress={async () => setCopied(await setStringAsync(account.password))}
      />
    </Dialog>
  );
}
