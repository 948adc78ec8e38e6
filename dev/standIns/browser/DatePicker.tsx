import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import type { DatePickerProps } from '@/services/adapters/types';
import { useState, type ReactElement } from 'react';

export function BrowserDatePicker({
  title,
  initialDate,
  maximumDate,
  onConfirm,
  onDismiss,
}: DatePickerProps): ReactElement {
  const [date, setDate] = useState(initialDate);
  return (
    <Dialog title={title} onDismiss={onDismiss}>
      <input
        type="date"
        aria-label="Date"
        value={date}
        max={maximumDate}
        onChange={(event) => setDate(event.target.value)}
        style={{ padding: 12, fontSize: 16 }}
      />
      <Button label="Done" isDisabled={date === ''} onPress={() => onConfirm(date)} />
    </Dialog>
  );
}
