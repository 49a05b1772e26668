import { useTheme } from '@/theme';

interface SelectProps<Value> {
  /** For screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** One of many, in the browser's own list. */
export function Select<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SelectProps<Value>) {
  const { colors, font, radius, size, space } = useTheme();
  const style = {
    height: size.touch,
    maxWidth: '100%',
    padding: space.sm,
    borderRadius: radius.control,
    borderColor: colors.outline,
    background: colors.card,
    color: colors.ink,
    font: `14px ${font.regular}`,
  };
  return (
    <select
      aria-label={label}
      value={value}
      onChange={({ target }) => onChange(target.value as Value)}
      style={style}
    >
      {options.map((option) => (
        <option key={option.value} value={option.value}>
          {option.label}
        </option>
      ))}
    </select>
  );
}
