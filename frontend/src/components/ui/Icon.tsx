import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { useTheme, type Tone } from '@/theme';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
  color?: string;
  /** Without a label an icon is decoration, and screen readers pass over it. */
  label?: string;
}

export function Icon({ name, size = 22, tone = 'neutral', color, label }: IconProps) {
  const { tones } = useTheme();
  const access = label ? ({ role: 'img', 'aria-label': label } as const) : { 'aria-hidden': true };
  return <Ionicons name={name} size={size} color={color ?? tones[tone].text} {...access} />;
}

export function IconChip({ size = 44, tone = 'accent', ...icon }: Omit<IconProps, 'color'>) {
  const { tones } = useTheme();
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.3,
        backgroundColor: tones[tone].soft,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon {...icon} size={size / 2} tone={tone} />
    </View>
  );
}

/** A tab's icon, filled while the tab is open. */
export const tabIcon = (name: IconName) =>
  function TabIcon({ focused, color }: { focused: boolean; color: string }) {
    return <Icon name={focused ? name : (`${name}-outline` as IconName)} size={24} color={color} />;
  };
