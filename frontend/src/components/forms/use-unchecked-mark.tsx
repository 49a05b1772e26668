import { useTranslation } from 'react-i18next';
import { Icon, type TextFieldProps } from '@/components/ui';

/** The props that mark a field which was read from the PDF by machine, such as `cover.number`. */
export function useUncheckedMark(unchecked: readonly string[] = []) {
  const { t } = useTranslation('permit');
  return (field: string): Pick<TextFieldProps, 'hint' | 'trailing'> =>
    unchecked.includes(field)
      ? { hint: t('unchecked'), trailing: <Icon name="scan" size={18} tone="warning" /> }
      : {};
}
