import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { Field, InputBox } from './Field';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

import { useAdapters } from '@/contexts/AdaptersContext';
import { formatShortDate } from '@/lib/dates';
import type { LocalDate } from '@/lib/models';

interface Props {
  label: string;
  value: LocalDate | null;
  maximumDate: LocalDate;
  error?: string;
  onChange: (value: LocalDate | null) => void;
}

export function DateField({ label, value, maximumDate, error, onChange }: Props): ReactElement {
  const { DatePicker } = useAdapters();
  const [isOpen, setIsOpen] = useState(false);
  const valueText = value ? formatShortDate(value) : 'Choose';

  function openPicker(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function confirmDate(date: LocalDate): void {
    setIsOpen(false);
    onChange(date);
  }

  return (
    <Field label={label} error={error}>
      <InputBox isInvalid={Boolean(error)}>
        <Touchable aria-label={`${label}: ${valueText}`} onPress={openPicker} style={styles.button}>
          <Text color={value ? 'text' : 'textMuted'} style={styles.value}>
            {valueText}
          </Text>
          {!value && <Icon name="calendar-outline" color="textMuted" style={styles.icon} />}
        </Touchable>
        {value && (
          <IconButton
            icon="close-circle-outline"
            label="Clear date"
            color="textMuted"
            onPress={() => onChange(null)}
          />
        )}
      </InputBox>
      {isOpen && (
        <DatePicker
          title={label}
          initialDate={value ?? maximumDate}
          maximumDate={maximumDate}
          onConfirm={confirmDate}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center' },
  value: { flex: 1 },
  icon: { marginRight: 13 },
});
