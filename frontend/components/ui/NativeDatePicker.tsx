import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { endOfDay } from 'date-fns/endOfDay';
import { setHours } from 'date-fns/setHours';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { Button } from './Button';
import { Dialog } from './Dialog';

import { useTheme } from '@/contexts/ThemeContext';
import { parseLocalDate, toLocalDate } from '@/lib/dates';
import type { LocalDate } from '@/lib/models';
import type { DatePickerProps } from '@/services/adapters/types';
import { logError } from '@/services/logger';

export function NativeDatePicker(props: DatePickerProps): ReactElement {
  return Platform.OS === 'ios' ? <IosDatePicker {...props} /> : <AndroidDatePicker {...props} />;
}

/** Hermes and the OS can disagree on a past UTC offset, which would move midnight to another day. */
function getNoon(date: LocalDate): Date {
  return setHours(parseLocalDate(date), 12);
}

function IosDatePicker({
  title,
  initialDate,
  maximumDate,
  onConfirm,
  onDismiss,
}: DatePickerProps): ReactElement {
  const { scheme } = useTheme();
  const [date, setDate] = useState(initialDate);
  return (
    <Dialog title={title} onDismiss={onDismiss}>
      <DateTimePicker
        display="spinner"
        themeVariant={scheme}
        value={getNoon(date)}
        maximumDate={endOfDay(parseLocalDate(maximumDate))}
        onValueChange={(_event, value) => setDate(toLocalDate(value))}
        style={styles.wheels}
      />
      <Button label="Done" onPress={() => onConfirm(date)} />
    </Dialog>
  );
}

/** Uses the imperative API: the component form resets the open dialog on each re-render. */
function AndroidDatePicker({
  initialDate,
  maximumDate,
  onConfirm,
  onDismiss,
}: DatePickerProps): null {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      value: getNoon(initialDate),
      maximumDate: parseLocalDate(maximumDate),
      onValueChange: (_event, value) => onConfirm(toLocalDate(value)),
      onDismiss,
      onError(error) {
        logError('Opening the date picker', error);
        onDismiss();
      },
    }),
  );
  useEffect(() => openDialog(), []);
  return null;
}

const styles = StyleSheet.create({
  // The wheels set their own width, which exceeds the dialog's content width on most phones.
  wheels: { alignSelf: 'center' },
});
