import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from '@/theme';
import { IconButton } from './Button';
import type { DayPickerProps } from './DayPicker.types';

/** The calendar opens at its field, which lies unseen under the button. */
const UNSEEN = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  opacity: 0,
  pointerEvents: 'none',
} as const;

/** A button that opens the browser's calendar. */
export function DayPicker({ value, onChange }: DayPickerProps) {
  const { t } = useTranslation('common');
  const { scheme } = useTheme();
  const field = useRef<HTMLInputElement>(null);
  return (
    <View>
      <input
        ref={field}
        type="date"
        aria-hidden
        tabIndex={-1}
        value={value ?? ''}
        onChange={({ target }) => target.value && onChange(target.value)}
        style={{ ...UNSEEN, colorScheme: scheme }}
      />
      <IconButton
        icon="calendar-outline"
        label={t('pickDay')}
        onPress={() => field.current?.showPicker()}
      />
    </View>
  );
}
