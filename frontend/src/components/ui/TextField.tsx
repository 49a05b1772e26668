import { useState, type ReactNode, type Ref } from 'react';
import {
  Platform,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import { makeStyles, useTheme } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** For a search box or a table's cell. Screen readers still get the label. */
  hideLabel?: boolean;
  error?: string;
  hint?: string;
  icon?: IconName;
  unit?: string;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function TextField(props: TextFieldProps) {
  const { label, hideLabel, error, hint, icon, unit, trailing, style, ...input } = props;
  const styles = useStyles();
  const { colors } = useTheme();
  const [isFocused, setFocused] = useState(false);
  const edge = error ? colors.dangerText : isFocused ? colors.accent : colors.outline;
  const note = error ?? hint;
  // react-native-web selects in a timer. On a busy page that takes in the first key, so "120" is 20.
  const selectsAtOnce = Platform.OS === 'web' && input.selectTextOnFocus;
  return (
    <Stack gap="xs" style={style}>
      {!hideLabel && (
        <Text variant="smallStrong" aria-hidden>
          {label}
        </Text>
      )}
      <View
        style={[styles.box, { borderColor: edge }, isFocused && { boxShadow: `0 0 0 1px ${edge}` }]}
      >
        {icon && <Icon name={icon} size={20} />}
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          placeholderTextColor={colors.muted}
          {...input}
          selectTextOnFocus={input.selectTextOnFocus && !selectsAtOnce}
          onFocus={(event) => {
            if (selectsAtOnce && event.target instanceof HTMLInputElement) event.target.select();
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            input.onBlur?.(event);
          }}
          style={[styles.input, input.multiline && styles.multiline]}
        />
        {unit && (
          <Text tone="neutral" style={styles.unit}>
            {unit}
          </Text>
        )}
        {trailing}
      </View>
      {note ? (
        <Text
          variant="small"
          tone={error ? 'danger' : 'neutral'}
          role={error ? 'alert' : undefined}
        >
          {note}
        </Text>
      ) : null}
    </Stack>
  );
}

const useStyles = makeStyles(({ colors, space, radius, size, type }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
    borderWidth: 1,
    backgroundColor: colors.card,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.control - 2,
    fontFamily: type.body.fontFamily,
    fontSize: type.body.fontSize,
    color: colors.ink,
    // The box shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 2 * size.control, paddingVertical: space.md, textAlignVertical: 'top' },
  unit: { flexShrink: 0 },
}));
