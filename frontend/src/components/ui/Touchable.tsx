import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** Anything that can be tapped. It shows that it is pressed or disabled. */
export function Touchable({ style, disabled, ...props }: TouchableProps) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      {...props}
      style={({ pressed }) => [style, pressed && { opacity: 0.7 }, disabled && { opacity: 0.5 }]}
    />
  );
}
