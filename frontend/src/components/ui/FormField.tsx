import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useValidationText } from '@/i18n';
import { TextField, type TextFieldProps } from './TextField';

interface FormFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A text field of a react-hook-form, with its schema's error beside it. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  const validationText = useValidationText();
  return (
    <TextField
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={validationText(fieldState.error?.message)}
      {...props}
    />
  );
}
