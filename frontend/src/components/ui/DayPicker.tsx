import DateTimePicker from '@react-native-community/datetimepicker';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { IconButton } from './Button';
import type { DayPickerProps } from './DayPicker.types';
import { Dialog } from './Dialog';

/** A button that opens the system's calendar. */
export function DayPicker({ value, onChange }: DayPickerProps) {
  const { t, i18n } = useTranslation('common');
  const [isOpen, setOpen] = useState(false);
  const isIos = Platform.OS === 'ios';
  const calendar = (
    <DateTimePicker
      mode="date"
      display={isIos ? 'inline' : 'default'}
      locale={i18n.language}
      value={value ? parseISO(value) : new Date()}
      onChange={({ type }, date) => {
        setOpen(false);
        if (type === 'set' && date) onChange(formatISO(date, { representation: 'date' }));
      }}
    />
  );
  // Android's calendar is a dialog by itself.
  const dialog = isIos ? (
    <Dialog title={t('pickDay')} onClose={() => setOpen(false)}>
      {calendar}
    </Dialog>
  ) : (
    calendar
  );
  return (
    <>
      <IconButton icon="calendar-outline" label={t('pickDay')} onPress={() => setOpen(true)} />
      {isOpen && dialog}
    </>
  );
}
