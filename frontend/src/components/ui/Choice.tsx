import { View } from 'react-native';
import { makeStyles, useTheme } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChoiceProps<Value> {
  label: string;
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value;
  onChange: (value: Value) => void;
  /** For labels of a few characters in a narrow row. */
  dense?: boolean;
}

/** One of a few, all in view. The label is for screen readers. */
export function Choice<Value extends string | number>(props: ChoiceProps<Value>) {
  const styles = useStyles();
  return (
    <View
      role="radiogroup"
      aria-label={props.label}
      style={[styles.group, props.dense && styles.dense]}
    >
      {props.options.map(({ value, label, icon }) => {
        const isChosen = value === props.value;
        const tone = isChosen ? 'accent' : 'neutral';
        return (
          <Touchable
            key={value}
            role="radio"
            aria-checked={isChosen}
            onPress={() => props.onChange(value)}
            style={[styles.option, props.dense && styles.dense, isChosen && styles.chosen]}
          >
            {icon && <Icon name={icon} size={18} tone={tone} />}
            <Text variant="smallStrong" tone={tone} centred>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

interface ToggleProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  /** A tick box, for something that a person confirms. */
  checkbox?: boolean;
}

/** The whole row is the switch, so a gloved thumb cannot miss it. */
export function Toggle({ label, hint, value, onChange, checkbox }: ToggleProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable
      role={checkbox ? 'checkbox' : 'switch'}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.toggle}
    >
      {checkbox && <Icon name={value ? 'checkbox' : 'square-outline'} size={28} tone="accent" />}
      <View style={styles.words}>
        <Text variant="strong">{label}</Text>
        {hint ? (
          <Text variant="small" tone="neutral">
            {hint}
          </Text>
        ) : null}
      </View>
      {!checkbox && (
        <View style={[styles.track, value && styles.trackOn]}>
          <View style={styles.thumb}>
            {value && <Icon name="checkmark" size={16} color={colors.accentFill} />}
          </View>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, space, radius, size }) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  option: {
    flexGrow: 1,
    minHeight: size.touch,
    minWidth: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
    borderWidth: 2,
    borderColor: colors.sunken,
    backgroundColor: colors.sunken,
  },
  dense: { gap: space.xs, paddingHorizontal: 0 },
  chosen: { borderColor: colors.accent, backgroundColor: colors.accentSoft },
  toggle: { minHeight: size.touch, flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
  track: { width: 52, padding: 3, borderRadius: radius.pill, backgroundColor: colors.muted },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.accentFill },
  thumb: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.paper,
  },
}));
