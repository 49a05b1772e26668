import { parseDay } from '@otn/domain';
import { useTranslation } from 'react-i18next';
import { DayPicker } from '@/components/ui/DayPicker';
import { ParsedField, type ValueFieldProps } from '@/components/ui/ParsedField';

/** A `YYYY-MM-DD` day that is typed or picked, shown as a permit states it: 31.12.2027. */
export function DayField(props: ValueFieldProps<string | null>) {
  const { t } = useTranslation('validation');
  return (
    <ParsedField
      trailing={<DayPicker value={props.value} onChange={props.onChange} />}
      {...props}
      write={(day) => day?.split('-').reverse().join('.') ?? ''}
      read={(text) => {
        const value = parseDay(text);
        return { value, error: !value && text.trim() ? t('day') : undefined };
      }}
    />
  );
}
