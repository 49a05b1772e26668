import { useTranslation } from 'react-i18next';
import { CONDITION_LANGUAGES } from '../services/language';
import { Select } from './Select';

export function LanguageSelect({
  value,
  onChange,
}: {
  value: string;
  onChange: (tag: string) => void;
}) {
  const { t, i18n } = useTranslation('editor');
  const names = new Intl.DisplayNames(i18n.language, { type: 'language' });
  const tags = [...new Set([...CONDITION_LANGUAGES, value])];
  return (
    <Select
      label={t('condition.language')}
      options={tags.map((tag) => ({ value: tag, label: names.of(tag) ?? tag }))}
      value={value}
      onChange={onChange}
    />
  );
}
