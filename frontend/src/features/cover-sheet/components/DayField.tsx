import { parseDay } from '@otn/domain';
import { useTranslation } from 'react-i18next';
import { ParsedField, type ValueFieldProps } from '@/components/ui/ParsedField';

/** A typed `YYYY-MM-DD` day, shown as a permit states it: 31.12.2027. */
export function DayField(props: ValueFieldProps<string | null>) {
  const { t } = useTranslation('validation');
  return (
    <ParsedField
      icon="calendar-outline"
      {...props}
      write={(day) => day?.split('-').reverse().join('.') ?? ''}
      read={(text) => {
        const value = parseDay(text);
        return { value, error: !value && text.trim() ? t('day') : undefined };
      }}
    />
  );
}
