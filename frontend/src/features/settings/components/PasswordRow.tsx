import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui';
import { PasswordDialog } from '@/features/auth/components/PasswordDialog';

export function PasswordRow() {
  const { t } = useTranslation('auth');
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <ListRow icon="key" title={t('passwordChange.change')} onPress={() => setOpen(true)} />
      {isOpen && <PasswordDialog onClose={() => setOpen(false)} />}
    </>
  );
}
