import type { ComponentProps } from 'react';
import { IconButton } from '@/components/ui';
import { useTheme } from '@/theme';

/** A button that floats over the map. */
export function MapButton(props: ComponentProps<typeof IconButton>) {
  return <IconButton raised {...props} style={{ boxShadow: useTheme().shadow.floating }} />;
}
