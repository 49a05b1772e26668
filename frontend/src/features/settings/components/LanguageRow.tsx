import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { patchLanguage } from '@/api/auth.api';
import { Choice, Dialog, ListRow } from '@/components/ui';
import { selectLanguage } from '@/data/account/language';
import { LANGUAGE_NAMES, type Language } from '@/i18n';
import { logged } from '@/lib/log';
import { useAppSelector } from '@/store';
import { useSettings } from '@/store/use-settings';

const OPTIONS = Object.entries(LANGUAGE_NAMES).map(([value, label]) => ({
  value: value as Language,
  label,
}));

export function LanguageRow() {
  const { t } = useTranslation('settings');
  const language = useAppSelector(selectLanguage);
  const [, change] = useSettings();
  const [isOpen, setOpen] = useState(false);

  function choose(chosen: Language) {
    change({ language: chosen });
    setOpen(false);
    // The account's language is only the first choice on another device, so it may lag behind.
    patchLanguage(chosen).catch(logged('tell the server the language'));
  }

  return (
    <>
      <ListRow
        icon="language"
        title={t('language')}
        subtitle={LANGUAGE_NAMES[language]}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Dialog title={t('language')} text={t('languageHint')} onClose={() => setOpen(false)}>
          <Choice label={t('language')} options={OPTIONS} value={language} onChange={choose} />
        </Dialog>
      )}
    </>
  );
}
