import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useTheme, type Theme, type Tone } from '@/theme';

interface TextProps extends NativeTextProps {
  variant?: keyof Theme['type'];
  /** Ink unless given; `neutral` is the muted grey. */
  tone?: Tone;
  centred?: boolean;
  /** Where it is not the app's, so that it is hyphenated and read out by its own rules. */
  lang?: string;
}

export function Text({ variant = 'body', tone, centred, style, ...props }: TextProps) {
  const { type, tones, colors } = useTheme();
  const color = tone ? tones[tone].text : variant === 'label' ? colors.muted : colors.ink;
  return (
    <NativeText
      android_hyphenationFrequency="normal"
      accessibilityLanguage={props.lang}
      {...((variant === 'title' || variant === 'heading') && {
        role: 'heading',
        'aria-level': variant === 'title' ? 1 : 2,
      })}
      {...props}
      style={[type[variant], { color, flexShrink: 1 }, centred && { textAlign: 'center' }, style]}
    />
  );
}
