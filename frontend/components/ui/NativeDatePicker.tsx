import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { Button } from './Button';
import { Dialog } from './Dialog';

import { useTheme } from '@/contexts/ThemeContext';
import { parseLocalDate, toLocalDate } from '@/lib/dates';
import type { DatePickerProps } from '@/services/adapters/types';

export function NativeDatePicker(props: DatePickerProps): ReactElement {
  return Platform.OS === 'ios' ? <IosDatePicker {...props} /> : <AndroidDatePicker {...props} />;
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
        value={parseLocalDate(date)}
        maximumDate={parseLocalDate(maximumDate)}
        onValueChange={(_event, value) => setDate(toLocalDate(value))}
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
      value: parseLocalDate(initialDate),
      maximumDate: parseLocalDate(maximumDate),
      onValueChange: (_event, value) => onConfirm(toLocalDate(value)),
      onDismiss,
    }),
  );
  useEffect(() => openDialog(), []);
  return null;
}
