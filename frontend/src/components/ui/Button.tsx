import { ActivityIndicator } from 'react-native';
import { makeStyles, useTheme, type Theme, type Tone } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const looksOf = ({ colors }: Theme) => ({
  primary: { ink: colors.onAccent, fill: colors.accentFill, edge: colors.accentFill },
  secondary: { ink: colors.ink, fill: colors.card, edge: colors.outline },
  soft: { ink: colors.accentText, fill: colors.accentSoft, edge: colors.accentSoft },
  plain: { ink: colors.accentText, fill: 'transparent', edge: 'transparent' },
  danger: { ink: colors.onDanger, fill: colors.danger, edge: colors.danger },
  dangerOutline: { ink: colors.dangerText, fill: 'transparent', edge: colors.dangerText },
});

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  variant?: keyof ReturnType<typeof looksOf>;
  /** 48 px high, for tool bars and cards. */
  compact?: boolean;
  busy?: boolean;
}

export function Button(props: ButtonProps) {
  const { label, icon, variant = 'primary', compact, busy, disabled, style, ...rest } = props;
  const styles = useStyles();
  const { ink, fill, edge } = looksOf(useTheme())[variant];
  return (
    <Touchable
      {...rest}
      disabled={disabled || busy}
      style={[
        styles.button,
        compact && styles.compact,
        { backgroundColor: fill, borderColor: edge },
        style,
      ]}
    >
      {busy ? (
        <ActivityIndicator color={ink} aria-hidden />
      ) : (
        icon && <Icon name={icon} size={20} color={ink} />
      )}
      <Text variant={compact ? 'smallStrong' : 'strong'} centred style={{ color: ink }}>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  label: string;
  tone?: Tone;
  /** On a card of its own, for headers and maps. */
  raised?: boolean;
}

export function IconButton({ icon, label, tone, raised, style, ...props }: IconButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable aria-label={label} {...props} style={[styles.icon, raised && styles.raised, style]}>
      <Icon name={icon} tone={tone} color={tone ? undefined : colors.ink} />
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, size, space, radius }) => ({
  button: {
    minHeight: size.control,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  compact: { minHeight: size.touch, paddingHorizontal: space.md },
  icon: {
    width: size.touch,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  raised: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.hairline },
}));
