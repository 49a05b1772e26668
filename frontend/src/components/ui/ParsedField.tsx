import { useState } from 'react';
import { TextField, type TextFieldProps } from './TextField';

/** What some text stands for. With an `error`, `value` is what stands in for it meanwhile. */
export interface Reading<Value> {
  value: Value;
  error?: string;
}

export interface ValueFieldProps<Value> extends Omit<TextFieldProps, 'value' | 'onChange'> {
  value: Value;
  onChange: (value: Value) => void;
}

interface ParsedFieldProps<Value> extends ValueFieldProps<Value> {
  read: (text: string) => Reading<Value>;
  write: (value: Value) => string;
}

/**
 * A field for a number, a date or the like. What was typed stays as it was typed, even half done,
 * until the value changes from outside. Its fault is named once the field is left.
 */
export function ParsedField<Value>(props: ParsedFieldProps<Value>) {
  const { value, onChange, read, write, error, ...field } = props;
  const [lastTyped, setLastTyped] = useState<Reading<Value> & { text: string }>();
  const [isFocused, setFocused] = useState(false);
  if (lastTyped && !Object.is(lastTyped.value, value)) setLastTyped(undefined);

  return (
    <TextField
      autoCorrect={false}
      autoCapitalize="none"
      {...field}
      value={lastTyped?.text ?? write(value)}
      error={isFocused && !error ? undefined : (lastTyped?.error ?? error)}
      onFocus={() => setFocused(true)}
      onBlur={() => setFocused(false)}
      onChangeText={(text) => {
        const reading = read(text);
        setLastTyped({ ...reading, text });
        onChange(reading.value);
      }}
    />
  );
}
