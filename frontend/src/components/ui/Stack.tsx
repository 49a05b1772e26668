import { View, type ViewProps } from 'react-native';
import { useTheme, type Theme } from '@/theme';

interface StackProps extends ViewProps {
  gap?: keyof Theme['space'];
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

export function Stack({ gap = 'md', grow, style, ...props }: StackProps) {
  const { space } = useTheme();
  return <View {...props} style={[{ gap: space[gap] }, grow && { flex: 1, minWidth: 0 }, style]} />;
}

export function Row({ wrap, style, ...props }: StackProps & { wrap?: boolean }) {
  return (
    <Stack
      {...props}
      style={[{ flexDirection: 'row', alignItems: 'center' }, wrap && { flexWrap: 'wrap' }, style]}
    />
  );
}
