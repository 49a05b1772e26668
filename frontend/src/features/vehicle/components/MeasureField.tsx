import { parseDecimal } from '@otn/domain';
import { useTranslation } from 'react-i18next';
import type { ZodType } from 'zod';
import { ParsedField, type ValueFieldProps } from '@/components/ui/ParsedField';
import { useFormat, useValidationText } from '@/i18n';

interface MeasureFieldProps extends ValueFieldProps<number | undefined> {
  /** The field's name in its schema, which ends in its unit, as `widthM` and `loadT` do. */
  name: `${string}${'M' | 'T'}`;
  schema: ZodType<number | null>;
  /** Shown under the field where the value differs from it. */
  approved?: number | null;
}

const WITH_UNIT = /\d\s*\p{L}+\.?\s*$/u;

/** Metres or tonnes. A value that the schema refuses is reported as missing, never as the old one. */
export function MeasureField({ name, schema, approved, hint, ...props }: MeasureFieldProps) {
  const { t } = useTranslation('vehicle');
  const format = useFormat();
  const validationText = useValidationText();
  // Without a thousands separator, which would be read back as the decimal one.
  const decimalSign = format.number(0.5, 1).charAt(1);
  const write = (value: number | undefined) => String(value ?? '').replace('.', decimalSign);
  const unit = name.endsWith('T') ? 't' : 'm';
  const differs = typeof approved === 'number' && approved !== props.value;

  return (
    <ParsedField
      inputMode="decimal"
      selectTextOnFocus
      {...props}
      hint={differs ? t('approved', { value: write(approved) }) : hint}
      write={write}
      read={(text) => {
        if (!text.trim()) return { value: undefined };
        const number = parseDecimal(text, unit);
        if (Number.isNaN(number) && WITH_UNIT.test(text)) {
          return { value: undefined, error: t(`otherUnit.${unit}`) };
        }
        const { data, error } = schema.safeParse(number);
        return { value: data ?? undefined, error: validationText(error?.issues[0]?.message) };
      }}
    />
  );
}
