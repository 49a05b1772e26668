import { coverSheetSchema, LIMITS, type CoverSheet } from '@otn/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row, Stack, TextField } from '@/components/ui';
import { ParsedField } from '@/components/ui/ParsedField';
import { DayField } from './DayField';

interface CoverSheetFormProps {
  value: CoverSheet;
  onChange: (value: CoverSheet, field: keyof CoverSheet) => void;
}

/** The whole cover sheet, as the office edits it. */
export function CoverSheetForm({ value, onChange }: CoverSheetFormProps) {
  const { t } = useTranslation(['permit', 'validation']);

  const field = <Name extends keyof CoverSheet>(name: Name) => ({
    label: t(`cover.${name as keyof CoverSheet}`),
    value: value[name],
    onChange: (changed: CoverSheet[Name]) => onChange({ ...value, [name]: changed }, name),
  });
  const text = (name: Exclude<keyof CoverSheet, 'validFrom' | 'validTo'>) => {
    const { onChange: onChangeText, ...props } = field(name);
    return { ...props, onChangeText, maxLength: LIMITS.lineChars };
  };
  const isReversed = value.validFrom && value.validTo && value.validTo < value.validFrom;

  return (
    <Stack gap="lg">
      <TextField {...text('title')} />
      <TextField {...text('number')} />
      <TextField {...text('authority')} />
      <TextField {...text('haulier')} />
      <Row wrap style={styles.days}>
        <DayField {...field('validFrom')} style={styles.day} />
        <DayField
          {...field('validTo')}
          style={styles.day}
          error={isReversed ? t('cover.dayOrder') : undefined}
        />
      </Row>
      <TextField {...text('startAddress')} />
      <TextField {...text('endAddress')} />
      <TextField {...text('loadDescription')} multiline maxLength={LIMITS.notesChars} />
      <ParsedField
        {...field('timeZone')}
        write={(timeZone) => timeZone}
        read={(typed) => {
          const { data } = coverSheetSchema.shape.timeZone.safeParse(typed.trim());
          return data
            ? { value: data }
            : { value: value.timeZone, error: t('validation:timeZone') };
        }}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  days: { alignItems: 'flex-start' },
  day: { flexGrow: 1, flexBasis: 150 },
});
